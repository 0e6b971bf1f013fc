import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type ImageConverter } from '../../services/services';
import { withTemporaryFile } from '../storage/fileSystem';

const JPEG_QUALITY = 0.92;

/** Both platforms detect the format from the content and apply the EXIF orientation on load. */
async function renderJpeg(source: File): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source.uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const jpegFile = new File(uri);
  return jpegFile.bytes().finally(() => jpegFile.delete());
}

export const imageConverter: ImageConverter = {
  convertToJpeg: (bytes) => withTemporaryFile(bytes, renderJpeg),
};
