import { getPage, type Design, type PageId } from '../../document/design';
import { type NodeId } from '../../document/node';
import { type Preview } from '../../document/preview';
import { getAncestors } from '../../document/tree';
import { type SkCanvas, type SkPicture } from '../../services/skia';
import { buildBackgroundItem, buildDisplayList, buildNodeItems } from '../buildDisplayList';
import { getPageItems } from '../displayList';
import { type RenderResources } from '../resources';
import { drawItems } from './drawItems';
import { PictureCache } from './PictureCache';
import { PreviewLayers } from './PreviewLayers';
import { type RasterRegion } from './rasterRegion';
import { recordPicture, UNLIMITED_BOUNDS } from './recordPicture';

interface PageState {
  design: Design;
  pageId: PageId;
  /** Pictures recorded at another revision may lack an image that has loaded since. */
  resourceRevision: number;
}

/** Draws the page of an open design repeatedly, and records only what changed between calls. */
export class ArtworkRenderer {
  private readonly committedCache: PictureCache;
  /** Separate, so that it can drop each frame's pictures while the committed ones stay. */
  private readonly editedCache: PictureCache;
  private cachedLayers: { dependencies: unknown[]; layers: PreviewLayers } | null = null;
  private cachedPage: { design: Design; pageId: PageId; picture: SkPicture } | null = null;
  private resourceRevision = 0;

  constructor(private readonly resources: RenderResources) {
    this.committedCache = new PictureCache(resources);
    this.editedCache = new PictureCache(resources);
  }

  /** Draws the committed page in page space, unclipped. */
  drawPage(canvas: SkCanvas, { design, pageId, resourceRevision }: PageState): void {
    this.applyResourceRevision(resourceRevision);
    this.disposePreviewPictures();
    canvas.drawPicture(this.getPagePicture(design, pageId));
  }

  /** After the first call of a gesture, the cost does not depend on the unedited nodes. */
  drawPreview(
    canvas: SkCanvas,
    state: PageState,
    preview: Preview,
    rasterRegion: RasterRegion | null,
  ): void {
    const { resources, editedCache } = this;
    const { design, pageId } = state;
    const { subdesign, matrix } = preview;
    this.applyResourceRevision(state.resourceRevision);
    const { background, rootLayerIds } = getPage(subdesign, pageId);
    const isBackgroundEdited = background !== getPage(design, pageId).background;
    const layers = this.getLayers(state, preview.nodeIds, isBackgroundEdited, rasterRegion);
    if (matrix) {
      layers.drawTransformed(canvas, matrix);
      return;
    }
    const drawEditedNodes = (nodeIds: readonly NodeId[]) => {
      const remainingIds = nodeIds.filter((nodeId) => subdesign.nodes[nodeId]);
      editedCache.drawSiblings(canvas, buildNodeItems(subdesign, remainingIds, resources));
    };
    const backgroundItem = isBackgroundEdited && buildBackgroundItem(background, subdesign);
    const addedIds = rootLayerIds.filter((nodeId) => !design.nodes[nodeId]);
    if (backgroundItem) drawItems(canvas, [backgroundItem], resources);
    layers.drawReplaced(canvas, drawEditedNodes);
    drawEditedNodes(addedIds);
    editedCache.disposeUnusedPictures();
  }

  /** Releases every Skia object. The renderer remains usable. */
  disposePictures(): void {
    this.disposePreviewPictures();
    this.committedCache.disposePictures();
    this.cachedPage?.picture.dispose();
    this.cachedPage = null;
  }

  private getPagePicture(design: Design, pageId: PageId): SkPicture {
    const { cachedPage, committedCache, resources } = this;
    if (cachedPage?.design === design && cachedPage.pageId === pageId) return cachedPage.picture;
    const items = getPageItems(buildDisplayList(design, pageId, resources));
    const picture = recordPicture(resources.skia, UNLIMITED_BOUNDS, (canvas) =>
      committedCache.drawSiblings(canvas, items),
    );
    committedCache.disposeUnusedPictures();
    cachedPage?.picture.dispose();
    this.cachedPage = { design, pageId, picture };
    return picture;
  }

  private getLayers(
    { design, pageId }: PageState,
    nodeIds: readonly NodeId[],
    isBackgroundEdited: boolean,
    rasterRegion: RasterRegion | null,
  ): PreviewLayers {
    const dependencies = [design, pageId, nodeIds, isBackgroundEdited, rasterRegion];
    if (this.cachedLayers?.dependencies.every((value, index) => value === dependencies[index])) {
      return this.cachedLayers.layers;
    }
    this.disposePreviewPictures();
    const displayList = buildDisplayList(design, pageId, this.resources);
    const items = isBackgroundEdited ? displayList.items : getPageItems(displayList);
    const ancestors = nodeIds.flatMap((nodeId) => getAncestors(design, nodeId));
    const layers = new PreviewLayers(items, isBackgroundEdited, {
      skia: this.resources.skia,
      pictureCache: this.committedCache,
      editedIds: new Set(nodeIds),
      ancestorIds: new Set(ancestors.map(({ id }) => id)),
      rasterRegion,
    });
    this.cachedLayers = { dependencies, layers };
    return layers;
  }

  private applyResourceRevision(resourceRevision: number): void {
    if (resourceRevision !== this.resourceRevision) this.disposePictures();
    this.resourceRevision = resourceRevision;
  }

  private disposePreviewPictures(): void {
    this.cachedLayers?.layers.dispose();
    this.cachedLayers = null;
    this.editedCache.disposePictures();
  }
}
