import { createTestEditor } from '../../../../test/support/createTestEditor';
import { createPath } from '../../../catalog/templates/nodeBuilder';
import { formatPathData } from '../../../geometry/pathData';
import { deleteSelection, setNodesHidden, setNodesLocked } from '../../actions/arrangement';
import { undoEdit } from '../../actions/history';
import { getPageSubpaths } from '../../path/pageSubpaths';

const CORNERS = [
  { x: 100, y: 100 },
  { x: 300, y: 120 },
  { x: 220, y: 300 },
];

function createPenEditor(tapPoints = []) {
  const editor = createTestEditor();
  editor.tools.activateTool('pen');
  for (const point of tapPoints) editor.tapPointer(point);
  return editor;
}

const getPathData = ({ document, selection }) =>
  formatPathData(getPageSubpaths(document.design, selection.singleNode));

test('each tap adds a corner', () => {
  expect(getPathData(createPenEditor(CORNERS))).toBe('M100 100L300 120L220 300');
});

test('a drag adds a point with symmetric handles', () => {
  const editor = createPenEditor([CORNERS[0]]);

  editor.dragPointer({ from: { x: 300, y: 200 }, to: { x: 350, y: 240 } });
  editor.tapPointer({ x: 420, y: 420 });

  expect(getPathData(editor)).toBe('M100 100C100 100 250 160 300 200C350 240 420 420 420 420');
});

test('a tap near the first point closes the path', () => {
  const editor = createPenEditor(CORNERS);

  editor.tapPointer({ x: 110, y: 105 });

  expect(getPathData(editor)).toBe('M100 100L300 120L220 300Z');
  expect(editor.tools.activeToolId).toBe('select');
});

test('a point snaps to the height of the previous point', () => {
  expect(getPathData(createPenEditor([CORNERS[0], { x: 300, y: 104 }]))).toBe('M100 100L300 100');
});

test('undo removes one point', () => {
  const editor = createPenEditor(CORNERS);

  editor.document.undo();

  expect(getPathData(editor)).toBe('M100 100L300 120');
});

test('undoing the second point keeps the first', () => {
  const editor = createPenEditor(CORNERS.slice(0, 2));
  editor.document.undo();

  editor.tapPointer({ x: 700, y: 700 });

  expect(getPathData(editor)).toBe('M100 100L700 700');
});

test('leaving the pen after one point adds nothing to the design', () => {
  const editor = createPenEditor([CORNERS[0]]);

  editor.tools.activateTool('select');

  expect(editor.document.history.entries).toEqual([]);
});

test('a second finger 40 ms after the first zooms and adds no point', () => {
  const editor = createPenEditor(CORNERS);

  editor.pinchFingers({ center: { x: 600, y: 600 }, scale: 2 });

  expect(editor.viewport.zoom).toBeCloseTo(2);
  expect(editor.tools.getTool('pen').points).toHaveLength(3);
  expect(editor.document.history.entries).toHaveLength(2);
});

test.each([
  ['last', { x: 300, y: 120 }, 'M100 100L300 120L700 700'],
  ['first', { x: 100, y: 100 }, 'M700 700L100 100L300 120'],
])('an open path continues from its %s point', (_description, endPoint, expectedPathData) => {
  const editor = createPenEditor();
  editor.addNode(createPath({ name: 'Line', pathData: 'M100 100L300 120' }));

  editor.tapPointer(endPoint);
  editor.tapPointer({ x: 700, y: 700 });

  expect(getPathData(editor)).toBe(expectedPathData);
});

test('a second tap on the last point adds no point', () => {
  const editor = createPenEditor(CORNERS);

  editor.tapPointer({ x: 222, y: 301 });

  expect(getPathData(editor)).toBe('M100 100L300 120L220 300');
});

test('a drag from the last point gives that point handles', () => {
  const editor = createPenEditor(CORNERS.slice(0, 2));

  editor.dragPointer({ from: CORNERS[1], to: { x: 340, y: 160 } });

  expect(getPathData(editor)).toBe('M100 100C100 100 260 80 300 120');
});

test('a double tap on an empty page adds nothing to the design', () => {
  const editor = createPenEditor();

  editor.doubleTapPointer(CORNERS[0]);

  expect(editor.document.history.entries).toEqual([]);
});

test('a point that is undone while a finger is down stays removed', () => {
  const editor = createPenEditor(CORNERS);
  editor.pressPointer({ x: 700, y: 700 });

  editor.document.undo();
  editor.releasePointer();

  expect(getPathData(editor)).toBe('M100 100L300 120L700 700');
});

test.each([
  ['deleted', deleteSelection],
  ['hidden', (editor) => setNodesHidden(editor, editor.selection.nodeIds, true)],
  ['locked', (editor) => setNodesLocked(editor, editor.selection.nodeIds, true)],
])('the pen starts a new path after its path is %s', (_description, runAction) => {
  const editor = createPenEditor(CORNERS);
  runAction(editor);

  editor.tapPointer({ x: 700, y: 700 });
  editor.tapPointer({ x: 800, y: 800 });

  expect(getPathData(editor)).toBe('M700 700L800 800');
});

test('undo removes the first point before it changes the design', () => {
  const editor = createPenEditor();
  editor.addRect({ x: 800 });
  editor.tapPointer(CORNERS[0]);

  undoEdit(editor);

  expect(editor.tools.getTool('pen').points).toEqual([]);
  expect(editor.document.history.appliedCount).toBe(1);
});
