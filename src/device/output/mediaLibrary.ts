import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '../../services/errors';
import { type MediaLibrary } from '../../services/services';
import { getAppUri } from '../storage/fileSystem';
import { throwStorageError } from '../nativeErrors';

/** From Android 11, an app adds its own images with no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly);
  return granted;
}

export const mediaLibrary: MediaLibrary = {
  async saveImage(path) {
    if (!(await requestWritePermission())) throw new PermissionDeniedError('saveToPhotos');
    await Asset.create(getAppUri(path)).catch(throwStorageError);
  },
};
