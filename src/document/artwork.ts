import { z } from 'zod';

import { FILL_RULES, PATH_POINT_KINDS, type Subpath } from '../geometry/path';
import { paintSchema } from './paint';

const pathPointKinds = new Set<unknown>(PATH_POINT_KINDS);

/**
 * A traced photo has tens of thousands of points. Nested object schemas would copy each of them,
 * which takes seconds without a JIT, so this predicate checks them in place.
 */
export const subpathsSchema = z.custom<Subpath[]>(
  (value) => Array.isArray(value) && value.every(isSubpath),
  'subpaths must be an array of { closed, points } with finite coordinates',
);

export const pathGeometrySchema = z.object({
  subpaths: subpathsSchema,
  fillRule: z.enum(FILL_RULES),
});

const artworkLayerSchema = pathGeometrySchema.extend({ fill: paintSchema });

/** Filled paths, back to front, in a view box of `width` by `height`. */
export const artworkSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  layers: z.array(artworkLayerSchema),
});

export type ArtworkLayer = z.infer<typeof artworkLayerSchema>;
export type Artwork = z.infer<typeof artworkSchema>;

function isSubpath(value: unknown): boolean {
  return (
    isRecord(value) &&
    typeof value.closed === 'boolean' &&
    Array.isArray(value.points) &&
    value.points.every(isPathPoint)
  );
}

function isPathPoint(value: unknown): boolean {
  return (
    hasCoordinates(value) &&
    (value.inHandle === null || hasCoordinates(value.inHandle)) &&
    (value.outHandle === null || hasCoordinates(value.outHandle)) &&
    pathPointKinds.has(value.kind)
  );
}

function hasCoordinates(value: unknown): value is Record<string, unknown> {
  return isRecord(value) && Number.isFinite(value.x) && Number.isFinite(value.y);
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
