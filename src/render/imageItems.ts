import { type ImageNode } from '../document/node';
import { type Adjustments, type Photo } from '../document/photo';
import { createBounds, fitSize, transformBounds, type Bounds, type Size } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import { createArtworkItems, createGroupItem, createPathItem } from './displayItems';
import { type DisplayItem, type ImageItem } from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';
import { getNodeGeometry } from './nodeGeometry';
import { clipToOutside, createOutlineItem } from './pathItems';

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the clipped photo, or the fill and placeholder of an empty frame, then the border. */
export function buildImageItems(node: ImageNode): DisplayItem[] {
  const bounds = createBounds(node);
  const geometry = getNodeGeometry(node);
  // A fill beneath a photo would show as a colored fringe along its antialiased edge.
  const fill = node.photo ? null : resolvePaint(node.fill, bounds);
  const stroke = resolveStroke(node.stroke, bounds);
  const contentItems = buildContentItems(node, bounds);
  const items: DisplayItem[] = [];
  if (fill) items.push(createPathItem(geometry, bounds, fill));
  if (contentItems.length > 0) items.push(createGroupItem(contentItems, { clip: geometry }));
  if (stroke && node.strokeAlignment === 'outside') {
    items.unshift(clipToOutside(createOutlineItem(geometry, bounds, stroke), geometry.subpaths));
  } else if (stroke) {
    items.push(createPathItem(geometry, bounds, null, stroke));
  }
  return items;
}

/** Returns the centered part of the crop that has the aspect ratio of `boxSize`, in fractions. */
export function getVisibleSourceRect(photo: Photo, boxSize: Size): Bounds {
  const cropRectPx = transformBounds(photo.cropRect, createScale(photo.widthPx, photo.heightPx));
  const visibleRectPx = fitSize(boxSize, cropRectPx, 'contain');
  return transformBounds(visibleRectPx, createScale(1 / photo.widthPx, 1 / photo.heightPx));
}

export function createImageItem(
  { imageId }: Photo,
  adjustments: Adjustments,
  sourceRect: Bounds,
  bounds: Bounds,
): ImageItem {
  return {
    type: 'image',
    imageId,
    sourceRect,
    colorMatrix: createColorMatrix(adjustments),
    bounds,
  };
}

function buildContentItems(node: ImageNode, bounds: Bounds): DisplayItem[] {
  const { photo, placeholder } = node;
  if (bounds.width === 0 || bounds.height === 0) return [];
  if (photo) {
    return [createImageItem(photo, node.adjustments, getVisibleSourceRect(photo, bounds), bounds)];
  }
  return placeholder ? createArtworkItems(placeholder, fitSize(placeholder, bounds, 'cover')) : [];
}

/** Applies saturation, then brightness as a gain, then contrast about middle gray. */
export function createColorMatrix({
  brightness,
  contrast,
  saturation,
}: Adjustments): number[] | null {
  if (brightness === 0 && contrast === 0 && saturation === 0) return null;
  const contrastGain = 2 ** contrast;
  const gain = 2 ** brightness * contrastGain;
  const offset = (1 - contrastGain) / 2;
  const colorRows = [0, 1, 2].flatMap((rowIndex) => {
    const coefficients = LUMA_WEIGHTS.map((weight, columnIndex) => {
      const diagonalTerm = rowIndex === columnIndex ? 1 + saturation : 0;
      return gain * (diagonalTerm - saturation * weight);
    });
    return [...coefficients, 0, offset];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}
