import { createTestEditor } from '../../../test/support/createTestEditor';
import { getPageMatrix } from '../../document/tree';
import { createBounds, getBoundsCorners } from '../../geometry/bounds';
import { createRotation, createScale, transformPoint } from '../../geometry/matrix';
import { reparentNodes } from '../commands/grouping';
import { updateNodes } from '../commands/nodes';
import { transformNodes } from '../commands/transform';
import {
  alignSelection,
  alignSelectionToPage,
  deleteSelection,
  distributeSelection,
  flipSelection,
  groupSelection,
  nudgeSelection,
  reorderSelection,
  selectAllNodes,
  setNodesLocked,
  ungroupSelection,
} from './arrangement';

function applyMatrix(editor, nodeId, matrix) {
  editor.document.runTransaction('Transform', (draft) => transformNodes(draft, [nodeId], matrix));
}

function getPageCorners(editor, nodeId) {
  const matrix = getPageMatrix(editor.document.design, nodeId);
  return getBoundsCorners(createBounds(editor.getNode(nodeId))).map((corner) =>
    transformPoint(corner, matrix),
  );
}

const matchPoints = (points) =>
  points.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) }));

const getRootNames = (editor) =>
  editor
    .getPage()
    .rootLayerIds.map((id) => editor.getNode(id).name)
    .join('');

describe('order', () => {
  test.each([
    ['front', 'adebc'],
    ['forward', 'adbce'],
    ['backward', 'bcade'],
    ['back', 'bcade'],
  ])('moving b and c of abcde %s gives %s', (direction, expectedOrder) => {
    const editor = createTestEditor();
    const nodeIds = [...'abcde'].map((name) => editor.addRect({ name }));
    editor.selection.selectNodes([nodeIds[2], nodeIds[1]]);

    reorderSelection(editor, direction);

    expect(getRootNames(editor)).toBe(expectedOrder);
  });
});

describe('groups', () => {
  test('a group takes the index of its frontmost member', () => {
    const editor = createTestEditor();
    const [first, second, third, fourth] = [1, 2, 3, 4].map(() => editor.addRect());
    editor.selection.selectNodes([third, first]);

    groupSelection(editor);

    const group = editor.selection.singleNode;
    expect(editor.getPage().rootLayerIds).toEqual([second, group.id, fourth]);
    expect(group.childIds).toEqual([first, third]);
  });

  test('ungrouping a resized group moves no corner of a child rotated by 30°', () => {
    const editor = createTestEditor();
    const childId = editor.addRect({ x: 200, y: 100, height: 40, rotation: 30 });
    const groupId = editor.addGroup([childId, editor.addRect()]);
    applyMatrix(editor, groupId, createRotation(20));
    applyMatrix(editor, groupId, createScale(-1.7, 1.7, { x: 300, y: 300 }));
    const expectedCorners = matchPoints(getPageCorners(editor, childId));
    editor.selection.selectNodes([groupId]);

    ungroupSelection(editor);

    expect(getPageCorners(editor, childId)).toEqual(expectedCorners);
  });

  test('ungrouping multiplies the group opacity into the children', () => {
    const editor = createTestEditor();
    const childId = editor.addRect({ opacity: 0.5 });
    const groupId = editor.addGroup([childId]);
    editor.document.runTransaction('Opacity', (draft) =>
      updateNodes(draft, [groupId], { opacity: 0.5 }),
    );
    editor.selection.selectNodes([groupId]);

    ungroupSelection(editor);

    expect(editor.getNode(childId).opacity).toBe(0.25);
  });

  test('moving a node into a rotated group keeps its position on the page', () => {
    const editor = createTestEditor();
    const groupId = editor.addGroup([editor.addRect()]);
    applyMatrix(editor, groupId, createRotation(50));
    const nodeId = editor.addRect({ x: 300, y: 200 });
    const expectedCorners = matchPoints(getPageCorners(editor, nodeId));
    const target = { pageId: editor.selection.pageId, groupId, index: 0 };

    editor.document.runTransaction('Reorder', (draft) => reparentNodes(draft, [nodeId], target));

    expect(getPageCorners(editor, nodeId)).toEqual(expectedCorners);
  });

  test('deleting the last child deletes every group around it', () => {
    const editor = createTestEditor();
    const childId = editor.addRect();
    editor.addGroup([editor.addGroup([childId])]);
    editor.selection.selectNodes([childId]);

    deleteSelection(editor);

    expect(editor.document.design.nodes).toEqual({});
  });

  test('scaling a group scales the size of its text', async () => {
    const editor = createTestEditor();
    const textId = await editor.addText({ size: 50 });

    applyMatrix(editor, editor.addGroup([textId]), createScale(2, 2));

    expect(editor.getNode(textId).size).toBe(100);
  });
});

describe('position', () => {
  test('a nudge inside a rotated group follows the page axes', () => {
    const editor = createTestEditor();
    const childId = editor.addRect({ x: 100, y: 100 });
    applyMatrix(editor, editor.addGroup([childId]), createRotation(90, { x: 150, y: 150 }));
    editor.selection.selectNodes([childId]);

    nudgeSelection(editor, { x: 10, y: 0 });

    expect(editor.getNodeBounds(childId)).toMatchObject({
      x: expect.closeTo(110),
      y: expect.closeTo(100),
    });
  });

  test.each([
    ['x', { x: 300, y: 100, rotation: 0, scaleX: -1, scaleY: 1 }],
    ['y', { x: 200, y: 200, rotation: 0, scaleX: 1, scaleY: -1 }],
  ])('flipping on %s mirrors the node in place without rotating it', (axis, expectedTransform) => {
    const editor = createTestEditor();
    editor.selection.selectNodes([editor.addRect({ x: 200, y: 100 })]);

    flipSelection(editor, axis);

    expect(editor.selection.singleNode.transform).toEqual(expectedTransform);
  });

  test('aligning right moves each node to the rightmost edge', () => {
    const editor = createTestEditor();
    const nodeId = editor.addRect({ x: 0, width: 50 });
    editor.selection.selectNodes([nodeId, editor.addRect({ x: 300, width: 200 })]);

    alignSelection(editor, 'right');

    expect(editor.getNodeBounds(nodeId).x).toBe(450);
  });

  test('aligning to the page keeps the arrangement of the nodes', () => {
    const editor = createTestEditor();
    const nodeIds = [editor.addRect({ y: 0 }), editor.addRect({ y: 200 })];
    editor.selection.selectNodes(nodeIds);

    alignSelectionToPage(editor, 'middle');

    expect(nodeIds.map((id) => editor.getNodeBounds(id).y)).toEqual([350, 550]);
  });

  test('distributing makes the gaps equal and keeps the outer nodes fixed', () => {
    const editor = createTestEditor();
    const nodeIds = [
      editor.addRect({ x: 800 }),
      editor.addRect({ x: 0 }),
      editor.addRect({ x: 150, width: 300 }),
    ];
    editor.selection.selectNodes(nodeIds);

    distributeSelection(editor, 'x');

    expect(nodeIds.map((id) => editor.getNodeBounds(id).x)).toEqual([800, 0, 300]);
  });
});

describe('locks', () => {
  test('select all skips locked and hidden nodes', () => {
    const editor = createTestEditor();
    const nodeId = editor.addRect();
    editor.addRect({ locked: true });
    editor.addRect({ hidden: true });

    selectAllNodes(editor);

    expect(editor.selection.nodeIds).toEqual([nodeId]);
  });

  test('delete keeps a locked node', () => {
    const editor = createTestEditor();
    const lockedId = editor.addRect({ locked: true });
    editor.selection.selectNodes([lockedId, editor.addRect()]);

    deleteSelection(editor);

    expect(editor.getPage().rootLayerIds).toEqual([lockedId]);
  });

  test('unlocking a child unlocks the group that locks it', () => {
    const editor = createTestEditor();
    const childId = editor.addRect();
    const groupId = editor.addGroup([childId]);
    setNodesLocked(editor, [groupId], true);

    setNodesLocked(editor, [childId], false);

    expect(editor.getNode(groupId).locked).toBe(false);
  });
});

test('ungrouping keeps the direction of the group shadow on a rotated child', () => {
  const editor = createTestEditor();
  const childId = editor.addRect({ rotation: 90 });
  const groupId = editor.addGroup([childId]);
  const shadow = { color: '#000000', alpha: 1, offsetX: 0, offsetY: 10, blur: 0 };
  editor.document.runTransaction('Shadow', (draft) => updateNodes(draft, [groupId], { shadow }));
  editor.selection.selectNodes([groupId]);

  ungroupSelection(editor);

  expect(editor.getNode(childId).shadow).toMatchObject({
    offsetX: expect.closeTo(10),
    offsetY: expect.closeTo(0),
  });
});
