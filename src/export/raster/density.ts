import { strToU8 } from 'fflate';

import { concatenateBytes } from '../concatenateBytes';
import { type RasterFormat } from './encodeImage';

const INCHES_PER_METER = 1 / 0.0254;
/** The PNG signature and the IHDR chunk, which must come first. */
const PNG_HEADER_BYTE_COUNT = 33;
const PNG_UNIT_METER = 1;
/** The position of the density fields in the JFIF segment, with which Skia starts every JPEG. */
const JFIF_DENSITY_OFFSET = 13;
const JFIF_UNIT_INCH = 1;
const CRC32_POLYNOMIAL = 0xedb88320;

/** Records `dpi` in a file that Skia encoded. WebP has no density field. */
export function addDensity(bytes: Uint8Array, format: RasterFormat, dpi: number): Uint8Array {
  switch (format) {
    case 'png':
      return addPngDensity(bytes, dpi);
    case 'jpg':
      return setJpegDensity(bytes, dpi);
    case 'webp':
      return bytes;
  }
}

function addPngDensity(bytes: Uint8Array, dpi: number): Uint8Array {
  const chunk = createDensityChunk(Math.round(dpi * INCHES_PER_METER));
  return concatenateBytes([
    bytes.subarray(0, PNG_HEADER_BYTE_COUNT),
    chunk,
    bytes.subarray(PNG_HEADER_BYTE_COUNT),
  ]);
}

/** A chunk is its data length, its type, its data, and a checksum of the type and the data. */
function createDensityChunk(pixelsPerMeter: number): Uint8Array {
  const chunk = new Uint8Array(21);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, 9);
  chunk.set(strToU8('pHYs'), 4);
  view.setUint32(8, pixelsPerMeter);
  view.setUint32(12, pixelsPerMeter);
  view.setUint8(16, PNG_UNIT_METER);
  view.setUint32(17, computeCrc32(chunk.subarray(4, 17)));
  return chunk;
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? CRC32_POLYNOMIAL : 0);
  }
  return ~crc >>> 0;
}

function setJpegDensity(bytes: Uint8Array, dpi: number): Uint8Array {
  const density = Math.max(1, Math.round(dpi));
  const view = new DataView(bytes.buffer, bytes.byteOffset + JFIF_DENSITY_OFFSET);
  view.setUint8(0, JFIF_UNIT_INCH);
  view.setUint16(1, density);
  view.setUint16(3, density);
  return bytes;
}
