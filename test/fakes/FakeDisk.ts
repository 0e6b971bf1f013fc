import { StorageFullError } from '../../src/services/errors';

/** Decides which writes fail. The database, the file system and the key-value store share one. */
export class FakeDisk {
  /** While true, every write that needs space fails with `StorageFullError`. */
  isFull = false;
  writeCount = 0;
  private scheduledFailure: { writeNumber: number; error: Error } | undefined;

  /** Fails one write: the next one when `ordinal` is 1. */
  failNthWrite(ordinal: number, error = new Error('simulated I/O error')): void {
    this.scheduledFailure = { writeNumber: this.writeCount + ordinal, error };
  }

  recordWrite({ needsSpace }: { needsSpace: boolean }): void {
    this.writeCount += 1;
    if (this.scheduledFailure?.writeNumber === this.writeCount) throw this.scheduledFailure.error;
    if (needsSpace && this.isFull) throw new StorageFullError('simulated full disk');
  }
}
