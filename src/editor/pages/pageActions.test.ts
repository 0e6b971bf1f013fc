import { createTestEditor } from '../../../test/support/createTestEditor';
import { createDesignWithPages } from '../../../test/support/outputs';
import { createRectData } from '../../../test/support/testSession';
import { LimitExceededError } from '../../document/limits';
import { redoEdit, undoEdit } from '../actions/history';
import { updateNodes } from '../commands/nodes';
import { replaceDesignColors } from '../commands/style';
import {
  addPage,
  deleteCurrentPage,
  duplicateCurrentPage,
  moveCurrentPage,
  showPage,
} from './pageActions';

/** Each page has one red rectangle on a yellow background. */
function createEditorWithPages(pageCount) {
  const nodeLists = Array.from({ length: pageCount }, () => [createRectData()]);
  return createTestEditor({ design: createDesignWithPages(nodeLists, { background: '#FFFF00' }) });
}

const getPageIds = ({ document }) => document.design.pages.map(({ id }) => id);

describe('adding a page', () => {
  test('inserts it after the current page and shows it', () => {
    const editor = createEditorWithPages(2);

    addPage(editor);

    expect(getPageIds(editor)).toEqual(['page-1', editor.selection.pageId, 'page-2']);
  });

  test('copies the background and no nodes', () => {
    const editor = createEditorWithPages(1);

    addPage(editor);

    expect(editor.getPage()).toMatchObject({
      background: { paint: { color: '#FFFF00' } },
      rootLayerIds: [],
    });
  });

  test.each([addPage, duplicateCurrentPage])('is refused at 200 pages by %p', (insertPage) => {
    const editor = createEditorWithPages(200);

    insertPage(editor);

    expect(editor.rejectedEdits).toEqual([new LimitExceededError('pageCount', 201)]);
    expect(editor.document.design.pages).toHaveLength(200);
  });
});

test('a duplicated page has its own copies of the nodes', () => {
  const editor = createEditorWithPages(1);

  duplicateCurrentPage(editor);

  expect(editor.getPage().rootLayerIds).toEqual(['test-2']);
  expect(editor.getNode('test-2')).toEqual({ ...editor.getNode('node-3'), id: 'test-2' });
});

test('a moved page stays current', () => {
  const editor = createEditorWithPages(3);

  moveCurrentPage(editor, 2);

  expect(getPageIds(editor)).toEqual(['page-2', 'page-3', 'page-1']);
  expect(editor.selection.pageId).toBe('page-1');
});

describe('deleting a page', () => {
  test('deletes its nodes', () => {
    const editor = createEditorWithPages(2);

    deleteCurrentPage(editor);

    expect(Object.keys(editor.document.design.nodes)).toEqual(['node-4']);
  });

  test('shows the previous page', () => {
    const editor = createEditorWithPages(3);
    showPage(editor, 'page-3');

    deleteCurrentPage(editor);

    expect(editor.selection.pageId).toBe('page-2');
  });

  test('does nothing to the only page', () => {
    const editor = createEditorWithPages(1);

    deleteCurrentPage(editor);

    expect(editor.document.canUndo).toBe(false);
  });
});

test('showing another page ends the pen tool', () => {
  const editor = createEditorWithPages(2);
  editor.tools.activateTool('pen');

  showPage(editor, 'page-2');

  expect(editor.tools.activeToolId).toBe('select');
});

describe('after an edit on page 3 and a visit to page 1', () => {
  const EDITS = {
    hideNode: ({ document }) =>
      document.runTransaction('Hide', (draft) => updateNodes(draft, ['node-5'], { hidden: true })),
    addNode: (editor) => editor.addRect(),
    recolorDesign: ({ document }) =>
      document.runTransaction('Recolor', (draft) =>
        replaceDesignColors(draft, new Map([['#FF0000', '#0000FF']])),
      ),
    addPage,
    deletePage: deleteCurrentPage,
    movePage: (editor) => moveCurrentPage(editor, 0),
  };

  function editThirdPage(editName) {
    const editor = createEditorWithPages(3);
    showPage(editor, 'page-3');
    EDITS[editName](editor);
    showPage(editor, 'page-1');
    return editor;
  }

  test.each([
    ['hideNode', 'page-3'],
    ['addNode', 'page-3'],
    ['recolorDesign', 'page-1'],
    ['addPage', 'page-3'],
    ['deletePage', 'page-3'],
    ['movePage', 'page-3'],
  ])('undoing %s shows %s', (editName, expectedPageId) => {
    const editor = editThirdPage(editName);

    undoEdit(editor);

    expect(editor.selection.pageId).toBe(expectedPageId);
  });

  test.each([
    ['hideNode', 'page-3'],
    ['addPage', 'test-1'],
    ['deletePage', 'page-2'],
  ])('redoing %s shows %s', (editName, expectedPageId) => {
    const editor = editThirdPage(editName);
    editor.document.undo();

    redoEdit(editor);

    expect(editor.selection.pageId).toBe(expectedPageId);
  });
});
