import { processInChunks, type Task } from '../task';
import { type Regions } from './regions';
import { RUNS_PER_CHUNK } from './runs';

/** Two regions that touch. Each pair has at most one border in each order. */
export interface Border {
  firstRegion: number;
  secondRegion: number;
  lengthPx: number;
}

export function* findBorders(regions: Regions, bitmapWidth: number): Task<Border[]> {
  const lengths = new Map<number, number>();
  let upperRun = 0;
  yield* processInChunks(regions.runs.count, RUNS_PER_CHUNK, (startRun, endRun) => {
    const { count, runRegions } = regions;
    const { starts } = regions.runs;
    for (let run = Math.max(1, startRun); run < endRun; run++) {
      const region = runRegions[run] ?? 0;
      const leftKey = region * count + (runRegions[run - 1] ?? 0);
      lengths.set(leftKey, (lengths.get(leftKey) ?? 0) + 1);
      const endAbove = (starts[run + 1] ?? 0) - bitmapWidth;
      for (let start = (starts[run] ?? 0) - bitmapWidth; start < endAbove;) {
        const upperRegion = runRegions[upperRun] ?? 0;
        const upperEnd = starts[upperRun + 1] ?? 0;
        const end = upperEnd < endAbove ? upperEnd : endAbove;
        if (upperRegion !== region) {
          const upperKey = region * count + upperRegion;
          lengths.set(upperKey, (lengths.get(upperKey) ?? 0) + end - start);
        }
        if (end === upperEnd) upperRun++;
        start = end;
      }
    }
  });
  const borders: Border[] = [];
  lengths.forEach((lengthPx, key) => {
    const secondRegion = key % regions.count;
    borders.push({ firstRegion: (key - secondRegion) / regions.count, secondRegion, lengthPx });
  });
  return borders;
}
