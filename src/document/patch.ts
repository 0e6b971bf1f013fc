import { dequal } from 'dequal/lite';
import { z } from 'zod';

import { type Design, type Page } from './design';
import { idSchema } from './id';
import { getPageSize, pageSizeSchema } from './pageSize';

/** Null stands for a node or page that does not exist, and the other side then has every field. */
const fieldsSchema = z.record(z.string(), z.unknown()).nullable();

function createChangeSchema<Schema extends z.ZodType>(valueSchema: Schema) {
  return z.object({ before: valueSchema, after: valueSchema });
}

const recordChangesSchema = z.record(idSchema, createChangeSchema(fieldsSchema));

/** Checks the structure of a patch. `assertValidChange` checks its field values, once applied. */
export const patchSchema = z.strictObject({
  size: createChangeSchema(pageSizeSchema).optional(),
  pageOrder: createChangeSchema(z.array(idSchema).min(1)).optional(),
  pages: recordChangesSchema,
  nodes: recordChangesSchema,
});

/** The values, before and after an edit, of the fields that it changed. */
export type Patch = z.infer<typeof patchSchema>;
export type PatchSide = 'before' | 'after';
type RecordChanges = z.infer<typeof recordChangesSchema>;
type Fields = Record<string, unknown>;

/** Compares content only: a design's id, name and timestamps are outside its history. */
export function createPatch(before: Design, after: Design): Patch {
  const patch: Patch = {
    pages: diffRecords(indexPages(before), indexPages(after)),
    nodes: diffRecords(before.nodes, after.nodes),
  };
  const size = { before: getPageSize(before), after: getPageSize(after) };
  if (!dequal(size.before, size.after)) patch.size = size;
  const pageOrder = { before: getPageIds(before), after: getPageIds(after) };
  if (!dequal(pageOrder.before, pageOrder.after)) patch.pageOrder = pageOrder;
  return patch;
}

export function isPatchEmpty({ size, pageOrder, pages, nodes }: Patch): boolean {
  return !size && !pageOrder && Object.keys(pages).length + Object.keys(nodes).length === 0;
}

/** Returns `design` with the values of one side of `patch`: `before` undoes and `after` redoes. */
export function applyPatch(design: Design, patch: Patch, side: PatchSide): Design {
  const pagesById = applyRecordChanges(indexPages(design), patch.pages, side);
  const pages = (patch.pageOrder?.[side] ?? getPageIds(design)).map((pageId) => {
    const page = pagesById[pageId];
    if (!page) throw new RangeError(`patch refers to the missing pageId ${pageId}`);
    return page;
  });
  const nodes = applyRecordChanges(design.nodes, patch.nodes, side);
  return { ...design, ...patch.size?.[side], pages, nodes };
}

function getPageIds(design: Design): string[] {
  return design.pages.map(({ id }) => id);
}

function indexPages(design: Design): Record<string, Page> {
  return Object.fromEntries(design.pages.map((page) => [page.id, page]));
}

function diffRecords(before: Record<string, Fields>, after: Record<string, Fields>): RecordChanges {
  const changes: RecordChanges = {};
  if (before === after) return changes;
  for (const id of Object.keys(after)) {
    if (before[id] === after[id]) continue;
    const change = diffFields(before[id] ?? null, after[id] ?? null);
    if (change) changes[id] = change;
  }
  for (const id of Object.keys(before)) {
    if (!after[id]) changes[id] = { before: before[id] ?? null, after: null };
  }
  return changes;
}

function diffFields(before: Fields | null, after: Fields | null): RecordChanges[string] | null {
  if (!before || !after) return { before, after };
  const change = { before: {} as Fields, after: {} as Fields };
  let hasChanged = false;
  for (const field of Object.keys({ ...before, ...after })) {
    if (dequal(before[field], after[field])) continue;
    hasChanged = true;
    if (field in before) change.before[field] = before[field];
    if (field in after) change.after[field] = after[field];
  }
  return hasChanged ? change : null;
}

function applyRecordChanges<Value extends Fields>(
  record: Record<string, Value>,
  changes: RecordChanges,
  side: PatchSide,
): Record<string, Value> {
  const changeEntries = Object.entries(changes);
  if (changeEntries.length === 0) return record;
  const result = { ...record };
  for (const [id, change] of changeEntries) {
    const targetFields = change[side];
    if (!targetFields) {
      delete result[id];
      continue;
    }
    const value: Fields = { ...record[id], ...targetFields };
    // A field that only the opposite side has belongs to the node's other type.
    for (const field of Object.keys(change[side === 'after' ? 'before' : 'after'] ?? {})) {
      if (!(field in targetFields)) delete value[field];
    }
    result[id] = value as Value;
  }
  return result;
}
