import { compareShallow, observable, reaction, runInAction } from 'mobx';

import { type PageId } from '../../document/design';
import { getSubtreeNodes } from '../../document/tree';
import { loadDisplayList } from '../../export/designSequence';
import { getSizeForLongestSide } from '../../export/raster/rasterSize';
import { ImageCache } from '../../images/ImageCache';
import { type ImageStore } from '../../images/ImageStore';
import { encodePngDataUri, rasterizeDrawing } from '../../images/rasterImage';
import { getPageItems } from '../../render/displayList';
import { drawItems } from '../../render/skia/drawItems';
import { type Clock } from '../../services/services';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { TaskQueue } from '../../storage/TaskQueue';
import { type Editor } from '../editor';

const LONGEST_SIDE_PX = 240;
/** Lets a burst of edits finish before the page is drawn again. */
const REDRAW_DELAY_MS = 300;

interface Thumbnail {
  /** The values that the image was drawn from. */
  sources: unknown[];
  uri: string;
}

/** Small images of the open design's pages. A page is drawn only while it is being watched. */
export class PageThumbnailStore {
  private readonly thumbnails = observable.map<PageId, Thumbnail>({}, { deep: false });
  private readonly renderQueue = new TaskQueue();

  constructor(
    private readonly editor: Editor,
    private readonly imageStore: Pick<ImageStore, 'readImage'>,
    private readonly clock: Clock,
  ) {}

  /** Returns the data URI of the page's latest image, or null before the first one. */
  getUri(pageId: PageId): string | null {
    return this.thumbnails.get(pageId)?.uri ?? null;
  }

  /** Keeps the page's image up to date. Returns the function that stops it. */
  watchPage(pageId: PageId): () => void {
    let isWatched = true;
    let cancelTimer: (() => void) | undefined;
    const queueUpdate = () => {
      const update = this.renderQueue.runTask(async () => {
        // Lets touches through between two pages.
        await yieldToEventLoop(this.clock);
        if (isWatched) await this.updateThumbnail(pageId);
      });
      // After a failure the previous image stays, and the next edit tries again.
      void Promise.allSettled([update]);
    };
    const stopReaction = reaction(
      () => this.getSources(pageId),
      () => {
        cancelTimer?.();
        cancelTimer = this.clock.startTimer(queueUpdate, REDRAW_DELAY_MS);
      },
      { equals: compareShallow },
    );
    queueUpdate();
    return () => {
      isWatched = false;
      cancelTimer?.();
      stopReaction();
    };
  }

  /** Returns null for a page that has been removed. */
  private getSources(pageId: PageId): unknown[] | null {
    const { design } = this.editor.document;
    const page = design.pages.find(({ id }) => id === pageId);
    if (!page) return null;
    const nodes = getSubtreeNodes(design, page.rootLayerIds);
    return [design.widthPx, design.heightPx, page.background, ...nodes];
  }

  private async updateThumbnail(pageId: PageId): Promise<void> {
    const sources = this.getSources(pageId);
    if (!sources || compareShallow(sources, this.thumbnails.get(pageId)?.sources)) return;
    const uri = await this.renderThumbnail(pageId);
    runInAction(() => this.thumbnails.set(pageId, { sources, uri }));
  }

  private async renderThumbnail(pageId: PageId): Promise<string> {
    const { document, selection, resources: canvasResources } = this.editor;
    const { design } = document;
    const sizePx = getSizeForLongestSide(design, LONGEST_SIDE_PX);
    // The canvas has decoded the current page's photos. Those of other pages are not kept.
    const imageSource = new ImageCache(canvasResources.skia, this.imageStore, 'thumbnail');
    const resources =
      pageId === selection.pageId ? canvasResources : { ...canvasResources, imageSource };
    try {
      const items = getPageItems(await loadDisplayList({ design, pageId }, resources));
      return rasterizeDrawing(
        resources.skia,
        sizePx,
        (canvas) => {
          canvas.scale(sizePx.width / design.widthPx, sizePx.height / design.heightPx);
          drawItems(canvas, items, resources);
        },
        encodePngDataUri,
      );
    } finally {
      imageSource.dispose();
    }
  }
}
