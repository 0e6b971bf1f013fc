import { type Bitmap } from '../bitmap';
import { type TraceSettings } from '../settings';
import { type Task } from '../task';
import { refineClusters, splitClusters, type Cluster } from './clusters';
import { buildHistogram, type ImageTraits } from './histogram';
import { getSquaredDistance, type Rgb } from './rgb';

/** The label of pixels that no path covers: transparent ones, and white ones when it is ignored. */
export const BLANK_LABEL = 0;

const MIN_WHITE_CHANNEL = 235;

export interface PaletteColor extends Rgb {
  sampleCount: number;
  /** The root mean square distance of the pixels that it stands for. */
  spread: number;
}

export const BLANK_COLOR: PaletteColor = {
  r: 255,
  g: 255,
  b: 255,
  sampleCount: Infinity,
  spread: 0,
};

export interface Palette extends ImageTraits {
  /** Indexed by label, starting with `BLANK_COLOR`. */
  colors: PaletteColor[];
  isWhiteBlank: boolean;
  /** The squared distance between two colors, indexed by their labels. */
  squaredDistances: number[][];
}

export function* buildPalette(bitmap: Bitmap, settings: TraceSettings): Task<Palette> {
  const { bins: allBins, isArtwork, isFlat } = yield* buildHistogram(bitmap, settings.colorCount);
  const isWhiteBlank = settings.ignoreWhite && allBins.some(isWhite);
  const bins = isWhiteBlank ? allBins.filter((bin) => !isWhite(bin)) : allBins;
  const fixedColors = isWhiteBlank ? [BLANK_COLOR] : [];
  const initialClusters = yield* splitClusters(
    bins,
    settings.colorCount - fixedColors.length,
    isFlat,
  );
  const clusters = yield* refineClusters(initialClusters, bins, fixedColors);
  const colors = [BLANK_COLOR, ...clusters.map(createPaletteColor)];
  const squaredDistances = colors.map((first) =>
    colors.map((second) => getSquaredDistance(first, second)),
  );
  return { colors, isWhiteBlank, isArtwork, isFlat, squaredDistances };
}

function isWhite({ r, g, b }: Rgb): boolean {
  return Math.min(r, g, b) >= MIN_WHITE_CHANNEL;
}

function createPaletteColor({ r, g, b, sampleCount, squaredError }: Cluster): PaletteColor {
  const spread = Math.sqrt(squaredError / sampleCount);
  return { r: Math.round(r), g: Math.round(g), b: Math.round(b), sampleCount, spread };
}
