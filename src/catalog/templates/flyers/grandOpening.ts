import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBunting } from '../artwork/bunting';
import { drawLeaf } from '../artwork/foliage';
import { BALLOON, BALLOON_HIGHLIGHT } from '../artwork/motifs';
import { mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const BLUSH = '#FBDDD2';
const CREAM = '#FFF8EC';
const CORAL = '#E2503C';
const MARIGOLD = '#F6B23C';
const PINE = '#12453F';
const JADE = '#2F8068';
const GLASS = '#FFE9B8';

const AWNING_STRIPE_COUNT = 11;
const PAVEMENT_Y = 1150;
const POT = 'M-26 -44H26V-32H22L17 0H-17L-22 -32H-26Z';
const LEAF = drawLeaf('narrow', 76);

const CENTERED = { x: 70, width: 860, align: 'center', fill: PINE } as const;
const SERIF = { ...CENTERED, fontId: 'playfair-display', weight: 900 } as const;

function createFacade(): NodeData {
  const panels = mirrorPathData(drawRect(212, 1078, 190, 48), 500);
  return createGroup({ name: 'Facade' }, [
    createFilledPath('Wall', PINE, drawRect(180, 590, 640, 560)),
    createFilledPath(
      'Cornice',
      JADE,
      drawRect(160, 572, 680, 22) +
        repeatPathData(21, (index) => drawRect(192 + index * 30, 592, 16, 12)),
    ),
    createFilledPath(
      'Sign board',
      CREAM,
      'M236 622H764q0 16 16 16V690q-16 0 -16 16H236q0 -16 -16 -16V638q16 0 16 -16Z',
    ),
    createFilledPath('Windows', GLASS, mirrorPathData(drawRect(210, 790, 194, 262), 500)),
    createFilledPath('Reflections', CREAM, mirrorPathData('M210 960L350 820H404L210 1014Z', 500)),
    createFilledPath('Sills', JADE, mirrorPathData(drawRect(200, 1050, 214, 12), 500)),
    createFilledPath('Door', MARIGOLD, drawRect(436, 800, 128, 350)),
    createFilledPath('Door glass', CREAM, 'M456 990V912A44 44 0 0 1 544 912V990Z'),
    createStrokedPath('Glazing bars', MARIGOLD, 5, 'M500 866V990M456 922H544'),
    createStrokedPath('Panels', JADE, 4, panels),
    createFilledPath(
      'Lamps',
      PINE,
      mirrorPathData('M305 830h4v40a24 22 0 0 1 22 22h-48a24 22 0 0 1 22 -22Z', 500),
    ),
    createFilledPath('Bulbs', MARIGOLD, mirrorPathData('M297 892a10 10 0 0 0 20 0Z', 500)),
  ]);
}

function createAwning(): NodeData {
  const drawStripe = (index: number) =>
    `M${181 + index * 58} 724h58L${203 + index * 66} 802v16a33 30 0 0 1 -66 0v-16Z`;
  return createGroup({ name: 'Awning' }, [
    createFilledPath('Canvas', CREAM, repeatPathData(AWNING_STRIPE_COUNT, drawStripe)),
    createFilledPath(
      'Stripes',
      CORAL,
      repeatPathData(Math.ceil(AWNING_STRIPE_COUNT / 2), (index) => drawStripe(2 * index)),
    ),
    { ...createFilledPath('Fold', PINE, drawRect(137, 802, 726, 6)), opacity: 0.18 },
  ]);
}

function createPlants(): NodeData {
  const leafyPots = [
    { x: 262, y: 1050, scale: 0.9 },
    { x: 738, y: 1050, scale: 0.9 },
    { x: 104, y: PAVEMENT_Y, scale: 1.3 },
  ];
  const flowerPots = [
    { x: 356, y: 1050, scale: 0.9 },
    { x: 644, y: 1050, scale: 0.9 },
    { x: 896, y: PAVEMENT_Y, scale: 1.3 },
  ];
  const leaves = repeatPathData(5, (index) =>
    transformPathData(LEAF, {
      y: -40,
      rotation: -48 + index * 24,
      scale: 1.2 - Math.abs(index - 2) * 0.18,
    }),
  );
  const blooms = [
    { x: -26, y: -92 },
    { x: 2, y: -128 },
    { x: 28, y: -88 },
  ];
  const petals = drawRadialCopies(drawCircle(0, -12, 8), 6);
  const stems = blooms.map(({ x, y }) => `M0 -40Q0 -70 ${x} ${y}`).join('');
  return createGroup({ name: 'Plants' }, [
    createFilledPath('Leaves', JADE, copyPathData(leaves, leafyPots)),
    createStrokedPath('Stems', JADE, 4, copyPathData(stems, flowerPots)),
    createFilledPath('Petals', CORAL, copyPathData(copyPathData(petals, blooms), flowerPots)),
    createFilledPath(
      'Flower centers',
      MARIGOLD,
      copyPathData(copyPathData(drawCircle(0, 0, 7), blooms), flowerPots),
    ),
    createFilledPath('Clay pots', CORAL, copyPathData(POT, leafyPots)),
    createFilledPath('Glazed pots', JADE, copyPathData(POT, flowerPots)),
  ]);
}

function createBalloons(): NodeData {
  const balloons = [
    { color: JADE, x: 100, y: 646, rotation: -4 },
    { color: CREAM, x: 84, y: 730, rotation: -10, scale: 0.9 },
    { color: MARIGOLD, x: 96, y: 812, rotation: -8, scale: 0.9 },
  ];
  const strings = balloons.map(({ x, y }) => `M${x} ${y}Q${x + 6} 880 180 970`).join('');
  return createGroup({ name: 'Balloons' }, [
    createStrokedPath('Strings', PINE, 2, mirrorPathData(strings, 500)),
    ...balloons.map(({ color, ...placement }) =>
      createFilledPath(
        'Balloon pair',
        color,
        mirrorPathData(transformPathData(BALLOON, placement), 500),
      ),
    ),
    createStrokedPath(
      'Highlights',
      BLUSH,
      5,
      mirrorPathData(copyPathData(BALLOON_HIGHLIGHT, balloons), 500),
    ),
  ]);
}

function createRibbon(): NodeData {
  const bow = 'M500 1024C470 976 424 978 428 1012C430 1042 470 1040 500 1024Z';
  return createGroup({ name: 'Ribbon' }, [
    createFilledPath(
      'Tails',
      CORAL,
      mirrorPathData('M500 1030L474 1104L464 1086L444 1090L486 1024Z', 500),
    ),
    createFilledPath('Bow', CORAL, mirrorPathData(bow, 500)),
    createFilledPath('Knot', CORAL, drawCircle(500, 1024, 14)),
    createStrokedPath('Creases', CREAM, 3, mirrorPathData('M482 1018Q468 1006 452 1006', 500)),
  ]);
}

export const grandOpening: Template = {
  id: 'grand-opening',
  name: 'Grand opening',
  category: 'flyer',
  tags: ['shop', 'store', 'small business', 'launch', 'florist', 'storefront'],
  sizePreset: SIZE_PRESETS.flyerA5,
  background: BLUSH,
  createNodes: () => [
    createGroup({ name: 'Street', locked: true }, [
      createFilledPath('Road', PINE, drawRect(-24, PAVEMENT_Y + 10, 1048, 284)),
      createFilledPath('Pavement', CREAM, drawRect(-24, PAVEMENT_Y, 1048, 24)),
    ]),
    createGroup(
      { name: 'Garlands', locked: true },
      mirrorAcrossPage(
        createBunting({
          cord: [-30, 117, 200, 129, 400, -23],
          cordColor: PINE,
          flagColors: [CORAL, MARIGOLD, JADE, CORAL, MARIGOLD],
          flagWidth: 58,
        }),
      ),
    ),
    createBalloons(),
    createFacade(),
    createAwning(),
    createPlants(),
    createRibbon(),
    createGroup({ name: 'Sparkles' }, [
      createSparkle(170, 280, 28, CORAL),
      createSparkle(112, 340, 15, MARIGOLD),
      createSparkle(830, 280, 28, CORAL),
      createSparkle(888, 340, 15, MARIGOLD),
    ]),
    createText({
      ...CENTERED,
      content: 'You’re invited',
      x: 320,
      y: 128,
      width: 360,
      size: 27,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.22,
    }),
    createText({
      ...SERIF,
      content: 'Grand',
      x: 210,
      y: 170,
      width: 580,
      size: 180,
      lineHeight: 0.92,
    }),
    createText({
      ...SERIF,
      content: 'Opening',
      x: 135,
      y: 336,
      width: 730,
      size: 180,
      lineHeight: 0.92,
    }),
    createText({
      ...SERIF,
      content: 'Marigold & Moss',
      x: 250,
      y: 627,
      width: 500,
      size: 54,
      weight: 700,
      italic: true,
    }),
    createText({
      ...SERIF,
      content: 'Saturday 3 May, 10 am',
      y: 1200,
      size: 62,
      weight: 700,
      fill: MARIGOLD,
    }),
    createText({
      ...CENTERED,
      content: 'Cake, music and a free posy for the first 50 guests',
      y: 1292,
      size: 30,
      weight: 600,
      fill: CREAM,
    }),
    createText({
      ...CENTERED,
      content: '62 Orchard Street · example.com/marigold',
      y: 1340,
      size: 26,
      weight: 500,
      fill: BLUSH,
    }),
  ],
};
