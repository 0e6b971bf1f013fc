import { type AppPath, type FileSystem } from '../../src/services/services';
import { assertFreeSpace, waitWhileSimulated } from '../simulations/conditions';

// Cache Storage is a persistent map from URL to bytes, and it replaces an entry atomically.
const openCache = () => caches.open('files');
const getCacheKey = (path: AppPath) => `/${encodeURIComponent(path)}`;
const getPath = (request: Request) => decodeURIComponent(new URL(request.url).pathname.slice(1));

export async function readBlob(path: AppPath): Promise<Blob> {
  const response = await caches.match(getCacheKey(path));
  if (!response) throw new Error(`file ${path} does not exist`);
  return response.blob();
}

export const fileSystem: FileSystem = {
  async hasFile(path) {
    return (await caches.match(getCacheKey(path))) !== undefined;
  },
  async readFile(path) {
    const blob = await readBlob(path);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async writeFile(path, bytes) {
    await waitWhileSimulated('filesStalled');
    assertFreeSpace();
    const cache = await openCache();
    await cache.put(getCacheKey(path), new Response(new Uint8Array(bytes)));
  },
  async deleteFile(path) {
    const cache = await openCache();
    await cache.delete(getCacheKey(path));
  },
  async listFileNames(directory) {
    const cache = await openCache();
    const paths = (await cache.keys()).map(getPath);
    return paths
      .filter((path) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map((path) => path.slice(directory.length + 1));
  },
  async getFileUri(path) {
    return URL.createObjectURL(await readBlob(path));
  },
};
