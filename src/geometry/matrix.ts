import { ORIGIN, type Point } from './point';
import { convertToRadians } from './scalar';

/** An affine matrix in SVG order: x' = a·x + c·y + e and y' = b·x + d·y + f. */
export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

export const IDENTITY_MATRIX: Matrix = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

/** Returns the matrix that applies `inner` first and `outer` second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return {
    a: outer.a * inner.a + outer.c * inner.b,
    b: outer.b * inner.a + outer.d * inner.b,
    c: outer.a * inner.c + outer.c * inner.d,
    d: outer.b * inner.c + outer.d * inner.d,
    e: outer.a * inner.e + outer.c * inner.f + outer.e,
    f: outer.b * inner.e + outer.d * inner.f + outer.f,
  };
}

export function getDeterminant(matrix: Matrix): number {
  return matrix.a * matrix.d - matrix.b * matrix.c;
}

export function invertMatrix(matrix: Matrix): Matrix {
  const determinant = getDeterminant(matrix);
  if (determinant === 0) {
    throw new RangeError(`matrix must be invertible, received ${JSON.stringify(matrix)}`);
  }
  const { a, b, c, d, e, f } = matrix;
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant,
  };
}

export function createTranslation(offset: Point): Matrix {
  return { a: 1, b: 0, c: 0, d: 1, e: offset.x, f: offset.y };
}

export function createScale(scaleX: number, scaleY: number, pivot: Point = ORIGIN): Matrix {
  return { a: scaleX, b: 0, c: 0, d: scaleY, e: pivot.x * (1 - scaleX), f: pivot.y * (1 - scaleY) };
}

/** Positive `degrees` turn clockwise, because the y axis points down. */
export function createRotation(degrees: number, pivot: Point = ORIGIN): Matrix {
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return {
    a: cosine,
    b: sine,
    c: -sine,
    d: cosine,
    e: pivot.x - cosine * pivot.x + sine * pivot.y,
    f: pivot.y - sine * pivot.x - cosine * pivot.y,
  };
}

export function transformPoint(point: Point, matrix: Matrix): Point {
  return {
    x: matrix.a * point.x + matrix.c * point.y + matrix.e,
    y: matrix.b * point.x + matrix.d * point.y + matrix.f,
  };
}

/** Applies `matrix` without its translation. */
export function transformVector(vector: Point, matrix: Matrix): Point {
  return {
    x: matrix.a * vector.x + matrix.c * vector.y,
    y: matrix.b * vector.x + matrix.d * vector.y,
  };
}
