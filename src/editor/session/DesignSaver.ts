import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';

import { type Clock } from '../../services/services';
import { type DesignRepository } from '../../storage/database/DesignRepository';
import { hasSameContent, type DesignState } from '../../storage/designState';
import { type SettingsRecord } from '../../storage/records/settings';
import { TaskQueue } from '../../storage/TaskQueue';

/** The in-memory state of the open design. `state` keeps its identity until something changes. */
interface StateSource {
  readonly state: DesignState;
  restoreState(state: DesignState): void;
}

/** What the database holds for a design when it is opened. */
export interface StoredDesign {
  savedState: DesignState;
  recoverySnapshot: DesignState | null;
}

interface Dependencies {
  repository: DesignRepository;
  settings: SettingsRecord;
  clock: Clock;
}

/** Saves, discards and recovers the changes to one open design. No method rejects. */
export class DesignSaver {
  /** The reason why the last write failed, until a write succeeds or the changes are discarded. */
  error: Error | null = null;
  /** Unsaved changes from an earlier session, until the user restores or discards them. */
  recoveryOffer: DesignState | null;
  private savedState: DesignState;
  /** The state that this session's recovery snapshot holds. */
  private snapshotState: DesignState | null = null;
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly source: StateSource,
    { savedState, recoverySnapshot }: StoredDesign,
    private readonly dependencies: Dependencies,
  ) {
    this.savedState = savedState;
    this.recoveryOffer = recoverySnapshot;
    makeObservable<this, 'savedState' | 'setError'>(this, {
      error: observableRef,
      recoveryOffer: observableRef,
      savedState: observableRef,
      hasUnsavedChanges: computed,
      needsSave: computed,
      acceptRecoveryOffer: action,
      declineRecoveryOffer: action,
      setError: action,
    });
  }

  /** False again once every edit since the last save is undone. */
  get hasUnsavedChanges(): boolean {
    const { design, mergeList } = this.source.state;
    return (
      design.name !== this.savedState.design.name ||
      mergeList !== this.savedState.mergeList ||
      !hasSameContent(design, this.savedState.design)
    );
  }

  /** Also true when only the history differs, which is saved but is not an edit. */
  get needsSave(): boolean {
    return this.source.state.history !== this.savedState.history || this.hasUnsavedChanges;
  }

  /** The time of the last save that held an edit. */
  get updatedAt(): string {
    return this.savedState.design.updatedAt;
  }

  /** Resolves to false, with `error` set, when the save fails. */
  saveChanges(): Promise<boolean> {
    return this.runWrite(() => this.writeState());
  }

  /** Makes the changes survive a force-quit: an auto save, or with that off a recovery snapshot. */
  flushChanges(): Promise<boolean> {
    const { autoSave } = this.dependencies.settings.value;
    return autoSave ? this.saveChanges() : this.runWrite(() => this.writeRecoverySnapshot());
  }

  /** Returns to the last save and its history. */
  async discardChanges(): Promise<void> {
    await this.runWrite(() => {
      this.source.restoreState(this.savedState);
      return this.writeRecoverySnapshot();
    });
  }

  /** The restored changes are unsaved, and their snapshot stays until they are saved or discarded. */
  acceptRecoveryOffer(): void {
    if (!this.recoveryOffer) return;
    this.source.restoreState(this.recoveryOffer);
    this.snapshotState = this.source.state;
    this.recoveryOffer = null;
  }

  async declineRecoveryOffer(): Promise<void> {
    this.snapshotState = this.recoveryOffer;
    this.recoveryOffer = null;
    await this.runWrite(() => this.writeRecoverySnapshot());
  }

  /** Writes run one at a time, because each is relative to the state that the previous one saved. */
  private runWrite(write: () => Promise<void>): Promise<boolean> {
    return this.writeQueue.runTask(async () => {
      try {
        await write();
        this.setError(null);
        return true;
      } catch (error) {
        this.setError(error instanceof Error ? error : new Error(String(error)));
        return false;
      }
    });
  }

  private async writeState(): Promise<void> {
    if (!this.needsSave && !this.snapshotState) return;
    const { repository, clock } = this.dependencies;
    const updatedAt = this.hasUnsavedChanges ? clock.getNow().toISOString() : this.updatedAt;
    const { design, history, mergeList } = this.source.state;
    const state = { design: { ...design, updatedAt }, history, mergeList };
    const keepRecoverySnapshot = this.recoveryOffer !== null;
    await repository.saveState(this.savedState, state, { keepRecoverySnapshot });
    this.snapshotState = null;
    runInAction(() => {
      this.savedState = state;
    });
  }

  /** With no unsaved changes, deletes this session's snapshot and leaves an offered one alone. */
  private async writeRecoverySnapshot(): Promise<void> {
    const state = this.hasUnsavedChanges ? this.source.state : null;
    if (state === this.snapshotState) return;
    const { repository } = this.dependencies;
    if (state) await repository.saveRecoverySnapshot(state);
    else await repository.deleteRecoverySnapshot(this.savedState.design.id);
    this.snapshotState = state;
  }

  private setError(error: Error | null): void {
    this.error = error;
  }
}
