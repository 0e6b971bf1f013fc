import { action } from 'mobx';

import { getPageIndex, type Design, type PageId } from '../../document/design';
import { type Patch } from '../../document/patch';
import { getRootId } from '../../document/tree';
import { type Editor } from '../editor';
import { getNeighborPageId, showPage } from '../pages/pageActions';

/** An undo or a redo that has just been applied. */
interface HistoryStep {
  patch: Patch;
  previousDesign: Design;
  previousPageId: PageId;
  design: Design;
}

export function canUndoEdit({ document, tools }: Editor): boolean {
  return document.canUndo || tools.activeTool.hasPendingEdit === true;
}

/** Work that the active tool has not committed is undone before any history entry. */
export function undoEdit(editor: Editor): void {
  const { activeTool } = editor.tools;
  if (activeTool.hasPendingEdit) activeTool.undoPendingEdit?.();
  else applyHistoryStep(editor, 'undo');
}

export function redoEdit(editor: Editor): void {
  applyHistoryStep(editor, 'redo');
}

/** Undoes or redoes one entry, and shows the page that it changed. */
const applyHistoryStep = action((editor: Editor, direction: 'undo' | 'redo') => {
  const { document, selection } = editor;
  const { design: previousDesign, history } = document;
  const entry = history.entries[history.appliedCount - (direction === 'undo' ? 1 : 0)];
  if (!entry) return;
  const previousPageId = selection.pageId;
  document[direction]();
  const step = { patch: entry.patch, previousDesign, previousPageId, design: document.design };
  showPage(editor, entry.patch.pageOrder ? findReorderedPageId(step) : findEditedPageId(step));
});

/** Returns the page that was added or moved, or the neighbor of the page that was removed. */
function findReorderedPageId({
  patch,
  previousDesign,
  previousPageId,
  design,
}: HistoryStep): PageId {
  const [addedOrRemovedId] = Object.keys(patch.pages);
  if (addedOrRemovedId !== undefined) {
    const isAdded = design.pages.length > previousDesign.pages.length;
    return isAdded ? addedOrRemovedId : getNeighborPageId(previousDesign, addedOrRemovedId);
  }
  const getDistance = (pageId: PageId) =>
    Math.abs(getPageIndex(design, pageId) - getPageIndex(previousDesign, pageId));
  return design.pages.reduce(
    (movedId, { id }) => (getDistance(id) > getDistance(movedId) ? id : movedId),
    previousPageId,
  );
}

/** Prefers the page that is already shown, when the step changed several. */
function findEditedPageId({ patch, previousPageId, design }: HistoryStep): PageId {
  if (patch.size || design.pages.length === 1) return previousPageId;
  const nodeIds = Object.keys(patch.nodes).filter((nodeId) => design.nodes[nodeId]);
  const rootIds = new Set(nodeIds.map((nodeId) => getRootId(design, nodeId)));
  const pageIds = design.pages
    .filter((page) => patch.pages[page.id] ?? page.rootLayerIds.some((id) => rootIds.has(id)))
    .map(({ id }) => id);
  return pageIds.includes(previousPageId) ? previousPageId : (pageIds[0] ?? previousPageId);
}
