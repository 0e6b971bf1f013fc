import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup } from '../nodeBuilder';
import { createLinearGradient, createRadialGradient, createStroke } from '../paintBuilder';

export const TERRACOTTA = '#BE3E25';
export const CREAM = '#FFF6E9';
export const LATTE = '#EAD6B8';
export const COFFEE = '#6B3E22';
const CREMA = '#B9783F';
const HONEY = '#F0B95E';
const FIG = '#5E2A4C';
const OLIVE = '#A9B46A';
export const ESPRESSO = '#33201A';

const SHADE = createSolidPaint(ESPRESSO, 0.18);

export function createCoffeeCup(): NodeData {
  const cup = `${drawCircle(0, 0, 90)}M80 -17H126a17 17 0 0 1 0 34H80Z`;
  const rotatedCup = transformPathData(cup, { rotation: 35 });
  const latteArt =
    'M0 -12C-34 -32 -16 -58 0 -41Z' +
    'M-1 20C-24 18 -42 0 -35 -22C-28 -8 -14 -6 -2 -3Z' +
    'M0 52C-34 50 -58 22 -50 -6C-42 18 -22 25 -2 27Z';
  return createGroup({ name: 'Coffee cup' }, [
    createFilledPath('Saucer shadow', SHADE, drawCircle(6, 9, 122)),
    createFilledPath('Saucer', LATTE, drawCircle(0, 0, 122)),
    createStrokedPath('Saucer rim', CREAM, 3, drawCircle(0, 0, 113)),
    createFilledPath('Cup shadow', SHADE, transformPathData(rotatedCup, { x: 5, y: 8 })),
    createFilledPath('Cup', TERRACOTTA, rotatedCup),
    createFilledPath('Cup rim', CREAM, drawCircle(0, 0, 82)),
    createFilledPath(
      'Coffee',
      createRadialGradient([{ color: CREMA, offset: 0.6 }, COFFEE]),
      drawCircle(0, 0, 76),
    ),
    createFilledPath('Latte art', CREAM, mirrorPathData(latteArt)),
  ]);
}

export function createCoffeeBeans(): NodeData {
  const placements = [
    { x: 646, y: 796, rotation: -50 },
    { x: 686, y: 822, rotation: 70 },
    { x: 902, y: 498, rotation: 30 },
  ];
  return createGroup({ name: 'Coffee beans' }, [
    createFilledPath('Beans', COFFEE, copyPathData(drawEllipse(0, 0, 12, 17), placements)),
    createStrokedPath('Creases', CREAM, 2, copyPathData('M0 -14C-6 -4 6 4 0 14', placements)),
  ]);
}

function createCroissant(): NodeData {
  const segment = 'M-30 -44Q0 -60 30 -44C38 -14 26 26 14 42Q0 48 -14 42C-26 26 -38 -14 -30 -44Z';
  const layers = [
    mirrorPathData('M84 14C106 32 110 62 96 80C82 78 62 60 54 40Z'),
    mirrorPathData(transformPathData(segment, { x: 68, y: 24, rotation: 50, scale: 0.66 })),
    mirrorPathData(transformPathData(segment, { x: 38, y: 7, rotation: 26, scale: 0.86 })),
    segment,
  ];
  const crust = createLinearGradient(90, [HONEY, HONEY, CREMA]);
  const outline = createStroke(CREMA, 3, { lineJoin: 'round' });
  return createGroup({ name: 'Croissant' }, [
    ...layers.map((pathData) => createOutlinedPath('Pastry', crust, outline, pathData)),
    createStrokedPath(
      'Glaze',
      CREAM,
      3,
      `M-16 -37Q0 -44 16 -37${mirrorPathData('M46 -27Q58 -25 65 -16')}`,
    ),
  ]);
}

export function createPastryPlate(): NodeData {
  return createGroup({ name: 'Pastry plate' }, [
    createFilledPath('Plate shadow', SHADE, drawCircle(7, 11, 152)),
    createFilledPath('Plate', OLIVE, drawCircle(0, 0, 152)),
    createStrokedPath('Plate rim', CREAM, 3.5, drawCircle(0, 0, 141)),
    applyPlacement(createCroissant(), { x: -12, y: -50, rotation: -14 }),
    applyPlacement(createFigs(), { x: 36, y: 70, rotation: 6, scale: 0.95 }),
  ]);
}

export function createFigSprig(): NodeData {
  const leaf =
    'M0 0C14 14 44 12 54 -6C48 -20 34 -20 26 -26C58 -30 82 -56 78 -84C52 -92 30 -72 16 -58C34 -88 28 -122 0 -140' +
    'C-28 -122 -34 -88 -16 -58C-30 -72 -52 -92 -78 -84C-82 -56 -58 -30 -26 -26C-34 -20 -48 -20 -54 -6C-44 12 -14 14 0 0Z';
  const veins = `M0 0V-116${mirrorPathData('M0 -8Q24 -46 62 -72M0 -8H38')}`;
  const leafPlacement = { x: 138, y: 204, rotation: -16, scale: 0.86 };
  return createGroup({ name: 'Fig sprig' }, [
    createFilledPath('Leaf', OLIVE, transformPathData(leaf, leafPlacement)),
    createStrokedPath('Veins', CREAM, 2, transformPathData(veins, leafPlacement)),
    applyPlacement(createFigs(), { x: 168, y: 254, scale: 1.1, rotation: -6 }),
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
