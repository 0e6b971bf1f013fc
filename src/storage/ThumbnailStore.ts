import { type DesignId } from '../document/design';
import { getSizeForLongestSide } from '../export/raster/rasterSize';
import { type ImageStore } from '../images/ImageStore';
import { type AppPath, type Services } from '../services/services';
import { type TextEngine } from '../text/textLayout';
import { type DesignRepository } from './database/DesignRepository';
import { THUMBNAIL_DIRECTORY, type DesignSummary } from './designSummary';
import { renderFirstPage } from './renderFirstPage';
import { TaskQueue } from './TaskQueue';

const THUMBNAIL_LONGEST_SIDE_PX = 512;

interface Dependencies {
  services: Pick<Services, 'skia' | 'fileSystem'>;
  repository: DesignRepository;
  textEngine: TextEngine;
  imageStore: ImageStore;
}

/** Images of each design's first page. They are rendered on request, so no save waits for one. */
export class ThumbnailStore {
  /** Keeps one design and its photos in memory at a time. */
  private readonly renderQueue = new TaskQueue();

  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects without rendering when `signal` aborts while the request is queued. */
  async loadUri({ id, thumbnailPath }: DesignSummary, signal?: AbortSignal): Promise<string> {
    const { fileSystem } = this.dependencies.services;
    if (!(await fileSystem.hasFile(thumbnailPath))) {
      await this.renderQueue.runTask(async () => {
        if (signal?.aborted) throw new Error('signal is aborted');
        // An earlier request may have written it while this one waited.
        if (await fileSystem.hasFile(thumbnailPath)) return;
        await fileSystem.writeFile(thumbnailPath, await this.renderThumbnail(id));
      });
    }
    return fileSystem.getFileUri(thumbnailPath);
  }

  /** `getSummaries` is called after the listing, so that it includes every file that is in use. */
  async deleteUnreferencedFiles(getSummaries: () => readonly DesignSummary[]): Promise<void> {
    const { fileSystem } = this.dependencies.services;
    const fileNames = await fileSystem.listFileNames(THUMBNAIL_DIRECTORY);
    const referencedPaths = new Set(getSummaries().map(({ thumbnailPath }) => thumbnailPath));
    for (const fileName of fileNames) {
      const path: AppPath = `${THUMBNAIL_DIRECTORY}/${fileName}`;
      if (!referencedPaths.has(path)) await fileSystem.deleteFile(path);
    }
  }

  private async renderThumbnail(designId: DesignId): Promise<Uint8Array> {
    const design = await this.dependencies.repository.loadDesign(designId);
    const sizePx = getSizeForLongestSide(design, THUMBNAIL_LONGEST_SIDE_PX);
    return renderFirstPage(design, { format: 'png', sizePx }, this.dependencies);
  }
}
