import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type AssetLoader, type Codec } from '../../src/services/services';

const PROJECT_ROOT = join(__dirname, '../..');

export const nodeAssetLoader: AssetLoader = {
  // A synchronous read settles within the current macrotask, which keeps tests deterministic.
  loadAsset: async (assetPath) => new Uint8Array(readFileSync(join(PROJECT_ROOT, assetPath))),
};

export const nodeCodec: Codec = {
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  encodeBase64: async (bytes) => new Uint8Array(Buffer.from(Buffer.from(bytes).toString('base64'))),
  decodeBase64: async (asciiBytes) =>
    new Uint8Array(Buffer.from(Buffer.from(asciiBytes).toString('ascii'), 'base64')),
};
