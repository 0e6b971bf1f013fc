import { type FrameLocation } from '../../editor/frame/frame';
import { moveRectEdges } from '../../editor/image/cropGeometry';
import { type Bounds } from '../../geometry/bounds';
import { type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';

const EDGE_TOLERANCE = 28;
const MIN_BOX_SIZE = { width: 32, height: 32 };

/** Returns the edges that a finger at `point` holds. In the middle of the box it holds none. */
export function findDraggedEdges(box: Bounds, point: Point): FrameLocation {
  return { x: findEdge(point.x - box.x, box.width), y: findEdge(point.y - box.y, box.height) };
}

/** Moves the edges at `location`, or the whole box when there are none, within `imageRect`. */
export function dragCropBox(
  box: Bounds,
  location: FrameLocation,
  offset: Point,
  imageRect: Bounds,
): Bounds {
  if (location.x !== 0 || location.y !== 0)
    return moveRectEdges(box, location, offset, imageRect, MIN_BOX_SIZE);
  return {
    ...box,
    x: clampNumber(box.x + offset.x, imageRect.x, imageRect.x + imageRect.width - box.width),
    y: clampNumber(box.y + offset.y, imageRect.y, imageRect.y + imageRect.height - box.height),
  };
}

function findEdge(position: number, length: number): number {
  const tolerance = Math.min(EDGE_TOLERANCE, length / 3);
  if (position < tolerance) return -1;
  return position > length - tolerance ? 1 : 0;
}
