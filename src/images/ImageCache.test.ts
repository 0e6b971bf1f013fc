import { createFakeServices } from '../../test/fakes/createFakeServices';
import { encodeDisc, encodeDrawing } from '../../test/support/imageFiles';
import { getPixel, readRgbaImage } from '../../test/support/pixels';
import { MissingImageError } from './errors';
import { ImageCache } from './ImageCache';
import { ImageStore } from './ImageStore';
import { getImageSize } from './rasterImage';

async function createCache(purpose, bytes = encodeDisc('white')) {
  const services = createFakeServices();
  const imageStore = new ImageStore(services);
  const imageId = await imageStore.writeImage(bytes);
  return {
    services,
    imageStore,
    imageId,
    cache: new ImageCache(services.skia, imageStore, purpose),
  };
}

test.each([
  ['thumbnail', { width: 577, height: 433 }],
  ['canvas', { width: 1826, height: 1369 }],
  ['export', { width: 2000, height: 1500 }],
])('holds a 3-megapixel photo for the %s at %j', async (purpose, expectedSize) => {
  const bytes = encodeDrawing('jpg', { width: 2000, height: 1500 }, () => {});
  const { cache, imageId } = await createCache(purpose, bytes);

  await cache.loadImages([imageId]);

  expect(getImageSize(cache.getImage(imageId))).toEqual(expectedSize);
});

test('reads a file once when two loads overlap', async () => {
  const { cache, imageStore, imageId } = await createCache('canvas');
  const readImage = jest.spyOn(imageStore, 'readImage');

  await Promise.all([cache.loadImages([imageId]), cache.loadImages([imageId])]);

  expect(readImage).toHaveBeenCalledTimes(1);
});

test('keeps only the two most recently used of the unused images', async () => {
  const { cache, imageStore } = await createCache('canvas');
  const imageIds = await Promise.all(
    ['black', 'green', 'blue'].map((color) => imageStore.writeImage(encodeDisc(color))),
  );
  await cache.loadImages(imageIds);
  cache.evictUnusedImages([imageIds[0]]);

  cache.evictUnusedImages([]);

  expect(imageIds.map((imageId) => cache.getImage(imageId) !== null)).toEqual([true, false, true]);
});

test('shows a missing image as gray on the canvas', async () => {
  const { cache, imageStore, imageId } = await createCache('canvas');
  await imageStore.deleteImage(imageId);

  await cache.loadImages([imageId]);

  expect(getPixel(readRgbaImage(cache.getImage(imageId)), 0, 0)).toEqual([200, 200, 200, 255]);
});

test('refuses to export a missing image', async () => {
  const { cache, imageStore, imageId } = await createCache('export');
  await imageStore.deleteImage(imageId);

  await expect(cache.loadImages([imageId])).rejects.toThrow(MissingImageError);
});

test('refuses to export a damaged image', async () => {
  const { cache, services, imageId } = await createCache('export');
  await services.fileSystem.writeFile(
    `documents/images/${imageId}`,
    encodeDisc('white').slice(0, 200),
  );

  await expect(cache.loadImages([imageId])).rejects.toThrow(MissingImageError);
});

test('keeps no image whose load ends after disposal', async () => {
  const { cache, imageId } = await createCache('canvas');
  const loading = cache.loadImages([imageId]);

  cache.dispose();
  await loading;

  expect(cache.getImage(imageId)).toBeNull();
});
