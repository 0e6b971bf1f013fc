import { processInChunks, type Task } from '../task';

export const RUNS_PER_CHUNK = 4096;

const PIXELS_PER_CHUNK = 65_536;

/**
 * The maximal sequences of equal labels, in pixel order. The bitmap's padding ends every opaque run
 * within its row; a blank run can continue into the next.
 */
export interface Runs {
  count: number;
  /** The index of each run's first pixel. The entry at `count` is the pixel count. */
  starts: Int32Array;
  labels: Uint8Array;
}

export function* findRuns(pixelLabels: Uint8Array): Task<Runs> {
  const pixelCount = pixelLabels.length;
  // The first run is the blank padding, so the zero-filled first entries describe it.
  const runs = {
    count: 1,
    starts: new Int32Array(pixelCount + 1),
    labels: new Uint8Array(pixelCount),
  };
  yield* processInChunks(pixelCount, PIXELS_PER_CHUNK, (startIndex, endIndex) =>
    appendRuns(runs, pixelLabels, startIndex, endIndex),
  );
  runs.starts[runs.count] = pixelCount;
  return runs;
}

function appendRuns(
  runs: Runs,
  pixelLabels: Uint8Array,
  startIndex: number,
  endIndex: number,
): void {
  const { starts, labels } = runs;
  // Comparing four labels at once skips through long runs.
  const words = new Int32Array(pixelLabels.buffer, 0, pixelLabels.length >> 2);
  let { count } = runs;
  let label = labels[count - 1] ?? 0;
  let repeatedLabel = label * 0x01010101;
  for (let wordStart = startIndex; wordStart < endIndex; wordStart += 4) {
    if (words[wordStart >> 2] === repeatedLabel) continue;
    for (let index = wordStart; index < wordStart + 4; index++) {
      const pixelLabel = pixelLabels[index] ?? label;
      if (pixelLabel === label) continue;
      label = pixelLabel;
      starts[count] = index;
      labels[count++] = label;
    }
    repeatedLabel = label * 0x01010101;
  }
  runs.count = count;
}
