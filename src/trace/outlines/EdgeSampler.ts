import { isPadding, type Bitmap } from '../bitmap';
import { type Layer, type LayerStack } from '../regions/layers';
import { type Task } from '../task';
import { getNeighborOffsets, type Contour } from './contours';
import { EdgeLocator } from './EdgeLocator';
import { type EdgePoint } from './edgePoint';
import { type FitSettings } from './fitSettings';

const POINTS_PER_CHUNK = 1024;
/** The number of pixel sides between hidden samples. A sharp edge is sampled at every side. */
const HIDDEN_STEP = 6;
const MIN_POINT_COUNT = 6;
const OPAQUE_ALPHA = 255;

/** Chooses the sides of a contour at which the edge of the source image is measured. */
export class EdgeSampler {
  private readonly locator: EdgeLocator;

  constructor(
    private readonly bitmap: Bitmap,
    private readonly stack: LayerStack,
    private readonly settings: FitSettings,
  ) {
    this.locator = new EdgeLocator(bitmap, stack.pixelLayers, settings);
  }

  /** A side is hidden when a later layer is painted on either of its two pixels. */
  *sampleContour(contour: Contour, layer: Layer): Task<EdgePoint[]> {
    const { locator, bitmap } = this;
    const { pixelLayers, layers } = this.stack;
    const { length } = contour;
    const layerIndex = layer.index;
    const neighborOffsets = getNeighborOffsets(bitmap.width);
    const blurredStep = Math.min(this.settings.blurredStep, Math.ceil(length / MIN_POINT_COUNT));
    const hiddenStep = Math.min(HIDDEN_STEP, Math.ceil(length / MIN_POINT_COUNT));
    const points: EdgePoint[] = [];
    let nextVisiblePosition = -1;
    let nextHiddenPosition = -1;
    for (let position = 0; position < length; position++) {
      const entry = contour[position] ?? 0;
      const innerPixel = entry >> 2;
      const outerPixel = innerPixel + (neighborOffsets[entry & 3] ?? 0);
      const outerIndex = pixelLayers[outerPixel] ?? 0;
      if (outerIndex === 0 && this.isImageEdge(innerPixel, outerPixel)) {
        this.appendImageEdgeCorners(points, contour, position);
      } else if (outerIndex > layerIndex || pixelLayers[innerPixel] !== layerIndex) {
        if (position < nextHiddenPosition) continue;
        const direction = outerIndex > layerIndex ? 1 : -1;
        points.push(locator.locateHiddenPoint(contour, position, layerIndex, direction));
        nextHiddenPosition = position + hiddenStep;
      } else {
        if (position < nextVisiblePosition) continue;
        if (position === nextVisiblePosition && isStairStep(contour, position)) continue;
        const point = locator.locateVisiblePoint(
          entry,
          layer.color,
          (layers[outerIndex] ?? layer).color,
        );
        points.push(point);
        nextVisiblePosition = position + (point.kind === 'sharp' ? 1 : blurredStep);
      }
      if (points.length % POINTS_PER_CHUNK === POINTS_PER_CHUNK - 1) yield;
    }
    return points;
  }

  private isImageEdge(innerPixel: number, outerPixel: number): boolean {
    const isHardEdge = this.bitmap.pixels[outerPixel] === 0 && this.isOpaque(innerPixel);
    return isHardEdge && isPadding(this.bitmap, outerPixel);
  }

  private isOpaque(pixelIndex: number): boolean {
    return (this.bitmap.pixels[pixelIndex] ?? 0) >>> 24 === OPAQUE_ALPHA;
  }

  /** An outline follows the image's edge exactly, so only the two ends of that part need points. */
  private appendImageEdgeCorners(points: EdgePoint[], contour: Contour, position: number): void {
    const entry = contour[position] ?? 0;
    for (let step = -1; step <= 1; step += 2) {
      const neighbor = contour[(position + contour.length + step) % contour.length] ?? 0;
      if ((neighbor & 3) === (entry & 3) && this.isOpaque(neighbor >> 2)) continue;
      const corner = this.locator.locatePixelCorner(entry, step);
      const lastPoint = points.at(-1);
      if (lastPoint?.x !== corner.x || lastPoint.y !== corner.y) points.push(corner);
    }
  }
}

/** The single step of a staircase runs across the edge, where the color barely changes. */
function isStairStep(contour: Contour, position: number): boolean {
  const previousSide = (contour[position - 1] ?? 0) & 3;
  return (
    previousSide !== ((contour[position] ?? 0) & 3) &&
    previousSide === ((contour[position + 1] ?? 0) & 3)
  );
}
