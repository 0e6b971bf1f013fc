import { connectCanvas } from '../support/connectCanvas';
import { getNodes, renderRects } from '../support/editorFixtures';
import { chooseMenuItem, pressControl } from '../support/pressControl';

test('three objects selected by touch are distributed with equal gaps', async () => {
  const { editor } = await renderRects(
    { x: 50, y: 200 },
    { x: 250, y: 450, width: 200 },
    { x: 850, y: 700 },
  );
  const canvas = await connectCanvas(editor);
  canvas.tapPointer({ x: 100, y: 250 });
  await chooseMenuItem('More', 'Select more');
  canvas.tapPointer({ x: 350, y: 500 });
  canvas.tapPointer({ x: 900, y: 750 });

  await pressControl('Align');
  await pressControl('Distribute horizontally');

  expect(getNodes(editor).map(({ transform }) => transform.x)).toEqual([50, 400, 850]);
});
