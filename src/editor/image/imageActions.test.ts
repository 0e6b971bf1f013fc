import { createTestEditor } from '../../../test/support/createTestEditor';
import {
  addExif,
  createColorPaint,
  createImageFile,
  encodeDisc,
  encodeDrawing,
} from '../../../test/support/imageFiles';
import { exportImageStore, exportResources, renderOutput } from '../../../test/support/outputs';
import { getPixel } from '../../../test/support/pixels';
import { createPath } from '../../catalog/templates/nodeBuilder';
import { createStroke } from '../../catalog/templates/paintBuilder';
import { IMAGE_DEFAULTS } from '../../document/nodeData';
import { BLACK, createSolidPaint } from '../../document/paint';
import { FULL_CROP_RECT } from '../../document/photo';
import { createRotation } from '../../geometry/matrix';
import { createRectSubpaths } from '../../geometry/primitives';
import { ImageCache } from '../../images/ImageCache';
import { importImage } from '../../images/importImage';
import { transformNodes } from '../commands/transform';
import { convertSelectionToPaths } from '../path/pathConversion';
import { readArtworkColor } from '../scene/artwork';
import { zoomPhoto } from './cropGeometry';
import { insertPhoto, insertTrace, insertTraceOverPhoto, placePhoto } from './imageActions';
import { setPhoto, updateAdjustments, updateCrop } from './imageCommands';

const [RED, GREEN, BLUE, YELLOW] = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00'];
const SQUARE = { x: 0, y: 0, width: 10, height: 10 };
const ARTWORK = {
  ...SQUARE,
  layers: [
    { subpaths: createRectSubpaths(SQUARE), fillRule: 'nonzero', fill: createSolidPaint(BLACK) },
  ],
};
/** The stored quadrants, row by row, that each EXIF orientation turns into red, green, blue, yellow. */
const STORED_QUADRANTS = [
  [1, [RED, GREEN, BLUE, YELLOW]],
  [2, [GREEN, RED, YELLOW, BLUE]],
  [3, [YELLOW, BLUE, GREEN, RED]],
  [4, [BLUE, YELLOW, RED, GREEN]],
  [5, [RED, BLUE, GREEN, YELLOW]],
  [6, [GREEN, YELLOW, RED, BLUE]],
  [7, [YELLOW, GREEN, BLUE, RED]],
  [8, [BLUE, RED, YELLOW, GREEN]],
];

function createPhotoEditor() {
  const imageSource = new ImageCache(exportResources.skia, exportImageStore, 'canvas');
  const editor = createTestEditor({ widthPx: 100, heightPx: 100, imageSource });
  editor.viewport.setCamera(editor.viewport.fitCamera);
  return editor;
}

function importPhoto(bytes) {
  return importImage(createImageFile(bytes), exportResources, exportImageStore);
}

function encodeQuadrants(colors, width, height) {
  return encodeDrawing('jpg', { width: 2 * width, height: 2 * height }, (canvas) =>
    colors.forEach((color, index) => {
      const rect = { x: (index % 2) * width, y: (index >> 1) * height, width, height };
      canvas.drawRect(rect, createColorPaint(color));
    }),
  );
}

/** Returns the colors at `points`, with each channel rounded to 00 or FF. */
async function readPureColors(editor, output, points) {
  const image = output === 'canvas' ? null : await renderOutput(editor.document.design, output);
  return points.map(([x, y]) => {
    const channels = image
      ? getPixel(image, x, y).slice(0, 3)
      : Buffer.from(readArtworkColor(editor, { x, y }).color.slice(1), 'hex');
    return `#${[...channels].map((channel) => (channel < 128 ? '00' : 'FF')).join('')}`;
  });
}

describe.each(['canvas', 'png', 'svg', 'pdf'])('%s', (output) => {
  test.each(STORED_QUADRANTS)('EXIF orientation %d is upright', async (orientation, colors) => {
    const editor = createPhotoEditor();
    const bytes =
      orientation < 5 ? encodeQuadrants(colors, 32, 16) : encodeQuadrants(colors, 16, 32);

    const nodeId = await insertPhoto(editor, await importPhoto(addExif(bytes, orientation)));

    const points = [40, 60].flatMap((y) => [30, 70].map((x) => [x, y]));
    expect(await readPureColors(editor, output, points)).toEqual([RED, GREEN, BLUE, YELLOW]);
    expect(editor.getNode(nodeId)).toMatchObject({ width: 70, height: 35 });
  });

  test('a cropped transparent logo on yellow has yellow corners', async () => {
    const editor = createPhotoEditor();
    editor.addRect({ fill: createSolidPaint(YELLOW) });
    const nodeId = await insertPhoto(editor, await importPhoto(encodeDisc('transparent')));

    editor.document.runTransaction('Crop', (draft) =>
      updateCrop(draft, nodeId, (crop) => zoomPhoto(crop, 1.5)),
    );

    const points = [17, 30, 82].map((position) => [position, position]);
    expect(await readPureColors(editor, output, points)).toEqual([YELLOW, RED, YELLOW]);
  });
});

test('a new photo is centered, sized to the page and selected', async () => {
  const editor = createPhotoEditor();

  const nodeId = await insertPhoto(editor, await importPhoto(encodeDisc(BLUE)));

  expect(editor.selection.nodeIds).toEqual([nodeId]);
  expect(editor.getNodeBounds(nodeId)).toEqual({ x: 15, y: 15, width: 70, height: 70 });
});

test.each([
  [{ brightness: -1 }, '#602010'],
  [{ contrast: -1 }, '#A06050'],
  [{ saturation: -1 }, '#595959'],
])('the adjustment %j turns #C04020 into %s', async (changes, expected) => {
  const editor = createPhotoEditor();
  const nodeId = await insertPhoto(editor, await importPhoto(encodeDisc('#C04020')));

  editor.document.runTransaction('Adjust', (draft) => updateAdjustments(draft, [nodeId], changes));

  expect(readArtworkColor(editor, { x: 20, y: 20 }).color).toBe(expected);
});

describe('frames', () => {
  async function fillGreenEllipse() {
    const editor = createPhotoEditor();
    const nodeId = editor.addRect({ type: 'ellipse', fill: createSolidPaint(GREEN) });
    await placePhoto(editor, nodeId, await importPhoto(encodeDisc(BLUE)));
    const getDiagonalColors = () =>
      [5, 20, 50].map((x) => readArtworkColor(editor, { x, y: x }).color);
    return { editor, nodeId, getDiagonalColors };
  }

  test('a photo is clipped to the shape that holds it', async () => {
    const { getDiagonalColors } = await fillGreenEllipse();

    expect(getDiagonalColors()).toEqual(['#FFFFFF', BLUE, RED]);
  });

  test('one undo turns the frame back into its shape', async () => {
    const { editor, nodeId } = await fillGreenEllipse();

    editor.document.undo();

    expect(editor.getNode(nodeId).type).toBe('ellipse');
  });

  test('removing the photo leaves a frame that looks like the shape', async () => {
    const { editor, nodeId, getDiagonalColors } = await fillGreenEllipse();

    editor.document.runTransaction('Remove', (draft) => setPhoto(draft, nodeId, null));

    expect(getDiagonalColors()).toEqual(['#FFFFFF', GREEN, GREEN]);
  });

  test('a photo whose frame was deleted meanwhile is added to the page', async () => {
    const editor = createPhotoEditor();

    await placePhoto(editor, 'deleted', await importPhoto(encodeDisc(BLUE)));

    expect(editor.selection.singleNode.type).toBe('image');
  });

  test.each([
    ['its label asks for a photo', { x: 200, y: 200 }, 'placePhoto'],
    ['its corner only selects it', { x: 50, y: 50 }, null],
  ])('a tap on an empty frame at %s', (_, point, expectedPanelId) => {
    const editor = createTestEditor();
    const nodeId = editor.addNode({ ...IMAGE_DEFAULTS, width: 400, height: 400 });

    editor.tapPointer(point);

    expect(editor.selection.nodeIds).toEqual([nodeId]);
    expect(editor.panels.openPanelId).toBe(expectedPanelId);
  });
});

describe('traces', () => {
  test('a trace is inserted as a group of paths in one undo step', async () => {
    const editor = createPhotoEditor();

    await insertTrace(editor, ARTWORK);

    expect(editor.selection.singleNode.childIds.map((id) => editor.getNode(id).type)).toEqual([
      'path',
    ]);
    expect(editor.document.history.entries).toHaveLength(1);
  });

  test('the trace of a rotated photo lies over the part that was traced', async () => {
    const editor = createPhotoEditor();
    const nodeId = await insertPhoto(editor, await importPhoto(encodeDisc(BLUE)));
    const rotation = createRotation(90, { x: 50, y: 50 });
    editor.document.runTransaction('Rotate', (draft) => transformNodes(draft, [nodeId], rotation));

    insertTraceOverPhoto(editor, ARTWORK, editor.getNode(nodeId), {
      x: 0,
      y: 0,
      width: 0.5,
      height: 0.5,
    });

    const { x, y, width } = editor.getNodeBounds(editor.selection.singleNode.id);
    expect([x, y, width].map(Math.round)).toEqual([50, 15, 35]);
  });
});

test('a photo for a node that cannot hold one is added to the page', async () => {
  const editor = createTestEditor();
  const lineId = editor.addNode(createPath({ name: 'Line', pathData: 'M0 0H100' }));
  const photo = { imageId: 'a'.repeat(64), widthPx: 4, heightPx: 3, cropRect: FULL_CROP_RECT };

  await placePhoto(editor, lineId, photo);

  expect(editor.selection.singleNode).toMatchObject({ type: 'image', photo });
});

test('converted text keeps its outline outside the letters as a frame', async () => {
  const editor = createTestEditor();
  const stroke = createStroke('#FF0000', 20);
  const nodeId = await editor.addText({ x: 200, content: 'I', size: 400, stroke });
  editor.selection.selectNodes([nodeId]);
  await convertSelectionToPaths(editor);

  editor.document.runTransaction('Frame', (draft) => setPhoto(draft, nodeId, null));

  const { x, y } = editor.getNodeBounds(nodeId);
  const colors = [-15, 5].map(
    (offset) => readArtworkColor(editor, { x: x + offset, y: y + 99 }).color,
  );
  expect(colors).toEqual(['#FF0000', '#000000']);
});
