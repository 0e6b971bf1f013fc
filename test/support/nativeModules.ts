import { File } from 'expo-file-system';

/** Returns an error like those that a native module rejects with. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** Writes a file to the in-memory file system that jest-expo puts behind expo-file-system. */
export function createNativeFile(uri: string, bytes: Uint8Array): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}
