import { formatNumber, parseNumber } from './parseNumber';

const RULES = { min: -100, max: 2000, decimalCount: 2, unit: 'mm' };

test.each([
  ['8.5', 8.5],
  ['8,5', 8.5],
  ['  8.5 ', 8.5],
  [',5', 0.5],
  ['8.', 8],
  ['-4', -4],
  ['− 4', -4],
  ['1 080', 1080],
  ['1\u00A0080,5', 1080.5],
  ['12 MM', 12],
  ['１２', 12],
  ['١٢٫٥', 12.5],
  ['۱۲', 12],
  ['१२', 12],
  ['0,125', 0.13],
])('reads %j as %d', (text, expected) => {
  expect(parseNumber(text, RULES).value).toBe(expected);
});

test.each(['', ' ', 'abc', '1e3', '0x10', '8 5', '1.2.3', '12 in', '2001', '-101'])(
  'rejects %j and names the range',
  (text) => {
    expect(parseNumber(text, RULES).error).toBe('Enter a number from -100 to 2000 mm');
  },
);

test.each(['1,080', '1.080'])('asks which reading of %s is meant', (text) => {
  expect(parseNumber(text, RULES).error).toBe('Did you mean 1080 or 1.08?');
});

test('suggests a reading that the field accepts', () => {
  expect(parseNumber('1.125', RULES).error).toBe('Did you mean 1125 or 1.13?');
});

test('reads 8.125 as a decimal in a field with three decimals', () => {
  expect(parseNumber('8.125', { ...RULES, decimalCount: 3 }).value).toBe(8.125);
});

test('reads the rounded limit that an error names as the exact limit', () => {
  expect(parseNumber('1.35', { ...RULES, min: 1.3547 }).value).toBe(1.3547);
});

test.each([
  ['mm', '12.35 mm'],
  ['%', '12.35%'],
  [undefined, '12.35'],
])('formats a value with the unit %s', (unit, expected) => {
  expect(formatNumber(12.3456, { decimalCount: 2, unit })).toBe(expected);
});
