import { openTestSession } from '../../../test/support/testSession';

test.each([10, 30, 60])('saves %i s after an edit and no earlier', async (autoSaveSeconds) => {
  const context = await openTestSession();
  await context.app.settings.updateValue({ autoSaveSeconds });
  context.addNodes();

  await context.services.clock.advanceTime(autoSaveSeconds * 1000 - 1);
  const earlyCount = await context.countStoredNodes();
  await context.services.clock.advanceTime(1);

  expect([earlyCount, await context.countStoredNodes()]).toEqual([0, 1]);
});

test('does not restart the interval on a further edit', async () => {
  const context = await openTestSession();
  context.addNodes();
  await context.services.clock.advanceTime(9000);
  context.addNodes();

  await context.services.clock.advanceTime(1000);

  expect(await context.countStoredNodes()).toBe(2);
});

test('tries again one interval after a failure', async () => {
  const context = await openTestSession();
  context.addNodes();
  context.services.disk.failNthWrite(1);

  await context.services.clock.advanceTime(20_000);

  expect(await context.countStoredNodes()).toBe(1);
});

test('starts when auto save is switched on with unsaved changes', async () => {
  const context = await openTestSession();
  await context.app.settings.updateValue({ autoSave: false });
  context.addNodes();

  await context.app.settings.updateValue({ autoSave: true });
  await context.services.clock.advanceTime(10_000);

  expect(await context.countStoredNodes()).toBe(1);
});

test('saves nothing on the interval with auto save off', async () => {
  const context = await openTestSession();
  context.addNodes();
  await context.app.settings.updateValue({ autoSave: false });

  await context.services.clock.advanceTime(120_000);

  expect(await context.countStoredNodes()).toBe(0);
});

describe.each([
  ['the app goes to the background', ({ services }) => services.appState.enterBackground()],
  ['the editor closes', (context) => context.closeSession()],
  ['the image picker opens', ({ app }) => app.services.imagePicker.pickImage('camera')],
  ['the file picker opens', ({ app }) => app.services.filePicker.pickFile('table')],
  ['an export opens', ({ app, designId }) => app.sessions.loadCurrentState(designId)],
])('when %s', (_description, triggerFlush) => {
  test('saves', async () => {
    const context = await openTestSession();
    context.addNodes();

    await triggerFlush(context);

    expect(await context.countStoredNodes()).toBe(1);
  });

  test('writes only a recovery snapshot with auto save off', async () => {
    const context = await openTestSession();
    await context.app.settings.updateValue({ autoSave: false });
    context.addNodes();

    await triggerFlush(context);

    expect(await context.countStoredNodes()).toBe(0);
    expect((await context.relaunchApp()).saver.recoveryOffer).toEqual(context.session.state);
  });
});
