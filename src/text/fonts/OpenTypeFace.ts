import { create, type Font, type Glyph } from 'fontkit';

import { type Bounds } from '../../geometry/bounds';
import { type Subpath } from '../../geometry/path';
import { SubpathBuilder } from '../../geometry/SubpathBuilder';
import { type FontFace, type TextDirection } from '../textLayout';
import { type FaceDescriptor } from './fontCatalog';

/** Lengths are in em, with y pointing down. */
export interface ShapedGlyph {
  glyphId: number;
  text: string;
  advance: number;
  offsetX: number;
  offsetY: number;
  /** Relative to the glyph origin. Null when the glyph has no outline. */
  inkBounds: Bounds | null;
}

/** A parsed font file. All of its measurements are in em. */
export class OpenTypeFace implements FontFace {
  readonly id: string;
  readonly familyName: string;
  readonly weight: number;
  readonly italic: boolean;
  /** The distance from the middle of the ascent-to-descent box down to the baseline. */
  readonly baselineOffset: number;
  private readonly font: Font;
  private readonly emPerUnit: number;
  private readonly outlinesByGlyphId = new Map<number, Subpath[]>();

  constructor(
    descriptor: FaceDescriptor,
    readonly bytes: Uint8Array,
  ) {
    const font = create(bytes);
    if ('fonts' in font) throw new TypeError(`${descriptor.assetPath} must hold a single font`);
    this.id = descriptor.id;
    this.familyName = descriptor.familyName;
    this.weight = descriptor.weight;
    this.italic = descriptor.italic;
    this.font = font;
    this.emPerUnit = 1 / font.unitsPerEm;
    this.baselineOffset = ((font.ascent + font.descent) / 2) * this.emPerUnit;
  }

  hasCharacter(character: string): boolean {
    return this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  /** Returns the glyphs of single-script `text` from left to right. */
  shapeText(text: string, direction: TextDirection, hasLigatures: boolean): ShapedGlyph[] {
    const features = hasLigatures ? [] : { liga: false, clig: false };
    const { glyphs, positions } = this.font.layout(text, features, null, null, direction);
    return glyphs.map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      return {
        glyphId: glyph.id,
        text: String.fromCodePoint(...glyph.codePoints),
        advance: xAdvance * this.emPerUnit,
        offsetX: xOffset * this.emPerUnit,
        offsetY: -yOffset * this.emPerUnit,
        inkBounds: this.getInkBounds(glyph),
      };
    });
  }

  getGlyphOutline(glyphId: number): Subpath[] {
    const cachedOutline = this.outlinesByGlyphId.get(glyphId);
    if (cachedOutline) return cachedOutline;
    const builder = new SubpathBuilder();
    const path = this.font.getGlyph(glyphId).path.scale(this.emPerUnit, -this.emPerUnit);
    path.toFunction()({
      moveTo: builder.moveTo.bind(builder),
      lineTo: builder.lineTo.bind(builder),
      quadraticCurveTo: builder.quadTo.bind(builder),
      bezierCurveTo: builder.cubicTo.bind(builder),
      closePath: builder.close.bind(builder),
    });
    const outline = builder.getSubpaths();
    this.outlinesByGlyphId.set(glyphId, outline);
    return outline;
  }

  private getInkBounds({ cbox }: Glyph): Bounds | null {
    if (cbox.maxX <= cbox.minX) return null;
    return {
      x: cbox.minX * this.emPerUnit,
      y: -cbox.maxY * this.emPerUnit,
      width: cbox.width * this.emPerUnit,
      height: cbox.height * this.emPerUnit,
    };
  }
}
