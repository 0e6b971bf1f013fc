import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { StorageFullError } from '../../services/errors';
import { codec } from './codec';
import { openDatabase } from './database';
import { fileSystem } from './fileSystem';
import { keyValueStore } from './keyValueStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({ setItem: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
  };
});

const encodeText = (text) => new TextEncoder().encode(text);
const decodeText = (bytes) => new TextDecoder().decode(bytes);

function failNextWrite(message) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

function truncateNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('fileSystem', () => {
  test('creates the missing directories of a file', async () => {
    await fileSystem.writeFile('documents/images/large/photo', encodeText('pixels'));

    expect(decodeText(await fileSystem.readFile('documents/images/large/photo'))).toBe('pixels');
  });

  test('replaces an existing file', async () => {
    await fileSystem.writeFile('cache/exports/menu', encodeText('old'));

    await fileSystem.writeFile('cache/exports/menu', encodeText('new'));

    expect(decodeText(await fileSystem.readFile('cache/exports/menu'))).toBe('new');
  });

  test.each([
    'java.io.IOException: write failed: ENOSPC (No space left on device)',
    'You can’t save the file “a.tmp” because the volume “User” is out of space.',
    'The file “a.tmp” couldn’t be saved because there isn’t enough space.',
  ])('reports a full disk for "%s"', async (message) => {
    failNextWrite(message);

    const write = fileSystem.writeFile('documents/images/photo', encodeText('pixels'));

    await expect(write).rejects.toThrow(StorageFullError);
  });

  test('passes on any other write error', async () => {
    failNextWrite('EIO (I/O error)');

    const write = fileSystem.writeFile('documents/images/photo', encodeText('pixels'));

    await expect(write).rejects.toThrow('EIO');
  });

  test('keeps the previous file after a short write', async () => {
    await fileSystem.writeFile('documents/images/photo', encodeText('old'));
    truncateNextWrite();

    const write = fileSystem.writeFile('documents/images/photo', encodeText('new'));

    await expect(write).rejects.toThrow(StorageFullError);
    expect(decodeText(await fileSystem.readFile('documents/images/photo'))).toBe('old');
  });

  test('leaves no temporary file after a failed write', async () => {
    truncateNextWrite();

    await Promise.allSettled([fileSystem.writeFile('documents/images/photo', encodeText('new'))]);

    expect(Paths.cache.list()).toEqual([]);
  });

  test('percent-encodes the characters that Android rejects in a URI', async () => {
    const uri = await fileSystem.getFileUri("cache/exports/Mia's [50%] #1!.png");

    expect(uri).toBe('file:///mock/cache/exports/Mia%27s%20%5B50%25%5D%20%231%21.png');
  });

  test('lists decoded file names and no directories', async () => {
    await fileSystem.writeFile('cache/exports/Café 50%.png', encodeText('a'));
    await fileSystem.writeFile('cache/exports/nested/other.png', encodeText('b'));

    expect(await fileSystem.listFileNames('cache/exports')).toEqual(['Café 50%.png']);
  });

  test('lists nothing in a missing directory', async () => {
    expect(await fileSystem.listFileNames('documents/missing')).toEqual([]);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(fileSystem.deleteFile('documents/missing')).resolves.toBeUndefined();
  });
});

describe('codec', () => {
  test('hashes only the bytes of a subarray', async () => {
    expect(await codec.computeSha256(encodeText('-abc-').subarray(1, 4))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('encodes base64', async () => {
    expect(decodeText(await codec.encodeBase64(Uint8Array.of(0, 251, 255, 16)))).toBe('APv/EA==');
  });

  test('decodes base64', async () => {
    expect([...(await codec.decodeBase64(encodeText('APv/EA==')))]).toEqual([0, 251, 255, 16]);
  });
});

describe('database', () => {
  test.each(['executeScript', 'runStatement'])('%s reports a full disk', async (method) => {
    const rejectCall = () => Promise.reject(new Error('Error code 13: database or disk is full'));
    openDatabaseAsync.mockResolvedValue({ execAsync: rejectCall, runAsync: rejectCall });
    const database = await openDatabase();

    await expect(database[method]('COMMIT')).rejects.toThrow(StorageFullError);
  });
});

test('keyValueStore reports a full disk', async () => {
  AsyncStorage.setItem.mockRejectedValue(
    new Error('database or disk is full (code 13 SQLITE_FULL)'),
  );

  await expect(keyValueStore.setItem('settings', '{}')).rejects.toThrow(StorageFullError);
});
