import { type Design, type DesignId } from '../../document/design';
import { EMPTY_HISTORY, type History } from '../../document/history';
import { type MergeList } from '../../document/mergeList';
import { type NodeRecord } from '../../document/node';
import { type ImageId } from '../../document/photo';
import { type AppPath, type Database, type SqlValue } from '../../services/services';
import { type DesignState } from '../designState';
import { getHistoryEntryImageIds, getNodeImageIds, getStateImageIds } from '../imageReferences';
import { type DesignMetadata } from './readRows';

/** Each statement is several calls into native code, so rows are written in batches. */
const BATCH_ROW_COUNT = 200;

export async function insertState(
  database: Database,
  { design, history, mergeList }: DesignState,
  thumbnailPath: AppPath,
): Promise<void> {
  await database.runStatement(
    'INSERT INTO designs (metadata, page_count, pages, thumbnail_path, id) VALUES (?, ?, ?, ?, ?)',
    [...getDesignColumns(design), thumbnailPath, design.id],
  );
  await writeNodes(database, design.id, {}, design.nodes);
  await writeHistory(database, design.id, EMPTY_HISTORY, history);
  if (mergeList) await writeMergeList(database, design.id, mergeList);
}

/** Writes the rows whose values differ by identity from `storedState`, which the database holds. */
export async function updateState(
  database: Database,
  storedState: DesignState,
  { design, history, mergeList }: DesignState,
  thumbnailPath: AppPath,
): Promise<void> {
  await database.runStatement(
    'UPDATE designs SET metadata = ?, page_count = ?, pages = ?, thumbnail_path = ? WHERE id = ?',
    [...getDesignColumns(design), thumbnailPath, design.id],
  );
  await writeNodes(database, design.id, storedState.design.nodes, design.nodes);
  await writeHistory(database, design.id, storedState.history, history);
  if (mergeList !== storedState.mergeList) await writeMergeList(database, design.id, mergeList);
}

export function updateMetadata(database: Database, metadata: DesignMetadata): Promise<void> {
  const sql = 'UPDATE designs SET metadata = ? WHERE id = ?';
  return database.runStatement(sql, [JSON.stringify(metadata), metadata.id]);
}

/** The foreign keys of the other tables delete the design's remaining rows. */
export function deleteDesign(database: Database, designId: DesignId): Promise<void> {
  return database.runStatement('DELETE FROM designs WHERE id = ?', [designId]);
}

export function writeRecoverySnapshot(database: Database, state: DesignState): Promise<void> {
  return database.runStatement(
    'REPLACE INTO recovery_snapshots (design_id, image_ids, data) VALUES (?, ?, ?)',
    [state.design.id, joinImageIds(getStateImageIds(state)), JSON.stringify(state)],
  );
}

export function deleteRecoverySnapshot(database: Database, designId: DesignId): Promise<void> {
  return database.runStatement('DELETE FROM recovery_snapshots WHERE design_id = ?', [designId]);
}

function getDesignColumns({ pages, nodes: _nodes, ...metadata }: Design): SqlValue[] {
  return [JSON.stringify(metadata), pages.length, JSON.stringify(pages)];
}

async function writeNodes(
  database: Database,
  designId: DesignId,
  storedNodes: NodeRecord,
  nodes: NodeRecord,
): Promise<void> {
  if (nodes === storedNodes) return;
  const deletedIds = Object.keys(storedNodes).filter((nodeId) => !nodes[nodeId]);
  for (const batch of splitIntoBatches(deletedIds)) {
    await database.runStatement(
      `DELETE FROM nodes WHERE design_id = ? AND id IN ${createPlaceholders(batch)}`,
      [designId, ...batch],
    );
  }
  const changedNodes = Object.values(nodes).filter((node) => node !== storedNodes[node.id]);
  await replaceRows(database, 'nodes (design_id, id, image_ids, data)', changedNodes, (node) => [
    designId,
    node.id,
    joinImageIds(getNodeImageIds(node)),
    JSON.stringify(node),
  ]);
}

async function writeHistory(
  database: Database,
  designId: DesignId,
  storedHistory: History,
  history: History,
): Promise<void> {
  if (history === storedHistory) return;
  await database.runStatement('UPDATE designs SET applied_count = ? WHERE id = ?', [
    history.appliedCount,
    designId,
  ]);
  // NOT IN also removes the rows of an unreadable history, which `storedHistory` does not list.
  const seqs = history.entries.map(({ seq }) => seq);
  await database.runStatement(
    `DELETE FROM history_entries WHERE design_id = ? AND seq NOT IN ${createPlaceholders(seqs)}`,
    [designId, ...seqs],
  );
  const storedEntries = new Set(storedHistory.entries);
  await replaceRows(
    database,
    'history_entries (design_id, seq, image_ids, data)',
    history.entries.filter((entry) => !storedEntries.has(entry)),
    (entry) => [
      designId,
      entry.seq,
      joinImageIds(getHistoryEntryImageIds(entry)),
      JSON.stringify(entry),
    ],
  );
}

function writeMergeList(
  database: Database,
  designId: DesignId,
  mergeList: MergeList | null,
): Promise<void> {
  if (!mergeList) {
    return database.runStatement('DELETE FROM merge_lists WHERE design_id = ?', [designId]);
  }
  const sql = 'REPLACE INTO merge_lists (design_id, data) VALUES (?, ?)';
  return database.runStatement(sql, [designId, JSON.stringify(mergeList)]);
}

async function replaceRows<Item>(
  database: Database,
  tableAndColumns: string,
  items: readonly Item[],
  createRow: (item: Item) => SqlValue[],
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    const rows = batch.map(createRow);
    const sql = `REPLACE INTO ${tableAndColumns} VALUES ${rows.map(createPlaceholders).join()}`;
    await database.runStatement(sql, rows.flat());
  }
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ROW_COUNT) {
    batches.push(items.slice(startIndex, startIndex + BATCH_ROW_COUNT));
  }
  return batches;
}

function createPlaceholders(values: readonly SqlValue[]): string {
  return `(${values.map(() => '?').join()})`;
}

function joinImageIds(imageIds: readonly ImageId[]): string | null {
  return imageIds.length > 0 ? [...new Set(imageIds)].join(' ') : null;
}
