import { getColumnKind, getLabelKey, isNameLabel } from './columnKind';

/** The header is one of this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 10;
/** These column names are also surnames, so one of them alone makes no header. */
const SURNAME_KEYS = ['child', 'first', 'last', 'schuler'];

/**
 * Returns the row with the most known column names. Position and cell types are no evidence,
 * because a wrong guess would drop a person from the list. `nodeNames` count as column names.
 */
export function findHeaderRowIndex(
  rows: string[][],
  nodeNames: readonly string[] = [],
): number | null {
  const nodeKeys = new Set(nodeNames.map(getLabelKey).filter(Boolean));
  const firstRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => row.filter((cell) => cell.trim() !== ''));
  const labelCounts = firstRows.map((cells) => countLabels(cells, nodeKeys));
  const maxLabelCount = Math.max(0, ...labelCounts);
  if (maxLabelCount === 0) return null;

  const index = labelCounts.indexOf(maxLabelCount);
  const hasNameColumn = (rowIndex: number) => firstRows[rowIndex]?.some(isCertainLabel) ?? false;
  // A title such as "Students" directly above the header "Name".
  if (labelCounts[index + 1] === maxLabelCount && hasNameColumn(index + 1)) return index + 1;
  return hasNameColumn(index) || !isRecord(firstRows, index) ? index : null;
}

/** "Student" or "Last" is a value when it repeats, or follows a row that is too wide for a title. */
function isRecord(rows: string[][], index: number): boolean {
  const cells = rows[index] ?? [];
  return (
    rows.slice(index + 1).some(([firstCell]) => firstCell === cells[0]) ||
    rows.slice(0, index).some((row) => row.length >= cells.length)
  );
}

/** Returns 0 for a record with a value that is also a column name, such as "Ana, Student". */
function countLabels(cells: string[], nodeKeys: ReadonlySet<string>): number {
  const labelCount = cells.filter(
    (cell) => getColumnKind(cell) !== null || isNameLabel(cell) || nodeKeys.has(getLabelKey(cell)),
  ).length;
  const [firstCell = ''] = cells;
  const isHeader =
    (isNameLabel(firstCell) && !SURNAME_KEYS.includes(getLabelKey(firstCell))) ||
    cells.some(isCertainLabel) ||
    (labelCount >= 2 && labelCount === cells.length);
  return isHeader ? labelCount : 0;
}

/** True for a label that is never a value. */
function isCertainLabel(cell: string): boolean {
  const kind = getColumnKind(cell);
  return kind === 'name' || (kind !== null && /name/i.test(cell));
}
