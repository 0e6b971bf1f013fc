import { type GroupData, type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createGroup, createPath, createText } from '../nodeBuilder';
import { createHardShadow, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const PAPER = '#FFFBF0';
const SKY = '#CFE6F5';
const INK = '#22285C';
const YELLOW = '#FFC933';
const CORAL = '#F4553F';
const TEAL = '#27B5A6';
const PINK = '#FFB0BC';

const OUTLINE = createStroke(INK, 7, { lineJoin: 'round' });
const GRID_SPACING = 50;
const DESK_Y = 1010;
const CENTERED_TEXT = { fontId: 'baloo-2', weight: 800, align: 'center' } as const;

export const backToSchool: Template = {
  id: 'back-to-school',
  name: 'Back to school',
  category: 'social',
  tags: ['school', 'classroom', 'teacher', 'welcome', 'kids', 'playful', 'tall', 'post'],
  sizePreset: SIZE_PRESETS.tallPost,
  background: PAPER,
  createNodes: () => [
    createBackdrop(),
    createDoodles(),
    applyPlacement(createPencil(), { x: 204, y: DESK_Y - 6, rotation: -8 }),
    applyPlacement(createBackpack(), { x: 486, y: DESK_Y }),
    applyPlacement(createBooks(), { x: 826, y: DESK_Y }),
    applyPlacement(createApple(), { x: 828, y: DESK_Y - 158 }),
    createText({
      ...CENTERED_TEXT,
      content: 'Back to',
      x: 250,
      y: 74,
      width: 500,
      size: 128,
      lineHeight: 1,
      fill: INK,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'School!',
      x: 70,
      y: 202,
      width: 860,
      size: 240,
      letterSpacing: 0.015,
      lineHeight: 0.9,
      fill: YELLOW,
      stroke: createStroke(INK, 9),
      shadow: createHardShadow(INK, 6, 12),
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Welcome to Ms. Alvarez’s class',
      x: 70,
      y: 1086,
      width: 860,
      size: 58,
      fill: PAPER,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Tuesday 3 September · 8:30 am · Room 12',
      x: 70,
      y: 1160,
      width: 860,
      size: 36,
      weight: 700,
      fill: YELLOW,
    }),
  ],
};

function createBackdrop(): GroupData {
  const columns = repeatPathData(20, (index) => `M${(index + 0.5) * GRID_SPACING} 0V${DESK_Y}`);
  const rows = repeatPathData(20, (index) => `M0 ${(index + 0.5) * GRID_SPACING}H1000`);
  return createGroup({ name: 'Backdrop', locked: true }, [
    createStrokedPath('Grid', SKY, 2.5, columns + rows),
    createFilledPath('Circle', SKY, drawCircle(486, 800, 345)),
    createFilledPath('Desk', INK, drawRect(-10, DESK_Y, 1020, 250)),
    createOutlinedPath('Ruler', YELLOW, OUTLINE, drawRect(-10, DESK_Y, 1020, 40)),
    createStrokedPath(
      'Ruler marks',
      INK,
      4,
      repeatPathData(20, (index) => `M${12 + index * GRID_SPACING} ${DESK_Y}v22m25 -22v13`),
    ),
  ]);
}

function createDoodles(): GroupData {
  const star = 'M0 -32L10 -12L31 -9L16 6L19 28L0 18L-19 28L-16 6L-31 -9L-10 -12Z';
  return createGroup({ name: 'Doodles' }, [
    createPath({
      name: 'Flight path',
      pathData: 'M676 570C700 626 776 622 828 560',
      stroke: createStroke(INK, 5, { lineCap: 'round', dashPattern: [1.5, 2.6] }),
    }),
    createOutlinedPath('Plane fold', TEAL, OUTLINE, 'M846 504L846 544L944 452Z'),
    createOutlinedPath(
      'Paper plane',
      PAPER,
      OUTLINE,
      'M806 484L944 452L846 504ZM862 514L944 452L904 540Z',
    ),
    createOutlinedPath(
      'Pink stars',
      PINK,
      OUTLINE,
      copyPathData(star, [
        { x: 160, y: 122, rotation: -14, scale: 1.3 },
        { x: 70, y: 850, rotation: 10, scale: 0.8 },
      ]),
    ),
    createOutlinedPath(
      'Teal stars',
      TEAL,
      OUTLINE,
      copyPathData(star, [
        { x: 838, y: 112, rotation: 16 },
        { x: 262, y: 482, rotation: 12, scale: 0.75 },
      ]),
    ),
  ]);
}

function createFace(placement: Placement): NodeData {
  const face = createGroup({ name: 'Face' }, [
    createFilledPath('Cheeks', PINK, mirrorPathData(drawEllipse(82, 30, 20, 14))),
    createFilledPath(
      'Eyes and mouth',
      INK,
      `${mirrorPathData(drawEllipse(54, 0, 15, 19))}M-28 18Q0 24 28 18C30 66 -30 66 -28 18Z`,
    ),
    createFilledPath('Eye highlights', PAPER, drawCircle(-49, -7, 5.5) + drawCircle(59, -7, 5.5)),
    createFilledPath('Tongue', PINK, drawEllipse(0, 43, 12, 7)),
  ]);
  return applyPlacement(face, placement);
}

function createBackpack(): GroupData {
  return createGroup({ name: 'Backpack' }, [
    createOutlinedPath(
      'Handle',
      CORAL,
      OUTLINE,
      'M-66 -440C-70 -540 70 -540 66 -440H38C40 -502 -40 -502 -38 -440Z',
    ),
    createOutlinedPath(
      'Side pockets',
      CORAL,
      OUTLINE,
      mirrorPathData('M160 -200H194Q208 -200 208 -184V-70Q208 -36 160 -36Z'),
    ),
    createOutlinedPath(
      'Bag',
      TEAL,
      OUTLINE,
      'M-174 -50V-290C-174 -404 -100 -456 0 -456S174 -404 174 -290V-50Q174 0 124 0H-124Q-174 0 -174 -50Z',
    ),
    createPath({
      name: 'Stitches',
      pathData: 'M-146 -236V-290C-146 -384 -86 -428 0 -428S146 -384 146 -290V-236',
      stroke: createStroke(PAPER, 5, { lineCap: 'round', dashPattern: [2.4, 2.8] }),
    }),
    createOutlinedPath(
      'Front pocket',
      YELLOW,
      OUTLINE,
      'M-100 -204H100Q124 -204 124 -180V-70Q124 -38 92 -38H-92Q-124 -38 -124 -70V-180Q-124 -204 -100 -204Z',
    ),
    createOutlinedPath(
      'Pocket flap',
      PAPER,
      OUTLINE,
      'M-100 -204H100Q124 -204 124 -180V-160Q124 -130 92 -130H-92Q-124 -130 -124 -160V-180Q-124 -204 -100 -204Z',
    ),
    createOutlinedPath(
      'Straps',
      CORAL,
      OUTLINE,
      mirrorPathData('M46 -160h32v54a16 16 0 0 1 -32 0Z'),
    ),
    createFace({ y: -316, scale: 1.15 }),
  ]);
}

function createPencil(): GroupData {
  return createGroup({ name: 'Pencil' }, [
    createOutlinedPath('Eraser', PINK, OUTLINE, 'M-56 -66H56V-30Q56 0 26 0H-26Q-56 0 -56 -30Z'),
    createOutlinedPath('Barrel', YELLOW, OUTLINE, drawRect(-56, -390, 112, 290)),
    createStrokedPath('Facets', INK, 5, mirrorPathData('M19 -110V-236')),
    createOutlinedPath(
      'Ferrule',
      SKY,
      OUTLINE,
      drawRect(-59, -104, 118, 22) + drawRect(-59, -82, 118, 22),
    ),
    createOutlinedPath(
      'Wood',
      PAPER,
      OUTLINE,
      'M0 -510L56 -390Q38 -360 19 -386Q0 -358 -19 -386Q-38 -360 -56 -390Z',
    ),
    createOutlinedPath('Lead', INK, OUTLINE, 'M0 -510L18 -470Q0 -460 -18 -470Z'),
    createFace({ y: -306, scale: 0.44 }),
  ]);
}

function createBooks(): GroupData {
  const cover = 'M104 0H-82C-114 0 -114 -52 -82 -52H104Z';
  const pages = 'M104 -13H-72C-88 -13 -88 -39 -72 -39H104Z';
  const books = [
    { color: CORAL, x: 0, y: 0 },
    { color: YELLOW, x: 12, y: -52, isMirrored: true },
    { color: TEAL, x: -2, y: -104 },
  ];
  return createGroup(
    { name: 'Books' },
    books.flatMap(({ color, ...placement }) => [
      createOutlinedPath('Cover', color, OUTLINE, transformPathData(cover, placement)),
      createPath({
        name: 'Pages',
        pathData: transformPathData(pages, placement),
        fill: PAPER,
        stroke: createStroke(INK, 4),
      }),
    ]),
  );
}

function createApple(): GroupData {
  return createGroup({ name: 'Apple' }, [
    createStrokedPath('Stem', INK, 9, 'M0 -136Q0 -166 -14 -182'),
    createOutlinedPath(
      'Leaf',
      TEAL,
      OUTLINE,
      'M4 -156C8 -188 36 -198 62 -192C58 -164 32 -150 4 -156Z',
    ),
    createOutlinedPath(
      'Fruit',
      CORAL,
      OUTLINE,
      'M0 -136C40 -162 88 -138 88 -84C88 -36 54 12 0 -4C-54 12 -88 -36 -88 -84C-88 -138 -40 -162 0 -136Z',
    ),
    createStrokedPath('Shine', PAPER, 7, 'M-66 -98Q-62 -118 -46 -124'),
    createFace({ y: -78, scale: 0.6 }),
  ]);
}
