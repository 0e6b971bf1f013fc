import { DEFAULT_PRINT_DPI, type PageSize } from '../../document/pageSize';
import { type DrawResources } from '../../render/skia/drawItems';

/** What the SVG and PDF writers need to embed images. */
export interface VectorResources extends DrawResources {
  /** The most image pixels per page px that a printer can show. */
  maxImageScale: number;
}

export function createVectorResources(
  { skia, imageSource }: DrawResources,
  { dpi }: PageSize,
): VectorResources {
  return { skia, imageSource, maxImageScale: Math.max(1, DEFAULT_PRINT_DPI / dpi) };
}
