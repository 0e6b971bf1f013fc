import { dequal } from 'dequal/lite';
import { action, makeObservable, observableRef } from 'mobx';

import { designNameSchema, type Design, type DesignId } from '../document/design';
import { EMPTY_HISTORY, trimHistory } from '../document/history';
import { type MergeList } from '../document/mergeList';
import { type ImageId } from '../document/photo';
import { InvalidDesignError, parseDesign } from '../document/validation';
import { type ImageStore } from '../images/ImageStore';
import { type ExternalFile, type Services } from '../services/services';
import { createCopyName } from './copyName';
import { type DesignRepository } from './database/DesignRepository';
import { readDesignFile } from './designFile/readDesignFile';
import { hasSameContent, type DesignState } from './designState';
import { sortNewestFirst, type DesignSummary } from './designSummary';
import { DesignNotFoundError } from './errors';
import { UNDO_LIMIT_OPTIONS } from './records/settings';
import { TaskQueue } from './TaskQueue';
import { type ThumbnailStore } from './ThumbnailStore';

interface Dependencies {
  services: Pick<Services, 'clock' | 'generateId' | 'codec' | 'skia'>;
  repository: DesignRepository;
  thumbnails: ThumbnailStore;
  imageStore: ImageStore;
  /** Whether something outside the database may refer to the image. */
  isImageRetained(imageId: ImageId): boolean;
}

/** The user's designs, as Home lists and changes them. */
export class DesignLibrary {
  /** Newest first. */
  summaries: readonly DesignSummary[] = [];
  /** Keeps a cleanup from deleting the images of an import whose rows are not yet written. */
  private readonly imageQueue = new TaskQueue();

  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'setSummaries'>(this, { summaries: observableRef, setSummaries: action });
  }

  async loadSummaries(): Promise<void> {
    this.setSummaries(await this.dependencies.repository.loadSummaries());
  }

  /** Reads one summary again, after its design has changed in the database. */
  async refreshSummary(designId: DesignId): Promise<void> {
    const summary = await this.dependencies.repository.loadSummary(designId);
    const listedSummary = this.summaries.find(({ id }) => id === designId);
    if (dequal(summary, listedSummary)) return;
    const otherSummaries = this.summaries.filter(({ id }) => id !== designId);
    this.setSummaries(summary ? [summary, ...otherSummaries] : otherSummaries);
  }

  loadDesign(designId: DesignId): Promise<DesignState> {
    return this.dependencies.repository.loadState(designId);
  }

  /** Renders a missing thumbnail. Resolves to null when that fails or `signal` aborts. */
  loadThumbnailUri(summary: DesignSummary, signal?: AbortSignal): Promise<string | null> {
    return this.dependencies.thumbnails.loadUri(summary, signal).catch(() => null);
  }

  async createDesign(design: Design, mergeList: MergeList | null = null): Promise<void> {
    await this.insertState({ design: parseDesign(design), history: EMPTY_HISTORY, mergeList });
  }

  /** Stores `design` under a new id and name, with no history. */
  createCopy(design: Design, mergeList: MergeList | null): Promise<DesignId> {
    return this.insertCopy({ design: parseDesign(design), history: EMPTY_HISTORY, mergeList });
  }

  async renameDesign(designId: DesignId, name: string): Promise<void> {
    const { repository } = this.dependencies;
    await repository.renameDesign(designId, designNameSchema.parse(name), this.getTimestamp());
    await this.refreshSummary(designId);
  }

  /** The copy starts with no history. */
  async duplicateDesign(designId: DesignId): Promise<DesignId> {
    return this.insertCopy({ ...(await this.loadDesign(designId)), history: EMPTY_HISTORY });
  }

  async deleteDesign(designId: DesignId): Promise<void> {
    await this.dependencies.repository.deleteDesign(designId);
    await this.refreshSummary(designId);
    await this.deleteUnreferencedFiles();
  }

  /** Returns the design to open. Rejects like `readDesignFile`, and never overwrites a design. */
  async importDesignFile(file: ExternalFile): Promise<DesignId> {
    const { services, imageStore } = this.dependencies;
    const { state, images } = await readDesignFile(file, services);
    const history = trimHistory(state.history, Math.max(...UNDO_LIMIT_OPTIONS));
    try {
      return await this.imageQueue.runTask(async () => {
        for (const bytes of images.values()) await imageStore.writeImage(bytes);
        return this.importState({ ...state, history });
      });
    } catch (error) {
      await this.deleteUnreferencedFiles();
      throw error;
    }
  }

  /** Never rejects: a file that cannot be deleted now is left for the next call. */
  async deleteUnreferencedFiles(): Promise<void> {
    await Promise.allSettled([
      this.imageQueue.runTask(() => this.deleteUnreferencedImages()),
      this.dependencies.thumbnails.deleteUnreferencedFiles(() => this.summaries),
    ]);
  }

  private async deleteUnreferencedImages(): Promise<void> {
    const { repository, imageStore, isImageRetained } = this.dependencies;
    const imageIds = await imageStore.listImageIds();
    const referencedIds = await repository.loadReferencedImageIds();
    for (const imageId of imageIds) {
      if (referencedIds.has(imageId) || isImageRetained(imageId)) continue;
      await imageStore.deleteImage(imageId);
    }
  }

  private async importState(state: DesignState): Promise<DesignId> {
    const { design, mergeList } = state;
    let storedState: DesignState;
    try {
      storedState = await this.loadDesign(design.id);
    } catch (error) {
      if (error instanceof InvalidDesignError) return this.insertCopy(state);
      if (!(error instanceof DesignNotFoundError)) throw error;
      // The import time lists the design first on Home, where the user looks for it.
      return this.insertState({ ...state, design: { ...design, updatedAt: this.getTimestamp() } });
    }
    const isAlreadyStored =
      hasSameContent(design, storedState.design) &&
      (mergeList === null || dequal(mergeList, storedState.mergeList));
    return isAlreadyStored ? design.id : this.insertCopy(state);
  }

  private insertCopy(state: DesignState): Promise<DesignId> {
    const timestamp = this.getTimestamp();
    const design = {
      ...state.design,
      id: this.dependencies.services.generateId(),
      name: createCopyName(state.design.name, new Set(this.summaries.map(({ name }) => name))),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    return this.insertState({ ...state, design });
  }

  private async insertState(state: DesignState): Promise<DesignId> {
    await this.dependencies.repository.insertState(state);
    await this.refreshSummary(state.design.id);
    return state.design.id;
  }

  private getTimestamp(): string {
    return this.dependencies.services.clock.getNow().toISOString();
  }

  private setSummaries(summaries: readonly DesignSummary[]): void {
    this.summaries = sortNewestFirst(summaries);
  }
}
