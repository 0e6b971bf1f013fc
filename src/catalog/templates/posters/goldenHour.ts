import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { BIRD } from '../artwork/motifs';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createCircle, createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';

const NIGHT = '#1B0B36';
const PLUM = '#7A1F6B';
const CREAM = '#FFF3DF';
const GOLD = '#FFD166';

const SUN_CENTER = { centerX: 500, centerY: 935 };
const WHEEL = { x: 500, y: 890 };
const TENT_PLACEMENTS = [
  { x: 140, y: 922 },
  { x: 860, y: 922 },
];
const TENT = 'M-65 50L-54 -22Q-16 -36 -1 -72V-98L24 -90L2 -82V-72Q16 -36 54 -22L65 50Z';
const RAISED_ARM = 'M17 -22L29 -52L26 -88';

function createFairground(): NodeData[] {
  const spokes = transformPathData(drawRadialCopies('M0 0V-122', 12), WHEEL);
  const cabins = transformPathData(drawRadialCopies(drawCircle(0, -134, 12), 12), WHEEL);
  return [
    createStrokedPath(
      'Wheel',
      PLUM,
      4,
      spokes + drawCircle(WHEEL.x, WHEEL.y, 120) + drawCircle(WHEEL.x, WHEEL.y, 86),
    ),
    createStrokedPath('Wheel legs', PLUM, 9, transformPathData('M-62 180L0 0L62 180', WHEEL)),
    createFilledPath('Wheel cabins', PLUM, cabins + drawCircle(WHEEL.x, WHEEL.y, 15)),
    createFilledPath('Tents', PLUM, copyPathData(TENT, TENT_PLACEMENTS)),
    createFilledPath(
      'Birds',
      PLUM,
      copyPathData(BIRD, [
        { x: 730, y: 722 },
        { x: 778, y: 686, scale: 0.7, rotation: 12 },
      ]),
    ),
  ];
}

function createLights(): NodeData[] {
  const entrance = 'M0 -8Q-6 20 -24 34H24Q6 20 0 -8Z';
  const valance = repeatPathData(6, (index) => `M${-54 + index * 18} -22a9 8 0 0 0 18 0Z`);
  const bulbs = repeatPathData(20, (index) =>
    drawCircle(25 + index * 50, 1062 - 0.8 * (index - 9.5) ** 2, 5),
  );
  return [
    createFilledPath('Tent lights', GOLD, copyPathData(entrance + valance, TENT_PLACEMENTS)),
    createStrokedPath('Cable', NIGHT, 2, 'M-50 959Q500 1153 1050 959'),
    createFilledPath('Bulbs', GOLD, bulbs),
  ];
}

function createCrowd(): NodeData[] {
  const poses = [
    mirrorPathData(RAISED_ARM),
    '',
    RAISED_ARM,
    '',
    transformPathData(RAISED_ARM, { isMirrored: true }),
  ];
  const figure = `${drawEllipse(0, -50, 13, 15)}M-40 50L-25 -14Q-24 -30 -6 -32V-40H6V-32Q24 -30 25 -14L40 50Z`;
  const people = Array.from({ length: 19 }, (_, index) => ({
    x: 5 + index * 55,
    y: 1160 + ((index * 7) % 4) * 5,
    rotation: ((index * 5) % 7) * 2 - 6,
  }));
  const arms = poses.map((pose, poseIndex) =>
    copyPathData(
      pose,
      people.filter((_, index) => index % poses.length === poseIndex),
    ),
  );
  return [
    createFilledPath('Crowd', NIGHT, copyPathData(figure, people)),
    createStrokedPath('Raised arms', NIGHT, 11, arms.join('')),
  ];
}

export const goldenHour: Template = {
  id: 'golden-hour',
  name: 'Golden Hour',
  category: 'poster',
  tags: ['concert', 'music', 'festival', 'summer', 'sunset'],
  sizePreset: SIZE_PRESETS.posterA3,
  background: createLinearGradient(90, [
    '#25104F',
    { color: '#B02872', offset: 0.48 },
    { color: '#FF7A45', offset: 0.78 },
  ]),
  createNodes: () => [
    createGroup(
      { name: 'Sun glow', locked: true },
      [466, 394, 322].map((radius) =>
        createCircle({ name: 'Ring', ...SUN_CENTER, radius, fill: GOLD, opacity: 0.09 }),
      ),
    ),
    createCircle({
      name: 'Sun',
      ...SUN_CENTER,
      radius: 250,
      fill: createLinearGradient(90, ['#FFE88A', '#FF8F45']),
    }),
    createGroup({ name: 'Festival grounds', locked: true }, [
      ...createFairground(),
      createPath({
        name: 'Back hill',
        pathData:
          'M-12 990C60 935 150 915 240 938C360 968 440 1050 545 1040C690 1026 810 920 1012 898V1426H-12Z',
        fill: PLUM,
      }),
      createPath({
        name: 'Middle hill',
        pathData:
          'M-12 1030C90 1010 180 1030 280 1056C400 1088 520 1100 640 1076C760 1050 860 1000 1012 1020V1426H-12Z',
        fill: '#561866',
      }),
      createPath({
        name: 'Front hill',
        pathData:
          'M-12 1168C110 1130 230 1146 360 1168C490 1190 590 1194 710 1166C830 1138 920 1134 1012 1162V1426H-12Z',
        fill: NIGHT,
      }),
      ...createLights(),
      ...createCrowd(),
    ]),
    createGroup({ name: 'Sparkles' }, [
      createSparkle(116, 667, 24, CREAM),
      createSparkle(892, 600, 30, CREAM),
      createSparkle(843, 717, 14, CREAM),
    ]),
    createText({
      content: 'Three nights of live music',
      x: 80,
      y: 88,
      width: 840,
      size: 25,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.3,
      align: 'center',
      fill: GOLD,
    }),
    createText({
      content: 'Golden\nHour',
      x: 110,
      y: 142,
      width: 780,
      size: 226,
      fontId: 'oswald',
      weight: 700,
      uppercase: true,
      letterSpacing: 0.02,
      lineHeight: 0.98,
      align: 'center',
      fill: CREAM,
    }),
    createText({
      content: '18–20 July',
      x: 80,
      y: 1226,
      width: 560,
      size: 68,
      fontId: 'oswald',
      weight: 500,
      uppercase: true,
      fill: GOLD,
    }),
    createText({
      content: 'Riverside Park · Gates at 4 pm',
      x: 80,
      y: 1320,
      width: 560,
      size: 26,
      weight: 500,
      fill: CREAM,
    }),
    createRect({
      name: 'Entry badge',
      x: 680,
      y: 1261,
      width: 240,
      height: 76,
      cornerRadius: 38,
      fill: GOLD,
    }),
    createText({
      content: 'Free entry',
      x: 704,
      y: 1284,
      width: 192,
      size: 25,
      weight: 700,
      uppercase: true,
      align: 'center',
      fill: NIGHT,
    }),
  ],
};
