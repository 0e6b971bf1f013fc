import { PADDING_PX, type Bitmap } from '../bitmap';
import { type Task } from '../task';
import { getBrightness, unpackPixel, type Rgb } from './rgb';

export const CELL_SIZE_PX = 16;

const SAMPLE_SPACING_PX = 4;
const CELLS_PER_CHUNK = 256;
/** Brightness is the sum of the three channels. */
const MIN_PAPER_BRIGHTNESS = 300;
const PURE_WHITE_BRIGHTNESS = 750;
/** The weakest channel of paper under tinted light, relative to its strongest. */
const MIN_PAPER_CHANNEL_RATIO = 0.65;
/** Shadows darken gradually and keep their hue. A larger step between cells is drawn content. */
const MIN_NEIGHBOR_BRIGHTNESS_RATIO = 0.72;
const MIN_SHADOW_BRIGHTNESS_RATIO = 0.3;
const MAX_CHROMATICITY_DISTANCE = 0.07;
/** A sample with this share of its cell's greatest brightness has the cell's color. */
const MIN_GRAIN_BRIGHTNESS_RATIO = 0.85;
const MIN_PAPER_COVERAGE = 0.5;
/** The brightest cells may be glare, so the search for paper starts at this quantile. */
const SEED_QUANTILE = 0.8;

/** The paper's color in each cell, indexed by column and then by row. */
export type PaperGrid = Rgb[][];

interface Cell {
  column: number;
  row: number;
  /** Of the brightest sample. */
  color: Rgb;
  brightness: number;
  /** The share of the samples that have the cell's color. */
  coverage: number;
}

/** Returns null unless most of the image is light, nearly neutral, and not pure white already. */
export function* findPaper(bitmap: Bitmap): Task<PaperGrid | null> {
  const grid = yield* sampleCells(bitmap);
  const cells = grid.flat();
  const sortedBrightness = Int32Array.from(cells, ({ brightness }) => brightness).sort();
  const seedBrightness = sortedBrightness[Math.floor(SEED_QUANTILE * cells.length)];
  const seed = cells.find(({ brightness }) => brightness === seedBrightness);
  if (!seed || !hasPaperColor(seed)) return null;

  const paperCells = new Set([seed]);
  yield* growCellSet(grid, paperCells, (cell, neighbor) => isSamePaper(cell, neighbor, seed));
  if (!isPhotographedPaper([...paperCells], cells.length)) return null;

  // A cell that the drawing covers takes the color of the nearest paper.
  yield* growCellSet(grid, paperCells, (cell, neighbor) => {
    neighbor.color = cell.color;
    return true;
  });
  return grid.map((columnCells) => columnCells.map(({ color }) => color));
}

function* sampleCells(bitmap: Bitmap): Task<Cell[][]> {
  const grid: Cell[][] = [];
  const rowCount = Math.ceil((bitmap.height - 2 * PADDING_PX) / CELL_SIZE_PX);
  for (let column = 0; column * CELL_SIZE_PX < bitmap.width - 2 * PADDING_PX; column++) {
    grid.push(Array.from({ length: rowCount }, (_, row) => sampleCell(bitmap, column, row)));
    yield;
  }
  return grid;
}

function sampleCell({ pixels, width, height }: Bitmap, column: number, row: number): Cell {
  const right = Math.min(width - PADDING_PX, (column + 1) * CELL_SIZE_PX);
  const bottom = Math.min(height - PADDING_PX, (row + 1) * CELL_SIZE_PX);
  const samples: number[] = [];
  let brightestPixel = 0;
  let brightness = 0;
  for (let y = row * CELL_SIZE_PX + PADDING_PX; y < bottom; y += SAMPLE_SPACING_PX) {
    for (let x = column * CELL_SIZE_PX + PADDING_PX; x < right; x += SAMPLE_SPACING_PX) {
      const pixel = pixels[y * width + x] ?? 0;
      const sample = pixel < 0 ? getBrightness(pixel) : 0;
      samples.push(sample);
      if (sample <= brightness) continue;
      brightness = sample;
      brightestPixel = pixel;
    }
  }
  const matches = samples.filter((sample) => sample >= MIN_GRAIN_BRIGHTNESS_RATIO * brightness);
  const coverage = matches.length / samples.length;
  return { column, row, color: unpackPixel(brightestPixel), brightness, coverage };
}

/** Adds to `cells`, breadth first, every neighbor for which `visitNeighbor` returns true. */
function* growCellSet(
  grid: readonly Cell[][],
  cells: Set<Cell>,
  visitNeighbor: (cell: Cell, neighbor: Cell) => boolean,
): Task<void> {
  let visitCount = 0;
  for (const cell of cells) {
    const { column, row } = cell;
    const neighbors = [
      grid[column - 1]?.[row],
      grid[column + 1]?.[row],
      grid[column]?.[row - 1],
      grid[column]?.[row + 1],
    ];
    for (const neighbor of neighbors) {
      if (neighbor && !cells.has(neighbor) && visitNeighbor(cell, neighbor)) cells.add(neighbor);
    }
    if (++visitCount % CELLS_PER_CHUNK === 0) yield;
  }
}

function hasPaperColor({ color: { r, g, b }, brightness }: Cell): boolean {
  const isNeutral = Math.min(r, g, b) >= MIN_PAPER_CHANNEL_RATIO * Math.max(r, g, b);
  return isNeutral && brightness >= MIN_PAPER_BRIGHTNESS;
}

function isSamePaper(cell: Cell, { color, brightness }: Cell, seed: Cell): boolean {
  const chromaticityDistance = Math.hypot(
    color.r / brightness - seed.color.r / seed.brightness,
    color.b / brightness - seed.color.b / seed.brightness,
  );
  return (
    brightness >= MIN_NEIGHBOR_BRIGHTNESS_RATIO * cell.brightness &&
    brightness >= MIN_SHADOW_BRIGHTNESS_RATIO * seed.brightness &&
    chromaticityDistance <= MAX_CHROMATICITY_DISTANCE
  );
}

/** A pure white background is digital artwork, whose pale fills are content and not shadows. */
function isPhotographedPaper(paperCells: readonly Cell[], cellCount: number): boolean {
  const paperArea = paperCells.reduce((sum, { coverage }) => sum + coverage, 0);
  const whiteCells = paperCells.filter(({ brightness }) => brightness >= PURE_WHITE_BRIGHTNESS);
  return paperArea >= MIN_PAPER_COVERAGE * cellCount && whiteCells.length < paperCells.length / 3;
}
