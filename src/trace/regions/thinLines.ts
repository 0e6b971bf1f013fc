import { type Bitmap } from '../bitmap';
import { BLANK_COLOR, type Palette } from '../colors/palette';
import { getSquaredDistance, unpackPixel } from '../colors/rgb';
import { processInChunks, type Task } from '../task';
import { RUNS_PER_CHUNK, type Runs } from './runs';

const MIN_LINE_SQUARED_CONTRAST = 120 ** 2;

/**
 * The pixels of a thin slanted line touch only at their corners, so each would be merged away as a
 * speckle. This joins them with one more pixel per corner, in place.
 */
export function* connectThinLines(
  { pixels, width }: Bitmap,
  labels: Uint8Array,
  runs: Runs,
  { colors, squaredDistances }: Palette,
): Task<void> {
  /** A line is rarer than its background and contrasts with it. */
  const isLineOn = colors.map((color, label) =>
    colors.map(
      (background, backgroundLabel) =>
        color.sampleCount < background.sampleCount &&
        (squaredDistances[label]?.[backgroundLabel] ?? 0) >= MIN_LINE_SQUARED_CONTRAST,
    ),
  );

  function fillCorner(label: number, firstIndex: number, secondIndex: number): void {
    const isLine = isLineOn[label];
    if (!isLine?.[labels[firstIndex] ?? 0] || !isLine[labels[secondIndex] ?? 0]) return;
    const color = colors[label] ?? BLANK_COLOR;
    const firstDistance = getSquaredDistance(unpackPixel(pixels[firstIndex] ?? 0), color);
    const secondDistance = getSquaredDistance(unpackPixel(pixels[secondIndex] ?? 0), color);
    labels[firstDistance <= secondDistance ? firstIndex : secondIndex] = label;
  }

  yield* processInChunks(runs.count, RUNS_PER_CHUNK / 2, (startRun, endRun) => {
    const { starts } = runs;
    for (let run = startRun; run < endRun; run++) {
      const right = starts[run] ?? 0;
      const upperLeftLabel = labels[right - 1 - width] ?? 0;
      const upperRightLabel = labels[right - width] ?? 0;
      if (upperLeftLabel === upperRightLabel) continue;
      if (labels[right] === upperLeftLabel) fillCorner(upperLeftLabel, right - 1, right - width);
      if (labels[right - 1] === upperRightLabel)
        fillCorner(upperRightLabel, right, right - 1 - width);
    }
  });
}
