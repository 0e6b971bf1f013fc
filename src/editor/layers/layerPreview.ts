import { type Design } from '../../document/design';
import { type DesignNode } from '../../document/node';
import { type Color } from '../../document/paint';
import { expandBounds, fitSize, type Bounds } from '../../geometry/bounds';
import { type Matrix } from '../../geometry/matrix';
import { encodePngDataUri, rasterizeDrawing } from '../../images/rasterImage';
import { buildGroupItem, buildLeafItem } from '../../render/buildDisplayList';
import { createGroupItem } from '../../render/displayItems';
import {
  type DisplayItem,
  type DisplayPaint,
  type GlyphRunItem,
  type GroupItem,
  type PathItem,
} from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';

const RASTER_SIZE_PX = { width: 84, height: 84 };
/** Drawing cost is counted in path points. Every item and glyph adds a fixed number of them. */
const ITEM_COST = 10;
const MAX_VECTOR_COST = 400;
const MAX_RASTER_COST = 12_000;

type LeafItem = Exclude<DisplayItem, GroupItem>;

export interface VectorDrawing {
  type: 'vector';
  /** A square in the space of the node's parent. `matrix` maps `paths` into that space. */
  viewBox: Bounds;
  matrix: Matrix;
  paths: readonly PathItem[];
}

interface LayerPreview {
  drawing: VectorDrawing | { type: 'raster'; uri: string };
  /** The colors that the drawing uses. Empty when it includes a photo. */
  colors: Color[];
}

const cache = new WeakMap<GroupItem, { resourceRevision: number; preview: LayerPreview | null }>();

/**
 * Returns simple artwork as paths, and photos, groups and detailed paths as a small PNG. Returns
 * null for text, which is illegible at that size, and for artwork too costly to draw in a scroll.
 */
export function getLayerPreview(
  design: Design,
  node: DesignNode,
  resources: RenderResources,
  resourceRevision: number,
): LayerPreview | null {
  if (node.type === 'text') return null;
  const item =
    node.type === 'group'
      ? buildGroupItem(design, node, resources)
      : buildLeafItem(node, resources);
  const cached = cache.get(item);
  if (cached?.resourceRevision === resourceRevision) return cached.preview;
  const preview = createPreview(item, resources);
  cache.set(item, { resourceRevision, preview });
  return preview;
}

function createPreview(
  { children, matrix }: GroupItem,
  resources: RenderResources,
): LayerPreview | null {
  // The node's own opacity, blend mode and shadow are left out, so that faint artwork is visible.
  const item = createGroupItem(children, { matrix });
  const leafItems = getLeafItems(item);
  const cost = leafItems.reduce((sum, leafItem) => sum + getDrawingCost(leafItem), 0);
  if (cost === 0 || cost > MAX_RASTER_COST) return null;

  const viewBox = fitSize({ width: 1, height: 1 }, expandBounds(item.bounds, 1), 'cover');
  const paintedItems = leafItems.filter((leafItem) => leafItem.type !== 'image');
  const colors =
    paintedItems.length < leafItems.length ? [] : [...new Set(paintedItems.flatMap(getItemColors))];
  if (cost <= MAX_VECTOR_COST && children.every((child) => child.type === 'path')) {
    return { colors, drawing: { type: 'vector', viewBox, matrix, paths: children } };
  }
  return { colors, drawing: { type: 'raster', uri: renderDataUri(item, viewBox, resources) } };
}

function renderDataUri(item: GroupItem, viewBox: Bounds, resources: RenderResources): string {
  return rasterizeDrawing(
    resources.skia,
    RASTER_SIZE_PX,
    (canvas) => {
      fitCanvas(canvas, viewBox, RASTER_SIZE_PX);
      drawItems(canvas, [item], resources);
    },
    encodePngDataUri,
  );
}

function getLeafItems(item: DisplayItem): LeafItem[] {
  return item.type === 'group' ? item.children.flatMap(getLeafItems) : [item];
}

function getDrawingCost(item: LeafItem): number {
  switch (item.type) {
    case 'path':
      return item.geometry.subpaths.reduce((sum, { points }) => sum + points.length, ITEM_COST);
    case 'glyphRun':
      return item.run.glyphs.length * ITEM_COST;
    case 'image':
      return ITEM_COST;
  }
}

function getItemColors(item: PathItem | GlyphRunItem): Color[] {
  const strokePaint = item.type === 'path' ? item.stroke?.paint : null;
  return [item.fill, strokePaint].flatMap(getPaintColors);
}

function getPaintColors(paint?: DisplayPaint | null): Color[] {
  if (!paint) return [];
  return paint.kind === 'solid' ? [paint.color] : paint.stops.map(({ color }) => color);
}
