import { action, computed, makeObservable, observableRef } from 'mobx';

import { type Design } from '../../document/design';
import { appendHistoryEntry, trimHistory, type History } from '../../document/history';
import { LimitExceededError } from '../../document/limits';
import { type NodeId } from '../../document/node';
import { applyPatch, createPatch, isPatchEmpty } from '../../document/patch';
import { type Preview } from '../../document/preview';
import { extractSubdesign } from '../../document/subdesign';
import { assertValidChange, InvalidDesignError } from '../../document/validation';
import { type Matrix } from '../../geometry/matrix';
import { applyCommands, type Command } from '../commands/command';
import { transformNodes } from '../commands/transform';

/** One undo step made of many updates. Each update replaces the previous one. */
export interface Transaction {
  /** `commands` run again on commit, so they must not generate ids. */
  update(...commands: Command[]): void;
  /** Previews a move, rotation or uniform resize at a cost independent of the node count. */
  updateMatrix(matrix: Matrix): void;
  commit(): void;
  abort(): void;
}

export interface DocumentOptions {
  getUndoLimit(): number;
  /** Receives the reason when an edit is refused. The design is then unchanged. */
  onEditRejected(error: LimitExceededError | InvalidDesignError): void;
}

interface Snapshot {
  design: Design;
  history: History;
}

/** The open design and its undo history. Transactions are the only way to change its content. */
export class DocumentStore {
  /** The last committed design. */
  design: Design;
  history: History;
  preview: Preview | null = null;
  private openTransaction: Transaction | null = null;
  /** The state before the last entry, while further edits with the same key may extend that entry. */
  private coalescingBase: (Snapshot & { key: string }) | null = null;

  constructor(
    { design, history }: Snapshot,
    private readonly options: DocumentOptions,
  ) {
    this.design = design;
    this.history = trimHistory(history, options.getUndoLimit());
    makeObservable<this, 'setSnapshot' | 'setPreview'>(this, {
      design: observableRef,
      history: observableRef,
      preview: observableRef,
      liveDesign: computed,
      canUndo: computed,
      canRedo: computed,
      runTransaction: action,
      runCoalescingTransaction: action,
      renameDesign: action,
      undo: action,
      redo: action,
      setSnapshot: action,
      setPreview: action,
    });
  }

  /** Includes uncommitted updates. During a transaction it holds only the edited root nodes. */
  get liveDesign(): Design {
    return this.preview?.subdesign ?? this.design;
  }

  get canUndo(): boolean {
    return this.history.appliedCount > 0;
  }

  get canRedo(): boolean {
    return this.history.appliedCount < this.history.entries.length;
  }

  /** Applies `commands` as one undo step. Returns false when the edit is rejected. */
  runTransaction(label: string, ...commands: Command[]): boolean {
    this.openTransaction?.commit();
    return this.commitDesign(label, applyCommands(this.design, ...commands), this);
  }

  /** Like `runTransaction`, but consecutive calls with the same `key` share one undo step. */
  runCoalescingTransaction(key: string, label: string, ...commands: Command[]): boolean {
    this.openTransaction?.commit();
    const { design, history, coalescingBase } = this;
    const base = coalescingBase?.key === key ? coalescingBase : { key, design, history };
    const isAccepted = this.commitDesign(label, applyCommands(design, ...commands), base);
    if (isAccepted) this.coalescingBase = base;
    return isAccepted;
  }

  /** Makes the next coalescing transaction start a new undo step. */
  endCoalescing(): void {
    this.coalescingBase = null;
  }

  /** Starts a gesture that edits only pages and the subtrees of `nodeIds`. */
  beginTransaction(label: string, nodeIds: readonly NodeId[]): Transaction {
    this.openTransaction?.commit();
    const baseSubdesign = extractSubdesign(this.design, nodeIds);
    let pendingCommands: Command[] = [];
    const isOpen = () => this.openTransaction === transaction;
    const transaction: Transaction = {
      update: (...commands) => {
        if (!isOpen()) return;
        pendingCommands = commands;
        const subdesign = applyCommands(baseSubdesign, ...commands);
        this.setPreview({ nodeIds, subdesign, matrix: null });
      },
      updateMatrix: (matrix) => {
        if (!isOpen()) return;
        pendingCommands = [(draft) => transformNodes(draft, nodeIds, matrix)];
        this.setPreview({ nodeIds, subdesign: baseSubdesign, matrix });
      },
      // One action, so that observers never see the old design without its preview.
      commit: action(() => {
        if (!isOpen()) return;
        transaction.abort();
        this.runTransaction(label, ...pendingCommands);
      }),
      abort: () => {
        if (!isOpen()) return;
        this.openTransaction = null;
        this.setPreview(null);
      },
    };
    this.openTransaction = transaction;
    return transaction;
  }

  undo(): void {
    this.openTransaction?.abort();
    const { entries, appliedCount } = this.history;
    const entry = entries[appliedCount - 1];
    if (!entry) return;
    const design = applyPatch(this.design, entry.patch, 'before');
    this.setSnapshot({ design, history: { entries, appliedCount: appliedCount - 1 } });
  }

  redo(): void {
    this.openTransaction?.abort();
    const { entries, appliedCount } = this.history;
    const entry = entries[appliedCount];
    if (!entry) return;
    const design = applyPatch(this.design, entry.patch, 'after');
    this.setSnapshot({ design, history: { entries, appliedCount: appliedCount + 1 } });
  }

  /** The name is not content, so renaming is not an undo step. */
  renameDesign(name: string): void {
    this.setSnapshot({ design: { ...this.design, name }, history: this.history });
  }

  /** Replaces the design and its history, to discard changes or to recover them. */
  restoreSnapshot({ design, history }: Snapshot): void {
    this.openTransaction?.abort();
    this.setSnapshot({ design, history });
  }

  /** Drops the entries over the undo limit, after that setting changes. */
  applyUndoLimit(): void {
    const history = trimHistory(this.history, this.options.getUndoLimit());
    this.setSnapshot({ design: this.design, history });
  }

  private commitDesign(label: string, design: Design, base: Snapshot): boolean {
    const patch = createPatch(base.design, design);
    if (isPatchEmpty(patch)) {
      this.setSnapshot(base);
      return true;
    }
    try {
      assertValidChange(design, patch);
    } catch (error) {
      if (!(error instanceof LimitExceededError || error instanceof InvalidDesignError))
        throw error;
      this.options.onEditRejected(error);
      return false;
    }
    const history = appendHistoryEntry(base.history, { label, patch });
    this.setSnapshot({ design, history: trimHistory(history, this.options.getUndoLimit()) });
    return true;
  }

  private setSnapshot({ design, history }: Snapshot): void {
    this.design = design;
    this.history = history;
    this.coalescingBase = null;
  }

  private setPreview(preview: Preview | null): void {
    this.preview = preview;
  }
}
