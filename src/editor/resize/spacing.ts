import { containsBounds } from '../../geometry/bounds';
import { findClusters, type Cluster } from './clusters';
import { findGaps, sumValues, widenGaps } from './gaps';
import {
  getInterval,
  getLength,
  getMidpoint,
  reachesEdge,
  type GetOffset,
  type Growth,
  type Interval,
} from './growth';
import { getDetailIntervals } from './outlines';
import { isBackdrop, isReadable, type LayoutContext, type Part } from './parts';
import { getPageOutline } from './reshapeNode';

// Each ratio is a fraction of the page length.
/** A cluster that is this near to one edge, and no longer than the next ratio, decorates that edge. */
const EDGE_ZONE_RATIO = 0.055;
const MAX_DECORATION_RATIO = 0.55;
/** Artwork at an edge leaves its cluster when the gaps would otherwise gain more than this multiple. */
const MAX_GAP_GROWTH = 5;

interface Spacing {
  getOffset: GetOffset;
  getPartOffset: (part: Part) => number;
}

type OffsetEntry = [part: Part, offset: number];

/** Anchors edge artwork to its edge, and puts the extra length in the gaps of the other content. */
export function planSpacing(parts: readonly Part[], context: LayoutContext): Spacing {
  const { growth } = context;
  const anchoredOffsets = new Map<Part, number>();
  const anchorParts = (entries: readonly OffsetEntry[]) => {
    for (const [part, offset] of entries) anchoredOffsets.set(part, offset);
  };
  const getContent = () =>
    parts.filter((part) => part.role === 'move' && !anchoredOffsets.has(part));
  const detailIntervals = parts
    .filter(({ role }) => role === 'extend')
    .flatMap(({ node }) => getDetailIntervals(getPageOutline(context.design, node), growth));
  const findContentGaps = () => {
    const intervals = getContent().map(({ bounds }) => getInterval(bounds, growth.axis));
    return findGaps([...intervals, ...detailIntervals], growth.length);
  };

  const backdrops = getContent().filter(
    (part) => runsOffPage(part, growth) && isBackdrop(part, context),
  );
  anchorParts(backdrops.map((part) => [part, getEdgeOffset(part, growth)]));
  anchorParts(anchorDecorations(getContent(), context));
  if (sumValues(findContentGaps(), getLength) * MAX_GAP_GROWTH < growth.extraLength) {
    anchorParts(detachEdgeArtwork(getContent(), context));
  }
  const getOffset = widenGaps(findContentGaps(), growth);
  return {
    getOffset,
    getPartOffset: (part) =>
      anchoredOffsets.get(part) ?? getOffset(getMidpoint(getInterval(part.bounds, growth.axis))),
  };
}

function anchorDecorations(parts: readonly Part[], context: LayoutContext): OffsetEntry[] {
  return findClusters(parts, context)
    .filter((cluster) => isDecoration(cluster, context.growth))
    .flatMap((cluster) => assignOffset(cluster, getEdgeOffset(cluster, context.growth)));
}

/** Anchors each part that runs off the page, with the clusters that lie entirely on it. */
function detachEdgeArtwork(parts: readonly Part[], context: LayoutContext): OffsetEntry[] {
  const { growth } = context;
  const edgeParts = parts.filter((part) => runsOffPage(part, growth));
  if (edgeParts.length === 0) return [];
  const innerParts = parts.filter((part) => !runsOffPage(part, growth));
  return [
    ...edgeParts.map((part): OffsetEntry => [part, getEdgeOffset(part, growth)]),
    ...findClusters(innerParts, context).flatMap((cluster) => {
      const container = edgeParts.find(({ bounds }) => containsBounds(bounds, cluster.bounds));
      return container ? assignOffset(cluster, getEdgeOffset(container, growth)) : [];
    }),
  ];
}

function assignOffset({ parts }: Cluster, offset: number): OffsetEntry[] {
  return parts.map((part) => [part, offset]);
}

/** Returns the offset that keeps the ratio between the two margins of `bounds`. */
function getEdgeOffset({ bounds }: Part | Cluster, { axis, length, extraLength }: Growth): number {
  const [startMargin, endMargin] = getMargins(getInterval(bounds, axis), length);
  return startMargin === endMargin
    ? extraLength / 2
    : (extraLength * startMargin) / (startMargin + endMargin);
}

function isDecoration({ parts, bounds }: Cluster, { axis, length }: Growth): boolean {
  const interval = getInterval(bounds, axis);
  return (
    Math.min(...getMargins(interval, length)) < EDGE_ZONE_RATIO * length &&
    getLength(interval) <= MAX_DECORATION_RATIO * length &&
    (reachesEdge(interval, length) || !parts.some(isReadable))
  );
}

function runsOffPage(part: Part, { axis, length }: Growth): boolean {
  return !isReadable(part) && reachesEdge(getInterval(part.bounds, axis), length);
}

function getMargins({ start, end }: Interval, pageLength: number): [number, number] {
  return [Math.max(0, start), Math.max(0, pageLength - end)];
}
