import { processInChunks, type Task } from '../task';
import { PADDING_REGION, type Regions } from './regions';
import { RUNS_PER_CHUNK } from './runs';

/** Regions that touch and may merge. A pair can be listed more than once. */
export interface NeighborPairs {
  count: number;
  firstRegions: Int32Array;
  secondRegions: Int32Array;
}

/**
 * Pairs the region of each run with the regions to its left and above its first pixel. Merging into
 * transparent surroundings would cut a notch, so only a run that is alone in its row may.
 */
export function* findNeighborPairs(
  { count: regionCount, runs, runRegions, upperRuns }: Regions,
  isWhiteBlank: boolean,
): Task<NeighborPairs> {
  const firstRegions = new Int32Array(2 * runs.count);
  const secondRegions = new Int32Array(2 * runs.count);
  // Consecutive rows mostly repeat a pair, and remembering one neighbor skips most repeats.
  const lastNeighbors = new Int32Array(regionCount).fill(-1);
  // Without a JIT, a local is faster to read than an import.
  const paddingRegion = PADDING_REGION;
  let count = 0;

  function addPair(first: number, second: number, allowsPadding: boolean): void {
    const earlier = first < second ? first : second;
    const later = first + second - earlier;
    if (lastNeighbors[later] === earlier || (earlier === paddingRegion && !allowsPadding)) return;
    lastNeighbors[later] = earlier;
    firstRegions[count] = earlier;
    secondRegions[count++] = later;
  }

  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) => {
    for (let run = Math.max(1, startRun); run < endRun; run++) {
      const region = runRegions[run] ?? 0;
      const left = runRegions[run - 1] ?? 0;
      const upper = runRegions[upperRuns[run] ?? 0] ?? 0;
      const isAlone = left === paddingRegion && runRegions[run + 1] === left;
      addPair(region, left, isWhiteBlank || isAlone);
      if (upper !== region && upper !== left) addPair(region, upper, isWhiteBlank);
    }
  });
  return { count, firstRegions, secondRegions };
}
