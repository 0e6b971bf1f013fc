import { type NodeId } from '../../document/node';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  type Matrix,
} from '../../geometry/matrix';
import { type SkCanvas, type Skia, type SkPicture } from '../../services/skia';
import { isIsolatedGroup, type DisplayItem, type GroupItem } from '../displayList';
import { drawInGroup } from './drawItems';
import { countDraws, type PictureCache } from './PictureCache';
import { drawRasterized, type RasterRegion } from './rasterRegion';
import { recordPicture, UNLIMITED_BOUNDS } from './recordPicture';
import { convertToSkiaMatrix } from './skiaPath';

/** Fewer draws than this replay within a frame, so rasterizing them would only delay the gesture. */
const MIN_RASTERIZED_DRAW_COUNT = 300;
/** Each image is as large as the viewport. */
const MAX_IMAGE_COUNT = 4;

type Layer =
  | { kind: 'unchanged'; picture: SkPicture }
  | { kind: 'edited'; picture: SkPicture; nodeIds: NodeId[]; parentMatrix: Matrix }
  /** A group that contains edited nodes. */
  | { kind: 'ancestor'; item: GroupItem; layers: Layer[] };

interface LayerOptions {
  skia: Skia;
  pictureCache: PictureCache;
  editedIds: ReadonlySet<NodeId | null>;
  ancestorIds: ReadonlySet<NodeId | null>;
  /** Null keeps every layer as vectors. */
  rasterRegion: RasterRegion | null;
}

/** A page split, for one gesture, into the edited nodes and the unchanged layers around them. */
export class PreviewLayers {
  private readonly pictures: SkPicture[] = [];
  private readonly layers: Layer[];
  private imageCount = 0;

  /** `hasBackdrop` tells whether anything is drawn beneath `items`. */
  constructor(
    items: readonly GroupItem[],
    hasBackdrop: boolean,
    private readonly options: LayerOptions,
  ) {
    this.layers = this.createLayers(items, IDENTITY_MATRIX, hasBackdrop);
  }

  /** Draws the page with a page-space `matrix` applied to the edited nodes. */
  drawTransformed(canvas: SkCanvas, matrix: Matrix): void {
    this.drawLayers(canvas, this.layers, ({ picture, parentMatrix }) => {
      const localToPage = multiplyMatrices(matrix, parentMatrix);
      canvas.save();
      canvas.concat(convertToSkiaMatrix(multiplyMatrices(invertMatrix(parentMatrix), localToPage)));
      canvas.drawPicture(picture);
      canvas.restore();
    });
  }

  /** Draws the page, and lets `drawNodes` draw each run of edited siblings in their parent's space. */
  drawReplaced(canvas: SkCanvas, drawNodes: (nodeIds: readonly NodeId[]) => void): void {
    this.drawLayers(canvas, this.layers, ({ nodeIds }) => drawNodes(nodeIds));
  }

  dispose(): void {
    for (const picture of this.pictures) picture.dispose();
  }

  private drawLayers(
    canvas: SkCanvas,
    layers: readonly Layer[],
    drawEditedLayer: (layer: Extract<Layer, { kind: 'edited' }>) => void,
  ): void {
    for (const layer of layers) {
      switch (layer.kind) {
        case 'unchanged':
          canvas.drawPicture(layer.picture);
          break;
        case 'edited':
          drawEditedLayer(layer);
          break;
        case 'ancestor':
          drawInGroup(canvas, layer.item, this.options.skia, () =>
            this.drawLayers(canvas, layer.layers, drawEditedLayer),
          );
          break;
      }
    }
  }

  private createLayers(
    siblings: readonly GroupItem[],
    parentMatrix: Matrix,
    hasBackdrop: boolean,
  ): Layer[] {
    return this.splitByKind(siblings).flatMap(({ kind, items }, index): Layer | Layer[] => {
      switch (kind) {
        case 'unchanged': {
          // An image cannot blend item by item with what lies beneath it.
          const canRasterize = (index === 0 && !hasBackdrop) || !items.some(blendsWithBackdrop);
          return { kind, picture: this.recordItems(items, parentMatrix, canRasterize) };
        }
        case 'edited': {
          const picture = this.recordItems(items, parentMatrix, false);
          return {
            kind,
            picture,
            parentMatrix,
            nodeIds: items.flatMap((item) => item.nodeId ?? []),
          };
        }
        case 'ancestor':
          return items.map((item) => this.createAncestorLayer(item, parentMatrix));
      }
    });
  }

  private createAncestorLayer(item: GroupItem, parentMatrix: Matrix): Layer {
    const children = item.children.filter((child) => child.type === 'group');
    return {
      kind: 'ancestor',
      // An edited child may leave the group's bounds, which would clip an isolated group.
      item: { ...item, localBounds: UNLIMITED_BOUNDS },
      layers: this.createLayers(children, multiplyMatrices(parentMatrix, item.matrix), true),
    };
  }

  /** Splits `siblings` into runs of consecutive items that belong to the same kind of layer. */
  private splitByKind(siblings: readonly GroupItem[]) {
    const runs: { kind: Layer['kind']; items: GroupItem[] }[] = [];
    for (const item of siblings) {
      const kind = this.getLayerKind(item);
      const lastRun = runs[runs.length - 1];
      if (lastRun?.kind === kind) lastRun.items.push(item);
      else runs.push({ kind, items: [item] });
    }
    return runs;
  }

  private getLayerKind({ nodeId }: GroupItem): Layer['kind'] {
    if (this.options.editedIds.has(nodeId)) return 'edited';
    return this.options.ancestorIds.has(nodeId) ? 'ancestor' : 'unchanged';
  }

  private recordItems(items: GroupItem[], parentMatrix: Matrix, canRasterize: boolean): SkPicture {
    const { skia, pictureCache, rasterRegion } = this.options;
    const drawVectors = (canvas: SkCanvas) => pictureCache.drawSiblings(canvas, items);
    const isRasterized =
      canRasterize &&
      rasterRegion !== null &&
      this.imageCount < MAX_IMAGE_COUNT &&
      countDraws(items) >= MIN_RASTERIZED_DRAW_COUNT;
    if (isRasterized) this.imageCount += 1;
    const picture = recordPicture(skia, UNLIMITED_BOUNDS, (canvas) => {
      if (isRasterized) drawRasterized(canvas, skia, rasterRegion, parentMatrix, drawVectors);
      else drawVectors(canvas);
    });
    this.pictures.push(picture);
    return picture;
  }
}

function blendsWithBackdrop(item: DisplayItem): boolean {
  if (item.type !== 'group') return false;
  if (isIsolatedGroup(item)) return item.blendMode !== 'normal';
  return item.children.some(blendsWithBackdrop);
}
