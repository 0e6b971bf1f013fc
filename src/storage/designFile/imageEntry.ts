import { strToU8 } from 'fflate';

import { concatenateBytes } from '../../export/concatenateBytes';
import { type Codec } from '../../services/services';

// The JSON is assembled and sliced as bytes, so megabytes of base64 never become a string.
const PREFIX = strToU8('{"base64":"');
const SUFFIX = strToU8('"}');

export async function encodeImageEntry(imageBytes: Uint8Array, codec: Codec): Promise<Uint8Array> {
  return concatenateBytes([PREFIX, await codec.encodeBase64(imageBytes), SUFFIX]);
}

/** The caller checks the result against the image's content hash. */
export function decodeImageEntry(entry: Uint8Array, codec: Codec): Promise<Uint8Array> {
  return codec.decodeBase64(entry.subarray(PREFIX.length, -SUFFIX.length));
}
