import { createTestEditor } from '../../../test/support/createTestEditor';
import { getAsset } from '../../catalog/assets/assetCatalog';
import { createSolidPaint, NO_PAINT } from '../../document/paint';
import { insertAsset } from './assetInsertion';

test('sizes an asset by the shorter side of the page', async () => {
  const editor = createTestEditor({ widthPx: 1000, heightPx: 500 });

  const nodeId = await insertAsset(editor, getAsset('shape:square'));

  expect(editor.getNodeBounds(nodeId)).toMatchObject({ width: 180, height: 180 });
});

test.each([
  ['white', createSolidPaint('#FFFFFF'), '#6C4CF1'],
  ['transparent', NO_PAINT, '#6C4CF1'],
  ['nearly transparent black', createSolidPaint('#000000', 0.05), '#6C4CF1'],
  ['navy', createSolidPaint('#10143C'), '#FFC94A'],
  ['orange', createSolidPaint('#FF8A3D'), '#1B1B2F'],
  ['violet', createSolidPaint('#6C4CF1'), '#FFFFFF'],
])(
  'fills a shape with a color that is visible on a %s page',
  async (_name, paint, expectedColor) => {
    const editor = createTestEditor();
    editor.document.runTransaction('Background', (draft) => {
      draft.pages[0].background.paint = paint;
    });

    const nodeId = await insertAsset(editor, getAsset('shape:heart'));

    expect(editor.getNode(nodeId).fill.color).toBe(expectedColor);
  },
);

test('does not fill a shape with white when part of it lies on white paper', async () => {
  const editor = createTestEditor();
  editor.addRect({ x: 0, y: 0, width: 520, height: 1000, fill: createSolidPaint('#6C4CF1') });

  const nodeId = await insertAsset(editor, getAsset('shape:heart'));

  expect(editor.getNode(nodeId).fill.color).toBe('#1B1B2F');
});

test('strokes an icon in white over dark artwork on a white page', async () => {
  const editor = createTestEditor();
  editor.addRect({ x: 0, y: 0, width: 1000, height: 1000, fill: createSolidPaint('#000000') });

  const nodeId = await insertAsset(editor, getAsset('icon:phone'));

  expect(editor.getNode(nodeId).stroke.paint.color).toBe('#FFFFFF');
});

test('strokes an icon in a dark color on a white page with a dark detail at its center', async () => {
  const editor = createTestEditor();
  editor.addRect({ x: 480, y: 480, width: 40, height: 40, fill: createSolidPaint('#000000') });

  const nodeId = await insertAsset(editor, getAsset('icon:phone'));

  expect(editor.getNode(nodeId).stroke.paint.color).toBe('#1B1B2F');
});
