import { createTestEditor } from '../../../test/support/createTestEditor';
import { decodeImage, getPixel } from '../../../test/support/pixels';
import { LEAF_DEFAULTS } from '../../document/nodeData';
import { createSolidPaint } from '../../document/paint';
import { createRegularPolygonSubpaths } from '../../geometry/primitives';
import { getLayerPreview } from './layerPreview';

const RED_BAR = { x: 0, y: 0, width: 100, height: 40, fill: createSolidPaint('#FF0000') };

function getPreview(editor, nodeId, resourceRevision = 0) {
  return getLayerPreview(
    editor.document.design,
    editor.getNode(nodeId),
    editor.resources,
    resourceRevision,
  );
}

test('centers a shape in a square view box, also while it is hidden', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ ...RED_BAR, hidden: true });

  expect(getPreview(editor, nodeId)).toMatchObject({
    colors: ['#FF0000'],
    drawing: { type: 'vector', viewBox: { x: -1, y: -31, width: 102, height: 102 } },
  });
});

test('draws the children of a group into one image', () => {
  const editor = createTestEditor();
  const blueId = editor.addRect({ ...RED_BAR, y: 60, fill: createSolidPaint('#0000FF') });
  const groupId = editor.addGroup([editor.addRect(RED_BAR), blueId]);

  const { uri } = getPreview(editor, groupId).drawing;

  const image = decodeImage(Buffer.from(uri.split(',')[1], 'base64'));
  expect(getPixel(image, 42, 15)).toEqual([255, 0, 0, 255]);
  expect(getPixel(image, 42, 70)).toEqual([0, 0, 255, 255]);
});

test('has no preview of a path with 20,000 points', () => {
  const editor = createTestEditor();
  const size = { width: 100, height: 100 };
  const subpaths = createRegularPolygonSubpaths(size, 20_000);
  const nodeId = editor.addNode({
    ...LEAF_DEFAULTS,
    ...size,
    type: 'path',
    fillRule: 'nonzero',
    subpaths,
  });

  expect(getPreview(editor, nodeId)).toBeNull();
});

test('reuses a preview until a resource finishes loading', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect(RED_BAR);

  const preview = getPreview(editor, nodeId, 0);

  expect(getPreview(editor, nodeId, 0)).toBe(preview);
  expect(getPreview(editor, nodeId, 1)).not.toBe(preview);
});
