import { type PathGeometry } from '../../geometry/path';
import { PathOp, type Skia, type SkPath } from '../../services/skia';
import { MITER_LIMIT, type DisplayStroke } from '../displayList';
import { SKIA_LINE_CAPS, SKIA_LINE_JOINS } from './skiaPaint';
import { createSkiaPath, readSkiaPath } from './skiaPath';

const SKIA_PATH_OPERATIONS = {
  union: PathOp.Union,
  subtract: PathOp.Difference,
  intersect: PathOp.Intersect,
  exclude: PathOp.XOR,
};

const EMPTY_GEOMETRY: PathGeometry = { subpaths: [], fillRule: 'nonzero' };

export type BooleanOperation = keyof typeof SKIA_PATH_OPERATIONS;

/** Skia could not compute the result, which happens with some nearly coincident curves. */
export class PathOperationError extends Error {
  override name = 'PathOperationError';
}

/** `subtract` removes every later geometry from the first. No geometries give an empty result. */
export function combineGeometries(
  skia: Skia,
  geometries: readonly PathGeometry[],
  operation: BooleanOperation,
): PathGeometry {
  return readAndDisposePath(createCombinedPath(skia, geometries, operation));
}

/** Combines halves, because adding one geometry at a time takes quadratic time. */
function createCombinedPath(
  skia: Skia,
  geometries: readonly PathGeometry[],
  operation: BooleanOperation,
): SkPath {
  if (geometries.length <= 1) return createSkiaPath(skia, geometries[0] ?? EMPTY_GEOMETRY);

  const splitIndex = operation === 'subtract' ? 1 : Math.floor(geometries.length / 2);
  const innerOperation = operation === 'subtract' ? 'union' : operation;
  const firstPath = createCombinedPath(skia, geometries.slice(0, splitIndex), innerOperation);
  try {
    const secondPath = createCombinedPath(skia, geometries.slice(splitIndex), innerOperation);
    const result = skia.Path.MakeFromOp(firstPath, secondPath, SKIA_PATH_OPERATIONS[operation]);
    secondPath.dispose();
    if (!result) throw new PathOperationError(`path operation ${operation} failed`);
    return result;
  } finally {
    firstPath.dispose();
  }
}

/** Returns the area that a stroke along `geometry` covers. */
export function getStrokeGeometry(
  skia: Skia,
  geometry: PathGeometry,
  { width, lineCap, lineJoin, dashLengths }: DisplayStroke,
): PathGeometry {
  const path = createSkiaPath(skia, geometry);
  const dashedPath = dashLengths && skia.Path.Dash(path, ...dashLengths, 0);
  const result = skia.Path.Stroke(dashedPath ?? path, {
    width,
    cap: SKIA_LINE_CAPS[lineCap],
    join: SKIA_LINE_JOINS[lineJoin],
    miter_limit: MITER_LIMIT,
  });
  dashedPath?.dispose();
  path.dispose();
  if (!result) throw new PathOperationError(`stroking with width ${width} failed`);
  return readAndDisposePath(result);
}

function readAndDisposePath(path: SkPath): PathGeometry {
  const geometry = readSkiaPath(path);
  path.dispose();
  return geometry;
}
