import { type Matrix } from '../geometry/matrix';
import { transformSubpaths, type Subpath } from '../geometry/path';
import { convertToRadians } from '../geometry/scalar';
import { type GlyphRun, type PositionedGlyph } from './textLayout';

const outlinesByRun = new WeakMap<GlyphRun, Subpath[]>();

/** Returns the matrix from a glyph outline to the text node's local space. */
export function getGlyphMatrix(
  { x, y, rotation }: Pick<PositionedGlyph, 'x' | 'y' | 'rotation'>,
  size: number,
): Matrix {
  if (rotation === 0) return { a: size, b: 0, c: 0, d: size, e: x, f: y };
  const cosine = size * Math.cos(convertToRadians(rotation));
  const sine = size * Math.sin(convertToRadians(rotation));
  return { a: cosine, b: sine, c: -sine, d: cosine, e: x, f: y };
}

/** Returns the outlines in the text node's local space, to be filled with the nonzero rule. */
export function getGlyphRunOutline(run: GlyphRun): Subpath[] {
  const outline =
    outlinesByRun.get(run) ??
    run.glyphs.flatMap((glyph) =>
      transformSubpaths(run.face.getGlyphOutline(glyph.glyphId), getGlyphMatrix(glyph, run.size)),
    );
  outlinesByRun.set(run, outline);
  return outline;
}
