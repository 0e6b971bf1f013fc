import { createImage } from '../../test/export/fixtures';
import { createDesignWithPages, exportResources } from '../../test/support/outputs';
import { createText } from '../catalog/templates/nodeBuilder';
import { QR_DEFAULTS } from '../document/nodeData';
import { FULL_CROP_RECT } from '../document/photo';
import { findPrintWarnings } from './preflight';

const TEXT = { x: 300, y: 300, width: 1000, size: 80, fill: '#000000', content: 'Hello' };
/** 254 mm at 300 dpi. */
const PHOTO_BOX = { name: '', x: 0, y: 0, width: 3000, height: 3000 };

function createPhoto(sidePx, cropRect = FULL_CROP_RECT) {
  return createImage({ imageId: 'photo', widthPx: sidePx, heightPx: sidePx, cropRect }, PHOTO_BOX);
}

function findWarnings(...nodeLists) {
  const design = createDesignWithPages(nodeLists, {
    size: { width: 297, height: 420, unit: 'mm' },
  });
  return findPrintWarnings(
    design,
    design.pages.map(({ id }) => id),
    exportResources.textEngine,
  );
}

test('a 600 px photo placed 254 mm wide has a low resolution', async () => {
  expect(await findWarnings([], [createPhoto(600)])).toEqual([
    { kind: 'lowResolution', dpi: 60, nodeId: 'node-3', pageId: 'page-2' },
  ]);
});

test('cropping lowers the resolution of a photo', async () => {
  const photo = createPhoto(3000, { x: 0, y: 0, width: 0.25, height: 0.25 });

  expect(await findWarnings([photo])).toMatchObject([{ kind: 'lowResolution', dpi: 75 }]);
});

test('text within 3 mm of the trim edge is reported', async () => {
  expect(await findWarnings([createText({ ...TEXT, x: 20 })])).toMatchObject([
    { kind: 'nearTrimEdge' },
  ]);
});

test('a character that no font has is reported', async () => {
  const warnings = await findWarnings([createText({ ...TEXT, content: 'Tea 茶' })]);

  expect(warnings).toMatchObject([{ kind: 'missingGlyphs', characters: ['茶'] }]);
});

test.each([
  ['a photo at 150 dpi', createPhoto(1500)],
  ['a hidden photo', { ...createPhoto(600), hidden: true }],
  [
    'centered text in a box as wide as the page',
    createText({ ...TEXT, x: 0, width: 3508, align: 'center' }),
  ],
  ['text that is off the page', createText({ ...TEXT, x: -2000 })],
  ['empty text', createText({ ...TEXT, x: 0, content: '' })],
])('%s has no warning', async (_label, node) => {
  expect(await findWarnings([node])).toEqual([]);
});

test.each([
  [{}, []],
  [{ moduleColor: '#BBBBBB' }, ['lowContrastQr']],
  [{ moduleColor: '#FFFFFF', backgroundColor: '#000000' }, ['invertedQr']],
  [{ width: 90, height: 90 }, ['smallQr']],
])('a QR code with the fields %j has the warnings %j', async (fields, expectedKinds) => {
  const code = { ...QR_DEFAULTS, width: 300, height: 300, content: { kind: 'text', value: 'A' } };

  const warnings = await findWarnings([{ ...code, ...fields }]);

  expect(warnings.map(({ kind }) => kind)).toEqual(expectedKinds);
});
