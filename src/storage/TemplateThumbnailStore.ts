import { createDesignFromTemplate, type Template } from '../catalog/templates/template';
import { getScaledSize } from '../export/raster/rasterSize';
import { type ImageStore } from '../images/imageStore';
import { type AppPath, type Services } from '../services/services';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import { type TextEngine } from '../text/textLayout';
import { renderFirstPage } from './renderFirstPage';
import { TaskQueue } from './TaskQueue';

/** A gallery column of 180 pt on a 3× screen. */
const THUMBNAIL_WIDTH_PX = 540;
const JPEG_QUALITY = 90;

interface Dependencies {
  services: Pick<Services, 'skia' | 'fileSystem' | 'codec' | 'clock'>;
  textEngine: TextEngine;
  imageStore: ImageStore;
}

/** Renders each template once, into a cache file that is named after the template's content. */
export class TemplateThumbnailStore {
  private readonly renderQueue = new TaskQueue();
  private readonly paths = new Map<Template, AppPath>();
  private readonly uris = new Map<Template, string>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the URI from an earlier `loadUri`, so that a card can show it in its first frame. */
  getLoadedUri(template: Template): string | undefined {
    return this.uris.get(template);
  }

  /** Rejects without rendering when `signal` aborts while the request is queued. */
  async loadUri(template: Template, signal?: AbortSignal): Promise<string> {
    const { fileSystem } = this.dependencies.services;
    const path =
      this.paths.get(template) ??
      (await this.runQueuedTask(signal, () => this.computePath(template)));
    this.paths.set(template, path);
    if (!(await fileSystem.hasFile(path))) {
      await this.runQueuedTask(signal, () => this.writeThumbnail(template, path));
    }
    const uri = await fileSystem.getFileUri(path);
    this.uris.set(template, uri);
    return uri;
  }

  /** Runs tasks one at a time, each in its own turn of the event loop, so that taps get through. */
  private runQueuedTask<Result>(signal: AbortSignal | undefined, task: () => Promise<Result>) {
    return this.renderQueue.runTask(async () => {
      await yieldToEventLoop(this.dependencies.services.clock);
      if (signal?.aborted) throw new Error('signal is aborted');
      return task();
    });
  }

  private async computePath(template: Template): Promise<AppPath> {
    const { sizePreset, background } = template;
    const content = [THUMBNAIL_WIDTH_PX, sizePreset, background, template.createNodes()];
    const bytes = new TextEncoder().encode(JSON.stringify(content));
    return `${getDirectory(template)}/${await this.dependencies.services.codec.computeSha256(bytes)}.jpg`;
  }

  private async writeThumbnail(template: Template, path: AppPath): Promise<void> {
    const { fileSystem } = this.dependencies.services;
    // An earlier request may have written it while this one waited.
    if (await fileSystem.hasFile(path)) return;
    const directory = getDirectory(template);
    for (const staleFileName of await fileSystem.listFileNames(directory)) {
      await fileSystem.deleteFile(`${directory}/${staleFileName}`);
    }
    await fileSystem.writeFile(path, await renderTemplateThumbnail(template, this.dependencies));
  }
}

/** Returns a JPG of the template at the width of a gallery column. */
export async function renderTemplateThumbnail(
  template: Template,
  dependencies: Dependencies,
): Promise<Uint8Array> {
  let idCount = 0;
  const context = {
    generateId: () => `id-${idCount++}`,
    now: dependencies.services.clock.getNow(),
  };
  const design = createDesignFromTemplate(template, context);
  const sizePx = getScaledSize(design, THUMBNAIL_WIDTH_PX / design.widthPx);
  return renderFirstPage(design, { format: 'jpg', quality: JPEG_QUALITY, sizePx }, dependencies);
}

function getDirectory(template: Template): AppPath {
  return `cache/templates/${template.id}`;
}
