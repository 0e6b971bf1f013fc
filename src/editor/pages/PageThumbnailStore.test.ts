import { decodeImage, getPixel } from '../../../test/support/pixels';
import { openTestSession } from '../../../test/support/testSession';
import { addPage } from './pageActions';
import { PageThumbnailStore } from './PageThumbnailStore';

/** Watches the first page of a blank design. */
async function watchFirstPage() {
  const context = await openTestSession();
  const { editor } = context.session;
  const { clock } = context.services;
  const { pageId } = editor.selection;
  const store = new PageThumbnailStore(editor, context.app.imageStore, clock);
  const stopWatching = store.watchPage(pageId);
  const readThumbnailColor = async () => {
    // The first step passes the redraw delay, and the second the timer between two pages.
    await clock.advanceTime(300);
    await clock.advanceTime(1);
    const bytes = Buffer.from(store.getUri(pageId).split(',')[1], 'base64');
    return getPixel(decodeImage(bytes), 10, 10);
  };
  await readThumbnailColor();
  return { context, editor, stopWatching, readThumbnailColor };
}

test('draws a watched page again after an edit', async () => {
  const { context, readThumbnailColor } = await watchFirstPage();

  context.addNodes();

  expect(await readThumbnailColor()).toEqual([255, 0, 0, 255]);
});

test('draws the photo of a page that is not current', async () => {
  const { context, editor, readThumbnailColor } = await watchFirstPage();

  await context.addPhoto('#0000FF');
  addPage(editor);

  expect(await readThumbnailColor()).toEqual([0, 0, 255, 255]);
});

test('does not draw a page that is no longer watched', async () => {
  const { context, stopWatching, readThumbnailColor } = await watchFirstPage();
  context.addNodes();

  stopWatching();

  expect(await readThumbnailColor()).toEqual([255, 255, 255, 255]);
});
