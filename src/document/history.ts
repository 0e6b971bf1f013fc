import { z } from 'zod';

import { patchSchema } from './patch';

const historyEntrySchema = z.object({
  /** Increases along `entries`. */
  seq: z.int().min(0),
  label: z.string().max(200),
  patch: patchSchema,
});

export const historySchema = z.object({
  /** Oldest first. */
  entries: z.array(historyEntrySchema),
  /** The number of entries that the design includes. The remaining entries can be redone. */
  appliedCount: z.int().min(0),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type History = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: History = { entries: [], appliedCount: 0 };

/** Appends an entry and discards the redo entries. */
export function appendHistoryEntry(history: History, entry: Omit<HistoryEntry, 'seq'>): History {
  const seq = (history.entries.at(-1)?.seq ?? -1) + 1;
  const entries = [...history.entries.slice(0, history.appliedCount), { seq, ...entry }];
  return { entries, appliedCount: entries.length };
}

/** Keeps at most `entryLimit` entries, dropping the oldest undo steps and then the last redo steps. */
export function trimHistory(history: History, entryLimit: number): History {
  const excessCount = history.entries.length - entryLimit;
  if (excessCount <= 0) return history;
  const startIndex = Math.min(excessCount, history.appliedCount);
  return {
    entries: history.entries.slice(startIndex, startIndex + entryLimit),
    appliedCount: history.appliedCount - startIndex,
  };
}
