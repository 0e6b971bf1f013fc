import { type Subpath } from '../geometry/path';
import { getSubpathsBounds } from '../geometry/pathBounds';
import { type PathNode } from './node';
import { IDENTITY_TRANSFORM, moveOrigin, type Transform } from './transform';

/**
 * Returns the fields of a path node that draws `subpaths` unscaled, where they lie in the local
 * space of `transform`.
 */
export function createPathFields(
  subpaths: Subpath[],
  transform: Transform = IDENTITY_TRANSFORM,
): Pick<PathNode, 'subpaths' | 'transform' | 'width' | 'height'> {
  const bounds = getSubpathsBounds(subpaths);
  return {
    subpaths,
    transform: moveOrigin(transform, bounds),
    width: bounds.width,
    height: bounds.height,
  };
}
