import { createScale, createTranslation } from '../../geometry/matrix';
import {
  getSegments,
  transformPathPoint,
  transformSubpaths,
  type Segment,
  type Subpath,
} from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { type Axis, type Point } from '../../geometry/point';
import { reversePoints } from '../path/subpathEditing';
import {
  createAxisPoint,
  getCrossAxis,
  getInterval,
  getLength,
  getMidpoint,
  getPageSide,
  reachesEdge,
  type GetOffset,
  type Growth,
  type Interval,
} from './growth';

const TOLERANCE_PX = 0.5;
/** A slanted line shorter than this fraction of the page is a detail, such as the side of a flag. */
const MIN_LONG_LINE_RATIO = 0.2;
/** A subpath of a border that is shorter than this fraction of the page is an ornament. */
const MAX_ORNAMENT_RATIO = 0.75;

/** True when the outline leaves the page only along lines that can be continued. */
export function canExtendOutline(subpaths: readonly Subpath[], growth: Growth): boolean {
  const crossings = subpaths.flatMap(getSegments).filter((segment) => crossesEdge(segment, growth));
  return (
    crossings.length > 0 &&
    crossings.every((segment) => isParallel(segment, growth.axis) || isLongLine(segment, growth))
  );
}

export function hasLongParallelLine(subpaths: readonly Subpath[], growth: Growth): boolean {
  return subpaths
    .flatMap(getSegments)
    .some((segment) => isParallel(segment, growth.axis) && isLongLine(segment, growth));
}

/** True when a straight line of the outline runs along the page edge on `side`, or beyond it. */
export function isCutAtEdge(subpaths: readonly Subpath[], side: -1 | 1, growth: Growth): boolean {
  const { axis, length } = growth;
  return subpaths
    .flatMap(getSegments)
    .some(
      (segment) =>
        isParallel(segment, getCrossAxis(axis)) &&
        getPageSide(segment.start[axis], length) === side,
    );
}

/** Returns the intervals of the curves and slanted lines that an uneven offset would distort. */
export function getDetailIntervals(subpaths: readonly Subpath[], growth: Growth): Interval[] {
  return subpaths
    .flatMap(getSegments)
    .filter((segment) => !isParallel(segment, growth.axis) && !crossesEdge(segment, growth))
    .map((segment) => getSegmentInterval(segment, growth.axis))
    .filter((interval) => getLength(interval) > TOLERANCE_PX);
}

/** Moves each point by its offset. A line that leaves the page keeps its slope as it lengthens. */
export function extendOutline(
  subpaths: readonly Subpath[],
  growth: Growth,
  getOffset: GetOffset,
): Subpath[] {
  const { axis, length } = growth;
  return subpaths.map((subpath) => {
    const crossings = getSegments(subpath).filter((segment) => crossesEdge(segment, growth));
    const getCrossOffset = (point: Point) => {
      if (getPageSide(point[axis], length) === 0) return 0;
      const line = crossings.find(({ start, end }) => start === point || end === point);
      if (!line) return 0;
      const otherEnd = (line.start === point ? line.end : line.start)[axis];
      const pivot = getPageSide(otherEnd, length) === 0 ? otherEnd : length / 2;
      return getSlope(line, axis) * (getOffset(point[axis]) - getOffset(pivot));
    };
    const points = subpath.points.map((point) => {
      const offset = createAxisPoint(axis, getOffset(point[axis]), getCrossOffset(point));
      return transformPathPoint(point, createTranslation(offset));
    });
    return { ...subpath, points };
  });
}

/** Moves the points of a border's long subpaths separately, and each of its ornaments as a whole. */
export function stretchBorderOutline(
  subpaths: readonly Subpath[],
  growth: Growth,
  getOffset: GetOffset,
): Subpath[] {
  return subpaths.flatMap((subpath) => {
    const interval = getInterval(getSubpathsBounds([subpath]), growth.axis);
    const isOrnament = getLength(interval) < MAX_ORNAMENT_RATIO * growth.length;
    const getOrnamentOffset = () => getOffset(getMidpoint(interval));
    return extendOutline([subpath], growth, isOrnament ? getOrnamentOffset : getOffset);
  });
}

/** Moves the outline by `offset` and fills the page with copies, mirrored at the ends of `tile`. */
export function repeatOutline(
  subpaths: readonly Subpath[],
  tile: Interval,
  offset: number,
  { axis, length, extraLength }: Growth,
): Subpath[] {
  const tileLength = getLength(tile);
  const { x: scaleX, y: scaleY } = createAxisPoint(axis, -1, 1);
  const mirror = createScale(scaleX, scaleY, createAxisPoint(axis, getMidpoint(tile)));
  const firstIndex = Math.floor(-(tile.start + offset) / tileLength);
  const endIndex = Math.ceil((length + extraLength - tile.start - offset) / tileLength);
  // Mirroring reverses the winding, which would cancel the fill where two copies overlap.
  const mirroredSubpaths = transformSubpaths(subpaths, mirror).map(({ closed, points }) => ({
    closed,
    points: reversePoints(points),
  }));
  return Array.from({ length: endIndex - firstIndex }, (_, copyIndex) => {
    const index = firstIndex + copyIndex;
    // A subpath that lies wholly in the bleed would land on the neighboring copy.
    const isInOwnTile = (subpath: Subpath) => {
      const { start, end } = getInterval(getSubpathsBounds([subpath]), axis);
      return (
        (index === firstIndex || end > tile.start + TOLERANCE_PX) &&
        (index === endIndex - 1 || start < tile.end - TOLERANCE_PX)
      );
    };
    const copy = (index % 2 === 0 ? subpaths : mirroredSubpaths).filter(isInOwnTile);
    return transformSubpaths(
      copy,
      createTranslation(createAxisPoint(axis, offset + index * tileLength)),
    );
  }).flat();
}

function crossesEdge(segment: Segment, { axis, length }: Growth): boolean {
  return reachesEdge(getSegmentInterval(segment, axis), length);
}

function isParallel({ start, end, isStraight }: Segment, axis: Axis): boolean {
  const crossAxis = getCrossAxis(axis);
  return isStraight && Math.abs(end[crossAxis] - start[crossAxis]) <= TOLERANCE_PX;
}

function isLongLine(segment: Segment, { axis, length }: Growth): boolean {
  const lineLength = getLength(getSegmentInterval(segment, axis));
  return segment.isStraight && lineLength >= MIN_LONG_LINE_RATIO * length;
}

function getSlope({ start, end }: Segment, axis: Axis): number {
  const crossAxis = getCrossAxis(axis);
  return (end[crossAxis] - start[crossAxis]) / (end[axis] - start[axis]);
}

function getSegmentInterval({ start, end }: Segment, axis: Axis): Interval {
  return { start: Math.min(start[axis], end[axis]), end: Math.max(start[axis], end[axis]) };
}
