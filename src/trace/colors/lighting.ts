import { clampNumber } from '../../geometry/scalar';
import { type Bitmap } from '../bitmap';
import { type Task } from '../task';
import { CELL_SIZE_PX, findPaper, type PaperGrid } from './paper';
import { type Rgb } from './rgb';

/** The grid holds the brightest paper of each cell, so grain down to this share of it is paper too. */
const WHITE_POINT_RATIO = 0.86;
/** The rim of a sharp shadow stays about this light after the division. */
const MIN_PAPER_CHANNEL = 218;
/** The side of a square of pixels that share one gain. */
const BLOCK_SIZE_PX = 4;
const WHITE_RGB: Rgb = { r: 255, g: 255, b: 255 };

/**
 * Divides a photographed drawing by the local color of its paper, in place, so that shadows and
 * tinted light become white. Any other image is left unchanged.
 */
export function* normalizeLighting(bitmap: Bitmap): Task<void> {
  const paper = yield* findPaper(bitmap);
  if (!paper) return;
  for (let top = 0; top < bitmap.height; top += BLOCK_SIZE_PX) {
    const rowColors = interpolateRow(paper, top);
    for (let left = 0; left < bitmap.width; left += BLOCK_SIZE_PX) {
      whitenBlock(bitmap, left, top, interpolateCells(rowColors, left));
    }
    yield top / bitmap.height;
  }
}

function interpolateRow(paper: PaperGrid, top: number): Rgb[] {
  return paper.map((columnColors) => interpolateCells(columnColors, top));
}

/** Returns the color at the center of the block that starts `offsetPx` along a line of cells. */
function interpolateCells(cellColors: readonly Rgb[], offsetPx: number): Rgb {
  const cellOffset = (offsetPx + BLOCK_SIZE_PX / 2) / CELL_SIZE_PX - 0.5;
  const position = clampNumber(cellOffset, 0, cellColors.length - 1);
  const start = cellColors[Math.floor(position)] ?? WHITE_RGB;
  const end = cellColors[Math.ceil(position)] ?? WHITE_RGB;
  const ratio = position % 1;
  return {
    r: start.r + (end.r - start.r) * ratio,
    g: start.g + (end.g - start.g) * ratio,
    b: start.b + (end.b - start.b) * ratio,
  };
}

function whitenBlock(
  { pixels, width, height }: Bitmap,
  left: number,
  top: number,
  paper: Rgb,
): void {
  const redGain = 255 / (WHITE_POINT_RATIO * paper.r);
  const greenGain = 255 / (WHITE_POINT_RATIO * paper.g);
  const blueGain = 255 / (WHITE_POINT_RATIO * paper.b);
  const right = Math.min(width, left + BLOCK_SIZE_PX);
  const bottom = Math.min(height, top + BLOCK_SIZE_PX);
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      const pixel = pixels[index] ?? 0;
      const r = (pixel & 255) * redGain;
      const g = ((pixel >> 8) & 255) * greenGain;
      const b = ((pixel >> 16) & 255) * blueGain;
      if (r > MIN_PAPER_CHANNEL && g > MIN_PAPER_CHANNEL && b > MIN_PAPER_CHANNEL) {
        pixels[index] = pixel | 0xffffff;
        continue;
      }
      const color = (r < 255 ? r : 255) | ((g < 255 ? g : 255) << 8) | ((b < 255 ? b : 255) << 16);
      pixels[index] = (pixel & 0xff000000) | color;
    }
  }
}
