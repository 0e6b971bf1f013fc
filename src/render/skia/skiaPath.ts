import { type Matrix } from '../../geometry/matrix';
import { writeSubpaths, type PathGeometry } from '../../geometry/path';
import { FillType, type Skia, type SkPath } from '../../services/skia';

/** The caller disposes the path. */
export function createSkiaPath(skia: Skia, { subpaths, fillRule }: PathGeometry): SkPath {
  const builder = skia.PathBuilder.Make();
  if (fillRule === 'evenodd') builder.setFillType(FillType.EvenOdd);
  writeSubpaths(subpaths, builder);
  const path = builder.build();
  builder.dispose();
  return path;
}

/** Returns the row-major 3 × 3 form that Skia accepts. */
export function convertToSkiaMatrix({ a, b, c, d, e, f }: Matrix): number[] {
  return [a, c, e, b, d, f, 0, 0, 1];
}
