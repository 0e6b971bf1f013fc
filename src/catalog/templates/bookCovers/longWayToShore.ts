import { type NodeData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createCircle, createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';
import { BOOK_COVER_SIZE } from './bookCoverSize';

const SAND = '#F1E6D0';
const FOAM = '#FFF9EC';
const VERMILION = '#E2532D';
const RUST = '#A9421F';
const NAVY = '#0B2C44';
const DEEP_TEAL = '#17506B';
const TEAL = '#2C7489';
const LAGOON = '#5E9FA8';
const MIST = '#9FC5C1';

const WAVELENGTH = 220;
const CLOUD =
  'M0 0C8 -18 28 -24 46 -18C54 -58 112 -64 128 -28C148 -38 170 -28 176 -12Q198 -14 210 0Z';
const BOAT = { x: 330, y: 914, rotation: -5, scale: 0.92 };
const LIGHTHOUSE = { x: 850, y: 842, scale: 0.8 };
const WHALE = { x: 500, y: 1240, rotation: 4, scale: 0.86 };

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
    6,
    (crest) => `M${left + crest * WAVELENGTH + 96} ${top + 47}q60 2 104 -24q-40 34 -104 24Z`,
  );
  return [
    createFilledPath('Wave', color, `M${left} ${top}${crests}V1524H${left}Z`),
    { ...createFilledPath('Foam', FOAM, foam), opacity: 0.7 - index * 0.14 },
  ];
}

function createLighthouse(): NodeData {
  return createGroup({ name: 'Lighthouse' }, [
    createFilledPath(
      'Tower',
      FOAM,
      transformPathData('M-30 10L-18 -140H18L30 10ZM-13 -172H13V-140H-13Z', LIGHTHOUSE),
    ),
    createFilledPath(
      'Stripes',
      NAVY,
      transformPathData(
        'M-27 -26L25 -46L23 -72L-25 -52ZM-22 -86L21 -104L19 -126L-20 -110Z',
        LIGHTHOUSE,
      ),
    ),
    createFilledPath(
      'Lantern',
      NAVY,
      transformPathData(
        'M-27 -148H27L20 -136H-20ZM-21 -170L0 -196L21 -170Z' +
          repeatPathData(3, (index) => drawRect(-15 + index * 13.5, -171, 3, 24)),
        LIGHTHOUSE,
      ),
    ),
    createFilledPath(
      'Headland',
      NAVY,
      'M680 970C700 930 706 904 734 900C762 896 756 858 790 848C840 834 900 846 940 834Q980 816 1024 820V970Z',
    ),
  ]);
}

function createBoat(): NodeData {
  return createGroup({ name: 'Sailboat' }, [
    createFilledPath(
      'Mainsail',
      NAVY,
      transformPathData('M-8 -250C-30 -170 -70 -96 -120 -50H-8Z', BOAT),
    ),
    createStrokedPath(
      'Seams',
      SAND,
      2,
      transformPathData('M-78 -96H-8M-52 -142H-8M-32 -188H-8', BOAT),
    ),
    createFilledPath(
      'Jib',
      TEAL,
      transformPathData(
        'M8 -226C70 -176 104 -110 112 -44Q60 -62 14 -48C30 -104 28 -170 8 -226Z',
        BOAT,
      ),
    ),
    createStrokedPath('Mast', NAVY, 5, transformPathData('M0 -24V-278', BOAT)),
    createFilledPath(
      'Pennant',
      VERMILION,
      transformPathData('M2 -280Q24 -280 46 -268Q24 -266 2 -256Z', BOAT),
    ),
    createFilledPath(
      'Hull',
      VERMILION,
      transformPathData('M-126 -30Q10 -18 140 -38C124 0 96 26 60 32H-84Q-116 10 -126 -30Z', BOAT),
    ),
    createStrokedPath('Hull stripe', FOAM, 4, transformPathData('M-112 -15Q10 -4 122 -21', BOAT)),
  ]);
}

function createWhale(): NodeData {
  const body =
    'M-310 10C-300 -46 -190 -66 -90 -56C30 -46 130 18 206 -6C228 -14 240 -28 244 -44C220 -54 208 -76 210 -98C234 -84 256 -84 268 -62C288 -78 314 -70 338 -76C328 -50 304 -36 278 -36C268 50 120 100 -40 100C-170 100 -290 76 -310 10Z';
  return createGroup({ name: 'Whale' }, [
    createFilledPath('Body', TEAL, transformPathData(body, WHALE)),
    createFilledPath(
      'Throat',
      MIST,
      transformPathData(
        'M-309 14C-240 34 -190 36 -150 26C-110 60 -40 88 30 97C-120 108 -286 86 -309 14Z',
        WHALE,
      ),
    ),
    createStrokedPath(
      'Pleats',
      TEAL,
      3,
      transformPathData('M-282 40Q-210 62 -140 52M-250 64Q-180 80 -108 72', WHALE),
    ),
    createFilledPath(
      'Flipper',
      DEEP_TEAL,
      transformPathData('M-96 44C-80 96 -30 134 24 138C14 100 -10 62 -44 40Z', WHALE),
    ),
    createFilledPath('Eye', NAVY, transformPathData(drawCircle(-148, 6, 6), WHALE)),
    createFilledPath(
      'Spots',
      MIST,
      transformPathData(
        drawCircle(-60, -30, 4) +
          drawCircle(-36, -18, 3) +
          drawCircle(-20, -28, 3) +
          drawCircle(6, -12, 4),
        WHALE,
      ),
    ),
  ]);
}

function createGulls(): NodeData {
  const gull = 'M-36 -8Q-14 -22 0 0Q16 -24 38 -14Q16 -14 0 9Q-14 -12 -36 -8Z';
  return createFilledPath(
    'Gulls',
    NAVY,
    copyPathData(gull, [
      { x: 760, y: 520, rotation: -8 },
      { x: 850, y: 470, rotation: 8, scale: 0.7 },
      { x: 866, y: 560, scale: 0.5 },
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
        { x: 60, y: 780, scale: 0.75 },
        { x: 480, y: 760 },
      ]),
    ),
    createGulls(),
    createLighthouse(),
    createBoat(),
    createGroup(
      { name: 'Sea', locked: true },
      [MIST, LAGOON, TEAL, DEEP_TEAL, NAVY].flatMap(createWave),
    ),
    createWhale(),
    createText({ ...CAPITALS, content: 'A novel', y: 84, size: 27, fill: RUST }),
    createText({ ...TITLE, content: 'The Long\nWay to', y: 126, weight: 700, fill: NAVY }),
    createText({
      ...TITLE,
      content: 'Shore',
      y: 448,
      width: 610,
      size: 184,
      italic: true,
      fill: VERMILION,
    }),
    createText({
      ...CAPITALS,
      content: 'Maren Halloway',
      y: 1392,
      size: 48,
      align: 'center',
      fill: SAND,
    }),
  ],
};
