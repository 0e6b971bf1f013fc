import { expandBounds, getBoundsCenter, type Bounds } from '../../geometry/bounds';
import { scalePoint } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { type RasterRegion } from '../../render/skia/rasterRegion';
import { type ViewportLayout } from '../stores/ViewportStore';
import {
  convertToPageBounds,
  convertToPagePoint,
  convertToScreenBounds,
  createCamera,
  MAX_ZOOM,
  type Camera,
} from './camera';

export const RULER_THICKNESS_SCREEN_PX = 18;
const FIT_MARGIN_SCREEN_PX = 16;
/** Keeps the zoom positive when the keyboard covers nearly all of a phone in landscape. */
const MIN_UNCOVERED_LENGTH_SCREEN_PX = 56;
const ROUNDING_TOLERANCE_SCREEN_PX = 0.5;

/** Returns the region that no ruler, sheet or keyboard covers. */
export function getUncoveredScreenBounds({ width, height, coveredHeight }: ViewportLayout): Bounds {
  const inset = RULER_THICKNESS_SCREEN_PX;
  return {
    x: inset,
    y: inset,
    width: Math.max(width - inset, MIN_UNCOVERED_LENGTH_SCREEN_PX),
    height: Math.max(height - coveredHeight - inset, MIN_UNCOVERED_LENGTH_SCREEN_PX),
  };
}

/** Returns the camera that centers `pageBounds` in the uncovered region, as large as they fit. */
export function createFitCamera(pageBounds: Bounds, layout: ViewportLayout): Camera {
  const region = getFitRegion(layout);
  const zoom = Math.min(
    region.width / pageBounds.width,
    region.height / pageBounds.height,
    MAX_ZOOM,
  );
  return createCamera(getBoundsCenter(pageBounds), getBoundsCenter(region), zoom);
}

/**
 * Returns a camera that shows all of `pageBounds`, at `preferredZoom` if they fit. It differs from
 * `camera` only on the axes where it has to.
 */
export function revealBounds(
  camera: Camera,
  pageBounds: Bounds,
  preferredZoom: number,
  layout: ViewportLayout,
): Camera {
  const region = expandBounds(getFitRegion(layout), ROUNDING_TOLERANCE_SCREEN_PX);
  const zoom = Math.min(preferredZoom, createFitCamera(pageBounds, layout).zoom);
  const centeredCamera = createCamera(getBoundsCenter(pageBounds), getBoundsCenter(region), zoom);
  if (zoom !== camera.zoom) return centeredCamera;
  const { x, y, width, height } = convertToScreenBounds(pageBounds, camera);
  const isInsideHorizontally = x >= region.x && x + width <= region.x + region.width;
  const isInsideVertically = y >= region.y && y + height <= region.y + region.height;
  return {
    x: isInsideHorizontally ? camera.x : centeredCamera.x,
    y: isInsideVertically ? camera.y : centeredCamera.y,
    zoom,
  };
}

/** Pans so that as much of `pageBounds` as possible lies in the uncovered region. */
export function constrainCamera(
  camera: Camera,
  pageBounds: Bounds,
  layout: ViewportLayout,
): Camera {
  const region = getFitRegion(layout);
  const bounds = convertToScreenBounds(pageBounds, camera);
  const getCorrection = (offset: number, freeLength: number) =>
    clampNumber(offset, Math.min(0, freeLength), Math.max(0, freeLength)) - offset;
  return {
    x: camera.x + getCorrection(bounds.x - region.x, region.width - bounds.width),
    y: camera.y + getCorrection(bounds.y - region.y, region.height - bounds.height),
    zoom: camera.zoom,
  };
}

/** Shrinks the view that `camera` has of an uncovered canvas into the uncovered region. */
export function shrinkView(camera: Camera, pageRect: Bounds, layout: ViewportLayout): Camera {
  const fullLayout = { ...layout, coveredHeight: 0 };
  const center = convertToPagePoint(getBoundsCenter(getUncoveredScreenBounds(fullLayout)), camera);
  const scale = createFitCamera(pageRect, layout).zoom / createFitCamera(pageRect, fullLayout).zoom;
  return createCamera(
    center,
    getBoundsCenter(getUncoveredScreenBounds(layout)),
    camera.zoom * scale,
  );
}

/** Returns the device pixels that show `pageRect`, or null when it is outside the viewport. */
export function getRasterRegion(
  pageRect: Bounds,
  camera: Camera,
  { width, height, pixelRatio }: ViewportLayout,
): RasterRegion | null {
  const deviceCamera = { ...scalePoint(camera, pixelRatio), zoom: camera.zoom * pixelRatio };
  const pageInDevicePixels = convertToScreenBounds(pageRect, deviceCamera);
  const x = Math.floor(Math.max(pageInDevicePixels.x, 0));
  const y = Math.floor(Math.max(pageInDevicePixels.y, 0));
  const right = Math.min(pageInDevicePixels.x + pageInDevicePixels.width, width * pixelRatio);
  const bottom = Math.min(pageInDevicePixels.y + pageInDevicePixels.height, height * pixelRatio);
  const size = { width: Math.ceil(right) - x, height: Math.ceil(bottom) - y };
  if (size.width <= 0 || size.height <= 0) return null;
  return { size, pageBounds: convertToPageBounds({ x, y, ...size }, deviceCamera) };
}

function getFitRegion(layout: ViewportLayout): Bounds {
  return expandBounds(getUncoveredScreenBounds(layout), -FIT_MARGIN_SCREEN_PX);
}
