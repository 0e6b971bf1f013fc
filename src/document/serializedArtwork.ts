import { type FillRule } from '../geometry/path';
import { parsePathData } from '../geometry/pathData';
import { type Artwork } from './artwork';
import { createSolidPaint, type Color } from './paint';

export const EMOJI_VIEW_BOX_SIZE = 36;

/** A tuple, because the full emoji set has 40,000 layers. The defaults are 1 and `nonzero`. */
export type SerializedLayer = [pathData: string, color: Color, alpha?: number, fillRule?: FillRule];

/** The layers of an emoji, back to front, in a square view box of `EMOJI_VIEW_BOX_SIZE`. */
export type SerializedArtwork = SerializedLayer[];

export function parseArtwork(serializedArtwork: SerializedArtwork): Artwork {
  return {
    width: EMOJI_VIEW_BOX_SIZE,
    height: EMOJI_VIEW_BOX_SIZE,
    layers: serializedArtwork.map(([pathData, color, alpha, fillRule = 'nonzero']) => ({
      subpaths: parsePathData(pathData),
      fillRule,
      fill: createSolidPaint(color, alpha),
    })),
  };
}
