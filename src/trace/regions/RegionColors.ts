import { BLANK_COLOR, BLANK_LABEL, type Palette } from '../colors/palette';
import { findNearestColor, getSquaredDistance, type Rgb } from '../colors/rgb';
import { type Regions } from './regions';

/** Making a pixel transparent or opaque costs more than any change of its color. */
const OPACITY_CHANGE_COST = 16 * 255 ** 2;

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

  /** Returns the label nearest to the region's mean color. Flat colors are never mixed. */
  getBestLabel(region: number): number {
    const { colors, isFlat } = this.palette;
    const label = this.regions.labels[region] ?? 0;
    if (isFlat || label === BLANK_LABEL) return label;
    return findNearestColor(this.getMeanColor(region), colors, BLANK_LABEL + 1);
  }

  /** Returns how much the summed squared error grows when `source` joins the larger `target`. */
  getMergeCost(source: number, target: number): number {
    const { labels } = this.regions;
    const keepsLabel =
      this.palette.isFlat || labels[source] === BLANK_LABEL || labels[target] === BLANK_LABEL;
    return keepsLabel ? this.getRecolorCost(source, target) : this.getMixCost(source, target);
  }

  /** Ward's criterion: the cost of painting both regions with their common mean color. */
  private getMixCost(source: number, target: number): number {
    const { areas, redSums, greenSums, blueSums } = this;
    const sourceArea = areas[source] ?? 1;
    const targetArea = areas[target] ?? 1;
    const r = (redSums[source] ?? 0) / sourceArea - (redSums[target] ?? 0) / targetArea;
    const g = (greenSums[source] ?? 0) / sourceArea - (greenSums[target] ?? 0) / targetArea;
    const b = (blueSums[source] ?? 0) / sourceArea - (blueSums[target] ?? 0) / targetArea;
    return ((r * r + g * g + b * b) * sourceArea * targetArea) / (sourceArea + targetArea);
  }

  /** The cost of painting `source` with the palette color of `target`. */
  private getRecolorCost(source: number, target: number): number {
    const { colors, isWhiteBlank } = this.palette;
    const area = this.areas[source] ?? 0;
    const sourceColor = colors[this.regions.labels[source] ?? 0] ?? BLANK_COLOR;
    const targetColor = colors[this.regions.labels[target] ?? 0] ?? BLANK_COLOR;
    const changesOpacity = (sourceColor === BLANK_COLOR) !== (targetColor === BLANK_COLOR);
    if (changesOpacity && !isWhiteBlank) return area * OPACITY_CHANGE_COST;
    const mean = this.getMeanColor(source);
    return area * (getSquaredDistance(mean, targetColor) - getSquaredDistance(mean, sourceColor));
  }

  private getMeanColor(region: number): Rgb {
    const area = this.areas[region] ?? 1;
    return {
      r: (this.redSums[region] ?? 0) / area,
      g: (this.greenSums[region] ?? 0) / area,
      b: (this.blueSums[region] ?? 0) / area,
    };
  }
}
