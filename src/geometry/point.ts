export interface Point {
  x: number;
  y: number;
}

export type Axis = keyof Point;

export const ORIGIN: Point = { x: 0, y: 0 };

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}
