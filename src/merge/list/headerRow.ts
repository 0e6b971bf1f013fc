import { dequal } from 'dequal';

import { getColumnKind, getLabelKey, isNameLabel } from './columnKind';

/** The header is one of this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 10;
/** These column names are also surnames, so one of them alone makes no header. */
const SURNAME_KEYS = ['child', 'first', 'last', 'schuler', 'guest', 'player', 'winner'];

/**
 * Returns the row with the most known column names. Position and cell types alone make no header,
 * because a wrong guess would drop a person from the list. `nodeNames` count as column names.
 */
export function findHeaderRowIndex(
  rows: string[][],
  nodeNames: readonly string[] = [],
): number | null {
  const nodeKeys = new Set(nodeNames.map(getLabelKey).filter(Boolean));
  const labelCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => {
    const labelCount = countLabels(getFilledCells(row), nodeKeys);
    const isCertainHeader = labelCount >= 2 && row.some(isStrongLabel);
    return isCertainHeader || !isRecord(rows, index) ? labelCount : 0;
  });
  const maxLabelCount = Math.max(0, ...labelCounts);
  if (maxLabelCount === 0) return null;

  const index = labelCounts.indexOf(maxLabelCount);
  const [row, nextRow = []] = rows.slice(index, index + 2);
  // A title such as "Students" directly above the header "Name".
  const isTitle =
    labelCounts[index + 1] === maxLabelCount &&
    nextRow.some(isStrongLabel) &&
    !dequal(row, nextRow);
  return isTitle ? index + 1 : index;
}

/** Returns 0 for a record with a value that is also a column name, such as "Ana, Student". */
function countLabels(cells: string[], nodeKeys: ReadonlySet<string>): number {
  const labelCount = cells.filter(
    (cell) => getColumnKind(cell) !== null || isNameLabel(cell) || nodeKeys.has(getLabelKey(cell)),
  ).length;
  const [firstCell = ''] = cells;
  const isHeader =
    (isNameLabel(firstCell) && !canBePerson(firstCell)) ||
    cells.some(isStrongLabel) ||
    (labelCount >= 2 && labelCount === cells.length);
  return isHeader ? labelCount : 0;
}

/** True for "Child" and "José Name", and false for "Team name" and "Dog's name". */
function canBePerson(label: string): boolean {
  const givenName = /^([^'’]+) name$/i.exec(label.trim())?.[1];
  return givenName ? getColumnKind(givenName) === null : SURNAME_KEYS.includes(getLabelKey(label));
}

/** True for a label that is almost never a value, such as "Name" or "First name". */
function isStrongLabel(cell: string): boolean {
  const kind = getColumnKind(cell);
  return kind === 'name' || (kind !== null && /name/i.test(cell));
}

/** A row is a record when it ends the list, follows records or shares a value with a later row. */
function isRecord(rows: string[][], index: number): boolean {
  const [row = [], ...laterRows] = rows.slice(index, index + HEADER_SEARCH_ROW_COUNT);
  if (index > 0 && laterRows.length === 0) return true;
  const earlierRecords = rows.slice(0, index).filter((earlierRow) => !isCaption(earlierRow, row));
  // One title, such as "Spring Concert", may look like a record.
  const allowsTitle = row.some(isStrongLabel) && !row.some((cell) => /^\d/.test(cell));
  return (
    earlierRecords.length > (allowsTitle ? 1 : 0) ||
    laterRows.some((laterRow) => sharesValue(row, laterRow))
  );
}

/** True for a row that is narrower than `header`, or is like "Class 5B" or "Teacher: Ms Lee". */
function isCaption(row: string[], header: string[]): boolean {
  const cells = getFilledCells(row);
  const captionPattern = cells.length === 1 ? /[\d:]/ : /:/;
  return cells.length < getFilledCells(header).length || captionPattern.test(cells[0] ?? '');
}

/** An identical row is a repeated header. */
function sharesValue(row: string[], otherRow: string[]): boolean {
  const isShared = (cell: string, index: number) => cell.trim() !== '' && cell === otherRow[index];
  return (
    row.some((cell, index) => isShared(cell, index) && !isStrongLabel(cell)) &&
    !dequal(row, otherRow)
  );
}

function getFilledCells(row: string[]): string[] {
  return row.filter((cell) => cell.trim() !== '');
}
