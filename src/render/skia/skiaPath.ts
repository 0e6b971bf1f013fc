import { type Matrix } from '../../geometry/matrix';
import { writeSubpaths, type PathGeometry } from '../../geometry/path';
import { SubpathBuilder } from '../../geometry/SubpathBuilder';
import { FillType, PathVerb, type Skia, type SkPath } from '../../services/skia';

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

/** Reads commands and not `toSVGString`, which replaces each round join with dozens of curves. */
export function readSkiaPath(path: SkPath): PathGeometry {
  const builder = new SubpathBuilder();
  for (const [verb, x1 = 0, y1 = 0, x2 = 0, y2 = 0, ...otherValues] of path.toCmds()) {
    switch (verb) {
      case PathVerb.Move:
        builder.moveTo(x1, y1);
        break;
      case PathVerb.Line:
        builder.lineTo(x1, y1);
        break;
      case PathVerb.Quad:
        builder.quadTo(x1, y1, x2, y2);
        break;
      case PathVerb.Conic: {
        const [weight = 1] = otherValues;
        builder.conicTo(x1, y1, x2, y2, weight);
        break;
      }
      case PathVerb.Cubic: {
        const [x3 = 0, y3 = 0] = otherValues;
        builder.cubicTo(x1, y1, x2, y2, x3, y3);
        break;
      }
      default:
        builder.close();
    }
  }
  const fillRule = path.getFillType() === FillType.EvenOdd ? 'evenodd' : 'nonzero';
  return { subpaths: builder.getSubpaths(), fillRule };
}
