import { posix } from 'node:path';

import {
  type AppPath,
  type DialogResult,
  type FileSystem,
  type MediaLibrary,
  type OutputFile,
  type Printer,
  type Share,
} from '../../src/services/services';
import { type FakePermissions } from './FakePermissions';

/** A file as it was when it left the app. */
interface RecordedFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
}

async function recordFile(fileSystem: FileSystem, path: AppPath): Promise<RecordedFile> {
  return { name: posix.basename(path), bytes: await fileSystem.readFile(path) };
}

export class FakeMediaLibrary implements MediaLibrary {
  readonly savedImages: RecordedFile[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly permissions: FakePermissions,
  ) {}

  async saveImage(path: AppPath): Promise<void> {
    this.permissions.assertGranted('saveToPhotos');
    this.savedImages.push(await recordFile(this.fileSystem, path));
  }
}

export class FakeShare implements Share {
  readonly sharedFiles: RecordedFile[] = [];
  readonly savedFiles: RecordedFile[] = [];
  dialogResult: DialogResult = 'completed';

  constructor(private readonly fileSystem: FileSystem) {}

  shareFiles(files: readonly OutputFile[]): Promise<DialogResult> {
    return this.recordFiles(files, this.sharedFiles);
  }

  saveFiles(files: readonly OutputFile[]): Promise<DialogResult> {
    return this.recordFiles(files, this.savedFiles);
  }

  private async recordFiles(
    files: readonly OutputFile[],
    records: RecordedFile[],
  ): Promise<DialogResult> {
    if (this.dialogResult === 'cancelled') return 'cancelled';
    for (const { path, mimeType } of files) {
      records.push({ ...(await recordFile(this.fileSystem, path)), mimeType });
    }
    return 'completed';
  }
}

export class FakePrinter implements Printer {
  readonly printedFiles: RecordedFile[] = [];
  dialogResult: DialogResult = 'completed';

  constructor(private readonly fileSystem: FileSystem) {}

  async printPdf(path: AppPath): Promise<DialogResult> {
    if (this.dialogResult === 'cancelled') return 'cancelled';
    this.printedFiles.push(await recordFile(this.fileSystem, path));
    return 'completed';
  }
}
