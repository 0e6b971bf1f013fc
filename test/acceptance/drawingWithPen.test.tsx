import { getPageSubpaths } from '../../src/editor/path/pageSubpaths';
import { formatPathData } from '../../src/geometry/pathData';
import { connectCanvas } from '../support/connectCanvas';
import { getNodes, renderRects } from '../support/editorFixtures';
import { pressControl } from '../support/pressControl';

test('a closed pen path with a dragged handle is unchanged after a relaunch', async () => {
  const { editor, relaunch } = await renderRects();
  const canvas = await connectCanvas(editor);
  await pressControl('Pen');
  canvas.tapPointer({ x: 200, y: 200 });
  canvas.dragPointer({ from: { x: 700, y: 250 }, to: { x: 850, y: 350 } });
  canvas.tapPointer({ x: 750, y: 800 });
  canvas.tapPointer({ x: 250, y: 750 });
  canvas.tapPointer({ x: 200, y: 200 });
  await pressControl('Points');
  canvas.tapPointer({ x: 700, y: 250 });
  canvas.dragPointer({ from: { x: 850, y: 350 }, to: { x: 900, y: 400 } });
  await pressControl('Back');

  const { openEditor } = await relaunch();
  const reopened = await openEditor(editor.document.design.id);

  const [node] = getNodes(reopened.editor);
  expect(formatPathData(getPageSubpaths(reopened.editor.document.design, node))).toBe(
    'M200 200C200 200 500 100 700 250C900 400 750 800 750 800L250 750Z',
  );
});
