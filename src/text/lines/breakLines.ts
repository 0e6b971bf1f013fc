import { getSpacingBetween, measureClusters, type Cluster } from '../shaping/cluster';

/** Absorbs rounding, so that scaling a width and a size together never moves a line break. */
const FIT_TOLERANCE_EM = 1e-4;
const TAB_INTERVAL_EM = 3;

/**
 * Fills lines of `maxWidth` em with whole segments, and splits a segment that is wider than a line.
 * Returns at least one line. No line ends in whitespace.
 */
export function breakLines(
  segments: readonly (readonly Cluster[])[],
  maxWidth: number,
  letterSpacing: number,
): Cluster[][] {
  const lines: Cluster[][] = [];
  let line: Cluster[] = [];
  let lineWidth = 0;

  const getNextX = (cluster: Cluster | undefined) =>
    lineWidth + getSpacingBetween(line[line.length - 1], cluster, letterSpacing);
  const fitsLine = (cluster: Cluster | undefined, width: number) =>
    getNextX(cluster) + width <= maxWidth + FIT_TOLERANCE_EM;
  const endLine = () => {
    if (line.length > 0) lines.push(finishLine(line));
    line = [];
    lineWidth = 0;
  };

  for (const segment of segments) {
    const visibleWidth = measureClusters(finishLine(segment), letterSpacing);
    if (!fitsLine(segment[0], visibleWidth)) endLine();
    const mustSplit = !fitsLine(segment[0], visibleWidth);
    for (const cluster of segment) {
      if (mustSplit && !cluster.isWhitespace && !fitsLine(cluster, cluster.advance)) endLine();
      const x = getNextX(cluster);
      const sizedCluster = cluster.text === '\t' ? extendToTabStop(cluster, x) : cluster;
      line.push(sizedCluster);
      lineWidth = x + sizedCluster.advance;
    }
  }
  endLine();
  return lines.length > 0 ? lines : [[]];
}

/** Returns `clusters` as they are drawn at the end of a line. */
function finishLine(clusters: readonly Cluster[]): Cluster[] {
  const hyphen = clusters.at(-1)?.hyphen;
  if (hyphen) return [...clusters, hyphen];
  return clusters.slice(0, clusters.findLastIndex(({ isWhitespace }) => !isWhitespace) + 1);
}

function extendToTabStop(tab: Cluster, x: number): Cluster {
  const stopX = Math.ceil((x + tab.advance) / TAB_INTERVAL_EM) * TAB_INTERVAL_EM;
  return { ...tab, text: ' ', advance: stopX - x };
}
