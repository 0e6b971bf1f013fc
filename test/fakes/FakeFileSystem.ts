import { type AppPath, type FileSystem } from '../../src/services/services';
import { type FakeDisk } from './FakeDisk';

export class FakeFileSystem implements FileSystem {
  readonly files = new Map<AppPath, Uint8Array>();
  private appDirectoryIndex = 1;

  constructor(private readonly disk: FakeDisk) {}

  async hasFile(path: AppPath): Promise<boolean> {
    return this.files.has(path);
  }

  async readFile(path: AppPath): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`file ${path} does not exist`);
    return new Uint8Array(bytes);
  }

  async writeFile(path: AppPath, bytes: Uint8Array): Promise<void> {
    this.disk.recordWrite({ needsSpace: true });
    this.files.set(path, new Uint8Array(bytes));
  }

  async deleteFile(path: AppPath): Promise<void> {
    this.disk.recordWrite({ needsSpace: false });
    this.files.delete(path);
  }

  async listFileNames(directory: AppPath): Promise<string[]> {
    const prefix = `${directory}/`;
    return [...this.files.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length))
      .filter((name) => !name.includes('/'));
  }

  async getFileUri(path: AppPath): Promise<string> {
    return `${this.getAppDirectoryUri()}${path}`;
  }

  /** Reads a URI as an `Image` component does. It rejects for a URI from before a move. */
  readUri(uri: string): Promise<Uint8Array> {
    return this.readFile(uri.replace(this.getAppDirectoryUri(), '') as AppPath);
  }

  /** Changes every file's URI, as iOS does when it updates the app. */
  moveAppDirectory(): void {
    this.appDirectoryIndex += 1;
  }

  /** Deletes every file under `cache/`, as the system does when space is low. */
  clearCache(): void {
    for (const path of this.files.keys()) {
      if (path.startsWith('cache/')) this.files.delete(path);
    }
  }

  private getAppDirectoryUri(): string {
    return `file:///app-${this.appDirectoryIndex}/`;
  }
}
