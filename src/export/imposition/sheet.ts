import {
  getPixelsPerUnit,
  MILLIMETERS_PER_INCH,
  POINTS_PER_INCH,
  type PageSize,
  type Unit,
} from '../../document/pageSize';
import { type Bounds, type Size } from '../../geometry/bounds';
import { createCornerPoint, type Subpath } from '../../geometry/path';
import { type Point } from '../../geometry/point';

export const POINTS_PER_MILLIMETER = POINTS_PER_INCH / MILLIMETERS_PER_INCH;
export const MARK_LENGTH_PT = 5 * POINTS_PER_MILLIMETER;

export interface Placement {
  /** An index into the pages of the design sequence. */
  pageIndex: number;
  center: Point;
  /** Degrees clockwise. */
  rotation: number;
}

/** One page of a PDF. Lengths are in points, from the top left corner. Its boxes are centered. */
export interface Sheet {
  size: Size;
  trimBox: Bounds;
  bleedBox: Bounds;
  placements: Placement[];
  marks: Subpath[];
}

/** Uses the size as it was entered, because the px size is rounded. */
export function getTrimSizePt(pageSize: PageSize): Size {
  const pointsPerUnit = (getPixelsPerUnit(pageSize) / pageSize.dpi) * POINTS_PER_INCH;
  return { width: pageSize.width * pointsPerUnit, height: pageSize.height * pointsPerUnit };
}

export function getStandardBleedPt(unit: Unit): number {
  return unit === 'in' ? 0.125 * POINTS_PER_INCH : 3 * POINTS_PER_MILLIMETER;
}

/** Returns lines that extend each edge of `trimBoxes` outward from the edges of `clearArea`. */
export function createCutMarks(trimBoxes: readonly Bounds[], clearArea: Bounds): Subpath[] {
  const { x: left, y: top } = clearArea;
  const right = left + clearArea.width;
  const bottom = top + clearArea.height;
  const cutXs = new Set(trimBoxes.flatMap(({ x, width }) => [x, x + width]));
  const cutYs = new Set(trimBoxes.flatMap(({ y, height }) => [y, y + height]));
  return [
    ...[...cutXs].flatMap((x) => [
      createLine({ x, y: top }, { x, y: top - MARK_LENGTH_PT }),
      createLine({ x, y: bottom }, { x, y: bottom + MARK_LENGTH_PT }),
    ]),
    ...[...cutYs].flatMap((y) => [
      createLine({ x: left, y }, { x: left - MARK_LENGTH_PT, y }),
      createLine({ x: right, y }, { x: right + MARK_LENGTH_PT, y }),
    ]),
  ];
}

function createLine(start: Point, end: Point): Subpath {
  return { closed: false, points: [createCornerPoint(start), createCornerPoint(end)] };
}
