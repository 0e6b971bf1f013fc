import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

import { type Codec } from '../../src/services/services';

export const codec: Codec = {
  async computeSha256(bytes) {
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))));
  },
  encodeBase64: async (bytes) => new TextEncoder().encode(toBase64(bytes)),
  decodeBase64: async (asciiBytes) => fromBase64(new TextDecoder().decode(asciiBytes)),
};
