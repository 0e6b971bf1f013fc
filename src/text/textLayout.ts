import { type Artwork } from '../document/artwork';
import { type TextProps } from '../document/textProps';
import { type Bounds } from '../geometry/bounds';
import { type Matrix } from '../geometry/matrix';
import { type Subpath } from '../geometry/path';

export type TextDirection = 'ltr' | 'rtl';

/** One loaded font file. */
export interface FontFace {
  /** Unique among the bundled faces. */
  id: string;
  familyName: string;
  weight: number;
  italic: boolean;
  bytes: Uint8Array;
  /** Returns the outline at a size of 1, with the origin on the baseline and y pointing down. */
  getGlyphOutline(glyphId: number): Subpath[];
}

export interface PositionedGlyph {
  glyphId: number;
  /** The glyph origin in the node's local space. */
  x: number;
  y: number;
  /** Degrees clockwise about the glyph origin. It is 0 unless the text is curved. */
  rotation: number;
  /** The characters that the glyph stands for. */
  text: string;
}

/** A grapheme or a ligature, positioned by its left edge on the baseline. */
export interface RunCluster extends Omit<PositionedGlyph, 'glyphId'> {
  /** The advance that the font gives it, in px, without any added spacing. */
  width: number;
}

/** Glyphs of one face on one line, in visual order. */
export interface GlyphRun {
  face: FontFace;
  size: number;
  /** The characters of the run in logical order. */
  text: string;
  direction: TextDirection;
  glyphs: PositionedGlyph[];
  /** For an output that positions characters instead of glyphs. */
  clusters: RunCluster[];
}

export interface InlineEmoji {
  artwork: Artwork;
  /** The side of the emoji's square in px. */
  size: number;
  /** Moves and rotates that square into the node's local space. */
  matrix: Matrix;
}

/** All coordinates are in the text node's local space. */
export interface TextLayout {
  /** The box that is selected, aligned and spanned by a gradient. */
  bounds: Bounds;
  /** Contains every glyph and emoji, without the outline. */
  inkBounds: Bounds;
  runs: GlyphRun[];
  emoji: InlineEmoji[];
  lineCount: number;
  /** The size after shrinking to fit. */
  drawnSize: number;
  /** Characters that no bundled font has. Each is drawn as a box glyph. */
  missingCharacters: string[];
  /** False while a font or emoji that the text needs is not loaded. */
  isComplete: boolean;
}

export interface TextEngine {
  /** Loads the fonts and emoji that `texts` use, and no others. */
  loadTexts(texts: readonly TextProps[]): Promise<void>;
  /** Lays out with what is loaded. A complete layout is cached by the identity of `text`. */
  layoutText(text: TextProps): TextLayout;
}
