import { LIMITS } from '../../document/limits';
import { type Subpath } from '../../geometry/path';
import { type Skia, type SkPath } from '../../services/skia';
import { getGlyphMatrix } from '../../text/glyphOutlines';
import { type GlyphRun } from '../../text/textLayout';
import { convertToSkiaMatrix, createSkiaPath } from './skiaPath';

/** Holds the longest text, in about 20 MB of path data. */
const MAX_CACHED_RUN_GLYPH_COUNT = 1.25 * LIMITS.textLength;

// Building a path from JavaScript takes one native call for each segment. With these caches a new
// run takes a few calls for each glyph, and a run that a keystroke left unchanged takes none.

/** A glyph's path lives as long as its font face. */
const pathsByOutline = new WeakMap<Subpath[], SkPath>();
const pathsByRun = new Map<GlyphRun, SkPath>();
let cachedRunGlyphCount = 0;

/** The cache owns the path, and may dispose it during the next call. */
export function getGlyphRunPath(skia: Skia, run: GlyphRun): SkPath {
  const cachedPath = pathsByRun.get(run);
  if (cachedPath) return cachedPath;
  if (cachedRunGlyphCount + run.glyphs.length > MAX_CACHED_RUN_GLYPH_COUNT) disposeGlyphRunPaths();
  const path = buildRunPath(skia, run);
  pathsByRun.set(run, path);
  cachedRunGlyphCount += run.glyphs.length;
  return path;
}

/** The caller disposes the path. */
export function combineGlyphRunPaths(skia: Skia, runs: readonly GlyphRun[]): SkPath {
  const builder = skia.PathBuilder.Make();
  for (const run of runs) builder.addPath(getGlyphRunPath(skia, run));
  const path = builder.detach();
  builder.dispose();
  return path;
}

export function disposeGlyphRunPaths(): void {
  for (const path of pathsByRun.values()) path.dispose();
  pathsByRun.clear();
  cachedRunGlyphCount = 0;
}

function buildRunPath(skia: Skia, { face, size, glyphs }: GlyphRun): SkPath {
  const builder = skia.PathBuilder.Make();
  const matrix = skia.Matrix();
  for (const glyph of glyphs) {
    const outline = face.getGlyphOutline(glyph.glyphId);
    if (outline.length === 0) continue;
    matrix.identity();
    matrix.concat(convertToSkiaMatrix(getGlyphMatrix(glyph, size)));
    builder.addPath(getOutlinePath(skia, outline), matrix);
  }
  const path = builder.detach();
  matrix.dispose();
  builder.dispose();
  return path;
}

function getOutlinePath(skia: Skia, outline: Subpath[]): SkPath {
  const cachedPath = pathsByOutline.get(outline);
  if (cachedPath) return cachedPath;
  const path = createSkiaPath(skia, { subpaths: outline, fillRule: 'nonzero' });
  pathsByOutline.set(outline, path);
  return path;
}
