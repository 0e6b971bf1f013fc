import { type GroupData, type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch, type Branch } from '../artwork/foliage';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { drawRadialCopies, drawScallopedCircle } from '../artwork/radialShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PLUM = '#4A1733';
const CREAM = '#FFF1DC';
const PINK = '#F7A6A8';
const RED = '#EC5545';
const GOLD = '#F4B53F';
const GREEN = '#3F9482';
const MINT = '#9CCDB0';

const CENTERED_TEXT = { x: 250, width: 500, align: 'center' } as const;
const GREEN_LEAVES = { leafShape: 'oval', color: GREEN, veinColor: PLUM } as const;
const MINT_LEAVES = { leafShape: 'narrow', color: MINT } as const;

/** The left side of the page. The right side is its reflection. */
const BRANCHES: Branch[] = [
  { ...GREEN_LEAVES, stem: [480, 622, 380, 656, 272, 634], leafCount: 7, leafLength: 54 },
  { ...GREEN_LEAVES, stem: [124, 560, 56, 480, 92, 380], leafCount: 6, leafLength: 72 },
  { ...MINT_LEAVES, stem: [140, 560, 196, 500, 190, 424], leafCount: 8, leafLength: 48 },
  { ...MINT_LEAVES, stem: [84, 164, 52, 200, 58, 246], leafCount: 6, leafLength: 46 },
  { ...GREEN_LEAVES, stem: [140, 110, 220, 50, 296, 68], leafCount: 6, leafLength: 62 },
  { ...MINT_LEAVES, stem: [456, 90, 424, 56, 380, 58], leafCount: 6, leafLength: 44 },
  { ...GREEN_LEAVES, stem: [490, 130, 440, 176, 392, 166], leafCount: 5, leafLength: 52 },
];
const DOTS = [
  [42, 44],
  [226, 190],
  [42, 668],
  [222, 664],
  [170, 366],
  [330, 204],
  [246, 478],
] as const;

export const folkThanks: Template = {
  id: 'folk-thanks',
  name: 'Folk thanks',
  category: 'card',
  tags: ['thank you', 'greeting', 'postcard', 'floral', 'folk', 'birds'],
  sizePreset: {
    ...SIZE_PRESETS.cardA6,
    width: SIZE_PRESETS.cardA6.height,
    height: SIZE_PRESETS.cardA6.width,
  },
  background: PLUM,
  createNodes: () => [
    createGroup({ name: 'Flower border', locked: true }, [
      ...mirrorAcrossPage(createGarland()),
      createTulip({ x: 500, y: 664, scale: 1.1 }),
      createRosette({ x: 500, y: 112, scale: 0.72 }),
    ]),
    createText({
      ...CENTERED_TEXT,
      content: 'Thank you',
      x: 216,
      y: 232,
      width: 568,
      size: 118,
      fontId: 'pacifico',
      fill: CREAM,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'With love from Rosa and Emil',
      y: 424,
      size: 28,
      fontId: 'bitter',
      italic: true,
      fill: GOLD,
    }),
  ],
};

function createGarland(): GroupData {
  return createGroup({ name: 'Garland' }, [
    ...BRANCHES.map(createBranch),
    createFilledPath('Dots', GOLD, DOTS.map(([x, y]) => drawCircle(x, y, 5)).join('')),
    createBerries({ x: 140, y: 168, rotation: 160 }),
    createTulip({ x: 92, y: 392, scale: 0.8, rotation: 10 }),
    createRosette({ x: 124, y: 594, scale: 0.86 }),
    createDaisy(PINK, { x: 116, y: 116, scale: 0.82 }),
    createDaisy(CREAM, { x: 288, y: 146, scale: 0.42 }),
    applyPlacement(createBird(), { x: 336, y: 558, scale: 0.86 }),
  ]);
}

function createRosette(placement: Placement): NodeData {
  const rosette = createGroup({ name: 'Rosette' }, [
    createFilledPath('Outer petals', RED, drawScallopedCircle(88, 12)),
    createFilledPath(
      'Dots',
      CREAM,
      transformPathData(drawRadialCopies(drawCircle(0, -82, 5.5), 12), { rotation: 15 }),
    ),
    createFilledPath('Ring', PLUM, drawCircle(0, 0, 67)),
    createFilledPath(
      'Inner petals',
      PINK,
      drawRadialCopies('M0 -18C-22 -46 -12 -61 0 -61S22 -46 0 -18Z', 10),
    ),
    createFilledPath('Center', GOLD, drawCircle(0, 0, 23)),
  ]);
  return applyPlacement(rosette, placement);
}

function createDaisy(color: Color, placement: Placement): NodeData {
  const daisy = createGroup({ name: 'Daisy' }, [
    createFilledPath(
      'Petals',
      color,
      drawRadialCopies('M0 -16C-36 -50 -28 -84 0 -102C28 -84 36 -50 0 -16Z', 8),
    ),
    createFilledPath(
      'Petal marks',
      RED,
      drawRadialCopies('M0 -38C-12 -64 -6 -74 0 -74S12 -64 0 -38Z', 8),
    ),
    createFilledPath('Center', GOLD, drawCircle(0, 0, 33)),
    createFilledPath(
      'Seeds',
      PLUM,
      drawRadialCopies(drawCircle(0, -17, 4), 7) + drawCircle(0, 0, 5),
    ),
  ]);
  return applyPlacement(daisy, placement);
}

function createTulip(placement: Placement): NodeData {
  const tulip = createGroup({ name: 'Tulip' }, [
    createStrokedPath('Stamens', MINT, 3, mirrorPathData('M14 -84Q22 -112 34 -124')),
    createFilledPath('Middle petal', GOLD, 'M0 -10C-46 -50 -32 -100 0 -132C32 -100 46 -50 0 -10Z'),
    createFilledPath(
      'Outer petals',
      RED,
      'M0 0C-78 0 -46 -70 -72 -104C-30 -104 -6 -74 0 -44C6 -74 30 -104 72 -104C46 -70 78 0 0 0Z',
    ),
    createFilledPath(
      'Petal marks',
      PINK,
      mirrorPathData('M12 -14C40 -18 40 -50 44 -80C22 -64 14 -42 12 -14Z'),
    ),
    createFilledPath('Anthers', CREAM, mirrorPathData(drawCircle(36, -126, 6.5))),
  ]);
  return applyPlacement(tulip, placement);
}

function createBerries(placement: Placement): NodeData {
  const berries = createGroup({ name: 'Berries' }, [
    createStrokedPath(
      'Stems',
      GREEN,
      3,
      `M0 0V-92${mirrorPathData('M0 -24Q8 -40 24 -44M0 -52Q6 -66 19 -72')}`,
    ),
    createFilledPath(
      'Fruit',
      RED,
      drawCircle(0, -94, 10) + mirrorPathData(drawCircle(26, -45, 10) + drawCircle(21, -73, 9)),
    ),
  ]);
  return applyPlacement(berries, placement);
}

function createBird(): GroupData {
  const feather = 'M0 0C-18 -40 -16 -78 0 -78S18 -40 0 0Z';
  const tailBase = { x: -58, y: 4 };
  return createGroup({ name: 'Bird' }, [
    createStrokedPath('Legs', GOLD, 4, 'M2 50V96M24 48L28 98'),
    createFilledPath(
      'Outer tail feathers',
      GOLD,
      copyPathData(feather, [
        { ...tailBase, rotation: -22 },
        { ...tailBase, rotation: -74 },
      ]),
    ),
    createFilledPath(
      'Middle tail feather',
      PINK,
      transformPathData(feather, { ...tailBase, rotation: -48, scale: 1.2 }),
    ),
    createFilledPath('Beak', GOLD, 'M80 -58L106 -48L80 -38Z'),
    createFilledPath(
      'Body',
      CREAM,
      'M-74 -8C-40 6 0 0 14 -40C26 -84 86 -80 84 -38C84 -20 86 -10 80 8C62 70 -52 84 -74 -8Z',
    ),
    createFilledPath(
      'Wing',
      RED,
      'M-50 10C-20 14 2 -6 26 -4C56 0 52 42 12 44C-14 46 -38 32 -50 10Z',
    ),
    createStrokedPath('Wing lines', CREAM, 3, 'M-20 22Q4 24 26 12M-4 34Q14 34 30 25'),
    createFilledPath('Cheek', PINK, drawCircle(52, -32, 9)),
    createFilledPath('Eye', PLUM, drawCircle(62, -50, 5)),
  ]);
}
