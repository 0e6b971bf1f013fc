import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import NativeShare from 'react-native-share';

import { createNativeError, createNativeFile } from '../../../test/support/nativeModules';
import { StorageFullError } from '../../services/errors';
import { mediaLibrary } from './mediaLibrary';
import { printer } from './printer';
import { share } from './share';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const PATH = 'cache/exports/Menu.pdf';
const URI = 'file:///mock/cache/exports/Menu.pdf';
const FILES = [{ path: PATH, mimeType: 'application/pdf' }];

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('shareFiles', () => {
  test('passes file URIs and their MIME type', async () => {
    NativeShare.open.mockResolvedValue({ success: true });

    await share.shareFiles(FILES);

    expect(NativeShare.open).toHaveBeenCalledWith({
      urls: [URI],
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('reports a dismissed sheet as cancelled', async () => {
    NativeShare.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await share.shareFiles(FILES)).toBe('cancelled');
  });
});

describe('saveFiles on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  test('opens the Files picker', async () => {
    NativeShare.open.mockResolvedValue({ success: true });

    await share.saveFiles(FILES);

    expect(NativeShare.open).toHaveBeenCalledWith({ urls: [URI], saveToFiles: true });
  });

  test('reports a dismissed picker as cancelled', async () => {
    NativeShare.open.mockRejectedValue(createNativeError('CANCELLED'));

    expect(await share.saveFiles(FILES)).toBe('cancelled');
  });
});

describe('saveFiles on Android', () => {
  const directory = new Directory(Paths.document, 'picked');

  beforeEach(() => {
    setPlatform('android', 35);
    createNativeFile(URI, Uint8Array.of(1, 2, 3));
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  afterEach(() => directory.delete());

  test('copies the file into the picked directory', async () => {
    await share.saveFiles(FILES);

    expect([...(await new File(directory, 'Menu.pdf').bytes())]).toEqual([1, 2, 3]);
  });

  test('reports a dismissed picker as cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));

    expect(await share.saveFiles(FILES)).toBe('cancelled');
  });

  test('leaves no partial file when the disk fills', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('write failed: ENOSPC');
    });

    await expect(share.saveFiles(FILES)).rejects.toThrow(StorageFullError);

    expect(directory.list()).toEqual([]);
  });
});

describe('mediaLibrary', () => {
  beforeEach(() => Asset.create.mockResolvedValue({}));

  test('requests write-only access', async () => {
    setPlatform('ios', '18.0');
    requestPermissionsAsync.mockResolvedValue({ granted: true });

    await mediaLibrary.saveImage(PATH);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test.each([
    ['ios', '18.0'],
    ['android', 29],
  ])('reports a denied permission on %s %s', async (os, version) => {
    setPlatform(os, version);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(mediaLibrary.saveImage(PATH)).rejects.toMatchObject({
      permission: 'saveToPhotos',
    });
  });

  test('saves without a permission from Android 11', async () => {
    setPlatform('android', 30);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    await mediaLibrary.saveImage(PATH);

    expect(Asset.create).toHaveBeenCalledWith(URI);
  });
});

describe('printer', () => {
  test('prints the file URI', async () => {
    printAsync.mockResolvedValue();

    await printer.printPdf(PATH);

    expect(printAsync).toHaveBeenCalledWith({ uri: URI });
  });

  test('reports a dismissed dialog as cancelled', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    expect(await printer.printPdf(PATH)).toBe('cancelled');
  });

  test('passes on a failed print job', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(printer.printPdf(PATH)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});
