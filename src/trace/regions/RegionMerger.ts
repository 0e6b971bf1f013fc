import { processInChunks, type Task } from '../task';
import { type NeighborPairs } from './neighbors';
import { type RegionColors } from './RegionColors';
import { PADDING_REGION } from './regions';
import { findRoot } from './unionFind';

const PAIRS_PER_CHUNK = 4096;

interface MergeLimits {
  maxCost: number;
  /** A region with fewer pixels is merged at any cost. */
  minArea: number;
  /** Merging stops when this many regions remain. */
  minRegionCount: number;
}

/** Merges neighboring regions into the union-find sets `parents`, the smaller into the larger. */
export class RegionMerger {
  regionCount: number;

  constructor(
    private readonly parents: Int32Array,
    private readonly pairs: NeighborPairs,
    private readonly colors: RegionColors,
  ) {
    this.regionCount = parents.length;
  }

  /** Merges each pair that is within `limits`, and keeps the other pairs for the next call. */
  *mergePairs(limits: MergeLimits): Task<void> {
    const pairCount = this.pairs.count;
    this.pairs.count = 0;
    yield* processInChunks(pairCount, PAIRS_PER_CHUNK, (startIndex, endIndex) =>
      this.mergeRange(startIndex, endIndex, limits),
    );
  }

  private mergeRange(
    startIndex: number,
    endIndex: number,
    { maxCost, minArea, minRegionCount }: MergeLimits,
  ): void {
    const { parents, pairs, colors } = this;
    const { firstRegions, secondRegions } = pairs;
    const { areas } = colors;
    // Without a JIT, a local is faster to read than an import.
    const paddingRegion = PADDING_REGION;
    const keptKeys = new Set<number>();
    for (let index = startIndex; index < endIndex && this.regionCount > minRegionCount; index++) {
      // Most parents are roots, and testing that is much cheaper than a call without a JIT.
      let first = parents[firstRegions[index] ?? 0] ?? 0;
      let second = parents[secondRegions[index] ?? 0] ?? 0;
      if (parents[first] !== first) first = findRoot(parents, first);
      if (parents[second] !== second) second = findRoot(parents, second);
      if (first === second) continue;
      const isFirstSource =
        second === paddingRegion ||
        (first !== paddingRegion && (areas[first] ?? 0) < (areas[second] ?? 0));
      const source = isFirstSource ? first : second;
      const target = isFirstSource ? second : first;
      const key = source * parents.length + target;
      if (keptKeys.has(key)) continue;
      if ((areas[source] ?? 0) < minArea || colors.getMergeCost(source, target) <= maxCost) {
        parents[source] = target;
        colors.addRegion(source, target);
        this.regionCount--;
      } else {
        keptKeys.add(key);
        firstRegions[pairs.count] = source;
        secondRegions[pairs.count++] = target;
      }
    }
  }
}
