import { BLANK_LABEL } from '../colors/palette';
import { processInChunks, type Task } from '../task';
import { type RegionColors } from './RegionColors';
import { type Regions } from './regions';
import { RUNS_PER_CHUNK } from './runs';

export const NO_TARGET = -1;

const PADDING_REGION = 0;

/** For each region, the neighbor to merge it into and the cost, which is infinite without one. */
interface MergeTargets {
  targets: Int32Array;
  costs: Float64Array;
}

/** Chooses the cheapest among the larger neighbors to the left and right of each region. */
export function* findMergeTargets(
  regions: Regions,
  colors: RegionColors,
  pixels: Int32Array,
): Task<MergeTargets> {
  const targets = new Int32Array(regions.count).fill(NO_TARGET);
  const costs = new Float64Array(regions.count).fill(Infinity);
  yield* processInChunks(regions.runs.count - 1, RUNS_PER_CHUNK, (startRun, endRun) => {
    const { runRegions, labels } = regions;
    const { starts } = regions.runs;
    const { areas } = colors;
    for (let run = startRun; run < endRun; run++) {
      const left = runRegions[run] ?? 0;
      const right = runRegions[run + 1] ?? 0;
      const isLeftSource =
        right === PADDING_REGION ||
        (left !== PADDING_REGION && (areas[left] ?? 0) < (areas[right] ?? 0));
      const source = isLeftSource ? left : right;
      let target = isLeftSource ? right : left;
      const isTargetTransparent =
        (pixels[(starts[run + 1] ?? 0) - (isLeftSource ? 0 : 1)] ?? 0) >= 0;
      if (isTargetTransparent) target = findUpperTarget(regions, isLeftSource ? run : run + 1);
      if (target === NO_TARGET || target === targets[source]) continue;
      const cost = colors.getRecolorCost(source, labels[target] ?? 0);
      if (cost >= (costs[source] ?? 0)) continue;
      costs[source] = cost;
      targets[source] = target;
    }
  });
  return { targets, costs };
}

/** Merging into transparency would cut a notch, so only a run that stands alone in its row may. */
function findUpperTarget({ runs, runRegions, upperRuns, labels }: Regions, run: number): number {
  const upperRegion = runRegions[upperRuns[run] ?? 0] ?? 0;
  if (upperRegion === runRegions[run]) return NO_TARGET;
  const isAlone = runs.labels[run - 1] === BLANK_LABEL && runs.labels[run + 1] === BLANK_LABEL;
  return isAlone || labels[upperRegion] !== BLANK_LABEL ? upperRegion : NO_TARGET;
}
