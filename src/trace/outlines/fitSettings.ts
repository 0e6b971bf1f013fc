import { type ImageTraits } from '../colors/histogram';

export interface FitSettings {
  tolerancePx: number;
  /** The color distance between neighboring pixels that counts as noise even in a solid fill. */
  minColorNoise: number;
  /** The number of pixel sides from one sample of a blurred edge to the next. */
  blurredStep: number;
  /** The search for a longer curve ends when it could add fewer points than this. */
  minSpanGain: number;
  /** How often a fit that nearly succeeds is repeated with improved curve parameters. */
  maxRefitCount: number;
}

/**
 * Artwork has few outlines and gets edited, so time goes into finding the fewest curves. A photo has
 * many irregular outlines, which are fitted quickly.
 */
export function createFitSettings(
  tolerancePx: number,
  { isArtwork, isFlat }: ImageTraits,
): FitSettings {
  return {
    tolerancePx,
    minColorNoise: isArtwork ? 4 : 16,
    blurredStep: isFlat ? 4 : 3,
    minSpanGain: isArtwork ? 1 : 8,
    maxRefitCount: isArtwork ? 3 : 0,
  };
}
