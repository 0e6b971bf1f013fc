import { createTestEditor } from '../../test/support/createTestEditor';
import { buildDisplayList } from './buildDisplayList';

function buildItems({ document, selection, resources }, changedNodes = {}) {
  const design = { ...document.design, nodes: { ...document.design.nodes, ...changedNodes } };
  return buildDisplayList(design, selection.pageId, resources).items;
}

test('a hidden node has no item', () => {
  const editor = createTestEditor();
  editor.addRect({ hidden: true });

  expect(buildItems(editor)).toEqual([]);
});

test('an unchanged group keeps its item when a sibling is added', () => {
  const editor = createTestEditor();
  editor.addGroup([editor.addRect()]);
  const [item] = buildItems(editor);

  editor.addRect();

  expect(buildItems(editor)[0]).toBe(item);
});

test('a group is rebuilt when only its child changes', () => {
  const editor = createTestEditor();
  const childId = editor.addRect();
  editor.addGroup([childId]);
  buildItems(editor);

  const [item] = buildItems(editor, { [childId]: { ...editor.getNode(childId), width: 300 } });

  expect(item.bounds.width).toBe(300);
});

test('a gradient of 90° runs from the top of the node to its bottom', () => {
  const editor = createTestEditor();
  const stops = ['#000000', '#FFFFFF'].map((color, offset) => ({ color, offset, alpha: 1 }));
  editor.addRect({ width: 200, height: 80, fill: { kind: 'linear', angle: 90, stops } });

  const [{ children }] = buildItems(editor);

  expect(children[0].fill).toMatchObject({
    start: { x: 100, y: expect.closeTo(0) },
    end: { x: 100, y: expect.closeTo(80) },
  });
});

test('the bounds of an item include its blurred shadow', () => {
  const editor = createTestEditor();
  editor.addRect({ shadow: { color: '#000000', alpha: 1, offsetX: 20, offsetY: 0, blur: 10 } });

  expect(buildItems(editor)[0].bounds).toEqual({ x: 0, y: -15, width: 135, height: 130 });
});
