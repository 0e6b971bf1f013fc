import { type Artwork } from '../../../document/artwork';
import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { drawBranchLeaves, drawLeaf } from '../artwork/foliage';
import { createFilledPath } from '../artwork/pathNodes';
import { copyPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawArch, drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import {
  createArtwork,
  createCircle,
  createGroup,
  createPhotoFrame,
  createText,
} from '../nodeBuilder';
import { createStroke } from '../paintBuilder';
import { type Template } from '../template';

const LINEN = '#F5EBDD';
const SAND = '#E6CBA8';
const APRICOT = '#DE9463';
const TERRACOTTA = '#A9482A';
const UMBER = '#38241B';
const OLIVE = '#555C33';

const FRAME = { x: 390, y: 372, width: 540, height: 720 };
const LEAF = drawLeaf('narrow', 80);

const BODY = { x: 70, width: 280, size: 25, weight: 500, lineHeight: 1.4, fill: UMBER };
const LABEL = { ...BODY, size: 20, weight: 700, uppercase: true, letterSpacing: 0.16 };
const SERIF = { ...BODY, fontId: 'playfair-display', weight: 400, lineHeight: 1.2 } as const;

const DETAILS = [
  { label: 'When', value: 'Six Tuesdays from\n9 September, 6 pm' },
  { label: 'Where', value: 'The Old Dairy\n5 Tanner’s Yard' },
];

const STEPS = [
  { title: 'Throw', note: 'Center the clay and pull your first bowl.' },
  { title: 'Trim', note: 'Refine the foot and add a handle.' },
  { title: 'Glaze', note: 'Dip, fire and take six pieces home.' },
];

function createStillLife(): Artwork {
  const leaves = drawBranchLeaves({
    stem: [0, -40, 0, -130, 0, -214],
    leafShape: 'narrow',
    leafCount: 8,
    leafLength: 76,
  });
  const branches = copyPathData(drawRect(-2, -220, 4, 220) + leaves, [
    { x: 228, y: 350, rotation: -32, scale: 0.9 },
    { x: 238, y: 350, rotation: 13, scale: 1.02, isMirrored: true },
  ]);
  const vase =
    'M190 316H280C284 330 268 336 268 362C268 404 350 424 350 508C350 570 312 612 290 640H180C158 612 120 570 120 508C120 424 202 404 202 362C202 336 186 330 190 316Z';
  const vaseShade =
    'M262 316H280C284 330 268 336 268 362C268 404 350 424 350 508C350 570 312 612 290 640H250C290 590 318 550 316 500C314 430 252 404 252 362C252 340 262 330 262 316Z';
  const vaseBands =
    'M135 452Q235 474 335 452L339 460Q235 482 131 460ZM123 534Q235 560 347 534L345 542Q235 568 125 542Z';
  const vaseLeaves = repeatPathData(9, (index) =>
    transformPathData(LEAF, { x: 139 + index * 24, y: 536 - (index - 4) ** 2 * 0.6, scale: 0.66 }),
  );
  const jug =
    'M344 468Q390 484 438 474C424 516 466 548 466 604C466 640 450 660 438 672H354C340 660 326 640 326 604C326 548 376 520 344 468Z';
  const handle = 'M430 496C500 470 526 560 462 600L458 580C502 548 486 496 436 514Z';
  const bowl = 'M-84 -66H84C82 -30 58 -12 34 -6V0H-34V-6C-58 -12 -82 -30 -84 -66Z';
  const glaze =
    'M-84 -66H84Q83 -52 78 -44C66 -52 62 -30 50 -32C38 -34 42 -48 28 -46C16 -44 20 -22 6 -22C-8 -22 -4 -46 -18 -46C-30 -46 -30 -34 -42 -34C-56 -34 -60 -54 -78 -44Q-83 -52 -84 -66Z';
  const bowlPlacement = { x: 128, y: 690, scale: 1.1 };
  return createArtwork(FRAME, [
    { fill: APRICOT, pathData: drawRect(0, 0, FRAME.width, FRAME.height) },
    { fill: createSolidPaint(LINEN, 0.4), pathData: drawCircle(270, 270, 200) },
    { fill: TERRACOTTA, pathData: drawRect(0, 590, FRAME.width, 130) },
    {
      fill: createSolidPaint(UMBER, 0.3),
      pathData:
        drawEllipse(270, 640, 110, 12) +
        drawEllipse(424, 672, 90, 11) +
        drawEllipse(156, 690, 80, 9),
    },
    { fill: OLIVE, pathData: branches },
    { fill: LINEN, pathData: vase },
    { fill: SAND, pathData: vaseShade },
    { fill: TERRACOTTA, pathData: vaseBands + vaseLeaves },
    { fill: UMBER, pathData: handle },
    { fill: UMBER, pathData: jug },
    {
      fill: SAND,
      pathData: repeatPathData(18, (index) =>
        drawCircle(346 + (index % 6) * 20, 584 + Math.floor(index / 6) * 20, 3.5),
      ),
    },
    { fill: SAND, pathData: transformPathData(bowl, bowlPlacement) },
    { fill: OLIVE, pathData: transformPathData(glaze, bowlPlacement) },
  ]);
}

function createPriceStamp(): NodeData[] {
  const line = { x: 770, width: 144, align: 'center', fill: LINEN } as const;
  return [
    createCircle({
      name: 'Price stamp',
      centerX: 842,
      centerY: 440,
      radius: 92,
      fill: OLIVE,
      stroke: createStroke(LINEN, 8),
    }),
    createText({ ...SERIF, ...line, content: '$180', y: 384, size: 58 }),
    createText({ ...BODY, ...line, content: 'clay included', y: 456, size: 18, weight: 600 }),
  ];
}

export const potteryWorkshop: Template = {
  id: 'pottery-workshop',
  name: 'Pottery workshop',
  category: 'flyer',
  tags: ['class', 'course', 'art', 'ceramics', 'craft', 'editorial', 'photo'],
  sizePreset: SIZE_PRESETS.flyerA5,
  background: LINEN,
  createNodes: () => [
    createGroup({ name: 'Rules and footer', locked: true }, [
      createFilledPath(
        'Rules',
        UMBER,
        drawRect(70, 108, 860, 2) + drawRect(70, 792, 270, 2) + drawRect(70, 952, 270, 2),
      ),
      createFilledPath('Footer', UMBER, drawRect(-24, 1302, 1048, 141)),
    ]),
    createPhotoFrame({
      name: 'Studio photo',
      ...FRAME,
      pathData: drawArch(0, 0, FRAME.width, FRAME.height),
      placeholder: createStillLife(),
    }),
    createText({ ...LABEL, content: 'Ember & Ash Studio', y: 66, width: 420 }),
    createText({
      ...LABEL,
      content: 'Pottery workshop',
      x: 510,
      y: 66,
      width: 420,
      align: 'right',
      fill: TERRACOTTA,
    }),
    createText({
      ...SERIF,
      content: 'Hands in',
      x: 64,
      y: 116,
      width: 866,
      size: 212,
      lineHeight: 1,
      letterSpacing: -0.02,
    }),
    createText({
      ...SERIF,
      content: 'clay',
      x: 64,
      y: 316,
      width: 340,
      size: 200,
      lineHeight: 1,
      letterSpacing: -0.02,
      italic: true,
      fill: TERRACOTTA,
    }),
    ...createPriceStamp(),
    createText({
      ...SERIF,
      content: 'Slow evenings at the wheel. Made for beginners.',
      y: 610,
      width: 290,
      size: 36,
      italic: true,
      sizing: 'wrap',
    }),
    ...DETAILS.flatMap(({ label, value }, index) => [
      createText({ ...LABEL, content: label, y: 814 + index * 160, fill: TERRACOTTA }),
      createText({ ...BODY, content: value, y: 848 + index * 160, sizing: 'wrap' }),
    ]),
    ...STEPS.flatMap(({ title, note }, index) => {
      const column = { x: 70 + index * 320, width: 230 };
      return [
        createText({
          ...SERIF,
          ...column,
          content: title,
          y: 1128,
          size: 46,
          italic: true,
          fill: TERRACOTTA,
        }),
        createText({ ...BODY, ...column, content: note, y: 1192, size: 23, sizing: 'wrap' }),
      ];
    }),
    createText({
      ...BODY,
      content: 'Book a wheel at example.com/clay or call 555-0164',
      y: 1336,
      width: 860,
      size: 28,
      weight: 600,
      align: 'center',
      fill: LINEN,
    }),
  ],
};
