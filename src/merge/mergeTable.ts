import { assertWithinLimit } from '../document/limits';
import { type MergeList } from '../document/mergeList';
import { getColumnKind, isNameLabel } from './list/columnKind';
import { EmptyListError } from './list/errors';
import { endsWithTotal } from './list/totalRow';

type ListRows = Pick<MergeList, 'rows' | 'headerRowIndex'>;

export interface MergeTable {
  /** One for each column. It is empty where the list has no header. */
  columnNames: string[];
  /** The rows below the header. */
  records: string[][];
  /** The column that most likely holds people's names. */
  nameColumnIndex: number;
}

interface PrintedTable extends MergeTable {
  /** Every row that is neither the header nor printed, so that the screen can name it. */
  omittedRows: string[][];
}

/** A list with columns of first and last names gains a last column that joins them. */
export function getMergeTable({ rows, headerRowIndex }: ListRows): MergeTable {
  const header = headerRowIndex === null ? undefined : rows[headerRowIndex];
  const columnNames = header ?? rows[0]?.map(() => '') ?? [];
  const records = headerRowIndex === null ? rows : rows.slice(headerRowIndex + 1);
  const partIndexes = findNamePartIndexes(columnNames, records);
  if (!partIndexes) {
    return { columnNames, records, nameColumnIndex: findNameColumnIndex(columnNames, records) };
  }
  const getFullName = (record: string[]) =>
    partIndexes
      .map((index) => record[index])
      .filter(Boolean)
      .join(' ');
  return {
    columnNames: [...columnNames, partIndexes.map((index) => columnNames[index]).join(' + ')],
    records: records.map((record) => [...record, getFullName(record)]),
    nameColumnIndex: columnNames.length,
  };
}

/** Leaves out a spreadsheet's total, and records that would leave every field empty. */
export function getPrintedTable(list: MergeList): PrintedTable {
  const table = getMergeTable(list);
  const titleRows = list.rows.slice(0, list.headerRowIndex ?? 0);
  const columnIndexes = Object.values(list.columnIndexByNodeId);
  const totalRecord = endsWithTotal(table.records) ? table.records.at(-1) : null;
  const isPrinted = (record: string[]) =>
    record !== totalRecord && columnIndexes.some((columnIndex) => record[columnIndex]);
  const records = table.records.filter(isPrinted);
  // Without a usable field, the user needs every record to choose one.
  if (records.length === 0) return { ...table, omittedRows: titleRows };
  const omittedRecords = table.records.filter((record) => !isPrinted(record));
  return { ...table, records, omittedRows: [...titleRows, ...omittedRecords] };
}

/** Returns `table`, or throws when it has no record or exceeds a limit. */
export function validateTable(table: MergeTable): MergeTable {
  if (table.records.length === 0) throw new EmptyListError();
  assertWithinLimit('mergeRowCount', table.records.length);
  for (const cell of table.records.flat()) assertWithinLimit('textLength', cell.length);
  return table;
}

/** "Name" beside a column of one part holds the other part, as in "Name, Surname". */
function findNamePartIndexes(columnNames: string[], records: string[][]): number[] | null {
  const kinds = columnNames.map(getColumnKind);
  const nameIndex = kinds.indexOf('name');
  let firstIndex = kinds.indexOf('firstName');
  let lastIndex = kinds.indexOf('lastName');
  if (nameIndex !== -1) {
    // A longer label, such as "Full name", is never one part.
    if (/[ _]|full/i.test(columnNames[nameIndex] ?? '')) return null;
    if (containsColumn(records, nameIndex, Math.max(firstIndex, lastIndex))) return null;
    if (firstIndex === -1) firstIndex = nameIndex;
    else if (lastIndex === -1) lastIndex = nameIndex;
    else return null;
  }
  if (firstIndex === -1 || lastIndex === -1) return null;
  return [firstIndex, kinds.indexOf('middleName'), lastIndex].filter((index) => index !== -1);
}

/** True when most names already start or end with their part, as in "Ana Lee, Lee". */
function containsColumn(records: string[][], nameIndex: number, partIndex: number): boolean {
  const matches = records.filter(
    ({ [nameIndex]: name = '', [partIndex]: part = '' }) =>
      name.startsWith(`${part} `) || name.endsWith(` ${part}`),
  );
  return matches.length > records.length / 2;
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
