import { createTestEditor, type TestEditor } from '../../../test/support/createTestEditor';
import { containsBounds } from '../../geometry/bounds';
import { nudgeSelection } from '../actions/arrangement';
import { getInsertionPoint } from '../actions/insertion';
import { startAutoFraming } from './autoFraming';

/** The rulers and margins take 50 pt, so a page of 1000 px fits at zoom 0.4. */
const LAYOUT = { width: 450, height: 650, coveredHeight: 0, pixelRatio: 1 };
const COVERED_LAYOUT = { ...LAYOUT, coveredHeight: 400 };

function createFramedEditor(options = {}) {
  const editor = createTestEditor(options);
  editor.viewport.setLayout(LAYOUT);
  startAutoFraming(editor);
  return editor;
}

function isNodeUncovered(editor: TestEditor, nodeId: string) {
  return containsBounds(editor.viewport.uncoveredPageBounds, editor.getNodeBounds(nodeId));
}

test('starts with the whole page centered beside the rulers', () => {
  const editor = createFramedEditor();

  expect(editor.viewport.camera).toEqual({ x: 34, y: 134, zoom: 0.4 });
});

test('fits a page that needs less than the minimum zoom', () => {
  const editor = createFramedEditor({ widthPx: 20_000 });

  expect(editor.viewport.zoom).toBe(0.02);
});

test('keeps the camera that a pinch chose', () => {
  const editor = createFramedEditor();

  editor.pinchFingers({ center: { x: 500, y: 500 }, scale: 2 });

  expect(editor.viewport.zoom).toBe(0.8);
});

test('fits the page again when the device rotates', () => {
  const editor = createFramedEditor();
  editor.pinchFingers({ center: { x: 500, y: 500 }, scale: 2 });

  editor.viewport.setLayout({ ...LAYOUT, width: 650, height: 350 });

  expect(editor.viewport.zoom).toBe(0.3);
});

test('keeps a pinched camera when an action bar shortens the canvas', () => {
  const editor = createFramedEditor();
  editor.pinchFingers({ center: { x: 500, y: 500 }, scale: 2 });
  const expectedCamera = editor.viewport.camera;

  editor.viewport.setLayout({ ...LAYOUT, height: 350 });

  expect(editor.viewport.camera).toEqual(expectedCamera);
});

test('keeps a fitted page fitted when an action bar shortens the canvas', () => {
  const editor = createFramedEditor();

  editor.viewport.setLayout({ ...LAYOUT, height: 350 });

  expect(editor.viewport.zoom).toBe(0.3);
});

test('fits the page above a sheet when nothing is selected', () => {
  const editor = createFramedEditor();

  editor.viewport.setLayout(COVERED_LAYOUT);

  expect(editor.viewport.camera).toEqual({ x: 134, y: 34, zoom: 0.2 });
});

test('pans a covered selection into view, no further than the page edge', () => {
  const editor = createFramedEditor();
  const nodeId = editor.addRect({ y: 900 });
  editor.selection.selectNodes([nodeId]);

  editor.viewport.setLayout(COVERED_LAYOUT);

  expect(isNodeUncovered(editor, nodeId)).toBe(true);
  expect(editor.viewport.camera).toEqual({ x: 34, y: -166, zoom: 0.4 });
});

test('leaves the camera alone when the selection is already above the sheet', () => {
  const editor = createFramedEditor();
  editor.selection.selectNodes([editor.addRect()]);

  editor.viewport.setLayout(COVERED_LAYOUT);

  expect(editor.viewport.camera).toEqual({ x: 34, y: 134, zoom: 0.4 });
});

test('pans back when the cover shrinks', () => {
  const editor = createFramedEditor();
  editor.selection.selectNodes([editor.addRect({ y: 500 })]);
  editor.viewport.setLayout(COVERED_LAYOUT);

  editor.viewport.setLayout({ ...LAYOUT, coveredHeight: 50 });

  expect(editor.viewport.camera).toEqual({ x: 34, y: 134, zoom: 0.4 });
});

test('zooms in until small text is readable', async () => {
  const editor = createFramedEditor();
  editor.selection.selectNodes([await editor.addText({ size: 7 })]);

  editor.viewport.setLayout(COVERED_LAYOUT);

  expect(editor.viewport.zoom).toBe(2);
});

test('follows a selection that an edit moves beneath the sheet', () => {
  const editor = createFramedEditor();
  const nodeId = editor.addRect();
  editor.selection.selectNodes([nodeId]);
  editor.viewport.setLayout(COVERED_LAYOUT);

  nudgeSelection(editor, { x: 0, y: 800 });

  expect(isNodeUncovered(editor, nodeId)).toBe(true);
});

test('stops following edits once the user has moved the camera', () => {
  const editor = createFramedEditor();
  editor.selection.selectNodes([editor.addRect()]);
  editor.viewport.setLayout(COVERED_LAYOUT);
  editor.pinchFingers({ center: { x: 500, y: 100 }, scale: 10 });

  nudgeSelection(editor, { x: 0, y: 1 });

  expect(editor.viewport.zoom).toBe(4);
});

test('holds the camera still during a drag above the sheet', () => {
  const editor = createFramedEditor();
  editor.addRect();
  editor.viewport.setLayout(COVERED_LAYOUT);

  editor.beginDrag({ from: { x: 50, y: 50 }, to: { x: 300, y: 300 } });

  expect(editor.viewport.zoom).toBe(0.2);
});

test('returns to the earlier camera after the sheet and the keyboard close', () => {
  const editor = createFramedEditor();
  editor.pinchFingers({ center: { x: 300, y: 300 }, scale: 2 });
  const expectedCamera = editor.viewport.camera;

  editor.viewport.setLayout({ ...LAYOUT, coveredHeight: 200 });
  editor.viewport.setLayout(COVERED_LAYOUT);
  editor.viewport.setLayout(LAYOUT);

  expect(editor.viewport.camera).toEqual(expectedCamera);
});

test('keeps a positive zoom when the keyboard covers the whole canvas', () => {
  const editor = createFramedEditor();

  editor.viewport.setLayout({ ...LAYOUT, coveredHeight: 700 });

  expect(editor.viewport.zoom).toBe(0.024);
});

test('reveals a node that is selected while out of view', () => {
  const editor = createFramedEditor();
  const nodeId = editor.addRect({ x: 900, y: 900 });
  editor.pinchFingers({ center: { x: 200, y: 200 }, scale: 5 });

  editor.selection.selectNodes([nodeId]);

  expect(isNodeUncovered(editor, nodeId)).toBe(true);
});

test.each([
  ['the whole page', { x: 34, y: 134, zoom: 0.4 }, { x: 500, y: 500 }],
  ['a zoomed corner', { x: 34, y: 34, zoom: 2 }, { x: 100, y: 150 }],
])('a sheet that inserts keeps the center of a view of %s', (_name, camera, expectedPoint) => {
  const editor = createFramedEditor();
  editor.selection.selectNodes([editor.addRect({ x: 0, y: 0, width: 50, height: 50 })]);
  editor.viewport.setCamera(camera);

  editor.panels.openPanel('shapes');
  editor.viewport.setLayout(COVERED_LAYOUT);

  expect(getInsertionPoint(editor)).toEqual(expectedPoint);
});
