import { type Design, type DesignId } from '../../document/design';
import { type GenerateId } from '../../document/id';
import { type ImageId } from '../../document/photo';
import { type AppPath } from '../../services/services';
import { type DesignState } from '../designState';
import { THUMBNAIL_DIRECTORY, type DesignSummary } from '../designSummary';
import { type DatabaseQueue } from './DatabaseQueue';
import {
  readDesign,
  readMetadata,
  readRecoverySnapshot,
  readReferencedImageIds,
  readState,
  readSummaries,
  readSummary,
} from './readRows';
import {
  deleteDesign,
  deleteRecoverySnapshot,
  insertState,
  updateMetadata,
  updateState,
  writeRecoverySnapshot,
} from './writeRows';

/** The stored designs. Each write is one transaction, so it completes or changes nothing. */
export class DesignRepository {
  constructor(
    private readonly queue: DatabaseQueue,
    private readonly generateId: GenerateId,
  ) {}

  loadSummaries(): Promise<DesignSummary[]> {
    return this.queue.runRead(readSummaries);
  }

  loadSummary(designId: DesignId): Promise<DesignSummary | null> {
    return this.queue.runRead((database) => readSummary(database, designId));
  }

  /** Rejects with `DesignNotFoundError`, or with `InvalidDesignError` for unreadable rows. */
  loadState(designId: DesignId): Promise<DesignState> {
    return this.queue.runRead((database) => readState(database, designId));
  }

  /** Like `loadState`, without the cost of reading the history. */
  loadDesign(designId: DesignId): Promise<Design> {
    return this.queue.runRead((database) => readDesign(database, designId));
  }

  loadRecoverySnapshot(designId: DesignId): Promise<DesignState | null> {
    return this.queue.runRead((database) => readRecoverySnapshot(database, designId));
  }

  loadReferencedImageIds(): Promise<Set<ImageId>> {
    return this.queue.runRead(readReferencedImageIds);
  }

  insertState(state: DesignState): Promise<void> {
    return this.queue.runTransaction((database) =>
      insertState(database, state, this.createThumbnailPath()),
    );
  }

  /** `storedState` is the value that was last loaded or saved. Only the differences are written. */
  saveState(
    storedState: DesignState,
    state: DesignState,
    { keepRecoverySnapshot = false } = {},
  ): Promise<void> {
    return this.queue.runTransaction(async (database) => {
      if (!keepRecoverySnapshot) await deleteRecoverySnapshot(database, state.design.id);
      await updateState(database, storedState, state, this.createThumbnailPath());
    });
  }

  renameDesign(designId: DesignId, name: string, updatedAt: string): Promise<void> {
    return this.queue.runTransaction(async (database) => {
      const metadata = await readMetadata(database, designId);
      await updateMetadata(database, { ...metadata, name, updatedAt });
      // Restoring the snapshot would otherwise revert the name.
      const snapshot = await readRecoverySnapshot(database, designId);
      if (!snapshot) return;
      await writeRecoverySnapshot(database, { ...snapshot, design: { ...snapshot.design, name } });
    });
  }

  deleteDesign(designId: DesignId): Promise<void> {
    return this.queue.runTransaction((database) => deleteDesign(database, designId));
  }

  saveRecoverySnapshot(state: DesignState): Promise<void> {
    return this.queue.runTransaction((database) => writeRecoverySnapshot(database, state));
  }

  deleteRecoverySnapshot(designId: DesignId): Promise<void> {
    return this.queue.runTransaction((database) => deleteRecoverySnapshot(database, designId));
  }

  private createThumbnailPath(): AppPath {
    return `${THUMBNAIL_DIRECTORY}/${this.generateId()}.png`;
  }
}
