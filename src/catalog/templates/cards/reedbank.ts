import { type GroupData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createCircle, createGroup, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const NAVY = '#10304A';
const TEAL = '#2BA8B8';
const DEEP_TEAL = '#176F86';
const ORANGE = '#F28A3C';
const MIST = '#D5ECE8';
const PAPER = '#FCF8F1';

const PANEL_X = 600;
const TEXT_X = 64;
const TEXT_WIDTH = 490;
const CONTACT_Y = 354;
const CONTACT_SPACING = 66;
const ICON_RADIUS = 25;
const CONTACT_INDENT = 70;
/** Each icon is centered on the origin. */
const CONTACTS = [
  {
    name: 'Phone',
    content: '(415) 555-0127',
    pathData: 'M-5 -13H5Q8 -13 8 -10V10Q8 13 5 13H-5Q-8 13 -8 10V-10Q-8 -13 -5 -13ZM-2 8H2',
  },
  { name: 'Email', content: 'imogen@example.com', pathData: 'M-12 -9H12V9H-12ZM-12 -7L0 2L12 -7' },
  {
    name: 'Address',
    content: '8 Mill Wharf, Eastbank',
    pathData: `M0 14C-6 8 -10 3 -10 -3A10 10 0 0 1 10 -3C10 3 6 8 0 14Z${drawCircle(0, -3, 3.2)}`,
  },
];

export const reedbank: Template = {
  id: 'reedbank',
  name: 'Reedbank',
  category: 'card',
  tags: ['business card', 'contact', 'bird', 'studio', 'professional', 'nature'],
  sizePreset: SIZE_PRESETS.businessCard,
  background: PAPER,
  createNodes: () => [
    createRiverbank(),
    applyPlacement(createKingfisher(), { x: 828, y: 352, scale: 0.95, isMirrored: true }),
    createText({
      content: 'Reedbank Interiors',
      x: TEXT_X,
      y: 56,
      width: TEXT_WIDTH,
      size: 28,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.2,
      fill: DEEP_TEAL,
    }),
    createText({
      content: 'Imogen Hart',
      x: TEXT_X,
      y: 146,
      width: TEXT_WIDTH,
      size: 72,
      fontId: 'bitter',
      weight: 700,
      fill: NAVY,
    }),
    createText({
      content: 'Founder and lead designer',
      x: TEXT_X,
      y: 240,
      width: TEXT_WIDTH,
      size: 30,
      weight: 500,
      fill: DEEP_TEAL,
    }),
    createRect({ name: 'Accent rule', x: TEXT_X, y: 106, width: 72, height: 6, fill: ORANGE }),
    ...CONTACTS.flatMap(({ name, content, pathData }, index) => {
      const y = CONTACT_Y + index * CONTACT_SPACING;
      return [
        applyPlacement(createContactIcon(name, pathData), { x: TEXT_X + ICON_RADIUS, y }),
        createText({
          content,
          x: TEXT_X + CONTACT_INDENT,
          y: y - 18,
          width: TEXT_WIDTH - CONTACT_INDENT,
          size: 30,
          weight: 500,
          fill: NAVY,
        }),
      ];
    }),
  ],
};

function drawWaves(y: number, amplitude: number): string {
  return `M${PANEL_X} ${y}q40 ${amplitude} 80 0${'t80 0'.repeat(5)}V612H${PANEL_X}Z`;
}

function createRiverbank(): GroupData {
  const reeds = [
    { x: 664, y: 540, rotation: -8, scale: 0.68 },
    { x: 716, y: 540, rotation: 10, scale: 0.5, isMirrored: true },
    { x: 948, y: 540, rotation: 6, scale: 0.56, isMirrored: true },
  ];
  const blades =
    'M0 0C-4 -70 -16 -130 -50 -180C-34 -120 -22 -60 -12 0ZM4 0C10 -80 30 -150 62 -200C44 -130 28 -70 18 0Z';
  return createGroup({ name: 'Riverbank', locked: true }, [
    createFilledPath('Sky', NAVY, drawRect(PANEL_X, -40, 440, 652)),
    createFilledPath('Halo', createSolidPaint(TEAL, 0.2), drawCircle(800, 228, 180)),
    createFilledPath('Moon', MIST, drawCircle(800, 228, 156)),
    createStrokedPath('Perch', DEEP_TEAL, 9, 'M1045 372Q900 350 756 362'),
    createFilledPath('Reed blades', TEAL, copyPathData(blades, reeds)),
    createStrokedPath('Reed stems', MIST, 3.5, copyPathData('M0 0Q0 -140 12 -270', reeds)),
    createFilledPath(
      'Reed heads',
      ORANGE,
      copyPathData('M0 -242a10 10 0 0 1 20 2l-4 52a10 10 0 0 1 -20 -2Z', reeds),
    ),
    createFilledPath('Back waves', DEEP_TEAL, drawWaves(496, -18)),
    createFilledPath('Front waves', TEAL, drawWaves(532, 18)),
  ]);
}

function createContactIcon(name: string, pathData: string): GroupData {
  return createGroup({ name: `${name} icon` }, [
    createCircle({ name: 'Circle', centerX: 0, centerY: 0, radius: ICON_RADIUS, fill: NAVY }),
    createStrokedPath(name, PAPER, 2.6, pathData),
  ]);
}

function createKingfisher(): GroupData {
  const speckles = copyPathData(drawEllipse(0, 0, 2.5, 4), [
    { x: -32, y: -116, rotation: 20 },
    { x: -12, y: -108, rotation: 20 },
    { x: -44, y: -94, rotation: 20 },
    { x: -24, y: -90, rotation: 20 },
    { x: -14, y: -190, rotation: 50 },
    { x: 4, y: -200, rotation: 70 },
    { x: 24, y: -202, rotation: 90 },
  ]);
  return createGroup({ name: 'Kingfisher' }, [
    createFilledPath('Tail', TEAL, 'M-44 -30L-84 48Q-70 56 -54 52L-14 -14Z'),
    createStrokedPath('Feet', ORANGE, 6, 'M-4 -8L0 12M16 -14L20 10'),
    createFilledPath(
      'Breast',
      ORANGE,
      'M-20 -150C20 -170 62 -160 63 -112C68 -60 40 -6 -10 -4C-40 -2 -62 -10 -70 -20Z',
    ),
    createFilledPath('Beak', NAVY, 'M60 -186C100 -182 136 -172 166 -162C132 -158 96 -156 58 -158Z'),
    createFilledPath(
      'Head',
      TEAL,
      'M-42 -130C-52 -176 -28 -214 14 -214C44 -214 62 -196 68 -176L64 -152C40 -140 0 -122 -42 -130Z',
    ),
    createFilledPath('Cheek', ORANGE, 'M62 -176C30 -186 4 -182 -16 -164C4 -154 36 -160 62 -176Z'),
    createFilledPath(
      'Collar and throat',
      PAPER,
      'M-14 -166C-28 -164 -38 -156 -40 -144C-26 -142 -10 -150 -4 -160ZM64 -158Q65 -140 61 -126C50 -128 40 -136 36 -146Z',
    ),
    createFilledPath(
      'Wing',
      TEAL,
      'M-42 -138C0 -140 22 -108 10 -76C-2 -34 -50 -6 -88 2C-80 -50 -62 -104 -42 -138Z',
    ),
    createFilledPath(
      'Flight feathers',
      DEEP_TEAL,
      'M10 -76C-2 -34 -50 -6 -88 2Q-82 -34 -72 -66Q-58 -52 -46 -70Q-32 -54 -20 -74Q-4 -60 10 -76Z',
    ),
    createStrokedPath(
      'Feather lines',
      TEAL,
      2.5,
      'M-48 -54Q-56 -32 -72 -14M-22 -54Q-34 -32 -54 -18',
    ),
    createFilledPath('Speckles', MIST, speckles),
    createFilledPath('Eye', NAVY, drawCircle(36, -180, 8)),
    createFilledPath('Eye highlight', PAPER, drawCircle(38, -183, 2.5)),
  ]);
}
