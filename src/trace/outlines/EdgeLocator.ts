import { PADDING_PX, type Bitmap } from '../bitmap';
import { type PaletteColor } from '../colors/palette';
import { getNeighborOffsets, type Contour } from './contours';
import { type EdgePoint } from './edgePoint';
import { type FitSettings } from './fitSettings';

/** An edge is sharp when the color step across it is this many times the noise of its colors. */
const SHARP_STEP_RATIO = 2;
const MAX_COLOR_NOISE = 45;
/** The tolerance of a point grows with the blur of its edge, between these factors. */
const MIN_TOLERANCE_FACTOR = 0.77;
const ALIASED_TOLERANCE_FACTOR = 1.4;
const MAX_TOLERANCE_FACTOR = 3;
/** How far an outline extends beneath the layers that hide it. */
const MAX_OVERLAP_PX = 4;
const MIN_OVERLAP_PX = 0.6;
const MIN_LINE_RADIUS_PX = 0.35;
/** The outward normal of each pixel side, in the order of `Contour`. */
const NORMALS_X = [-1, 0, 1, 0];
const NORMALS_Y = [0, -1, 0, 1];
/** From a pixel's column or row in the bitmap to its center in the source image. */
const CENTER_OFFSET = 0.5 - PADDING_PX;

/** Turns the pixel sides of a contour into points with subpixel precision. */
export class EdgeLocator {
  private readonly neighborOffsets: number[];

  constructor(
    private readonly bitmap: Bitmap,
    private readonly pixelLayers: Uint8Array,
    private readonly settings: FitSettings,
  ) {
    this.neighborOffsets = getNeighborOffsets(bitmap.width);
  }

  /** Returns the start (`step` -1) or the end (1) of a pixel side. */
  locatePixelCorner(entry: number, step: number): EdgePoint {
    const { width } = this.bitmap;
    const side = entry & 3;
    const otherSide = (side + step) & 3;
    const column = (entry >> 2) % width;
    const row = ((entry >> 2) - column) / width;
    return {
      x: column + CENTER_OFFSET + ((NORMALS_X[side] ?? 0) + (NORMALS_X[otherSide] ?? 0)) / 2,
      y: row + CENTER_OFFSET + ((NORMALS_Y[side] ?? 0) + (NORMALS_Y[otherSide] ?? 0)) / 2,
      tolerancePx: this.settings.tolerancePx,
      kind: 'corner',
      isAliased: false,
    };
  }

  /** Finds where the color is halfway between the two layers, from one pixel center to the next. */
  locateVisiblePoint(entry: number, inner: PaletteColor, outer: PaletteColor): EdgePoint {
    const { pixels, width } = this.bitmap;
    const { tolerancePx, minColorNoise } = this.settings;
    const side = entry & 3;
    const index = entry >> 2;
    const innerPixel = pixels[index] ?? 0;
    const neighborOffset = this.neighborOffsets[side] ?? 0;
    const outerPixel = pixels[index + neighborOffset] ?? 0;
    let offset;
    let toleranceFactor = 0;
    if (innerPixel >= 0 || outerPixel >= 0) {
      const innerAlpha = innerPixel >>> 24;
      offset = (innerAlpha - 127.5) / (innerAlpha - (outerPixel >>> 24));
    } else {
      // Both pixels are projected onto the axis between the two palette colors.
      const r = inner.r - outer.r;
      const g = inner.g - outer.g;
      const b = inner.b - outer.b;
      const squaredLength = r * r + g * g + b * b;
      const innerValue =
        r * (innerPixel & 255) + g * ((innerPixel >> 8) & 255) + b * ((innerPixel >> 16) & 255);
      const outerValue =
        r * (outerPixel & 255) + g * ((outerPixel >> 8) & 255) + b * ((outerPixel >> 16) & 255);
      const middleValue = r * outer.r + g * outer.g + b * outer.b + squaredLength / 2;
      const step = innerValue > outerValue ? innerValue - outerValue : 1;
      offset = (innerValue - middleValue) / step;
      const noise = Math.min(MAX_COLOR_NOISE, inner.spread + outer.spread + minColorNoise);
      toleranceFactor = (SHARP_STEP_RATIO * noise * Math.sqrt(squaredLength)) / step;
    }
    // The colors do not cross here when an earlier stage has relabeled one of the pixels.
    if (!(offset > -0.25 && offset < 1.25)) offset = 0.5;
    const column = index % width;
    // Without antialiasing every offset is one half, and a close fit would follow the pixel steps.
    const isAliased = offset === 0.5;
    offset = this.widenThinLine(index, neighborOffset, offset);
    const minFactor = isAliased ? ALIASED_TOLERANCE_FACTOR : MIN_TOLERANCE_FACTOR;
    return {
      x: column + CENTER_OFFSET + offset * (NORMALS_X[side] ?? 0),
      y: (index - column) / width + CENTER_OFFSET + offset * (NORMALS_Y[side] ?? 0),
      tolerancePx:
        tolerancePx *
        (toleranceFactor < minFactor ? minFactor : Math.min(toleranceFactor, MAX_TOLERANCE_FACTOR)),
      kind: toleranceFactor <= 1 ? 'sharp' : 'blurred',
      isAliased,
    };
  }

  /**
   * Moves the point to the middle of the later layers that lie outside (`direction` 1) or inside
   * (-1) the contour. Two outlines along one edge would show a hairline or a fringe.
   */
  locateHiddenPoint(
    contour: Contour,
    position: number,
    layerIndex: number,
    direction: 1 | -1,
  ): EdgePoint {
    const { width } = this.bitmap;
    const { pixelLayers } = this;
    const { length } = contour;
    const entry = contour[position] ?? 0;
    const side = entry & 3;
    const previousSide = (contour[(position + length - 1) % length] ?? 0) & 3;
    const nextSide = (contour[(position + 1) % length] ?? 0) & 3;
    const normalX = NORMALS_X[side] ?? 0;
    const normalY = NORMALS_Y[side] ?? 0;
    // On a staircase the step is diagonal, so that it stays perpendicular to the edge.
    const stepX =
      direction *
      (normalX || Math.sign((NORMALS_X[previousSide] ?? 0) + (NORMALS_X[nextSide] ?? 0)));
    const stepY =
      direction *
      (normalY || Math.sign((NORMALS_Y[previousSide] ?? 0) + (NORMALS_Y[nextSide] ?? 0)));
    const indexStep = (stepY * width + stepX) | 0;
    const innerIndex = entry >> 2;
    let index = direction === 1 ? innerIndex + normalY * width + normalX : innerIndex;
    // An overlap beyond the radius of a small outline would turn it inside out.
    const maxDepth = Math.min(2 * MAX_OVERLAP_PX, length / (2 * Math.PI));
    let depth = 0;
    for (; depth < maxDepth && (pixelLayers[index] ?? 0) > layerIndex; index += indexStep) depth++;
    const column = innerIndex % width;
    return {
      x: column + CENTER_OFFSET + (normalX + stepX * depth) / 2,
      y: (innerIndex - column) / width + CENTER_OFFSET + (normalY + stepY * depth) / 2,
      tolerancePx: Math.max(this.settings.tolerancePx, depth / 2 - MIN_OVERLAP_PX),
      kind: 'hidden',
      isAliased: false,
    };
  }

  /** A line or a gap of one pixel barely reaches the halfway color, and would get no width. */
  private widenThinLine(index: number, neighborOffset: number, offset: number): number {
    const { pixelLayers } = this;
    if (offset < MIN_LINE_RADIUS_PX) {
      const isLine = pixelLayers[index - neighborOffset] === pixelLayers[index + neighborOffset];
      return isLine ? MIN_LINE_RADIUS_PX : offset;
    }
    if (offset <= 1 - MIN_LINE_RADIUS_PX) return offset;
    const isGap = pixelLayers[index] === pixelLayers[index + 2 * neighborOffset];
    return isGap ? 1 - MIN_LINE_RADIUS_PX : offset;
  }
}
