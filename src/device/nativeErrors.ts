import { StorageFullError } from '../services/errors';
import { type DialogResult } from '../services/services';

// The libraries give a full disk no error code of their own, so the message identifies it.
const STORAGE_FULL_PATTERNS = [
  /database or disk is full/, // SQLite
  /ENOSPC|No space left on device/, // POSIX
  /out of space|enough space/, // NSFileWriteOutOfSpaceError
];

export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Rethrows `error`, as a `StorageFullError` when it reports a full disk. */
export function throwStorageError(error: unknown): never {
  if (STORAGE_FULL_PATTERNS.some((pattern) => pattern.test(String(error)))) {
    throw new StorageFullError('the disk is full', { cause: error });
  }
  throw error;
}

/** Runs a system dialog that reports cancellation by rejecting with `cancellationCode`. */
export async function runDialog(
  cancellationCode: string,
  showDialog: () => Promise<unknown>,
): Promise<DialogResult> {
  try {
    await showDialog();
    return 'completed';
  } catch (error) {
    return hasErrorCode(error, cancellationCode) ? 'cancelled' : throwStorageError(error);
  }
}
