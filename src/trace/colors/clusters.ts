import { processInChunks, type Task } from '../task';
import { MIN_COLOR_SAMPLE_COUNT, type ColorBin } from './histogram';
import { findNearestColor, getSquaredDistance, type Rgb } from './rgb';

const REFINEMENT_COUNT = 5;
const BINS_PER_CHUNK = 1000;
/** Closer colors look the same, and the border between them would only trace noise. */
const MIN_COLOR_DISTANCE = 12;
/** The least that one more color must take off the mean squared error of the image. */
const MIN_ERROR_REDUCTION = 4;
/** Two colors are shades of one hue when they are this close, not counting brightness. */
const MAX_SHADE_CHROMA_DISTANCE = 40;
/** Two shades must differ by this many times the brightness step between neighboring pixels. */
const MIN_SHADE_WIDTH_PX = 2.1;
/** A palette grows to this many colors even if their shades are thin. */
const MIN_SHADE_COUNT = 3;

/** Similar histogram bins and their mean color. */
export interface Cluster extends Rgb {
  sampleCount: number;
  bins: ColorBin[];
  /** The sum over all samples of the squared distance to the mean. */
  squaredError: number;
  widestChannel: keyof Rgb;
  /** The mean brightness step between neighboring pixels. */
  meanGradient: number;
}

/** Splits the cluster with the largest error until there are `maxCount` or no split is visible. */
export function* splitClusters(
  bins: ColorBin[],
  maxCount: number,
  isFlat: boolean,
): Task<Cluster[]> {
  const finalClusters: Cluster[] = [];
  const openClusters = bins.length > 0 ? [createCluster(bins)] : [];
  const minErrorReduction = MIN_ERROR_REDUCTION * (openClusters[0]?.sampleCount ?? 0);
  while (finalClusters.length + openClusters.length < maxCount) {
    yield;
    const allowsThinShades = isFlat || finalClusters.length + openClusters.length < MIN_SHADE_COUNT;
    const cluster = openClusters.sort((a, b) => a.squaredError - b.squaredError).pop();
    if (!cluster) break;
    const halves = splitCluster(cluster, minErrorReduction);
    if (halves && (allowsThinShades || !areThinShades(cluster, halves)))
      openClusters.push(...halves);
    else finalClusters.push(cluster);
  }
  return [...finalClusters, ...openClusters];
}

/** Runs k-means. Bins that are nearest to one of `fixedColors` belong to no cluster. */
export function* refineClusters(
  initialClusters: Cluster[],
  bins: readonly ColorBin[],
  fixedColors: readonly Rgb[],
): Task<Cluster[]> {
  let clusters = initialClusters;
  for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration++) {
    const centers = [...clusters, ...fixedColors];
    const binGroups = clusters.map((): ColorBin[] => []);
    yield* processInChunks(bins.length, BINS_PER_CHUNK, (startIndex, endIndex) => {
      for (const bin of bins.slice(startIndex, endIndex)) {
        binGroups[findNearestColor(bin, centers)]?.push(bin);
      }
    });
    clusters = binGroups.filter((group) => group.length > 0).map(createCluster);
  }
  return clusters;
}

function splitCluster(cluster: Cluster, minErrorReduction: number): [Cluster, Cluster] | null {
  const channel = cluster.widestChannel;
  const lower = createCluster(cluster.bins.filter((bin) => bin[channel] <= cluster[channel]));
  const upper = createCluster(cluster.bins.filter((bin) => bin[channel] > cluster[channel]));
  if (Math.min(lower.sampleCount, upper.sampleCount) < MIN_COLOR_SAMPLE_COUNT) return null;
  if (cluster.squaredError - lower.squaredError - upper.squaredError < minErrorReduction)
    return null;
  return getSquaredDistance(lower, upper) < MIN_COLOR_DISTANCE ** 2 ? null : [lower, upper];
}

/** Shades that are close along a steep edge, such as that of an ink line, trace as ragged bands. */
function areThinShades(cluster: Cluster, [lower, upper]: [Cluster, Cluster]): boolean {
  const gradient = Math.max(lower.meanGradient, upper.meanGradient);
  return getBrightnessStep(lower, upper) < MIN_SHADE_WIDTH_PX * gradient && hasOneHue(cluster);
}

function hasOneHue(cluster: Cluster): boolean {
  const otherHueBins = cluster.bins.filter((bin) => {
    const squaredChromaDistance =
      getSquaredDistance(bin, cluster) - getBrightnessStep(bin, cluster) ** 2 / 3;
    return squaredChromaDistance > MAX_SHADE_CHROMA_DISTANCE ** 2;
  });
  return otherHueBins.reduce((sum, bin) => sum + bin.sampleCount, 0) < MIN_COLOR_SAMPLE_COUNT;
}

function getBrightnessStep(first: Rgb, second: Rgb): number {
  return Math.abs(first.r + first.g + first.b - second.r - second.g - second.b);
}

function createCluster(bins: ColorBin[]): Cluster {
  const sums = { r: 0, g: 0, b: 0 };
  const squareSums = { r: 0, g: 0, b: 0 };
  let sampleCount = 0;
  let totalGradient = 0;
  for (const { r, g, b, sampleCount: weight, gradientSum } of bins) {
    sampleCount += weight;
    totalGradient += gradientSum;
    sums.r += weight * r;
    sums.g += weight * g;
    sums.b += weight * b;
    squareSums.r += weight * r * r;
    squareSums.g += weight * g * g;
    squareSums.b += weight * b * b;
  }
  const getError = (channel: keyof Rgb) => squareSums[channel] - sums[channel] ** 2 / sampleCount;
  const widerChannel = getError('r') > getError('g') ? 'r' : 'g';
  return {
    r: sums.r / sampleCount,
    g: sums.g / sampleCount,
    b: sums.b / sampleCount,
    sampleCount,
    bins,
    meanGradient: totalGradient / sampleCount,
    squaredError: Math.max(0, getError('r') + getError('g') + getError('b')),
    widestChannel: getError('b') > getError(widerChannel) ? 'b' : widerChannel,
  };
}
