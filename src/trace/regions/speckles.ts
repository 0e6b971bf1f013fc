import { type Bitmap } from '../bitmap';
import { type Palette } from '../colors/palette';
import { type DetailLimits } from '../settings';
import { processInChunks, type Task } from '../task';
import { findMergeTargets, NO_TARGET } from './mergeTargets';
import { RegionColors } from './RegionColors';
import { findRegions, type Regions } from './regions';
import { RUNS_PER_CHUNK, type Runs } from './runs';
import { findRoot } from './unionFind';

const NO_LABEL = -1;
const MAX_COST_SAMPLE_COUNT = 1000;
/** Aiming a little below the path limit avoids many rounds that each merge a few regions. */
const PATH_LIMIT_MARGIN = 0.9;
/** Merging more in one round would erase textures whose pieces only matter together. */
const MIN_SURVIVOR_RATIO = 0.05;

/**
 * Merges regions that add little to the picture into a neighbor, until at most `maxPathCount`
 * remain. The cost of a merge grows with contrast, so thin lines and the dot of an i survive while
 * larger patches of noise do not. It rewrites `runs`.
 */
export function* mergeSpeckles(
  runs: Runs,
  { pixels, width }: Bitmap,
  palette: Palette,
  { minRegionArea, minMergeCost, maxPathCount }: DetailLimits,
): Task<Regions> {
  let regions = yield* findRegions(runs, width);
  let previousCount;
  do {
    previousCount = regions.count;
    const colors = new RegionColors(regions, palette);
    yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) =>
      colors.addRuns(pixels, startRun, endRun),
    );
    const { targets, costs } = yield* findMergeTargets(regions, colors, pixels);
    const maxCost = Math.max(minMergeCost, estimateCostLimit(costs, maxPathCount));
    const parents = yield* mergeRegions(regions, colors, targets, minRegionArea, maxCost);
    yield* relabelRuns(regions, yield* chooseLabels(colors, parents));
    regions = yield* findRegions(runs, width);
  } while (regions.count > maxPathCount && regions.count < previousCount);
  return regions;
}

/** Returns the merge cost that the regions which are to survive this round exceed. */
function estimateCostLimit(costs: Float64Array, maxPathCount: number): number {
  if (costs.length <= maxPathCount) return 0;
  const survivorRatio = Math.max(
    MIN_SURVIVOR_RATIO,
    (PATH_LIMIT_MARGIN * maxPathCount) / costs.length,
  );
  const step = costs.length / MAX_COST_SAMPLE_COUNT;
  const samples = new Float64Array(MAX_COST_SAMPLE_COUNT).map(
    (_, index) => costs[Math.floor(index * step)] ?? 0,
  );
  return samples.sort()[Math.floor(samples.length * (1 - survivorRatio))] ?? 0;
}

/**
 * Returns the merged sets. A cost is measured again at its merge, because a chain of cheap merges
 * would otherwise dissolve a highlight ring by ring.
 */
function* mergeRegions(
  { count, labels }: Regions,
  colors: RegionColors,
  targets: Int32Array,
  minArea: number,
  maxCost: number,
): Task<Int32Array> {
  const parents = new Int32Array(count);
  yield* processInChunks(count, RUNS_PER_CHUNK, (startRegion, endRegion) => {
    for (let region = startRegion; region < endRegion; region++) parents[region] = region;
  });
  yield* processInChunks(count, RUNS_PER_CHUNK, (startRegion, endRegion) => {
    for (let region = startRegion; region < endRegion; region++) {
      const neighbor = targets[region] ?? NO_TARGET;
      const target = neighbor === NO_TARGET ? region : findRoot(parents, neighbor);
      if (target === region) continue;
      const isTiny = (colors.areas[region] ?? 0) < minArea;
      if (!isTiny && colors.getRecolorCost(region, labels[target] ?? 0) > maxCost) continue;
      parents[region] = target;
      colors.addRegion(region, target);
    }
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
