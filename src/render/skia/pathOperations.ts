import { type PathGeometry } from '../../geometry/path';
import { parsePathData } from '../../geometry/pathData';
import { FillType, PathOp, type Skia, type SkPath } from '../../services/skia';
import { MITER_LIMIT, type DisplayStroke } from '../displayList';
import { SKIA_LINE_CAPS, SKIA_LINE_JOINS } from './skiaPaint';
import { createSkiaPath } from './skiaPath';

const SKIA_PATH_OPERATIONS = {
  union: PathOp.Union,
  subtract: PathOp.Difference,
  intersect: PathOp.Intersect,
  exclude: PathOp.XOR,
};

export type BooleanOperation = keyof typeof SKIA_PATH_OPERATIONS;

/** Skia could not compute the result, which happens with some nearly coincident curves. */
export class PathOperationError extends Error {
  override name = 'PathOperationError';
}

export function combineGeometries(
  skia: Skia,
  first: PathGeometry,
  second: PathGeometry,
  operation: BooleanOperation,
): PathGeometry {
  const firstPath = createSkiaPath(skia, first);
  const secondPath = createSkiaPath(skia, second);
  const result = skia.Path.MakeFromOp(firstPath, secondPath, SKIA_PATH_OPERATIONS[operation]);
  firstPath.dispose();
  secondPath.dispose();
  if (!result) throw new PathOperationError(`path operation ${operation} failed`);
  return readAndDisposePath(result);
}

/** Returns the area that a continuous stroke along `geometry` covers. */
export function getStrokeGeometry(
  skia: Skia,
  geometry: PathGeometry,
  { width, lineCap, lineJoin }: Pick<DisplayStroke, 'width' | 'lineCap' | 'lineJoin'>,
): PathGeometry {
  const path = createSkiaPath(skia, geometry);
  const result = skia.Path.Stroke(path, {
    width,
    cap: SKIA_LINE_CAPS[lineCap],
    join: SKIA_LINE_JOINS[lineJoin],
    miter_limit: MITER_LIMIT,
  });
  path.dispose();
  if (!result) throw new PathOperationError(`stroking with width ${width} failed`);
  return readAndDisposePath(result);
}

function readAndDisposePath(path: SkPath): PathGeometry {
  const subpaths = parsePathData(path.toSVGString());
  const fillRule = path.getFillType() === FillType.EvenOdd ? 'evenodd' : 'nonzero';
  path.dispose();
  return { subpaths, fillRule };
}
