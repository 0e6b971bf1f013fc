import { assertWithinLimit } from '../document/limits';
import { type MergeList } from '../document/mergeList';
import { getColumnKind, isNameLabel } from './list/columnKind';
import { EmptyListError } from './list/errors';

const TOTAL_PATTERN = /^(grand )?totals?:?$/i;

type ListRows = Pick<MergeList, 'rows' | 'headerRowIndex'>;

export interface MergeTable {
  /** One for each column. It is empty where the list has no header. */
  columnNames: string[];
  /** The rows below the header. */
  records: string[][];
  /** The column that most likely holds people's names. */
  nameColumnIndex: number;
}

/** A list with columns of first and last names gains a last column that joins them. */
export function getMergeTable({ rows, headerRowIndex }: ListRows): MergeTable {
  const header = headerRowIndex === null ? undefined : rows[headerRowIndex];
  const columnNames = header ?? rows[0]?.map(() => '') ?? [];
  const records = headerRowIndex === null ? rows : rows.slice(headerRowIndex + 1);
  const partIndexes = findNamePartIndexes(columnNames);
  if (!partIndexes) {
    return { columnNames, records, nameColumnIndex: findNameColumnIndex(columnNames, records) };
  }
  const getFullName = (record: string[]) => partIndexes.map((index) => record[index]).join(' ');
  return {
    columnNames: [...columnNames, partIndexes.map((index) => columnNames[index]).join(' + ')],
    records: records.map((record) => [...record, getFullName(record).trim()]),
    nameColumnIndex: columnNames.length,
  };
}

/** Leaves out a spreadsheet's total, and records that would leave every field empty. */
export function getPrintedTable(list: MergeList): MergeTable & { omittedCount: number } {
  const table = getMergeTable(list);
  const columnIndexes = Object.values(list.columnIndexByNodeId);
  const records = table.records.filter(
    (record, index) =>
      columnIndexes.some((columnIndex) => record[columnIndex]) &&
      !(index === table.records.length - 1 && TOTAL_PATTERN.test(record[0] ?? '')),
  );
  // Without a usable field, the user needs every record to choose one.
  if (records.length === 0) return { ...table, omittedCount: 0 };
  return { ...table, records, omittedCount: table.records.length - records.length };
}

/** Returns `table`, or throws when it has no record or exceeds a limit. */
export function validateTable(table: MergeTable): MergeTable {
  if (table.records.length === 0) throw new EmptyListError();
  assertWithinLimit('mergeRowCount', table.records.length);
  for (const cell of table.records.flat()) assertWithinLimit('textLength', cell.length);
  return table;
}

/** "Name" beside a column of one part holds the other part, as in "Name, Surname". */
function findNamePartIndexes(columnNames: string[]): number[] | null {
  const kinds = columnNames.map(getColumnKind);
  const nameIndex = kinds.indexOf('name');
  const partIndexes = [kinds.indexOf('firstName'), kinds.indexOf('lastName')];
  const partCount = partIndexes.filter((index) => index !== -1).length;
  if (nameIndex === -1) return partCount === 2 ? partIndexes : null;
  // A longer label, such as "Full name", is never one part.
  if (partCount !== 1 || /[ _]|full/i.test(columnNames[nameIndex] ?? '')) return null;
  return partIndexes.map((index) => (index === -1 ? nameIndex : index));
}

function findNameColumnIndex(columnNames: string[], records: string[][]): number {
  const hasWords = (_: string, index: number) =>
    records.filter((record) => /^[^\d@]+$/.test(record[index] ?? '')).length >= records.length / 2;
  const candidateIndexes = [
    columnNames.findIndex((name) => getColumnKind(name) === 'name'),
    columnNames.findIndex(isNameLabel),
    columnNames.findIndex(hasWords),
  ];
  return candidateIndexes.find((index) => index !== -1) ?? 0;
}
