import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  addExif,
  createColorPaint,
  createImageFile,
  DISPLAY_P3_CHUNKS,
  encodeDisc,
  encodeDrawing,
  encodeHeicHeader,
  encodePixelPng,
} from '../../test/support/imageFiles';
import { decodeImage, getPixel } from '../../test/support/pixels';
import { StorageFullError } from '../services/errors';
import { UnreadableImageError } from './errors';
import { ImageStore } from './ImageStore';
import { importImage } from './importImage';

const JPEG_SIGNATURE = [0xff, 0xd8];
const RED_GIF = Buffer.from(
  '47494638396101000100800000ff00000000002c00000000010001000002024401003b',
  'hex',
);

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function importBytes(bytes) {
  const imageStore = new ImageStore(services);
  const photo = await importImage(createImageFile(bytes), services, imageStore);
  const storedBytes = await imageStore.readImage(photo.imageId);
  return { photo, storedBytes, image: decodeImage(storedBytes) };
}

function encodeGray(format, size = { width: 64, height: 48 }) {
  return encodeDrawing(format, size, (canvas) => canvas.drawPaint(createColorPaint('#808080')));
}

test('stores a photo as a JPEG of the same size', async () => {
  const { photo, storedBytes } = await importBytes(encodeGray('jpg'));

  expect(photo).toMatchObject({ widthPx: 64, heightPx: 48 });
  expect([...storedBytes.subarray(0, 2)]).toEqual(JPEG_SIGNATURE);
});

test('keeps transparency', async () => {
  const { image } = await importBytes(encodeDisc('transparent'));

  expect(getPixel(image, 0, 0)).toEqual([0, 0, 0, 0]);
  expect(getPixel(image, 50, 50)).toEqual([255, 0, 0, 255]);
});

test('keeps every pixel of an opaque PNG', async () => {
  const bytes = encodeDisc('#0000FF');

  const { image } = await importBytes(bytes);

  expect(Buffer.compare(image.pixels, decodeImage(bytes).pixels)).toBe(0);
});

test.each([
  ['a GIF', () => RED_GIF, [255, 0, 0, 255]],
  ['a WebP', () => encodeGray('webp'), [128, 128, 128, 255]],
  ['a grayscale PNG', () => encodePixelPng([90], { colorType: 'gray' }), [90, 90, 90, 255]],
  [
    'a 16-bit PNG',
    () => encodePixelPng([9, 9, 99, 99, 199, 199], { bitDepth: 16 }),
    [9, 99, 199, 255],
  ],
])('keeps the color of %s', async (_, encodeFile, expected) => {
  const { image } = await importBytes(encodeFile());

  expect(getPixel(image, 0, 0)).toEqual(expected);
});

test('converts Display P3 to sRGB', async () => {
  const { image } = await importBytes(
    encodePixelPng([200, 100, 50], { chunks: DISPLAY_P3_CHUNKS }),
  );

  expect(getPixel(image, 0, 0)).toEqual([216, 93, 24, 255]);
});

test('removes metadata such as the location', async () => {
  const { storedBytes } = await importBytes(addExif(encodeGray('jpg'), 1, 'GPS 48.8584 N'));

  expect(Buffer.from(storedBytes).toString('latin1')).not.toMatch(/Exif|GPS/);
});

test('reduces the longest side to 6,000 px', async () => {
  const { photo } = await importBytes(encodeGray('jpg', { width: 9000, height: 30 }));

  expect(photo).toMatchObject({ widthPx: 6000, heightPx: 20 });
});

test('leaves no seam in an image that is converted in tiles', async () => {
  const bytes = encodeDrawing('png', { width: 4100, height: 4 }, (canvas) => {
    const paint = createColorPaint('#0000FF');
    for (let x = 0; x < 4100; x += 3) canvas.drawRect({ x, y: 0, width: 1, height: 4 }, paint);
  });

  const { image } = await importBytes(bytes);

  expect(Buffer.compare(image.pixels, decodeImage(bytes).pixels)).toBe(0);
});

test('converts HEIC with the image converter', async () => {
  services.imageConverter.jpegBytes = encodeGray('jpg');

  const { image } = await importBytes(encodeHeicHeader({ width: 64, height: 48 }));

  expect(getPixel(image, 63, 47)).toEqual([128, 128, 128, 255]);
});

test.each([
  ['PNG', encodePixelPng([0, 0, 0], { width: 10_000, height: 6501 })],
  ['HEIC', encodeHeicHeader({ width: 10_000, height: 6501 })],
])('refuses a %s over 65 megapixels from its header alone', async (_, bytes) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ limitName: 'imageMegapixels' });
});

test('refuses a file over 200 MB without reading it', async () => {
  const file = { name: 'huge.png', byteCount: 200_000_001, readBytes: jest.fn() };

  const result = importImage(file, services, new ImageStore(services));

  await expect(result).rejects.toMatchObject({ limitName: 'imageFileMegabytes' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', () => new Uint8Array()],
  ['a text file', () => Buffer.from('Dear diary, this is no photo.')],
  ['a truncated JPEG', () => encodeGray('jpg').subarray(0, -20)],
  ['a truncated PNG', () => encodeGray('png').subarray(0, -20)],
  ['a truncated WebP', () => encodeGray('webp').subarray(0, -10)],
  ['a HEIC that the device cannot convert', () => encodeHeicHeader({ width: 64, height: 48 })],
])('refuses %s as unreadable', async (_, encodeFile) => {
  await expect(importBytes(encodeFile())).rejects.toThrow(UnreadableImageError);
});

test('accepts a motion photo, which has a video after the JPEG', async () => {
  const { photo } = await importBytes(Buffer.concat([encodeGray('jpg'), Buffer.alloc(500, 0xff)]));

  expect(photo.widthPx).toBe(64);
});

test('reports a full disk', async () => {
  services.disk.isFull = true;

  await expect(importBytes(encodeGray('jpg'))).rejects.toThrow(StorageFullError);
});
