import { type Bitmap } from '../bitmap';
import { type Palette } from '../colors/palette';
import { type DetailLimits } from '../settings';
import { processInChunks, type Task } from '../task';
import { findNeighborPairs } from './neighbors';
import { RegionColors } from './RegionColors';
import { RegionMerger } from './RegionMerger';
import { findRegions, type Regions } from './regions';
import { RUNS_PER_CHUNK, type Runs } from './runs';
import { findRoot } from './unionFind';

const NO_LABEL = -1;
/** The cost limits of the first passes, relative to `minMergeCost`. */
const INITIAL_COST_RATIOS = [1 / 25, 1 / 5];
const COST_GROWTH_FACTOR = 1.6;

/**
 * Merges regions that add little to the picture into a neighbor, until at most `maxRegionCount`
 * remain. The cost of a merge grows with contrast, so thin lines and the dot of an i survive while
 * larger patches of noise do not. The cost limit rises from pass to pass, so that the fragments of
 * a soft edge join each other before either side can absorb them. It rewrites `runs`.
 */
export function* mergeSpeckles(
  runs: Runs,
  { pixels, width }: Bitmap,
  palette: Palette,
  { minRegionArea: minArea, minMergeCost, maxRegionCount }: DetailLimits,
): Task<Regions> {
  const regions = yield* findRegions(runs, width);
  const colors = new RegionColors(regions, palette);
  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) =>
    colors.addRuns(pixels, startRun, endRun),
  );
  const parents = yield* createSingletonSets(regions.count);
  const pairs = yield* findNeighborPairs(regions, palette.isWhiteBlank);
  const merger = new RegionMerger(parents, pairs, colors);

  for (const ratio of INITIAL_COST_RATIOS) {
    yield* merger.mergePairs({ maxCost: ratio * minMergeCost, minArea: 0, minRegionCount: 0 });
  }
  let maxCost = minMergeCost;
  yield* merger.mergePairs({ maxCost, minArea, minRegionCount: 0 });
  while (merger.regionCount > maxRegionCount && pairs.count > 0) {
    maxCost *= COST_GROWTH_FACTOR;
    yield* merger.mergePairs({ maxCost, minArea, minRegionCount: maxRegionCount });
  }

  yield* relabelRuns(regions, yield* chooseLabels(colors, parents));
  return yield* findRegions(runs, width);
}

function* createSingletonSets(count: number): Task<Int32Array> {
  const parents = new Int32Array(count);
  yield* processInChunks(count, RUNS_PER_CHUNK, (startRegion, endRegion) => {
    for (let region = startRegion; region < endRegion; region++) parents[region] = region;
  });
  return parents;
}

/** Returns, for each region, the label of its merged set. */
function* chooseLabels(colors: RegionColors, parents: Int32Array): Task<Int8Array> {
  const labels = new Int8Array(parents.length).fill(NO_LABEL);
  yield* processInChunks(parents.length, RUNS_PER_CHUNK, (startRegion, endRegion) => {
    for (let region = startRegion; region < endRegion; region++) {
      const root = findRoot(parents, region);
      if (labels[root] === NO_LABEL) labels[root] = colors.getBestLabel(root);
      labels[region] = labels[root] ?? 0;
    }
  });
  return labels;
}

/** Gives each run the new label of its region, and joins consecutive runs that then match. */
function* relabelRuns({ runs, runRegions }: Regions, regionLabels: Int8Array): Task<void> {
  const previousCount = runs.count;
  runs.count = 1;
  yield* processInChunks(previousCount, RUNS_PER_CHUNK, (startRun, endRun) => {
    const { starts, labels } = runs;
    let { count } = runs;
    for (let run = startRun; run < endRun; run++) {
      const label = regionLabels[runRegions[run] ?? 0] ?? 0;
      if (label === labels[count - 1]) continue;
      starts[count] = starts[run] ?? 0;
      labels[count++] = label;
    }
    runs.count = count;
  });
  runs.starts[runs.count] = runs.starts[previousCount] ?? 0;
}
