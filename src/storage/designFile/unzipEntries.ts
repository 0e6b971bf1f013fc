import { unzipSync, type UnzipFileInfo } from 'fflate';

import { assertUnzippedSize, DESIGN_ENTRY_NAME, type ZipEntries } from './format';

/**
 * Returns the entries of the directory that holds the design entry, by their names within it.
 * Finder and Windows put a re-zipped file's entries in a directory, beside their own metadata.
 */
export function unzipEntries(zipBytes: Uint8Array): ZipEntries {
  const headers = readHeaders(zipBytes);
  assertUnzippedSize(
    headers.reduce((sum, { size, originalSize }) => sum + Math.max(size, originalSize), 0),
  );
  const rootPrefix = findRootPrefix(headers.map(({ name }) => normalizePath(name)));
  const files = unzipSync(zipBytes, {
    filter: ({ name }) => normalizePath(name).startsWith(rootPrefix),
  });
  return new Map(
    Object.entries(files).map(([path, bytes]) => [
      normalizePath(path).slice(rootPrefix.length),
      bytes,
    ]),
  );
}

/** Reads the zip's central directory and inflates nothing. */
function readHeaders(zipBytes: Uint8Array): UnzipFileInfo[] {
  const headers: UnzipFileInfo[] = [];
  unzipSync(zipBytes, {
    filter: (header) => {
      headers.push(header);
      return false;
    },
  });
  return headers;
}

function findRootPrefix(paths: readonly string[]): string {
  const designPath = paths.find((path) => path.split('/').at(-1) === DESIGN_ENTRY_NAME);
  if (designPath === undefined) throw new RangeError(`zip has no entry ${DESIGN_ENTRY_NAME}`);
  return designPath.slice(0, -DESIGN_ENTRY_NAME.length);
}

/** Windows PowerShell separates path segments with backslashes. */
function normalizePath(path: string): string {
  return path.replaceAll('\\', '/');
}
