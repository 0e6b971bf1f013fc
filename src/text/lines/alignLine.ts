import { type TextProps } from '../../document/textProps';
import { reorderClusters } from '../shaping/bidi';
import {
  createGapCluster,
  getDirection,
  getSpacingBetween,
  measureClusters,
  type Cluster,
} from '../shaping/cluster';
import { ALIGNMENT_RATIOS, type TextBox } from '../textBox';
import { type Line } from './composeLines';

const LEADER_DOT_GAP_EM = 0.12;
const LEADER_MARGIN_EM = 0.2;

/** A cluster whose left edge on the baseline is at (`x`, `y`) px in the text's local space. */
export interface PositionedCluster {
  cluster: Cluster;
  x: number;
  y: number;
  /** Degrees clockwise about that point. */
  rotation: number;
}

/** Positions the line's clusters across the box, from left to right. */
export function alignLine(
  line: Line,
  { align, letterSpacing }: TextProps,
  { bounds, drawnSize }: TextBox,
  baselineY: number,
): PositionedCluster[] {
  const freeWidth = bounds.width / drawnSize - line.width;
  const isJustified = align === 'justify' && line.isWrapped && !line.isStartAligned;
  const stretchedClusters = isJustified
    ? widenSpaces(line, freeWidth)
    : widenPriceGap(line, freeWidth, letterSpacing);
  let offset = stretchedClusters ? 0 : freeWidth * getAlignmentRatio(line, align);
  let previous: Cluster | undefined;
  return reorderClusters(stretchedClusters ?? line.clusters).map((cluster) => {
    offset += (previous?.advance ?? 0) + getSpacingBetween(previous, cluster, letterSpacing);
    previous = cluster;
    return { cluster, x: bounds.x + offset * drawnSize, y: baselineY, rotation: 0 };
  });
}

function getAlignmentRatio({ isStartAligned, baseLevel }: Line, align: TextProps['align']): number {
  if (!isStartAligned && align !== 'justify') return ALIGNMENT_RATIOS[align];
  return ALIGNMENT_RATIOS[getDirection(baseLevel) === 'rtl' ? 'right' : 'left'];
}

/** Returns null for a line of one word. Leading whitespace is an indent and keeps its width. */
function widenSpaces({ clusters }: Line, freeWidth: number): Cluster[] | null {
  const firstWordIndex = clusters.findIndex(({ isWhitespace }) => !isWhitespace);
  const isInnerSpace = (cluster: Cluster, index: number) =>
    cluster.isWhitespace && index > firstWordIndex;
  const spaceCount = clusters.filter(isInnerSpace).length;
  if (spaceCount === 0) return null;
  return clusters.map((cluster, index) =>
    isInnerSpace(cluster, index)
      ? { ...cluster, advance: cluster.advance + freeWidth / spaceCount }
      : cluster,
  );
}

function widenPriceGap(line: Line, freeWidth: number, letterSpacing: number): Cluster[] | null {
  const { clusters, priceGap } = line;
  const gap = priceGap && clusters[priceGap.index];
  if (!gap) return null;
  const nameClusters = clusters.slice(0, priceGap.index);
  const wideGap = { ...gap, advance: gap.advance + freeWidth };
  const gapStart = measureClusters(nameClusters, letterSpacing) + letterSpacing;
  const filler = priceGap.leaderDot
    ? createLeader(priceGap.leaderDot, wideGap, gapStart, letterSpacing)
    : [wideGap];
  return [...nameClusters, ...filler, ...clusters.slice(priceGap.index + 1)];
}

/** Fills `gap` with dots on a grid from the start of the line, so that they form columns. */
function createLeader(dot: Cluster, gap: Cluster, start: number, letterSpacing: number): Cluster[] {
  const pitch = dot.advance + LEADER_DOT_GAP_EM;
  const end = start + gap.advance;
  const startColumn = Math.ceil((start + LEADER_MARGIN_EM) / pitch);
  const endColumn = Math.floor((end - LEADER_MARGIN_EM) / pitch);
  if (endColumn <= startColumn) return [gap];
  return [
    createGapCluster(startColumn * pitch - start - letterSpacing, gap.level),
    ...Array<Cluster>(endColumn - startColumn).fill({ ...dot, advance: pitch - letterSpacing }),
    createGapCluster(end - endColumn * pitch, gap.level),
  ];
}
