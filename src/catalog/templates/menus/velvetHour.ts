import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch } from '../artwork/foliage';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  drawCircle,
  drawEllipse,
  mirrorPathData,
  transformPathData,
} from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createSparkle } from '../sparkle';
import { type Template } from '../template';

const WINE = '#2B0C1C';
const PLUM = '#4A152E';
const BERRY = '#A3324E';
const COPPER = '#EBAE86';
const BLUSH = '#FBEDE4';

const LINE_WIDTH = 3;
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
    title: 'Cocktails',
    y: 700,
    items: [
      'Black cherry Manhattan 15',
      'Smoked fig old fashioned 16',
      'Rosemary and grapefruit fizz 13',
      'Espresso martini 14',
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

function createCoupe(): NodeData {
  return createGroup({ name: 'Coupe' }, [
    createFilledPath(
      'Drink',
      BERRY,
      'M-96 -216H96C88 -176 48 -160 0 -158C-48 -160 -88 -176 -96 -216Z',
    ),
    createStrokedPath(
      'Glass',
      COPPER,
      LINE_WIDTH,
      drawEllipse(0, -244, 108, 11) +
        mirrorPathData(
          'M108 -244C110 -180 66 -156 24 -148Q5 -144 5 -118V-40C5 -14 34 -12 62 -3Q64 0 58 0H0',
        ),
    ),
    createStrokedPath('Reflection', BLUSH, 2.5, 'M-78 -202Q-68 -182 -44 -175'),
    createStrokedPath('Pick', COPPER, LINE_WIDTH, `M-6 -176L92 -294${drawCircle(97, -300, 7)}`),
    {
      ...createStrokedPath(
        'Cherries',
        COPPER,
        LINE_WIDTH,
        drawCircle(14, -200, 16) + drawCircle(35, -226, 16),
      ),
      fill: createSolidPaint(WINE),
    },
  ]);
}

function createHighball(): NodeData {
  const iceCube = 'M-12 -17H12Q17 -17 17 -12V12Q17 17 12 17H-12Q-17 17 -17 12V-12Q-17 -17 -12 -17Z';
  const ice = copyPathData(iceCube, [
    { x: -10, y: -128, rotation: 16 },
    { x: 11, y: -88, rotation: -14 },
    { x: -10, y: -48, rotation: 8 },
  ]);
  const bubbles = drawCircle(25, -134, 3) + drawCircle(-25, -90, 3.5) + drawCircle(23, -46, 3);
  return createGroup({ name: 'Highball' }, [
    createFilledPath('Drink', BERRY, 'M-42 -160H42L37 -22H-37Z'),
    createBranch({
      stem: [-14, -150, -22, -200, -54, -238],
      leafShape: 'narrow',
      leafCount: 11,
      leafLength: 32,
      color: COPPER,
    }),
    createStrokedPath(
      'Glass',
      COPPER,
      LINE_WIDTH,
      drawEllipse(0, -186, 50, 7) +
        mirrorPathData('M50 -186L44 -8Q44 0 36 0H0M43 -14H0') +
        'M22 -160L34 -228L62 -244',
    ),
    createStrokedPath('Ice', BLUSH, 2, ice + bubbles),
  ]);
}

function createTumbler(): NodeData {
  const orangeWheel = transformPathData(
    drawCircle(0, 0, 42) + drawCircle(0, 0, 35) + drawRadialCopies('M0 -7V-28', 8),
    { x: 54, y: -138 },
  );
  const facets = copyPathData('M0 -76L13 -50L0 -26L-13 -50Z', [
    { x: -39 },
    { x: -13 },
    { x: 13 },
    { x: 39 },
  ]);
  return createGroup({ name: 'Tumbler' }, [
    createFilledPath('Drink', BERRY, 'M-60 -92H60L56 -22H-56Z'),
    createStrokedPath(
      'Glass',
      COPPER,
      LINE_WIDTH,
      drawEllipse(0, -128, 69, 8) + mirrorPathData('M69 -128L63 -10Q62 0 52 0H0M62 -14H0'),
    ),
    createStrokedPath('Facets', BLUSH, 2, facets),
    {
      ...createStrokedPath('Orange wheel', COPPER, 2.5, orangeWheel),
      fill: createSolidPaint(WINE),
    },
  ]);
}

function createBarScene(): NodeData {
  return createGroup({ name: 'Bar scene' }, [
    createFilledPath('Arch', PLUM, 'M340 470V254a160 160 0 0 1 320 0V470Z'),
    createStrokedPath(
      'Arch outline',
      COPPER,
      1.5,
      'M328 470V254a172 172 0 0 1 344 0V470M140 471H860',
    ),
    createFilledPath('Moon', COPPER, 'M470 126A30 30 0 1 0 496 168A26 26 0 0 1 470 126Z'),
    createSparkle(522, 140, 11, BLUSH),
    createSparkle(762, 196, 20, COPPER),
    createSparkle(808, 238, 10, COPPER),
    createSparkle(262, 148, 13, COPPER),
    applyPlacement(createHighball(), { x: 236, y: 469 }),
    applyPlacement(createCoupe(), { x: 500, y: 469 }),
    applyPlacement(createTumbler(), { x: 766, y: 469, scale: 0.95 }),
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
  tags: ['cocktails', 'bar', 'bistro', 'drinks', 'elegant', 'price list'],
  sizePreset: SIZE_PRESETS.flyerA5,
  background: WINE,
  createNodes: () => [
    {
      ...createStrokedPath(
        'Frame',
        COPPER,
        1.5,
        'M76 44H924a32 32 0 0 0 32 32V1343a32 32 0 0 0 -32 32H76a32 32 0 0 0 -32 -32V76a32 32 0 0 0 32 -32Z',
      ),
      locked: true,
    },
    createBarScene(),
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
    createText({ content: 'Cocktail bar & late kitchen', ...CAPTION, y: 622, size: 19 }),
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
