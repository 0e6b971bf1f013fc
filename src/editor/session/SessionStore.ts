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

  /** Never rejects. A session whose edits cannot be written stays in memory for the next open. */
  async closeSession(session: EditorSession): Promise<void> {
    await this.queue.runTask(() => this.releaseSession(session));
    // The summary changes only now, so that Home renders no thumbnail during an auto save.
    await Promise.allSettled([this.library.refreshSummary(session.designId)]);
    await this.library.deleteUnreferencedFiles();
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

  private async releaseSession(session: EditorSession): Promise<void> {
    const entry = this.entries.get(session.designId);
    if (entry?.session !== session) return;
    entry.referenceCount -= 1;
    const isFlushed = await session.saver.flushChanges();
    if (entry.referenceCount > 0 || (!isFlushed && session.saver.hasUnsavedChanges)) return;
    this.entries.delete(session.designId);
    session.dispose();
  }
}
