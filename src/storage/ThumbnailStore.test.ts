import { decodeImage, getPixel } from '../../test/support/pixels';
import { openTestSession } from '../../test/support/testSession';

const loadFirstUri = ({ library }) => library.loadThumbnailUri(library.summaries[0]);

async function readCenterPixel({ app, services }) {
  const bytes = await services.fileSystem.readUri(await loadFirstUri(app));
  return getPixel(decodeImage(bytes), 256, 256);
}

test('shows the edits once the editor closes', async () => {
  const context = await openTestSession();
  await loadFirstUri(context.app);
  context.addNodes();

  await context.closeSession();

  expect(await readCenterPixel(context)).toEqual([255, 0, 0, 255]);
});

test('deletes the previous thumbnail of an edited design', async () => {
  const context = await openTestSession();
  await loadFirstUri(context.app);
  context.addNodes();

  await context.closeSession();

  expect(context.services.fileSystem.files.size).toBe(0);
});

test('is not requested again by an auto save', async () => {
  const context = await openTestSession();
  const { summaries } = context.app.library;
  context.addNodes();

  await context.services.clock.advanceTime(10_000);

  expect(context.app.library.summaries).toBe(summaries);
});

test('shows auto saved edits after a force-quit', async () => {
  const context = await openTestSession();
  await loadFirstUri(context.app);
  context.addNodes();
  await context.services.clock.advanceTime(10_000);

  const relaunched = await context.relaunchApp();

  expect(await readCenterPixel(relaunched)).toEqual([255, 0, 0, 255]);
});

test.each(['moveAppDirectory', 'clearCache'])('loads with its photo after %s', async (change) => {
  const context = await openTestSession();
  await context.addPhoto('#0000FF');
  await context.closeSession();
  await loadFirstUri(context.app);

  context.services.fileSystem[change]();

  expect(await readCenterPixel(await context.relaunchApp())).toEqual([0, 0, 255, 255]);
});

test('resolves to null when the disk is full', async () => {
  const { app, services } = await openTestSession();

  services.disk.isFull = true;

  expect(await loadFirstUri(app)).toBeNull();
});

test('does not render for a request that is aborted while queued', async () => {
  const { library } = (await openTestSession()).app;
  const controller = new AbortController();

  const request = library.loadThumbnailUri(library.summaries[0], controller.signal);
  controller.abort();

  expect(await request).toBeNull();
});
