import { type GroupData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBunting } from '../artwork/bunting';
import { createBranch } from '../artwork/foliage';
import { BALLOON, BALLOON_HIGHLIGHT } from '../artwork/motifs';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { drawScallopedCircle } from '../artwork/radialShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const SKY = '#BFE8E4';
const CREAM = '#FFF8E9';
const YELLOW = '#FFC648';
const AMBER = '#F5A12E';
const ORANGE = '#E2692A';
const RED = '#CF3F2B';
const PINK = '#FF9E9A';
const GREEN = '#3FA57F';
const JUNGLE = '#14584F';
const BROWN = '#4A2618';

const CENTERED_TEXT = {
  x: 110,
  width: 780,
  fontId: 'baloo-2',
  align: 'center',
  fill: JUNGLE,
} as const;
/** Where the balloon strings meet, in the lion's raised paw. */
const PAW = { x: 706, y: 668 };
const BALLOONS = [
  { color: GREEN, x: 850, y: 450, scale: 1.5, rotation: 16 },
  { color: RED, x: 772, y: 360, scale: 1.85, rotation: 4 },
];
const CONFETTI = [
  {
    color: RED,
    placements: [
      { x: 92, y: 330, rotation: 30 },
      { x: 902, y: 590, rotation: -40 },
      { x: 604, y: 92, rotation: 70 },
    ],
  },
  {
    color: CREAM,
    placements: [
      { x: 180, y: 262, rotation: -30 },
      { x: 66, y: 470, rotation: 80 },
      { x: 920, y: 150, rotation: 20 },
      { x: 820, y: 650, rotation: 50 },
      { x: 560, y: 220, rotation: -50 },
    ],
  },
  {
    color: AMBER,
    placements: [
      { x: 150, y: 420, rotation: -60 },
      { x: 840, y: 76, rotation: -20 },
      { x: 130, y: 570, rotation: 20 },
    ],
  },
] as const;

export const littleLion: Template = {
  id: 'little-lion',
  name: 'Little lion',
  category: 'invitation',
  tags: ['birthday', 'party', 'kids', 'child', 'jungle', 'animal', 'playful'],
  sizePreset: SIZE_PRESETS.card5x7,
  background: SKY,
  createNodes: () => [
    createBunting({
      cord: [-44, 134, 250, 150, 510, -28],
      cordColor: JUNGLE,
      flagColors: [RED, CREAM, GREEN, YELLOW, PINK],
      flagWidth: 76,
    }),
    createConfetti(),
    createJungle(),
    createBalloons(),
    applyPlacement(
      createGroup({ name: 'Lion' }, [
        createBody(),
        applyPlacement(createHead(), { y: -410, rotation: -7 }),
      ]),
      { x: 460, y: 926 },
    ),
    createText({
      ...CENTERED_TEXT,
      content: 'Come and roar with us!',
      y: 966,
      size: 62,
      fontId: 'caveat',
      weight: 700,
      lineHeight: 1.1,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Milo is 4',
      y: 1054,
      size: 184,
      weight: 800,
      lineHeight: 0.9,
      fill: RED,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Sunday 16 March · 2 to 4 pm',
      y: 1226,
      size: 44,
      weight: 800,
    }),
    createText({
      ...CENTERED_TEXT,
      content: '28 Acacia Road · Reply to Nina on 555-0142',
      y: 1288,
      size: 32,
    }),
  ],
};

function createConfetti(): GroupData {
  return createGroup(
    { name: 'Confetti', locked: true },
    CONFETTI.map(({ color, placements }) =>
      createStrokedPath('Streamers', color, 8, copyPathData('M-18 0Q-9 -12 0 0T18 0', placements)),
    ),
  );
}

function createJungle(): GroupData {
  const plants = createGroup({ name: 'Plants' }, [
    createBranch({
      stem: [70, 960, 30, 820, 66, 720],
      leafShape: 'oval',
      leafCount: 7,
      leafLength: 140,
      color: JUNGLE,
      veinColor: GREEN,
    }),
    createBranch({
      stem: [90, 980, 110, 870, 172, 820],
      leafShape: 'oval',
      leafCount: 5,
      leafLength: 112,
      color: GREEN,
      veinColor: JUNGLE,
    }),
  ]);
  return createGroup({ name: 'Jungle', locked: true }, [
    ...mirrorAcrossPage(plants),
    createFilledPath('Hill', CREAM, 'M-30 950C260 846 740 846 1030 950V1430H-30Z'),
  ]);
}

function createBalloons(): GroupData {
  const strings = BALLOONS.map(({ x, y }) => `M${x} ${y}Q${x - 20} 560 ${PAW.x} ${PAW.y}`);
  return createGroup({ name: 'Balloons' }, [
    createStrokedPath('Strings', JUNGLE, 3.5, strings.join('')),
    ...BALLOONS.flatMap(({ color, ...placement }) => [
      createFilledPath('Balloon', color, transformPathData(BALLOON, placement)),
      createStrokedPath('Highlight', CREAM, 9, transformPathData(BALLOON_HIGHLIGHT, placement)),
    ]),
  ]);
}

function createBody(): GroupData {
  const toePads = drawCircle(112, -84, 10) + drawCircle(141, -89, 10) + drawCircle(166, -72, 10);
  return createGroup({ name: 'Body' }, [
    createFilledPath('Shadow', createSolidPaint(AMBER, 0.25), drawEllipse(0, 0, 240, 18)),
    createStrokedPath('Tail', AMBER, 20, 'M-120 -50C-250 -40 -200 -150 -240 -190'),
    createFilledPath(
      'Tail tuft',
      ORANGE,
      'M-228 -174C-274 -166 -292 -214 -280 -258C-236 -250 -198 -210 -228 -174Z',
    ),
    createStrokedPath('Raised arm', YELLOW, 62, 'M80 -176Q200 -166 244 -252'),
    createFilledPath(
      'Torso',
      YELLOW,
      'M-80 -270H80C124 -200 150 -110 140 -50C134 -10 80 0 0 0S-134 -10 -140 -50C-150 -110 -124 -200 -80 -270Z',
    ),
    createFilledPath('Belly', CREAM, drawEllipse(0, -100, 72, 82)),
    createFilledPath(
      'Resting arm',
      YELLOW,
      'M-100 -200Q-80 -166 -46 -166C-8 -166 -8 -112 -46 -112Q-100 -112 -120 -150Z',
    ),
    createFilledPath('Raised paw', YELLOW, drawCircle(244, -254, 38)),
    createStrokedPath(
      'Paw lines',
      AMBER,
      6,
      'M-80 -182Q-68 -166 -46 -166C-8 -166 -8 -112 -46 -112Q-96 -112 -116 -146M-20 -147h-13M-20 -130h-13M254 -268l22 -2M256 -248l22 2',
    ),
    createFilledPath(
      'Feet',
      AMBER,
      mirrorPathData(
        transformPathData(drawEllipse(0, 0, 54, 62), { x: 132, y: -56, rotation: 18 }),
      ),
    ),
    createFilledPath('Paw pads', CREAM, mirrorPathData(toePads + drawEllipse(128, -42, 27, 23))),
  ]);
}

function createHead(): GroupData {
  return createGroup({ name: 'Head' }, [
    createFilledPath('Outer mane', ORANGE, drawScallopedCircle(204, 14)),
    createFilledPath(
      'Inner mane',
      AMBER,
      transformPathData(drawScallopedCircle(166, 14), { rotation: 180 / 14 }),
    ),
    createFilledPath('Ears', YELLOW, mirrorPathData(drawCircle(112, -100, 44))),
    createFilledPath('Inner ears', ORANGE, mirrorPathData(drawCircle(112, -100, 23))),
    createFilledPath(
      'Face',
      YELLOW,
      'M0 -130C88 -130 146 -62 146 20C146 96 80 136 0 136S-146 96 -146 20C-146 -62 -88 -130 0 -130Z',
    ),
    createFilledPath('Cheeks', PINK, mirrorPathData(drawEllipse(100, 34, 25, 18))),
    createFilledPath('Mouth', BROWN, 'M-34 66H34C34 126 -34 126 -34 66Z'),
    createFilledPath('Tongue', PINK, drawEllipse(0, 98, 17, 11)),
    createFilledPath('Muzzle', CREAM, drawEllipse(-31, 50, 38, 32) + drawEllipse(31, 50, 38, 32)),
    createFilledPath('Nose', BROWN, 'M-26 16C-20 4 20 4 26 16C28 28 10 44 0 44S-28 28 -26 16Z'),
    createFilledPath(
      'Freckles',
      ORANGE,
      mirrorPathData(drawCircle(34, 50, 3) + drawCircle(50, 44, 3) + drawCircle(47, 61, 3)),
    ),
    createFilledPath('Eyes', BROWN, mirrorPathData(drawEllipse(62, -16, 17, 21))),
    createFilledPath('Eye highlights', CREAM, drawCircle(-56, -24, 6.5) + drawCircle(68, -24, 6.5)),
    createStrokedPath('Eyebrows', ORANGE, 7, mirrorPathData('M48 -60Q64 -70 80 -58')),
    applyPlacement(createPartyHat(), { x: 14, y: -138, rotation: 8 }),
  ]);
}

function createPartyHat(): GroupData {
  const dots =
    drawCircle(-26, -26, 10) +
    drawCircle(20, -34, 10) +
    drawCircle(-10, -68, 9) +
    drawCircle(6, -104, 7);
  return createGroup({ name: 'Party hat' }, [
    createFilledPath('Cone', JUNGLE, 'M0 -160L62 0Q0 24 -62 0Z'),
    createFilledPath('Dots', CREAM, dots),
    createStrokedPath('Brim', PINK, 18, 'M-60 2Q0 24 60 2'),
    createFilledPath('Pompom', RED, transformPathData(drawScallopedCircle(19, 8), { y: -162 })),
  ]);
}
