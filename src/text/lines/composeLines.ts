import { type TextProps } from '../../document/textProps';
import { removeFormatCharacters } from '../formatCharacters';
import { createGapCluster, measureClusters, type Cluster } from '../shaping/cluster';
import { type TextShaper } from '../shaping/TextShaper';
import { breakLines } from './breakLines';
import { parsePriceEntry, type PriceEntry } from './priceParsing';

const BULLET_GAP_EM = 0.45;
const MIN_PRICE_GAP_EM = 1;
/** With automatic width, the longest entry sets the price column and still needs room for dots. */
const AUTO_WIDTH_PRICE_GAP_EM = 3;
/** A marker that was typed by hand. The bullet replaces it. */
const TYPED_BULLET_PATTERN = /^\s*(?:•\s*|[-*–·]\s+)/;

/** One line before alignment. Lengths are in em. */
export interface Line {
  /** In logical order. */
  clusters: Cluster[];
  width: number;
  baseLevel: number;
  /** True when the paragraph continues on the next line. */
  isWrapped: boolean;
  /** The gap among `clusters` that widens to push a price to the end of the line. */
  priceGap: { index: number; leaderDot: Cluster | null } | null;
  /** True for the lines of a price entry, which ignore the text's alignment. */
  isStartAligned: boolean;
}

type LineStyle = Pick<TextProps, 'listStyle' | 'letterSpacing' | 'sizing'>;

/** Shapes one paragraph and breaks it into lines of at most `maxWidth` em, in its list style. */
export function composeLines(
  paragraph: string,
  style: LineStyle,
  maxWidth: number,
  shaper: TextShaper,
): Line[] {
  if (style.listStyle === 'bullet' && removeFormatCharacters(paragraph).trim() !== '') {
    return composeBulletLines(paragraph, style, maxWidth, shaper);
  }
  const priceEntry = style.listStyle.startsWith('price') && parsePriceEntry(paragraph);
  if (priceEntry) return composePriceLines(priceEntry, style, maxWidth, shaper);
  const { segments, baseLevel } = shaper.shapeParagraph(paragraph);
  return createLines(breakLines(segments, maxWidth, style.letterSpacing), baseLevel, style);
}

function composeBulletLines(
  paragraph: string,
  style: LineStyle,
  maxWidth: number,
  shaper: TextShaper,
): Line[] {
  const { segments, baseLevel } = shaper.shapeParagraph(
    paragraph.replace(TYPED_BULLET_PATTERN, ''),
  );
  const marker = [...shaper.shapeWord('•', baseLevel), createGapCluster(BULLET_GAP_EM, baseLevel)];
  const indent = createGapCluster(measureClusters(marker, style.letterSpacing), baseLevel);
  const textWidth = maxWidth - indent.advance - style.letterSpacing;
  const clusterLines = breakLines(segments, textWidth, style.letterSpacing).map((clusters, index) =>
    (index === 0 ? marker : [indent]).concat(clusters),
  );
  return createLines(clusterLines, baseLevel, style);
}

/** The name wraps clear of the price column, and the price follows its last line. */
function composePriceLines(
  { name, price }: PriceEntry,
  style: LineStyle,
  maxWidth: number,
  shaper: TextShaper,
): Line[] {
  const { segments, baseLevel } = shaper.shapeParagraph(name);
  // Two levels deeper, the price keeps its own direction inside a right-to-left line.
  const priceClusters = shaper
    .shapeParagraph(price)
    .segments.flat()
    .map((cluster) => ({ ...cluster, level: cluster.level + 2 * baseLevel }));
  const gapWidth = style.sizing === 'auto' ? AUTO_WIDTH_PRICE_GAP_EM : MIN_PRICE_GAP_EM;
  const suffix = [createGapCluster(gapWidth, baseLevel), ...priceClusters];
  const nameWidth = maxWidth - measureClusters(suffix, style.letterSpacing) - style.letterSpacing;
  const clusterLines = breakLines(segments, nameWidth, style.letterSpacing);
  clusterLines.at(-1)?.push(...suffix);
  const [leaderDot = null] =
    style.listStyle === 'price-with-leaders' ? shaper.shapeWord('.', baseLevel) : [];
  return createLines(clusterLines, baseLevel, style).map((line) => ({
    ...line,
    isStartAligned: true,
    priceGap: line.isWrapped ? null : { index: line.clusters.length - suffix.length, leaderDot },
  }));
}

function createLines(clusterLines: Cluster[][], baseLevel: number, style: LineStyle): Line[] {
  return clusterLines.map((clusters, index) => ({
    clusters,
    width: measureClusters(clusters, style.letterSpacing),
    baseLevel,
    isWrapped: index < clusterLines.length - 1,
    priceGap: null,
    isStartAligned: false,
  }));
}
