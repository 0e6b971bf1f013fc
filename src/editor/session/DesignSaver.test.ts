import { MERGE_LIST, openTestSession } from '../../../test/support/testSession';
import { StorageFullError } from '../../services/errors';

test.each([
  ['an edit', (context) => context.addNodes()],
  ['a rename', ({ document }) => document.renameDesign('Poster')],
  ['a new merge list', ({ session }) => session.setMergeList(MERGE_LIST)],
])('%s is unsaved until the next save', async (_description, applyChange) => {
  const context = await openTestSession();

  applyChange(context);
  const wasUnsaved = context.saver.hasUnsavedChanges;
  await context.saver.saveChanges();

  expect([wasUnsaved, context.saver.hasUnsavedChanges]).toEqual([true, false]);
});

test('an undone edit is not an unsaved change', async () => {
  const context = await openTestSession();
  context.addNodes();

  context.document.undo();

  expect(context.saver.hasUnsavedChanges).toBe(false);
});

test('an edit made during a save stays unsaved', async () => {
  const context = await openTestSession();
  context.addNodes();
  jest.spyOn(context.services.disk, 'recordWrite').mockImplementationOnce(() => context.addNodes());

  await context.saver.saveChanges();

  expect(await context.countStoredNodes()).toBe(1);
  expect(context.saver.hasUnsavedChanges).toBe(true);
});

test('a save sets updatedAt', async () => {
  const context = await openTestSession();
  await context.services.clock.advanceTime(60_000);
  context.addNodes();

  await context.saver.saveChanges();

  expect((await context.loadStoredState()).design.updatedAt).toBe('2026-03-14T12:01:00.000Z');
});

test('opening and closing a design does not change updatedAt', async () => {
  const context = await openTestSession();
  await context.services.clock.advanceTime(60_000);

  await context.closeSession();

  expect((await context.loadStoredState()).design.updatedAt).toBe('2026-03-14T12:00:00.000Z');
});

test('discarding restores the last save and its history', async () => {
  const context = await openTestSession();
  const nodeIds = context.addNodes();
  await context.saver.saveChanges();
  const savedState = context.session.state;
  context.deleteNodes(nodeIds);
  context.session.setMergeList(MERGE_LIST);

  await context.saver.discardChanges();

  expect(context.session.state).toEqual(savedState);
});

describe('when the disk fills during a save', () => {
  async function failSecondSave() {
    const context = await openTestSession();
    context.addNodes();
    await context.saver.saveChanges();
    context.addNodes();
    context.services.disk.failNthWrite(4, new StorageFullError());
    await context.saver.saveChanges();
    return context;
  }

  test('the error is exposed and the edit stays in memory', async () => {
    const { saver, document } = await failSecondSave();

    expect(saver.error).toBeInstanceOf(StorageFullError);
    expect(Object.keys(document.design.nodes)).toHaveLength(2);
  });

  test('the previous save is intact', async () => {
    const context = await failSecondSave();

    expect(await context.countStoredNodes()).toBe(1);
  });

  test('a retry saves and clears the error', async () => {
    const context = await failSecondSave();

    await context.saver.saveChanges();

    expect(await context.countStoredNodes()).toBe(2);
    expect(context.saver.error).toBeNull();
  });
});

describe('a recovery offer', () => {
  async function relaunchWithRecoveryOffer() {
    const context = await openTestSession();
    await context.app.settings.updateValue({ autoSave: false });
    context.addNodes();
    await context.services.appState.enterBackground();
    return context.relaunchApp();
  }

  test('restores the changes as unsaved, with their history', async () => {
    const { saver, document } = await relaunchWithRecoveryOffer();

    saver.acceptRecoveryOffer();

    expect(Object.keys(document.design.nodes)).toHaveLength(1);
    expect(document.canUndo).toBe(true);
    expect(saver.hasUnsavedChanges).toBe(true);
  });

  test.each([
    ['it is left unanswered', (context) => context.closeSession()],
    ['it is accepted and not saved', ({ saver }) => saver.acceptRecoveryOffer()],
  ])('is repeated when %s', async (_description, answerOffer) => {
    const context = await relaunchWithRecoveryOffer();

    await answerOffer(context);

    expect((await context.relaunchApp()).saver.recoveryOffer).not.toBeNull();
  });

  test('keeps a name that was given after the snapshot was written', async () => {
    const context = await relaunchWithRecoveryOffer();
    await context.closeSession();
    await context.app.sessions.renameDesign(context.designId, 'Poster');
    const { saver, document } = await context.relaunchApp();

    saver.acceptRecoveryOffer();

    expect(document.design.name).toBe('Poster');
    expect(Object.keys(document.design.nodes)).toHaveLength(1);
  });

  test('is not repeated once declined', async () => {
    const context = await relaunchWithRecoveryOffer();

    await context.saver.declineRecoveryOffer();

    expect((await context.relaunchApp()).saver.recoveryOffer).toBeNull();
  });

  test.each(['saveChanges', 'discardChanges'])(
    'is not repeated after accepting and %s',
    async (method) => {
      const context = await relaunchWithRecoveryOffer();
      context.saver.acceptRecoveryOffer();

      await context.saver[method]();

      expect((await context.relaunchApp()).saver.recoveryOffer).toBeNull();
    },
  );
});
