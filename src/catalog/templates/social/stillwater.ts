import { type Artwork } from '../../../document/artwork';
import { type GroupData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch } from '../artwork/foliage';
import { BIRD, CLOUD } from '../artwork/motifs';
import { mirrorAcrossPage } from '../artwork/nodePlacement';
import { createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData } from '../artwork/pathPlacement';
import { drawArch, drawCircle, drawRect } from '../artwork/pathShapes';
import { createSparkle } from '../artwork/sparkle';
import {
  createArtwork,
  createGroup,
  createPath,
  createPhotoFrame,
  createRect,
  createText,
} from '../nodeBuilder';
import { createLinearGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const MIST = '#E6ECE4';
const CREAM = '#FFF4DC';
const PEACH = '#F6B48C';
const CORAL = '#E58A6E';
const RUST = '#A9452B';
const HAZE = '#A8B5B4';
const LAKE = '#5F8F92';
const SPRUCE = '#356468';
const PINE = '#16383C';

const FRAME = { x: 130, y: 250, width: 740, height: 880 };
const PINE_TREE =
  'M0 -100Q5 -84 13 -74L6 -75Q11 -61 19 -53L9 -54Q15 -39 25 -31L12 -32Q19 -17 30 -10Q14 -8 2 -11V4H-2V-11' +
  'Q-14 -8 -30 -10Q-19 -17 -12 -32L-25 -31Q-15 -39 -9 -54L-19 -53Q-11 -61 -6 -75L-13 -74Q-5 -84 0 -100Z';
const FAR_TREES = [
  { x: 20, y: 552, scale: 0.7 },
  { x: 58, y: 556, scale: 0.9 },
  { x: 98, y: 562, scale: 0.66 },
  { x: 134, y: 570, scale: 0.74 },
  { x: 170, y: 580, scale: 0.52 },
  { x: 204, y: 588, scale: 0.4 },
  { x: 540, y: 588, scale: 0.4 },
  { x: 574, y: 580, scale: 0.56 },
  { x: 612, y: 574, scale: 0.7 },
];
const NEAR_TREES = [
  { x: 44, y: 850, scale: 3.3 },
  { x: 146, y: 866, scale: 1.9 },
  { x: 700, y: 866, scale: 3.9 },
  { x: 574, y: 884, scale: 1.6 },
];
const RIPPLES = [
  { x: 400, y: 618, scale: 1.7 },
  { x: 384, y: 640, scale: 1.2 },
  { x: 416, y: 662, scale: 1.4 },
  { x: 392, y: 686, scale: 0.8 },
  { x: 236, y: 690, scale: 0.6 },
  { x: 530, y: 722, scale: 0.7 },
  { x: 366, y: 792, scale: 1.8 },
  { x: 392, y: 812, scale: 1 },
];
const BIRDS = [
  { x: 470, y: 150, scale: 1.1 },
  { x: 522, y: 186, scale: 0.8 },
  { x: 440, y: 196, scale: 0.6 },
];
const DETAILS = [
  { label: 'When', value: '9–11 May' },
  { label: 'Where', value: 'Lake Alder' },
  { label: 'From', value: '$240' },
];
const DETAIL_WIDTH = FRAME.width / DETAILS.length;
const CENTERED_TEXT = { x: 80, width: 840, align: 'center', fill: PINE } as const;
const CAPTION = { ...CENTERED_TEXT, weight: 600, uppercase: true, letterSpacing: 0.24 };

export const stillwater: Template = {
  id: 'stillwater',
  name: 'Stillwater',
  category: 'social',
  tags: ['yoga', 'retreat', 'travel', 'weekend', 'wellness', 'mountains', 'photo', 'story'],
  sizePreset: SIZE_PRESETS.story,
  background: MIST,
  createNodes: () => [
    createBackdrop(),
    createPath({
      name: 'Arch outline',
      pathData: drawArch(110, 230, 780, 920),
      stroke: createStroke(RUST, 2.5),
      locked: true,
    }),
    createPhotoFrame({
      name: 'Landscape photo',
      ...FRAME,
      pathData: drawArch(0, 0, FRAME.width, FRAME.height),
      fill: PEACH,
      placeholder: createLandscape(),
    }),
    createGroup({ name: 'Sparkles' }, [
      createSparkle(104, 446, 18, RUST),
      createSparkle(896, 446, 18, RUST),
    ]),
    createText({
      ...CAPTION,
      content: 'A weekend of yoga and quiet',
      x: 100,
      y: 164,
      width: 800,
      size: 37,
      curveAngle: 106,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Stillwater',
      y: 1190,
      size: 196,
      fontId: 'amiri',
      lineHeight: 1,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Sunrise flow, forest walks, slow suppers',
      y: 1376,
      size: 48,
      fontId: 'amiri',
      italic: true,
      fill: RUST,
    }),
    createStrokedPath(
      'Dividers',
      HAZE,
      2.5,
      mirrorPathData(`M${FRAME.x + DETAIL_WIDTH} 1476v92`, 500),
    ),
    ...DETAILS.flatMap(({ label, value }, index) => {
      const column = { x: FRAME.x + index * DETAIL_WIDTH + 14, width: DETAIL_WIDTH - 28 };
      return [
        createText({ ...CAPTION, ...column, content: label, y: 1478, size: 24, fill: RUST }),
        createText({ ...CENTERED_TEXT, ...column, content: value, y: 1520, size: 35, weight: 600 }),
      ];
    }),
    createRect({
      name: 'Button',
      x: 250,
      y: 1614,
      width: 500,
      height: 84,
      cornerRadius: 42,
      fill: PINE,
    }),
    createText({
      ...CAPTION,
      content: 'Save your mat',
      x: 286,
      y: 1639,
      width: 428,
      size: 28,
      fill: CREAM,
    }),
  ],
};

function createBackdrop(): GroupData {
  const willow = { leafShape: 'narrow', leafLength: 84 } as const;
  const branches = createGroup({ name: 'Willow' }, [
    createBranch({ ...willow, stem: [-30, -10, 150, 0, 290, 56], leafCount: 12, color: HAZE }),
    createBranch({ ...willow, stem: [-20, 0, 50, 130, 40, 270], leafCount: 10, color: HAZE }),
    createBranch({
      ...willow,
      stem: [-30, -30, 100, 30, 156, 150],
      leafCount: 10,
      color: SPRUCE,
      veinColor: LAKE,
    }),
  ]);
  return createGroup({ name: 'Backdrop', locked: true }, mirrorAcrossPage(branches));
}

function createLandscape(): Artwork {
  return createArtwork(FRAME, [
    ...createSkyLayers(),
    ...createMountainLayers(),
    ...createLakeLayers(),
  ]);
}

function createSkyLayers() {
  return [
    {
      pathData: drawRect(0, 0, 740, 600),
      fill: createLinearGradient(90, [CORAL, PEACH, CREAM]),
    },
    { pathData: drawCircle(400, 360, 190), fill: createSolidPaint(CREAM, 0.18) },
    { pathData: drawCircle(400, 360, 140), fill: createSolidPaint(CREAM, 0.28) },
    { pathData: drawCircle(400, 360, 92), fill: CREAM },
    {
      pathData: copyPathData(CLOUD, [
        { x: 210, y: 190, scale: 1 },
        { x: 610, y: 270, scale: 0.8 },
      ]),
      fill: createSolidPaint(CREAM, 0.65),
    },
    {
      pathData: copyPathData(BIRD, BIRDS),
      fill: PINE,
    },
  ];
}

function createMountainLayers() {
  return [
    {
      pathData:
        'M0 410L62 356L96 374L200 262L262 336L290 346L392 446L470 388L496 394L576 318L650 388L684 372L740 420V600H0Z',
      fill: HAZE,
    },
    {
      pathData:
        'M200 262L262 336L232 326L222 352L196 326L168 348L164 324L132 335ZM576 318L626 365L596 358L584 378L566 358L530 362Z',
      fill: CREAM,
    },
    {
      pathData:
        'M200 262L186 330L212 384L170 450L190 540H0V410L62 356L96 374ZM576 318L590 384L566 430L610 530H740V420L684 372L650 388Z',
      fill: createSolidPaint(LAKE, 0.42),
    },
    {
      pathData:
        'M0 474C60 430 110 440 170 474S290 500 380 540C470 510 510 466 590 470S690 450 740 452V602H0Z',
      fill: createLinearGradient(90, [LAKE, HAZE]),
    },
  ];
}

function createLakeLayers() {
  const paddler = `${drawCircle(363, 712, 9)}M346 709L355 704C355 694 371 694 372 704L381 709ZM348 764C346 742 350 720 362 720C372 720 378 734 394 736L393 742L372 738L376 764Z`;
  return [
    { pathData: drawRect(0, 600, 740, 280), fill: createLinearGradient(90, [PEACH, HAZE, LAKE]) },
    {
      pathData: 'M0 600H300C220 626 120 664 0 668ZM740 600V660C640 656 540 622 470 600Z',
      fill: createSolidPaint(SPRUCE, 0.35),
    },
    {
      pathData: 'M0 536C100 536 200 584 300 602H0ZM740 544V602H470C560 580 640 548 740 544Z',
      fill: SPRUCE,
    },
    { pathData: copyPathData(PINE_TREE, FAR_TREES), fill: SPRUCE },
    { pathData: copyPathData('M-50 0Q0 -5 50 0Q0 5 -50 0Z', RIPPLES), fill: CREAM },
    { pathData: paddler, fill: PINE },
    {
      pathData:
        'M268 744C310 762 424 762 466 744C464 770 446 782 420 782H314C288 782 270 770 268 744Z',
      fill: RUST,
    },
    { pathData: 'M386 716L390 715L406 768L414 776L420 798L408 802L401 780L402 769Z', fill: PINE },
    {
      pathData: 'M0 790C90 790 190 850 290 880H0ZM740 796V880H470C560 856 650 800 740 796Z',
      fill: PINE,
    },
    { pathData: copyPathData(PINE_TREE, NEAR_TREES), fill: PINE },
  ];
}
