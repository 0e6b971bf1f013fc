import { type ImageType } from 'image-dimensions';

const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
/** "SEFT" ends the trailer of a Samsung photo, whose panoramas have no end marker. */
const SAMSUNG_TRAILER = [0x53, 0x45, 0x46, 0x54];
/** "IEND" */
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44];

/** Detects an interrupted download, which Skia would decode with its lower part black or empty. */
export function isTruncated(bytes: Uint8Array, type: ImageType): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (type === 'webp') return bytes.length < view.getUint32(4, true);
  if (type === 'png') return !containsSequence(bytes, PNG_END_CHUNK);
  if (type !== 'jpeg') return false;
  const scan = bytes.subarray(findJpegScanOffset(view));
  return !containsSequence(scan, JPEG_END_OF_IMAGE) && !containsSequence(scan, SAMSUNG_TRAILER);
}

/** Skips the metadata segments, whose thumbnail has an end marker of its own. */
function findJpegScanOffset(view: DataView): number {
  let offset = 2;
  while (offset + 4 <= view.byteLength) {
    const marker = view.getUint16(offset);
    const isSegment = marker > 0xff00 && marker < 0xffff;
    if (!isSegment || marker === JPEG_START_OF_SCAN) break;
    offset += 2 + view.getUint16(offset + 2);
  }
  return offset;
}

/** Searches from the end, where the sequence is in a complete file. */
function containsSequence(bytes: Uint8Array, sequence: readonly number[]): boolean {
  for (let offset = bytes.length; offset > 0;) {
    offset = bytes.lastIndexOf(sequence[0] ?? 0, offset - 1);
    if (sequence.every((byte, index) => bytes[offset + index] === byte)) return true;
  }
  return false;
}
