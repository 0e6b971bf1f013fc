import { z } from 'zod';

import { getDeterminant, transformPoint, type Matrix } from '../geometry/matrix';
import { type Point } from '../geometry/point';
import {
  convertToDegrees,
  convertToRadians,
  normalizeDegrees,
  roundNumber,
} from '../geometry/scalar';

const ROTATION_DECIMAL_COUNT = 9;

/**
 * Maps local space to the parent's space: flip, rotate clockwise by `rotation` degrees about the
 * local origin, then translate. A scale is -1 for a flipped axis and otherwise 1. Resizing changes
 * a node's own dimensions instead, so a length is the same in every space and nothing can skew.
 */
export const transformSchema = z.object({
  x: z.number(),
  y: z.number(),
  rotation: z.number(),
  scaleX: z.literal([1, -1]),
  scaleY: z.literal([1, -1]),
});

export type Transform = z.infer<typeof transformSchema>;

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, rotation: 0, scaleX: 1, scaleY: 1 };

export function convertToMatrix({ x, y, rotation, scaleX, scaleY }: Transform): Matrix {
  if (rotation === 0) return { a: scaleX, b: 0, c: 0, d: scaleY, e: x, f: y };
  const cosine = Math.cos(convertToRadians(rotation));
  const sine = Math.sin(convertToRadians(rotation));
  return {
    a: cosine * scaleX,
    b: sine * scaleX,
    c: -sine * scaleY,
    d: cosine * scaleY,
    e: x,
    f: y,
  };
}

/**
 * Decomposes a matrix without skew and discards the magnitude of its scale. Every such matrix has
 * two decompositions, 180° apart; `scaleX` selects one.
 */
export function convertToTransform(matrix: Matrix, scaleX: Transform['scaleX']): Transform {
  const degrees = convertToDegrees(Math.atan2(matrix.b * scaleX, matrix.a * scaleX));
  return {
    x: matrix.e,
    y: matrix.f,
    rotation: roundNumber(normalizeDegrees(degrees), ROTATION_DECIMAL_COUNT) % 360,
    scaleX,
    scaleY: getDeterminant(matrix) * scaleX < 0 ? -1 : 1,
  };
}

/** Returns `transform` with its origin moved to `localPoint`. */
export function moveOrigin(transform: Transform, localPoint: Point): Transform {
  return { ...transform, ...transformPoint(localPoint, convertToMatrix(transform)) };
}
