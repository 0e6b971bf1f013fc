import { type NodeData } from '../../../document/nodeData';
import { transformNodeData } from '../../../document/nodeTransform';
import { createSolidPaint } from '../../../document/paint';
import { createRotation } from '../../../geometry/matrix';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData, repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createGroup, createStar, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';
import { createSignatureField } from './signatureField';

const NAVY = '#14264A';
const IVORY = '#FDFBF4';
const GOLD = '#C9A04A';
const PALE_GOLD = '#F0D88F';
const BRONZE = '#86621A';

const GOLD_FOIL = createLinearGradient(135, [GOLD, PALE_GOLD, GOLD, PALE_GOLD, GOLD]);
const PAGE_CENTER = { x: 500, y: 353.5 };
const MEDAL_CENTER_Y = 556;
const COLUMN = { x: 210, width: 580, align: 'center', fill: NAVY } as const;

function createCorner(): NodeData {
  const engraving = repeatPathData(
    15,
    (index) =>
      `M-20 ${350 - index * 7}Q${42 - index * 3} ${66 - index * 2} ${306 - index * 19} -20`,
  );
  return createGroup({ name: 'Corner' }, [
    createFilledPath('Gold band', GOLD_FOIL, 'M-20 -20H420Q62 50 -20 430Z'),
    createFilledPath('Navy band', NAVY, 'M-20 -20H336Q46 62 -20 384Z'),
    createStrokedPath('Engraving', createSolidPaint(GOLD, 0.6), 0.7, engraving),
  ]);
}

function createBorder(): NodeData {
  const ornament = 'M902 46H954V98M926 54H946V74M938 57l5 5l-5 5l-5 -5Z';
  const oppositeOrnament = transformPathData(ornament, { x: 1000, y: 707, rotation: 180 });
  return createGroup({ name: 'Border', locked: true }, [
    createStrokedPath('Outer frame', GOLD, 2.5, drawRect(30, 30, 940, 647)),
    createStrokedPath('Inner frame', GOLD, 0.8, drawRect(38, 38, 924, 631)),
    createStrokedPath('Corner ornaments', GOLD, 1.2, ornament + oppositeOrnament),
    createCorner(),
    transformNodeData(createCorner(), createRotation(180, PAGE_CENTER)),
  ]);
}

function drawLaurels(): string {
  const leafPair =
    'M-74 0Q-88 -4 -87 -20Q-74 -15 -74 0ZM-74 0Q-74 -14 -61 -17Q-61 -3 -74 0Z' +
    'M-73.6 11Q-75.6 0 -74.2 -8H-72.8Q-74 0 -72.2 11Z';
  const branch = repeatPathData(7, (index) =>
    transformPathData(leafPair, { x: 500, y: MEDAL_CENTER_Y, rotation: index * 13 - 48 }),
  );
  return mirrorPathData(branch, 500);
}

function createMedal(): NodeData {
  const center = { centerX: 500, centerY: MEDAL_CENTER_Y };
  return createGroup({ name: 'Medal' }, [
    createFilledPath('Laurels', GOLD, drawLaurels()),
    createFilledPath(
      'Ribbons',
      NAVY,
      mirrorPathData('M474 590L457 642L476 636L488 652L504 598Z', 500),
    ),
    createStrokedPath('Ribbon stripes', GOLD, 1.4, mirrorPathData('M488 598L477.5 631', 500)),
    createStar({
      name: 'Seal',
      ...center,
      radius: 56,
      pointCount: 32,
      innerRadiusRatio: 0.9,
      fill: GOLD_FOIL,
    }),
    createFilledPath('Center', NAVY, drawCircle(500, MEDAL_CENTER_Y, 40)),
    createStrokedPath('Ring', PALE_GOLD, 1, drawCircle(500, MEDAL_CENTER_Y, 35)),
    createStar({
      name: 'Star',
      ...center,
      centerY: MEDAL_CENTER_Y - 2,
      radius: 22,
      pointCount: 5,
      innerRadiusRatio: 0.44,
      fill: PALE_GOLD,
    }),
  ]);
}

export const achievement: Template = {
  id: 'achievement',
  name: 'Achievement',
  category: 'certificate',
  tags: ['award', 'school', 'diploma', 'classic', 'gold'],
  sizePreset: { width: 297, height: 210, unit: 'mm' },
  background: IVORY,
  createNodes: () => [
    createBorder(),
    createMedal(),
    createText({
      content: 'Certificate',
      ...COLUMN,
      y: 80,
      size: 84,
      fontId: 'playfair-display',
      weight: 700,
    }),
    createText({
      content: 'of achievement',
      ...COLUMN,
      y: 188,
      size: 18,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.46,
      fill: BRONZE,
    }),
    createText({
      content: 'proudly presented to',
      ...COLUMN,
      y: 246,
      size: 21,
      fontId: 'playfair-display',
      italic: true,
    }),
    createText({
      name: 'Name',
      content: 'Isabella Moreno',
      ...COLUMN,
      x: 130,
      y: 296,
      width: 740,
      size: 96,
      fontId: 'great-vibes',
    }),
    createFilledPath(
      'Name rule',
      GOLD,
      mirrorPathData('M220 414L488 413V415Z', 500) + 'M500 409l5 5l-5 5l-5 -5Z',
    ),
    createText({
      content: 'for curiosity, effort and kindness throughout the school year',
      ...COLUMN,
      y: 432,
      size: 20,
      fontId: 'playfair-display',
      sizing: 'wrap',
    }),
    ...createSignatureField({ content: 'Date', x: 200, y: 574, width: 176, fill: NAVY }),
    ...createSignatureField({ content: 'Signature', x: 624, y: 574, width: 176, fill: NAVY }),
  ],
};
