import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  drawCircle,
  drawEllipse,
  drawRect,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathShapes';
import { drawPolarCurve, drawWavyCircle } from '../artwork/polarCurve';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createRadialGradient } from '../paintBuilder';
import { type Template } from '../template';

const FOREST = '#15402E';
const BASIL = '#4C9A3F';
const TOMATO = '#CF3520';
const SALAMI = '#A32618';
const CHEESE = '#FFD367';
const CRUST = '#E39A45';
const CHAR = '#3A2116';
const CREAM = '#FFF7E6';

const PEPPERONI_PLACEMENTS = [
  { x: -142, y: -66, rotation: 10 },
  { x: -58, y: -152, rotation: 80 },
  { x: 66, y: -146, rotation: 150 },
  { x: 150, y: -56, rotation: 220 },
  { x: 142, y: 68, rotation: 300 },
  { x: 58, y: 152, rotation: 40 },
  { x: -66, y: 146, rotation: 190 },
  { x: -150, y: 58, rotation: 260 },
  { x: -64, y: -24, rotation: 120, scale: 0.9 },
  { x: 52, y: -52, rotation: 20, scale: 0.9 },
  { x: 22, y: 68, rotation: 200, scale: 0.9 },
];
const MOZZARELLA_PLACEMENTS = [
  { x: -10, y: -96 },
  { x: 98, y: 14, rotation: 70 },
  { x: -66, y: 66, rotation: 160 },
  { x: -122, y: -126, rotation: 30, scale: 0.7 },
  { x: -4, y: 178, scale: 0.65 },
  { x: 128, y: -118, scale: 0.65 },
];
const OLIVE_PLACEMENTS = [
  { x: -176, y: -6 },
  { x: -80, y: -90, rotation: 50 },
  { x: 6, y: -172, rotation: 100 },
  { x: 182, y: 8 },
  { x: 84, y: 88, rotation: 40 },
  { x: -8, y: 124, rotation: 120 },
  { x: -128, y: 122, rotation: 70 },
];
const BASIL_PLACEMENTS = [
  { x: 0, y: 8, rotation: -14 },
  { x: 0, y: 8, rotation: 96, scale: 0.9 },
  { x: 0, y: 8, rotation: 226, scale: 0.8 },
  { x: -96, y: 30, rotation: -48, scale: 0.85 },
  { x: 102, y: 148, rotation: 44, scale: 0.8 },
  { x: 102, y: -70, rotation: 10, scale: 0.75 },
  { x: -298, y: 140, rotation: -14, scale: 0.85 },
  { x: -306, y: 170, rotation: -100, scale: 0.6 },
  { x: -256, y: -166, rotation: -60, scale: 0.9 },
];

const SECTIONS = [
  {
    title: 'Red pies',
    note: '12 inch / 16 inch',
    x: 64,
    y: 572,
    items: [
      'Margherita with basil 13 / 18',
      'Pepperoni and hot honey 16 / 21',
      'Fennel sausage, peppers 16 / 21',
      'Anchovy, caper and olive 15 / 20',
      'Roast eggplant, ricotta 15 / 20',
    ],
  },
  {
    title: 'White pies',
    note: '12 inch / 16 inch',
    x: 532,
    y: 572,
    items: [
      'Four cheeses 15 / 20',
      'Wild mushroom, thyme 17 / 22',
      'Prosciutto and arugula 18 / 23',
      'Potato and rosemary 14 / 19',
      'Zucchini, lemon, burrata 17 / 22',
    ],
  },
  {
    title: 'To share',
    note: 'while you wait',
    x: 64,
    y: 900,
    items: [
      'Garlic knots 6',
      'Meatballs in tomato sauce 11',
      'Crispy saffron arancini 9',
      'Chopped house salad 10',
    ],
  },
  {
    title: 'Sweets & sips',
    note: 'made here',
    x: 532,
    y: 900,
    items: ['Tiramisu 8', 'Pistachio cannoli 7', 'Blood orange soda 4', 'Iced espresso 4'],
  },
];

function createPizzaBase(): NodeData[] {
  const charSpots = repeatPathData(23, (index) =>
    transformPathData(
      drawEllipse(0, 236 + (index % 3) * 5, 4 + (index % 4) * 3, 2.5 + (index % 2) * 2),
      { rotation: index * 137.5 },
    ),
  );
  const crustPaint = createRadialGradient([
    { color: CRUST, offset: 0.84 },
    { color: CHEESE, offset: 0.91 },
    CRUST,
  ]);
  const cheese = drawPolarCurve([
    208, 196, 210, 200, 206, 190, 209, 198, 212, 194, 204, 197, 211, 188, 207, 199, 210, 193, 206,
    198, 211, 192,
  ]);
  const herbs = repeatPathData(70, (index) =>
    transformPathData(`M0 ${24 * Math.sqrt(index)}l3 3`, { rotation: index * 137.5 }),
  );
  return [
    createFilledPath('Shadow', createSolidPaint(CHAR, 0.22), drawCircle(-6, 12, 286)),
    createFilledPath('Plate', CREAM, drawCircle(0, 0, 284)),
    createStrokedPath('Plate rim', TOMATO, 3, drawCircle(0, 0, 275)),
    createFilledPath('Crust', crustPaint, drawWavyCircle(259, 263, 9)),
    createFilledPath('Char spots', createSolidPaint(SALAMI, 0.5), charSpots),
    createFilledPath('Sauce', TOMATO, drawWavyCircle(218, 223, 13)),
    createFilledPath('Cheese', CHEESE, cheese),
    createFilledPath(
      'Mozzarella',
      CREAM,
      copyPathData(drawPolarCurve([37, 33, 29, 35, 36, 28, 32]), MOZZARELLA_PLACEMENTS),
    ),
    createStrokedPath('Cuts', createSolidPaint(SALAMI, 0.4), 3, drawRadialCopies('M0 0V258', 8)),
    createStrokedPath('Oregano', BASIL, 2.5, herbs),
  ];
}

function createToppings(): NodeData[] {
  const flecks =
    drawCircle(-12, -10, 5) +
    drawCircle(12, -13, 3) +
    drawCircle(14, 8, 4.5) +
    drawCircle(-5, 15, 3.5) +
    drawCircle(0, 0, 2);
  return [
    createFilledPath(
      'Pepperoni edges',
      SALAMI,
      copyPathData(drawCircle(0, 0, 36), PEPPERONI_PLACEMENTS),
    ),
    createFilledPath('Pepperoni', TOMATO, copyPathData(drawCircle(1, 1, 31), PEPPERONI_PLACEMENTS)),
    createFilledPath(
      'Flecks',
      createSolidPaint(CREAM, 0.45),
      copyPathData(flecks, PEPPERONI_PLACEMENTS),
    ),
    createStrokedPath('Olives', CHAR, 7, copyPathData(drawEllipse(0, 0, 9, 11), OLIVE_PLACEMENTS)),
    createFilledPath(
      'Basil',
      BASIL,
      copyPathData('M0 0C-30 -10 -24 -46 2 -64C24 -44 28 -10 0 0Z', BASIL_PLACEMENTS),
    ),
    createStrokedPath(
      'Basil veins',
      FOREST,
      1.5,
      copyPathData(
        'M0 -2Q-2 -26 1 -50M-11 -26L-1 -15L10 -26M-8 -39L-1 -30L8 -39',
        BASIL_PLACEMENTS,
      ),
    ),
  ];
}

function createTomatoHalf(placement: Placement): NodeData {
  const tomato = createGroup({ name: 'Tomato' }, [
    createFilledPath('Flesh', TOMATO, drawCircle(0, 0, 36)),
    createFilledPath('Pulp', SALAMI, drawRadialCopies('M0 -7C-28 -36 28 -36 0 -7Z', 5)),
    createStrokedPath('Seeds', CHEESE, 2.6, drawRadialCopies('M-3 -20l-1 -3M3 -20l1 -3', 5)),
  ]);
  return applyPlacement(tomato, placement);
}

function createBackdrop(): NodeData {
  const checks = repeatPathData(52, (index) =>
    drawRect(index * 20 - 20, 440 + (index % 2) * 20, 20, 20),
  );
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Header', FOREST, drawRect(-16, -16, 1032, 456)),
    createFilledPath('Checks', TOMATO, checks),
    createFilledPath('Footer', FOREST, drawRect(-16, 1194, 1032, 118)),
  ]);
}

function createSection({ title, note, x, y, items }: (typeof SECTIONS)[number]): NodeData[] {
  return [
    createText({
      content: title,
      x,
      y,
      width: 250,
      size: 40,
      fontId: 'oswald',
      weight: 700,
      uppercase: true,
      fill: TOMATO,
    }),
    createText({
      content: note,
      x: x + 254,
      y: y + 23,
      width: 150,
      size: 18,
      fontId: 'bitter',
      italic: true,
      align: 'right',
      fill: FOREST,
    }),
    createFilledPath(`${title} rule`, FOREST, drawRect(x, y + 56, 404, 3)),
    createText({
      name: `${title} prices`,
      content: items.join('\n'),
      x,
      y: y + 70,
      width: 404,
      size: 22,
      fontId: 'bitter',
      lineHeight: 1.85,
      sizing: 'wrap',
      listStyle: 'price',
      fill: CHAR,
    }),
  ];
}

export const fornoRosso: Template = {
  id: 'forno-rosso',
  name: 'Forno Rosso',
  category: 'menu',
  tags: ['pizza', 'pizzeria', 'restaurant', 'italian', 'takeaway', 'price list'],
  sizePreset: SIZE_PRESETS.flyerLetter,
  background: CREAM,
  createNodes: () => [
    createBackdrop(),
    applyPlacement(
      createGroup({ name: 'Pizza' }, [
        ...createPizzaBase(),
        ...createToppings(),
        createTomatoHalf({ x: -286, y: 166, scale: 0.9 }),
      ]),
      { x: 774, y: 228 },
    ),
    createText({
      content: 'Pizzeria',
      x: 64,
      y: 38,
      width: 380,
      size: 46,
      fontId: 'pacifico',
      lineHeight: 1.3,
      fill: CHEESE,
    }),
    createText({
      content: 'Forno\nRosso',
      x: 58,
      y: 98,
      width: 390,
      size: 134,
      fontId: 'oswald',
      weight: 700,
      uppercase: true,
      lineHeight: 0.98,
      fill: CREAM,
    }),
    createText({
      content: 'Slow dough, fast wood fire',
      x: 64,
      y: 376,
      width: 360,
      size: 25,
      fontId: 'bitter',
      italic: true,
      fill: CHEESE,
    }),
    ...SECTIONS.flatMap(createSection),
    createText({
      content: '48 Olive Street · Open daily from noon',
      x: 64,
      y: 1228,
      width: 540,
      size: 22,
      fontId: 'bitter',
      fill: CREAM,
    }),
    createText({
      content: 'Order on 555-0148',
      x: 636,
      y: 1222,
      width: 300,
      size: 30,
      fontId: 'oswald',
      weight: 500,
      uppercase: true,
      letterSpacing: 0.04,
      align: 'right',
      fill: CHEESE,
    }),
  ],
};
