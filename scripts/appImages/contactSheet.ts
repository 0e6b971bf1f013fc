import { encodeImage } from '../../src/export/raster/encodeImage';
import { createBounds } from '../../src/geometry/bounds';
import { openEncodedImage, rasterizeDrawing } from '../../src/images/rasterImage';
import { type Skia, type SkImage } from '../../src/services/skia';

const SHEET_WIDTH_PX = 2400;
const GAP_PX = 16;
const BACKGROUND_COLOR = '#E7E7EC';
const JPEG_QUALITY = 85;

/** Returns a JPEG of the images in rows of `columnCount`, each row scaled to the full width. */
export function createContactSheet(
  skia: Skia,
  files: readonly Uint8Array[],
  columnCount: number,
): Uint8Array {
  const images = files.flatMap((bytes) => openEncodedImage(skia, bytes) ?? []);
  const { cells, height } = layOutRows(images, columnCount);
  return rasterizeDrawing(
    skia,
    { width: SHEET_WIDTH_PX, height },
    (canvas) => {
      canvas.clear(skia.Color(BACKGROUND_COLOR));
      for (const { image, bounds } of cells) {
        const sourceRect = createBounds({ width: image.width(), height: image.height() });
        canvas.drawImageRectCubic(image, sourceRect, bounds, 1 / 3, 1 / 3);
      }
    },
    (image) => encodeImage(image, 'jpg', JPEG_QUALITY),
  );
}

function layOutRows(images: readonly SkImage[], columnCount: number) {
  const getAspectRatio = (image: SkImage) => image.width() / image.height();
  const cells = [];
  let y = GAP_PX;
  for (let startIndex = 0; startIndex < images.length; startIndex += columnCount) {
    const row = images.slice(startIndex, startIndex + columnCount);
    const rowAspectRatio = row.reduce((sum, image) => sum + getAspectRatio(image), 0);
    const height = (SHEET_WIDTH_PX - GAP_PX * (row.length + 1)) / rowAspectRatio;
    let x = GAP_PX;
    for (const image of row) {
      const width = height * getAspectRatio(image);
      cells.push({ image, bounds: { x, y, width, height } });
      x += width + GAP_PX;
    }
    y += height + GAP_PX;
  }
  return { cells, height: Math.round(y) };
}
