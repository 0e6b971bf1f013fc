import {
  createCornerPoint,
  type PathPoint,
  type PathPointKind,
  type PathSink,
  type Subpath,
} from './path';
import { getDistance, interpolatePoints, ORIGIN, subtractPoints, type Point } from './point';

const COINCIDENT_DISTANCE = 1e-6;
const SMOOTH_MAX_COSINE = -0.9995;
const SYMMETRIC_LENGTH_TOLERANCE = 0.001;

/** Collects drawing commands as editable subpaths. */
export class SubpathBuilder implements PathSink {
  private readonly subpaths: Subpath[] = [];
  private subpath: Subpath = { closed: true, points: [] };
  private currentPoint = createCornerPoint(ORIGIN);

  moveTo(x: number, y: number): void {
    this.currentPoint = createCornerPoint({ x, y });
    this.subpath = { closed: false, points: [this.currentPoint] };
    this.subpaths.push(this.subpath);
  }

  lineTo(x: number, y: number): void {
    this.addSegment(null, null, { x, y });
  }

  quadTo(controlX: number, controlY: number, x: number, y: number): void {
    this.conicTo(controlX, controlY, x, y, 1);
  }

  /** Adds one cubic curve, which is exact for a `weight` of 1 and close for an arc of up to 90°. */
  conicTo(controlX: number, controlY: number, x: number, y: number, weight: number): void {
    const ratio = (4 * weight) / (3 * (1 + weight));
    const control = { x: controlX, y: controlY };
    const end = { x, y };
    this.addSegment(
      interpolatePoints(this.currentPoint, control, ratio),
      interpolatePoints(end, control, ratio),
      end,
    );
  }

  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void {
    this.addSegment({ x: x1, y: y1 }, { x: x2, y: y2 }, { x, y });
  }

  /** Closes the subpath, merging a last point that coincides with the first. */
  close(): void {
    const { points } = this.subpath;
    const firstPoint = points[0];
    if (this.subpath.closed || !firstPoint) return;
    if (points.length > 1 && getDistance(firstPoint, this.currentPoint) < COINCIDENT_DISTANCE) {
      firstPoint.inHandle = this.currentPoint.inHandle;
      firstPoint.kind = inferPointKind(firstPoint);
      points.pop();
    }
    this.subpath.closed = true;
    this.currentPoint = firstPoint;
  }

  /** Returns the subpaths that have at least one segment. */
  getSubpaths(): Subpath[] {
    return this.subpaths.filter(({ points }) => points.length > 1 || points[0]?.outHandle);
  }

  private addSegment(startControl: Point | null, endControl: Point | null, end: Point): void {
    if (this.subpath.closed) this.moveTo(this.currentPoint.x, this.currentPoint.y);
    const startPoint = this.currentPoint;
    startPoint.outHandle = createHandle(startControl, startPoint);
    startPoint.kind = inferPointKind(startPoint);
    this.currentPoint = createCornerPoint(end);
    this.currentPoint.inHandle = createHandle(endControl, end);
    this.subpath.points.push(this.currentPoint);
  }
}

function createHandle(control: Point | null, anchor: Point): Point | null {
  return control && getDistance(control, anchor) >= COINCIDENT_DISTANCE ? control : null;
}

function inferPointKind(point: PathPoint): PathPointKind {
  if (!point.inHandle || !point.outHandle) return 'corner';
  const inVector = subtractPoints(point.inHandle, point);
  const outVector = subtractPoints(point.outHandle, point);
  const inLength = Math.hypot(inVector.x, inVector.y);
  const outLength = Math.hypot(outVector.x, outVector.y);
  const cosine = (inVector.x * outVector.x + inVector.y * outVector.y) / (inLength * outLength);
  if (cosine > SMOOTH_MAX_COSINE) return 'corner';
  return Math.abs(inLength / outLength - 1) < SYMMETRIC_LENGTH_TOLERANCE ? 'symmetric' : 'smooth';
}
