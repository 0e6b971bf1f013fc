import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, WHITE } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createStroke } from '../paintBuilder';
import { type Template } from '../template';

const LIME = '#DFFB2E';
const BLACK = '#131116';
const VIOLET = '#6A2CF5';
const PINK = '#FF7AC6';

const TILT_DEGREES = -7;
const OUTLINE = createStroke(BLACK, 10, { lineJoin: 'round' });
const ROLES_TOP = 914;
const ROLE_HEIGHT = 104;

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

function createMegaphone(): NodeData {
  return createGroup({ name: 'Megaphone' }, [
    createStrokedPath('Sound lines', LIME, 13, 'M196 -76L240 -108M206 0H262M196 76L240 108'),
    createOutlinedPath(
      'Handle',
      LIME,
      OUTLINE,
      'M-96 36L-112 146Q-114 162 -98 162H-76Q-62 162 -60 148L-44 36Z',
    ),
    createOutlinedPath(
      'Horn',
      WHITE,
      OUTLINE,
      'M-50 -46C20 -52 70 -86 116 -128V128C70 86 20 52 -50 46Z',
    ),
    createOutlinedPath(
      'Stripe',
      PINK,
      OUTLINE,
      'M26 -67Q48 -77 68 -91C42 -40 42 40 68 91Q48 77 26 67C10 30 10 -30 26 -67Z',
    ),
    createOutlinedPath(
      'Housing',
      PINK,
      OUTLINE,
      'M-44 -52H-112C-166 -52 -166 52 -112 52H-44Q-62 0 -44 -52Z',
    ),
    createOutlinedPath('Rim', PINK, OUTLINE, drawEllipse(120, 0, 50, 132)),
    createOutlinedPath('Mouth', BLACK, OUTLINE, drawEllipse(124, 0, 28, 102)),
    createOutlinedPath('Driver', LIME, OUTLINE, 'M100 -32C154 -36 154 36 100 32Q94 0 100 -32Z'),
    createStrokedPath('Vents', BLACK, 7, 'M-122 -18H-84M-126 0H-86M-122 18H-84'),
  ]);
}

function createRoles(): NodeData[] {
  const getTop = (index: number) => ROLES_TOP + index * ROLE_HEIGHT;
  const rows = ROLES.map((_, index) => ({ y: getTop(index) }));
  return [
    createGroup({ name: 'Role table' }, [
      createFilledPath('Card shadows', BLACK, copyPathData(drawRect(68, 8, 874, 86), rows)),
      createOutlinedPath(
        'Cards',
        WHITE,
        createStroke(BLACK, 4),
        copyPathData(drawRect(60, 0, 872, 84), rows),
      ),
      createFilledPath('Arrow discs', VIOLET, copyPathData(drawCircle(886, 42, 27), rows)),
      createStrokedPath('Arrows', WHITE, 5, copyPathData('M874 42H898M888 32L898 42L888 52', rows)),
    ]),
    ...ROLES.flatMap(({ title, terms }, index) => [
      createText({
        ...HEADLINE,
        content: title,
        x: 84,
        y: getTop(index) + 13,
        width: 400,
        size: 54,
      }),
      createText({
        ...BODY,
        content: terms,
        x: 504,
        y: getTop(index) + 25,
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
    createGroup({ name: 'Bands', locked: true }, [
      createFilledPath('Header', VIOLET, drawRect(-20, -20, 1040, 470)),
      createFilledPath(
        'Header rays',
        createSolidPaint(PINK, 0.2),
        transformPathData(
          repeatPathData(5, (index) => `M0 0L-940 ${-480 + index * 210}v105Z`),
          { x: 920, y: 150 },
        ),
      ),
      createFilledPath('Headline band', BLACK, 'M-20 438L1020 310V690L-20 818Z'),
      createFilledPath('Slogan band', PINK, 'M-20 817L1020 689V763L-20 891Z'),
      createFilledPath('Footer', BLACK, drawRect(-20, 1246, 1040, 188)),
    ]),
    applyPlacement(createMegaphone(), {
      x: 816,
      y: 158,
      rotation: -7,
      scale: 0.84,
      isMirrored: true,
    }),
    createText({
      ...BODY,
      content: 'Big Mouth Diner',
      x: 60,
      y: 56,
      width: 460,
      size: 30,
      uppercase: true,
      letterSpacing: 0.08,
      fill: WHITE,
    }),
    createText({
      ...HEADLINE,
      content: 'We’re',
      x: 40,
      y: 150,
      width: 500,
      size: 204,
      fill: WHITE,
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
      content: 'No experience? We’ll train you.',
      x: 440,
      y: 856,
      width: 500,
      size: 25,
      align: 'right',
    }),
    ...createRoles(),
    createText({
      ...HEADLINE,
      content: 'Apply by\n30 June',
      x: 60,
      y: 1278,
      width: 280,
      size: 44,
      lineHeight: 1.05,
      fill: PINK,
    }),
    createText({
      ...HEADLINE,
      content: 'example.com/jobs',
      x: 360,
      y: 1272,
      width: 580,
      size: 56,
      uppercase: false,
      align: 'right',
      fill: LIME,
    }),
    createText({
      ...BODY,
      content: 'or ask for Dee at 90 Union Street',
      x: 360,
      y: 1344,
      width: 580,
      size: 24,
      weight: 400,
      align: 'right',
      fill: WHITE,
    }),
  ],
};
