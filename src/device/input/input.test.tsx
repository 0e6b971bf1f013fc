import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import CropPicker from 'react-native-image-crop-picker';

import { createNativeError, createNativeFile } from '../../../test/support/nativeModules';
import { filePicker } from './filePicker';
import { imageConverter } from './imageConverter';
import { imagePicker } from './imagePicker';

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
}));

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => jest.restoreAllMocks());

describe('filePicker', () => {
  test('returns the name and size of the picked file', async () => {
    const { uri } = createNativeFile('file:///mock/cache/inbox/1', BYTES);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Menu.design' }] });

    expect(await filePicker.pickFile('design')).toMatchObject({
      name: 'Menu.design',
      byteCount: 3,
    });
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile('table')).toBeNull();
  });

  test('rejects a URI that cannot be read', async () => {
    await expect(filePicker.openFile('file:///mock/missing.design')).rejects.toThrow('no readable');
  });

  test('moves a handed-over file out of the iOS inbox', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { uri } = createNativeFile('file:///mock/Documents/Inbox/Menu.design', BYTES);

    const file = await filePicker.openFile(uri);

    expect(new File(uri).exists).toBe(false);
    expect(await file.readBytes()).toEqual(BYTES);
  });
});

describe('imagePicker on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('the access check passes without the storage permission', async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await expect(imagePicker.checkLibraryAccess()).resolves.toBeUndefined();
  });

  test('reads the picked file', async () => {
    const { uri } = createNativeFile('file:///mock/cache/ImagePicker/1.webp', BYTES);
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: 'Logo.webp' }] });

    const file = await imagePicker.pickImage('photoLibrary');

    expect(await file.readBytes()).toEqual(BYTES);
  });

  test('asks for an uncompressed copy, so that a WebP logo keeps its alpha', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [] });

    await imagePicker.pickImage('photoLibrary');

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: 'images', quality: 1 });
  });

  test('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImage('photoLibrary')).toBeNull();
  });
});

describe('imagePicker on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the access check rejects after the user has denied access', async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await expect(imagePicker.checkLibraryAccess()).rejects.toMatchObject({
      permission: 'photoLibrary',
    });
  });

  test('the access check passes before the user has been asked', async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    await expect(imagePicker.checkLibraryAccess()).resolves.toBeUndefined();
  });

  test('reads a WebP from its source instead of its JPEG copy', async () => {
    const copy = createNativeFile('file:///mock/tmp/1.jpg', Uint8Array.of(9));
    const source = createNativeFile('file:///mock/DCIM/IMG_1.WEBP', BYTES);
    CropPicker.openPicker.mockResolvedValue([{ path: copy.uri, sourceURL: source.uri }]);

    const file = await imagePicker.pickImage('photoLibrary');

    expect(await file.readBytes()).toEqual(BYTES);
  });

  test.each(['/mock/cache/50% #1.png', 'file:///mock/cache/50% #1.png'])(
    'reads the unencoded path %s',
    async (path) => {
      createNativeFile('file:///mock/cache/50%25%20%231.png', BYTES);
      CropPicker.openPicker.mockResolvedValue([{ path, filename: null }]);

      const file = await imagePicker.pickImage('photoLibrary');

      expect(await file.readBytes()).toEqual(BYTES);
    },
  );

  test('asks for the original file, so that a logo keeps its alpha', async () => {
    CropPicker.openPicker.mockResolvedValue([]);

    await imagePicker.pickImage('photoLibrary');

    expect(CropPicker.openPicker).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      multiple: true,
      maxFiles: 1,
    });
  });

  test('deletes a camera capture after reading it', async () => {
    const capture = createNativeFile('file:///mock/Pictures/image.jpg', BYTES);
    CropPicker.openCamera.mockResolvedValue({ path: capture.uri });

    const file = await imagePicker.pickImage('camera');

    expect(capture.exists).toBe(false);
    expect(await file.readBytes()).toEqual(BYTES);
  });

  test('returns null when the user cancels', async () => {
    CropPicker.openPicker.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));

    expect(await imagePicker.pickImage('photoLibrary')).toBeNull();
  });

  test.each([
    ['camera', 'openCamera', 'E_NO_CAMERA_PERMISSION'],
    ['photoLibrary', 'openPicker', 'E_NO_LIBRARY_PERMISSION'],
  ])('reports a denied %s permission', async (permission, method, code) => {
    CropPicker[method].mockRejectedValue(createNativeError(code));

    await expect(imagePicker.pickImage(permission)).rejects.toMatchObject({
      name: 'PermissionDeniedError',
      permission,
    });
  });
});

describe('imageConverter', () => {
  function mockManipulator(saveAsync) {
    const image = { saveAsync, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
    return image;
  }

  test('returns the bytes of the saved JPEG', async () => {
    mockManipulator(async () => createNativeFile('file:///mock/cache/result.jpg', BYTES));

    expect(await imageConverter.convertImage(Uint8Array.of(9))).toEqual(BYTES);
  });

  test.each([
    ['a HEIC photo with a depth map', 'auxC urn:mpeg:hevc:2015:auxid:2', 'jpeg'],
    ['a HEIC cutout', 'auxC urn:mpeg:hevc:2015:auxid:1', 'png'],
    ['an AVIF logo', 'auxC urn:mpeg:mpegB:cicp:systems:auxiliary:alpha', 'png'],
  ])('converts %s to a format that keeps its channels', async (_label, header, format) => {
    const saveAsync = jest.fn(async () => createNativeFile('file:///mock/cache/result', BYTES));
    mockManipulator(saveAsync);

    await imageConverter.convertImage(Uint8Array.from(Buffer.from(header)));

    expect(saveAsync.mock.lastCall[0].format).toBe(format);
  });

  test('releases the native bitmap when saving fails', async () => {
    const image = mockManipulator(() => Promise.reject(new Error('write failed')));

    await expect(imageConverter.convertImage(BYTES)).rejects.toThrow('write failed');

    expect(image.release).toHaveBeenCalledTimes(1);
  });
});
