import { action } from 'mobx';

import { getPageIndex, type Design, type PageId } from '../../document/design';
import { type Editor } from '../editor';
import { deletePage, duplicatePage, insertPageAfter, movePage } from './pageCommands';

/** Returns to the Select tool, because another tool's work belongs to the page that is left. */
export const showPage = action(({ selection, tools }: Editor, pageId: PageId) => {
  if (pageId !== selection.pageId) tools.activateTool('select');
  selection.selectPage(pageId);
});

export function addPage(editor: Editor): void {
  insertAndShowPage(editor, 'Add page', insertPageAfter);
}

export function duplicateCurrentPage(editor: Editor): void {
  insertAndShowPage(editor, 'Duplicate page', duplicatePage);
}

export const moveCurrentPage = action(({ document, selection }: Editor, index: number) => {
  const { pageId } = selection;
  // Until a page is selected, the current page is whichever comes first.
  selection.selectPage(pageId);
  document.runTransaction('Move page', (draft) => movePage(draft, pageId, index));
});

export const deleteCurrentPage = action((editor: Editor) => {
  const { document, selection } = editor;
  const { pageId } = selection;
  showPage(editor, getNeighborPageId(document.design, pageId));
  document.runTransaction('Delete page', (draft) => deletePage(draft, pageId));
});

/** Returns the previous page, or else the next one, or else the page itself. */
export function getNeighborPageId(design: Design, pageId: PageId): PageId {
  const index = getPageIndex(design, pageId);
  return (design.pages[index - 1] ?? design.pages[index + 1])?.id ?? pageId;
}

const insertAndShowPage = action(
  (editor: Editor, label: string, insertPage: typeof insertPageAfter) => {
    const { document, selection, generateId } = editor;
    let newPageId = selection.pageId;
    const isAccepted = document.runTransaction(label, (draft) => {
      newPageId = insertPage(draft, selection.pageId, generateId);
    });
    if (isAccepted) showPage(editor, newPageId);
  },
);
