import { createTestEditor } from '../../../../test/support/createTestEditor';
import { createPath } from '../../../catalog/templates/nodeBuilder';
import { createRotation, createScale } from '../../../geometry/matrix';
import { formatPathData } from '../../../geometry/pathData';
import { transformNodes } from '../../commands/transform';
import { deleteSelectedPoints, setPointsPosition } from './pointActions';

function editPath(pathData = 'M100 100L300 100L300 300L100 300Z') {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createPath({ name: 'Path', pathData, fill: '#000000' }));
  editor.selection.selectNodes([nodeId]);
  editor.tools.activateTool('points');
  const { pointSelection } = editor.tools.getTool('points');
  return {
    editor,
    nodeId,
    pointSelection,
    getPathData: () => formatPathData(pointSelection.subpaths),
  };
}

test('a double tap on a path starts point editing', () => {
  const { editor } = editPath();
  editor.tools.activateTool('select');

  editor.doubleTapPointer({ x: 200, y: 200 });

  expect(editor.tools.activeToolId).toBe('points');
});

test('dragging a point moves only that point', () => {
  const { editor, getPathData } = editPath();

  editor.dragPointer({ from: { x: 105, y: 100 }, to: { x: 55, y: 40 } });

  expect(getPathData()).toBe('M50 40L300 100L300 300L100 300Z');
});

test('a point follows the finger on a stretched path inside a rotated group', () => {
  const { editor, nodeId, getPathData } = editPath();
  const groupId = editor.addGroup([nodeId]);
  editor.document.runTransaction(
    'Transform',
    (draft) => transformNodes(draft, [nodeId], createScale(2, 1)),
    (draft) => transformNodes(draft, [groupId], createRotation(90, { x: 400, y: 400 })),
  );

  editor.dragPointer({ from: { x: 700, y: 200 }, to: { x: 760, y: 130 } });

  expect(getPathData()).toBe('M760 130L700 600L500 600L500 200Z');
});

test('a dragged point snaps to another point of the path', () => {
  const { editor, getPathData } = editPath();

  editor.dragPointer({ from: { x: 100, y: 100 }, to: { x: 40, y: 104 } });

  expect(getPathData()).toBe('M40 100L300 100L300 300L100 300Z');
});

test('points selected with a marquee move together', () => {
  const { editor, pointSelection, getPathData } = editPath();
  pointSelection.setMultiSelecting(true);
  editor.dragPointer({ from: { x: 40, y: 40 }, to: { x: 400, y: 160 } });

  editor.dragPointer({ from: { x: 100, y: 100 }, to: { x: 130, y: 50 } });

  expect(getPathData()).toBe('M130 50L330 50L300 300L100 300Z');
});

test('a tap on a segment adds a point there', () => {
  const { editor, getPathData } = editPath();

  editor.tapPointer({ x: 200, y: 106 });

  expect(getPathData()).toBe('M100 100L200 100L300 100L300 300L100 300Z');
});

test('dragging a handle of a symmetric point mirrors the other handle', () => {
  const { editor, getPathData } = editPath(
    'M100 300C100 250 150 200 200 200C250 200 300 250 300 300',
  );
  editor.tapPointer({ x: 200, y: 200 });

  editor.dragPointer({ from: { x: 250, y: 200 }, to: { x: 270, y: 160 } });

  expect(getPathData()).toBe('M100 300C100 250 130 240 200 200C270 160 300 250 300 300');
});

test('deleting every point deletes the node', () => {
  const { editor, pointSelection } = editPath();
  pointSelection.selectPoints(pointSelection.pointsInView.map(({ index }) => index));

  deleteSelectedPoints(pointSelection);

  expect(editor.document.design.nodes).toEqual({});
});

test.each([
  ['drag', (editor) => editor.dragPointer({ from: { x: 200, y: 100 }, to: { x: 200, y: 40 } })],
  ['tap', (editor) => editor.tapPointer({ x: 200, y: 200 })],
])('a %s does not edit a path whose points are too many to show', (_description, touchPath) => {
  const zigzag = Array.from(
    { length: 500 },
    (_, index) => `${100 + index} ${100 + (index % 2) * 200}`,
  );
  const { editor } = editPath(`M${zigzag.join('L')}`);

  touchPath(editor);

  expect(editor.document.history.appliedCount).toBe(1);
});

test('a typed coordinate applies to its own path after another path is selected', () => {
  const { editor, nodeId } = editPath();
  const otherId = editor.addNode(createPath({ name: 'Other', pathData: 'M500 500L600 600' }));
  editor.selection.selectNodes([otherId]);

  setPointsPosition(editor, nodeId, [{ subpathIndex: 0, pointIndex: 0 }], { x: 40 });

  expect([nodeId, otherId].map((id) => editor.getNodeBounds(id).x)).toEqual([40, 500]);
});
