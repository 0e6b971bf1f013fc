import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { repeatPathData } from '../artwork/pathPlacement';
import { createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';
import {
  COFFEE,
  CREAM,
  createCoffeeBeans,
  createCoffeeCup,
  createFigSprig,
  createPastryPlate,
  ESPRESSO,
  LATTE,
  TERRACOTTA,
} from './littleFigArtwork';

const ROW_HEIGHT = 100;

const DRINKS = [
  { line: 'Flat white 4.20', description: 'Double shot, silky milk' },
  { line: 'Cold brew 4.50', description: 'Steeped for eighteen hours' },
  { line: 'Honey latte 4.80', description: 'Local honey, cinnamon' },
];

const BAKED_GOODS = [
  { line: 'Butter croissant 3.90', description: 'Baked every morning' },
  { line: 'Fig and ricotta toast 8.50', description: 'Sourdough, thyme, walnuts' },
  { line: 'Lemon loaf 3.60', description: 'Olive oil, poppy seeds' },
];

function createSection(title: string, x: number, top: number, items: typeof DRINKS): NodeData[] {
  const column = { x, width: 480 };
  const getRowTop = (index: number) => top + 84 + index * ROW_HEIGHT;
  return [
    createText({
      content: title,
      ...column,
      y: top,
      size: 54,
      fontId: 'playfair-display',
      weight: 700,
      italic: true,
      fill: TERRACOTTA,
    }),
    createGroup(
      { name: `${title} dividers` },
      [1, 2].map((index) =>
        createRect({
          name: 'Divider',
          ...column,
          y: getRowTop(index) - 14,
          height: 2,
          fill: LATTE,
        }),
      ),
    ),
    ...items.flatMap(({ line, description }, index) => [
      createText({
        content: line,
        ...column,
        y: getRowTop(index),
        size: 32,
        weight: 600,
        listStyle: 'price',
        fill: ESPRESSO,
      }),
      createText({
        content: description,
        ...column,
        y: getRowTop(index) + 43,
        size: 23,
        italic: true,
        fill: COFFEE,
      }),
    ]),
  ];
}

export const littleFig: Template = {
  id: 'little-fig',
  name: 'Little Fig',
  category: 'menu',
  tags: ['cafe', 'coffee', 'bakery', 'price list'],
  sizePreset: SIZE_PRESETS.flyerA4,
  background: CREAM,
  createNodes: () => [
    createPath({
      name: 'Awning',
      pathData: `M-100 -16H1100V350${'a50 50 0 0 1 -100 0'.repeat(12)}Z`,
      fill: TERRACOTTA,
      locked: true,
    }),
    createPath({
      name: 'Awning stripes',
      pathData: repeatPathData(7, (index) => `M${index * 200} -16V350a50 50 0 0 1 -100 0V-16Z`),
      fill: createSolidPaint(ESPRESSO, 0.1),
      locked: true,
    }),
    createRect({
      name: 'Footer',
      x: -16,
      y: 1300,
      width: 1032,
      height: 131,
      fill: ESPRESSO,
      locked: true,
    }),
    ...mirrorAcrossPage(createFigSprig()),
    applyPlacement(createCoffeeCup(), { x: 766, y: 650, scale: 1.25 }),
    createCoffeeBeans(),
    applyPlacement(createPastryPlate(), { x: 232, y: 1070 }),
    createText({
      content: 'Little Fig',
      x: 236,
      y: 74,
      width: 528,
      size: 122,
      align: 'center',
      fontId: 'pacifico',
      lineHeight: 1.4,
      fill: CREAM,
    }),
    createText({
      content: 'Coffee & bakery',
      x: 236,
      y: 284,
      width: 528,
      align: 'center',
      size: 24,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.34,
      fill: CREAM,
    }),
    ...createSection('Coffee', 80, 456, DRINKS),
    ...createSection('From the oven', 440, 880, BAKED_GOODS),
    createText({
      content: 'Open daily 7–4 · 22 Market Lane',
      x: 80,
      y: 1343,
      width: 840,
      align: 'center',
      size: 23,
      weight: 500,
      uppercase: true,
      letterSpacing: 0.2,
      fill: CREAM,
    }),
  ],
};
