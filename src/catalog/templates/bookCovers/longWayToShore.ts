import { type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { BIRD, CLOUD } from '../artwork/motifs';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, repeatPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createCircle, createGroup, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';
import { BOOK_COVER_SIZE } from './bookCoverSize';

const SAND = '#F1E6D0';
const FOAM = '#FFF9EC';
const VERMILION = '#DB4B26';
const RUST = '#A9421F';
const NAVY = '#0B2C44';
const DEEP_TEAL = '#17506B';
const TEAL = '#2C7489';
const LAGOON = '#5E9FA8';
const MIST = '#9FC5C1';

const WAVELENGTH = 220;

const TITLE = {
  x: 84,
  width: 832,
  size: 164,
  fontId: 'playfair-display',
  lineHeight: 0.98,
} as const;
const CAPITALS = { x: 90, width: 820, weight: 600, uppercase: true, letterSpacing: 0.26 };

function createWave(color: Color, index: number): NodeData[] {
  const top = 905 + index * 48;
  const left = -40 - ((index % 2) * WAVELENGTH) / 2;
  const crests = `c50 44 ${WAVELENGTH - 70} 56 ${WAVELENGTH} 0`.repeat(6);
  const foam = repeatPathData(
    7,
    (crestIndex) =>
      `M${left + crestIndex * WAVELENGTH - 74} ${top + 45}q38 -6 66 -27q-22 30 -66 27Z`,
  );
  return [
    createFilledPath('Wave', color, `M${left} ${top}${crests}V1524H${left}Z`),
    { ...createFilledPath('Foam', FOAM, foam), opacity: 0.7 - index * 0.14 },
  ];
}

function createLighthouse(): NodeData {
  return createGroup({ name: 'Lighthouse' }, [
    createFilledPath(
      'Beam',
      createLinearGradient(0, [{ color: FOAM, alpha: 0 }, { color: FOAM, alpha: 0.7 }, FOAM]),
      'M0 -164L-760 -200V-10L0 -156Z',
    ),
    createFilledPath('Tower', FOAM, 'M-30 10L-18 -140H18L30 10ZM-13 -172H13V-140H-13Z'),
    createFilledPath(
      'Stripes',
      NAVY,
      'M-27 -26L25 -46L23 -72L-25 -52ZM-22 -86L21 -104L19 -126L-20 -110Z',
    ),
    createFilledPath(
      'Lantern',
      NAVY,
      'M-27 -148H27L20 -136H-20ZM-21 -170L0 -196L21 -170Z' +
        repeatPathData(3, (index) => drawRect(-15 + index * 13.5, -171, 3, 24)),
    ),
  ]);
}

function createBoat(): NodeData {
  return createGroup({ name: 'Sailboat' }, [
    createFilledPath('Mainsail', NAVY, 'M-8 -250C-30 -170 -70 -96 -120 -50H-8Z'),
    createStrokedPath('Seams', SAND, 2, 'M-78 -96H-8M-52 -142H-8M-32 -188H-8'),
    createFilledPath(
      'Jib',
      TEAL,
      'M8 -226C70 -176 104 -110 112 -44Q60 -62 14 -48C30 -104 28 -170 8 -226Z',
    ),
    createStrokedPath('Mast', NAVY, 5, 'M0 -24V-278'),
    createFilledPath('Pennant', VERMILION, 'M2 -280Q24 -280 46 -268Q24 -266 2 -256Z'),
    createFilledPath(
      'Hull',
      VERMILION,
      'M-126 -30Q10 -18 140 -38C124 0 96 26 60 32H-84Q-116 10 -126 -30Z',
    ),
    createStrokedPath('Hull stripe', FOAM, 4, 'M-112 -15Q10 -4 122 -21'),
  ]);
}

function createWhale(): NodeData {
  const body =
    'M-310 10C-300 -46 -190 -66 -90 -56C30 -46 130 18 206 -6C228 -14 240 -28 244 -44C220 -54 208 -76 210 -98C234 -84 256 -84 268 -62C288 -78 314 -70 338 -76C328 -50 304 -36 278 -36C268 50 120 100 -40 100C-170 100 -290 76 -310 10Z';
  return createGroup({ name: 'Whale' }, [
    createFilledPath('Body', TEAL, body),
    createFilledPath(
      'Throat',
      MIST,
      'M-309 14C-240 34 -190 36 -150 26C-110 60 -40 88 30 97C-120 108 -286 86 -309 14Z',
    ),
    createStrokedPath('Pleats', TEAL, 3, 'M-282 40Q-210 62 -140 52M-250 64Q-180 80 -108 72'),
    createFilledPath(
      'Flipper',
      DEEP_TEAL,
      'M-92 52C-76 96 -30 122 24 124C14 92 -10 62 -44 42C-66 30 -98 32 -92 52Z',
    ),
    createFilledPath('Eye', NAVY, drawCircle(-148, 6, 6)),
    createFilledPath(
      'Spots',
      MIST,
      drawCircle(-60, -30, 4) +
        drawCircle(-36, -18, 3) +
        drawCircle(-20, -28, 3) +
        drawCircle(6, -12, 4),
    ),
  ]);
}

function createFish(): NodeData {
  const fish = 'M-20 0C-10 -11 6 -9 14 -2L24 -9Q20 0 24 9L14 2C6 9 -10 11 -20 0Z';
  return createFilledPath(
    'Fish',
    VERMILION,
    copyPathData(fish, [
      { x: 110, y: 1236 },
      { x: 160, y: 1204, scale: 0.8 },
      { x: 176, y: 1256, scale: 0.9 },
      { x: 134, y: 1286, scale: 0.7 },
      { x: 216, y: 1226, scale: 0.6 },
    ]),
  );
}

function createGulls(): NodeData {
  return createFilledPath(
    'Gulls',
    NAVY,
    copyPathData(BIRD, [
      { x: 760, y: 520, rotation: -8, scale: 1.5 },
      { x: 850, y: 470, rotation: 8 },
      { x: 866, y: 550, scale: 0.75 },
    ]),
  );
}

export const longWayToShore: Template = {
  id: 'long-way-to-shore',
  name: 'The Long Way to Shore',
  category: 'bookCover',
  tags: ['novel', 'fiction', 'memoir', 'sea', 'boat', 'ebook'],
  sizePreset: BOOK_COVER_SIZE,
  background: SAND,
  createNodes: () => [
    createCircle({ name: 'Sun', centerX: 760, centerY: 800, radius: 190, fill: VERMILION }),
    createFilledPath(
      'Clouds',
      FOAM,
      copyPathData(CLOUD, [
        { x: 130, y: 740, scale: 0.8 },
        { x: 500, y: 850, scale: 0.7, isMirrored: true },
      ]),
    ),
    createGulls(),
    applyPlacement(createLighthouse(), { x: 836, y: 842 }),
    createFilledPath(
      'Headland',
      NAVY,
      'M680 970C700 930 706 904 734 900C762 896 756 858 790 848C840 834 900 846 940 834Q980 816 1024 820V970Z',
    ),
    applyPlacement(createBoat(), { x: 290, y: 922, rotation: -5, scale: 0.88 }),
    createGroup(
      { name: 'Sea', locked: true },
      [MIST, LAGOON, TEAL, DEEP_TEAL, NAVY].flatMap(createWave),
    ),
    createFish(),
    applyPlacement(createWhale(), { x: 560, y: 1232, rotation: 4, scale: 0.92 }),
    createText({ ...CAPITALS, content: 'A novel', y: 84, size: 27, fill: RUST }),
    createText({ ...TITLE, content: 'The Long\nWay to', y: 126, weight: 700, fill: NAVY }),
    createText({
      ...TITLE,
      content: 'Shore',
      y: 462,
      width: 610,
      size: 184,
      italic: true,
      fill: VERMILION,
    }),
    createText({
      ...CAPITALS,
      content: 'Maren Halloway',
      y: 1378,
      size: 44,
      align: 'center',
      fill: SAND,
    }),
  ],
};
