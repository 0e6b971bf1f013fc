import { type KeyValueStore } from '../../src/services/services';
import { type FakeDisk } from './FakeDisk';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** While set, every read rejects with it. */
  readError: Error | undefined;

  constructor(private readonly disk: FakeDisk) {}

  async getItem(key: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.disk.recordWrite({ needsSpace: true });
    this.items.set(key, value);
  }
}
