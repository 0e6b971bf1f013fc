import { SIZE_PRESETS } from '../../sizePresets';
import { createCircle, createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { createSparkle } from '../sparkle';
import { type Template } from '../template';

const NIGHT = '#1B0B36';
const CREAM = '#FFF3DF';
const GOLD = '#FFD166';

const SUN_CENTER = { centerX: 500, centerY: 935 };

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
    createGroup({ name: 'Hills', locked: true }, [
      createPath({
        name: 'Back hill',
        pathData:
          'M-12 990C60 935 150 915 240 938C360 968 440 1050 545 1040C690 1026 810 920 1012 898V1426H-12Z',
        fill: '#7A1F6B',
      }),
      createPath({
        name: 'Middle hill',
        pathData:
          'M-12 1082C70 1108 170 1110 280 1082C390 1054 470 1030 580 1050C730 1078 850 1135 1012 1080V1426H-12Z',
        fill: '#47145C',
      }),
      createPath({
        name: 'Front hill',
        pathData:
          'M-12 1168C110 1130 230 1146 360 1168C490 1190 590 1194 710 1166C830 1138 920 1134 1012 1162V1426H-12Z',
        fill: NIGHT,
      }),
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
