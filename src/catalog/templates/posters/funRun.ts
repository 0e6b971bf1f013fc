import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createStar, createText } from '../nodeBuilder';
import { createHardShadow, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const CREAM = '#FCEFD2';
const MUSTARD = '#F4B32E';
const ORANGE = '#EA7A24';
const RUST = '#BE3D1C';
const BROWN = '#43210F';
const TEAL = '#2B8C86';

const OUTLINE = createStroke(BROWN, 7, { lineJoin: 'round' });

const CENTERED = { fontId: 'bitter', weight: 700, align: 'center', fill: CREAM } as const;

const DETAILS = [
  { value: 'Sun 14 May', note: 'Warm-up at 9 am' },
  { value: 'Maple Park', note: 'Start at the bandstand' },
  { value: '$15 entry', note: 'Under 12s run free' },
];

/** Returns the center line of a track lane that rises into an arch. Lane 0 is the outermost. */
function drawLane(index: number): string {
  const archRadius = 385 - index * 40;
  const bendRadius = 70 + index * 40;
  const bend = `A${bendRadius} ${bendRadius} 0 0 0`;
  return (
    `M-30 ${700 + bendRadius}H45${bend} ${500 - archRadius} 700V560` +
    `A${archRadius} ${archRadius} 0 0 1 ${500 + archRadius} 560V700${bend} 955 ${700 + bendRadius}H1030`
  );
}

function createTrack(): NodeData {
  const rays = transformPathData(drawRadialCopies('M0 0L-32 -290H32Z', 14), {
    x: 500,
    y: 600,
    scale: 1.25,
  });
  return createGroup({ name: 'Rainbow track', locked: true }, [
    createFilledPath('Sky', TEAL, 'M230 560A270 270 0 0 1 770 560V760L940 912H60L230 760Z'),
    { ...createFilledPath('Rays', CREAM, rays), opacity: 0.16 },
    ...[BROWN, RUST, ORANGE, MUSTARD].map((color, index) =>
      createStrokedPath('Lane', color, 41, drawLane(index)),
    ),
    createFilledPath('Ground', BROWN, drawRect(-10, 908, 1020, 436)),
    ...[RUST, ORANGE].map((color, index) =>
      createFilledPath('Footer stripe', color, drawRect(-10, 1214 + index * 14, 1020, 15)),
    ),
    createFilledPath('Footer', MUSTARD, drawRect(-10, 1242, 1020, 102)),
  ]);
}

function createWingedShoe(): NodeData {
  const laces = 'M272 34l-28 30M304 62l-26 32M338 85l-24 32M374 104l-20 32M412 120l-16 30';
  return createGroup({ name: 'Winged shoe' }, [
    createOutlinedPath(
      'Tread',
      BROWN,
      OUTLINE,
      repeatPathData(12, (index) => `M${34 + index * 41} 256h30l-5 28h-20Z`),
    ),
    createOutlinedPath(
      'Upper',
      CREAM,
      OUTLINE,
      'M30 225C14 160 22 90 48 40C56 26 76 26 86 40C112 80 170 84 204 44L222 12C230 0 250 0 258 14C300 70 390 122 480 142C550 156 588 176 590 215L400 245Z',
    ),
    createOutlinedPath(
      'Heel',
      RUST,
      OUTLINE,
      'M30 225C18 180 20 140 28 104C90 112 134 160 144 230Z',
    ),
    createOutlinedPath(
      'Toe cap',
      RUST,
      OUTLINE,
      'M480 142C550 156 588 176 590 215L436 235C436 192 452 160 480 142Z',
    ),
    createOutlinedPath(
      'Lightning bolt',
      ORANGE,
      OUTLINE,
      'M176 112L296 128L286 152L410 192L246 184L256 160L176 150Z',
    ),
    createOutlinedPath(
      'Sole',
      CREAM,
      OUTLINE,
      'M18 205C200 222 440 232 594 196C612 220 590 250 540 262C400 274 150 270 24 268C4 262 6 220 18 205Z',
    ),
    createOutlinedPath(
      'Heel wedge',
      MUSTARD,
      OUTLINE,
      'M9 236C130 238 260 248 370 270L24 268C14 264 9 252 9 236Z',
    ),
    createStrokedPath('Laces', BROWN, 11, laces),
    createOutlinedPath(
      'Wing',
      CREAM,
      OUTLINE,
      'M176 150C214 110 186 56 130 30C70 2 0 -20 -62 -72C-80 -30 -56 6 -20 26C-40 26 -60 22 -76 16C-72 58 -36 80 6 86C-8 92 -22 94 -38 94C-20 128 20 136 58 132C80 166 144 180 176 150Z',
    ),
    createStrokedPath(
      'Feathers',
      BROWN,
      7,
      'M-20 26Q30 52 90 62M6 86Q46 94 84 92M58 132Q78 130 94 122M150 138C176 112 150 80 128 94C112 106 124 124 138 116',
    ),
  ]);
}

function createDistanceBadge(distance: string, centerX: number): NodeData[] {
  return [
    createStar({
      name: `${distance} badge`,
      centerX,
      centerY: 112,
      radius: 68,
      pointCount: 16,
      innerRadiusRatio: 0.86,
      fill: RUST,
    }),
    createText({ ...CENTERED, content: distance, x: centerX - 46, y: 88, width: 92, size: 40 }),
  ];
}

export const funRun: Template = {
  id: 'fun-run',
  name: 'Charity fun run',
  category: 'poster',
  tags: ['fundraiser', 'retro', 'seventies', 'sport', 'race', 'rainbow'],
  sizePreset: SIZE_PRESETS.poster18x24,
  background: CREAM,
  createNodes: () => [
    createTrack(),
    applyPlacement(createWingedShoe(), { x: 296, y: 386, rotation: 12, scale: 0.9 }),
    createGroup({ name: 'Sparkles' }, [
      createSparkle(610, 420, 30, CREAM),
      createSparkle(668, 484, 16, CREAM),
      createSparkle(336, 722, 18, CREAM),
    ]),
    createText({
      ...CENTERED,
      content: 'The Maple Hill charity',
      x: 40,
      y: 74,
      width: 920,
      size: 58,
      uppercase: true,
      letterSpacing: 0.08,
      curveAngle: 104,
      fill: BROWN,
      // A shorter line bends more tightly, and the outline keeps it legible over the arch.
      stroke: createStroke(CREAM, 7),
    }),
    ...createDistanceBadge('5K', 108),
    ...createDistanceBadge('10K', 892),
    createText({
      ...CENTERED,
      content: 'Fun Run',
      x: 60,
      y: 756,
      width: 870,
      size: 215,
      fontId: 'pacifico',
      weight: 400,
      lineHeight: 1,
      stroke: createStroke(BROWN, 15),
      shadow: createHardShadow(RUST, 12, 14),
    }),
    createText({
      ...CENTERED,
      content: 'Every step helps build the new children’s library',
      x: 70,
      y: 1024,
      width: 860,
      size: 35,
      weight: 400,
      italic: true,
    }),
    createFilledPath('Dividers', RUST, mirrorPathData(drawRect(352, 1104, 3, 76), 500)),
    ...DETAILS.flatMap(({ value, note }, index) => {
      const column = { ...CENTERED, x: 76 + index * 294, width: 260 };
      return [
        createText({ ...column, content: value, y: 1100, size: 41, fill: MUSTARD }),
        createText({ ...column, content: note, y: 1153, size: 23, weight: 400 }),
      ];
    }),
    createText({
      ...CENTERED,
      content: 'Sign up at example.com/funrun',
      x: 70,
      y: 1266,
      width: 860,
      size: 32,
      fill: BROWN,
    }),
  ],
};
