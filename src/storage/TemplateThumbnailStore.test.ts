import { createFakeServices } from '../../test/fakes/createFakeServices';
import { decodeImage, getPixel } from '../../test/support/pixels';
import { createText } from '../catalog/templates/nodeBuilder';
import { ImageStore } from '../images/imageStore';
import { StorageFullError } from '../services/errors';
import { createTextEngine } from '../text/createTextEngine';
import { TemplateThumbnailStore } from './TemplateThumbnailStore';

function createTemplate({ background = '#000000', content = 'Hello' } = {}) {
  return {
    id: 'banner',
    name: 'Banner',
    sizePreset: { width: 1000, height: 100, unit: 'px' },
    background,
    createNodes: () => [createText({ content, x: 0, y: 0, width: 500, size: 50, fill: '#808080' })],
  };
}

function createStore(services = createFakeServices()) {
  const textEngine = createTextEngine(services.assetLoader);
  const layoutText = jest.spyOn(textEngine, 'layoutText');
  const imageStore = new ImageStore(services);
  return {
    services,
    layoutText,
    store: new TemplateThumbnailStore({ services, textEngine, imageStore }),
  };
}

test("renders a thumbnail with the template's aspect ratio", async () => {
  const { services, store } = createStore();

  const uri = await store.loadUri(createTemplate());

  expect(decodeImage(await services.fileSystem.readUri(uri))).toMatchObject({
    width: 540,
    height: 54,
  });
});

test('lays out no text for a thumbnail from an earlier launch', async () => {
  const firstLaunch = createStore();
  await firstLaunch.store.loadUri(createTemplate());
  const { store, layoutText } = createStore(firstLaunch.services);

  await store.loadUri(createTemplate());

  expect(layoutText).not.toHaveBeenCalled();
});

test('renders once for concurrent requests', async () => {
  const { services, store } = createStore();

  await Promise.all([store.loadUri(createTemplate()), store.loadUri(createTemplate())]);

  expect(services.disk.writeCount).toBe(1);
});

test('renders again when the background changes', async () => {
  const { services, store } = createStore();
  await store.loadUri(createTemplate());

  const uri = await store.loadUri(createTemplate({ background: '#FFFFFF' }));

  expect(getPixel(decodeImage(await services.fileSystem.readUri(uri)), 500, 20)).toEqual([
    255, 255, 255, 255,
  ]);
});

test('replaces the cached file when a node changes', async () => {
  const { services, store } = createStore();
  await store.loadUri(createTemplate());
  const [staleFileName] = await services.fileSystem.listFileNames('cache/templates/banner');

  await store.loadUri(createTemplate({ content: 'Goodbye' }));

  expect(await services.fileSystem.listFileNames('cache/templates/banner')).toEqual([
    expect.not.stringContaining(staleFileName),
  ]);
});

test('renders again after the system empties the cache', async () => {
  const { services, store } = createStore();
  const template = createTemplate();
  await store.loadUri(template);
  services.fileSystem.clearCache();

  const uri = await store.loadUri(template);

  expect(decodeImage(await services.fileSystem.readUri(uri)).width).toBe(540);
});

test('skips a request that is aborted while queued', async () => {
  const { services, store } = createStore();
  const controller = new AbortController();

  const request = store.loadUri(createTemplate(), controller.signal);
  controller.abort();

  await expect(request).rejects.toThrow('aborted');
  expect(services.disk.writeCount).toBe(0);
});

test('tries again after a full disk', async () => {
  const { services, store } = createStore();
  const template = createTemplate();
  services.disk.isFull = true;
  await expect(store.loadUri(template)).rejects.toThrow(StorageFullError);
  services.disk.isFull = false;

  await expect(store.loadUri(template)).resolves.toMatch(/\.jpg$/);
});
