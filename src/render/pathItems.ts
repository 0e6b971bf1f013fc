import { type PathNode } from '../document/node';
import { isPaintOpaque } from '../document/paint';
import { createBounds, expandBounds, transformBounds, type Bounds } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import { type PathGeometry, type Subpath } from '../geometry/path';
import { createRectSubpaths } from '../geometry/primitives';
import { createGroupItem, createPathItem } from './displayItems';
import { type DisplayItem, type DisplayStroke, type GroupItem, type PathItem } from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';
import { getNodeGeometry } from './nodeGeometry';

export function buildPathItems(node: PathNode): DisplayItem[] {
  const bounds = createBounds(node);
  const geometry = getNodeGeometry(node);
  const paintBounds = getPathPaintBounds(node);
  const fill = resolvePaint(node.fill, paintBounds);
  const stroke = resolveStroke(node.stroke, paintBounds);
  if (!stroke || node.strokeAlignment !== 'outside') {
    return [createPathItem(geometry, bounds, fill, stroke)];
  }
  const outlineItem = createOutlineItem(geometry, bounds, stroke);
  return [
    isPaintOpaque(node.fill) ? outlineItem : clipToOutside(outlineItem, geometry.subpaths),
    createPathItem(geometry, bounds, fill),
  ];
}

/** Returns the local-space region that the node's gradients span. */
export function getPathPaintBounds(node: PathNode): Bounds {
  if (!node.gradientRect) return createBounds(node);
  return transformBounds(node.gradientRect, createScale(node.width, node.height));
}

/** Strokes at twice the width. An opaque fill or `clipToOutside` then hides the inner half. */
export function createOutlineItem(
  geometry: PathGeometry,
  bounds: Bounds,
  stroke: DisplayStroke,
): PathItem {
  // A miter at a corner inside a letter would stick out of the outline.
  return createPathItem(geometry, bounds, null, {
    ...stroke,
    width: stroke.width * 2,
    lineJoin: 'round',
  });
}

/** `subpaths` must not cross each other, because the clip uses the even-odd rule. */
export function clipToOutside(item: PathItem, subpaths: readonly Subpath[]): GroupItem {
  const frame = createRectSubpaths(expandBounds(item.bounds, item.bounds.height));
  return createGroupItem([item], {
    clip: { subpaths: [...frame, ...subpaths], fillRule: 'evenodd' },
  });
}
