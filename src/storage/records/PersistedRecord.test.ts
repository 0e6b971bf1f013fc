import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { StorageFullError } from '../../services/errors';
import { prependRecentItem } from './preferences';
import { loadSettings } from './settings';

test('starts with auto save at 10 s, 100 undo steps, history in files and the system theme', async () => {
  const settings = await loadSettings(createFakeServices().keyValueStore);

  expect(settings.value).toEqual({
    theme: null,
    autoSave: true,
    autoSaveSeconds: 10,
    undoLimit: 100,
    keepHistoryInFile: true,
  });
});

test('keeps overlapping updates for the next launch', async () => {
  const { keyValueStore } = createFakeServices();
  const settings = await loadSettings(keyValueStore);

  await Promise.all([
    settings.updateValue({ theme: 'plum' }),
    settings.updateValue({ undoLimit: 500 }),
  ]);

  expect((await loadSettings(keyValueStore)).value).toMatchObject({
    theme: 'plum',
    undoLimit: 500,
  });
});

test('resets only the invalid field', async () => {
  const { keyValueStore } = createFakeServices();
  keyValueStore.items.set('settings', '{"theme":"mint","undoLimit":7}');

  const settings = await loadSettings(keyValueStore);

  expect(settings.value).toMatchObject({ theme: 'mint', undoLimit: 100 });
});

test('replaces stored text that is not JSON on the next update', async () => {
  const { keyValueStore } = createFakeServices();
  keyValueStore.items.set('settings', '{"the');
  const settings = await loadSettings(keyValueStore);

  await settings.updateValue({ theme: 'sand' });

  expect(keyValueStore.items.get('settings')).toBe('{"theme":"sand"}');
});

describe('after a failed read', () => {
  async function loadUnreadableSettings() {
    const { keyValueStore } = createFakeServices();
    keyValueStore.items.set('settings', '{"theme":"mint"}');
    keyValueStore.readError = new Error('read failed');
    return { keyValueStore, settings: await loadSettings(keyValueStore) };
  }

  test('writes nothing while reads keep failing', async () => {
    const { keyValueStore, settings } = await loadUnreadableSettings();

    await expect(settings.updateValue({ autoSave: false })).rejects.toThrow('read failed');

    expect(keyValueStore.items.get('settings')).toBe('{"theme":"mint"}');
  });

  test('keeps a stored field over an update that was made without seeing it', async () => {
    const { keyValueStore, settings } = await loadUnreadableSettings();
    keyValueStore.readError = undefined;

    await settings.updateValue({ theme: 'dark' });

    expect(keyValueStore.items.get('settings')).toBe('{"theme":"mint"}');
  });

  test('merges an update with the stored fields once a read succeeds', async () => {
    const { keyValueStore, settings } = await loadUnreadableSettings();
    keyValueStore.readError = undefined;

    await settings.updateValue({ autoSave: false });

    expect(keyValueStore.items.get('settings')).toBe('{"theme":"mint","autoSave":false}');
    expect(settings.value).toMatchObject({ theme: 'mint', autoSave: false });
  });
});

test('includes a field whose write failed in the next write', async () => {
  const { keyValueStore, disk } = createFakeServices();
  const settings = await loadSettings(keyValueStore);
  disk.isFull = true;
  await expect(settings.updateValue({ theme: 'ocean' })).rejects.toThrow(StorageFullError);
  disk.isFull = false;

  await settings.updateValue({ autoSave: false });

  expect(keyValueStore.items.get('settings')).toBe('{"theme":"ocean","autoSave":false}');
});

test('moves a reused recent item to the front', () => {
  expect(prependRecentItem(['a', 'b', 'c'], 'c')).toEqual(['c', 'a', 'b']);
});
