import { getDistance, scalePoint, subtractPoints, type Point } from '../../../geometry/point';
import { CORNERS, type FrameLocation } from '../../frame/frame';
import {
  getCrop,
  getPhotoZoom,
  getRectPoint,
  moveRectEdges,
  SIDES,
  zoomPhoto,
  type Crop,
  type PhotoNode,
} from '../../image/cropGeometry';
import { type HandleItem } from '../overlay';

export const HANDLE_TOLERANCE_SCREEN_PX = 22;

const MIN_BOX_LENGTH_SCREEN_PX = 24;

interface CropHandle {
  /** In the node's local space, like the offset of a drag. */
  point: Point;
  location: FrameLocation;
  shape: HandleItem['shape'];
  applyOffset: (crop: Crop, offset: Point) => Crop;
}

/** The corners of the photo zoom it. The edges of the box crop, unless that would distort a shape. */
export function getCropHandles(node: PhotoNode, zoom: number): CropHandle[] {
  const crop = getCrop(node);
  const edgeLocations = node.frame ? [] : [...SIDES, ...CORNERS];
  const edgeHandles = edgeLocations.map((location) => createEdgeHandle(crop, location, zoom));
  const zoomHandles = CORNERS.map((location) => createZoomHandle(crop, location)).filter(
    ({ point }) =>
      edgeHandles.every(
        (handle) => getDistance(handle.point, point) * zoom > HANDLE_TOLERANCE_SCREEN_PX,
      ),
  );
  return [...zoomHandles, ...edgeHandles];
}

function createEdgeHandle(crop: Crop, location: FrameLocation, zoom: number): CropHandle {
  const minLength = MIN_BOX_LENGTH_SCREEN_PX / zoom;
  return {
    point: getRectPoint(crop.box, location),
    location,
    shape: SIDES.includes(location) ? 'bar' : 'square',
    applyOffset: ({ box, photoRect }, offset) => ({
      box: moveRectEdges(box, location, offset, photoRect, { width: minLength, height: minLength }),
      photoRect,
    }),
  };
}

function createZoomHandle({ photoRect }: Crop, location: FrameLocation): CropHandle {
  const point = getRectPoint(photoRect, location);
  const pivot = getRectPoint(photoRect, scalePoint(location, -1));
  const diagonal = subtractPoints(point, pivot);
  return {
    point,
    location,
    shape: 'round',
    applyOffset(crop, offset) {
      const growth =
        (offset.x * diagonal.x + offset.y * diagonal.y) / getDistance(point, pivot) ** 2;
      return zoomPhoto(crop, getPhotoZoom(crop) * (1 + growth), pivot);
    },
  };
}
