import { type ImageId } from '../document/photo';
import { type Services } from '../services/services';

const IMAGE_DIRECTORY = 'documents/images';

/** The files of imported images, each an upright sRGB JPEG or PNG named by its content hash. */
export class ImageStore {
  constructor(private readonly services: Pick<Services, 'fileSystem' | 'codec'>) {}

  async writeImage(bytes: Uint8Array): Promise<ImageId> {
    const { codec, fileSystem } = this.services;
    const imageId = await codec.computeSha256(bytes);
    if (!(await fileSystem.hasFile(`${IMAGE_DIRECTORY}/${imageId}`))) {
      await fileSystem.writeFile(`${IMAGE_DIRECTORY}/${imageId}`, bytes);
    }
    return imageId;
  }

  readImage(imageId: ImageId): Promise<Uint8Array> {
    return this.services.fileSystem.readFile(`${IMAGE_DIRECTORY}/${imageId}`);
  }

  deleteImage(imageId: ImageId): Promise<void> {
    return this.services.fileSystem.deleteFile(`${IMAGE_DIRECTORY}/${imageId}`);
  }

  listImageIds(): Promise<ImageId[]> {
    return this.services.fileSystem.listFileNames(IMAGE_DIRECTORY);
  }
}
