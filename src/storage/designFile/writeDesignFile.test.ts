import { strFromU8, unzipSync } from 'fflate';

import { createDesignFile, MERGE_LIST, openTestSession } from '../../../test/support/testSession';
import { LimitExceededError, LIMITS } from '../../document/limits';
import { MissingImageError } from '../../images/errors';
import { readDesignFile } from './readDesignFile';

const listEntryNames = ({ bytes }) => Object.keys(unzipSync(bytes));

test('stores an image as base64 in a JSON entry named by its id', async () => {
  const context = await openTestSession();
  await context.addPhoto();
  const [imageId] = await context.app.imageStore.listImageIds();

  const { bytes } = await context.writeFile();

  const base64 = Buffer.from(await context.app.imageStore.readImage(imageId)).toString('base64');
  expect(JSON.parse(strFromU8(unzipSync(bytes)[`images/${imageId}.json`]))).toEqual({ base64 });
});

test('leaves a deleted photo out of a file without history', async () => {
  const context = await openTestSession();
  context.deleteNodes(await context.addPhoto());

  const file = await context.writeFile({ includeHistory: false });

  expect(listEntryNames(file)).toEqual(['design.json', 'checksums.json']);
});

test.each([true, false])(
  'has a merge list entry when includeMergeList is %s',
  async (includeMergeList) => {
    const context = await openTestSession();
    context.session.setMergeList(MERGE_LIST);

    const file = await context.writeFile({ includeMergeList });

    expect(listEntryNames(file).includes('merge-list.json')).toBe(includeMergeList);
  },
);

test('omits the oldest history to stay within the size limit', async () => {
  jest.replaceProperty(LIMITS, 'designFileMegabytes', 0.1);
  const context = await openTestSession();
  context.deleteNodes(await context.addPhoto('#FF0000', 50_000));
  context.deleteNodes(await context.addPhoto('#0000FF', 50_000));

  const { bytes, omittedHistoryEntryCount } = await context.writeFile();

  const { state } = await readDesignFile(createDesignFile(bytes), context.services);
  expect(omittedHistoryEntryCount).toBe(2);
  expect(state.history.entries.map(({ seq }) => seq)).toEqual([2, 3]);
});

test('refuses a design that exceeds the size limit without any history', async () => {
  jest.replaceProperty(LIMITS, 'designFileMegabytes', 0.1);
  const context = await openTestSession();

  await context.addPhoto('#FF0000', 100_000);

  await expect(context.writeFile()).rejects.toThrow(LimitExceededError);
});

test('refuses a design whose photo file is missing', async () => {
  const context = await openTestSession();
  await context.addPhoto();

  context.services.fileSystem.files.clear();

  await expect(context.writeFile()).rejects.toThrow(MissingImageError);
});

test('omits the history that needs a missing photo file', async () => {
  const context = await openTestSession();
  context.deleteNodes(await context.addPhoto());
  context.addNodes();
  context.services.fileSystem.files.clear();

  const { omittedHistoryEntryCount } = await context.writeFile();

  expect(omittedHistoryEntryCount).toBe(2);
});
