import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData, repeatPathData } from '../artwork/pathPlacement';
import {
  drawArch,
  drawCircle,
  drawEllipse,
  drawNotchedRect,
  drawRect,
} from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createLinearGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const WINE = '#2B0C1C';
const PLUM = '#4A152E';
const BERRY = '#A3324E';
const COPPER = '#EBAE86';
const BLUSH = '#FBEDE4';

const LINE_WIDTH = 2.5;
const OUTLINE = createStroke(COPPER, LINE_WIDTH, { lineJoin: 'round' });
const LEAF_PLACEMENTS = [
  { x: 272, y: 136, rotation: -24, scale: 0.68 },
  { x: 170, y: 176, rotation: -44, scale: 0.95 },
  { x: 134, y: 296, rotation: -98, scale: 0.68 },
  { x: 252, y: 204, rotation: 74, scale: 0.62 },
  { x: 158, y: 398, rotation: 122, scale: 0.58 },
];
const COLUMN = { x: 140, width: 720, align: 'center' } as const;
const CAPTION = {
  ...COLUMN,
  weight: 500,
  uppercase: true,
  letterSpacing: 0.3,
  fill: COPPER,
} as const;

const SECTIONS = [
  {
    title: 'By the glass',
    y: 700,
    items: [
      'Pinot noir, cherry and spice 15',
      'Old vine grenache 14',
      'Dry riesling, lime and slate 13',
      'Sparkling rosé 12',
      'Garden spritz, alcohol-free 9',
    ],
  },
  {
    title: 'Small plates',
    y: 1052,
    items: [
      'Warm olives with orange peel 7',
      'Whipped feta, honey, flatbread 11',
      'Oysters, half dozen 19',
    ],
  },
];

function createBottle(): NodeData {
  return createGroup({ name: 'Bottle' }, [
    createOutlinedPath(
      'Glass',
      WINE,
      OUTLINE,
      'M-14 -312H14V-240C14 -212 44 -214 44 -172V-10Q44 0 34 0H-34Q-44 0 -44 -10V-172C-44 -214 -14 -212 -14 -240Z',
    ),
    createFilledPath(
      'Foil and label',
      COPPER,
      drawRect(-17, -316, 34, 14) + drawRect(-14, -298, 28, 40) + drawRect(-44, -150, 88, 108),
    ),
    createFilledPath('Moon', WINE, 'M-2 -132A22 22 0 1 0 20 -103A19 19 0 0 1 -2 -132Z'),
    createStrokedPath('Label lines', WINE, 2, 'M-24 -72H24M-14 -62H14'),
    createStrokedPath('Reflection', BLUSH, 2, 'M-33 -164Q-34 -190 -18 -200'),
  ]);
}

function createWineGlass(): NodeData {
  const outline = 'M33 -196C42 -170 48 -150 46 -132C43 -100 3 -96 3 -76V-24C3 -8 22 -8 38 -2V0H0';
  return createGroup({ name: 'Wine glass' }, [
    createFilledPath('Wine', WINE, 'M-45 -148H45C52 -108 20 -98 0 -88C-20 -98 -52 -108 -45 -148Z'),
    createOutlinedPath('Surface', BERRY, OUTLINE, drawEllipse(0, -148, 45, 6)),
    createStrokedPath(
      'Glass',
      COPPER,
      LINE_WIDTH,
      drawEllipse(0, -196, 33, 5) + mirrorPathData(outline),
    ),
    createStrokedPath('Reflection', BLUSH, 2, 'M-35 -131Q-32 -115 -18 -107'),
  ]);
}

function createCandle(): NodeData {
  return createGroup({ name: 'Candle' }, [
    createFilledPath('Glow', createSolidPaint(COPPER, 0.22), drawCircle(0, -180, 34)),
    createFilledPath(
      'Flame',
      BLUSH,
      'M1 -202C4 -186 10 -182 10 -172C10 -158 -10 -158 -10 -172C-10 -182 -2 -188 1 -202Z',
    ),
    createOutlinedPath('Wax', WINE, OUTLINE, 'M-12 -60V-152Q0 -146 12 -150V-60Z'),
    createStrokedPath(
      'Wick and drip',
      COPPER,
      2,
      'M0 -164V-149M-12 -134Q-5 -140 -4 -126Q0 -116 3 -128Q4 -142 12 -138',
    ),
    createFilledPath(
      'Holder',
      COPPER,
      'M-26 -62H26Q22 -50 6 -48C16 -36 10 -30 5 -24Q8 -8 32 -5V0H-32V-5Q-8 -8 -5 -24C-10 -30 -16 -36 -6 -48Q-22 -50 -26 -62Z',
    ),
  ]);
}

function createGrapes(): NodeData {
  const rows = [1, 2, 3, 4, 3].map((grapeCount, rowIndex) =>
    createOutlinedPath(
      'Grape row',
      BERRY,
      OUTLINE,
      repeatPathData(grapeCount, (index) =>
        drawCircle((index - (grapeCount - 1) / 2) * 30, 104 - rowIndex * 22, 15),
      ),
    ),
  );
  return createGroup({ name: 'Grapes' }, rows);
}

function createVine(): NodeData {
  const leaf =
    'M0 0C10 18 34 16 46 0L35 -10Q58 -22 62 -52Q44 -60 24 -48Q26 -76 0 -94Q-26 -76 -24 -48Q-44 -60 -62 -52Q-58 -22 -35 -10L-46 0C-34 16 -10 18 0 0Z';
  const veins = `M0 14V-76${mirrorPathData('M0 -4L48 -44M0 -4L30 1M0 -42L11 -58M24 -24L40 -25')}`;
  const stems =
    'M372 112C320 96 290 150 236 160S140 190 142 270S170 360 150 400M236 160Q252 200 244 268' +
    'M150 400C138 428 104 436 100 414S124 398 120 414M372 112C392 114 400 88 384 84S372 98 382 98';
  return createGroup({ name: 'Grapevine' }, [
    createStrokedPath('Stems', COPPER, LINE_WIDTH, stems),
    applyPlacement(createGrapes(), { x: 244, y: 266 }),
    createOutlinedPath('Leaves', PLUM, OUTLINE, copyPathData(leaf, LEAF_PLACEMENTS)),
    createStrokedPath('Veins', COPPER, 1.5, copyPathData(veins, LEAF_PLACEMENTS)),
  ]);
}

function createStillLife(): NodeData {
  return createGroup({ name: 'Still life' }, [
    createFilledPath('Arch', createLinearGradient(90, [BERRY, PLUM]), drawArch(340, 106, 320, 364)),
    createStrokedPath(
      'Arch outline',
      COPPER,
      1.5,
      'M328 470V266a172 172 0 0 1 344 0V470M140 471H860',
    ),
    ...mirrorAcrossPage(createVine()),
    applyPlacement(createWineGlass(), { x: 398, y: 469, scale: 0.9 }),
    applyPlacement(createBottle(), { x: 500, y: 469 }),
    applyPlacement(createCandle(), { x: 602, y: 469 }),
  ]);
}

function createSection({ title, y, items }: (typeof SECTIONS)[number]): NodeData[] {
  return [
    createStrokedPath(`${title} rules`, BERRY, 2, mirrorPathData(`M140 ${y + 15}H330`, 500)),
    createText({ content: title, ...CAPTION, x: 350, y, width: 300, size: 25, weight: 600 }),
    createText({
      name: `${title} prices`,
      content: items.join('\n'),
      ...COLUMN,
      y: y + 46,
      size: 29,
      fontId: 'playfair-display',
      lineHeight: 1.68,
      sizing: 'wrap',
      listStyle: 'price-with-leaders',
      fill: BLUSH,
    }),
  ];
}

export const velvetHour: Template = {
  id: 'velvet-hour',
  name: 'Velvet Hour',
  category: 'menu',
  tags: ['wine', 'cocktails', 'bar', 'bistro', 'drinks', 'elegant', 'price list'],
  sizePreset: SIZE_PRESETS.flyerA5,
  background: WINE,
  createNodes: () => [
    {
      ...createStrokedPath('Frame', COPPER, 1.5, drawNotchedRect(44, 44, 912, 1331, 32)),
      locked: true,
    },
    createStillLife(),
    createText({
      content: 'Velvet Hour',
      ...COLUMN,
      y: 484,
      size: 116,
      fontId: 'playfair-display',
      italic: true,
      lineHeight: 1.15,
      fill: BLUSH,
    }),
    createText({ content: 'Wine bar & late bistro', ...CAPTION, y: 622, size: 19 }),
    ...SECTIONS.flatMap(createSection),
    createText({
      content: '9 Lantern Row · From five until late',
      ...CAPTION,
      y: 1306,
      size: 18,
      letterSpacing: 0.22,
    }),
  ],
};
