/** The digits of Arabic, Persian and Hindi keypads, each from 0 to 9. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

export function convertToAsciiDigits(text: string): string {
  return text.replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10));
}
