import createBidi from 'bidi-js';

import { type Cluster } from './cluster';

const bidi = createBidi();

/** The right-to-left blocks and controls. Text without them skips the bidi algorithm. */
const RTL_PATTERN =
  /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;

export interface BidiLevels {
  /** The level of the paragraph, from its first strong character. */
  baseLevel: number;
  /** One level for each UTF-16 code unit, or null when all are 0. */
  levels: Uint8Array | null;
}

export function getBidiLevels(paragraph: string): BidiLevels {
  if (!RTL_PATTERN.test(paragraph)) return { baseLevel: 0, levels: null };
  const { levels, paragraphs } = bidi.getEmbeddingLevels(paragraph);
  return { baseLevel: paragraphs[0]?.level ?? 0, levels };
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
