import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, WHITE } from '../../../document/paint';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { drawWavyCircle } from '../artwork/polarCurve';
import { createGroup, createText } from '../nodeBuilder';
import { createRadialGradient } from '../paintBuilder';
import { type Template } from '../template';
import { createSignatureField } from './signatureField';

const PINE = '#07332F';
const EMERALD = '#0B7F6B';
const MINT = '#6FE3C1';
const APRICOT = '#FFC27A';

const SEAL_CENTER = { x: 836, y: 353.5 };
const COLUMN = { x: 64, width: 556, fill: PINE } as const;
const LABEL = { size: 13, weight: 700, uppercase: true, letterSpacing: 0.16 } as const;
const SEAL_TEXT = {
  ...LABEL,
  x: SEAL_CENTER.x - 90,
  width: 180,
  size: 14,
  align: 'center',
  fill: PINE,
} as const;

/** Returns `curveCount` circular waves whose phases divide one wavelength evenly. */
function drawGuilloche(
  innerRadius: number,
  outerRadius: number,
  crestCount: number,
  curveCount: number,
): string {
  const wave = drawWavyCircle(innerRadius, outerRadius, crestCount);
  return repeatPathData(curveCount, (index) =>
    transformPathData(wave, { rotation: (360 * index) / (crestCount * curveCount) }),
  );
}

function createGuillochePanel(): NodeData {
  const rosette = createGroup({ name: 'Rosette' }, [
    createFilledPath('Glow', createRadialGradient([EMERALD, EMERALD, PINE]), drawCircle(0, 0, 290)),
    createStrokedPath(
      'Outer band',
      createSolidPaint(MINT, 0.55),
      0.9,
      drawGuilloche(280, 410, 18, 8),
    ),
    createStrokedPath('Braid', APRICOT, 1.3, drawGuilloche(256, 274, 30, 3)),
    createStrokedPath('Middle band', MINT, 0.9, drawGuilloche(140, 250, 12, 8)),
    createStrokedPath('Inner band', APRICOT, 1, drawGuilloche(104, 134, 12, 5)),
  ]);
  return createGroup({ name: 'Guilloche panel', locked: true }, [
    applyPlacement(rosette, SEAL_CENTER),
    createFilledPath('Paper', WHITE, drawRect(-14, -14, 686, 735)),
    createFilledPath('Edge', APRICOT, drawRect(668, -14, 6, 735)),
  ]);
}

function createSeal(): NodeData[] {
  const seal = createGroup({ name: 'Seal', locked: true }, [
    createFilledPath('Foil', APRICOT, drawWavyCircle(95, 100, 24)),
    createStrokedPath('Ring', PINE, 1, drawCircle(0, 0, 86)),
    createFilledPath('Center', PINE, drawCircle(0, 0, 48) + mirrorPathData(drawCircle(67, 0, 3))),
    createStrokedPath('Check mark', MINT, 8, 'M-20 1L-6 15L21 -14'),
  ]);
  return [
    applyPlacement(seal, SEAL_CENTER),
    createText({ content: 'Certified analyst', ...SEAL_TEXT, y: 278, curveAngle: 152 }),
    createText({ content: 'With distinction', ...SEAL_TEXT, y: 412, curveAngle: -144 }),
  ];
}

function createLogo(): NodeData {
  return createGroup({ name: 'Logo' }, [
    createFilledPath('Left page', EMERALD, 'M64 60a18 18 0 0 1 18 18v16a18 18 0 0 1 -18 -18Z'),
    createFilledPath('Right page', APRICOT, 'M102 60a18 18 0 0 0 -18 18v16a18 18 0 0 0 18 -18Z'),
  ]);
}

export const courseCompletion: Template = {
  id: 'course-completion',
  name: 'Course Completion',
  category: 'certificate',
  tags: ['training', 'workshop', 'class', 'diploma', 'modern'],
  sizePreset: { width: 297, height: 210, unit: 'mm' },
  background: PINE,
  createNodes: () => [
    createGuillochePanel(),
    createLogo(),
    ...createSeal(),
    createText({
      content: 'Fernhill Institute',
      ...COLUMN,
      ...LABEL,
      x: 116,
      y: 69,
      width: 504,
      size: 14,
    }),
    createText({
      content: 'Certificate',
      ...COLUMN,
      x: 61,
      y: 134,
      size: 76,
      weight: 800,
      letterSpacing: -0.005,
      lineHeight: 1.1,
    }),
    createText({
      content: 'of completion',
      ...COLUMN,
      y: 216,
      size: 38,
      weight: 500,
      letterSpacing: -0.02,
      fill: EMERALD,
    }),
    createText({ content: 'Awarded to', ...COLUMN, ...LABEL, y: 318, size: 12, fill: EMERALD }),
    createText({
      name: 'Name',
      content: 'Daniel Navarro',
      ...COLUMN,
      y: 338,
      size: 64,
      fontId: 'bitter',
      italic: true,
    }),
    createText({
      content:
        'for completing Data Analysis Foundations, a twelve-week course of 60 guided hours in statistics, spreadsheets and visual storytelling, with an assessed final project.',
      ...COLUMN,
      y: 430,
      width: 520,
      size: 16,
      weight: 500,
      lineHeight: 1.6,
      sizing: 'wrap',
    }),
    createText({
      content: 'Helena Marsh',
      ...COLUMN,
      y: 572,
      width: 250,
      size: 34,
      fontId: 'great-vibes',
      fill: EMERALD,
    }),
    ...createSignatureField({
      content: 'Course director',
      ...COLUMN,
      y: 618,
      width: 250,
      align: 'left',
    }),
    createText({
      content: '18 June · No. 0427',
      ...COLUMN,
      x: 354,
      y: 586,
      width: 250,
      size: 18,
      weight: 500,
    }),
    ...createSignatureField({
      content: 'Issued',
      ...COLUMN,
      x: 354,
      y: 618,
      width: 250,
      align: 'left',
    }),
  ],
};
