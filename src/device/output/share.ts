import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import NativeShare from 'react-native-share';

import { type DialogResult, type OutputFile, type Share } from '../../services/services';
import { fileSystem, getAppUri } from '../storage/fileSystem';
import { runDialog } from '../nativeErrors';

/**
 * On Android the library's FileProvider covers only the cache directory. On iPad it centers the
 * popover when it is given no anchor.
 */
async function shareFiles(files: readonly OutputFile[]): Promise<DialogResult> {
  const { success } = await NativeShare.open({
    urls: files.map(({ path }) => getAppUri(path)),
    type: files[0]?.mimeType,
    failOnCancel: false,
  });
  return success ? 'completed' : 'cancelled';
}

function saveToFilesApp(files: readonly OutputFile[]): Promise<DialogResult> {
  const urls = files.map(({ path }) => getAppUri(path));
  return runDialog('CANCELLED', () => NativeShare.open({ urls, saveToFiles: true }));
}

function saveToPickedDirectory(files: readonly OutputFile[]): Promise<DialogResult> {
  return runDialog('ERR_PICKER_CANCELLED', async () => {
    const directory = await Directory.pickDirectoryAsync();
    for (const file of files) await copyToDirectory(file, directory);
  });
}

async function copyToDirectory({ path, mimeType }: OutputFile, directory: Directory) {
  const bytes = await fileSystem.readFile(path);
  // The storage provider numbers a name that is taken, so this overwrites nothing.
  const destination = directory.createFile(path.slice(path.lastIndexOf('/') + 1), mimeType);
  try {
    destination.write(bytes);
  } catch (error) {
    destination.delete();
    throw error;
  }
}

export const share: Share = {
  shareFiles,
  saveFiles: (files) =>
    Platform.OS === 'ios' ? saveToFilesApp(files) : saveToPickedDirectory(files),
};
