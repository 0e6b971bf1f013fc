import { createTestEditor } from '../../../test/support/createTestEditor';
import { copySelection, duplicateSelection, pasteClipboard } from './clipboard';

const getSelectedBounds = (editor) => editor.getNodeBounds(editor.selection.singleNode.id);

test('repeated pastes cascade from the original', () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addRect({ x: 100, y: 100 })]);
  copySelection(editor);

  pasteClipboard(editor);
  pasteClipboard(editor);

  expect(getSelectedBounds(editor)).toMatchObject({ x: 160, y: 160 });
});

test('a paste into a smaller design is reduced to fit its page', () => {
  const source = createTestEditor();
  source.selection.selectNodes([source.addRect({ width: 800, height: 400 })]);
  copySelection(source);
  const { design } = createTestEditor({ widthPx: 200, heightPx: 200 }).document;
  const target = createTestEditor({
    design: { ...design, pages: [{ ...design.pages[0], id: 'other-page' }] },
    clipboard: source.clipboard,
  });

  pasteClipboard(target);

  const { width, height } = getSelectedBounds(target);
  expect({ width, height }).toEqual({ width: 200, height: 100 });
});

test('a duplicate lies directly in front of its original', () => {
  const editor = createTestEditor();
  const [backId, frontId] = [editor.addRect(), editor.addRect()];
  editor.selection.selectNodes([backId]);

  duplicateSelection(editor);

  expect(editor.getPage().rootLayerIds).toEqual([backId, editor.selection.singleNode.id, frontId]);
});

test('a duplicated group has its own children', () => {
  const editor = createTestEditor();
  editor.selection.selectNodes([editor.addGroup([editor.addRect(), editor.addRect()])]);

  duplicateSelection(editor);

  expect(Object.keys(editor.document.design.nodes)).toHaveLength(6);
});
