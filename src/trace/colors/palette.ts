import { type Bitmap } from '../bitmap';
import { type TraceSettings } from '../settings';
import { type Task } from '../task';
import { refineClusters, splitClusters, type Cluster } from './clusters';
import { sampleHistogram, type ColorBin } from './histogram';
import { getSquaredDistance, type Rgb } from './rgb';

/** The label of pixels that no path covers: transparent ones, and white ones when it is ignored. */
export const BLANK_LABEL = 0;

const MIN_WHITE_CHANNEL = 235;
const MAX_FLAT_SPREAD = 10;
/** In multiples of the spread. The bands of a gradient are 3.5 spreads apart. */
const MIN_FLAT_ISOLATION = 5;

export interface PaletteColor extends ColorBin {
  /** The root mean square distance of the pixels that it stands for. */
  spread: number;
  /** True for a solid color of a logo or for clean paper, and false for a band of a gradient. */
  isFlat: boolean;
}

export const BLANK_COLOR: PaletteColor = {
  r: 255,
  g: 255,
  b: 255,
  sampleCount: Infinity,
  spread: 0,
  isFlat: true,
};

export interface Palette {
  /** Indexed by label, starting with `BLANK_COLOR`. */
  colors: PaletteColor[];
  isWhiteBlank: boolean;
  /** The squared distance between two colors, indexed by their labels. */
  squaredDistances: number[][];
}

export function* buildPalette(bitmap: Bitmap, settings: TraceSettings): Task<Palette> {
  const allBins = yield* sampleHistogram(bitmap);
  const isWhiteBlank = settings.ignoreWhite && allBins.some(isWhite);
  const bins = isWhiteBlank ? allBins.filter((bin) => !isWhite(bin)) : allBins;
  const fixedColors = isWhiteBlank ? [BLANK_COLOR] : [];
  const initialClusters = yield* splitClusters(bins, settings.colorCount - fixedColors.length);
  const clusters = yield* refineClusters(initialClusters, bins, fixedColors);
  const colors = [BLANK_COLOR, ...clusters.map((cluster) => createPaletteColor(cluster, clusters))];
  const squaredDistances = colors.map((first) =>
    colors.map((second) => getSquaredDistance(first, second)),
  );
  return { colors, isWhiteBlank, squaredDistances };
}

function isWhite({ r, g, b }: Rgb): boolean {
  return Math.min(r, g, b) >= MIN_WHITE_CHANNEL;
}

function createPaletteColor(cluster: Cluster, clusters: readonly Cluster[]): PaletteColor {
  const { r, g, b, sampleCount, squaredError } = cluster;
  const spread = Math.sqrt(squaredError / sampleCount);
  const isIsolated = clusters.every(
    (other) =>
      other === cluster || getSquaredDistance(other, cluster) >= (MIN_FLAT_ISOLATION * spread) ** 2,
  );
  const isFlat = spread <= MAX_FLAT_SPREAD && isIsolated;
  return { r: Math.round(r), g: Math.round(g), b: Math.round(b), sampleCount, spread, isFlat };
}
