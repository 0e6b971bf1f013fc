import { type DesignNode, type ImageNode } from '../../document/node';
import { FULL_CROP_RECT, type Photo } from '../../document/photo';
import {
  createBounds,
  createStretchMatrix,
  getBoundsCenter,
  transformBounds,
  type Bounds,
  type Size,
} from '../../geometry/bounds';
import { createScale } from '../../geometry/matrix';
import { type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { getVisibleSourceRect } from '../../render/imageItems';
import { type FrameLocation } from '../frame/frame';

export const MAX_PHOTO_ZOOM = 10;
export const SIDES: readonly FrameLocation[] = [
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

export type PhotoNode = ImageNode & { photo: Photo };

/** Both rectangles are in the local space of the node. */
export interface Crop {
  box: Bounds;
  /** Where the whole photo lies. It contains `box`. */
  photoRect: Bounds;
}

export function isPhotoNode(node: DesignNode | null): node is PhotoNode {
  return node?.type === 'image' && node.photo !== null;
}

export function getCrop(node: PhotoNode): Crop {
  const box = createBounds(node);
  const sourceToLocal = createStretchMatrix(getVisibleSourceRect(node.photo, box), box);
  return { box, photoRect: transformBounds(FULL_CROP_RECT, sourceToLocal) };
}

/** At a zoom of 1 the photo just covers the box. */
export function getPhotoZoom({ box, photoRect }: Crop): number {
  return Math.min(photoRect.width / box.width, photoRect.height / box.height);
}

/** Stops where an edge of the photo meets the box. */
export function movePhoto({ box, photoRect }: Crop, offset: Point): Crop {
  const x = clampNumber(photoRect.x + offset.x, box.x + box.width - photoRect.width, box.x);
  const y = clampNumber(photoRect.y + offset.y, box.y + box.height - photoRect.height, box.y);
  return { box, photoRect: { ...photoRect, x, y } };
}

export function zoomPhoto(
  crop: Crop,
  zoom: number,
  pivot: Point = getBoundsCenter(crop.box),
): Crop {
  const currentZoom = getPhotoZoom(crop);
  const scale = clampNumber(zoom, 1, Math.max(MAX_PHOTO_ZOOM, currentZoom)) / currentZoom;
  const photoRect = transformBounds(crop.photoRect, createScale(scale, scale, pivot));
  return movePhoto({ box: crop.box, photoRect }, { x: 0, y: 0 });
}

export function getRectPoint(rect: Bounds, location: FrameLocation): Point {
  return {
    x: rect.x + (rect.width * (location.x + 1)) / 2,
    y: rect.y + (rect.height * (location.y + 1)) / 2,
  };
}

/** Moves the edges of `rect` at `location`, within `outerRect` and down to `minSize`. */
export function moveRectEdges(
  rect: Bounds,
  location: FrameLocation,
  offset: Point,
  outerRect: Bounds,
  minSize: Size,
): Bounds {
  function moveAlong(axis: 'x' | 'y', dimension: keyof Size) {
    const minLength = Math.min(minSize[dimension], rect[dimension]);
    let start = rect[axis];
    let end = start + rect[dimension];
    if (location[axis] < 0)
      start = clampNumber(start + offset[axis], outerRect[axis], end - minLength);
    if (location[axis] > 0)
      end = clampNumber(
        end + offset[axis],
        start + minLength,
        outerRect[axis] + outerRect[dimension],
      );
    return [start, end - start] as const;
  }
  const [x, width] = moveAlong('x', 'width');
  const [y, height] = moveAlong('y', 'height');
  return { x, y, width, height };
}
