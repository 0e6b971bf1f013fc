import { File } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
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

async function pickFromIosLibrary(): Promise<ExternalFile | null> {
  // A single pick is re-encoded as JPEG and loses its alpha; `multiple` keeps the original.
  const [image] = await CropPicker.openPicker({ mediaType: 'photo', multiple: true, maxFiles: 1 });
  if (!image) return null;
  const name = image.filename ?? undefined;
  // WebP is re-encoded even with `multiple`, so it is read from the photo library's own file.
  if (image.sourceURL && /\.webp$/i.test(image.sourceURL)) {
    return createExternalFile(new File(image.sourceURL), name);
  }
  return createExternalFile(getImageFile(image), name);
}

/** On Android, `CropPicker` re-encodes WebP, HEIC and AVIF as JPEG, whatever its options. */
async function pickFromAndroidLibrary(): Promise<ExternalFile | null> {
  // A `quality` of 1 copies the file unchanged.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = assets?.[0];
  return asset ? createExternalFile(new File(asset.uri), asset.fileName ?? undefined) : null;
}

async function takePhoto(): Promise<ExternalFile> {
  const file = getImageFile(await CropPicker.openCamera({ mediaType: 'photo' }));
  const bytes = await file.bytes();
  // On Android the capture is written outside the cache, where nothing else would delete it.
  file.delete();
  return { name: 'Photo.jpg', byteCount: bytes.length, readBytes: async () => bytes };
}

export const imagePicker: ImagePicker = {
  async checkLibraryAccess() {
    // Android's photo picker needs no permission.
    if (Platform.OS !== 'ios') return;
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === 'denied') throw new PermissionDeniedError('photoLibrary');
  },

  async pickImage(source) {
    try {
      if (source === 'camera') return await takePhoto();
      return await (Platform.OS === 'ios' ? pickFromIosLibrary() : pickFromAndroidLibrary());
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
