import { BLANK_COLOR, BLANK_LABEL, type Palette, type PaletteColor } from '../colors/palette';
import { processInChunks, type Task } from '../task';
import { findBorders, type Border } from './borders';
import { type Regions } from './regions';
import { RUNS_PER_CHUNK } from './runs';
import { findRoot, uniteSets } from './unionFind';

export const NO_SHAPE = -1;

/**
 * The shapes of one color. Layers form a tree, and a layer also fills the area of its descendants,
 * which are painted over it. The page therefore never shows between two colors.
 */
export interface Layer {
  /** The paint order. Layer 0 is blank. */
  index: number;
  /** The descendants are the layers after `index`, up to and including this one. */
  lastDescendantIndex: number;
  parent: Layer | null;
  color: PaletteColor;
  /** For each region, the id of this layer's connected shape that covers it, or `NO_SHAPE`. */
  shapeIds: Int32Array;
}

export interface LayerStack {
  layers: Layer[];
  regions: Regions;
  /** The index of the layer that is visible at each pixel. */
  pixelLayers: Uint8Array;
}

export function* stackLayers(
  regions: Regions,
  bitmapWidth: number,
  palette: Palette,
): Task<LayerStack> {
  const borders = yield* findBorders(regions, bitmapWidth);
  yield;
  const parentLabels = buildSpanningTree(regions, borders, palette);
  const layers: Layer[] = [];
  const labelLayers = new Uint8Array(palette.colors.length);

  function addLayer(label: number, parent: Layer | null): void {
    const index = layers.length;
    const color = palette.colors[label] ?? BLANK_COLOR;
    const layer = { index, lastDescendantIndex: index, parent, color, shapeIds: new Int32Array() };
    layers.push(layer);
    labelLayers[label] = index;
    for (const [childLabel, parentLabel] of parentLabels) {
      if (parentLabel === label) addLayer(childLabel, layer);
    }
    layer.lastDescendantIndex = layers.length - 1;
  }

  addLayer(BLANK_LABEL, null);
  const regionLayers = regions.labels
    .subarray(0, regions.count)
    .map((label) => labelLayers[label] ?? 0);
  for (const layer of layers.slice(1)) {
    layer.shapeIds = findShapeIds(layer, regionLayers, borders);
    yield;
  }
  return { layers, regions, pixelLayers: yield* paintRegions(regions, regionLayers) };
}

/**
 * Returns the parent of each label. The border between a parent and its child is traced once and
 * any other border more often, so the tree joins labels that share long borders. It also prefers
 * similar colors, because the parent shows through any gap between two fitted outlines.
 */
function buildSpanningTree(
  { labels }: Regions,
  borders: readonly Border[],
  { colors, squaredDistances }: Palette,
): Map<number, number> {
  const labelCount = colors.length;
  const links = Array.from({ length: labelCount ** 2 }, (_, index) => ({
    parent: Math.floor(index / labelCount),
    child: index % labelCount,
    lengthPx: 0,
  }));
  for (const { firstRegion, secondRegion, lengthPx } of borders) {
    const firstLabel = labels[firstRegion] ?? 0;
    const secondLabel = labels[secondRegion] ?? 0;
    const link = links[firstLabel * labelCount + secondLabel];
    const reverseLink = links[secondLabel * labelCount + firstLabel];
    if (link && reverseLink) reverseLink.lengthPx = link.lengthPx += lengthPx;
  }
  const getAffinity = ({ parent, child, lengthPx }: (typeof links)[number]) =>
    parent === BLANK_LABEL
      ? lengthPx
      : lengthPx / Math.sqrt(1 + (squaredDistances[parent]?.[child] ?? 0));
  links.sort((first, second) => getAffinity(second) - getAffinity(first));

  const parentLabels = new Map<number, number>();
  // The blank label gets a single child, whose layer then lies beneath every other color.
  const canBeParent = (label: number) =>
    parentLabels.size === 0 ? label === BLANK_LABEL : parentLabels.has(label);
  const canBeChild = (label: number) => label !== BLANK_LABEL && !parentLabels.has(label);
  for (;;) {
    const link = links.find(({ parent, child }) => canBeParent(parent) && canBeChild(child));
    if (!link) return parentLabels;
    parentLabels.set(link.child, link.parent);
  }
}

/** Groups the layer's regions into connected shapes, without those that descendants hide fully. */
function findShapeIds(
  { index, lastDescendantIndex }: Layer,
  regionLayers: Uint8Array,
  borders: readonly Border[],
): Int32Array {
  const isCovered = regionLayers.map((layer) =>
    layer >= index && layer <= lastDescendantIndex ? 1 : 0,
  );
  const parents = new Int32Array(regionLayers.length).map((_, region) => region);
  borders.forEach(({ firstRegion, secondRegion }) => {
    if (
      isCovered[firstRegion] &&
      isCovered[secondRegion] &&
      parents[firstRegion] !== parents[secondRegion]
    ) {
      uniteSets(parents, firstRegion, secondRegion);
    }
  });
  const roots = parents.map((_, region) =>
    isCovered[region] ? findRoot(parents, region) : NO_SHAPE,
  );
  const visibleRoots = new Set(roots.filter((_, region) => regionLayers[region] === index));
  return roots.map((root) => (visibleRoots.has(root) ? root : NO_SHAPE));
}

function* paintRegions({ runs, runRegions }: Regions, regionLayers: Uint8Array): Task<Uint8Array> {
  const { starts, count } = runs;
  const pixelLayers = new Uint8Array(starts[count] ?? 0);
  yield* processInChunks(count, RUNS_PER_CHUNK, (startRun, endRun) => {
    for (let run = startRun; run < endRun; run++) {
      pixelLayers.fill(regionLayers[runRegions[run] ?? 0] ?? 0, starts[run], starts[run + 1]);
    }
  });
  return pixelLayers;
}
