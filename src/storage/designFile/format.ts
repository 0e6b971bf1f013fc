import { assertWithinLimit } from '../../document/limits';
import { type ImageId } from '../../document/photo';

export const DESIGN_FILE_VERSION = 1;
export const DESIGN_FILE_EXTENSION = 'design';
/** Android appends the extension of any more specific type to the name of a saved file. */
export const DESIGN_FILE_MIME_TYPE = 'application/octet-stream';

export const DESIGN_ENTRY_NAME = 'design.json';
export const HISTORY_ENTRY_NAME = 'history.json';
export const MERGE_LIST_ENTRY_NAME = 'merge-list.json';
export const CHECKSUMS_ENTRY_NAME = 'checksums.json';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Uncompressed zip entries by name. */
export type ZipEntries = Map<string, Uint8Array>;

export function getImageEntryName(imageId: ImageId): string {
  return `images/${imageId}.json`;
}

export function assertZippedSize(byteCount: number): void {
  assertWithinLimit('designFileMegabytes', byteCount / BYTES_PER_MEGABYTE);
}

export function assertUnzippedSize(byteCount: number): void {
  assertWithinLimit('unzippedDesignFileMegabytes', byteCount / BYTES_PER_MEGABYTE);
}
