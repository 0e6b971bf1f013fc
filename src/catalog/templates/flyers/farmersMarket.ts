import { type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, transformPathData, type Placement } from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PAPER = '#EFF6D8';
const INK = '#27402A';
const GREEN = '#8DBF4E';
const TOMATO = '#EE5238';
const CARROT = '#F9962E';
const YELLOW = '#F9D34A';
const BEET = '#A52F62';

/** The color is printed this far off its outline, as in a hand-pulled print. */
const FILL_OFFSET = { x: 7, y: 6 };

const HANDWRITING = { fontId: 'caveat', weight: 700, align: 'center', fill: INK } as const;

/** A drawing centered on the origin. */
interface Produce {
  name: string;
  color: Color;
  body: string;
  leaves: string;
  details: string;
}

const CARROT_DRAWING: Produce = {
  name: 'Carrot',
  color: CARROT,
  body: 'M-40 -50C-38 -82 40 -84 42 -48C42 20 20 110 2 164C-18 112 -42 20 -40 -50Z',
  leaves:
    'M-8 -74C-44 -84 -76 -122 -66 -152C-44 -150 -28 -130 -18 -110C-30 -144 -22 -180 0 -194C22 -176 26 -142 16 -110C28 -134 48 -150 70 -148C74 -118 42 -84 10 -74Z',
  details:
    'M-38 -26q16 6 32 2M38 4q-16 6 -30 2M-30 42q12 5 24 2M22 82q-8 4 -18 2M0 -78V-156M-8 -80L-44 -122M10 -80L48 -122',
};

const TOMATO_DRAWING: Produce = {
  name: 'Tomato',
  color: TOMATO,
  body: 'M-30 -66C-76 -68 -98 -26 -94 12C-88 62 -44 84 2 82C54 82 96 54 96 4C96 -38 70 -70 30 -66L50 -38L14 -46L0 -18L-14 -46L-52 -40Z',
  leaves:
    'M-30 -66L-52 -40L-14 -46L0 -18L14 -46L50 -38L30 -66L44 -84L10 -76Q8 -96 20 -106L6 -112Q-8 -98 -8 -76L-42 -86Z',
  details: 'M-70 0Q-68 34 -42 50M-26 58l8 2',
};

const BEET_DRAWING: Produce = {
  name: 'Beet',
  color: BEET,
  body: 'M0 -30C46 -34 78 0 72 42C66 84 24 96 10 116Q0 140 14 164Q-12 146 -10 116C-26 96 -70 84 -74 40C-76 0 -44 -32 0 -30Z',
  leaves:
    'M-18 -68C-70 -66 -104 -120 -92 -172C-40 -170 -6 -122 -18 -68ZM14 -72C-4 -126 24 -186 74 -196C98 -148 72 -84 14 -72Z',
  details:
    'M-4 -30Q-22 -90 -72 -150M4 -30Q18 -110 60 -170M-38 -104l-32 -6M-44 -114l2 -26M30 -116l32 -12M36 -128l-6 -24M-52 30q2 24 22 38M30 4q16 8 20 24',
};

const PEAR_DRAWING: Produce = {
  name: 'Pear',
  color: YELLOW,
  body: 'M0 -86C34 -86 36 -46 48 -20C60 4 78 22 76 54C72 96 34 110 0 108C-40 110 -76 90 -76 50C-76 20 -54 2 -44 -22C-34 -48 -32 -86 0 -86Z',
  leaves: 'M6 -108C18 -142 58 -148 86 -134C72 -102 36 -94 6 -108Z',
  details:
    'M0 -76Q6 -108 -10 -132M6 -108L56 -126M36 60l1 3M50 42l1 3M22 80l1 3M48 72l1 3M-52 44q-2 22 14 36',
};

const PEA_POD_DRAWING: Produce = {
  name: 'Pea pod',
  color: YELLOW,
  body:
    drawCircle(4, -68, 18) +
    drawCircle(12, -26, 22) +
    drawCircle(12, 20, 22) +
    drawCircle(4, 62, 18),
  leaves: 'M-14 -126C60 -90 76 60 -18 136C-30 60 -36 -50 -14 -126Z',
  details: 'M-14 -126C-22 -156 14 -176 20 -156C22 -140 -6 -146 -6 -178',
};

const STRAWBERRY_DRAWING: Produce = {
  name: 'Strawberry',
  color: TOMATO,
  body: 'M-36 -40C-72 -20 -36 54 0 68C38 54 72 -20 36 -40L16 -36L0 -20L-16 -36Z',
  leaves: 'M-36 -40L-16 -36L0 -20L16 -36L36 -40L22 -52L28 -68L6 -58L2 -80L-8 -58L-30 -66L-22 -52Z',
  details: 'M-28 -10v5M28 -10v5M0 0v5M-18 20v5M18 20v5M0 40v5',
};

const EGGPLANT_DRAWING: Produce = {
  name: 'Eggplant',
  color: BEET,
  body: 'M-22 -76C-24 -20 -78 14 -76 76C-72 140 14 152 50 96C78 50 68 -30 56 -76L36 -90L18 -62L0 -90Z',
  leaves:
    'M-22 -76L0 -90L18 -62L36 -90L56 -76C56 -104 44 -120 26 -124Q24 -144 34 -156L16 -162Q6 -144 8 -124C-12 -118 -24 -100 -22 -76Z',
  details: 'M-50 62Q-54 96 -28 110M-42 38l3 -6',
};

const BORDER: readonly [Produce, Placement][] = [
  [BEET_DRAWING, { x: 130, y: 190, rotation: -24, scale: 1.15 }],
  [TOMATO_DRAWING, { x: 362, y: 130, rotation: 10, scale: 1.05 }],
  [CARROT_DRAWING, { x: 664, y: 122, rotation: 76, scale: 1.1 }],
  [PEAR_DRAWING, { x: 880, y: 298, rotation: -8, scale: 0.84 }],
  [STRAWBERRY_DRAWING, { x: 84, y: 486, rotation: -18, scale: 0.9 }],
  [PEA_POD_DRAWING, { x: 912, y: 650, rotation: 6 }],
  [CARROT_DRAWING, { x: 104, y: 816, rotation: -3 }],
  [STRAWBERRY_DRAWING, { x: 904, y: 900, rotation: 20 }],
  [TOMATO_DRAWING, { x: 122, y: 1130, rotation: -16, scale: 0.95 }],
  [PEA_POD_DRAWING, { x: 196, y: 1316, rotation: 100 }],
  [PEAR_DRAWING, { x: 464, y: 1290, rotation: 18, scale: 0.85 }],
  [STRAWBERRY_DRAWING, { x: 622, y: 1310, rotation: 14 }],
  [EGGPLANT_DRAWING, { x: 838, y: 1210, rotation: 18, scale: 1.25 }],
];

const SPRIGS: readonly Placement[] = [
  { x: 300, y: 296, rotation: -50 },
  { x: 730, y: 262, rotation: 50 },
  { x: 930, y: 96, rotation: 20 },
  { x: 320, y: 1206, rotation: 24 },
  { x: 660, y: 1186, rotation: -40 },
];

function createProduce(produce: Produce, placement: Placement): NodeData {
  const body = transformPathData(produce.body, placement);
  const leaves = transformPathData(produce.leaves, placement);
  return createGroup({ name: produce.name }, [
    createFilledPath('Leaves', GREEN, transformPathData(leaves, FILL_OFFSET)),
    createFilledPath('Body', produce.color, transformPathData(body, FILL_OFFSET)),
    createStrokedPath(
      'Outline',
      INK,
      5,
      body + leaves + transformPathData(produce.details, placement),
    ),
  ]);
}

function createDoodles(): NodeData {
  const sprig =
    'M0 34V-6C-14 -18 -10 -36 0 -46C10 -36 14 -18 0 -6M0 18C-18 20 -30 8 -32 -8C-14 -8 -4 2 0 18C18 20 30 8 32 -8C14 -8 4 2 0 18';
  return createGroup({ name: 'Doodles', locked: true }, [
    createStrokedPath('Sprigs', GREEN, 5, copyPathData(sprig, SPRIGS)),
    createStrokedPath(
      'Underline',
      CARROT,
      8,
      'M250 752C400 728 600 718 760 722C620 730 480 744 380 762',
    ),
    createFilledPath(
      'Brush stroke',
      YELLOW,
      'M214 796C400 780 620 782 790 786L778 806L798 822L782 842L792 868C600 872 400 872 208 880L222 858L202 840L220 820Z',
    ),
  ]);
}

export const farmersMarket: Template = {
  id: 'farmers-market',
  name: 'Farmers market',
  category: 'flyer',
  tags: ['food', 'vegetables', 'fair', 'community', 'hand-drawn', 'playful'],
  sizePreset: SIZE_PRESETS.flyerA4,
  background: PAPER,
  createNodes: () => [
    createDoodles(),
    ...BORDER.map(([produce, placement]) => createProduce(produce, placement)),
    createText({
      ...HANDWRITING,
      content: 'Willow Creek',
      x: 330,
      y: 290,
      width: 360,
      size: 64,
      rotation: -4,
      fill: BEET,
    }),
    createText({
      ...HANDWRITING,
      content: 'Farmers\nMarket',
      x: 140,
      y: 362,
      width: 660,
      size: 220,
      lineHeight: 0.8,
      rotation: -4,
    }),
    createText({
      ...HANDWRITING,
      content: 'Saturdays, 8 am to 1 pm',
      x: 234,
      y: 793,
      width: 526,
      size: 60,
      rotation: -1,
    }),
    createText({
      ...HANDWRITING,
      content: 'Just-picked fruit and veg, warm bread, local honey and live fiddle music',
      x: 215,
      y: 904,
      width: 570,
      size: 34,
      fontId: 'baloo-2',
      weight: 400,
      lineHeight: 1.3,
      sizing: 'wrap',
    }),
    createText({
      ...HANDWRITING,
      content: 'See you on Mill Green!',
      x: 250,
      y: 1012,
      width: 500,
      size: 58,
      fill: BEET,
    }),
    createText({
      ...HANDWRITING,
      content: 'example.com/market',
      x: 280,
      y: 1088,
      width: 440,
      size: 28,
      fontId: 'baloo-2',
    }),
  ],
};
