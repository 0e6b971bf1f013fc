import { setImmediate } from 'node:timers/promises';

import { when } from 'mobx';

import { getPixel, readRgbaImage } from '../../../test/support/pixels';
import { createImageData, openTestSession } from '../../../test/support/testSession';
import { createPage } from '../../document/design';
import { TEXT_DEFAULTS } from '../../document/nodeData';
import { deleteNodes, insertNodes, updateNodesOfType } from '../commands/nodes';

const TEXT_DATA = { ...TEXT_DEFAULTS, content: 'Open', size: 20 };

function waitForResources({ session: { editor } }) {
  const initialRevision = editor.resourceRevision.get();
  return when(() => editor.resourceRevision.get() > initialRevision);
}

const getLoadedImage = ({ session }, { imageId }) =>
  session.editor.resources.imageSource.getImage(imageId);

describe('resources', () => {
  test("loads a photo before the design opens, also after the app's directory moves", async () => {
    const context = await openTestSession();
    const photo = await context.storePhoto('#0000FF');
    context.addNodes([createImageData(photo)]);
    await context.closeSession();
    context.services.fileSystem.moveAppDirectory();

    const relaunched = await context.relaunchApp();

    expect(getPixel(readRgbaImage(getLoadedImage(relaunched, photo)), 0, 0)).toEqual([
      0, 0, 255, 255,
    ]);
  });

  test('loads the font of added text', async () => {
    const context = await openTestSession();

    const [nodeId] = context.addNodes([TEXT_DATA]);
    await waitForResources(context);

    expect(
      context.app.textEngine.layoutText(context.document.design.nodes[nodeId]).isComplete,
    ).toBe(true);
  });

  test('loads a font that is only previewed', async () => {
    const context = await openTestSession();
    const nodeIds = context.addNodes([TEXT_DATA]);
    await waitForResources(context);

    context.document
      .beginTransaction('Font', nodeIds)
      .update((draft) => updateNodesOfType(draft, nodeIds, 'text', { fontId: 'oswald' }));
    await waitForResources(context);

    const previewedNode = context.document.liveDesign.nodes[nodeIds[0]];
    expect(context.app.textEngine.layoutText(previewedNode).isComplete).toBe(true);
  });

  test("loads another page's photo only when that page is selected", async () => {
    const context = await openTestSession();
    const photo = await context.storePhoto();
    context.document.runTransaction(
      'Add page',
      (draft) => draft.pages.push(createPage('second')),
      (draft) =>
        insertNodes(draft, 'second', [createImageData(photo)], context.services.generateId),
    );
    await setImmediate();
    const earlyImage = getLoadedImage(context, photo);

    context.session.editor.selection.selectPage('second');
    await waitForResources(context);

    expect(earlyImage).toBeNull();
    expect(getLoadedImage(context, photo).width()).toBe(4);
  });

  describe('after three photos are deleted', () => {
    async function deleteThreePhotos() {
      const context = await openTestSession();
      const colors = ['#FF0000', '#00FF00', '#0000FF'];
      const photos = await Promise.all(colors.map((color) => context.storePhoto(color)));
      const nodeIds = context.addNodes(photos.map((photo) => createImageData(photo)));
      await waitForResources(context);
      context.document.runTransaction('Delete', (draft) => deleteNodes(draft, nodeIds));
      return { context, firstPhoto: photos[0] };
    }

    test('the first is no longer decoded', async () => {
      const { context, firstPhoto } = await deleteThreePhotos();

      expect(getLoadedImage(context, firstPhoto)).toBeNull();
    });

    test('undo loads the first again', async () => {
      const { context, firstPhoto } = await deleteThreePhotos();

      context.document.undo();
      await waitForResources(context);

      expect(getLoadedImage(context, firstPhoto).width()).toBe(4);
    });
  });

  test('keeps the revision after an edit that needs nothing new', async () => {
    const context = await openTestSession();

    context.addNodes();
    await setImmediate();

    expect(context.session.editor.resourceRevision.get()).toBe(0);
  });
});

test('exposes a rejected edit', async () => {
  const context = await openTestSession();

  context.addNodes([{ ...TEXT_DATA, content: 'x'.repeat(20_001) }]);

  expect(context.session.rejectedEdit).toMatchObject({ limitName: 'textLength' });
});

test('drops the oldest stored history when the undo limit is lowered', async () => {
  const context = await openTestSession();
  for (let editIndex = 0; editIndex < 60; editIndex++) context.addNodes();
  await context.saver.saveChanges();

  await context.app.settings.updateValue({ undoLimit: 50 });
  await context.closeSession();

  const { entries } = (await context.loadStoredState()).history;
  expect([entries.length, entries[0].seq]).toEqual([50, 10]);
});

describe('opening and closing', () => {
  test('releases its timer, listener and images on close', async () => {
    const context = await openTestSession();
    const photo = await context.storePhoto();
    context.addNodes([createImageData(photo)]);
    await waitForResources(context);

    await context.closeSession();

    expect(context.services.clock.pendingTimerCount).toBe(0);
    expect(context.services.appState.listeners.size).toBe(0);
    expect(getLoadedImage(context, photo)).toBeNull();
  });
});
