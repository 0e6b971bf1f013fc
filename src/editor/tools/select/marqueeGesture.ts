import { isNodeLocked } from '../../../document/tree';
import { containsBounds, getPointsBounds, intersectsBounds } from '../../../geometry/bounds';
import { type Point } from '../../../geometry/point';
import { createRectSubpaths } from '../../../geometry/primitives';
import { getPageBounds } from '../../../render/nodeBounds';
import { type Editor } from '../../editor';
import { getTopLevelNodeIds } from '../../input/hitTest';
import { createOutline } from '../overlay';
import { type Drag } from '../tool';
import { MAX_OUTLINED_NODE_COUNT } from './frameOutline';

/** Adds the nodes that the marquee touches to the selection, when the finger lifts. */
export function startMarqueeDrag(editor: Editor, startPoint: Point): Drag {
  const { selection, resources } = editor;
  const { design } = editor.document;
  const candidates = getTopLevelNodeIds(editor)
    .filter((nodeId) => !isNodeLocked(design, nodeId))
    .map((nodeId) => ({ nodeId, bounds: getPageBounds(design, nodeId, resources.textEngine) }));
  const selectedIds = new Set(selection.nodeIds);
  let marquee = getPointsBounds([startPoint]);
  // A marquee inside a node, such as a border around the page, is meant for that node's content.
  const getIncludedCandidates = () =>
    candidates.filter(
      ({ nodeId, bounds }) =>
        selectedIds.has(nodeId) ||
        (intersectsBounds(bounds, marquee) && !containsBounds(bounds, marquee)),
    );
  return {
    update({ point }) {
      marquee = getPointsBounds([startPoint, point]);
      const outlined = candidates.length <= MAX_OUTLINED_NODE_COUNT ? getIncludedCandidates() : [];
      const subpaths = outlined.flatMap(({ bounds }) => createRectSubpaths(bounds));
      return [createOutline(subpaths, 'member'), { kind: 'marquee', bounds: marquee }];
    },
    commit() {
      const includedIds = getIncludedCandidates().map(({ nodeId }) => nodeId);
      selection.selectNodes([...selectedIds, ...includedIds]);
    },
  };
}
