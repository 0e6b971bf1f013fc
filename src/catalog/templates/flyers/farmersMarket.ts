import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  mirrorPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawNotchedRect, drawRect } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PAPER = '#FFF8E3';
const INK = '#27402A';
const GREEN = '#8DBF4E';
const TOMATO = '#EE5238';
const CARROT = '#F9962E';
const YELLOW = '#F9D34A';
const BEET = '#A52F62';

/** The color is printed this far off its outline, as in a hand-pulled print. */
const FILL_OFFSET = { x: 7, y: 6 };

const HANDWRITING = { fontId: 'caveat', weight: 700, align: 'center', fill: PAPER } as const;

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
  [BEET_DRAWING, { x: 130, y: 128, rotation: 10, scale: 1.2 }],
  [TOMATO_DRAWING, { x: 384, y: 142, rotation: 10, scale: 1.1 }],
  [CARROT_DRAWING, { x: 756, y: 150, rotation: 68, scale: 1.45 }],
  [PEAR_DRAWING, { x: 880, y: 420, rotation: -8, scale: 1.05 }],
  [STRAWBERRY_DRAWING, { x: 84, y: 480, rotation: -10, scale: 1.05 }],
  [PEA_POD_DRAWING, { x: 914, y: 750, rotation: 6, scale: 1.1 }],
  [CARROT_DRAWING, { x: 88, y: 810, scale: 0.95 }],
  [TOMATO_DRAWING, { x: 140, y: 1150, rotation: -16, scale: 1.1 }],
  [PEA_POD_DRAWING, { x: 196, y: 1318, rotation: 98, scale: 1.1 }],
  [PEAR_DRAWING, { x: 480, y: 1276, rotation: 18, scale: 0.92 }],
  [STRAWBERRY_DRAWING, { x: 632, y: 1290, rotation: 14, scale: 1.1 }],
  [EGGPLANT_DRAWING, { x: 852, y: 1164, rotation: 10, scale: 1.5 }],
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

function createTablecloth(): NodeData {
  const paint = createSolidPaint(YELLOW, 0.34);
  return createGroup({ name: 'Tablecloth', locked: true }, [
    createFilledPath(
      'Columns',
      paint,
      repeatPathData(10, (index) => drawRect(25 + index * 100, -20, 50, 1454)),
    ),
    createFilledPath(
      'Rows',
      paint,
      repeatPathData(14, (index) => drawRect(-20, 32 + index * 100, 1040, 50)),
    ),
  ]);
}

function createChalkboard(): NodeData {
  const sprig =
    'M0 34V-6C-14 -18 -10 -36 0 -46C10 -36 14 -18 0 -6M0 18C-18 20 -30 8 -32 -8C-14 -8 -4 2 0 18C18 20 30 8 32 -8C14 -8 4 2 0 18';
  const leftSprig = transformPathData(sprig, { x: 290, y: 362, rotation: -60, scale: 0.8 });
  return createGroup({ name: 'Chalkboard', locked: true }, [
    createFilledPath('Board', INK, drawNotchedRect(170, 262, 660, 880, 40)),
    createStrokedPath('Chalk line', PAPER, 3, drawNotchedRect(190, 282, 620, 840, 40)),
    createStrokedPath('Sprigs', GREEN, 4, mirrorPathData(leftSprig, 500)),
    createStrokedPath(
      'Underline',
      CARROT,
      8,
      'M280 758C410 736 590 726 726 730C610 738 490 750 400 768',
    ),
    createFilledPath(
      'Brush stroke',
      YELLOW,
      'M234 806C400 790 620 792 770 796L758 816L778 832L762 852L772 878C600 882 400 882 228 890L242 868L222 850L240 830Z',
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
    createTablecloth(),
    ...BORDER.map(([produce, placement]) => createProduce(produce, placement)),
    createChalkboard(),
    createText({
      ...HANDWRITING,
      content: 'Willow Creek',
      x: 330,
      y: 322,
      width: 330,
      size: 60,
      fill: YELLOW,
    }),
    createText({
      ...HANDWRITING,
      content: 'Farmers\nMarket',
      x: 200,
      y: 416,
      width: 560,
      size: 188,
      lineHeight: 0.8,
      rotation: -4,
    }),
    createText({
      ...HANDWRITING,
      content: 'Saturdays, 8 am to 1 pm',
      x: 250,
      y: 805,
      width: 492,
      size: 56,
      rotation: -1,
      fill: INK,
    }),
    createText({
      ...HANDWRITING,
      content: 'Just-picked fruit and veg, warm bread, local honey and live fiddle music',
      x: 235,
      y: 908,
      width: 530,
      size: 31,
      fontId: 'baloo-2',
      weight: 400,
      lineHeight: 1.3,
      sizing: 'wrap',
    }),
    createText({
      ...HANDWRITING,
      content: 'See you on Mill Green!',
      x: 250,
      y: 998,
      width: 500,
      size: 52,
      fill: YELLOW,
    }),
    createText({
      ...HANDWRITING,
      content: 'example.com/market',
      x: 280,
      y: 1066,
      width: 440,
      size: 28,
      fontId: 'baloo-2',
    }),
  ],
};
