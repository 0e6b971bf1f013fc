import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup, createPath, createText } from '../nodeBuilder';
import { createLinearGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const BLACK = '#061613';
const GREEN = '#0C2B25';
const EMERALD = '#17503F';
const GOLD = '#DDB65F';
const BRONZE = '#A87A2C';
const IVORY = '#FBEFC6';

const GOLD_LEAF = createLinearGradient(90, [IVORY, GOLD, BRONZE]);
const GOLD_SHEEN = createLinearGradient(55, [BRONZE, IVORY, BRONZE, GOLD, IVORY, BRONZE]);

const PAGE_HEIGHT = 1414;
const STREET_Y = 850;
const REEL = { x: 500, y: 480 };

const CAPITALS = {
  x: 130,
  width: 740,
  weight: 500,
  uppercase: true,
  letterSpacing: 0.24,
  align: 'center',
  fill: IVORY,
} as const;

/** Left of the center line, back to front. Each has a reflection on the right. */
const SIDE_TOWERS = [
  { x: 118, top: 720, width: 84 },
  { x: 282, top: 690, width: 84 },
  { x: 198, top: 620, width: 96 },
  { x: 372, top: 650, width: 104 },
];

function copyToCorners(pathData: string): string {
  const leftCorners = copyPathData(pathData, [
    {},
    { y: PAGE_HEIGHT, rotation: 180, isMirrored: true },
  ]);
  return mirrorPathData(leftCorners, 500);
}

function createBorder(): NodeData {
  const cornerFan = repeatPathData(5, (index) =>
    transformPathData('M26 0H84', { x: 56, y: 56, rotation: 15 + index * 15 }),
  );
  const cornerArcs = 'M82 56A26 26 0 0 1 56 82M140 56A84 84 0 0 1 56 140M150 56A94 94 0 0 1 56 150';
  return createGroup({ name: 'Border', locked: true }, [
    createPath({
      name: 'Outer line',
      stroke: createStroke(GOLD_SHEEN, 7),
      pathData: drawRect(40, 40, 920, 1334),
    }),
    createStrokedPath('Inner line', GOLD_SHEEN, 2, drawRect(56, 56, 888, 1302)),
    createStrokedPath('Corner fans', GOLD_SHEEN, 2, copyToCorners(cornerFan + cornerArcs)),
  ]);
}

function createReel(): NodeData {
  const openings = drawRadialCopies(drawCircle(136, 0, 56), 6);
  const perforations = drawRadialCopies(drawRect(210, -4, 11, 8), 60);
  const rays = repeatPathData(41, (index) => {
    const ray =
      index % 2 === 0 ? 'M-2 -262L-7 -340L0 -356L7 -340L2 -262Z' : drawRect(-1, -322, 2, 60);
    return transformPathData(ray, { ...REEL, rotation: -120 + index * 6 });
  });
  return createGroup({ name: 'Film reel moon' }, [
    createFilledPath('Rays', GOLD_LEAF, rays),
    createStrokedPath('Halo', GOLD, 2, drawCircle(REEL.x, REEL.y, 248)),
    createFilledPath('Reel', GOLD_LEAF, drawCircle(REEL.x, REEL.y, 234)),
    createFilledPath('Openings', GREEN, transformPathData(openings, REEL)),
    createFilledPath('Perforations', GREEN, transformPathData(perforations, REEL)),
  ]);
}

function drawTower({ x, top, width }: (typeof SIDE_TOWERS)[number]): string {
  return `M${x - width / 2} ${STREET_Y}V${top + 44}h12v-24h14v-20h${width - 52}v20h14v24h12V${STREET_Y}Z`;
}

function createSkyline(): NodeData {
  const facade = {
    fill: createLinearGradient(90, [EMERALD, BLACK]),
    stroke: createStroke(GOLD, 2.5),
  };
  const windows = SIDE_TOWERS.map(({ x, top }) =>
    repeatPathData(3, (index) => `M${x - 18 + index * 18} ${top + 60}V${STREET_Y - 14}`),
  ).join('');
  const crown = [0, 1, 2, 3].map((tier) => {
    const halfWidth = 22 + tier * 16;
    const top = 350 + tier * 44;
    const pathData = `M${500 - halfWidth} ${STREET_Y}V${top + 80}Q${500 - halfWidth} ${top + 16} 500 ${top}Q${500 + halfWidth} ${top + 16} ${500 + halfWidth} ${top + 80}V${STREET_Y}Z`;
    return createPath({ ...facade, name: 'Crown tier', pathData });
  });
  const fanlight = repeatPathData(7, (index) =>
    transformPathData('M0 -14L-6 -50L0 -62L6 -50Z', { x: 500, y: 570, rotation: -66 + index * 22 }),
  );
  return createGroup({ name: 'Skyline' }, [
    ...SIDE_TOWERS.map((tower) =>
      createPath({ ...facade, name: 'Towers', pathData: mirrorPathData(drawTower(tower), 500) }),
    ),
    createPath({
      name: 'Windows',
      stroke: createStroke(GOLD, 6, { dashPattern: [2.2, 1.6] }),
      pathData: mirrorPathData(windows, 500),
    }),
    createFilledPath('Spire', BLACK, 'M490 364L500 284L510 364Z'),
    ...crown,
    createFilledPath('Fanlight', GOLD_LEAF, fanlight),
    createFilledPath(
      'Piers',
      GOLD_LEAF,
      repeatPathData(5, (index) => drawRect(454 + index * 22, 586, 4, 176)),
    ),
    createFilledPath(
      'Marquee',
      GOLD_LEAF,
      'M404 772H596L584 798H416Z' +
        repeatPathData(3, (index) => drawRect(458 + index * 30, 808, 24, 42)),
    ),
    createFilledPath(
      'Marquee bulbs',
      BLACK,
      repeatPathData(11, (index) => drawCircle(425 + index * 15, 785, 3.5)),
    ),
    createFilledPath(
      'Steps',
      GOLD_SHEEN,
      drawRect(56, STREET_Y, 888, 6) + drawRect(200, 866, 600, 3) + drawRect(340, 879, 320, 2),
    ),
  ]);
}

export const picturePalace: Template = {
  id: 'picture-palace',
  name: 'Film night',
  category: 'poster',
  tags: ['art deco', 'cinema', 'movie', 'theatre', 'theater', 'gala', 'gold'],
  sizePreset: SIZE_PRESETS.posterA3,
  background: createLinearGradient(90, [
    BLACK,
    { color: EMERALD, offset: 0.52 },
    { color: GREEN, offset: 0.62 },
    BLACK,
  ]),
  createNodes: () => [
    createBorder(),
    createReel(),
    createSkyline(),
    createFilledPath(
      'Divider',
      GOLD,
      mirrorPathData('M190 1163L456 1161V1165ZM464 1163l7 -7l7 7l-7 7Z', 500) +
        'M486 1163l14 -14l14 14l-14 14Z',
    ),
    createText({
      ...CAPITALS,
      content: 'The Aurelia presents',
      x: 190,
      y: 80,
      width: 620,
      size: 21,
      letterSpacing: 0.4,
    }),
    createText({
      ...CAPITALS,
      content: 'Midnight',
      x: 96,
      y: 896,
      width: 808,
      size: 142,
      fontId: 'playfair-display',
      weight: 700,
      letterSpacing: 0.04,
      lineHeight: 1.05,
      fill: GOLD_LEAF,
    }),
    createText({
      ...CAPITALS,
      content: 'Picture palace',
      y: 1058,
      size: 58,
      weight: 400,
      letterSpacing: 0.27,
    }),
    createText({
      ...CAPITALS,
      content: 'Saturday 9 November · Doors 11 pm',
      y: 1198,
      size: 30,
      weight: 700,
      letterSpacing: 0.16,
      fill: GOLD,
    }),
    createText({
      content: 'Three silent classics with a live orchestra',
      x: 160,
      y: 1242,
      width: 680,
      size: 30,
      fontId: 'playfair-display',
      italic: true,
      align: 'center',
      fill: IVORY,
    }),
    createText({
      ...CAPITALS,
      content: '27 Regent Row · Tickets at example.com',
      x: 180,
      y: 1302,
      width: 640,
      size: 18,
      letterSpacing: 0.18,
    }),
  ],
};
