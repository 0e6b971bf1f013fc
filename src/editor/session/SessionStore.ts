import { when } from 'mobx';

import { type DesignId } from '../../document/design';
import { type DesignLibrary } from '../../storage/DesignLibrary';
import { type DesignState } from '../../storage/designState';
import { TaskQueue } from '../../storage/TaskQueue';
import { EditorSession, type SessionDependencies } from './EditorSession';

interface SessionEntry {
  session: EditorSession;
  referenceCount: number;
}

/**
 * The open designs. A save writes only what differs from its session's last save, so a design never
 * has two sessions: screens that open the same design share one.
 */
export class SessionStore {
  private readonly entries = new Map<DesignId, SessionEntry>();
  /** Makes an open wait for the last save of a session that is closing. */
  private readonly queue = new TaskQueue();

  constructor(
    private readonly library: DesignLibrary,
    private readonly dependencies: SessionDependencies,
  ) {}

  get hasOpenSession(): boolean {
    return this.entries.size > 0;
  }

  getSession(designId: DesignId): EditorSession | null {
    return this.entries.get(designId)?.session ?? null;
  }

  /** Each call that resolves needs one call of `closeSession`. */
  openSession(designId: DesignId): Promise<EditorSession> {
    return this.queue.runTask(async () => {
      const entry = this.entries.get(designId) ?? {
        session: await EditorSession.openDesign(designId, this.dependencies),
        referenceCount: 0,
      };
      entry.referenceCount += 1;
      this.entries.set(designId, entry);
      return entry.session;
    });
  }

  /** Never rejects. A session whose edits cannot be written stays in memory until they are. */
  async closeSession(session: EditorSession): Promise<void> {
    const { designId, saver } = session;
    const entry = this.entries.get(designId);
    if (entry?.session !== session) return;
    entry.referenceCount -= 1;
    if (await this.finishClosing(designId)) return;
    when(
      () => saver.error === null,
      () => void this.finishClosing(designId),
    );
  }

  /** For a design that no editor shows. An open one is renamed through its document. */
  renameDesign(designId: DesignId, name: string): Promise<void> {
    return this.runAfterFlush(designId, () => this.library.renameDesign(designId, name));
  }

  duplicateDesign(designId: DesignId): Promise<DesignId> {
    return this.runAfterFlush(designId, () => this.library.duplicateDesign(designId));
  }

  /** Also drops the edits that a failed save left in memory. */
  async deleteDesign(designId: DesignId): Promise<void> {
    await this.queue.runTask(async () => {
      await this.library.deleteDesign(designId);
      if (!this.entries.has(designId)) return;
      this.disposeSession(designId);
      // The library's own cleanup kept every image, because the session existed.
      await this.library.deleteUnreferencedFiles();
    });
  }

  /** Returns what the user last saw of the design, including unsaved changes, which it flushes. */
  async loadCurrentState(designId: DesignId): Promise<DesignState> {
    const session = this.getSession(designId);
    if (!session) return this.library.loadDesign(designId);
    await session.saver.flushChanges();
    const { state, saver } = session;
    return { ...state, design: { ...state.design, updatedAt: saver.updatedAt } };
  }

  /** Resolves to false when the changes of any open design could not be written. */
  async flushChanges(): Promise<boolean> {
    const flushes = [...this.entries.values()].map(({ session }) => session.saver.flushChanges());
    return (await Promise.all(flushes)).every(Boolean);
  }

  /** Resolves to false when edits remain only in memory. */
  private async finishClosing(designId: DesignId): Promise<boolean> {
    const error = await this.queue.runTask(() => this.flushAndRelease(designId));
    // The summary changes only now, so that Home renders no thumbnail during an auto save.
    await Promise.allSettled([this.library.refreshSummary(designId)]);
    await this.library.deleteUnreferencedFiles();
    return error === null;
  }

  /** Rejects without running `task` while the design has edits that cannot be written. */
  private runAfterFlush<Result>(designId: DesignId, task: () => Promise<Result>): Promise<Result> {
    return this.queue.runTask(async () => {
      const error = await this.flushAndRelease(designId);
      if (error) throw error;
      return task();
    });
  }

  /** Disposes an unreferenced session. Returns the error that keeps its edits from being written. */
  private async flushAndRelease(designId: DesignId): Promise<Error | null> {
    const entry = this.entries.get(designId);
    if (!entry) return null;
    const { saver } = entry.session;
    const isFlushed = await saver.flushChanges();
    if (!isFlushed && saver.hasUnsavedChanges) return saver.error;
    if (entry.referenceCount === 0) this.disposeSession(designId);
    return null;
  }

  private disposeSession(designId: DesignId): void {
    this.getSession(designId)?.dispose();
    this.entries.delete(designId);
  }
}
