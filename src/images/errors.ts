import { type ImageId } from '../document/photo';
import { type Size } from '../geometry/bounds';

/** The stored file of an image that a design refers to is missing or damaged. */
export class MissingImageError extends Error {
  constructor(readonly imageId: ImageId) {
    super(`the file of imageId ${imageId} is missing or damaged`);
    this.name = 'MissingImageError';
  }
}

/** The device has too little memory for the pixels of an image or for its encoded bytes. */
export class AllocationError extends Error {
  constructor({ width, height }: Size) {
    super(`cannot allocate an image of ${width} × ${height} px`);
    this.name = 'AllocationError';
  }
}

/** A file that was offered for import is damaged, or is not an image in a supported format. */
export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}
