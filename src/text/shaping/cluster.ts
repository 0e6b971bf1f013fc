import { type Artwork } from '../../document/artwork';
import { type Bounds } from '../../geometry/bounds';
import { type FontFace, type PositionedGlyph, type TextDirection } from '../textLayout';

/**
 * The smallest unit that is spaced, reordered, curved or moved to another line: a grapheme or a
 * ligature. Lengths are in em, from the cluster's left edge on the baseline.
 */
export interface Cluster {
  text: string;
  advance: number;
  /** The advance before justification or a list style widens it. */
  shapedAdvance: number;
  /** The Unicode bidi embedding level. Odd levels run right to left. */
  level: number;
  /** Null for an emoji and for a gap. */
  face: FontFace | null;
  glyphs: readonly Omit<PositionedGlyph, 'rotation'>[];
  /** An emoji's artwork, which fills `inkBounds`. */
  artwork: Artwork | null;
  inkBounds: Bounds | null;
  isWhitespace: boolean;
  /** True in a script whose letters connect. */
  isJoined: boolean;
  /** True when no bundled font has the character. */
  isMissing: boolean;
  /** Set before a soft hyphen. It is drawn when the line ends after this cluster. */
  hyphen?: Cluster;
}

export function createGapCluster(advance: number, level: number): Cluster {
  return {
    text: '',
    advance,
    shapedAdvance: advance,
    level,
    face: null,
    glyphs: [],
    artwork: null,
    inkBounds: null,
    isWhitespace: false,
    isJoined: false,
    isMissing: false,
  };
}

export function getDirection(level: number): TextDirection {
  return level % 2 === 0 ? 'ltr' : 'rtl';
}

/** Letter spacing goes only between clusters, and never between connected letters. */
export function getSpacingBetween(
  previous: Cluster | undefined,
  next: Cluster | undefined,
  letterSpacing: number,
): number {
  return !previous || !next || (previous.isJoined && next.isJoined) ? 0 : letterSpacing;
}

export function measureClusters(clusters: readonly Cluster[], letterSpacing: number): number {
  let width = 0;
  let previous: Cluster | undefined;
  for (const cluster of clusters) {
    width += getSpacingBetween(previous, cluster, letterSpacing) + cluster.advance;
    previous = cluster;
  }
  return width;
}
