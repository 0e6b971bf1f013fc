import { expandBounds, transformBounds, type Bounds } from '../../geometry/bounds';
import { createScale, invertMatrix, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import { transformSubpaths, writeSubpaths, type Subpath } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { PathOp, type Skia, type SkPath } from '../../services/skia';
import { getGlyphMatrix } from '../../text/glyphOutlines';
import { TextCache } from '../../text/TextCache';
import { type GlyphRun } from '../../text/textLayout';
import { readSkiaPath } from './skiaPath';

/** Skia's path operations have absolute tolerances, so they always run at this font size. */
const UNION_SIZE_PX = 1000;
/** The keys of about 1,000 glyphs. */
const UNION_CACHE_LENGTH = 40_000;

interface GlyphShape {
  /** Identifies the face and the glyph. */
  id: string;
  outline: Subpath[];
  matrix: Matrix;
  /** Slightly enlarged, so that those of abutting glyphs overlap. */
  bounds: Bounds;
}

const boundsByOutline = new WeakMap<Subpath[], Bounds>();
const unionCache = new TextCache<Subpath[]>(UNION_CACHE_LENGTH);

/** Returns the area that the glyphs cover, as subpaths that never cross, for the even-odd rule. */
export function uniteGlyphRuns(skia: Skia, runs: readonly GlyphRun[]): Subpath[] {
  // A union takes quadratic time, so each set of glyphs that may touch is united on its own.
  return partitionShapes(runs.flatMap(listGlyphShapes), 'y', 'height')
    .flatMap((row) => partitionShapes(row, 'x', 'width'))
    .flatMap((shapes) => uniteShapes(skia, shapes));
}

function listGlyphShapes({ face, size, glyphs }: GlyphRun): GlyphShape[] {
  return glyphs.flatMap((glyph) => {
    const outline = face.getGlyphOutline(glyph.glyphId);
    if (outline.length === 0) return [];
    const outlineBounds = boundsByOutline.get(outline) ?? getSubpathsBounds(outline);
    boundsByOutline.set(outline, outlineBounds);
    const matrix = getGlyphMatrix(glyph, size);
    const bounds = expandBounds(transformBounds(outlineBounds, matrix), size / UNION_SIZE_PX);
    return { id: `${face.id} ${glyph.glyphId}`, outline, matrix, bounds };
  });
}

/** Splits the shapes at every gap between their bounds along one axis. */
function partitionShapes(
  shapes: readonly GlyphShape[],
  axis: 'x' | 'y',
  dimension: 'width' | 'height',
): GlyphShape[][] {
  const partitions: GlyphShape[][] = [];
  let end = -Infinity;
  for (const shape of [...shapes].sort(
    (first, second) => first.bounds[axis] - second.bounds[axis],
  )) {
    if (shape.bounds[axis] > end) partitions.push([]);
    partitions.at(-1)?.push(shape);
    end = Math.max(end, shape.bounds[axis] + shape.bounds[dimension]);
  }
  return partitions;
}

function uniteShapes(skia: Skia, shapes: readonly GlyphShape[]): Subpath[] {
  const [firstShape] = shapes;
  if (!firstShape) return [];
  const emScale = createScale(1 / UNION_SIZE_PX, 1 / UNION_SIZE_PX);
  const unionToLocal = multiplyMatrices(firstShape.matrix, emScale);
  const localToUnion = invertMatrix(unionToLocal);
  const relativeShapes = shapes.map((shape) => ({
    ...shape,
    matrix: multiplyMatrices(localToUnion, shape.matrix),
  }));
  const key = relativeShapes.map(getShapeKey).join();
  const union = unionCache.get(key) ?? computeUnion(skia, relativeShapes);
  unionCache.set(key, union);
  return transformSubpaths(union, unionToLocal);
}

function getShapeKey({ id, matrix: { a, b, e, f } }: GlyphShape): string {
  return `${id} ${[a, b, e, f].map(Math.round).join()}`;
}

/** Returns the outlines as they are when Skia cannot unite them. */
function computeUnion(skia: Skia, shapes: readonly GlyphShape[]): Subpath[] {
  const subpaths = shapes.flatMap(({ outline, matrix }) => transformSubpaths(outline, matrix));
  const path = createQuadraticPath(skia, subpaths);
  const emptyPath = createQuadraticPath(skia, []);
  const unionPath = skia.Path.MakeFromOp(path, emptyPath, PathOp.Union);
  const union = unionPath ? readSkiaPath(unionPath).subpaths : subpaths;
  unionPath?.dispose();
  emptyPath.dispose();
  path.dispose();
  return union;
}

/**
 * Restores the quadratic curves and the half-unit grid of a TrueType outline. With cubic curves or
 * nearly coincident edges, Skia's union drops parts of some joined letters.
 */
function createQuadraticPath(skia: Skia, subpaths: readonly Subpath[]): SkPath {
  const builder = skia.PathBuilder.Make();
  const snapToGrid = (coordinate: number) => Math.round(coordinate * 2) / 2;
  writeSubpaths(subpaths, {
    moveTo: (x, y) => builder.moveTo(snapToGrid(x), snapToGrid(y)),
    lineTo: (x, y) => builder.lineTo(snapToGrid(x), snapToGrid(y)),
    cubicTo: (_x1, _y1, x2, y2, x, y) =>
      builder.quadTo(
        snapToGrid(x + 1.5 * (x2 - x)),
        snapToGrid(y + 1.5 * (y2 - y)),
        snapToGrid(x),
        snapToGrid(y),
      ),
    close: () => builder.close(),
  });
  const path = builder.detach();
  builder.dispose();
  return path;
}
