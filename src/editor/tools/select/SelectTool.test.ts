import { createTestEditor } from '../../../../test/support/createTestEditor';
import { createStroke } from '../../../catalog/templates/paintBuilder';
import { NO_PAINT } from '../../../document/paint';
import { distributeSelection } from '../../actions/arrangement';

describe('tapping', () => {
  test('selects the node without a history entry', () => {
    const editor = createTestEditor();
    const nodeId = editor.addRect();

    editor.tapPointer({ x: 50, y: 50 });

    expect(editor.selection.nodeIds).toEqual([nodeId]);
    expect(editor.document.history.entries).toHaveLength(1);
  });

  test('clears the selection on empty space', () => {
    const editor = createTestEditor();
    editor.selection.selectNodes([editor.addRect()]);

    editor.tapPointer({ x: 500, y: 500 });

    expect(editor.selection.nodeIds).toEqual([]);
  });

  test('keeps the selection on a transform handle', () => {
    const editor = createTestEditor();
    const nodeId = editor.addRect({ width: 300, height: 300, cornerRadius: 150 });
    editor.selection.selectNodes([nodeId]);

    editor.tapPointer({ x: 300, y: 300 });

    expect(editor.selection.nodeIds).toEqual([nodeId]);
  });

  test('only selects text on the first tap', async () => {
    const editor = createTestEditor();
    await editor.addText();

    editor.tapPointer({ x: 50, y: 30 });

    expect(editor.panels.openPanelId).toBeNull();
  });

  test('edits text on the second tap', async () => {
    const editor = createTestEditor();
    await editor.addText();

    editor.tapPointer({ x: 50, y: 30 });
    editor.tapPointer({ x: 50, y: 30 });

    expect(editor.panels.openPanelId).toBe('textContent');
  });
});

describe('groups', () => {
  function createEditorWithGroups() {
    const editor = createTestEditor();
    const leafId = editor.addRect();
    const siblingId = editor.addRect({ x: 300 });
    const innerId = editor.addGroup([leafId]);
    const outerId = editor.addGroup([innerId, siblingId]);
    return { editor, leafId, siblingId, innerId, outerId };
  }

  test('two slow taps keep the outermost group selected', () => {
    const { editor, outerId } = createEditorWithGroups();

    editor.tapPointer({ x: 50, y: 50 });
    editor.tapPointer({ x: 50, y: 50 });

    expect(editor.selection.nodeIds).toEqual([outerId]);
  });

  test('a double tap enters one level', () => {
    const { editor, innerId } = createEditorWithGroups();

    editor.doubleTapPointer({ x: 50, y: 50 });

    expect(editor.selection.nodeIds).toEqual([innerId]);
  });

  test('a tap selects a child of any entered group', () => {
    const { editor, leafId, siblingId } = createEditorWithGroups();
    editor.selection.selectNodes([leafId]);

    editor.tapPointer({ x: 350, y: 50 });

    expect(editor.selection.nodeIds).toEqual([siblingId]);
  });
});

describe('multi-select', () => {
  test('a tap toggles each node', () => {
    const editor = createTestEditor();
    editor.selection.selectNodes([editor.addRect()]);
    const secondId = editor.addRect({ x: 300 });
    editor.selection.setMultiSelecting(true);

    editor.tapPointer({ x: 350, y: 50 });
    editor.tapPointer({ x: 50, y: 50 });

    expect(editor.selection.nodeIds).toEqual([secondId]);
  });

  test('a marquee adds the unlocked nodes that it touches', () => {
    const editor = createTestEditor();
    const selectedId = editor.addRect();
    const touchedId = editor.addRect({ x: 300, y: 300 });
    editor.addRect({ x: 420, y: 420, locked: true });
    editor.addRect({ x: 800, y: 800 });
    editor.selection.selectNodes([selectedId]);
    editor.selection.setMultiSelecting(true);

    editor.dragPointer({ from: { x: 600, y: 600 }, to: { x: 390, y: 390 } });

    expect(editor.selection.nodeIds).toEqual([selectedId, touchedId]);
  });

  test('a marquee inside a border leaves the border out', () => {
    const editor = createTestEditor();
    editor.addRect({ width: 900, height: 900, fill: NO_PAINT, stroke: createStroke('#000000', 4) });
    const contentId = editor.addRect({ x: 300, y: 300 });
    editor.selection.setMultiSelecting(true);

    editor.dragPointer({ from: { x: 200, y: 200 }, to: { x: 500, y: 500 } });

    expect(editor.selection.nodeIds).toEqual([contentId]);
  });

  test('a pinch cancels the marquee', () => {
    const editor = createTestEditor();
    editor.addRect({ x: 300, y: 300 });
    editor.selection.setMultiSelecting(true);

    editor.beginDrag({ from: { x: 200, y: 200 }, to: { x: 500, y: 500 } });
    editor.pressSecondFinger();
    editor.releasePointer();

    expect(editor.selection.nodeIds).toEqual([]);
  });

  test('three nodes can be selected by touch and distributed', () => {
    const editor = createTestEditor();
    const [, middleId] = [0, 150, 800].map((x) => editor.addRect({ x }));
    editor.selection.setMultiSelecting(true);

    for (const x of [50, 850, 200]) editor.tapPointer({ x, y: 50 });
    distributeSelection(editor, 'x');

    expect(editor.getNodeBounds(middleId).x).toBe(400);
  });
});

describe('a long press', () => {
  test('selects the pressed node with a haptic', () => {
    const editor = createTestEditor();
    const nodeId = editor.addRect();

    editor.pressPointer({ x: 50, y: 50 });
    editor.pointer.handleLongPress();

    expect(editor.selection.nodeIds).toEqual([nodeId]);
    expect(editor.haptics.events).toEqual(['longPress']);
  });

  test('keeps a selection that includes the pressed node', () => {
    const editor = createTestEditor();
    const nodeIds = [editor.addRect(), editor.addRect({ x: 300 })];
    editor.selection.selectNodes(nodeIds);

    editor.pressPointer({ x: 50, y: 50 });
    editor.pointer.handleLongPress();
    editor.releasePointer();

    expect(editor.selection.nodeIds).toEqual(nodeIds);
  });

  test('clears the selection on empty space', () => {
    const editor = createTestEditor();
    editor.selection.selectNodes([editor.addRect()]);

    editor.pressPointer({ x: 500, y: 500 });
    editor.pointer.handleLongPress();

    expect(editor.selection.nodeIds).toEqual([]);
  });
});

describe('the overlay', () => {
  test('has four corner and four side handles for a shape', () => {
    const editor = createTestEditor();

    editor.selection.selectNodes([editor.addRect()]);

    expect(editor.getOverlayItems('handle')).toHaveLength(8);
  });

  test('outlines a locked node without handles', () => {
    const editor = createTestEditor();

    editor.selection.selectNodes([editor.addRect({ locked: true })]);

    expect(editor.getOverlayItems('outline')).toHaveLength(1);
    expect(editor.getOverlayItems('handle')).toEqual([]);
  });

  test('keeps the rotate and move handles clear of the zoom pill', () => {
    const editor = createTestEditor();

    editor.selection.selectNodes([editor.addRect({ x: 1090, y: 1030 })]);

    expect(editor.getOverlayItems('button')[0].point).toEqual({ x: 1060, y: 1130 });
  });

  test('puts the rotate and move handles above a node at the bottom of the viewport', () => {
    const editor = createTestEditor();

    editor.selection.selectNodes([editor.addRect({ x: 300, y: 1090 })]);

    expect(editor.getOverlayItems('button')[0]).toMatchObject({
      point: { x: 350, y: 1090 },
      screenOffset: { y: -36 },
    });
  });
});
