import {
  type AppPath,
  type DialogResult,
  type MediaLibrary,
  type OutputFile,
  type Printer,
  type Share,
} from '../../src/services/services';
import { assertPermissionGranted } from '../simulations/conditions';
import { readBlob } from './fileSystem';

async function downloadFile(path: AppPath): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(path));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function downloadFiles(files: readonly Pick<OutputFile, 'path'>[]): Promise<DialogResult> {
  for (const { path } of files) await downloadFile(path);
  return 'completed';
}

export const share: Share = { shareFiles: downloadFiles, saveFiles: downloadFiles };

export const printer: Printer = { printPdf: (path) => downloadFiles([{ path }]) };

export const mediaLibrary: MediaLibrary = {
  async saveImage(path) {
    assertPermissionGranted('saveToPhotos');
    await downloadFile(path);
  },
};
