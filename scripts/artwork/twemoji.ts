import { readFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit from 'canvaskit-wasm';

import { type SerializedArtwork } from '../../src/document/serializedArtwork';
import { convertSvgToArtwork } from './svgLayers';

export const TWEMOJI_SVG_DIRECTORY = path.join(
  path.dirname(require.resolve('@discordapp/twemoji')),
  'svg',
);

/** `fileStem` is an SVG file's name without its extension, such as `1f468-200d-1f373`. */
export type ReadTwemojiArtwork = (fileStem: string) => SerializedArtwork;

export async function createTwemojiReader(): Promise<ReadTwemojiArtwork> {
  const canvasKit = await initializeCanvasKit();
  return (fileStem) => {
    const svg = readFileSync(path.join(TWEMOJI_SVG_DIRECTORY, `${fileStem}.svg`), 'utf8');
    return convertSvgToArtwork(canvasKit, svg);
  };
}
