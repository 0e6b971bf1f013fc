import { createTestEditor } from '../../../../test/support/createTestEditor';
import { IMAGE_DEFAULTS } from '../../../document/nodeData';
import { FULL_CROP_RECT } from '../../../document/photo';
import { IDENTITY_TRANSFORM } from '../../../document/transform';
import { createRotation } from '../../../geometry/matrix';
import { createEllipseSubpaths } from '../../../geometry/primitives';
import { roundNumber } from '../../../geometry/scalar';
import { flipSelection } from '../../actions/arrangement';
import { transformNodes } from '../../commands/transform';
import { resetCrop } from '../../image/imageCommands';

const PHOTO = { imageId: 'a'.repeat(64), widthPx: 800, heightPx: 400, cropRect: FULL_CROP_RECT };
const ROUND_FRAME = { subpaths: createEllipseSubpaths(FULL_CROP_RECT), fillRule: 'nonzero' };
const CENTER = { x: 400, y: 400 };

/** The box spans 300 to 500 on both axes, and the whole photo spans x = 200 to 600. */
function startCropping(fields = {}) {
  const editor = createTestEditor();
  const transform = { ...IDENTITY_TRANSFORM, x: 300, y: 300 };
  const nodeId = editor.addNode({
    ...IMAGE_DEFAULTS,
    width: 200,
    height: 200,
    transform,
    photo: PHOTO,
    ...fields,
  });
  editor.doubleTapPointer(CENTER);
  return {
    editor,
    nodeId,
    getCropRect: () => roundRect(editor.getNode(nodeId).photo.cropRect),
    getBounds: () => roundRect(editor.getNodeBounds(nodeId)),
  };
}

function roundRect({ x, y, width, height }) {
  return [x, y, width, height].map((value) => roundNumber(value, 3));
}

test('a double tap on a photo starts cropping', () => {
  expect(startCropping().editor.tools.activeToolId).toBe('crop');
});

test('a drag moves the photo inside its frame', () => {
  const { editor, getCropRect, getBounds } = startCropping();

  editor.dragPointer({ from: CENTER, to: { x: 460, y: 400 } });

  expect(getCropRect()).toEqual([0.1, 0, 0.5, 1]);
  expect(getBounds()).toEqual([300, 300, 200, 200]);
});

test('the photo stops where its edge meets the frame', () => {
  const { editor, getCropRect } = startCropping();

  editor.dragPointer({ from: CENTER, to: { x: 0, y: 700 } });

  expect(getCropRect()).toEqual([0.5, 0, 0.5, 1]);
});

test('a flipped photo follows the finger', () => {
  const { editor, getCropRect } = startCropping();
  flipSelection(editor, 'x');

  editor.dragPointer({ from: CENTER, to: { x: 460, y: 400 } });

  expect(getCropRect()).toEqual([0.4, 0, 0.5, 1]);
});

test('a photo inside a rotated group follows the finger', () => {
  const { editor, nodeId, getCropRect } = startCropping();
  const groupId = editor.addGroup([nodeId, editor.addRect()]);
  editor.document.runTransaction('Rotate', (draft) =>
    transformNodes(draft, [groupId], createRotation(90, CENTER)),
  );

  editor.dragPointer({ from: CENTER, to: { x: 400, y: 460 } });

  expect(getCropRect()).toEqual([0.1, 0, 0.5, 1]);
});

test('a corner of the box crops without moving the photo', () => {
  const { editor, getCropRect, getBounds } = startCropping();

  editor.dragPointer({ from: { x: 300, y: 300 }, to: { x: 400, y: 350 } });

  expect(getCropRect()).toEqual([0.5, 0.25, 0.25, 0.75]);
  expect(getBounds()).toEqual([400, 350, 100, 150]);
});

test('an edge of the box stops at the edge of the photo', () => {
  const { editor, getBounds } = startCropping();

  editor.dragPointer({ from: { x: 500, y: 400 }, to: { x: 900, y: 400 } });

  expect(getBounds()).toEqual([300, 300, 300, 200]);
});

test('a corner of the photo zooms it about the opposite corner', () => {
  const { editor, getCropRect } = startCropping({ frame: ROUND_FRAME });

  editor.dragPointer({ from: { x: 600, y: 500 }, to: { x: 1000, y: 700 } });

  expect(getCropRect()).toEqual([0.125, 0, 0.25, 0.5]);
});

test('one undo reverts a drag', () => {
  const { editor, getCropRect } = startCropping();
  editor.dragPointer({ from: CENTER, to: { x: 460, y: 400 } });

  editor.document.undo();

  expect(getCropRect()).toEqual([0, 0, 1, 1]);
});

test('Reset shows the whole of a photo that has no frame', () => {
  const { editor, nodeId, getBounds } = startCropping();

  editor.document.runTransaction('Reset', (draft) => resetCrop(draft, nodeId));

  expect(getBounds()).toEqual([200, 300, 400, 200]);
});

test('Reset centers the photo in a frame and keeps the frame', () => {
  const { editor, nodeId, getCropRect, getBounds } = startCropping({ frame: ROUND_FRAME });
  editor.dragPointer({ from: CENTER, to: { x: 460, y: 400 } });

  editor.document.runTransaction('Reset', (draft) => resetCrop(draft, nodeId));

  expect(getCropRect()).toEqual([0, 0, 1, 1]);
  expect(getBounds()).toEqual([300, 300, 200, 200]);
});

test('the part that is cropped away is shown while cropping', () => {
  const { editor } = startCropping();

  const [item] = editor.tools.activeTool.getOverlayArtwork();

  expect(roundRect(item.bounds)).toEqual([200, 300, 400, 200]);
});

test('a tap outside the photo ends cropping', () => {
  const { editor } = startCropping();

  editor.tapPointer({ x: 800, y: 800 });

  expect(editor.tools.activeToolId).toBe('select');
});

test('undoing the insertion of the photo ends cropping', () => {
  const { editor } = startCropping();

  editor.document.undo();

  expect(editor.tools.activeToolId).toBe('select');
});
