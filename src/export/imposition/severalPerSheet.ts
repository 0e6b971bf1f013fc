import { POINTS_PER_INCH } from '../../document/pageSize';
import {
  createBounds,
  expandBounds,
  getBoundsCenter,
  uniteBounds,
  type Bounds,
  type Size,
} from '../../geometry/bounds';
import { createCutMarks, POINTS_PER_MILLIMETER, type Placement, type Sheet } from './sheet';

const PAPER_SIZES_PT = {
  a4: { width: 210 * POINTS_PER_MILLIMETER, height: 297 * POINTS_PER_MILLIMETER },
  letter: { width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH },
};

/** Desktop printers leave about 4 mm blank, and the cut marks need to show inside that. */
const MIN_MARGIN_PT = 6 * POINTS_PER_MILLIMETER;
const MARK_GAP_PT = POINTS_PER_MILLIMETER;

export type Paper = keyof typeof PAPER_SIZES_PT;

export interface SeveralPerSheetOptions {
  paper: Paper;
  /** Pairs the pages as front and back, for a printer that flips sheets on their long edge. */
  isTwoSided: boolean;
}

interface Grid {
  /** The trim boxes, row by row. */
  cells: Bounds[];
  rotation: number;
}

export function getCountPerSheet(trimSize: Size, paper: Paper, bleedPt: number): number {
  return createGrid(trimSize, PAPER_SIZES_PT[paper], bleedPt).cells.length;
}

/** Places each card once, in order. A single card fills its sheet with copies. */
export function layOutSeveralPerSheet(
  trimSize: Size,
  pageCount: number,
  { paper, isTwoSided, bleedPt }: SeveralPerSheetOptions & { bleedPt: number },
): Sheet[] {
  const size = PAPER_SIZES_PT[paper];
  const { cells, rotation } = createGrid(trimSize, size, bleedPt);
  if (cells.length === 0) {
    throw new RangeError(
      `trimSize ${trimSize.width} × ${trimSize.height} pt does not fit ${paper}`,
    );
  }
  const sideCount = isTwoSided ? 2 : 1;
  if (pageCount % sideCount !== 0) {
    throw new RangeError(`pageCount must be even when isTwoSided is set, received ${pageCount}`);
  }
  const cardCount = pageCount === sideCount ? cells.length : pageCount / sideCount;
  const boxes = { size, trimBox: createBounds(size), bleedBox: createBounds(size) };
  const clearArea = expandBounds(uniteBounds(cells), bleedPt + MARK_GAP_PT);

  const sheets: Sheet[] = [];
  for (let firstIndex = 0; firstIndex < cardCount; firstIndex += cells.length) {
    const usedCells = cells.slice(0, cardCount - firstIndex);
    const fronts = usedCells.map((cell, cellIndex) => ({
      pageIndex: ((firstIndex + cellIndex) * sideCount) % pageCount,
      center: getBoundsCenter(cell),
      rotation,
    }));
    sheets.push({ ...boxes, placements: fronts, marks: createCutMarks(usedCells, clearArea) });
    if (!isTwoSided) continue;
    const backs = fronts.map((front) => getBackPlacement(front, size));
    sheets.push({ ...boxes, placements: backs, marks: [] });
  }
  return sheets;
}

/** Turning the sheet over mirrors its columns and the direction in which a rotated card points. */
function getBackPlacement({ pageIndex, center, rotation }: Placement, paperSize: Size): Placement {
  return {
    pageIndex: pageIndex + 1,
    center: { x: paperSize.width - center.x, y: center.y },
    rotation: -rotation,
  };
}

/** The paper is upright, so that its long edge is vertical. Cards rotate if more then fit. */
function createGrid({ width, height }: Size, paperSize: Size, bleedPt: number): Grid {
  const uprightCells = createCells({ width, height }, paperSize, bleedPt);
  const rotatedCells = createCells({ width: height, height: width }, paperSize, bleedPt);
  return rotatedCells.length > uprightCells.length
    ? { cells: rotatedCells, rotation: 90 }
    : { cells: uprightCells, rotation: 0 };
}

function createCells(cellSize: Size, paperSize: Size, bleedPt: number): Bounds[] {
  const xs = getCellOffsets(cellSize.width, paperSize.width, bleedPt);
  const ys = getCellOffsets(cellSize.height, paperSize.height, bleedPt);
  return ys.flatMap((y) => xs.map((x) => ({ x, y, ...cellSize })));
}

/** Centers as many cells as fit along one axis. Without bleed, neighbors share a cut. */
function getCellOffsets(cellLength: number, paperLength: number, bleedPt: number): number[] {
  const pitch = cellLength + 2 * bleedPt;
  const cellCount = Math.floor((paperLength - 2 * MIN_MARGIN_PT) / pitch);
  const firstOffset = (paperLength - cellCount * pitch) / 2 + bleedPt;
  return Array.from({ length: cellCount }, (_, index) => firstOffset + index * pitch);
}
