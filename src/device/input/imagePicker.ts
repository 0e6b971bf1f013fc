import { File } from 'expo-file-system';
import CropPicker, { type Image } from 'react-native-image-crop-picker';

import { PermissionDeniedError } from '../../services/errors';
import { type ExternalFile, type ImagePicker } from '../../services/services';
import { createExternalFile } from './filePicker';
import { encodePath } from '../storage/fileSystem';
import { hasErrorCode, throwStorageError } from '../nativeErrors';

/** `path` is never percent-encoded, and has a `file://` prefix on Android only. */
function getImageFile({ path }: Image): File {
  return new File(`file://${encodePath(path.replace(/^file:\/\//, ''))}`);
}

async function pickFromLibrary(): Promise<ExternalFile | null> {
  // On iOS a single pick is re-encoded as JPEG and loses its alpha; `multiple` keeps the original.
  const [image] = await CropPicker.openPicker({ mediaType: 'photo', multiple: true, maxFiles: 1 });
  return image ? createExternalFile(getImageFile(image), image.filename ?? undefined) : null;
}

async function takePhoto(): Promise<ExternalFile> {
  const file = getImageFile(await CropPicker.openCamera({ mediaType: 'photo' }));
  const bytes = await file.bytes();
  // On Android the capture is written outside the cache, where nothing else would delete it.
  file.delete();
  return { name: 'Photo.jpg', byteCount: bytes.length, readBytes: async () => bytes };
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    try {
      return await (source === 'camera' ? takePhoto() : pickFromLibrary());
    } catch (error) {
      if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return null;
      if (hasErrorCode(error, 'E_NO_CAMERA_PERMISSION')) throw new PermissionDeniedError('camera');
      if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
        throw new PermissionDeniedError('photoLibrary');
      }
      return throwStorageError(error);
    }
  },
};
