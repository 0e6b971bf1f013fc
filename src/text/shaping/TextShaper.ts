import { LineBreaker } from 'linebreak';

import { type TextProps } from '../../document/textProps';
import { removeFormatCharacters } from '../formatCharacters';
import { type AssetRequest, type TextAssets } from '../TextAssets';
import { type TextCache } from '../TextCache';
import { getBidiLevels } from './bidi';
import { type Cluster } from './cluster';
import { itemizeWord } from './itemizeWord';
import { shapeItem } from './shapeItem';

/** Shaping time grows faster than a word's length, so a longer word is shaped in parts. */
const MAX_WORD_LENGTH = 200;
const MAX_BMP_CODE_POINT = 0xffff;
const SOFT_HYPHEN = '\u00AD';

export interface ShapedParagraph {
  baseLevel: number;
  /** The clusters between line break opportunities, in logical order. */
  segments: Cluster[][];
}

/** Shapes the paragraphs of one text, a word at a time, so that an edit reshapes only its word. */
export class TextShaper {
  /** The assets that were needed and not loaded. Their characters are gaps in the result. */
  readonly pendingRequests: AssetRequest[] = [];
  /** Equal for texts that shape a word alike. */
  readonly styleKey: string;
  private readonly hasLetterSpacing: boolean;

  constructor(
    private readonly text: TextProps,
    private readonly assets: TextAssets,
    private readonly wordCache: TextCache<readonly Cluster[]>,
  ) {
    this.hasLetterSpacing = text.letterSpacing !== 0;
    this.styleKey = [text.fontId, text.weight, text.italic, this.hasLetterSpacing].join();
  }

  shapeParagraph(paragraph: string): ShapedParagraph {
    const { baseLevel, levels } = getBidiLevels(paragraph);
    const segments: Cluster[][] = [];
    let wordStart = 0;
    for (const { position: segmentEnd } of new LineBreaker(paragraph)) {
      const segment: Cluster[] = [];
      while (wordStart < segmentEnd) {
        const wordEnd = findWordEnd(paragraph, levels, wordStart, segmentEnd);
        const word = paragraph.slice(wordStart, wordEnd);
        for (const cluster of this.shapeWord(word, levels?.[wordStart] ?? 0)) segment.push(cluster);
        wordStart = wordEnd;
      }
      const isHyphenated =
        paragraph[segmentEnd - 1] === SOFT_HYPHEN && segmentEnd < paragraph.length;
      segments.push(isHyphenated ? this.attachHyphen(segment) : segment);
    }
    return { baseLevel, segments };
  }

  shapeWord(word: string, level: number): readonly Cluster[] {
    if (word === '\t') return this.shapeWord(' ', level).map((space) => ({ ...space, text: word }));
    const key = `${this.styleKey} ${level} ${word}`;
    const cachedClusters = this.wordCache.get(key);
    if (cachedClusters) return cachedClusters;
    const items = itemizeWord(removeFormatCharacters(word), this.text, this.assets);
    const clusters = items.flatMap((item) => shapeItem(item, level, this.hasLetterSpacing));
    const pendingItems = items.filter((item) => item.kind === 'pending');
    for (const { request } of pendingItems) this.pendingRequests.push(request);
    if (pendingItems.length === 0) this.wordCache.set(key, clusters);
    return clusters;
  }

  private attachHyphen(segment: Cluster[]): Cluster[] {
    const lastCluster = segment.at(-1);
    if (!lastCluster) return segment;
    const [hyphen] = this.shapeWord('-', lastCluster.level);
    return [...segment.slice(0, -1), { ...lastCluster, hyphen }];
  }
}

/** A word has one bidi level. Each space or tab is a word of its own. */
function findWordEnd(
  text: string,
  levels: Uint8Array | null,
  start: number,
  limit: number,
): number {
  const isSeparator = (index: number) => text[index] === ' ' || text[index] === '\t';
  if (isSeparator(start)) return start + 1;
  const maxEnd = Math.min(limit, start + MAX_WORD_LENGTH);
  let end = start;
  while (end < maxEnd && !isSeparator(end) && levels?.[end] === levels?.[start]) {
    end += (text.codePointAt(end) ?? 0) > MAX_BMP_CODE_POINT ? 2 : 1;
  }
  return end;
}
