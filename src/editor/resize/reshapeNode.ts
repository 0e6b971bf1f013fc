import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type DesignNode } from '../../document/node';
import { getPageMatrix } from '../../document/tree';
import { createBounds, createStretchMatrix } from '../../geometry/bounds';
import { invertMatrix, type Matrix } from '../../geometry/matrix';
import { transformSubpaths, type Subpath } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { createRectSubpaths } from '../../geometry/primitives';
import { getNodeGeometry } from '../../render/nodeGeometry';
import { getBaseDesign } from '../commands/command';
import { transformNodes } from '../commands/transform';
import { setPageSubpaths } from '../path/pageSubpaths';
import { createPathData } from '../path/pathNodeData';

const AXIS_ALIGNED_TOLERANCE = 1e-6;

/** Returns the node's outline in page space, or no subpaths for a node that cannot be reshaped. */
export function getPageOutline(design: Design, node: DesignNode): Subpath[] {
  if (node.type !== 'path' && node.type !== 'rect' && node.type !== 'image') return [];
  const matrix = getPageMatrix(design, node.id);
  const isUprightBox = node.type !== 'path' && isAxisAligned(matrix);
  if (node.type === 'image' && (node.frame || !isUprightBox)) return [];
  const subpaths = isUprightBox
    ? createRectSubpaths(createBounds(node))
    : getNodeGeometry(node).subpaths;
  return transformSubpaths(subpaths, matrix);
}

/**
 * Passes the node's page-space outline through `mapOutline`. An upright rectangle or photo takes the
 * bounds of the result and keeps its type, so a photo is cropped anew instead of distorted.
 */
export function reshapeNode(
  draft: Draft<Design>,
  node: DesignNode,
  mapOutline: (outline: Subpath[]) => Subpath[],
): void {
  const design = getBaseDesign(draft);
  const matrix = getPageMatrix(design, node.id);
  const outline = getPageOutline(design, node);
  const newOutline = mapOutline(outline);
  if (node.type === 'path') {
    setPageSubpaths(draft, node, newOutline);
  } else if (node.type === 'rect' && !isAxisAligned(matrix)) {
    const subpaths = transformSubpaths(newOutline, invertMatrix(matrix));
    draft.nodes[node.id] = {
      ...createPathData(node, { subpaths, fillRule: 'nonzero' }),
      id: node.id,
    };
  } else {
    const stretch = createStretchMatrix(getSubpathsBounds(outline), getSubpathsBounds(newOutline));
    transformNodes(draft, [node.id], stretch);
  }
}

function isAxisAligned({ a, b }: Matrix): boolean {
  return Math.abs(a * b) < AXIS_ALIGNED_TOLERANCE;
}
