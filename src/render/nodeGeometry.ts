import { ICON_VIEW_BOX_SIZE, type NodeOfType } from '../document/node';
import { createBounds } from '../geometry/bounds';
import { createScale } from '../geometry/matrix';
import { transformSubpaths, type PathGeometry, type Subpath } from '../geometry/path';
import { stretchSubpaths } from '../geometry/pathBounds';
import {
  createEllipseSubpaths,
  createRectSubpaths,
  createRegularPolygonSubpaths,
  createStarSubpaths,
} from '../geometry/primitives';

/** A node whose fill and stroke follow one path. */
export type GeometricNode = NodeOfType<
  'rect' | 'ellipse' | 'polygon' | 'star' | 'path' | 'icon' | 'image'
>;

/** Returns the node's path in its local space. */
export function getNodeGeometry(node: GeometricNode): PathGeometry {
  const subpaths = getNodeSubpaths(node);
  if (node.type === 'path') return { subpaths, fillRule: node.fillRule };
  if (node.type === 'image' && node.frame) return { subpaths, fillRule: node.frame.fillRule };
  return { subpaths, fillRule: 'nonzero' };
}

function getNodeSubpaths(node: GeometricNode): Subpath[] {
  switch (node.type) {
    case 'rect':
      return createRectSubpaths(createBounds(node), node.cornerRadius);
    case 'ellipse':
      return createEllipseSubpaths(createBounds(node));
    case 'polygon':
      return createRegularPolygonSubpaths(node, node.sideCount);
    case 'star':
      return createStarSubpaths(node, node.pointCount, node.innerRadiusRatio);
    case 'path':
      return stretchSubpaths(node.subpaths, node);
    case 'icon':
      return transformSubpaths(
        node.subpaths,
        createScale(node.width / ICON_VIEW_BOX_SIZE, node.height / ICON_VIEW_BOX_SIZE),
      );
    case 'image':
      return node.frame
        ? stretchSubpaths(node.frame.subpaths, node)
        : createRectSubpaths(createBounds(node), node.cornerRadius);
  }
}
