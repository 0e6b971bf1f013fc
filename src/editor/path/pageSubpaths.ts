import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type PathNode } from '../../document/node';
import { createPathFields } from '../../document/pathNode';
import { getPageMatrix } from '../../document/tree';
import { invertMatrix } from '../../geometry/matrix';
import { transformSubpaths, type Subpath } from '../../geometry/path';
import { getNodeGeometry } from '../../render/nodeGeometry';
import { getBaseDesign } from '../commands/command';
import { deleteNodes } from '../commands/nodes';

/** Returns the path as it lies on the page, whatever its size, transform and groups. */
export function getPageSubpaths(design: Design, node: PathNode): Subpath[] {
  return transformSubpaths(getNodeGeometry(node).subpaths, getPageMatrix(design, node.id));
}

/** Makes the node draw `pageSubpaths` and keeps its rotation. No subpaths delete the node. */
export function setPageSubpaths(
  draft: Draft<Design>,
  node: PathNode,
  pageSubpaths: readonly Subpath[],
): void {
  if (pageSubpaths.length === 0) return deleteNodes(draft, [node.id]);
  const pageToLocal = invertMatrix(getPageMatrix(getBaseDesign(draft), node.id));
  const fields = createPathFields(transformSubpaths(pageSubpaths, pageToLocal), node.transform);
  draft.nodes[node.id] = Object.freeze({ ...node, ...fields });
}
