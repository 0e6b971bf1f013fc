import { type ImageId } from '../document/photo';

/** The stored file of an image that a design refers to is missing or damaged. */
export class MissingImageError extends Error {
  constructor(readonly imageId: ImageId) {
    super(`the file of imageId ${imageId} is missing or damaged`);
    this.name = 'MissingImageError';
  }
}
