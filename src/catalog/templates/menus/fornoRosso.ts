import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath } from '../artwork/pathNodes';
import { drawCheckerboard, drawRect } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';
import { CHAR, CHEESE, CREAM, createPizza, FOREST, TOMATO } from './fornoRossoPizza';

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

function createBackdrop(): NodeData {
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Header', FOREST, drawRect(-16, -16, 1032, 456)),
    createFilledPath('Checks', TOMATO, drawCheckerboard(-20, 440, 20, 52)),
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
    applyPlacement(createPizza(), { x: 774, y: 228 }),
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
