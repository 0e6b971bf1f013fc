import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { createRadialGradient } from '../paintBuilder';
import { type Template } from '../template';

const TERRACOTTA = '#C8442A';
const CREAM = '#FFF6E9';
const LATTE = '#EAD6B8';
const COFFEE = '#6B3E22';
const CREMA = '#B9783F';
const FIG = '#8A4468';
const ESPRESSO = '#33201A';

const ROW_HEIGHT = 100;

const DRINKS = [
  { line: 'Flat white 4.20', description: 'Double shot, silky milk' },
  { line: 'Cold brew 4.50', description: 'Steeped for eighteen hours' },
  { line: 'Honey latte 4.80', description: 'Local honey, cinnamon' },
];

const BAKED_GOODS = [
  { line: 'Cardamom bun 3.90', description: 'Baked every morning' },
  { line: 'Fig and ricotta toast 8.50', description: 'Sourdough, thyme, walnuts' },
  { line: 'Lemon loaf 3.60', description: 'Olive oil, poppy seeds' },
];

function createSection(title: string, top: number, items: typeof DRINKS): NodeData[] {
  const column = { x: 80, width: 840 };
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

function createCoffeeCup(): NodeData {
  const shade = createSolidPaint(ESPRESSO, 0.18);
  const cup = `${drawCircle(0, 0, 90)}M80 -17H126a17 17 0 0 1 0 34H80Z`;
  const turnedCup = transformPathData(cup, { rotation: 35 });
  const latteArt =
    'M0 -12C-34 -32 -16 -58 0 -41Z' +
    'M-1 20C-24 18 -42 0 -35 -22C-28 -8 -14 -6 -2 -3Z' +
    'M0 52C-34 50 -58 22 -50 -6C-42 18 -22 25 -2 27Z';
  return createGroup({ name: 'Coffee cup' }, [
    createFilledPath('Saucer shadow', shade, drawCircle(6, 9, 122)),
    createFilledPath('Saucer', LATTE, drawCircle(0, 0, 122)),
    createStrokedPath('Saucer rim', CREAM, 3, drawCircle(0, 0, 113)),
    createFilledPath('Cup shadow', shade, transformPathData(turnedCup, { x: 5, y: 8 })),
    createFilledPath('Cup', CREAM, turnedCup),
    createFilledPath(
      'Coffee',
      createRadialGradient([{ color: CREMA, offset: 0.6 }, COFFEE]),
      drawCircle(0, 0, 76),
    ),
    createFilledPath('Latte art', CREAM, mirrorPathData(latteArt)),
  ]);
}

function createFigs(): NodeData {
  const fig = 'M-5 -48H6C6 -24 36 -16 36 12C36 46 -36 46 -36 12C-36 -16 -6 -24 -5 -48Z';
  const flesh = 'M0 -18C8 -10 25 -4 25 12C25 33 -25 33 -25 12C-25 -4 -8 -10 0 -18Z';
  const wholeFigPlacement = { x: -52, y: 4, scale: 0.88, rotation: -24 };
  return createGroup({ name: 'Figs' }, [
    createFilledPath('Skins', FIG, copyPathData(fig, [wholeFigPlacement, {}])),
    createStrokedPath(
      'Ribs',
      createSolidPaint(CREAM, 0.4),
      1.5,
      transformPathData(
        'M-6 -20C-26 0 -28 14 -18 28M0 -18Q-6 8 -2 31M6 -18Q18 4 14 28',
        wholeFigPlacement,
      ),
    ),
    createStrokedPath('Pith', CREAM, 11, flesh),
    createFilledPath('Flesh', TERRACOTTA, flesh),
    createStrokedPath(
      'Seeds',
      LATTE,
      2,
      transformPathData(drawRadialCopies('M0 -9V-13', 9), { y: 9 }),
    ),
  ]);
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
    applyPlacement(createCoffeeCup(), { x: 796, y: 196 }),
    applyPlacement(createFigs(), { x: 884, y: 1288, scale: 1.15, rotation: 8 }),
    createText({
      content: 'Little Fig',
      x: 76,
      y: 74,
      width: 560,
      size: 126,
      fontId: 'pacifico',
      lineHeight: 1.4,
      fill: CREAM,
    }),
    createText({
      content: 'Coffee & bakery',
      x: 82,
      y: 280,
      width: 554,
      size: 24,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.34,
      fill: CREAM,
    }),
    ...createSection('Coffee', 446, DRINKS),
    ...createSection('From the oven', 860, BAKED_GOODS),
    createText({
      content: 'Open daily 7–4 · 22 Market Lane',
      x: 80,
      y: 1343,
      width: 680,
      size: 23,
      weight: 500,
      uppercase: true,
      letterSpacing: 0.2,
      fill: CREAM,
    }),
  ],
};
