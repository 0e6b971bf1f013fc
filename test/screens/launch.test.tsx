import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { redirectSystemPath } from '../../src/app/+native-intent';
import { createFakeServices } from '../fakes/createFakeServices';
import { generateDesign } from '../support/generateDesign';
import { pressControl } from '../support/pressControl';
import {
  flushUpdates,
  navigateTo,
  renderApp,
  renderEditor,
  renderRoutes,
} from '../support/renderApp';

async function createServicesWithDatabase() {
  const services = createFakeServices();
  return { services, database: await services.openDatabase() };
}

describe('splash screen', () => {
  test('stays while the database is opening', async () => {
    const services = createFakeServices();
    jest.spyOn(services, 'openDatabase').mockReturnValue(new Promise(() => {}));

    await renderRoutes(services);

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('hides when the stores are ready', async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

describe('storage that fails to open', () => {
  async function launchWithFailures(failureCount) {
    const { services } = await createServicesWithDatabase();
    const openDatabase = jest.spyOn(services, 'openDatabase');
    for (let index = 0; index < failureCount; index++) {
      openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    }
    await renderRoutes(services);
  }

  test('shows Home after a successful retry', async () => {
    await launchWithFailures(1);

    await pressControl('Try again');

    expect(await screen.findByText('No designs yet')).toBeOnTheScreen();
  });

  test('reports a retry that fails', async () => {
    await launchWithFailures(2);

    await pressControl('Try again');

    expect(await screen.findByText("Still can't open your designs")).toBeOnTheScreen();
  });

  test('names a full disk as the cause', async () => {
    const { services } = await createServicesWithDatabase();
    services.disk.isFull = true;

    await renderRoutes(services);

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  test('asks for an update when the database has a newer version', async () => {
    const { services, database } = await createServicesWithDatabase();
    await database.executeScript('PRAGMA user_version = 999');

    await renderRoutes(services);

    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  });
});

describe('unexpected error', () => {
  async function failAfterRename({ isDiskFull = false } = {}) {
    const renderedApp = await renderEditor(generateDesign(1));
    const { editor, services } = renderedApp;
    services.disk.isFull = isDiskFull;
    act(() => editor.document.renameDesign('Renamed'));
    act(() => services.uncaughtErrors.emitError(new Error('handler failed')));
    await flushUpdates();
    return renderedApp;
  }

  test('saves the open design', async () => {
    const { relaunch } = await failAfterRename();

    await relaunch();

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });

  test('says that the work is not saved when the disk is full', async () => {
    await failAfterRename({ isDiskFull: true });

    expect(screen.getByText(/aren't saved yet/)).toBeOnTheScreen();
  });

  test('says that the work is saved after a successful retry', async () => {
    const { services } = await failAfterRename({ isDiskFull: true });
    services.disk.isFull = false;

    await pressControl('Save again');

    expect(screen.getByText(/Your work is saved/)).toBeOnTheScreen();
  });

  test('continues on Home, not on the screen that failed', async () => {
    await failAfterRename();

    await pressControl('Back to my designs');

    expect(await screen.findByRole('button', { name: 'More for Renamed' })).toBeOnTheScreen();
  });

  test('catches an error in a render', async () => {
    const { app } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    app.entitlement = undefined;

    await navigateTo('/settings');

    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('an unknown route leads back to Home', async () => {
    await renderApp({ url: '/unknown' });

    await pressControl('Back to my designs');

    expect(await screen.findByText('No designs yet')).toBeOnTheScreen();
  });

  test.each([
    'content://com.android.externalstorage.documents/document/primary%3ADownload%2FMenu.design',
    'file:///private/var/mobile/Documents/Inbox/50%25%20off%20%231%20&%20more+.design',
  ])('opens %s with its percent-encoding intact', async (uri) => {
    const services = createFakeServices();
    const openFile = jest.spyOn(services.filePicker, 'openFile');

    await renderApp({ services, url: redirectSystemPath({ path: uri }) });

    expect(openFile.mock.calls).toEqual([[uri]]);
  });

  test("leaves the app's own links unchanged", () => {
    const path = 'posterflyerdesign://settings';

    expect(redirectSystemPath({ path })).toBe('posterflyerdesign://settings');
  });
});
