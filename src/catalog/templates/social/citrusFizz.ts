import { type Artwork } from '../../../document/artwork';
import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { drawLeaf } from '../artwork/foliage';
import { applyPlacement } from '../artwork/nodePlacement';
import {
  copyPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCheckerboard, drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies, drawScallopedCircle } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import {
  createArtwork,
  createCircle,
  createGroup,
  createPath,
  createPhotoFrame,
  createText,
} from '../nodeBuilder';
import { createLinearGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const RED = '#C9300F';
const ORANGE = '#FF8A2A';
const YELLOW = '#FFC94A';
const PINK = '#FFC6C0';
const ROSE = '#FBA5A2';
const CREAM = '#FFF6E6';
const GREEN = '#0F5A3E';

const FRAME = { x: 180, y: 356, width: 760, height: 760 };
const SCALLOP_COUNT = 14;
/** Each bubble is its center and radius in the frame. */
const BUBBLES = [
  [330, 560, 7],
  [420, 590, 9],
  [372, 520, 5],
  [446, 500, 6],
  [350, 612, 5],
  [312, 470, 6],
  [398, 556, 4],
  [226, 150, 13],
  [640, 316, 8],
  [268, 104, 8],
  [560, 330, 11],
  [596, 386, 7],
] as const;

export const citrusFizz: Template = {
  id: 'citrus-fizz',
  name: 'Citrus fizz',
  category: 'social',
  tags: ['product', 'launch', 'new', 'drink', 'cafe', 'photo', 'tall', 'post'],
  sizePreset: SIZE_PRESETS.tallPost,
  background: RED,
  createNodes: () => [
    createCheckeredBorder(),
    createPhotoFrame({
      name: 'Product photo',
      ...FRAME,
      pathData: drawScallopedCircle(100, SCALLOP_COUNT),
      fill: PINK,
      stroke: createStroke(CREAM, 10, { lineJoin: 'round' }),
      placeholder: createDrinkArtwork(),
    }),
    createText({
      content: 'Blood Orange',
      x: 64,
      y: 60,
      width: 872,
      size: 128,
      fontId: 'rubik',
      weight: 900,
      letterSpacing: -0.015,
      lineHeight: 1.05,
      fill: CREAM,
    }),
    createText({
      content: 'Fizz',
      x: 60,
      y: 200,
      width: 390,
      size: 176,
      fontId: 'pacifico',
      lineHeight: 1.05,
      rotation: -6,
      fill: YELLOW,
    }),
    ...createBadge().map((node) => applyPlacement(node, { x: 208, y: 618, rotation: -12 })),
    createText({
      content: 'From Friday at\nJuniper Soda Bar',
      x: 64,
      y: 1058,
      width: 290,
      size: 30,
      fontId: 'rubik',
      weight: 500,
      fill: CREAM,
    }),
    createText({
      content: 'Fresh juice, wild mint\nand a lot of bubbles',
      x: 560,
      y: 224,
      width: 376,
      size: 30,
      fontId: 'rubik',
      weight: 500,
      align: 'right',
      fill: CREAM,
    }),
  ],
};

function createCheckeredBorder(): NodeData {
  const pathData = drawCheckerboard(0, 1170, 40, 25);
  return createPath({ name: 'Checkered border', pathData, fill: PINK, locked: true });
}

function createBadge(): NodeData[] {
  const label = { fontId: 'rubik', weight: 700, uppercase: true, align: 'center' } as const;
  const curvedLabel = { ...label, size: 27, letterSpacing: 0.14, fill: CREAM };
  return [
    createGroup({ name: 'Badge' }, [
      createCircle({ name: 'Ring', centerX: 0, centerY: 0, radius: 144, fill: GREEN }),
      createCircle({ name: 'Center', centerX: 0, centerY: 0, radius: 80, fill: YELLOW }),
      createSparkle(-111, 8, 13, YELLOW),
      createSparkle(111, 8, 13, YELLOW),
    ]),
    createText({
      ...curvedLabel,
      content: 'New this season',
      x: -145,
      y: -128,
      width: 290,
      curveAngle: 150,
    }),
    createText({
      ...curvedLabel,
      content: 'Small batch',
      x: -114,
      y: 97,
      width: 228,
      curveAngle: -114,
    }),
    createText({
      ...label,
      content: '$5',
      x: -62,
      y: -40,
      width: 124,
      size: 80,
      weight: 900,
      lineHeight: 1,
      fill: GREEN,
    }),
  ];
}

function createOrangeSliceLayers(placement: Placement) {
  const segments = drawRadialCopies(
    'M0 -10L-20 -68Q-21 -76 -12 -78Q0 -80 12 -78Q21 -76 20 -68Z',
    9,
  );
  return [
    { pathData: drawCircle(0, 0, 100), fill: ORANGE },
    { pathData: drawCircle(0, 0, 88), fill: CREAM },
    { pathData: segments, fill: RED },
    { pathData: drawRadialCopies('M0 -38Q-8 -64 0 -66Q8 -64 0 -38Z', 9), fill: ORANGE },
  ].map(({ pathData, fill }) => ({ pathData: transformPathData(pathData, placement), fill }));
}

function createGlassLayers() {
  const iceCubes = copyPathData(
    'M-26 -40H26Q40 -40 40 -26V26Q40 40 26 40H-26Q-40 40 -40 26V-26Q-40 -40 -26 -40Z',
    [
      { x: 332, y: 300, rotation: -16 },
      { x: 428, y: 336, rotation: 20 },
      { x: 362, y: 416, rotation: 38, scale: 0.9 },
    ],
  );
  const straw = { x: 352, y: 280, rotation: -12 };
  const stripes = repeatPathData(5, (index) => `M-11 ${-180 + index * 38}l22 -12v18l-22 12Z`);
  return [
    {
      pathData: 'M252 204H508L482 648Q480 678 450 678H310Q280 678 278 648Z',
      fill: createSolidPaint(CREAM, 0.85),
    },
    { pathData: transformPathData(drawRect(-11, -206, 22, 220), straw), fill: GREEN },
    { pathData: transformPathData(stripes, straw), fill: CREAM },
    {
      pathData:
        'M268 258C310 240 344 268 384 258S456 242 492 256L469 628Q468 648 448 648H312Q292 648 291 628Z',
      fill: createLinearGradient(90, [YELLOW, ORANGE, RED]),
    },
    { pathData: iceCubes, fill: createSolidPaint(CREAM, 0.5) },
    { pathData: 'M252 196H508a8 8 0 0 1 0 16H252a8 8 0 0 1 0 -16Z', fill: CREAM },
    { pathData: BUBBLES.map(([x, y, radius]) => drawCircle(x, y, radius)).join(''), fill: CREAM },
  ];
}

function createDrinkArtwork(): Artwork {
  const rays = transformPathData(drawRadialCopies('M0 0L-64 -570H64Z', SCALLOP_COUNT), {
    x: 380,
    y: 380,
  });
  const leaves = copyPathData(drawLeaf('oval', 104), [
    { x: 212, y: 470, rotation: -76 },
    { x: 212, y: 470, rotation: -6, scale: 0.85 },
    { x: 556, y: 520, rotation: 8 },
    { x: 570, y: 536, rotation: 56 },
  ]);
  return createArtwork(FRAME, [
    { pathData: rays, fill: createSolidPaint(ROSE, 0.55) },
    { pathData: drawRect(0, 596, 760, 164), fill: YELLOW },
    { pathData: drawEllipse(410, 672, 220, 22), fill: createSolidPaint(RED, 0.2) },
    { pathData: drawCircle(226, 556, 94), fill: ORANGE },
    {
      pathData: 'M134 574A94 94 0 0 0 312 594C250 632 170 626 134 574Z',
      fill: createSolidPaint(RED, 0.3),
    },
    {
      pathData: drawCircle(172, 528, 4) + drawCircle(192, 510, 4) + drawCircle(196, 536, 4),
      fill: CREAM,
    },
    { pathData: leaves, fill: GREEN },
    ...createOrangeSliceLayers({ x: 504, y: 204, scale: 0.94 }),
    ...createGlassLayers(),
    ...createOrangeSliceLayers({ x: 512, y: 586, scale: 0.84, rotation: 14 }),
  ]);
}
