import { connectCanvas } from '../support/connectCanvas';
import { getNodes, renderRects } from '../support/editorFixtures';

const SNAP_LINE_COLOR = [255, 45, 155, 255];
/** A page of 1000 px fits this canvas at zoom 0.4. */
const CANVAS_SIZE = { width: 450, height: 650 };

test('an object dragged near the page center snaps, and a marker line appears', async () => {
  const { editor, services } = await renderRects({ x: 100, y: 100, width: 200, height: 200 });
  const canvas = await connectCanvas(editor, CANVAS_SIZE);

  canvas.beginDrag({ from: { x: 200, y: 200 }, to: { x: 490, y: 200 } });
  const centerLinePixel = canvas.readPixel({ x: 500, y: 800 });
  canvas.releasePointer();

  expect(getNodes(editor)[0].transform.x).toBeCloseTo(400);
  expect(centerLinePixel).toEqual(SNAP_LINE_COLOR);
  expect(services.haptics.events).toEqual(['snap']);
});
