import { dequal } from 'dequal';

import { type Design } from '../document/design';
import { type MergeList } from '../document/mergeList';
import { type NodeId } from '../document/node';
import { createDefaultMapping, getTextNodes } from './fields';
import { detectDelimiter } from './list/detectDelimiter';
import { findHeaderRowIndex } from './list/headerRow';
import { formatListText, parseListText, splitLines, type ListText } from './list/listText';
import { getMergeTable, validateTable } from './mergeTable';

export interface MergeTarget {
  design: Design;
  /** The text node that the user chose for the names. */
  selectedNodeId?: NodeId;
}

/** A list with its source, which can be parsed again with another delimiter. */
export interface ImportedList {
  list: MergeList;
  source: ListText;
}

/** Detects the header row and the fields, and the delimiter unless one is given. */
export function importList(
  text: string,
  target: MergeTarget,
  delimiter = detectDelimiter(text),
): ImportedList {
  const source = { text, delimiter };
  const rows = parseListText(source);
  const nodeNames = getTextNodes(target.design).map(({ name }) => name);
  return { source, list: createList(rows, findHeaderRowIndex(rows, nodeNames), target) };
}

/** Imports the edited text of `previous`. The user's choices are kept while its columns remain. */
export function reviseList(previous: MergeList, text: string, target: MergeTarget): ImportedList {
  const previousSource = formatListText(previous.rows);
  const previousLines = new Set(splitLines(previousSource.text));
  const isSameList = splitLines(text).some((line) => previousLines.has(line));
  const delimiter = isSameList ? previousSource.delimiter : detectDelimiter(text);
  const { list, source } = importList(text, target, delimiter);

  const topRowIndex = previous.headerRowIndex ?? 0;
  const hasSameTopRow = dequal(list.rows[topRowIndex], previous.rows[topRowIndex]);
  const headerRowIndex = hasSameTopRow ? previous.headerRowIndex : list.headerRowIndex;
  const revisedList = { ...previous, rows: list.rows, headerRowIndex };
  const { columnNames } = validateTable(getMergeTable(revisedList));
  const hasSameColumns = dequal(columnNames, getMergeTable(previous).columnNames);
  return { source, list: hasSameColumns ? revisedList : list };
}

/** Fields that the user has changed are kept. Default fields follow the new header. */
export function changeHeaderRow(
  list: MergeList,
  headerRowIndex: number | null,
  target: MergeTarget,
): MergeList {
  const { columnNames } = validateTable(getMergeTable({ ...list, headerRowIndex }));
  const keepsFields =
    !dequal(list, createList(list.rows, list.headerRowIndex, target)) &&
    Object.values(list.columnIndexByNodeId).every((index) => index < columnNames.length);
  return keepsFields ? { ...list, headerRowIndex } : createList(list.rows, headerRowIndex, target);
}

function createList(
  rows: string[][],
  headerRowIndex: number | null,
  { design, selectedNodeId }: MergeTarget,
): MergeList {
  const table = validateTable(getMergeTable({ rows, headerRowIndex }));
  const columnIndexByNodeId = createDefaultMapping(design, table, selectedNodeId);
  return { rows, headerRowIndex, columnIndexByNodeId };
}
