import { type NodeData } from '../../../document/nodeData';
import { WHITE, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createGroup, createPath, createStar, createText } from '../nodeBuilder';
import { createStroke } from '../paintBuilder';
import { type Template } from '../template';

const LIME = '#DFFB2E';
const BLACK = '#131116';
const VIOLET = '#6A2CF5';
const PINK = '#FF7AC6';

const TILT_DEGREES = -7;
const MEGAPHONE = { x: 812, y: 164, rotation: -7, scale: 0.9, isMirrored: true };
const ROLES_TOP = 926;
const ROLE_HEIGHT = 100;

const HEADLINE = {
  fontId: 'oswald',
  weight: 700,
  uppercase: true,
  lineHeight: 1,
  fill: BLACK,
} as const;
const BODY = { fontId: 'ibm-plex-mono', weight: 700, size: 25, fill: BLACK } as const;

const ROLES = [
  { title: 'Barista', terms: 'Full time · $22/hr' },
  { title: 'Line cook', terms: 'Evenings · $24/hr' },
  { title: 'Shift lead', terms: 'Weekends · $27/hr' },
];

function createMegaphonePart(name: string, fill: Color, pathData: string): NodeData {
  const stroke = createStroke(BLACK, 9, { lineJoin: 'round' });
  return createPath({ name, fill, stroke, pathData: transformPathData(pathData, MEGAPHONE) });
}

function createMegaphone(): NodeData {
  return createGroup({ name: 'Megaphone' }, [
    createStar({
      name: 'Burst',
      centerX: 900,
      centerY: 170,
      radius: 350,
      pointCount: 20,
      innerRadiusRatio: 0.82,
      fill: VIOLET,
    }),
    createMegaphonePart(
      'Handle',
      LIME,
      'M-96 36L-112 146Q-114 162 -98 162H-76Q-62 162 -60 148L-44 36Z',
    ),
    createMegaphonePart('Horn', WHITE, 'M-50 -46C20 -52 70 -86 116 -128V128C70 86 20 52 -50 46Z'),
    createMegaphonePart(
      'Stripe',
      PINK,
      'M26 -67Q48 -77 68 -91C42 -40 42 40 68 91Q48 77 26 67C10 30 10 -30 26 -67Z',
    ),
    createMegaphonePart(
      'Housing',
      PINK,
      'M-44 -52H-112C-166 -52 -166 52 -112 52H-44Q-62 0 -44 -52Z',
    ),
    createMegaphonePart('Rim', PINK, drawEllipse(120, 0, 50, 132)),
    createMegaphonePart('Mouth', BLACK, drawEllipse(124, 0, 28, 102)),
    createMegaphonePart('Driver', LIME, 'M100 -32C154 -36 154 36 100 32Q94 0 100 -32Z'),
    createStrokedPath(
      'Vents',
      BLACK,
      7,
      transformPathData('M-122 -18H-84M-126 0H-86M-122 18H-84', MEGAPHONE),
    ),
  ]);
}

function createRoles(): NodeData[] {
  const getTop = (index: number) => ROLES_TOP + index * ROLE_HEIGHT;
  const rows = ROLES.map((_, index) => ({ y: getTop(index) }));
  return [
    createGroup({ name: 'Role table' }, [
      createFilledPath('Rules', BLACK, copyPathData(drawRect(60, 0, 880, 6), rows)),
      createFilledPath('Arrow discs', VIOLET, copyPathData(drawCircle(909, 53, 31), rows)),
      createStrokedPath('Arrows', WHITE, 6, copyPathData('M895 53H923M911 41L923 53L911 65', rows)),
    ]),
    ...ROLES.flatMap(({ title, terms }, index) => [
      createText({
        ...HEADLINE,
        content: title,
        x: 60,
        y: getTop(index) + 18,
        width: 440,
        size: 64,
      }),
      createText({
        ...BODY,
        content: terms,
        x: 520,
        y: getTop(index) + 36,
        width: 334,
        size: 27,
        align: 'right',
      }),
    ]),
  ];
}

export const hiring: Template = {
  id: 'hiring',
  name: 'We’re hiring',
  category: 'flyer',
  tags: ['job', 'vacancy', 'recruiting', 'help wanted', 'staff', 'bold type'],
  sizePreset: SIZE_PRESETS.flyerA4,
  background: LIME,
  createNodes: () => [
    createMegaphone(),
    createGroup({ name: 'Bands', locked: true }, [
      createFilledPath('Headline band', BLACK, 'M-20 438L1020 310V690L-20 818Z'),
      createFilledPath('Slogan band', PINK, 'M-20 817L1020 689V763L-20 891Z'),
      createFilledPath('Footer', BLACK, drawRect(-20, 1226, 1040, 208)),
    ]),
    createText({
      ...BODY,
      content: 'Big Mouth Diner',
      x: 60,
      y: 56,
      width: 460,
      size: 30,
      uppercase: true,
      letterSpacing: 0.08,
    }),
    createText({
      ...HEADLINE,
      content: 'We’re',
      x: 40,
      y: 150,
      width: 500,
      size: 204,
      rotation: TILT_DEGREES,
    }),
    createText({
      ...HEADLINE,
      content: 'Hiring',
      x: 26,
      y: 392,
      width: 900,
      size: 316,
      align: 'center',
      rotation: TILT_DEGREES,
      fill: LIME,
    }),
    createText({
      ...BODY,
      content: 'Fair pay / Free meals / Loud playlists',
      x: 60,
      y: 770,
      width: 876,
      size: 34,
      uppercase: true,
      align: 'center',
      rotation: TILT_DEGREES,
    }),
    createText({
      ...BODY,
      content: 'No experience?\nWe’ll train you.',
      x: 600,
      y: 832,
      width: 340,
      size: 28,
      align: 'right',
    }),
    ...createRoles(),
    createText({
      ...HEADLINE,
      content: 'Apply by\n30 June',
      x: 60,
      y: 1256,
      width: 280,
      size: 50,
      lineHeight: 1.05,
      fill: PINK,
    }),
    createText({
      ...HEADLINE,
      content: 'example.com/jobs',
      x: 360,
      y: 1248,
      width: 580,
      size: 66,
      uppercase: false,
      align: 'right',
      fill: LIME,
    }),
    createText({
      ...BODY,
      content: 'or ask for Dee at 90 Union Street',
      x: 360,
      y: 1332,
      width: 580,
      size: 24,
      weight: 400,
      align: 'right',
      fill: WHITE,
    }),
  ],
};
