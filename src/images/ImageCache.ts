import { type ImageId } from '../document/photo';
import { type Skia, type SkImage } from '../services/skia';
import { type ImageSource } from './imageSource';
import { openStoredImage, type ImageStore } from './ImageStore';
import {
  downscaleSize,
  getImageSize,
  premultiplyImage,
  renderImage,
  resampleImage,
} from './rasterImage';

const MAX_PIXEL_COUNTS = {
  thumbnail: 250_000,
  // 10 MB per image, or 13.3 MB with its mipmaps, so twenty photos stay under 300 MB.
  canvas: 2_500_000,
  export: Infinity,
};

/** The last images to leave a design stay decoded, so that an undo shows them at once. */
const MAX_UNUSED_IMAGE_COUNT = 2;
const MISSING_IMAGE_COLOR = '#c8c8c8';

type ImagePurpose = keyof typeof MAX_PIXEL_COUNTS;

/** Holds stored images, decoded at the resolution that `purpose` needs. */
export class ImageCache implements ImageSource {
  /** In order of last use. */
  private images = new Map<ImageId, SkImage>();
  private readonly pendingLoads = new Map<ImageId, Promise<void>>();
  private isDisposed = false;

  constructor(
    private readonly skia: Skia,
    private readonly imageStore: Pick<ImageStore, 'readImage'>,
    private readonly purpose: ImagePurpose,
  ) {}

  /**
   * A missing or damaged file rejects with `MissingImageError` for an export. For any other purpose
   * it loads as plain gray, so that the design opens and the photo can be replaced.
   */
  async loadImages(imageIds: readonly ImageId[]): Promise<void> {
    // Loading in sequence keeps one full-size image in memory at a time.
    for (const imageId of imageIds) {
      if (!this.images.has(imageId)) await this.loadImageOnce(imageId);
    }
  }

  getImage(imageId: ImageId): SkImage | null {
    return this.images.get(imageId) ?? null;
  }

  /** Disposes the least recently used of the images that are not in `usedImageIds`. */
  evictUnusedImages(usedImageIds: readonly ImageId[]): void {
    const usedIds = new Set(usedImageIds);
    const entries = [...this.images];
    const usedEntries = entries.filter(([imageId]) => usedIds.has(imageId));
    const unusedEntries = entries.filter(([imageId]) => !usedIds.has(imageId));
    for (const [, image] of unusedEntries.slice(0, -MAX_UNUSED_IMAGE_COUNT)) image.dispose();
    this.images = new Map([...unusedEntries.slice(-MAX_UNUSED_IMAGE_COUNT), ...usedEntries]);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const image of this.images.values()) image.dispose();
    this.images.clear();
  }

  private loadImageOnce(imageId: ImageId): Promise<void> {
    const pendingLoad =
      this.pendingLoads.get(imageId) ??
      this.loadImage(imageId).finally(() => this.pendingLoads.delete(imageId));
    this.pendingLoads.set(imageId, pendingLoad);
    return pendingLoad;
  }

  private async loadImage(imageId: ImageId): Promise<void> {
    if (this.isDisposed) return;
    const image = await this.decodeImage(imageId).catch((error: unknown) => {
      if (this.purpose === 'export') throw error;
      return this.createMissingImage();
    });
    if (this.isDisposed) image.dispose();
    else this.images.set(imageId, premultiplyImage(this.skia, image));
  }

  private async decodeImage(imageId: ImageId): Promise<SkImage> {
    const image = await openStoredImage(this.skia, this.imageStore, imageId);
    // An export leaves images encoded, so that it holds the pixels of one at a time.
    if (this.purpose === 'export') return image;
    try {
      const size = getImageSize(image);
      const scale = Math.sqrt(MAX_PIXEL_COUNTS[this.purpose] / (size.width * size.height));
      return resampleImage(this.skia, image, downscaleSize(size, scale));
    } finally {
      image.dispose();
    }
  }

  private createMissingImage(): SkImage {
    return renderImage(this.skia, { width: 1, height: 1 }, (canvas) =>
      canvas.clear(this.skia.Color(MISSING_IMAGE_COLOR)),
    );
  }
}
