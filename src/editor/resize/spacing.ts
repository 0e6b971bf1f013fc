import { containsBounds, intersectsBounds } from '../../geometry/bounds';
import { findClusters, type Cluster } from './clusters';
import { findGaps, sumValues, widenGaps } from './gaps';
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
import { getDetailIntervals } from './outlines';
import { isBackdrop, isReadable, type LayoutContext, type Part } from './parts';
import { getPageOutline } from './reshapeNode';

/** A short cluster near one edge decorates that edge. Both limits are fractions of the page length. */
const EDGE_ZONE_RATIO = 0.055;
const MAX_DECORATION_RATIO = 0.55;
/** Artwork at an edge leaves its cluster when the gaps would otherwise gain more than this multiple. */
const MAX_GAP_GROWTH = 5;
const MIN_INLAY_AREA_RATIO = 0.3;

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
  const bands = parts.filter(({ role }) => role === 'extend');
  const detailIntervals = bands.flatMap(({ node }) =>
    getDetailIntervals(getPageOutline(context.design, node), growth),
  );
  const findContentGaps = () => {
    const intervals = getContent().map(({ bounds }) => getInterval(bounds, growth.axis));
    return findGaps([...intervals, ...detailIntervals], growth.length);
  };

  const backdrops = getContent().filter(
    (part) => runsOffPage(part, growth) && isBackdrop(part, context),
  );
  anchorParts(backdrops.map((part) => [part, getEdgeOffset(part, growth)]));
  anchorParts(anchorDecorations(getContent(), bands, context));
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

function anchorDecorations(
  parts: readonly Part[],
  bands: readonly Part[],
  context: LayoutContext,
): OffsetEntry[] {
  return findClusters(parts, context)
    .filter((cluster) => isDecoration(cluster, context.growth))
    .filter((cluster) => !bands.some((band) => straddlesBandEnd(cluster, band, context.growth)))
    .flatMap((cluster) => assignOffset(cluster, getEdgeOffset(cluster, context.growth)));
}

/** Anchors each part that runs off the page, with its inlays and the clusters that lie on it. */
function detachEdgeArtwork(parts: readonly Part[], context: LayoutContext): OffsetEntry[] {
  const { growth } = context;
  const edgeParts = parts.filter((part) => runsOffPage(part, growth));
  if (edgeParts.length === 0) return [];
  const entries: OffsetEntry[] = [];
  const otherParts: Part[] = [];
  for (const part of parts) {
    const anchor = runsOffPage(part, growth)
      ? part
      : edgeParts.find((edgePart) => isInlay(part, edgePart));
    if (anchor) entries.push([part, getEdgeOffset(anchor, growth)]);
    else otherParts.push(part);
  }
  const clusterEntries = findClusters(otherParts, context).flatMap((cluster) => {
    const anchor = edgeParts.find(({ bounds }) => containsBounds(bounds, cluster.bounds));
    return anchor ? assignOffset(cluster, getEdgeOffset(anchor, growth)) : [];
  });
  return [...entries, ...clusterEntries];
}

/** True when `inner` covers much of `outer`, like a photo in its frame. */
function isInlay({ bounds: inner }: Part, { bounds: outer }: Part): boolean {
  const areaRatio = (inner.width * inner.height) / (outer.width * outer.height);
  return areaRatio >= MIN_INLAY_AREA_RATIO && containsBounds(outer, inner);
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

function runsOffPage(part: Part, { axis, length }: Growth): boolean {
  return !isReadable(part) && reachesEdge(getInterval(part.bounds, axis), length);
}

function getMargins({ start, end }: Interval, pageLength: number): [number, number] {
  return [Math.max(0, start), Math.max(0, pageLength - end)];
}
