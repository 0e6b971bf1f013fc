import { type Bounds } from '../../geometry/bounds';
import { type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';

/** A point or a rectangle in window coordinates. */
export type MenuAnchor = Point & Partial<Bounds>;

const ANCHOR_GAP = 4;

/**
 * Returns the top-left corner of a menu inside `area`: below `anchor` where it fits, otherwise on
 * the side with more room. A null anchor centers the menu.
 */
export function computeMenuPosition(
  anchor: MenuAnchor | null,
  { width, height }: Pick<Bounds, 'width' | 'height'>,
  area: Bounds,
): Point {
  const maxX = area.x + area.width - width;
  const maxY = area.y + area.height - height;
  if (!anchor) return { x: (area.x + maxX) / 2, y: (area.y + maxY) / 2 };

  const belowY = anchor.y + (anchor.height ?? 0) + ANCHOR_GAP;
  const aboveY = anchor.y - ANCHOR_GAP - height;
  const isBelow = belowY - maxY <= Math.max(0, area.y - aboveY);
  return {
    x: clampNumber(anchor.x + ((anchor.width ?? 0) - width) / 2, area.x, maxX),
    y: clampNumber(isBelow ? belowY : aboveY, area.y, maxY),
  };
}
