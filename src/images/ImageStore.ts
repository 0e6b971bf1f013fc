import { type ImageId } from '../document/photo';
import { type AppPath, type Services } from '../services/services';
import { type Skia, type SkImage } from '../services/skia';
import { MissingImageError } from './errors';
import { openEncodedImage } from './rasterImage';

const IMAGE_DIRECTORY = 'documents/images';

/** The files of imported images, each an upright sRGB JPEG or PNG named by its content hash. */
export class ImageStore {
  constructor(private readonly services: Pick<Services, 'fileSystem' | 'codec'>) {}

  async writeImage(bytes: Uint8Array): Promise<ImageId> {
    const { codec, fileSystem } = this.services;
    const imageId = await codec.computeSha256(bytes);
    // Overwriting repairs a damaged file when the user adds the same photo again.
    await fileSystem.writeFile(getImagePath(imageId), bytes);
    return imageId;
  }

  /** Rejects with `MissingImageError` when the file is missing or does not match its hash. */
  async readImage(imageId: ImageId): Promise<Uint8Array> {
    const { codec, fileSystem } = this.services;
    if (!(await fileSystem.hasFile(getImagePath(imageId)))) throw new MissingImageError(imageId);
    const bytes = await fileSystem.readFile(getImagePath(imageId));
    if ((await codec.computeSha256(bytes)) !== imageId) throw new MissingImageError(imageId);
    return bytes;
  }

  deleteImage(imageId: ImageId): Promise<void> {
    return this.services.fileSystem.deleteFile(getImagePath(imageId));
  }

  listImageIds(): Promise<ImageId[]> {
    return this.services.fileSystem.listFileNames(IMAGE_DIRECTORY);
  }
}

/** Returns the image without decoding its pixels. The caller disposes it. */
export async function openStoredImage(
  skia: Skia,
  imageStore: Pick<ImageStore, 'readImage'>,
  imageId: ImageId,
): Promise<SkImage> {
  const image = openEncodedImage(skia, await imageStore.readImage(imageId));
  if (!image) throw new MissingImageError(imageId);
  return image;
}

function getImagePath(imageId: ImageId): AppPath {
  return `${IMAGE_DIRECTORY}/${imageId}`;
}
