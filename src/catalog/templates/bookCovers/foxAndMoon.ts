import { type NodeData } from '../../../document/nodeData';
import { drawLeaf } from '../artwork/foliage';
import { TULIP } from '../artwork/motifs';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawNotchedRect, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createPath, createText } from '../nodeBuilder';
import { createLinearGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';
import { BOOK_COVER_SIZE } from './bookCoverSize';

const CRIMSON = '#8E1F2B';
const MIDNIGHT = '#1B1630';
const CREAM = '#FBEED3';
const GOLD = '#EDB84E';
const ORANGE = '#E5672E';
const RUSSET = '#B9441F';
const SAGE = '#5E9C86';

const MOON = { x: 500, y: 842 };
const LEAF = drawLeaf('oval', 52);
const ROSETTE = drawRadialCopies(drawEllipse(0, -19, 6.5, 11), 8);

const CENTERED = {
  x: 160,
  width: 680,
  fontId: 'amiri',
  align: 'center',
  lineHeight: 1,
  fill: CREAM,
} as const;

/** Returns the cells of the border clockwise from the top left. */
function getBorderCells(): Placement[] {
  const createSide = (length: number, getCell: (index: number) => Placement) =>
    Array.from({ length }, (_, index) => getCell(index));
  const stepX = 860 / 8;
  const stepY = 1360 / 12;
  return [
    ...createSide(8, (index) => ({ x: 70 + index * stepX, y: 70 })),
    ...createSide(12, (index) => ({ x: 930, y: 70 + index * stepY })),
    ...createSide(8, (index) => ({ x: 930 - index * stepX, y: 1430 })),
    ...createSide(12, (index) => ({ x: 70, y: 1430 - index * stepY })),
  ];
}

function createBorder(): NodeData {
  const cells = getBorderCells();
  const rosetteCells = cells.filter((_, index) => index % 2 === 0);
  const tulipCells = cells.filter((_, index) => index % 2 === 1);
  const tulipLeaves =
    mirrorPathData(transformPathData(LEAF, { x: 2, y: 38, rotation: 54, scale: 0.85 })) +
    drawRect(-2, 6, 4, 34);
  const panel = drawNotchedRect(128, 128, 744, 1244, 36);
  return createGroup({ name: 'Ornamental border', locked: true }, [
    createPath({ name: 'Panel', fill: MIDNIGHT, stroke: createStroke(GOLD, 5), pathData: panel }),
    createFilledPath('Rosettes', CREAM, copyPathData(ROSETTE, rosetteCells)),
    createFilledPath('Rosette centers', GOLD, copyPathData(drawCircle(0, 0, 6), rosetteCells)),
    createFilledPath('Tulip leaves', SAGE, copyPathData(tulipLeaves, tulipCells)),
    createFilledPath(
      'Tulips',
      GOLD,
      copyPathData(transformPathData(TULIP, { y: 8, scale: 0.9 }), tulipCells),
    ),
  ]);
}

function createMoon(): NodeData {
  const halo = repeatPathData(48, (index) =>
    transformPathData(drawCircle(0, -236, index % 2 === 0 ? 6 : 3), {
      ...MOON,
      rotation: index * 7.5,
    }),
  );
  return createGroup({ name: 'Moon and stars' }, [
    createFilledPath('Halo', GOLD, halo),
    createFilledPath(
      'Moon',
      createLinearGradient(90, [CREAM, GOLD]),
      drawCircle(MOON.x, MOON.y, 214),
    ),
    ...[200, 800].map((x) => createSparkle(x, 668, 24, GOLD)),
    ...[270, 730].map((x) => createSparkle(x, 632, 11, CREAM)),
  ]);
}

function createFox(): NodeData {
  const tailLeaves = repeatPathData(5, (index) =>
    transformPathData(LEAF, {
      x: 128 - index * 38,
      y: 488 - (index - 3.2) ** 2 * 4,
      rotation: -128 + index * 11,
      scale: 0.56,
    }),
  );
  return createGroup({ name: 'Fox' }, [
    createFilledPath(
      'Body',
      RUSSET,
      'M-62 170C-92 240 -84 290 -112 350C-146 420 -120 490 -60 496H60C120 490 146 420 112 350C84 290 92 240 62 170Z',
    ),
    createFilledPath(
      'Forelegs',
      ORANGE,
      mirrorPathData('M-62 180C-92 260 -56 360 -48 460H-8L0 330V180Z'),
    ),
    createFilledPath(
      'Socks',
      MIDNIGHT,
      mirrorPathData('M-58 392L-44 380L-32 392L-18 380L-4 392L-8 460H-48Z'),
    ),
    createFilledPath('Bib', CREAM, 'M-54 190C-64 250 -30 310 0 346C30 310 64 250 54 190Z'),
    createStrokedPath(
      'Bib stitches',
      RUSSET,
      4,
      'M-20 250L0 266L20 250M-15 274L0 287L15 274M-9 298L0 306L9 298',
    ),
    createFilledPath(
      'Ears',
      RUSSET,
      mirrorPathData('M-92 90C-112 46 -110 -4 -98 -38C-60 -20 -32 12 -20 48Z'),
    ),
    createFilledPath(
      'Inner ears',
      MIDNIGHT,
      mirrorPathData('M-82 66C-92 40 -94 12 -89 -12C-66 4 -50 24 -42 48Z'),
    ),
    createFilledPath(
      'Head',
      ORANGE,
      'M0 30C60 30 96 64 130 134C96 184 44 196 0 230C-44 196 -96 184 -130 134C-96 64 -60 30 0 30Z',
    ),
    createFilledPath(
      'Cheeks',
      CREAM,
      mirrorPathData('M-120 136C-70 112 -22 140 -8 214C-46 188 -92 176 -120 136Z'),
    ),
    createStrokedPath('Eyes', MIDNIGHT, 6, mirrorPathData('M-66 106Q-50 126 -28 124')),
    createFilledPath('Nose', MIDNIGHT, 'M-15 208Q0 200 15 208Q14 226 0 230Q-14 226 -15 208Z'),
    createFilledPath(
      'Brow mark',
      CREAM,
      repeatPathData(3, (index) =>
        transformPathData(LEAF, { y: 92, rotation: -42 + index * 42, scale: 0.62 }),
      ),
    ),
    createFilledPath(
      'Tail',
      ORANGE,
      'M112 350C200 380 204 510 80 536C-30 558 -170 530 -186 392C-130 440 -70 424 0 432C80 442 136 420 112 350Z',
    ),
    createFilledPath(
      'Tail tip',
      CREAM,
      'M-186 392C-150 422 -114 427 -74 428L-98 452L-62 462L-88 486L-52 498L-74 528C-130 510 -178 470 -186 392Z',
    ),
    createFilledPath('Tail pattern', CREAM, tailLeaves),
  ]);
}

function createFlowers(): NodeData {
  const stems =
    'M300 1246C190 1220 200 1120 214 1040C226 960 190 900 200 800M209 1076Q240 1072 262 1052M206 1130Q180 1110 176 1076';
  const leaves = copyPathData(LEAF, [
    { x: 200, y: 870, rotation: -46 },
    { x: 204, y: 896, rotation: 36 },
    { x: 212, y: 950, rotation: -56 },
    { x: 216, y: 984, rotation: 34 },
    { x: 216, y: 1020, rotation: -50 },
    { x: 206, y: 1130, rotation: 48 },
    { x: 214, y: 1180, rotation: -62 },
    { x: 226, y: 1200, rotation: 30 },
    { x: 250, y: 1226, rotation: -104 },
  ]);
  const rosettes = [
    { x: 176, y: 1062, scale: 0.7 },
    { x: 274, y: 1040, scale: 0.6 },
  ];
  return createGroup({ name: 'Flowers' }, [
    createStrokedPath('Stems', SAGE, 5, mirrorPathData(stems, 500)),
    createFilledPath('Leaves', SAGE, mirrorPathData(leaves, 500)),
    createFilledPath(
      'Tulips',
      ORANGE,
      mirrorPathData(transformPathData(TULIP, { x: 200, y: 804, scale: 1.4 }), 500),
    ),
    createFilledPath('Rosettes', CREAM, mirrorPathData(copyPathData(ROSETTE, rosettes), 500)),
    createFilledPath(
      'Rosette centers',
      GOLD,
      mirrorPathData(copyPathData(drawCircle(0, 0, 8), rosettes), 500),
    ),
  ]);
}

export const foxAndMoon: Template = {
  id: 'fox-and-moon',
  name: 'The Fox Who Stole the Moon',
  category: 'bookCover',
  tags: ['folk tale', 'fairy tale', 'fantasy', 'children', 'ornamental', 'ebook'],
  sizePreset: BOOK_COVER_SIZE,
  background: CRIMSON,
  createNodes: () => [
    createBorder(),
    createMoon(),
    createFlowers(),
    applyPlacement(createFox(), { x: 500, y: 714 }),
    createText({ ...CENTERED, content: 'The Fox', y: 176, size: 156, weight: 700 }),
    createText({ ...CENTERED, content: 'who stole', y: 314, size: 72, italic: true, fill: GOLD }),
    createText({ ...CENTERED, content: 'the Moon', y: 388, size: 156, weight: 700 }),
    createText({
      ...CENTERED,
      content: 'and other tales of the northern woods',
      y: 530,
      size: 38,
      italic: true,
      fill: GOLD,
    }),
    createText({
      ...CENTERED,
      content: 'Ilka Varnai',
      x: 190,
      y: 1290,
      width: 620,
      size: 50,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.18,
    }),
  ],
};
