import { z } from 'zod';

import { designSchema, type Design, type DesignId } from '../../document/design';
import { EMPTY_HISTORY, type History } from '../../document/history';
import { mergeListSchema, type MergeList } from '../../document/mergeList';
import { getPageSize } from '../../document/pageSize';
import { type ImageId } from '../../document/photo';
import { InvalidDesignError, parseDesign } from '../../document/validation';
import { type AppPath, type Database } from '../../services/services';
import { type DesignState } from '../designState';
import { type DesignSummary } from '../designSummary';
import { DesignNotFoundError } from '../errors';
import { parseHistory } from '../parseHistory';

const metadataSchema = designSchema.omit({ pages: true, nodes: true });
const snapshotSchema = z.object({
  design: z.unknown(),
  history: z.unknown(),
  mergeList: mergeListSchema.nullable(),
});

export type DesignMetadata = z.infer<typeof metadataSchema>;

interface SummaryRow {
  metadata: string;
  page_count: number;
  thumbnail_path: AppPath;
}

interface DesignRow {
  metadata: string;
  applied_count: number;
  pages: string;
}

const SELECT_SUMMARIES = 'SELECT metadata, page_count, thumbnail_path FROM designs';

/** Returns the readable summaries, last created first. */
export async function readSummaries(database: Database): Promise<DesignSummary[]> {
  const rows = await database.queryRows<SummaryRow>(`${SELECT_SUMMARIES} ORDER BY rowid DESC`);
  return rows.flatMap((row) => parseSummary(row) ?? []);
}

export async function readSummary(
  database: Database,
  designId: DesignId,
): Promise<DesignSummary | null> {
  const sql = `${SELECT_SUMMARIES} WHERE id = ?`;
  const [row] = await database.queryRows<SummaryRow>(sql, [designId]);
  return row ? parseSummary(row) : null;
}

export async function readMetadata(
  database: Database,
  designId: DesignId,
): Promise<DesignMetadata> {
  const { metadata } = await readDesignRow(database, designId);
  return metadataSchema.parse(JSON.parse(metadata));
}

export async function readDesign(database: Database, designId: DesignId): Promise<Design> {
  return assembleDesign(database, designId, await readDesignRow(database, designId));
}

/** An unreadable history or merge list reads as empty, so that the design itself still opens. */
export async function readState(database: Database, designId: DesignId): Promise<DesignState> {
  const row = await readDesignRow(database, designId);
  const design = await assembleDesign(database, designId, row);
  return {
    design,
    history: await readHistory(database, design, row.applied_count),
    mergeList: await readMergeList(database, designId),
  };
}

export async function readRecoverySnapshot(
  database: Database,
  designId: DesignId,
): Promise<DesignState | null> {
  const sql = 'SELECT data FROM recovery_snapshots WHERE design_id = ?';
  const [row] = await database.queryRows<{ data: string }>(sql, [designId]);
  if (!row) return null;
  return parseOrNull(() => {
    const snapshot = snapshotSchema.parse(JSON.parse(row.data));
    const design = parseDesign(snapshot.design);
    const history = parseOrNull(() => parseHistory(snapshot.history, design)) ?? EMPTY_HISTORY;
    return { design, history, mergeList: snapshot.mergeList };
  });
}

export async function readReferencedImageIds(database: Database): Promise<Set<ImageId>> {
  const rows = await database.queryRows<{ image_ids: string }>(`
    SELECT image_ids FROM nodes WHERE image_ids IS NOT NULL
    UNION SELECT image_ids FROM history_entries WHERE image_ids IS NOT NULL
    UNION SELECT image_ids FROM recovery_snapshots WHERE image_ids IS NOT NULL
  `);
  return new Set(rows.flatMap((row) => row.image_ids.split(' ')));
}

async function readDesignRow(database: Database, designId: DesignId): Promise<DesignRow> {
  const sql = 'SELECT metadata, applied_count, pages FROM designs WHERE id = ?';
  const [row] = await database.queryRows<DesignRow>(sql, [designId]);
  if (!row) throw new DesignNotFoundError(designId);
  return row;
}

async function assembleDesign(
  database: Database,
  designId: DesignId,
  { metadata, pages }: DesignRow,
): Promise<Design> {
  const sql = 'SELECT id, data FROM nodes WHERE design_id = ?';
  const nodeRows = await database.queryRows<{ id: string; data: string }>(sql, [designId]);
  try {
    const nodes = Object.fromEntries(nodeRows.map(({ id, data }) => [id, JSON.parse(data)]));
    return parseDesign({ ...JSON.parse(metadata), pages: JSON.parse(pages), nodes });
  } catch (cause) {
    throw new InvalidDesignError(`the rows of designId ${designId} are unreadable`, { cause });
  }
}

async function readHistory(
  database: Database,
  design: Design,
  appliedCount: number,
): Promise<History> {
  const sql = 'SELECT data FROM history_entries WHERE design_id = ? ORDER BY seq';
  const rows = await database.queryRows<{ data: string }>(sql, [design.id]);
  const history = parseOrNull(() => {
    const entries = rows.map(({ data }): unknown => JSON.parse(data));
    return parseHistory({ entries, appliedCount }, design);
  });
  return history ?? EMPTY_HISTORY;
}

async function readMergeList(database: Database, designId: DesignId): Promise<MergeList | null> {
  const sql = 'SELECT data FROM merge_lists WHERE design_id = ?';
  const [row] = await database.queryRows<{ data: string }>(sql, [designId]);
  return row ? parseOrNull(() => mergeListSchema.parse(JSON.parse(row.data))) : null;
}

function parseSummary(row: SummaryRow): DesignSummary | null {
  const metadata = parseOrNull(() => metadataSchema.parse(JSON.parse(row.metadata)));
  if (!metadata) return null;
  return {
    id: metadata.id,
    name: metadata.name,
    size: getPageSize(metadata),
    pageCount: row.page_count,
    updatedAt: metadata.updatedAt,
    thumbnailPath: row.thumbnail_path,
  };
}

function parseOrNull<Value>(parseValue: () => Value): Value | null {
  try {
    return parseValue();
  } catch {
    return null;
  }
}
