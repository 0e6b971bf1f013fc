import { NO_SHAPE, type Layer, type LayerStack } from '../regions/layers';
import { RUNS_PER_CHUNK } from '../regions/runs';
import { type Task } from '../task';

const SIDES_PER_CHUNK = 8192;
const LEFT_SIDE = 0;

/**
 * The pixel sides around an area, clockwise, or around a hole, counterclockwise. An entry is 4
 * times the index of the inner pixel plus its side: left 0, top 1, right 2, bottom 3.
 */
export type Contour = number[];

/** A connected area of one layer. Its first contour is the outer one. */
export interface Shape {
  layer: Layer;
  contours: Contour[];
}

/** Returns, for each side, the offset from a pixel's index to that of its neighbor. */
export function getNeighborOffsets(bitmapWidth: number): number[] {
  return [-1, -bitmapWidth, 1, bitmapWidth];
}

/** Returns the shapes back to front. */
export function* traceContours(
  { layers, regions, pixelLayers }: LayerStack,
  bitmapWidth: number,
): Task<Shape[]> {
  const { starts, count } = regions.runs;
  const neighborOffsets = getNeighborOffsets(bitmapWidth);
  // Bit `index - 1` is set once a contour of that layer has passed the left side of the pixel.
  const visitedLayers = new Uint16Array(pixelLayers.length);
  const shapes = new Map<number, Shape>();
  for (let run = 1; run < count; run++) {
    const start = starts[run] ?? 0;
    const leftIndex = pixelLayers[start - 1] ?? 0;
    // The run starts on the outline of its layer and of each ancestor that ends there too.
    for (let layer = layers[pixelLayers[start] ?? 0] ?? null; layer; layer = layer.parent) {
      if (leftIndex >= layer.index && leftIndex <= layer.lastDescendantIndex) break;
      if ((visitedLayers[start] ?? 0) & (1 << (layer.index - 1))) continue;
      const shapeId = layer.shapeIds[regions.runRegions[run] ?? 0] ?? NO_SHAPE;
      if (shapeId === NO_SHAPE) continue;
      const key = layer.index * regions.count + shapeId;
      const shape = shapes.get(key) ?? { layer, contours: [] };
      shapes.set(key, shape);
      shape.contours.push(
        yield* followContour(pixelLayers, visitedLayers, neighborOffsets, layer, start),
      );
      yield;
    }
    if (run % RUNS_PER_CHUNK === 0) yield run / count;
  }
  return [...shapes.values()].sort((first, second) => first.layer.index - second.layer.index);
}

/** Walks along the pixel sides with the layer to its right, until it is back at `startPixel`. */
function* followContour(
  pixelLayers: Uint8Array,
  visitedLayers: Uint16Array,
  neighborOffsets: readonly number[],
  { index, lastDescendantIndex }: Layer,
  startPixel: number,
): Task<Contour> {
  const contour: Contour = [];
  const layerBit = 1 << (index - 1);
  let pixel = startPixel;
  let side = LEFT_SIDE;
  let length = 0;
  do {
    contour[length++] = 4 * pixel + side;
    if (side === LEFT_SIDE) visitedLayers[pixel] = (visitedLayers[pixel] ?? 0) | layerBit;
    const nextSide = (side + 1) & 3;
    const aheadPixel = pixel + (neighborOffsets[nextSide] ?? 0);
    const aheadIndex = pixelLayers[aheadPixel] ?? 0;
    if (aheadIndex < index || aheadIndex > lastDescendantIndex) {
      side = nextSide;
    } else {
      const diagonalPixel = aheadPixel + (neighborOffsets[side] ?? 0);
      const diagonalIndex = pixelLayers[diagonalPixel] ?? 0;
      if (diagonalIndex < index || diagonalIndex > lastDescendantIndex) {
        pixel = aheadPixel;
      } else {
        pixel = diagonalPixel;
        side = (side + 3) & 3;
      }
    }
    if (length % SIDES_PER_CHUNK === 0) yield;
  } while (pixel !== startPixel || side !== LEFT_SIDE);
  return contour;
}
