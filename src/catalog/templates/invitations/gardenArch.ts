import { type GroupData, type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch, type Branch } from '../artwork/foliage';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, transformPathData, type Placement } from '../artwork/pathPlacement';
import { drawArch, drawCircle, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies, GOLDEN_ANGLE_DEGREES } from '../artwork/radialShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createRadialGradient } from '../paintBuilder';
import { type Template } from '../template';

const FOREST = '#2B4638';
const MOSS = '#4A6B55';
const SAGE = '#8AA687';
const IVORY = '#FBF7EC';
const GOLD = '#BD9655';
const BRONZE = '#8A6529';
const BLUSH = '#F3CFC2';
const ROSE = '#DC9A8B';
const DEEP_ROSE = '#A8564E';

const ROSE_FOLD_COUNT = 13;

const CENTERED_TEXT = { x: 200, width: 600, align: 'center', fill: FOREST } as const;
const CAPTION = { ...CENTERED_TEXT, size: 21, weight: 500, uppercase: true, letterSpacing: 0.2 };
const NAME = { ...CENTERED_TEXT, size: 188, fontId: 'great-vibes', lineHeight: 1 } as const;
const SERIF_TEXT = { ...CENTERED_TEXT, fontId: 'playfair-display' } as const;

const DARK_LEAVES = { leafShape: 'oval', color: MOSS, veinColor: FOREST } as const;
const LIGHT_LEAVES = { leafShape: 'oval', color: SAGE, veinColor: MOSS } as const;
const EUCALYPTUS = { leafShape: 'round', color: SAGE, veinColor: MOSS } as const;
const GOLD_LEAVES = { leafShape: 'narrow', color: GOLD } as const;

/** The left side of the page. The right side is its reflection. */
const CANOPY_BRANCHES: Branch[] = [
  { ...DARK_LEAVES, stem: [-40, -40, 140, 20, 290, 36], leafCount: 10, leafLength: 96 },
  { ...DARK_LEAVES, stem: [-40, 20, 60, 200, 46, 420], leafCount: 11, leafLength: 100 },
  { ...EUCALYPTUS, stem: [-110, -90, 70, 30, 150, 150], leafCount: 10, leafLength: 66 },
  { ...GOLD_LEAVES, stem: [-26, 70, 74, 140, 106, 250], leafCount: 9, leafLength: 54 },
];
const BOUQUET_BRANCHES: Branch[] = [
  { ...DARK_LEAVES, stem: [96, 1300, 16, 1100, 42, 880], leafCount: 11, leafLength: 126 },
  { ...DARK_LEAVES, stem: [110, 1330, 280, 1400, 420, 1366], leafCount: 9, leafLength: 104 },
  { ...LIGHT_LEAVES, stem: [130, 1260, 84, 1020, 122, 790], leafCount: 12, leafLength: 96 },
  { ...EUCALYPTUS, stem: [170, 1300, 300, 1330, 420, 1282], leafCount: 8, leafLength: 62 },
  { ...EUCALYPTUS, stem: [120, 1260, 60, 1330, -40, 1436], leafCount: 7, leafLength: 76 },
  { ...GOLD_LEAVES, stem: [160, 1280, 260, 1236, 340, 1228], leafCount: 9, leafLength: 62 },
  { ...GOLD_LEAVES, stem: [130, 1240, 186, 1150, 190, 1060], leafCount: 9, leafLength: 58 },
];

export const gardenArch: Template = {
  id: 'garden-arch',
  name: 'Garden arch',
  category: 'invitation',
  tags: ['wedding', 'engagement', 'save the date', 'botanical', 'floral', 'elegant'],
  sizePreset: SIZE_PRESETS.card5x7,
  background: FOREST,
  createNodes: () => [
    createGroup(
      { name: 'Canopy', locked: true },
      mirrorAcrossPage(createGroup({ name: 'Corner leaves' }, CANOPY_BRANCHES.map(createBranch))),
    ),
    createGroup({ name: 'Arch', locked: true }, [
      createFilledPath('Panel', IVORY, drawArch(106, 106, 788, 1188)),
      createStrokedPath('Gold line', GOLD, 2.5, drawArch(134, 134, 732, 1132)),
    ]),
    ...mirrorAcrossPage(createBouquet()),
    createCrest(),
    createText({ ...CAPTION, content: 'Together with their families', y: 346 }),
    createText({ ...NAME, content: 'Amara', y: 436 }),
    createText({ ...SERIF_TEXT, content: 'and', y: 606, size: 50, italic: true, fill: BRONZE }),
    createText({ ...NAME, content: 'Theo', y: 706 }),
    createText({
      ...SERIF_TEXT,
      content: 'invite you to their wedding',
      y: 904,
      size: 34,
      italic: true,
    }),
    createStrokedPath('Divider', GOLD, 2.5, 'M452 984H548'),
    createText({
      ...SERIF_TEXT,
      content: 'Saturday, 5 June',
      x: 260,
      y: 1016,
      width: 480,
      size: 50,
      weight: 700,
    }),
    createText({ ...CAPTION, content: 'The Old Orchard · 3 pm', x: 270, y: 1094, width: 460 }),
    createText({
      ...SERIF_TEXT,
      content: 'Dinner and dancing to follow',
      x: 320,
      y: 1134,
      width: 360,
      size: 26,
      italic: true,
      fill: BRONZE,
    }),
  ],
};

function createCrest(): GroupData {
  const sprig = createBranch({
    ...GOLD_LEAVES,
    stem: [500, 278, 440, 290, 400, 248],
    leafCount: 8,
    leafLength: 38,
  });
  return createGroup({ name: 'Crest' }, [
    ...mirrorAcrossPage(sprig),
    createRose({ x: 500, y: 266, scale: 0.36 }),
  ]);
}

function createBouquet(): GroupData {
  return createGroup({ name: 'Bouquet' }, [
    ...BOUQUET_BRANCHES.map(createBranch),
    createAnemone({ x: 84, y: 1128, scale: 0.62 }),
    createAnemone({ x: 262, y: 1328, scale: 0.5, rotation: 20 }),
    createRose({ x: 142, y: 1254, scale: 1.04 }),
    createRose({ x: 72, y: 1010, scale: 0.36, rotation: 30 }),
  ]);
}

function createRose(placement: Placement): NodeData {
  const outerPetals = drawRadialCopies(
    'M0 0L-56 -48C-66 -82 -32 -104 -4 -96C26 -106 62 -82 52 -48Z',
    5,
  );
  const fold =
    'M-52 -44C-44 -76 -14 -70 0 -73C22 -78 46 -64 54 -42C40 -60 20 -66 0 -62C-18 -60 -38 -64 -52 -44Z';
  const spiral = Array.from({ length: ROSE_FOLD_COUNT }, (_, index) => ({
    scale: 1.1 - index / ROSE_FOLD_COUNT,
    rotation: index * GOLDEN_ANGLE_DEGREES,
  }));
  const rose = createGroup({ name: 'Rose' }, [
    createFilledPath(
      'Petals',
      createRadialGradient([ROSE, { color: BLUSH, offset: 0.8 }]),
      outerPetals,
    ),
    createFilledPath(
      'Highlights',
      createSolidPaint(IVORY, 0.6),
      copyPathData(transformPathData(fold, { scale: 0.92 }), spiral),
    ),
    createFilledPath('Folds', createRadialGradient([DEEP_ROSE, ROSE]), copyPathData(fold, spiral)),
  ]);
  return applyPlacement(rose, placement);
}

function createAnemone(placement: Placement): NodeData {
  const petals = drawRadialCopies('M0 0C-70 -52 -40 -100 0 -100S70 -52 0 0Z', 6);
  const anemone = createGroup({ name: 'Anemone' }, [
    createFilledPath(
      'Petals',
      createRadialGradient([
        { color: BLUSH, offset: 0.2 },
        { color: IVORY, offset: 0.8 },
      ]),
      petals,
    ),
    createFilledPath(
      'Stamens',
      GOLD,
      drawRadialCopies(drawCircle(0, -38, 5) + drawRect(-1.2, -38, 2.4, 24), 14),
    ),
    createFilledPath('Center', FOREST, drawCircle(0, 0, 20)),
  ]);
  return applyPlacement(anemone, placement);
}
