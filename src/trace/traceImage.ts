import { type Artwork } from '../document/artwork';
import { type ImagePixels } from '../images/rasterImage';
import { createBitmap, type Bitmap } from './bitmap';
import { labelPixels } from './colors/labels';
import { normalizeLighting } from './colors/lighting';
import { buildPalette, type Palette } from './colors/palette';
import { traceContours } from './outlines/contours';
import { createFitSettings } from './outlines/fitSettings';
import { limitShapeCount } from './outlines/shapeLimit';
import { fitShapePaths } from './outlines/shapePaths';
import { removeEdgeBlends } from './regions/edgeBlends';
import { stackLayers } from './regions/layers';
import { findRuns, type Runs } from './regions/runs';
import { mergeSpeckles } from './regions/speckles';
import { connectThinLines } from './regions/thinLines';
import { DETAIL_LIMITS, MAX_COLOR_COUNT, MIN_COLOR_COUNT, type TraceSettings } from './settings';
import { type Task } from './task';

/** The overall progress at the start and at the end of each stage. */
const STAGE_PROGRESS = {
  lighting: [0, 0.08],
  palette: [0.08, 0.12],
  labels: [0.12, 0.22],
  edges: [0.22, 0.35],
  speckles: [0.35, 0.5],
  layers: [0.5, 0.56],
  contours: [0.56, 0.64],
  curves: [0.64, 1],
} as const;

export type TraceStage = keyof typeof STAGE_PROGRESS;

/**
 * Converts pixels to filled paths in the image's coordinates. The artwork has no layers when there
 * is nothing to trace. Run the task with `runTask`.
 */
export function* traceImage(
  image: ImagePixels,
  settings: TraceSettings,
  onStageEnd?: (stage: TraceStage) => void,
): Task<Artwork> {
  const { colorCount, detail, ignoreWhite } = settings;
  if (!(colorCount >= MIN_COLOR_COUNT && colorCount <= MAX_COLOR_COUNT)) {
    throw new RangeError(
      `colorCount must be between ${MIN_COLOR_COUNT} and ${MAX_COLOR_COUNT}, received ${colorCount}`,
    );
  }

  function* runStage<Result>(stage: TraceStage, task: Task<Result>): Task<Result> {
    const [start, end] = STAGE_PROGRESS[stage];
    yield start;
    let step = task.next();
    for (; !step.done; step = task.next()) {
      yield step.value === undefined ? undefined : start + step.value * (end - start);
    }
    onStageEnd?.(stage);
    return step.value;
  }

  const limits = DETAIL_LIMITS[detail];
  const bitmap = createBitmap(image);
  if (ignoreWhite) yield* runStage('lighting', normalizeLighting(bitmap));
  const palette = yield* runStage('palette', buildPalette(bitmap, settings));
  const labels = yield* runStage('labels', labelPixels(bitmap, palette));
  const runs = yield* runStage('edges', cleanEdges(bitmap, labels, palette));
  const regions = yield* runStage('speckles', mergeSpeckles(runs, bitmap, palette, limits));
  const stack = yield* runStage('layers', stackLayers(regions, bitmap.width, palette));
  const shapes = yield* runStage('contours', traceContours(stack, bitmap.width));
  const pathShapes = limitShapeCount(shapes, limits.maxPathCount);
  const fitSettings = createFitSettings(limits.tolerancePx, palette);
  const layers = yield* runStage('curves', fitShapePaths(pathShapes, bitmap, stack, fitSettings));
  return { width: image.width, height: image.height, layers };
}

function* cleanEdges(bitmap: Bitmap, labels: Uint8Array, palette: Palette): Task<Runs> {
  const runs = yield* findRuns(labels);
  if (!palette.isFlat) return runs;
  yield* removeEdgeBlends(bitmap, labels, runs, palette);
  yield* connectThinLines(bitmap, labels, runs, palette);
  return yield* findRuns(labels);
}
