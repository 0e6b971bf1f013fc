import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '../../services/errors';
import { type AppPath, type FileSystem } from '../../services/services';
import { throwStorageError } from '../nativeErrors';
import { generateId } from '../system';

/**
 * Percent-encodes every reserved character. expo-file-system leaves `[`, `|` and `'` as they are,
 * which makes Android's URI parser throw or its MIME type lookup fail.
 */
export function encodePath(path: string): string {
  return encodeURIComponent(path)
    .replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`)
    .replaceAll('%2F', '/');
}

export function getAppUri(path: AppPath): string {
  const root = path.startsWith('cache/') ? Paths.cache : Paths.document;
  return root.uri + encodePath(path.slice(path.indexOf('/') + 1));
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android makes one write call and ignores its result, which is short when the disk fills.
  if (file.size !== bytes.length) {
    throw new StorageFullError(`wrote ${file.size} of ${bytes.length} bytes`);
  }
}

/** Calls `processFile` with a file that holds `bytes`, and deletes that file afterwards. */
export async function withTemporaryFile<Result>(
  bytes: Uint8Array,
  processFile: (file: File) => Promise<Result>,
): Promise<Result> {
  const uri = getAppUri(`cache/${generateId()}.tmp`);
  try {
    const file = new File(uri);
    writeAllBytes(file, bytes);
    return await processFile(file);
  } catch (error) {
    return throwStorageError(error);
  } finally {
    // A move changes the URI of its `File` object, so this must be a new one.
    deleteIfExists(new File(uri));
  }
}

export const fileSystem: FileSystem = {
  hasFile: async (path) => new File(getAppUri(path)).exists,
  readFile: async (path) => new File(getAppUri(path)).bytes(),
  writeFile: (path, bytes) =>
    withTemporaryFile(bytes, async (temporaryFile) => {
      const uri = getAppUri(path);
      const directory = new Directory(uri.slice(0, uri.lastIndexOf('/')));
      if (!directory.exists) directory.create({ intermediates: true });
      await temporaryFile.move(new File(uri), { overwrite: true });
    }),
  deleteFile: async (path) => deleteIfExists(new File(getAppUri(path))),
  async listFileNames(path) {
    const directory = new Directory(getAppUri(path));
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
  getFileUri: async (path) => getAppUri(path),
};
