import { type CanvasKit, type Path } from 'canvaskit-wasm';

import { type PathGeometry, type Subpath } from '../../src/geometry/path';
import { formatPathData, parsePathData } from '../../src/geometry/pathData';

const DECIMAL_COUNT = 4;

/** Returns the area that a stroke covers. Every stroke in the Twemoji set has round caps. */
export function outlineStroke(
  canvasKit: CanvasKit,
  subpaths: Subpath[],
  width: number,
): PathGeometry {
  const path = createPath(canvasKit, { subpaths, fillRule: 'nonzero' });
  const outline = path.makeStroked({ width, cap: canvasKit.StrokeCap.Round, precision: 10 });
  path.delete();
  return consumePath(canvasKit, outline);
}

export function clipGeometry(
  canvasKit: CanvasKit,
  geometry: PathGeometry,
  clip: Subpath[],
): PathGeometry {
  const path = createPath(canvasKit, geometry);
  const clipPath = createPath(canvasKit, { subpaths: clip, fillRule: 'nonzero' });
  const intersection = canvasKit.Path.MakeFromOp(path, clipPath, canvasKit.PathOp.Intersect);
  path.delete();
  clipPath.delete();
  return consumePath(canvasKit, intersection);
}

function createPath(canvasKit: CanvasKit, { subpaths, fillRule }: PathGeometry): Path {
  const pathData = formatPathData(subpaths, DECIMAL_COUNT);
  const path = canvasKit.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData must be valid SVG path data, received ${pathData}`);
  if (fillRule === 'evenodd') path.setFillType(canvasKit.FillType.EvenOdd);
  return path;
}

/** Reads the result of a path operation and deletes it. */
function consumePath(canvasKit: CanvasKit, path: Path | null): PathGeometry {
  if (!path) throw new Error('The CanvasKit path operation returned null');
  const fillRule = path.getFillType() === canvasKit.FillType.EvenOdd ? 'evenodd' : 'nonzero';
  const subpaths = parsePathData(path.toSVGString());
  path.delete();
  return { subpaths, fillRule };
}
