import { findHeaderRowIndex } from './headerRow';
import { DELIMITERS, SEPARATOR_LINE_PATTERN, splitLines, type Delimiter } from './listText';

const SAMPLE_LENGTH = 20_000;

/**
 * Returns null for a list of one column. Papa Parse's own guess is not used, because it splits
 * "Moreno, Isabella" and is misled by a title line.
 */
export function detectDelimiter(text: string): Delimiter | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(sample)?.[1];
  const unquotedSample = sample.replace(/"[^"]*"/g, (cell) => cell.replace(/["\t;,\r\n]/g, '_'));
  const lines = splitLines(unquotedSample).filter((line) => line.trim() !== '');
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: lines.map((line) => line.split(delimiter)),
  }));
  const candidate =
    candidates.find(({ delimiter }) => delimiter === declaredDelimiter) ??
    candidates.find(({ rows }) => hasColumns(rows) && hasHeaderColumns(rows)) ??
    candidates.find(
      ({ delimiter, rows }) => hasColumns(rows) && !(delimiter === ',' && hasCommasInNames(rows)),
    ) ??
    candidates.find(({ rows }) => hasHeaderColumns(rows));
  return candidate?.delimiter ?? null;
}

function hasColumns(rows: string[][]): boolean {
  const splitRowCount = rows.filter((row) => row.length > 1).length;
  return splitRowCount > 0 && splitRowCount >= rows.length / 2;
}

function hasHeaderColumns(rows: string[][]): boolean {
  const headerRowIndex = findHeaderRowIndex(rows);
  return headerRowIndex !== null && (rows[headerRowIndex]?.length ?? 0) > 1;
}

/** A name's comma is followed by a space and more of the name. Few names in a list have two. */
function hasCommasInNames(rows: string[][]): boolean {
  const continuesName = (cell: string) => /^\s+\S/.test(cell);
  const laterCells = rows.flatMap((row) => row.slice(1));
  const wideRowCount = rows.filter((row) => row.length > 2).length;
  const isWideTable = wideRowCount > Math.max(1, rows.length / 2);
  return !isWideTable && laterCells.filter(continuesName).length > laterCells.length / 2;
}
