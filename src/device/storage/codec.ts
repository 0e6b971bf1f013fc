import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { type Codec } from '../../services/services';
import { withTemporaryFile } from './fileSystem';

// Base64 goes through a file because expo-file-system holds the only native codec for byte arrays.
export const codec: Codec = {
  async computeSha256(bytes) {
    const digestBuffer = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return toHex(new Uint8Array(digestBuffer));
  },
  encodeBase64: (bytes) =>
    withTemporaryFile(bytes, async (file) => new TextEncoder().encode(await file.base64())),
  decodeBase64: (asciiBytes) =>
    withTemporaryFile(asciiBytes, async (file) => {
      file.write(await file.text(), { encoding: 'base64' });
      return file.bytes();
    }),
};
