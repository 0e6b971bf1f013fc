import { type PageSize } from '../../document/pageSize';
import { type RasterFormat } from '../../export/raster/encodeImage';
import {
  findExceededLimit,
  getScaledSize,
  MAX_RASTER_MEGAPIXELS,
  MAX_RASTER_SIDE_PX,
  RASTER_SCALES,
} from '../../export/raster/rasterSize';

export function formatScaledSize(pageSize: PageSize, scale: number): string {
  const { width, height } = getScaledSize(pageSize, scale);
  return `${width} × ${height} px`;
}

/** Returns why some scales are disabled, or null when all are available. */
export function describeDisabledScales(pageSize: PageSize, format: RasterFormat): string | null {
  const scales = RASTER_SCALES.filter((scale) => findExceededLimit(pageSize, scale, format));
  const [smallestScale] = scales;
  if (!smallestScale) return null;
  // A larger scale exceeds every limit that the smallest one does.
  const limit =
    findExceededLimit(pageSize, smallestScale, format) === 'megapixels'
      ? `${MAX_RASTER_MEGAPIXELS} megapixels`
      : `${MAX_RASTER_SIDE_PX[format]} px on one side`;
  if (smallestScale === 1) {
    return `Even 1× would be over ${limit}, so this exports at the largest size that fits.`;
  }
  const scaleList = scales
    .map((scale) => `${scale}×`)
    .join(', ')
    .replace(/, (\S+)$/, ' and $1');
  return `${scaleList} would be over ${limit}.`;
}
