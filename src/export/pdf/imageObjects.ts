import { strFromU8 } from 'fflate';

import { type Bounds } from '../../geometry/bounds';
import { createRgbaImage, readImagePixels } from '../../images/rasterImage';
import { AlphaType, type Skia, type SkImage } from '../../services/skia';
import { concatenateBytes } from '../concatenateBytes';
import { encodeImage } from '../raster/encodeImage';
import { type ContentStream } from './ContentStream';
import { type PdfDictionary, type PdfFile, type PdfReference } from './PdfFile';

const PNG_SIGNATURE_BYTE_COUNT = 8;
const PNG_PREDICTOR = 15;

export function addJpegImage(file: PdfFile, image: SkImage): PdfReference {
  const dictionary = { ...createImageDictionary(image), Filter: 'DCTDecode' };
  return file.addObject(dictionary, encodeImage(image, 'jpg'));
}

/** The pixel data of an RGB PNG is a valid PDF stream, so JavaScript touches no pixel. */
export function addLosslessImage(file: PdfFile, image: SkImage, skia: Skia): PdfReference {
  const dictionary = {
    ...createImageDictionary(image),
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: PNG_PREDICTOR, Colors: 3, Columns: image.width() },
  };
  return file.addObject(dictionary, extractPixelData(encodeRgbPng(image, skia)));
}

/** An image fills the unit square, with its first row at y = 1. */
export function drawImageObject(stream: ContentStream, image: PdfReference, bounds: Bounds): void {
  const { x, y, width, height } = bounds;
  stream.drawInSavedState(() => {
    stream.applyMatrix({ a: width, b: 0, c: 0, d: -height, e: x, f: y + height });
    stream.drawObject(image);
  });
}

function createImageDictionary(image: SkImage): PdfDictionary {
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.width(),
    Height: image.height(),
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Interpolate: true,
  };
}

/** Skia omits the alpha channel only for an image that is declared opaque. */
function encodeRgbPng(image: SkImage, skia: Skia): Uint8Array {
  const opaqueImage = createRgbaImage(skia, readImagePixels(image), AlphaType.Opaque);
  try {
    return encodeImage(opaqueImage, 'png');
  } finally {
    opaqueImage.dispose();
  }
}

/** A chunk is a length, a type, its data and a checksum. All but the data take four bytes. */
function extractPixelData(png: Uint8Array): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset);
  const dataChunks: Uint8Array[] = [];
  for (let offset = PNG_SIGNATURE_BYTE_COUNT; offset < png.length;) {
    const dataStart = offset + 8;
    const dataEnd = dataStart + view.getUint32(offset);
    const chunkType = strFromU8(png.subarray(offset + 4, dataStart), true);
    if (chunkType === 'IDAT') dataChunks.push(png.subarray(dataStart, dataEnd));
    offset = dataEnd + 4;
  }
  return concatenateBytes(dataChunks);
}
