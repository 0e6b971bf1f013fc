import { type ImageId } from '../document/photo';
import { type SkImage } from '../services/skia';

/** Supplies decoded images to the renderer, at any resolution, and owns their memory. */
export interface ImageSource {
  loadImages(imageIds: readonly ImageId[]): Promise<void>;
  /** Returns null until the image is loaded. */
  getImage(imageId: ImageId): SkImage | null;
}
