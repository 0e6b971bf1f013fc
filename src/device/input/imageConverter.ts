import { latin1toString } from '@exodus/bytes/single-byte.js';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type ImageConverter } from '../../services/services';
import { withTemporaryFile } from '../storage/fileSystem';

const JPEG_QUALITY = 0.92;
/** The types of the auxiliary image that holds the alpha channel, in HEIC and in AVIF. */
const ALPHA_IMAGE_TYPES = [
  'urn:mpeg:hevc:2015:auxid:1',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
];
/** Enough for the metadata box, which precedes the pixels. */
const HEADER_BYTE_COUNT = 65_536;

function hasAlphaChannel(bytes: Uint8Array): boolean {
  const header = latin1toString(bytes.subarray(0, HEADER_BYTE_COUNT));
  return ALPHA_IMAGE_TYPES.some((type) => header.includes(type));
}

/** Both platforms detect the format from the content and apply the EXIF orientation on load. */
async function convertFile(source: File, format: SaveFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source.uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const convertedFile = new File(uri);
  return convertedFile.bytes().finally(() => convertedFile.delete());
}

export const imageConverter: ImageConverter = {
  convertImage(bytes) {
    const format = hasAlphaChannel(bytes) ? SaveFormat.PNG : SaveFormat.JPEG;
    return withTemporaryFile(bytes, (source) => convertFile(source, format));
  },
};
