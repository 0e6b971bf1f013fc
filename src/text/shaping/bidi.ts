import createBidi from 'bidi-js';

import { type Cluster } from './cluster';

const bidi = createBidi();

/** The right-to-left blocks and controls. Text without them skips the bidi algorithm. */
const RTL_PATTERN =
  /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;

/** Two BMP characters for each strong bidi class. */
const STRONG_SUBSTITUTES: Record<string, string> = {
  L: 'aa',
  R: '\u05D0\u05D0',
  AL: '\u0627\u0627',
};
const NEUTRAL_SUBSTITUTE = '!!';

export interface BidiLevels {
  /** The level of the paragraph, from its first strong character. */
  baseLevel: number;
  /** One level for each UTF-16 code unit, or null when all are 0. */
  levels: Uint8Array | null;
}

export function getBidiLevels(paragraph: string): BidiLevels {
  if (!RTL_PATTERN.test(paragraph)) return { baseLevel: 0, levels: null };
  const { levels, paragraphs } = bidi.getEmbeddingLevels(replaceSurrogatePairs(paragraph));
  return { baseLevel: paragraphs[0]?.level ?? 0, levels };
}

/** bidi-js classifies UTF-16 code units, so it would take an emoji for left-to-right text. */
function replaceSurrogatePairs(text: string): string {
  return text.replace(
    /[\u{10000}-\u{10FFFF}]/gu,
    (character) => STRONG_SUBSTITUTES[bidi.getBidiCharTypeName(character)] ?? NEUTRAL_SUBSTITUTE,
  );
}

/** Swaps characters such as parentheses, which face the other way in right-to-left text. */
export function mirrorCharacters(text: string): string {
  return Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join(
    '',
  );
}

/** Converts one line from logical to visual order by rule L2 of the Unicode bidi algorithm. */
export function reorderClusters(clusters: readonly Cluster[], level = 0): readonly Cluster[] {
  if (level === 0 && clusters.every((cluster) => cluster.level === 0)) return clusters;
  const sequences: (readonly Cluster[])[] = [];
  let embeddedClusters: Cluster[] = [];
  const closeEmbedding = () => {
    if (embeddedClusters.length > 0) sequences.push(reorderClusters(embeddedClusters, level + 1));
    embeddedClusters = [];
  };
  for (const cluster of clusters) {
    if (cluster.level > level) {
      embeddedClusters.push(cluster);
    } else {
      closeEmbedding();
      sequences.push([cluster]);
    }
  }
  closeEmbedding();
  return (level % 2 === 0 ? sequences : sequences.reverse()).flat();
}
