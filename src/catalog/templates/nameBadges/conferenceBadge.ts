import { type NodeData } from '../../../document/nodeData';
import { WHITE } from '../../../document/paint';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, repeatPathData } from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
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
  [0, 90, 0, 0],
  [90, 0, 90, 90],
  [0, 90, 90, 0],
  [0, 0, 90, 90],
];
/** The top left corner of the first tile. */
const GRID_ORIGIN = { x: 640, y: -66 };
const COLUMN = { x: 60, width: 880, fontId: 'rubik', fill: INDIGO } as const;

/** Each tile has two quarter circles of `radius`, centered on opposite corners. */
function drawTileArcs(radius: number): string {
  const half = TILE_SIZE / 2;
  const arc = `M${radius - half} ${-half}a${radius} ${radius} 0 0 1 ${-radius} ${radius}`;
  const placements = TILE_ROTATIONS.flatMap((rotations, rowIndex) =>
    rotations.map((rotation, columnIndex) => ({
      x: half + columnIndex * TILE_SIZE,
      y: half + rowIndex * TILE_SIZE,
      rotation,
    })),
  );
  const leftLoops = repeatPathData(
    TILE_ROTATIONS.length / 2,
    (index) =>
      `M0 ${(2 * index + 1) * TILE_SIZE - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}`,
  );
  return leftLoops + copyPathData(drawRadialCopies(arc, 2), placements);
}

function createBackdrop(): NodeData {
  const dots = repeatPathData(5, (rowIndex) =>
    repeatPathData(4, (columnIndex) =>
      drawCircle(columnIndex * TILE_SIZE, (rowIndex + 1) * TILE_SIZE, 24),
    ),
  );
  const pattern = createGroup({ name: 'Loops' }, [
    createStrokedPath('Outer stripes', VIOLET, 11, drawTileArcs(47) + drawTileArcs(77)),
    createStrokedPath('Middle stripes', CORAL, 11, drawTileArcs(62)),
    createFilledPath('Dots', LIME, dots),
  ]);
  return createGroup({ name: 'Backdrop', locked: true }, [
    applyPlacement(pattern, GRID_ORIGIN),
    createFilledPath('Name panel', WHITE, 'M-50 182H816a124 124 0 0 1 0 248H-50Z'),
  ]);
}

export const conferenceBadge: Template = {
  id: 'conference-badge',
  name: 'Conference Badge',
  category: 'nameBadge',
  tags: ['event', 'speaker', 'meetup', 'name tag', 'pattern'],
  sizePreset: { width: 90, height: 55, unit: 'mm' },
  background: INDIGO,
  createNodes: () => [
    createBackdrop(),
    createRect({
      name: 'Role badge',
      x: 60,
      y: 480,
      width: 290,
      height: 76,
      cornerRadius: 38,
      fill: LIME,
    }),
    createText({
      content: 'Loopworks',
      ...COLUMN,
      y: 38,
      width: 460,
      size: 66,
      weight: 700,
      letterSpacing: -0.02,
      lineHeight: 1.1,
      fill: WHITE,
    }),
    createText({
      content: 'Design summit · 14–15 May',
      ...COLUMN,
      x: 63,
      y: 118,
      width: 457,
      size: 29,
      weight: 500,
      fill: LIME,
    }),
    createText({
      name: 'Name',
      content: 'Priya Raman',
      ...COLUMN,
      x: 56,
      y: 206,
      width: 820,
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
      y: 348,
      width: 790,
      size: 40,
      fill: VIOLET,
    }),
    createText({
      name: 'Role',
      content: 'Speaker',
      ...COLUMN,
      x: 84,
      y: 495,
      width: 242,
      size: 38,
      align: 'center',
      weight: 700,
      uppercase: true,
      letterSpacing: 0.12,
    }),
    createText({
      content: '#loopworks',
      ...COLUMN,
      x: 374,
      y: 500,
      width: 170,
      size: 29,
      weight: 500,
      fill: WHITE,
    }),
  ],
};
