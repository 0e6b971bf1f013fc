import { BLANK_LABEL, type Palette } from '../colors/palette';
import { findNearestColor } from '../colors/rgb';
import { type Regions } from './regions';

/** Making a pixel transparent or opaque costs more than any change of its color. */
const OPACITY_CHANGE_COST = 4 * 255 ** 2;
const TIE_BREAKER_MULTIPLIER = 157;
const TIE_BREAKER_MASK = 255;

/** The area and the summed source color of each region, which merges accumulate. */
export class RegionColors {
  readonly areas: Int32Array;
  private readonly redSums: Int32Array;
  private readonly greenSums: Int32Array;
  private readonly blueSums: Int32Array;

  constructor(
    private readonly regions: Regions,
    private readonly palette: Palette,
  ) {
    this.areas = new Int32Array(regions.count);
    this.redSums = new Int32Array(regions.count);
    this.greenSums = new Int32Array(regions.count);
    this.blueSums = new Int32Array(regions.count);
  }

  /** The middle pixel of a run stands for all of its pixels. */
  addRuns(pixels: Int32Array, startRun: number, endRun: number): void {
    const { areas, redSums, greenSums, blueSums } = this;
    const { runRegions } = this.regions;
    const { starts } = this.regions.runs;
    for (let run = startRun; run < endRun; run++) {
      const region = runRegions[run] ?? 0;
      const start = starts[run] ?? 0;
      const length = (starts[run + 1] ?? 0) - start;
      const pixel = pixels[start + (length >> 1)] ?? 0;
      areas[region] = (areas[region] ?? 0) + length;
      redSums[region] = (redSums[region] ?? 0) + length * (pixel & 255);
      greenSums[region] = (greenSums[region] ?? 0) + length * ((pixel >> 8) & 255);
      blueSums[region] = (blueSums[region] ?? 0) + length * ((pixel >> 16) & 255);
    }
  }

  addRegion(source: number, target: number): void {
    const { areas, redSums, greenSums, blueSums } = this;
    areas[target] = (areas[target] ?? 0) + (areas[source] ?? 0);
    redSums[target] = (redSums[target] ?? 0) + (redSums[source] ?? 0);
    greenSums[target] = (greenSums[target] ?? 0) + (greenSums[source] ?? 0);
    blueSums[target] = (blueSums[target] ?? 0) + (blueSums[source] ?? 0);
  }

  /** Returns the label nearest to the region's mean color. In artwork a mean is a false color. */
  getBestLabel(region: number): number {
    const { colors, isArtwork } = this.palette;
    const label = this.regions.labels[region] ?? 0;
    if (isArtwork || label === BLANK_LABEL) return label;
    const area = this.areas[region] ?? 1;
    const r = (this.redSums[region] ?? 0) / area;
    const g = (this.greenSums[region] ?? 0) / area;
    const b = (this.blueSums[region] ?? 0) / area;
    return findNearestColor({ r, g, b }, colors, BLANK_LABEL + 1);
  }

  /** Returns how much the summed squared error grows when `region` is painted with `label`. */
  getRecolorCost(region: number, label: number): number {
    const { colors, isWhiteBlank } = this.palette;
    const area = this.areas[region] ?? 0;
    const ownLabel = this.regions.labels[region] ?? 0;
    const own = colors[ownLabel];
    const other = colors[label];
    if (!own || !other || own === other) return 0;
    // The regions of a regular pattern would otherwise all pass a cost limit together.
    const tieBreaker = (region * TIE_BREAKER_MULTIPLIER) & TIE_BREAKER_MASK;
    if (!isWhiteBlank && Math.min(label, ownLabel) === BLANK_LABEL) {
      return tieBreaker + area * OPACITY_CHANGE_COST;
    }
    return (
      tieBreaker +
      (own.r - other.r) * (2 * (this.redSums[region] ?? 0) - area * (own.r + other.r)) +
      (own.g - other.g) * (2 * (this.greenSums[region] ?? 0) - area * (own.g + other.g)) +
      (own.b - other.b) * (2 * (this.blueSums[region] ?? 0) - area * (own.b + other.b))
    );
  }
}
