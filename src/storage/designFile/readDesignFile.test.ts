import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  createDesignFile,
  createImageData,
  createRectData,
  openTestSession,
} from '../../../test/support/testSession';
import { NODE_DEFAULTS } from '../../document/nodeData';
import { updateNodes } from '../../editor/commands/nodes';
import { CorruptFileError, UnsupportedVersionError } from '../errors';
import { readDesignFile } from './readDesignFile';

let context;
let fileBytes;
let groupId;
let rectId;

/** The history is: add a group, add a photo, hide the rectangle, and one undone lock. */
beforeAll(async () => {
  context = await openTestSession();
  const { document } = context;
  [groupId] = context.addNodes([{ ...NODE_DEFAULTS, type: 'group', children: [createRectData()] }]);
  [rectId] = document.design.nodes[groupId].childIds;
  await context.addPhoto();
  document.runTransaction('Hide', (draft) => updateNodes(draft, [rectId], { hidden: true }));
  document.runTransaction('Lock', (draft) => updateNodes(draft, [rectId], { locked: true }));
  document.undo();
  fileBytes = (await context.writeFile()).bytes;
});

const readBytes = (bytes) => readDesignFile(createDesignFile(bytes), context.services);
const findImageName = (entries) => Object.keys(entries).find((name) => name.startsWith('images/'));

function editEntries(applyEdit) {
  const entries = unzipSync(fileBytes);
  applyEdit(entries);
  return zipSync(entries);
}

/** Updates the checksum too, so that only the validation of the content can reject the file. */
function editJson(entryName, applyEdit) {
  return editEntries((entries) => {
    const value = JSON.parse(strFromU8(entries[entryName]));
    applyEdit(value);
    entries[entryName] = strToU8(JSON.stringify(value).replace('"Infinity"', '1e999'));
    const checksums = JSON.parse(strFromU8(entries['checksums.json']));
    checksums[entryName] = createHash('sha256').update(entries[entryName]).digest('hex');
    entries['checksums.json'] = strToU8(JSON.stringify(checksums));
  });
}

test('opens a file that Finder re-zipped', async () => {
  const bytes = zipSync({
    __MACOSX: { 'Café menu': { '._design.json': new Uint8Array(8) } },
    'Café menu': { ...unzipSync(fileBytes), '.DS_Store': new Uint8Array(8) },
  });

  expect((await readBytes(bytes)).state).toEqual(context.session.state);
});

test('opens a file re-zipped with backslashes in its paths', async () => {
  const entries = Object.entries(unzipSync(fileBytes)).map(([name, bytes]) => [
    `Menu/${name}`.replaceAll('/', '\\'),
    bytes,
  ]);

  expect((await readBytes(zipSync(Object.fromEntries(entries)))).state).toEqual(
    context.session.state,
  );
});

test('reports a newer version whatever else the file holds', async () => {
  const bytes = zipSync({ 'design.json': strToU8('{"version":2}') });

  await expect(readBytes(bytes)).rejects.toThrow(UnsupportedVersionError);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', strToU8('This is not a zip archive, only some text.')],
  ['another kind of zip', zipSync({ 'word/document.xml': strToU8('<w/>') })],
])('rejects %s', async (_description, bytes) => {
  await expect(readBytes(bytes)).rejects.toThrow(CorruptFileError);
});

test.each([
  [
    'a changed color',
    (entries) =>
      (entries['design.json'] = strToU8(
        strFromU8(entries['design.json']).replace('#FFFFFF', '#FFFFF0'),
      )),
  ],
  ['no history entry for its checksum', (entries) => delete entries['history.json']],
  ['no checksums', (entries) => delete entries['checksums.json']],
  ['a missing image', (entries) => delete entries[findImageName(entries)]],
  [
    'an image that does not match its hash',
    (entries) => entries[findImageName(entries)].fill(66, -12, -8),
  ],
])('rejects a file with %s', async (_description, applyEdit) => {
  await expect(readBytes(editEntries(applyEdit))).rejects.toThrow(CorruptFileError);
});

test.each([
  ['a group cycle', ({ nodes }) => nodes[groupId].childIds.push(groupId)],
  ['a dangling id', ({ design }) => design.pages[0].rootLayerIds.push('missing')],
  ['a node on no page', ({ design }) => design.pages[0].rootLayerIds.pop()],
  ['a non-finite number', ({ nodes }) => (nodes[rectId].transform.x = 'Infinity')],
  ['an unknown node type', ({ nodes }) => (nodes[rectId].type = 'video')],
  ['a path as its id', ({ design }) => (design.id = '../designs')],
  ['a 20,001 px side', ({ design }) => Object.assign(design, { width: 20_001, widthPx: 20_001 })],
])('rejects a design with %s', async (_description, applyEdit) => {
  await expect(readBytes(editJson('design.json', applyEdit))).rejects.toThrow(CorruptFileError);
});

test.each([
  ['appliedCount past its end', (history) => (history.appliedCount = 5)],
  ['a repeated seq', ({ entries }) => (entries[1].seq = 0)],
  [
    'an invalid value in an undo step',
    ({ entries }) => (entries[2].patch.nodes[rectId].before.hidden = 3),
  ],
  [
    'an invalid value in a redo step',
    ({ entries }) => (entries[3].patch.nodes[rectId].after.locked = 3),
  ],
  ['an unknown field', ({ entries }) => (entries[3].patch.nodes[rectId].after.constructor = {})],
  [
    'a change to a missing node',
    ({ entries }) => (entries[2].patch.nodes.missing = { before: {}, after: {} }),
  ],
  ['an undo step that leaves a dangling id', ({ entries }) => (entries[1].patch.pages = {})],
  [
    'a step that does not lead to the design',
    ({ entries }) => (entries[2].patch.nodes[rectId].after.hidden = false),
  ],
])('rejects a history with %s', async (_description, applyEdit) => {
  await expect(readBytes(editJson('history.json', applyEdit))).rejects.toThrow(CorruptFileError);
});

test('accepts a history whose added node has a key that the schema strips', async () => {
  const bytes = editJson(
    'history.json',
    ({ entries }) => (entries[0].patch.nodes[rectId].after.sideCount = 5),
  );

  expect((await readBytes(bytes)).state.history.entries).toHaveLength(4);
});

test('refuses a file over 200 MB without reading it', async () => {
  const file = { name: 'Large.design', byteCount: 200_000_001, readBytes: jest.fn() };

  await expect(readDesignFile(file, context.services)).rejects.toMatchObject({
    limitName: 'designFileMegabytes',
  });

  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses entries that declare over 400 MB before inflating them', async () => {
  const bytes = Buffer.from(zipSync({ 'design.json': new Uint8Array(400_000) }, { level: 0 }));
  const headerOffset = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt16LE(8, headerOffset + 10); // The compression method: deflate.
  bytes.writeUInt32LE(400_000_001, headerOffset + 24); // The uncompressed size.

  await expect(readBytes(bytes)).rejects.toMatchObject({
    limitName: 'unzippedDesignFileMegabytes',
  });
});

test('refuses an image whose header declares over 65 megapixels', async () => {
  const source = await openTestSession();
  const photo = await source.storePhoto();
  const png = Buffer.from(await source.app.imageStore.readImage(photo.imageId));
  png.writeUInt32BE(9000, 16); // The width, the height and the CRC of the IHDR chunk.
  png.writeUInt32BE(9000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  source.addNodes([
    createImageData({ ...photo, imageId: await source.app.imageStore.writeImage(png) }),
  ]);

  const { bytes } = await source.writeFile();

  await expect(readBytes(bytes)).rejects.toMatchObject({ limitName: 'imageMegapixels' });
});
