import { type GroupData, type NodeData } from '../../../document/nodeData';
import { createSolidPaint, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const CHARCOAL = '#17222B';
const DEEP_TEAL = '#1D4A50';
const CREAM = '#F7ECD4';
const MUSTARD = '#E5AE3A';
const CORAL = '#E8684A';
const BRICK = '#B23E24';
const TURQUOISE = '#4FB0A5';

const BAR_Y = 790;
const LINE_WIDTH = 5;
const TEXT_X = 90;
const CAPTION = { fontId: 'oswald', weight: 500, uppercase: true, letterSpacing: 0.2 } as const;
const DETAILS = [
  { label: 'When', value: 'Friday 21 November\nEight until late' },
  { label: 'Where', value: 'The Palm Room\n60 Harbor Street' },
  { label: 'Reply', value: 'By 10 November\n555-0168' },
];
const DETAIL_SPACING = 290;

export const cocktailHour: Template = {
  id: 'cocktail-hour',
  name: 'Cocktail hour',
  category: 'invitation',
  tags: ['party', 'cocktails', 'dinner', 'evening', 'anniversary', 'retro', 'mid-century'],
  sizePreset: SIZE_PRESETS.card5x7,
  background: CHARCOAL,
  createNodes: () => [
    createBackdrop(),
    createGroup({ name: 'Starbursts' }, [
      createStarburst(MUSTARD, { x: 146, y: 146, scale: 0.86 }),
      createStarburst(TURQUOISE, { x: 866, y: 136, scale: 0.66, rotation: 12 }),
      createSparkle(900, 300, 22, CREAM),
      createSparkle(356, 680, 24, MUSTARD),
      createSparkle(636, 690, 18, CREAM),
    ]),
    applyPlacement(createCoupe(), { x: 212, y: BAR_Y }),
    applyPlacement(createMartini(), { x: 500, y: BAR_Y }),
    applyPlacement(createHighball(), { x: 806, y: BAR_Y }),
    createText({
      ...CAPTION,
      content: 'Vivian and Miles invite you for',
      x: TEXT_X,
      y: 904,
      width: 820,
      size: 30,
      fill: CHARCOAL,
    }),
    createText({
      content: 'Cocktails',
      x: TEXT_X - 6,
      y: 960,
      width: 826,
      size: 192,
      fontId: 'playfair-display',
      weight: 700,
      italic: true,
      lineHeight: 1,
      fill: CHARCOAL,
    }),
    createStrokedPath('Rule', CHARCOAL, 2.5, `M${TEXT_X} 1180H910`),
    ...DETAILS.flatMap(({ label, value }, index) => {
      const column = { x: TEXT_X + index * DETAIL_SPACING, width: 240 };
      return [
        createText({ ...CAPTION, ...column, content: label, y: 1208, size: 24, fill: BRICK }),
        createText({
          ...column,
          content: value,
          y: 1244,
          size: 30,
          fontId: 'oswald',
          lineHeight: 1.3,
          letterSpacing: 0.02,
          fill: CHARCOAL,
        }),
      ];
    }),
  ],
};

function createBackdrop(): GroupData {
  const diamonds = repeatPathData(5, (rowIndex) =>
    repeatPathData(
      9,
      (columnIndex) =>
        `M${columnIndex * 125} ${rowIndex * 200 - 100}l62.5 100l-62.5 100l-62.5 -100Z`,
    ),
  );
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Wallpaper', createSolidPaint(DEEP_TEAL, 0.45), diamonds),
    createFilledPath('Spotlight', BRICK, drawCircle(500, 350, 270)),
    ...[MUSTARD, CORAL, TURQUOISE].map((color, index) =>
      createFilledPath('Counter stripe', color, drawRect(-30, BAR_Y + 2 + index * 18, 1060, 20)),
    ),
    createFilledPath('Panel', CREAM, drawRect(-30, BAR_Y + 56, 1060, 590)),
  ]);
}

function createStarburst(color: Color, placement: Placement): NodeData {
  const starburst = createGroup({ name: 'Starburst' }, [
    createStrokedPath('Spokes', CREAM, 3, drawRadialCopies('M0 0V-88M0 0L21 -51', 8)),
    createFilledPath(
      'Tips',
      color,
      drawRadialCopies(drawCircle(0, -88, 9), 8) + drawCircle(0, 0, 14),
    ),
  ]);
  return applyPlacement(starburst, placement);
}

// The color of each glass is offset from its outline, as in a misregistered screen print.

function createMartini(): GroupData {
  return createGroup({ name: 'Martini' }, [
    createFilledPath('Drink', TURQUOISE, 'M-146 -506L180 -514L14 -304Z'),
    createFilledPath('Foot', TURQUOISE, 'M-80 0L12 -28L108 0Z'),
    createStrokedPath(
      'Glass',
      CREAM,
      LINE_WIDTH,
      `${drawEllipse(0, -560, 200, 20)}M-199 -557L0 -316L199 -557M0 -316V-44M-96 0Q-8 -12 0 -44Q8 -12 96 0Z`,
    ),
    createStrokedPath('Pick', CREAM, 4, 'M-24 -384L120 -624'),
    createFilledPath(
      'Olives',
      DEEP_TEAL,
      copyPathData(drawEllipse(0, 0, 23, 29), [
        { x: -2, y: -420, rotation: 31 },
        { x: 29, y: -472, rotation: 31 },
      ]),
    ),
    createFilledPath(
      'Pimentos',
      CORAL,
      drawCircle(5, -430, 9) + drawCircle(36, -482, 9) + drawCircle(122, -627, 13),
    ),
  ]);
}

function createCoupe(): GroupData {
  const bubbles =
    drawCircle(-30, -384, 11) +
    drawCircle(24, -410, 8) +
    drawCircle(-6, -450, 13) +
    drawCircle(52, -462, 6);
  return createGroup({ name: 'Champagne' }, [
    createFilledPath(
      'Drink',
      MUSTARD,
      'M-104 -298L130 -304C120 -232 64 -204 12 -204S-94 -232 -104 -298Z',
    ),
    createFilledPath('Foot', MUSTARD, 'M-60 0L10 -22L84 0Z'),
    createStrokedPath(
      'Glass',
      CREAM,
      LINE_WIDTH,
      `${drawEllipse(0, -336, 122, 14)}M-122 -336C-122 -256 -64 -216 0 -216S122 -256 122 -336M0 -216V-36M-74 0Q-8 -10 0 -36Q8 -10 74 0Z`,
    ),
    createFilledPath(
      'Fizz',
      CREAM,
      drawCircle(-44, -272, 5) +
        drawCircle(-6, -250, 6) +
        drawCircle(26, -280, 4) +
        drawCircle(56, -264, 6),
    ),
    createStrokedPath('Bubbles', MUSTARD, 3.5, bubbles),
  ]);
}

function createHighball(): GroupData {
  const lemon = { x: 76, y: -350 };
  const iceCubes = copyPathData(drawRect(-27, -27, 54, 54), [
    { x: -14, y: -236, rotation: 16 },
    { x: 22, y: -160, rotation: -20 },
    { x: -8, y: -82, rotation: 8 },
  ]);
  return createGroup({ name: 'Highball' }, [
    createFilledPath('Drink', CORAL, 'M-64 -290L90 -298L78 -18L-52 -14Z'),
    createStrokedPath('Stirrer', TURQUOISE, 7, 'M40 -40L-8 -440'),
    createFilledPath('Stirrer tip', TURQUOISE, drawCircle(-9, -448, 15)),
    createStrokedPath(
      'Glass',
      CREAM,
      LINE_WIDTH,
      `${drawEllipse(0, -344, 82, 12)}M-82 -344L-66 0H66L82 -344M-67 -28H67`,
    ),
    createStrokedPath('Ice', CREAM, 3.5, iceCubes),
    createFilledPath('Lemon', MUSTARD, drawCircle(lemon.x, lemon.y, 56)),
    createFilledPath(
      'Lemon segments',
      CREAM,
      transformPathData(drawRadialCopies('M0 -8L-14 -43Q0 -49 14 -43Z', 8), lemon),
    ),
  ]);
}
