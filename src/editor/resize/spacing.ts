import { getLeafNodes } from '../../document/tree';
import { intersectsBounds } from '../../geometry/bounds';
import { findClusters, type Cluster } from './clusters';
import { findGaps, widenGaps } from './gaps';
import {
  getInterval,
  getLength,
  getMidpoint,
  getPageSide,
  reachesEdge,
  type GetOffset,
  type Growth,
  type Interval,
} from './growth';
import { getDetailIntervals, isCutAtEdge } from './outlines';
import { type LayoutContext, type Part } from './parts';
import { getPageOutline } from './reshapeNode';

/** A cluster that runs off an edge decorates it, up to this fraction of the page length. */
const MAX_DECORATION_RATIO = 0.55;
const MIN_MARGIN_PX = 0.01;

interface Spacing {
  getOffset: GetOffset;
  getPartOffset: (part: Part) => number;
}

/** Keeps each decoration on its edge, and puts the extra length in the gaps of the other content. */
export function planSpacing(parts: readonly Part[], context: LayoutContext): Spacing {
  const { design, growth } = context;
  const movedParts = parts.filter(({ role }) => role === 'move');
  const bands = parts.filter(({ role }) => role === 'extend');
  const decorationOffsets = new Map(
    findClusters(movedParts, context)
      .filter((cluster) => isDecoration(cluster, bands, growth))
      .flatMap((cluster) => cluster.parts.map((part) => [part, getEdgeOffset(cluster, growth)])),
  );
  const content = movedParts.filter((part) => !decorationOffsets.has(part));
  const occupiedIntervals = [
    ...content.map((part) => getOccupiedInterval(part, context)),
    ...bands.flatMap(({ node }) => getDetailIntervals(getPageOutline(design, node), growth)),
  ];
  const getOffset = widenGaps(findGaps(occupiedIntervals, growth.length), growth);
  return {
    getOffset,
    getPartOffset: (part) =>
      decorationOffsets.get(part) ?? getOffset(getMidpoint(getOccupiedInterval(part, context))),
  };
}

/**
 * A whole shape that runs off the page leaves a margin that can grow, and so may move into view. One
 * that is cut off along the edge leaves none, because the cut would show.
 */
function getOccupiedInterval({ node, bounds }: Part, { design, growth }: LayoutContext): Interval {
  const interval = getInterval(bounds, growth.axis);
  if (!reachesEdge(interval, growth.length)) return interval;
  const outline = getLeafNodes(design, [node.id]).flatMap((leaf) => getPageOutline(design, leaf));
  const getMargin = (side: -1 | 1) => (isCutAtEdge(outline, side, growth) ? 0 : MIN_MARGIN_PX);
  return {
    start: Math.max(interval.start, getMargin(-1)),
    end: Math.min(interval.end, growth.length - getMargin(1)),
  };
}

function isDecoration(cluster: Cluster, bands: readonly Part[], growth: Growth): boolean {
  const interval = getInterval(cluster.bounds, growth.axis);
  return (
    reachesEdge(interval, growth.length) &&
    getLength(interval) <= MAX_DECORATION_RATIO * growth.length &&
    !bands.some((band) => straddlesBandEnd(cluster, band, growth))
  );
}

function getEdgeOffset({ bounds }: Cluster, { axis, length, extraLength }: Growth): number {
  return getPageSide(bounds[axis], length) === -1 ? 0 : extraLength;
}

/** Such a cluster must move with the visible end of the band, not with the page edge. */
function straddlesBandEnd(cluster: Cluster, band: Part, { axis, length }: Growth): boolean {
  const { start, end } = getInterval(cluster.bounds, axis);
  const isStraddled = (position: number) =>
    getPageSide(position, length) === 0 && position >= start && position <= end;
  const bandInterval = getInterval(band.bounds, axis);
  return (
    intersectsBounds(cluster.bounds, band.bounds) &&
    (isStraddled(bandInterval.start) || isStraddled(bandInterval.end))
  );
}
