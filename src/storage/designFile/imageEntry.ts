import { strToU8 } from 'fflate';

import { type Codec } from '../../services/services';

// The JSON is assembled and sliced as bytes, so megabytes of base64 never become a string.
const PREFIX = strToU8('{"base64":"');
const SUFFIX = strToU8('"}');

export async function encodeImageEntry(imageBytes: Uint8Array, codec: Codec): Promise<Uint8Array> {
  const base64Bytes = await codec.encodeBase64(imageBytes);
  const entry = new Uint8Array(PREFIX.length + base64Bytes.length + SUFFIX.length);
  entry.set(PREFIX);
  entry.set(base64Bytes, PREFIX.length);
  entry.set(SUFFIX, PREFIX.length + base64Bytes.length);
  return entry;
}

/** The caller checks the result against the image's content hash. */
export function decodeImageEntry(entry: Uint8Array, codec: Codec): Promise<Uint8Array> {
  return codec.decodeBase64(entry.subarray(PREFIX.length, -SUFFIX.length));
}
