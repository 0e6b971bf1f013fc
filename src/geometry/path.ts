import { transformPoint, type Matrix } from './matrix';
import { type Point } from './point';

export const PATH_POINT_KINDS = ['corner', 'smooth', 'symmetric'] as const;
export type PathPointKind = (typeof PATH_POINT_KINDS)[number];

export const FILL_RULES = ['nonzero', 'evenodd'] as const;
export type FillRule = (typeof FILL_RULES)[number];

/** An on-curve point. Its handles are positions in the same space, not offsets. */
export interface PathPoint extends Point {
  inHandle: Point | null;
  outHandle: Point | null;
  kind: PathPointKind;
}

export interface Subpath {
  closed: boolean;
  points: PathPoint[];
}

export interface PathGeometry {
  subpaths: Subpath[];
  fillRule: FillRule;
}

/** A cubic Bézier curve. In a straight segment the controls equal the end points. */
export interface Segment {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
  isStraight: boolean;
}

/** Receives drawing commands. Skia's path builder has these methods. */
export interface PathSink {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): unknown;
  close(): unknown;
}

export function createCornerPoint({ x, y }: Point): PathPoint {
  return { x, y, inHandle: null, outHandle: null, kind: 'corner' };
}

export function createSegment(start: PathPoint, end: PathPoint): Segment {
  return {
    start,
    startControl: start.outHandle ?? start,
    endControl: end.inHandle ?? end,
    end,
    isStraight: start.outHandle === null && end.inHandle === null,
  };
}

/** Segment `index` starts at point `index`. A closed subpath includes its closing segment. */
export function getSegments({ closed, points }: Subpath): Segment[] {
  const segments: Segment[] = [];
  points.forEach((point, index) => {
    const nextPoint = points[index + 1] ?? (closed ? points[0] : undefined);
    if (nextPoint) segments.push(createSegment(point, nextPoint));
  });
  return segments;
}

export function writeSubpaths(subpaths: readonly Subpath[], sink: PathSink): void {
  for (const { closed, points } of subpaths) {
    const firstPoint = points[0];
    if (!firstPoint) continue;
    sink.moveTo(firstPoint.x, firstPoint.y);
    let previousPoint = firstPoint;
    for (const point of points.slice(1)) {
      writeSegment(previousPoint, point, sink);
      previousPoint = point;
    }
    if (!closed) continue;
    if (previousPoint.outHandle || firstPoint.inHandle) {
      writeSegment(previousPoint, firstPoint, sink);
    }
    sink.close();
  }
}

function writeSegment(start: PathPoint, end: PathPoint, sink: PathSink): void {
  if (!start.outHandle && !end.inHandle) {
    sink.lineTo(end.x, end.y);
    return;
  }
  const startControl = start.outHandle ?? start;
  const endControl = end.inHandle ?? end;
  sink.cubicTo(startControl.x, startControl.y, endControl.x, endControl.y, end.x, end.y);
}

export function transformPathPoint(point: PathPoint, matrix: Matrix): PathPoint {
  const { x, y } = transformPoint(point, matrix);
  return {
    x,
    y,
    inHandle: point.inHandle && transformPoint(point.inHandle, matrix),
    outHandle: point.outHandle && transformPoint(point.outHandle, matrix),
    kind: point.kind,
  };
}

export function transformSubpaths(subpaths: readonly Subpath[], matrix: Matrix): Subpath[] {
  return subpaths.map(({ closed, points }) => ({
    closed,
    points: points.map((point) => transformPathPoint(point, matrix)),
  }));
}
