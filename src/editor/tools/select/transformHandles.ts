import { intersectsBounds, type Bounds } from '../../../geometry/bounds';
import { addPoints, getDistance, ORIGIN, scalePoint, type Point } from '../../../geometry/point';
import { clampNumber } from '../../../geometry/scalar';
import {
  BOTTOM_RIGHT,
  CORNERS,
  getFrameBounds,
  getFramePoint,
  isPointInFrame,
  rotateWithFrame,
  TOP_LEFT,
  type Frame,
  type FrameLocation,
} from '../../frame/frame';
import { type TransformTarget } from '../../stores/FrameStore';
import { type ViewportStore } from '../../stores/ViewportStore';
import { type ButtonItem, type HandleItem } from '../overlay';

const TOUCH_RADIUS_SCREEN_PX = 22;
/** Inside the frame a drag usually means a move, so handles have a smaller tolerance there. */
const INNER_TOUCH_RADIUS_SCREEN_PX = 10;
/** Handles move outward to span at least this length, which leaves a small node uncovered. */
const MIN_HANDLE_SPAN_SCREEN_PX = 24;
/** A shorter side has no room for a side handle between two corner handles. */
const MIN_FULL_SIDE_SCREEN_PX = 44;
const BUTTON_OFFSET_SCREEN_PX = { x: 22, y: 36 };
/** The bottom right corner of the viewport, where the zoom pill takes the touches. */
const ZOOM_PILL_SIZE_SCREEN_PX = { width: 96, height: 44 };

export type TransformHandle = ButtonItem | (HandleItem & { location: FrameLocation });

export function getTransformHandles(
  target: TransformTarget,
  { zoom, uncoveredPageBounds, isCovered }: ViewportStore,
): TransformHandle[] {
  const { frame } = target;
  const resizeHandles = getResizeLocations(target, zoom).map((location) =>
    createResizeHandle(frame, location, zoom),
  );
  if (isCovered || !uncoveredPageBounds) return resizeHandles;
  return [...resizeHandles, ...createButtons(frame, zoom, uncoveredPageBounds)];
}

/** Returns the handle nearest to `point`, if one is within the touch tolerance. */
export function findTransformHandle(
  target: TransformTarget,
  viewport: ViewportStore,
  point: Point,
): TransformHandle | null {
  const { zoom } = viewport;
  const minSpan = MIN_HANDLE_SPAN_SCREEN_PX / zoom;
  const width = Math.max(target.frame.width, minSpan);
  const height = Math.max(target.frame.height, minSpan);
  const isInside = isPointInFrame({ ...target.frame, width, height }, point);
  const innerRadius = Math.min(INNER_TOUCH_RADIUS_SCREEN_PX / zoom, width / 4, height / 4);
  const [nearest] = getTransformHandles(target, viewport)
    .map((handle) => ({ handle, distance: getDistance(point, getHandlePoint(handle, zoom)) }))
    .filter(({ handle, distance }) =>
      isInside && handle.kind === 'handle'
        ? distance <= innerRadius
        : distance <= TOUCH_RADIUS_SCREEN_PX / zoom,
    )
    .sort((first, second) => first.distance - second.distance);
  return nearest?.handle ?? null;
}

function getHandlePoint({ point, screenOffset = ORIGIN }: TransformHandle, zoom: number): Point {
  return addPoints(point, scalePoint(screenOffset, 1 / zoom));
}

/** A frame that is small on screen gets fewer handles, so that each remains easy to hit. */
function getResizeLocations(
  { frame, stretchAxes }: TransformTarget,
  zoom: number,
): FrameLocation[] {
  const farSides = stretchAxes.map((axis) => ({ ...ORIGIN, [axis]: 1 }));
  const sides = [...stretchAxes.map((axis) => ({ ...ORIGIN, [axis]: -1 })), ...farSides];
  const shortLength = Math.min(frame.width, frame.height) * zoom;
  const longLength = Math.max(frame.width, frame.height) * zoom;
  if (longLength === 0) return [];
  if (shortLength === 0 && sides.length > 0) return sides;
  if (shortLength >= MIN_FULL_SIDE_SCREEN_PX) return [...sides, ...CORNERS];
  if (longLength >= MIN_FULL_SIDE_SCREEN_PX && farSides.length > 0) return [...farSides, TOP_LEFT];
  return [TOP_LEFT, BOTTOM_RIGHT];
}

function createResizeHandle(frame: Frame, location: FrameLocation, zoom: number): TransformHandle {
  const padding = {
    x: location.x * getHandlePadding(frame.width, zoom),
    y: location.y * getHandlePadding(frame.height, zoom),
  };
  return {
    kind: 'handle',
    location,
    shape: location.x !== 0 && location.y !== 0 ? 'round' : 'bar',
    point: getFramePoint(frame, location),
    screenOffset: rotateWithFrame(frame, padding),
    rotation: frame.rotation + (location.x === 0 ? 90 : 0),
  };
}

/** Returns how far the handles move outward from a frame of `lengthPx`, in screen px. */
function getHandlePadding(lengthPx: number, zoom: number): number {
  return Math.max(0, MIN_HANDLE_SPAN_SCREEN_PX - lengthPx * zoom) / 2;
}

/** Puts the rotate and move buttons below the frame, or as near to there as the viewport allows. */
function createButtons(frame: Frame, zoom: number, visibleBounds: Bounds): ButtonItem[] {
  const bounds = getFrameBounds(frame);
  if (!intersectsBounds(bounds, visibleBounds)) return [];
  const offsetX = BUTTON_OFFSET_SCREEN_PX.x;
  const offsetY = BUTTON_OFFSET_SCREEN_PX.y + getHandlePadding(bounds.height, zoom);
  const marginX = (offsetX + TOUCH_RADIUS_SCREEN_PX) / zoom;
  const marginY = (offsetY + TOUCH_RADIUS_SCREEN_PX) / zoom;
  const maxY = visibleBounds.y + visibleBounds.height - marginY;
  const bottom = bounds.y + bounds.height;
  const isAbove = bottom > maxY && bounds.y - marginY > visibleBounds.y;
  const isBesidePill = !isAbove && bottom > maxY - ZOOM_PILL_SIZE_SCREEN_PX.height / zoom;
  const rightMargin = marginX + (isBesidePill ? ZOOM_PILL_SIZE_SCREEN_PX.width / zoom : 0);
  const maxX = visibleBounds.x + visibleBounds.width - rightMargin;
  const point = {
    x: clampNumber(frame.center.x, visibleBounds.x + marginX, maxX),
    y: isAbove ? bounds.y : Math.min(bottom, maxY),
  };
  const y = isAbove ? -offsetY : offsetY;
  return [
    { kind: 'button', icon: 'rotate', point, screenOffset: { x: -offsetX, y } },
    { kind: 'button', icon: 'move', point, screenOffset: { x: offsetX, y } },
  ];
}
