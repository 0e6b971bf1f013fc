import { processInChunks, type Task } from '../task';
import { RUNS_PER_CHUNK, type Runs } from './runs';
import { uniteSets } from './unionFind';

/** The blank region that surrounds the image. */
export const PADDING_REGION = 0;

/** The 4-connected areas of one label. */
export interface Regions {
  count: number;
  runs: Runs;
  /** The region of each run. */
  runRegions: Int32Array;
  /** For each run, the run that contains the pixel above its first. */
  upperRuns: Int32Array;
  /** The label of each region. */
  labels: Uint8Array;
}

export function* findRegions(runs: Runs, bitmapWidth: number): Task<Regions> {
  const parents = new Int32Array(runs.count);
  const upperRuns = new Int32Array(runs.count);
  let upperRun = 0;
  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) => {
    upperRun = connectRuns(runs, parents, upperRuns, bitmapWidth, upperRun, startRun, endRun);
  });
  const regions = {
    count: 0,
    runs,
    upperRuns,
    runRegions: new Int32Array(runs.count),
    labels: new Uint8Array(runs.count),
  };
  yield* processInChunks(runs.count, RUNS_PER_CHUNK, (startRun, endRun) =>
    numberRegions(regions, parents, startRun, endRun),
  );
  return regions;
}

/** Unites each run with the runs of its label above it. Returns the last upper run it reached. */
function connectRuns(
  { starts, labels }: Runs,
  parents: Int32Array,
  upperRuns: Int32Array,
  bitmapWidth: number,
  firstUpperRun: number,
  startRun: number,
  endRun: number,
): number {
  let upperRun = firstUpperRun;
  for (let run = startRun; run < endRun; run++) {
    const label = labels[run];
    const endAbove = (starts[run + 1] ?? 0) - bitmapWidth;
    let parent = run;
    let upperEnd;
    upperRuns[run] = upperRun;
    do {
      if (labels[upperRun] === label && upperRun !== run) {
        const upperParent = parents[upperRun] ?? 0;
        if (parent === run) parent = upperParent;
        else if (parent !== upperParent) uniteSets(parents, parent, upperParent);
      }
      upperEnd = starts[upperRun + 1] ?? 0;
      if (upperEnd <= endAbove) upperRun++;
    } while (upperEnd < endAbove);
    parents[run] = parent;
  }
  return upperRun;
}

/** A run's parent precedes it, so the parent's region is always known. */
function numberRegions(
  regions: Regions,
  parents: Int32Array,
  startRun: number,
  endRun: number,
): void {
  const { runs, runRegions, labels } = regions;
  for (let run = startRun; run < endRun; run++) {
    const parent = parents[run] ?? 0;
    const region = parent === run ? regions.count++ : (runRegions[parent] ?? 0);
    if (parent === run) labels[region] = runs.labels[run] ?? 0;
    runRegions[run] = region;
  }
}
