import { act, screen } from '@testing-library/react-native';

import { connectCanvas } from '../support/connectCanvas';
import { createTestEditor } from '../support/createTestEditor';
import { getNodes, renderSelectedRects } from '../support/editorFixtures';
import { pressControl } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';

test('undo removes a first pen point before any earlier edit', async () => {
  const { editor } = await renderSelectedRects({});
  const canvas = await connectCanvas(editor);
  await pressControl('Duplicate');
  await pressControl('Pen');
  canvas.tapPointer({ x: 600, y: 600 });

  await pressControl('Undo');

  expect(editor.tools.getTool('pen').points).toEqual([]);
  expect(getNodes(editor)).toHaveLength(2);
});

test('text converts to a path after a warning about editability', async () => {
  const testEditor = createTestEditor();
  const nodeId = await testEditor.addText();
  const { editor } = await renderEditor(testEditor.document.design);
  act(() => editor.selection.selectNodes([nodeId]));
  await pressControl('Points');

  await pressControl('Convert to path');
  const warning = screen.queryByText(/the text is no longer editable/);
  await pressControl('Convert');

  expect(warning).not.toBeNull();
  expect(editor.selection.singleNode.type).toBe('path');
});

test('intersecting shapes that do not overlap says why nothing changed', async () => {
  await renderSelectedRects({}, { x: 500 });
  await pressControl('Combine');

  await pressControl('Intersect');

  expect(screen.getByText(/Nothing would be left/)).toBeOnTheScreen();
});
