import { expandBounds, transformBounds, type Bounds } from '../../geometry/bounds';
import { invertMatrix } from '../../geometry/matrix';
import { type GroupItem } from '../../render/displayList';

/**
 * Converts the visible region from the space of the group's parent to the group's local space.
 * Content outside the result cannot affect the page, so a vector file leaves it out.
 */
export function getLocalVisibleBounds(
  { matrix, shadow }: GroupItem,
  visibleBounds: Bounds,
): Bounds {
  const localBounds = transformBounds(visibleBounds, invertMatrix(matrix));
  if (!shadow) return localBounds;
  return expandBounds(localBounds, Math.hypot(shadow.offsetX, shadow.offsetY) + 2 * shadow.blur);
}

/** Returns the overlap, or null when it has no area. */
export function clipBounds(bounds: Bounds, clip: Bounds): Bounds | null {
  const x = Math.max(bounds.x, clip.x);
  const y = Math.max(bounds.y, clip.y);
  const width = Math.min(bounds.x + bounds.width, clip.x + clip.width) - x;
  const height = Math.min(bounds.y + bounds.height, clip.y + clip.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
