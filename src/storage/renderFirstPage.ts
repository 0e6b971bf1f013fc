import { getFirstPage, type Design } from '../document/design';
import { renderPageImage, type PageImageOptions } from '../export/raster/renderPageImage';
import { ImageCache } from '../images/ImageCache';
import { type ImageStore } from '../images/ImageStore';
import { type Services } from '../services/services';
import { type TextEngine } from '../text/textLayout';

interface Dependencies {
  services: Pick<Services, 'skia'>;
  textEngine: TextEngine;
  imageStore: ImageStore;
}

/** Returns an image file of the first page. Photos are decoded at thumbnail size and then released. */
export async function renderFirstPage(
  design: Design,
  options: PageImageOptions,
  { services: { skia }, textEngine, imageStore }: Dependencies,
): Promise<Uint8Array> {
  const imageSource = new ImageCache(skia, imageStore, 'thumbnail');
  const resources = { skia, textEngine, imageSource };
  try {
    return await renderPageImage(design, getFirstPage(design).id, options, resources);
  } finally {
    imageSource.dispose();
  }
}
