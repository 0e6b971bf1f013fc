import { clampNumber, roundNumber } from '../../../geometry/scalar';
import { convertToAsciiDigits } from '../../../text/localDigits';

export interface NumberRules {
  min: number;
  max: number;
  /** The value is rounded to this many decimals. */
  decimalCount: number;
  unit?: string;
}

/** `error` is in the user's words. */
type ParsedNumber = { value: number; error: null } | { value: null; error: string };

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Reads as a whole number with a thousands separator, and also as a number with three decimals. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const THOUSANDS_SPACE_PATTERN = /(\d)\s(?=\d{3}(\D|$))/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Reads a number as people type it: `8.5`, `8,5`, `1 080`, `−4`, or with the field's unit. */
export function parseNumber(text: string, rules: NumberRules): ParsedNumber {
  const { decimalCount, unit } = rules;
  const digits = normalizeNumberText(text, unit);
  const exactValue = DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;

  // A field with three decimals displays values such as 8.125 itself.
  const isDisplayFormat = decimalCount >= 3 && digits.includes('.');
  if (AMBIGUOUS_PATTERN.test(digits) && !isDisplayFormat) {
    const decimalValue = roundNumber(exactValue, Math.max(2, decimalCount));
    return { value: null, error: `Did you mean ${digits.replace(/[.,]/, '')} or ${decimalValue}?` };
  }

  const value = roundNumber(exactValue, decimalCount);
  const min = roundNumber(rules.min, decimalCount);
  const max = roundNumber(rules.max, decimalCount);
  return value >= min && value <= max
    ? { value: clampNumber(value, rules.min, rules.max), error: null }
    : { value: null, error: `Enter a number from ${min} to ${formatNumber(max, rules)}` };
}

/** Formats a value with its unit, such as "90°" or "12.5 mm". */
export function formatNumber(
  value: number,
  { decimalCount, unit = '' }: Pick<NumberRules, 'decimalCount' | 'unit'>,
): string {
  const separator = /^[a-z]/i.test(unit) ? ' ' : '';
  return `${roundNumber(value, decimalCount)}${separator}${unit}`;
}

/** Converts a range in px to a unit. It rounds inward, so that every value in the result is valid. */
export function convertPixelRange(
  { minPx, maxPx }: { minPx: number; maxPx: number },
  pixelsPerUnit: number,
  decimalCount: number,
): NumberRules {
  const precision = 10 ** decimalCount;
  return {
    min: Math.ceil((minPx * precision) / pixelsPerUnit) / precision,
    max: Math.floor((maxPx * precision) / pixelsPerUnit) / precision,
    decimalCount,
  };
}

function normalizeNumberText(text: string, unit = ''): string {
  const trimmedText = convertToAsciiDigits(text.normalize('NFKC')).trim().toLowerCase();
  const unitLength = trimmedText.endsWith(unit.toLowerCase()) ? unit.length : 0;
  return trimmedText
    .slice(0, trimmedText.length - unitLength)
    .trim()
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/^[−–-]\s*/, '-')
    .replace(THOUSANDS_SPACE_PATTERN, '$1');
}
