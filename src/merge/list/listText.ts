import Papa from 'papaparse';

import { assertWithinLimit } from '../../document/limits';
import { UnclosedQuoteError } from './errors';
import { HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { LIST_MARKER_PATTERN, removeListMarkers } from './listMarkers';

/** In order of precedence: a cell is least likely to contain the first. */
export const DELIMITERS = ['\t', ';', ','] as const;

export type Delimiter = (typeof DELIMITERS)[number];

export interface ListText {
  text: string;
  /** Null makes each line one cell. */
  delimiter: Delimiter | null;
}

/** Excel's declaration of the delimiter, on the first line. */
export const SEPARATOR_LINE_PATTERN = /^\uFEFF?"?sep=(.)"?[\t;,]*$/im;
/** Chat apps put these lines around a copied table. */
const CODE_FENCE_PATTERN = /^```\w*$/gm;

/** Returns trimmed cells in rows of equal length, without empty rows and columns. */
export function parseListText({ text, delimiter }: ListText): string[][] {
  assertWithinLimit('mergeListMegabytes', text.length / 1e6);
  const separator = delimiter ?? Papa.UNIT_SEP;
  // Lines are emptied instead of removed, so that an error has the user's line number.
  const lines = splitLines(
    text
      .replace(/^\uFEFF/, '')
      .replace(SEPARATOR_LINE_PATTERN, '')
      .replace(CODE_FENCE_PATTERN, ''),
  );
  const csv = normalizeQuotes(removeListMarkers(lines).join('\n'), separator);

  const rows: string[][] = [];
  Papa.parse<string[]>(csv, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors: [error] }) {
      if (error) throw new UnclosedQuoteError(splitLines(csv.slice(0, error.index)).length);
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push(cells);
      // Stops early on a long list. The exact count is checked once the header row is known.
      assertWithinLimit('mergeRowCount', rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return removeEmptyColumns(rows);
}

/** Returns text that parses to `rows`. It uses commas, because phone keyboards have no tab key. */
export function formatListText(rows: string[][]): ListText {
  const hasColumns = rows.some((row) => row.length > 1);
  const text = Papa.unparse(rows, {
    delimiter: hasColumns ? ', ' : Papa.UNIT_SEP,
    newline: '\n',
    quotes: (cell: string) => (hasColumns && cell.includes(',')) || LIST_MARKER_PATTERN.test(cell),
  });
  return { text, delimiter: hasColumns ? ',' : null };
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/**
 * Rewrites two forms that people type and CSV forbids: spaces around a quoted cell, and a cell that
 * only starts with a quotation, such as `"Bud" Smith`.
 */
function normalizeQuotes(text: string, separator: string): string {
  const quotedCell = `("[^"]*(?:""[^"]*)*")[ \u00A0]*(?=${separator}|$)`;
  const cellWithQuotation = `("[^"\n${separator}]+"[^"\n${separator}][^\n${separator}]*)`;
  return text.replace(
    new RegExp(`(^|${separator})[ \u00A0]*(?:${quotedCell}|${cellWithQuotation})`, 'gm'),
    (_, start: string, quoted: string | undefined, literal: string) =>
      start + (quoted ?? Papa.unparse([[literal]])),
  );
}

function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[ \t\u00A0]+/g, ' ')
    .trim()
    .normalize('NFC');
}

function removeEmptyColumns(rows: string[][]): string[][] {
  const filledIndexes = new Set<number>();
  for (const row of rows) {
    row.forEach((cell, index) => cell !== '' && filledIndexes.add(index));
  }
  assertWithinLimit('mergeColumnCount', filledIndexes.size);
  const columnIndexes = [...filledIndexes].sort((first, second) => first - second);
  return rows.map((row) => columnIndexes.map((index) => row[index] ?? ''));
}
