import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  addBlankDesign,
  createDesignFile,
  createImageData,
  MERGE_LIST,
  openTestSession,
} from '../../test/support/testSession';
import { createAppStores } from '../editor/session/appStores';
import { StorageFullError } from '../services/errors';
import { DesignNotFoundError } from './errors';

const listNames = ({ library }) => library.summaries.map(({ name }) => name);

test('lists the last edited design first', async () => {
  const context = await openTestSession();
  await addBlankDesign(context.app, 'Poster');
  await context.services.clock.advanceTime(1000);
  context.addNodes();

  await context.closeSession();

  expect(listNames(context.app)).toEqual(['Menu', 'Poster']);
});

test.each([`'); DROP TABLE designs; --`, 'محمد 🍕', '\0 \uD83C'])(
  'keeps the name %j',
  async (name) => {
    const services = createFakeServices();
    const app = await createAppStores(services);
    const { id } = await addBlankDesign(app, 'Menu');

    await app.library.renameDesign(id, name);

    expect(listNames(await createAppStores(services.relaunch()))).toEqual([name]);
  },
);

test.each(['', 'x'.repeat(81)])('refuses the name %j', async (name) => {
  const { app, designId } = await openTestSession();

  await expect(app.library.renameDesign(designId, name)).rejects.toMatchObject({
    name: 'ZodError',
  });

  expect(listNames(app)).toEqual(['Menu']);
});

test('duplicates the content and the merge list, without the history', async () => {
  const context = await openTestSession();
  context.addNodes();
  context.session.setMergeList(MERGE_LIST);
  await context.closeSession();

  const copyId = await context.app.library.duplicateDesign(context.designId);

  expect(await context.app.library.loadDesign(copyId)).toMatchObject({
    design: { name: 'Menu copy', nodes: context.document.design.nodes },
    history: { entries: [] },
    mergeList: MERGE_LIST,
  });
});

test('removes a deleted design from the list and the database', async () => {
  const context = await openTestSession();
  await context.closeSession();

  await context.app.library.deleteDesign(context.designId);

  expect(listNames(context.app)).toEqual([]);
  await expect(context.loadStoredState()).rejects.toThrow(DesignNotFoundError);
});

describe('importing a design file', () => {
  async function exportDesignWithPhoto() {
    const context = await openTestSession();
    await context.addPhoto();
    await context.saver.saveChanges();
    return { context, file: createDesignFile((await context.writeFile()).bytes) };
  }

  test('adds the design, its history and its image on another device', async () => {
    const { context, file } = await exportDesignWithPhoto();
    const app = await createAppStores(createFakeServices());

    const designId = await app.library.importDesignFile(file);

    expect(await app.library.loadDesign(designId)).toEqual(context.session.state);
    expect(await app.imageStore.listImageIds()).toHaveLength(1);
  });

  test('opens the existing design when its content is the same', async () => {
    const { context, file } = await exportDesignWithPhoto();

    const designId = await context.app.library.importDesignFile(file);

    expect(designId).toBe(context.designId);
    expect(listNames(context.app)).toEqual(['Menu']);
  });

  test('adds a copy and keeps the existing design when the content differs', async () => {
    const { context, file } = await exportDesignWithPhoto();
    context.addNodes();
    await context.closeSession();

    await context.app.library.importDesignFile(file);

    expect(listNames(context.app)).toEqual(['Menu copy', 'Menu']);
    expect(await context.countStoredNodes()).toBe(2);
  });

  test('adds a copy when the existing design is unreadable', async () => {
    const { context, file } = await exportDesignWithPhoto();
    await (await context.services.openDatabase()).executeScript('DELETE FROM nodes');

    await context.app.library.importDesignFile(file);

    expect(listNames(context.app)).toEqual(['Menu copy', 'Menu']);
  });

  test('leaves no design and no image when the disk fills after the image is written', async () => {
    const { file } = await exportDesignWithPhoto();
    const services = createFakeServices();
    const app = await createAppStores(services);
    services.disk.failNthWrite(2, new StorageFullError());

    await expect(app.library.importDesignFile(file)).rejects.toThrow(StorageFullError);

    expect(listNames(app)).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('image cleanup', () => {
  async function countImagesAfterCleanup(app) {
    await app.library.deleteUnreferencedFiles();
    return (await app.imageStore.listImageIds()).length;
  }

  test('deletes the image of a deleted design', async () => {
    const context = await openTestSession();
    await context.addPhoto();
    await context.closeSession();

    await context.app.library.deleteDesign(context.designId);

    expect(await context.app.imageStore.listImageIds()).toEqual([]);
  });

  test('deletes an image that was never placed when the editor closes', async () => {
    const context = await openTestSession();
    await context.storePhoto();

    await context.closeSession();

    expect(await context.app.imageStore.listImageIds()).toEqual([]);
  });

  test('keeps an image that is not yet placed while the editor is open', async () => {
    const context = await openTestSession();

    await context.storePhoto();

    expect(await countImagesAfterCleanup(context.app)).toBe(1);
  });

  test("keeps an image of a deleted design's duplicate", async () => {
    const context = await openTestSession();
    await context.addPhoto();
    await context.closeSession();
    await context.app.library.duplicateDesign(context.designId);

    await context.app.library.deleteDesign(context.designId);

    expect(await countImagesAfterCleanup(context.app)).toBe(1);
  });

  test('keeps an image that only the history refers to', async () => {
    const context = await openTestSession();
    context.deleteNodes(await context.addPhoto());

    await context.closeSession();

    expect(await countImagesAfterCleanup(context.app)).toBe(1);
  });

  test('keeps an image that only a recovery snapshot refers to', async () => {
    const context = await openTestSession();
    await context.app.settings.updateValue({ autoSave: false });
    await context.addPhoto();
    await context.services.appState.enterBackground();

    const app = await createAppStores(context.services.relaunch());

    expect(await countImagesAfterCleanup(app)).toBe(1);
  });

  test('keeps an image on the clipboard', async () => {
    const context = await openTestSession();
    const nodes = [createImageData(await context.storePhoto())];
    context.app.clipboard.setContent({ nodes, sourcePageId: 'page' });

    await context.closeSession();

    expect(await countImagesAfterCleanup(context.app)).toBe(1);
  });

  test.each([
    ['readable', undefined],
    ['unreadable', new Error('read failed')],
  ])('keeps a brand logo when the preferences are %s', async (_description, readError) => {
    const context = await openTestSession();
    await context.app.preferences.updateValue({ brandLogos: [await context.storePhoto()] });
    context.services.keyValueStore.readError = readError;

    const app = await createAppStores(context.services.relaunch());

    expect(await countImagesAfterCleanup(app)).toBe(1);
  });
});
