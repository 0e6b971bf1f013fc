import { type Bounds } from '../../geometry/bounds';
import { type Point } from '../../geometry/point';

// These functions also run on the UI thread. A worklet can call only other worklets, and it
// captures them where it is defined, so each is declared before its callers.

const MIN_ZOOM = 0.05;
export const MAX_ZOOM = 64;

/** Maps page space to screen space: scale by `zoom`, then translate by (`x`, `y`). */
export type Camera = { x: number; y: number; zoom: number };

export function convertToScreenPoint(pagePoint: Point, { x, y, zoom }: Camera): Point {
  'worklet';
  return { x: pagePoint.x * zoom + x, y: pagePoint.y * zoom + y };
}

export function convertToPagePoint(screenPoint: Point, { x, y, zoom }: Camera): Point {
  'worklet';
  return { x: (screenPoint.x - x) / zoom, y: (screenPoint.y - y) / zoom };
}

export function convertToScreenBounds(pageBounds: Bounds, camera: Camera): Bounds {
  'worklet';
  const { x, y } = convertToScreenPoint(pageBounds, camera);
  return { x, y, width: pageBounds.width * camera.zoom, height: pageBounds.height * camera.zoom };
}

export function convertToPageBounds(screenBounds: Bounds, camera: Camera): Bounds {
  'worklet';
  const { x, y } = convertToPagePoint(screenBounds, camera);
  const { width, height } = screenBounds;
  return { x, y, width: width / camera.zoom, height: height / camera.zoom };
}

/** Returns the camera that shows `pagePoint` at `screenPoint`. */
export function createCamera(pagePoint: Point, screenPoint: Point, zoom: number): Camera {
  'worklet';
  return { x: screenPoint.x - pagePoint.x * zoom, y: screenPoint.y - pagePoint.y * zoom, zoom };
}

/** The range extends down to `fitZoom` for a page that does not fit at the usual minimum. */
export function clampZoom(zoom: number, fitZoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(zoom, Math.min(MIN_ZOOM, fitZoom)));
}

function measureTouches(screenPoints: readonly Point[]): { center: Point; spread: number } {
  'worklet';
  const center = { x: 0, y: 0 };
  for (const { x, y } of screenPoints) {
    center.x += x / screenPoints.length;
    center.y += y / screenPoints.length;
  }
  let spread = 0;
  for (const { x, y } of screenPoints) spread += Math.hypot(x - center.x, y - center.y);
  return { center, spread };
}

/** Pans and zooms so that the page stays under fingers that moved between two lists of points. */
export function followTouches(
  camera: Camera,
  previousPoints: readonly Point[],
  currentPoints: readonly Point[],
  fitZoom: number,
): Camera {
  'worklet';
  const previous = measureTouches(previousPoints);
  const current = measureTouches(currentPoints);
  const zoom =
    previous.spread > 0
      ? clampZoom((camera.zoom * current.spread) / previous.spread, fitZoom)
      : camera.zoom;
  return createCamera(convertToPagePoint(previous.center, camera), current.center, zoom);
}
