import { crc32, deflateSync } from 'node:zlib';

import { encodeImage } from '../../src/export/raster/encodeImage';
import { type Size } from '../../src/geometry/bounds';
import { rasterizeDrawing } from '../../src/images/rasterImage';
import { type ExternalFile } from '../../src/services/services';
import { type SkCanvas, type SkPaint } from '../../src/services/skia';
import { getSkia } from './skia';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_COLOR_TYPES = { gray: 0, rgb: 2 };

/** The white point and primaries of Display P3, with a gamma of 2.2. */
export const DISPLAY_P3_CHUNKS = [
  createPngChunk('gAMA', encodeUint32s([45455])),
  createPngChunk('cHRM', encodeUint32s([31270, 32900, 68000, 32000, 26500, 69000, 15000, 6000])),
];

export function createColorPaint(color: string): SkPaint {
  const paint = getSkia().Paint();
  paint.setColor(getSkia().Color(color));
  return paint;
}

export function encodeDrawing(
  format: 'png' | 'jpg' | 'webp',
  size: Size,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  return rasterizeDrawing(getSkia(), size, draw, (image) => encodeImage(image, format));
}

/** A 100 px square PNG with a red disc of radius 30. */
export function encodeDisc(background: string): Uint8Array {
  return encodeDrawing('png', { width: 100, height: 100 }, (canvas) => {
    canvas.drawPaint(createColorPaint(background));
    canvas.drawCircle(50, 50, 30, createColorPaint('#FF0000'));
  });
}

export function createImageFile(bytes: Uint8Array): ExternalFile {
  return { name: 'photo', byteCount: bytes.length, readBytes: async () => bytes };
}

interface PngOptions extends Partial<Size> {
  colorType?: keyof typeof PNG_COLOR_TYPES;
  bitDepth?: number;
  chunks?: Buffer[];
}

/** Returns a PNG that holds one pixel, whatever size its header states. */
export function encodePixelPng(pixelBytes: number[], options: PngOptions = {}): Uint8Array {
  const { width = 1, height = 1, colorType = 'rgb', bitDepth = 8, chunks = [] } = options;
  const format = Buffer.from([bitDepth, PNG_COLOR_TYPES[colorType], 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', Buffer.concat([encodeUint32s([width, height]), format])),
    ...chunks,
    createPngChunk('IDAT', deflateSync(Buffer.from([0, ...pixelBytes]))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Adds an EXIF segment with an orientation tag, followed by `payload`. */
export function addExif(jpegBytes: Uint8Array, orientation: number, payload = ''): Uint8Array {
  const directory = `4d4d002a000000080001011200030000000100${`0${orientation}`}000000000000`;
  const content = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(directory, 'hex'),
    Buffer.from(payload),
  ]);
  const header = Buffer.from([0xff, 0xe1, 0, content.length + 2]);
  return Buffer.concat([jpegBytes.subarray(0, 2), header, content, jpegBytes.subarray(2)]);
}

/** Returns the boxes of a HEIC file that state its size, with no image data. */
export function encodeHeicHeader({ width, height }: Size): Uint8Array {
  const createBox = (type: string, ...contents: Buffer[]) => {
    const content = Buffer.concat(contents);
    return Buffer.concat([encodeUint32s([content.length + 8]), Buffer.from(type), content]);
  };
  const properties = createBox('ipco', createBox('ispe', encodeUint32s([0, width, height])));
  const associations = createBox('ipma', encodeUint32s([0, 1]), Buffer.from([0, 1, 1, 1]));
  return Buffer.concat([
    createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic')),
    createBox(
      'meta',
      encodeUint32s([0]),
      createBox('pitm', Buffer.from([0, 0, 0, 0, 0, 1])),
      createBox('iprp', properties, associations),
    ),
  ]);
}

function createPngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32s([data.length]), body, encodeUint32s([crc32(body)])]);
}

function encodeUint32s(values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}
