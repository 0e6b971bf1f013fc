import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { createCircle, createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const TERRACOTTA = '#C8442A';
const CREAM = '#FFF6E9';
const LATTE = '#EAD6B8';
const COFFEE = '#6B3E22';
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
        size: 24,
        fontId: 'playfair-display',
        italic: true,
        fill: COFFEE,
      }),
    ]),
  ];
}

function createCoffeeCup(): NodeData {
  const center = { centerX: 790, centerY: 206 };
  return createGroup({ name: 'Coffee cup' }, [
    createCircle({ name: 'Saucer', ...center, radius: 122, fill: CREAM }),
    createRect({
      name: 'Handle',
      x: 842,
      y: 250,
      width: 78,
      height: 38,
      cornerRadius: 19,
      rotation: 35,
      fill: LATTE,
    }),
    createCircle({ name: 'Cup', ...center, radius: 90, fill: LATTE }),
    createCircle({ name: 'Coffee', ...center, radius: 72, fill: COFFEE }),
    createPath({
      name: 'Latte art',
      pathData:
        'M790 246C765 226 752 211 752 195C752 172 780 166 790 188C800 166 828 172 828 195C828 211 815 226 790 246Z',
      fill: CREAM,
    }),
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
    createRect({
      name: 'Footer',
      x: -16,
      y: 1300,
      width: 1032,
      height: 131,
      fill: ESPRESSO,
      locked: true,
    }),
    createCoffeeCup(),
    createText({
      content: 'Little Fig',
      x: 76,
      y: 96,
      width: 560,
      size: 112,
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
      y: 1340,
      width: 840,
      size: 23,
      weight: 500,
      uppercase: true,
      letterSpacing: 0.2,
      align: 'center',
      fill: CREAM,
    }),
  ],
};
