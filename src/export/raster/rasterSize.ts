import { type PageSize } from '../../document/pageSize';
import { type Size } from '../../geometry/bounds';
import { type RasterFormat } from './encodeImage';

type PixelSize = Pick<PageSize, 'widthPx' | 'heightPx'>;

export const RASTER_SCALES = [1, 2, 3, 4] as const;
export const MAX_RASTER_MEGAPIXELS = 100;
export const MAX_RASTER_SIDE_PX: Record<RasterFormat, number> = {
  png: 16_384,
  jpg: 16_384,
  webp: 16_383,
};

const MAX_PIXEL_COUNT = MAX_RASTER_MEGAPIXELS * 1e6;

type RasterLimit = 'side' | 'megapixels';

export function getScaledSize({ widthPx, heightPx }: PixelSize, scale: number): Size {
  return {
    width: Math.max(1, Math.round(widthPx * scale)),
    height: Math.max(1, Math.round(heightPx * scale)),
  };
}

export function getSizeForLongestSide(page: PixelSize, longestSidePx: number): Size {
  return getScaledSize(page, longestSidePx / Math.max(page.widthPx, page.heightPx));
}

/** Returns the limit that an export at `scale` would exceed, or null when it fits. */
export function findExceededLimit(
  page: PixelSize,
  scale: number,
  format: RasterFormat,
): RasterLimit | null {
  const { width, height } = getScaledSize(page, scale);
  if (width * height > MAX_PIXEL_COUNT) return 'megapixels';
  return Math.max(width, height) > MAX_RASTER_SIDE_PX[format] ? 'side' : null;
}

/** Returns the scale of the largest image within both limits. */
export function getLargestScale(page: PixelSize, format: RasterFormat): number {
  const pageSidePx = Math.max(page.widthPx, page.heightPx);
  const areaScale = Math.sqrt(MAX_PIXEL_COUNT / (page.widthPx * page.heightPx));
  let sidePx = Math.min(MAX_RASTER_SIDE_PX[format], Math.floor(pageSidePx * areaScale));
  // Rounding the shorter side up can exceed the pixel count.
  while (findExceededLimit(page, sidePx / pageSidePx, format)) sidePx--;
  return sidePx / pageSidePx;
}
