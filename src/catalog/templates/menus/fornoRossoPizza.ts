import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { drawPolarCurve, drawWavyCircle } from '../artwork/polarCurve';
import { drawRadialCopies, GOLDEN_ANGLE_DEGREES } from '../artwork/radialShapes';
import { createGroup } from '../nodeBuilder';
import { createRadialGradient } from '../paintBuilder';

export const FOREST = '#15402E';
const BASIL = '#4C9A3F';
export const TOMATO = '#CF3520';
const SALAMI = '#A32618';
export const CHEESE = '#FFD367';
const CRUST = '#E39A45';
export const CHAR = '#3A2116';
export const CREAM = '#FFF7E6';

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

/** Returns a pizza on a plate, centered on the origin, with a garnish at its left. */
export function createPizza(): NodeData {
  return createGroup({ name: 'Pizza' }, [
    ...createPizzaBase(),
    ...createToppings(),
    createTomatoHalf({ x: -286, y: 166, scale: 0.9 }),
  ]);
}

function createPizzaBase(): NodeData[] {
  const charSpots = repeatPathData(23, (index) =>
    transformPathData(
      drawEllipse(0, 236 + (index % 3) * 5, 4 + (index % 4) * 3, 2.5 + (index % 2) * 2),
      { rotation: index * GOLDEN_ANGLE_DEGREES },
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
    transformPathData(`M0 ${24 * Math.sqrt(index)}l3 3`, {
      rotation: index * GOLDEN_ANGLE_DEGREES,
    }),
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
