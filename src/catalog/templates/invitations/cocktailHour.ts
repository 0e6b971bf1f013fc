import { type GroupData, type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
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
      createStarburst(MUSTARD, { x: 168, y: 176, scale: 1 }),
      createStarburst(CORAL, { x: 872, y: 128, scale: 0.62, rotation: 12 }),
      createSparkle(350, 92, 22, CREAM),
      createSparkle(356, 636, 24, MUSTARD),
      createSparkle(630, 560, 18, CREAM),
    ]),
    applyPlacement(createCoupe(), { x: 212, y: BAR_Y }),
    applyPlacement(createMartini(), { x: 500, y: BAR_Y }),
    applyPlacement(createHighball(), { x: 796, y: BAR_Y }),
    createText({
      ...CAPTION,
      content: 'Vivian and Miles invite you for',
      x: TEXT_X,
      y: 912,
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

function drawDiamonds(offsetX: number): string {
  return repeatPathData(
    9,
    (index) => `M${offsetX + index * 150} ${BAR_Y + 6}l25 36l-25 36l-25 -36Z`,
  );
}

function createBackdrop(): GroupData {
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath(
      'Boomerang',
      DEEP_TEAL,
      'M70 560C130 380 460 130 660 170C800 200 1000 420 956 630C930 750 800 660 720 520C660 420 560 440 420 540C260 660 26 720 70 560Z',
    ),
    createFilledPath('Panel', CREAM, drawRect(-30, BAR_Y + 42, 1060, 600)),
    createFilledPath('Mustard diamonds', MUSTARD, drawDiamonds(-25)),
    createFilledPath('Coral diamonds', CORAL, drawDiamonds(-125)),
    createFilledPath('Turquoise diamonds', TURQUOISE, drawDiamonds(-75)),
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
    createStrokedPath('Pick', CREAM, 4, 'M-24 -384L138 -654'),
    createFilledPath(
      'Olives',
      CHARCOAL,
      copyPathData(drawEllipse(0, 0, 23, 29), [
        { x: -2, y: -420, rotation: 31 },
        { x: 29, y: -472, rotation: 31 },
      ]),
    ),
    createFilledPath(
      'Pimentos',
      CORAL,
      drawCircle(5, -430, 9) + drawCircle(36, -482, 9) + drawCircle(140, -658, 13),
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
    createStrokedPath('Stirrer', TURQUOISE, 7, 'M-26 -296L-50 -432'),
    createSparkle(-53, -448, 32, TURQUOISE),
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
