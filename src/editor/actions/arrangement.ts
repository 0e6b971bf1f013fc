import { getPage } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getAncestors, getNode } from '../../document/tree';
import { getBoundsCenter } from '../../geometry/bounds';
import { createScale } from '../../geometry/matrix';
import { type Axis, type Point } from '../../geometry/point';
import { getUnitedPageBounds } from '../../render/nodeBounds';
import {
  alignNodes,
  alignNodesToPage,
  distributeNodes,
  type Alignment,
} from '../commands/alignment';
import { groupNodes, ungroupNodes } from '../commands/grouping';
import { deleteNodes, updateNodes } from '../commands/nodes';
import { reorderNodes, type ReorderDirection } from '../commands/ordering';
import { moveNodes, transformNodes } from '../commands/transform';
import { type Editor } from '../editor';

export function selectAllNodes({ document: { design }, selection }: Editor): void {
  const rootNodes = getPage(design, selection.pageId).rootLayerIds.map((id) => getNode(design, id));
  selection.selectNodes(
    rootNodes.filter((node) => !node.locked && !node.hidden).map(({ id }) => id),
  );
}

export function deleteSelection({ document, selection }: Editor): void {
  document.runTransaction('Delete', (draft) => deleteNodes(draft, selection.unlockedNodeIds));
  selection.clearSelection();
}

export function groupSelection({ document, selection, generateId }: Editor): void {
  const groupId = generateId();
  const isAccepted = document.runTransaction('Group', (draft) =>
    groupNodes(draft, selection.unlockedNodeIds, groupId),
  );
  if (!isAccepted) return;
  selection.setMultiSelecting(false);
  selection.selectNodes([groupId]);
}

export function ungroupSelection({ document, selection }: Editor): void {
  let nodeIds: NodeId[] = [];
  const isAccepted = document.runTransaction('Ungroup', (draft) => {
    nodeIds = ungroupNodes(draft, selection.unlockedNodeIds);
  });
  if (isAccepted) selection.selectNodes(nodeIds);
}

export function reorderSelection(
  { document, selection }: Editor,
  direction: ReorderDirection,
): void {
  document.runTransaction('Reorder', (draft) => reorderNodes(draft, selection.nodeIds, direction));
}

/** Mirrors the selection in place: `x` swaps left and right, and `y` swaps top and bottom. */
export function flipSelection({ document, selection, resources }: Editor, axis: Axis): void {
  const nodeIds = selection.unlockedNodeIds;
  const pivot = getBoundsCenter(
    getUnitedPageBounds(document.design, nodeIds, resources.textEngine),
  );
  const matrix = axis === 'x' ? createScale(-1, 1, pivot) : createScale(1, -1, pivot);
  document.runTransaction('Flip', (draft) => transformNodes(draft, nodeIds, matrix));
}

export function nudgeSelection({ document, selection }: Editor, offset: Point): void {
  document.runTransaction('Nudge', (draft) => moveNodes(draft, selection.unlockedNodeIds, offset));
}

export function alignSelection(
  { document, selection, resources }: Editor,
  alignment: Alignment,
): void {
  document.runTransaction('Align', (draft) =>
    alignNodes(draft, selection.unlockedNodeIds, alignment, resources.textEngine),
  );
}

export function alignSelectionToPage(
  { document, selection, resources }: Editor,
  alignment: Alignment,
): void {
  document.runTransaction('Align to page', (draft) =>
    alignNodesToPage(draft, selection.unlockedNodeIds, alignment, resources.textEngine),
  );
}

export function distributeSelection({ document, selection, resources }: Editor, axis: Axis): void {
  document.runTransaction('Distribute', (draft) =>
    distributeNodes(draft, selection.unlockedNodeIds, axis, resources.textEngine),
  );
}

/** Unlocking also unlocks the groups from which the nodes inherit a lock. */
export function setNodesLocked(editor: Editor, nodeIds: readonly NodeId[], locked: boolean): void {
  const targetIds = locked ? nodeIds : includeAncestorIds(editor, nodeIds);
  editor.document.runTransaction(locked ? 'Lock' : 'Unlock', (draft) =>
    updateNodes(draft, targetIds, { locked }),
  );
}

/** Showing also shows the groups that hide the nodes. */
export function setNodesHidden(editor: Editor, nodeIds: readonly NodeId[], hidden: boolean): void {
  const targetIds = hidden ? nodeIds : includeAncestorIds(editor, nodeIds);
  editor.document.runTransaction(hidden ? 'Hide' : 'Show', (draft) =>
    updateNodes(draft, targetIds, { hidden }),
  );
}

function includeAncestorIds({ document }: Editor, nodeIds: readonly NodeId[]): NodeId[] {
  return nodeIds.flatMap((nodeId) => [
    nodeId,
    ...getAncestors(document.design, nodeId).map(({ id }) => id),
  ]);
}
