import fc from 'fast-check';

import { createTestEditor, type TestEditor } from '../../../../test/support/createTestEditor';
import { createPath } from '../../../catalog/templates/nodeBuilder';
import { createStroke } from '../../../catalog/templates/paintBuilder';
import { IMAGE_DEFAULTS } from '../../../document/nodeData';
import { createPageSize } from '../../../document/pageSize';
import { FULL_CROP_RECT } from '../../../document/photo';
import { IDENTITY_TRANSFORM } from '../../../document/transform';
import { addPoints } from '../../../geometry/point';
import { flipSelection, ungroupSelection } from '../../actions/arrangement';
import { getFrameCorners, getNodesFrame, getSelectionFrame } from '../../frame/frame';
import { setFrameRotation } from '../../frame/frameCommands';

const BOX = { x: 100, y: 100, width: 200, height: 100 };

function matchClosely(expected: Record<string, number>) {
  const entries = Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value)]);
  return expect.objectContaining(Object.fromEntries(entries));
}

function dragBottomRightCorner(editor: TestEditor, scale: number) {
  const [pivot, , from] = getFrameCorners(getSelectionFrame(editor));
  const to = { x: pivot.x + (from.x - pivot.x) * scale, y: pivot.y + (from.y - pivot.y) * scale };
  editor.beginDrag({ from, to });
  editor.pressSecondFinger();
  editor.releasePointer();
}

function createEditorWithRect(fields = {}) {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ ...BOX, ...fields });
  editor.selection.selectNodes([nodeId]);
  return { editor, nodeId };
}

describe('a corner handle', () => {
  test('keeps the aspect ratio and the opposite corner', () => {
    const { editor, nodeId } = createEditorWithRect();

    editor.dragPointer({ from: { x: 300, y: 200 }, to: { x: 425, y: 200 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ ...BOX, width: 300, height: 150 }));
  });

  test('snaps to the page center and keeps the aspect ratio', () => {
    const { editor, nodeId } = createEditorWithRect();

    editor.dragPointer({ from: { x: 300, y: 200 }, to: { x: 496, y: 298 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ width: 400, height: 200 }));
  });

  test('stops at 1 px when dragged past the opposite corner', () => {
    const { editor, nodeId } = createEditorWithRect();

    dragBottomRightCorner(editor, -0.3);

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ ...BOX, width: 1, height: 0.5 }));
  });

  test.each([
    { scale: 2, expectedSize: 100 },
    { scale: 0.01, expectedSize: 4 },
    { scale: 50, expectedSize: 999 },
  ])('scales text of size 50 by $scale to size $expectedSize', async ({ scale, expectedSize }) => {
    const editor = createTestEditor();
    const textId = await editor.addText({ size: 50 });
    editor.selection.selectNodes([textId]);

    dragBottomRightCorner(editor, scale);

    expect(editor.getNode(textId).size).toBeCloseTo(expectedSize);
  });

  test('limits grouped text to 4 pt on a print page', async () => {
    const size = createPageSize({ width: 5, height: 5, unit: 'in', dpi: 144 });
    const editor = createTestEditor({ size });
    const textId = await editor.addText({ size: 50 });
    editor.selection.selectNodes([editor.addGroup([textId, editor.addRect(BOX)])]);

    dragBottomRightCorner(editor, 0.01);

    expect(editor.getNode(textId).size).toBeCloseTo(8);
  });
});

describe('a side handle', () => {
  test('stretches a shape and keeps its stroke width', () => {
    const { editor, nodeId } = createEditorWithRect({ stroke: createStroke('#FF0000', 4) });

    editor.dragPointer({ from: { x: 200, y: 100 }, to: { x: 260, y: 40 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ ...BOX, y: 40, height: 160 }));
    expect(editor.getNode(nodeId).stroke.width).toBe(4);
  });

  test('moves by the distance dragged when pressed off center', () => {
    const { editor, nodeId } = createEditorWithRect();

    editor.dragPointer({ from: { x: 318, y: 150 }, to: { x: 348, y: 150 } });

    expect(editor.getNodeBounds(nodeId).width).toBeCloseTo(230);
  });

  test('shows the snap line and the size', () => {
    const { editor } = createEditorWithRect();

    editor.beginDrag({ from: { x: 300, y: 150 }, to: { x: 504, y: 150 } });

    expect(editor.getOverlayItems('snapLine')).toMatchObject([{ axis: 'v', position: 500 }]);
    expect(editor.getOverlayItems('badge')).toMatchObject([{ text: '400 × 100 px' }]);
  });

  test('stretches a rotated node along its own axis', () => {
    const { editor, nodeId } = createEditorWithRect({ x: 300, rotation: 90 });

    editor.dragPointer({ from: { x: 250, y: 300 }, to: { x: 250, y: 360 } });

    expect(editor.getNode(nodeId)).toEqual(matchClosely({ width: 260, height: 100 }));
    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ x: 200, y: 100 }));
  });

  test('keeps a flipped node flipped, with its far edge fixed', () => {
    const { editor, nodeId } = createEditorWithRect();
    flipSelection(editor, 'x');

    editor.dragPointer({ from: { x: 300, y: 150 }, to: { x: 360, y: 150 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ ...BOX, width: 260 }));
    expect(editor.getNode(nodeId).transform.scaleX).toBe(-1);
  });

  test('stretches a child of a rotated group', () => {
    const { editor, nodeId } = createEditorWithRect();
    const groupId = editor.addGroup([nodeId]);
    editor.document.runTransaction('Rotate', (draft) =>
      setFrameRotation(draft, [groupId], 90, editor.resources.textEngine),
    );

    editor.dragPointer({ from: { x: 250, y: 150 }, to: { x: 280, y: 150 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(
      matchClosely({ x: 150, y: 50, width: 130, height: 200 }),
    );
  });

  test('lengthens a line of height zero', () => {
    const editor = createTestEditor();
    const line = createPath({ pathData: 'M100 100H300', stroke: createStroke('#000000', 2) });
    const lineId = editor.addNode(line);
    editor.selection.selectNodes([lineId]);

    editor.dragPointer({ from: { x: 100, y: 100 }, to: { x: 40, y: 130 } });

    expect(editor.getNodeBounds(lineId)).toEqual(matchClosely({ x: 40, width: 260, height: 0 }));
  });

  test('rewraps text and keeps its size', async () => {
    const editor = createTestEditor();
    const textId = await editor.addText({ x: 300, content: 'Summer market', align: 'center' });
    editor.selection.selectNodes([textId]);
    const { x, width } = editor.getNodeBounds(textId);

    editor.dragPointer({ from: { x: x + width, y: 30 }, to: { x: x + 260, y: 30 } });

    expect(editor.getNode(textId)).toMatchObject({ sizing: 'wrap', size: 50 });
    expect(editor.getNodeBounds(textId)).toEqual(matchClosely({ x, width: 260, height: 120 }));
  });

  test.each([2, 60])('stretches a group of %i nodes', (nodeCount) => {
    const editor = createTestEditor();
    const childIds = Array.from({ length: nodeCount }, () => editor.addRect(BOX));
    editor.selection.selectNodes([editor.addGroup(childIds)]);

    editor.dragPointer({ from: { x: 300, y: 150 }, to: { x: 400, y: 150 } });

    expect(editor.getNodeBounds(childIds[0])).toEqual(matchClosely({ ...BOX, width: 300 }));
  });
});

describe('a side handle of a photo', () => {
  function createEditorWithPhoto(cropRect = FULL_CROP_RECT) {
    const editor = createTestEditor();
    const nodeId = editor.addNode({
      ...IMAGE_DEFAULTS,
      transform: { ...IDENTITY_TRANSFORM, x: 100, y: 100 },
      width: 200 * cropRect.width,
      height: 100,
      photo: { imageId: 'a'.repeat(64), widthPx: 400, heightPx: 200, cropRect },
    });
    editor.selection.selectNodes([nodeId]);
    return { editor, nodeId, getCropRect: () => editor.getNode(nodeId).photo.cropRect };
  }

  test('crops the dragged side', () => {
    const { editor, nodeId, getCropRect } = createEditorWithPhoto();

    editor.dragPointer({ from: { x: 100, y: 150 }, to: { x: 150, y: 150 } });

    expect(editor.getNodeBounds(nodeId)).toEqual(matchClosely({ ...BOX, x: 150, width: 150 }));
    expect(getCropRect()).toEqual(matchClosely({ x: 0.25, y: 0, width: 0.75, height: 1 }));
  });

  test('crops the opposite side of the source when the photo is flipped', () => {
    const { editor, getCropRect } = createEditorWithPhoto();
    flipSelection(editor, 'x');

    editor.dragPointer({ from: { x: 100, y: 150 }, to: { x: 150, y: 150 } });

    expect(getCropRect()).toEqual(matchClosely({ x: 0, width: 0.75 }));
  });

  test('reveals what was cropped', () => {
    const { editor, getCropRect } = createEditorWithPhoto({ ...FULL_CROP_RECT, width: 0.5 });

    editor.dragPointer({ from: { x: 200, y: 150 }, to: { x: 300, y: 150 } });

    expect(getCropRect()).toEqual(matchClosely(FULL_CROP_RECT));
  });

  test('enlarges the photo once the handle passes its edge', () => {
    const { editor, getCropRect } = createEditorWithPhoto();

    editor.dragPointer({ from: { x: 300, y: 150 }, to: { x: 500, y: 150 } });

    expect(getCropRect()).toEqual(matchClosely({ x: 0, y: 0.25, width: 1, height: 0.5 }));
  });
});

describe('a group with a child rotated 30°', () => {
  function createEditorWithGroup() {
    const editor = createTestEditor();
    const childId = editor.addRect({ x: 400, y: 200, rotation: 30 });
    editor.selection.selectNodes([editor.addGroup([editor.addRect(BOX), childId])]);
    const getChildFrame = () =>
      getNodesFrame(editor.document.design, [childId], editor.resources.textEngine);
    return { editor, getChildFrame };
  }

  test('has only corner handles', () => {
    const { editor } = createEditorWithGroup();

    const shapes = editor.getOverlayItems('handle').map(({ shape }) => shape);

    expect(shapes).toEqual(['round', 'round', 'round', 'round']);
  });

  test('moves no corner when it is resized and then ungrouped', () => {
    const { editor, getChildFrame } = createEditorWithGroup();
    dragBottomRightCorner(editor, 1.7);
    const expectedCorners = getFrameCorners(getChildFrame());

    ungroupSelection(editor);

    expect(getChildFrame()).toEqual(matchClosely({ width: 170, height: 170, rotation: 30 }));
    expect(getFrameCorners(getChildFrame())).toEqual(expectedCorners.map(matchClosely));
  });
});

test('no drag of any handle makes an invalid edit, however a node is rotated and flipped', () => {
  const coordinate = fc.integer({ min: -150, max: 1150 });
  const drag = fc.record({
    handleIndex: fc.nat(),
    to: fc.record({ x: coordinate, y: coordinate }),
  });
  const transform = fc.record({
    x: fc.constant(500),
    y: fc.constant(500),
    rotation: fc.nat(359),
    scaleX: fc.constantFrom(1, -1),
    scaleY: fc.constantFrom(1, -1),
  });
  const photo = { imageId: 'a'.repeat(64), widthPx: 400, heightPx: 300, cropRect: FULL_CROP_RECT };

  const property = fc.property(transform, fc.array(drag), (nodeTransform, drags) => {
    const editor = createTestEditor();
    const image = { ...IMAGE_DEFAULTS, width: 200, height: 100, photo, transform: nodeTransform };
    editor.selection.selectNodes([editor.addNode(image)]);
    for (const { handleIndex, to } of drags) {
      const handles = editor.getOverlayItems('handle');
      const { point, screenOffset } = handles[handleIndex % handles.length];
      editor.dragPointer({ from: addPoints(point, screenOffset), to });
    }
    expect(editor.rejectedEdits).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
