/** "Total" alone can be a name, and these forms cannot. */
const TOTAL_LABEL_PATTERN = /^(grand totals?|totals|total ?:)[\s:\d]*$/i;
const SUM_TOLERANCE = 0.005;

/** True when the last of `records` is a spreadsheet's total of the others. */
export function endsWithTotal(records: string[][]): boolean {
  const lastRecord = records.at(-1) ?? [];
  const [label = ''] = lastRecord;
  if (TOTAL_LABEL_PATTERN.test(label)) return true;
  if (label.toLowerCase() !== 'total') return false;
  return lastRecord.some((cell, columnIndex) => {
    const amounts = records.slice(0, -1).map((record) => parseAmount(record[columnIndex] ?? ''));
    const sum = amounts.reduce((subtotal, amount) => subtotal + (amount || 0), 0);
    const total = parseAmount(cell);
    return total === amounts.length || Math.abs(total - sum) < SUM_TOLERANCE;
  });
}

/** Reads "$1,200.50" and "1.200,50 €" alike. Returns NaN for text, such as "5B". */
function parseAmount(cell: string): number {
  if (/\d[a-z]$/i.test(cell)) return NaN;
  const decimalCount = /[.,](\d{1,2})\D*$/.exec(cell)?.[1]?.length ?? 0;
  return parseInt(cell.replace(/\D/g, ''), 10) / 10 ** decimalCount;
}
