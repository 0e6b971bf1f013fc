import { createTestEditor, type TestEditor } from '../../../test/support/createTestEditor';
import { computeMeanError, getPixel, rasterize } from '../../../test/support/pixels';
import { getSkia } from '../../../test/support/skia';
import { trackSkiaObjects } from '../../../test/support/trackSkiaObjects';
import { createRect } from '../../catalog/templates/nodeBuilder';
import { getPage } from '../../document/design';
import { IMAGE_DEFAULTS } from '../../document/nodeData';
import { createPageSize } from '../../document/pageSize';
import { createSolidPaint, NO_PAINT } from '../../document/paint';
import { FULL_CROP_RECT } from '../../document/photo';
import { createTranslation } from '../../geometry/matrix';
import { renderImage } from '../../images/rasterImage';
import { insertAndSelectNodes } from '../actions/insertion';
import { deleteNodes, insertNodes, updateNodes } from '../commands/nodes';
import { moveNodes } from '../commands/transform';
import { setFrameRotation } from '../frame/frameCommands';
import { readArtworkColor, recordArtwork } from './artwork';

const SIZE = 100;
const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

function createSmallEditor(options = {}) {
  const editor = createTestEditor({ widthPx: SIZE, heightPx: SIZE, ...options });
  editor.viewport.setLayout({ width: SIZE, height: SIZE, coveredHeight: 0, pixelRatio: 1 });
  editor.viewport.setCamera({ x: 0, y: 0, zoom: 1 });
  return editor;
}

/** Adds enough overlapping squares that a gesture rasterizes those behind and in front of one. */
function addManySquares(editor: TestEditor, getFields = (_index: number) => ({})) {
  const squares = Array.from({ length: 700 }, (_, index) => ({
    ...createRect({
      x: (index * 37) % 95,
      y: (index * 11) % 93,
      width: 5,
      height: 5,
      fill: ['#FFFF00', '#00FFFF', '#FF00FF'][index % 3],
    }),
    ...getFields(index),
  }));
  return insertAndSelectNodes(editor, 'Add', squares);
}

function renderViewport(editor: TestEditor) {
  const { x, y, zoom } = editor.viewport.camera;
  const picture = recordArtwork(editor);
  const image = rasterize(SIZE, SIZE, (canvas) => {
    canvas.translate(x, y);
    canvas.scale(zoom, zoom);
    canvas.drawPicture(picture);
  });
  picture.dispose();
  return image;
}

function previewMove(editor: TestEditor, nodeIds: string[], offset: { x: number; y: number }) {
  const transaction = editor.document.beginTransaction('Move', nodeIds);
  transaction.updateMatrix(createTranslation(offset));
  return transaction;
}

function countRecordedPaths(editor: TestEditor) {
  const makePathBuilder = jest.spyOn(getSkia().PathBuilder, 'Make').mockClear();
  recordArtwork(editor).dispose();
  return makePathBuilder.mock.calls.length;
}

describe('a preview', () => {
  test('keeps a moved node behind the nodes in front of it', () => {
    const editor = createSmallEditor();
    const backId = editor.addRect({ width: 20, height: 20, fill: createSolidPaint('#FF0000') });
    editor.addRect({ x: 60, width: 20, height: 20 });

    previewMove(editor, [backId], { x: 50, y: 0 });

    const image = renderViewport(editor);
    expect([5, 55, 65].map((x) => getPixel(image, x, 10))).toEqual([WHITE, RED, BLACK]);
  });

  test('shows green where yellow with multiply moves over cyan', () => {
    const editor = createSmallEditor();
    editor.addRect({ x: 50, fill: createSolidPaint('#00FFFF') });
    const fill = createSolidPaint('#FFFF00');
    const yellowId = editor.addRect({ width: 20, fill, blendMode: 'multiply' });
    editor.addGroup([yellowId]);

    previewMove(editor, [yellowId], { x: 60, y: 0 });

    expect(getPixel(renderViewport(editor), 70, 50)).toEqual(GREEN);
  });

  test('matches the commit for a child that leaves its rotated, translucent group', () => {
    const editor = createSmallEditor();
    const childIds = [10, 20].map((x) => editor.addRect({ x, y: 10, width: 20, height: 20 }));
    const groupId = editor.addGroup(childIds);
    editor.document.runTransaction(
      'Edit',
      (draft) => setFrameRotation(draft, [groupId], 90, editor.resources.textEngine),
      (draft) => updateNodes(draft, [groupId], { opacity: 0.5 }),
    );

    const transaction = previewMove(editor, [childIds[0]], { x: 12, y: 20 });
    const previewImage = renderViewport(editor);
    transaction.commit();

    expect(computeMeanError(previewImage, renderViewport(editor))).toBe(0);
  });

  test.each([
    ['opaque nodes', () => ({})],
    ['blending nodes', (index) => ({ blendMode: index % 50 === 0 ? 'multiply' : 'normal' })],
  ])('matches the commit on a large page of %s', (_name, getFields) => {
    const editor = createSmallEditor();
    const nodeIds = addManySquares(editor, getFields);
    editor.addGroup(nodeIds);
    editor.viewport.setCamera({ x: -30, y: -10, zoom: 2 });

    const transaction = previewMove(editor, nodeIds.slice(340, 360), { x: 7, y: 3 });
    const previewImage = renderViewport(editor);
    transaction.commit();

    expect(computeMeanError(previewImage, renderViewport(editor))).toBe(0);
  });

  test('shows an edited background beneath a blending node', () => {
    const editor = createSmallEditor();
    editor.addRect({ fill: createSolidPaint('#FFFF00'), blendMode: 'multiply' });

    editor.document.beginTransaction('Background', []).update((draft) => {
      getPage(draft, editor.selection.pageId).background.paint = createSolidPaint('#00FFFF');
    });

    expect(getPixel(renderViewport(editor), 50, 50)).toEqual(GREEN);
  });

  test('shows added nodes and omits deleted ones', () => {
    const editor = createSmallEditor();
    const deletedId = editor.addRect({ width: 50 });
    const addedNode = createRect({ x: 50, y: 0, width: 50, height: 100, fill: '#FF0000' });

    editor.document.beginTransaction('Replace', [deletedId]).update(
      (draft) => deleteNodes(draft, [deletedId]),
      (draft) => insertNodes(draft, editor.selection.pageId, [addedNode], () => 'added'),
    );

    const image = renderViewport(editor);
    expect([25, 75].map((x) => getPixel(image, x, 50))).toEqual([WHITE, RED]);
  });
});

describe('an A4 page at 6400%', () => {
  function createZoomedEditor() {
    const size = createPageSize({ width: 210, height: 297, unit: 'mm' });
    const editor = createSmallEditor({ size });
    editor.addRect({ x: 1000, y: 1000 });
    editor.viewport.setCamera({ x: 50 - 64_000, y: -64_000, zoom: 64 });
    previewMove(editor, addManySquares(editor).slice(-1), { x: 1, y: 1 });
    return editor;
  }

  test('has sharp edges during a drag', () => {
    const image = renderViewport(createZoomedEditor());

    expect([49, 50].map((x) => getPixel(image, x, 50))).toEqual([WHITE, BLACK]);
  });

  test('allocates no surface larger than the viewport', () => {
    const editor = createZoomedEditor();
    const makeSurface = jest.spyOn(getSkia().Surface, 'Make');

    recordArtwork(editor).dispose();

    expect(makeSurface.mock.calls).toEqual([[100, 100]]);
  });
});

describe('the picture cache', () => {
  function createRecordedEditor() {
    const editor = createSmallEditor();
    const nodeIds = addManySquares(editor);
    recordArtwork(editor).dispose();
    const moveNode = (nodeId: string) =>
      editor.document.runTransaction('Move', (draft) => moveNodes(draft, [nodeId], { x: 1, y: 0 }));
    return { editor, nodeIds, moveNode };
  }

  test('records no path after the first frame of a drag', () => {
    const { editor, nodeIds } = createRecordedEditor();
    const transaction = previewMove(editor, [nodeIds[350]], { x: 1, y: 0 });
    recordArtwork(editor).dispose();

    transaction.updateMatrix(createTranslation({ x: 2, y: 0 }));

    expect(countRecordedPaths(editor)).toBe(0);
  });

  test('records only the run that held a deleted node', () => {
    const { editor, nodeIds } = createRecordedEditor();

    editor.document.runTransaction('Delete', (draft) => deleteNodes(draft, [nodeIds[100]]));

    expect(countRecordedPaths(editor)).toBe(63);
  });

  test('records only the node that is edited a second time', () => {
    const { editor, nodeIds, moveNode } = createRecordedEditor();
    moveNode(nodeIds[100]);
    recordArtwork(editor).dispose();

    moveNode(nodeIds[100]);

    expect(countRecordedPaths(editor)).toBe(1);
  });

  test('records no child again when a large group moves', () => {
    const { editor, nodeIds, moveNode } = createRecordedEditor();
    const groupId = editor.addGroup(nodeIds);
    recordArtwork(editor).dispose();

    moveNode(groupId);

    expect(countRecordedPaths(editor)).toBe(0);
  });

  test('does not end up with one picture per edited node', () => {
    const skiaObjects = trackSkiaObjects();
    const { editor, nodeIds, moveNode } = createRecordedEditor();

    for (const nodeId of nodeIds.slice(0, 100)) {
      moveNode(nodeId);
      recordArtwork(editor).dispose();
    }

    expect(skiaObjects.listLiveObjects().length).toBeLessThan(50);
  });

  test('draws a photo that loads after the page was recorded', () => {
    let image = null;
    const editor = createSmallEditor({ imageSource: { getImage: () => image } });
    const photo = { imageId: 'a'.repeat(64), widthPx: 4, heightPx: 4, cropRect: FULL_CROP_RECT };
    editor.addNode({ ...IMAGE_DEFAULTS, width: SIZE, height: SIZE, photo });
    renderViewport(editor);

    image = renderImage(getSkia(), { width: 4, height: 4 }, (canvas) =>
      canvas.clear(getSkia().Color('red')),
    );
    editor.resourceRevision.set(1);

    expect(getPixel(renderViewport(editor), 50, 50)).toEqual(RED);
  });

  test('holds no Skia object after it is disposed during a gesture', () => {
    const skiaObjects = trackSkiaObjects();
    const { editor, nodeIds } = createRecordedEditor();
    const transaction = editor.document.beginTransaction('Opacity', [nodeIds[350]]);
    for (const opacity of [0.2, 0.4]) {
      transaction.update((draft) => updateNodes(draft, [nodeIds[350]], { opacity }));
      recordArtwork(editor).dispose();
    }

    editor.artworkRenderer.disposePictures();

    expect(skiaObjects.listLiveObjects()).toEqual([]);
  });
});

describe('readArtworkColor', () => {
  test('returns the composited color', () => {
    const editor = createSmallEditor();
    editor.addRect({ fill: createSolidPaint('#00FFFF') });
    editor.addRect({ x: 50, fill: createSolidPaint('#FFFF00'), blendMode: 'multiply' });

    expect(readArtworkColor(editor, { x: 70, y: 50 })).toEqual({ color: '#00FF00', alpha: 1 });
  });

  test('returns null off the page', () => {
    expect(readArtworkColor(createSmallEditor(), { x: -2, y: 50 })).toBeNull();
  });

  test('returns null where a page without a background is empty', () => {
    const editor = createSmallEditor();
    editor.document.runTransaction('Background', (draft) => {
      getPage(draft, editor.selection.pageId).background.paint = NO_PAINT;
    });

    expect(readArtworkColor(editor, { x: 50, y: 50 })).toBeNull();
  });
});
