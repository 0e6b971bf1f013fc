import { when } from 'mobx';

import { openTestSession } from '../../../test/support/testSession';
import { StorageFullError } from '../../services/errors';
import { DesignNotFoundError } from '../../storage/errors';

test('rejects an unknown id', async () => {
  const { app } = await openTestSession();

  await expect(app.sessions.openSession('missing')).rejects.toThrow(DesignNotFoundError);
});

test('stays open while a second screen shares it', async () => {
  const { app, session, designId } = await openTestSession();

  await app.sessions.closeSession(await app.sessions.openSession(designId));

  expect(app.sessions.getSession(designId)).toBe(session);
});

test('has the last edit when reopened before the close has finished', async () => {
  const context = await openTestSession();
  const nodeIds = context.addNodes();
  void context.closeSession();

  const { state } = await context.app.sessions.openSession(context.designId);

  expect(Object.keys(state.design.nodes)).toEqual(nodeIds);
});

test('gives an export the unsaved state of an open design', async () => {
  const context = await openTestSession();
  await context.app.settings.updateValue({ autoSave: false });
  const nodeIds = context.addNodes();

  const { design } = await context.app.sessions.loadCurrentState(context.designId);

  expect(Object.keys(design.nodes)).toEqual(nodeIds);
});

test('keeps a rename that is made before the close has finished', async () => {
  const context = await openTestSession();
  context.addNodes();

  await Promise.all([
    context.closeSession(),
    context.app.sessions.renameDesign(context.designId, 'Poster'),
  ]);

  expect((await context.loadStoredState()).design.name).toBe('Poster');
});

describe('after the save on close fails', () => {
  async function closeWithFullDisk() {
    const context = await openTestSession();
    await context.addPhoto();
    context.services.disk.isFull = true;
    await context.closeSession();
    context.services.disk.isFull = false;
    return context;
  }

  test('the next open has the edit', async () => {
    const { app, designId } = await closeWithFullDisk();

    const { state } = await app.sessions.openSession(designId);

    expect(Object.keys(state.design.nodes)).toHaveLength(1);
  });

  test('the next open has both the edit and a rename', async () => {
    const { app, designId } = await closeWithFullDisk();

    await app.sessions.renameDesign(designId, 'Poster');

    const { design } = (await app.sessions.openSession(designId)).state;
    expect([design.name, Object.keys(design.nodes).length]).toEqual(['Poster', 1]);
  });

  test('a rename rejects while the disk is full', async () => {
    const { app, designId, services } = await closeWithFullDisk();
    services.disk.isFull = true;

    await expect(app.sessions.renameDesign(designId, 'Poster')).rejects.toThrow(StorageFullError);
  });

  test('a duplicate has the edit', async () => {
    const { app, designId } = await closeWithFullDisk();

    const copyId = await app.sessions.duplicateDesign(designId);

    expect(Object.keys((await app.library.loadDesign(copyId)).design.nodes)).toHaveLength(1);
  });

  test('a deleted design cannot be opened', async () => {
    const { app, designId } = await closeWithFullDisk();

    await app.sessions.deleteDesign(designId);

    await expect(app.sessions.openSession(designId)).rejects.toThrow(DesignNotFoundError);
  });

  test('a delete frees the image files', async () => {
    const { app, designId } = await closeWithFullDisk();

    await app.sessions.deleteDesign(designId);

    expect(await app.imageStore.listImageIds()).toEqual([]);
  });

  test('a later auto save updates the summary', async () => {
    const { app, services } = await closeWithFullDisk();
    const initialSummaries = app.library.summaries;

    await services.clock.advanceTime(10_000);
    await when(() => app.library.summaries !== initialSummaries);

    expect(app.library.summaries[0].updatedAt).toBe('2026-03-14T12:00:10.000Z');
  });
});
