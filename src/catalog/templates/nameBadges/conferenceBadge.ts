import { type NodeData } from '../../../document/nodeData';
import { WHITE } from '../../../document/paint';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData } from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { createGroup, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const INDIGO = '#1D1552';
const VIOLET = '#6A48F0';
const CORAL = '#FF7A66';
const LIME = '#D5F55C';

const TILE_SIZE = 124;
/** The rotation of each Truchet tile in degrees, by row. */
const TILE_ROTATIONS = [
  [90, 90, 0, 90],
  [90, 0, 90, 0],
];
const DOT_PLACEMENTS = [
  { x: 628, y: 82 },
  { x: 752, y: 82 },
  { x: 876, y: 82 },
  { x: 876, y: 206 },
];
const COLUMN = { x: 60, width: 880, fontId: 'rubik', fill: INDIGO } as const;

/** Each tile has two quarter circles of `radius`, centered on opposite corners. */
function drawTileArcs(radius: number): string {
  const half = TILE_SIZE / 2;
  const arc = `M${radius - half} ${-half}a${radius} ${radius} 0 0 1 ${-radius} ${radius}`;
  const placements = TILE_ROTATIONS.flatMap((rotations, rowIndex) =>
    rotations.map((rotation, columnIndex) => ({
      x: 690 + columnIndex * TILE_SIZE,
      y: 20 + rowIndex * TILE_SIZE,
      rotation,
    })),
  );
  const leftLoop = `M628 ${82 - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}`;
  return leftLoop + copyPathData(copyPathData(arc, [{}, { rotation: 180 }]), placements);
}

function createBackdrop(): NodeData {
  const band = { x: -50, width: 1110 };
  return createGroup({ name: 'Backdrop', locked: true }, [
    createRect({ name: 'Header', ...band, y: -50, height: 270, fill: INDIGO }),
    createStrokedPath('Outer stripes', VIOLET, 11, drawTileArcs(47) + drawTileArcs(77)),
    createStrokedPath('Middle stripes', CORAL, 11, drawTileArcs(62)),
    createFilledPath('Dots', LIME, copyPathData(drawCircle(0, 0, 24), DOT_PLACEMENTS)),
    createRect({ name: 'Name panel', ...band, y: 204, height: 310, fill: WHITE }),
    createRect({ name: 'Role strip', ...band, y: 490, height: 162, fill: LIME }),
  ]);
}

export const conferenceBadge: Template = {
  id: 'conference-badge',
  name: 'Conference Badge',
  category: 'nameBadge',
  tags: ['event', 'speaker', 'meetup', 'name tag', 'pattern'],
  sizePreset: { width: 90, height: 55, unit: 'mm' },
  background: WHITE,
  createNodes: () => [
    createBackdrop(),
    createText({
      content: 'Loopworks',
      ...COLUMN,
      y: 42,
      width: 460,
      size: 76,
      weight: 700,
      letterSpacing: -0.02,
      lineHeight: 1.1,
      fill: WHITE,
    }),
    createText({
      content: 'Design summit · 14–15 May',
      ...COLUMN,
      x: 63,
      y: 130,
      width: 457,
      size: 31,
      weight: 500,
      fill: LIME,
    }),
    createText({
      name: 'Name',
      content: 'Priya Raman',
      ...COLUMN,
      x: 56,
      y: 250,
      size: 120,
      weight: 700,
      letterSpacing: -0.025,
      lineHeight: 1.15,
    }),
    createText({
      name: 'Organization',
      content: 'Head of Product, Northlight Labs',
      ...COLUMN,
      x: 63,
      y: 392,
      size: 42,
      fill: VIOLET,
    }),
    createText({
      name: 'Role',
      content: 'Speaker',
      ...COLUMN,
      x: 63,
      y: 519,
      width: 530,
      size: 48,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.18,
    }),
    createText({
      content: '#loopworks',
      ...COLUMN,
      x: 620,
      y: 526,
      width: 320,
      size: 34,
      weight: 500,
      align: 'right',
    }),
  ],
};
