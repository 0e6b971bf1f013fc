import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, type Color } from '../../../document/paint';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';
import { createSignatureField } from './signatureField';

const INK = '#261C66';
const PURPLE = '#5B3FC4';
const LILAC = '#A995F2';
const YELLOW = '#FFCE3D';
const AMBER = '#F7A825';
const CORAL = '#D6334F';
const TEAL = '#27BDB0';
const CREAM = '#FFFAF0';

/** A star with rounded tips, about 100 in radius. */
const STAR_SHAPE =
  'M-11 -91Q0 -110 11 -91L33 -48L83 -39Q105 -34 90 -18L56 17L62 67Q65 89 45 80L0 58L-45 80Q-65 89 -62 67L-56 17L-90 -18Q-105 -34 -83 -39L-33 -48Z';
const SKY_STAR_PLACEMENTS = [
  { x: 52, y: 52, scale: 0.14, rotation: -12 },
  { x: 196, y: 48, scale: 0.08, rotation: 20 },
  { x: 44, y: 236, scale: 0.1, rotation: 14 },
  { x: 306, y: 252, scale: 0.15, rotation: 18 },
  { x: 112, y: 268, scale: 0.06 },
  { x: 36, y: 500, scale: 0.12, rotation: -20 },
  { x: 330, y: 496, scale: 0.08 },
];
const BOOKS = [
  { color: CORAL, placement: { x: 196, y: 684, scale: 1.1 } },
  { color: AMBER, placement: { x: 208, y: 631.5, isMirrored: true } },
  { color: TEAL, placement: { x: 190, y: 581.5 } },
];
const COLUMN = { x: 410, width: 510, align: 'center', fontId: 'baloo-2', fill: INK } as const;

function createSky(): NodeData {
  const dust = repeatPathData(46, (index) =>
    drawCircle(14 + ((index * index * 53) % 331), 18 + index * 13, 1.2 + (index % 3) * 0.5),
  );
  const card = `M385 49${'a39.7 39.7 0 0 1 56 0'.repeat(10)}${'a39.7 39.7 0 0 1 0 56.25'.repeat(12)}${'a39.7 39.7 0 0 1 -56 0'.repeat(10)}${'a39.7 39.7 0 0 1 0 -56.25'.repeat(12)}Z`;
  const clouds = `M-40 790V690${'a56 56 0 0 1 104 -8a42 42 0 0 1 78 8'.repeat(7)}V790Z`;
  return createGroup({ name: 'Night sky', locked: true }, [
    ...[256, 212].map((radius) =>
      createFilledPath('Glow', createSolidPaint(LILAC, 0.14), drawCircle(192, 416, radius)),
    ),
    createFilledPath('Stardust', LILAC, dust),
    createFilledPath('Stars', YELLOW, copyPathData(STAR_SHAPE, SKY_STAR_PLACEMENTS)),
    createFilledPath(
      'Far clouds',
      createSolidPaint(LILAC, 0.4),
      transformPathData(clouds, { x: -84, y: -48 }),
    ),
    createFilledPath('Near clouds', LILAC, clouds),
    createFilledPath('Card', CREAM, card),
  ]);
}

function createRocket(): NodeData {
  return createGroup({ name: 'Rocket' }, [
    createFilledPath('Flame', YELLOW, 'M-11 36Q-18 58 0 80Q18 58 11 36Z'),
    createFilledPath('Fins', CORAL, mirrorPathData('M18 2Q42 16 36 52L14 34Z')),
    createFilledPath('Hull', CREAM, 'M0 -62C28 -38 28 6 16 38H-16C-28 6 -28 -38 0 -62Z'),
    createFilledPath('Nose', CORAL, 'M0 -63Q14 -51 20 -32Q0 -26 -20 -32Q-14 -51 0 -63Z'),
    createFilledPath('Window', TEAL, drawCircle(0, -6, 11)),
    createStrokedPath('Window frame', INK, 3, drawCircle(0, -6, 11)),
  ]);
}

function createPlanet(): NodeData {
  return createGroup({ name: 'Planet' }, [
    createStrokedPath('Far ring', YELLOW, 5, drawEllipse(0, 0, 58, 14)),
    createFilledPath('Globe', TEAL, drawCircle(0, 0, 34)),
    createFilledPath(
      'Craters',
      createSolidPaint(INK, 0.25),
      drawCircle(-10, -14, 7) + drawCircle(14, -4, 4),
    ),
    createStrokedPath('Near ring', YELLOW, 5, 'M-58 0A58 14 0 0 0 58 0'),
  ]);
}

function createClosedBook(color: Color): NodeData {
  return createGroup({ name: 'Book' }, [
    createFilledPath(
      'Cover',
      color,
      'M-110 -25H130a4 4 0 0 1 0 8H120V17H130a4 4 0 0 1 0 8H-110a25 25 0 0 1 0 -50Z',
    ),
    createFilledPath('Pages', CREAM, 'M-104 -17H127Q119 0 127 17H-104a17 17 0 0 1 0 -34Z'),
    createStrokedPath('Page edges', LILAC, 1.5, 'M-30 -7H116M-96 1H60M10 9H116'),
    createFilledPath('Bookmark', PURPLE, 'M-76 0h22v36l-11 -8l-11 8Z'),
  ]);
}

function createReadingStar(): NodeData {
  const body = transformPathData(STAR_SHAPE, { scale: 1.72 });
  return createGroup({ name: 'Reading star' }, [
    createFilledPath('Body', createLinearGradient(90, [YELLOW, YELLOW, AMBER]), body),
    createFilledPath(
      'Cheeks',
      createSolidPaint(CORAL, 0.55),
      mirrorPathData(drawEllipse(62, 0, 15, 10)),
    ),
    createFilledPath('Lenses', CREAM, mirrorPathData(drawCircle(37, -40, 29))),
    createStrokedPath(
      'Glasses',
      INK,
      5,
      mirrorPathData(`${drawCircle(37, -40, 29)}M0 -46Q5 -46 8 -43M66 -44L82 -50`),
    ),
    createFilledPath('Eyes', INK, mirrorPathData(drawEllipse(34, -34, 11, 13))),
    createFilledPath('Eye highlights', CREAM, drawCircle(-30, -39, 4) + drawCircle(38, -39, 4)),
    createFilledPath('Mouth', INK, 'M-19 -4Q0 0 19 -4C17 24 -17 24 -19 -4Z'),
    createFilledPath('Tongue', CORAL, drawEllipse(0, 12, 9, 5)),
    createFilledPath('Open pages', CREAM, 'M0 44Q30 16 72 22V100H-72V22Q-30 16 0 44Z'),
    createFilledPath(
      'Open cover',
      CORAL,
      'M0 52Q40 32 84 33L78 110Q36 110 0 128Q-36 110 -78 110L-84 33Q-40 32 0 52Z',
    ),
    createStrokedPath('Spine', createSolidPaint(INK, 0.3), 5, 'M0 55V124'),
    createStrokedPath('Cover lines', CREAM, 4, 'M-58 58Q-40 60 -20 68M-56 74Q-44 75 -32 80'),
    createFilledPath(
      'Cover star',
      CREAM,
      transformPathData(STAR_SHAPE, { x: 38, y: 78, scale: 0.18, rotation: -12 }),
    ),
    createFilledPath('Hands', YELLOW, mirrorPathData(drawEllipse(80, 76, 15, 18))),
  ]);
}

export const starReader: Template = {
  id: 'star-reader',
  name: 'Star Reader',
  category: 'certificate',
  tags: ['award', 'school', 'kids', 'teacher', 'reading', 'playful'],
  sizePreset: { width: 11, height: 8.5, unit: 'in' },
  background: createLinearGradient(90, [INK, PURPLE]),
  createNodes: () => [
    createSky(),
    applyPlacement(createPlanet(), { x: 104, y: 136, rotation: -18 }),
    applyPlacement(createRocket(), { x: 278, y: 112, rotation: 32, scale: 0.95 }),
    createGroup(
      { name: 'Book stack' },
      BOOKS.map(({ color, placement }) => applyPlacement(createClosedBook(color), placement)),
    ),
    applyPlacement(createReadingStar(), { x: 188, y: 423, scale: 0.95 }),
    createFilledPath(
      'Five stars',
      AMBER,
      copyPathData(
        STAR_SHAPE,
        [-2, -1, 0, 1, 2].map((step) => ({
          x: 665 + step * 50,
          y: 104 + step * step * 3,
          scale: 0.25 - Math.abs(step) * 0.045,
          rotation: step * 8,
        })),
      ),
    ),
    createText({
      content: 'Star Reader',
      ...COLUMN,
      y: 146,
      size: 88,
      weight: 800,
      lineHeight: 1.05,
      letterSpacing: -0.015,
      fill: CORAL,
    }),
    createText({
      content: 'Maple Grove Primary School',
      ...COLUMN,
      y: 244,
      size: 19,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.16,
      fill: PURPLE,
    }),
    createText({ content: 'Three cheers for', ...COLUMN, y: 320, size: 25 }),
    createText({
      name: 'Name',
      content: 'Maya Johnson',
      ...COLUMN,
      y: 368,
      size: 64,
      fontId: 'pacifico',
      weight: 400,
    }),
    createStrokedPath('Name underline', TEAL, 4, `M449 474${'q12 -9 24 0t24 0'.repeat(9)}`),
    createText({
      content: 'who read 25 books this term and brought every story to life for the whole class.',
      ...COLUMN,
      x: 440,
      y: 498,
      width: 450,
      size: 23,
      lineHeight: 1.35,
      sizing: 'wrap',
    }),
    ...createSignatureField({
      content: 'Teacher',
      ...COLUMN,
      x: 449,
      y: 648,
      width: 190,
      size: 15,
    }),
    ...createSignatureField({ content: 'Date', ...COLUMN, x: 691, y: 648, width: 190, size: 15 }),
  ],
};
