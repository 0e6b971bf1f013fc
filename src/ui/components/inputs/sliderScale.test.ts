import { adjustValue, convertFractionToValue, convertValueToFraction } from './sliderScale';

const FONT_SIZE_RANGE = { min: 4, max: 999, step: 1, scale: 'logarithmic' };
const LINE_HEIGHT_RANGE = { min: 0.5, max: 3, step: 0.1, scale: 'linear' };

test('a linear track snaps to the step without floating-point noise', () => {
  expect(convertFractionToValue(0.29, LINE_HEIGHT_RANGE)).toBe(1.2);
});

test('a logarithmic track gives its first half to the low values', () => {
  expect(convertFractionToValue(0.5, FONT_SIZE_RANGE)).toBe(94);
});

test.each([
  [-0.5, 4],
  [1.5, 999],
])('a finger at fraction %d, beyond the track, selects %d', (fraction, expected) => {
  expect(convertFractionToValue(fraction, FONT_SIZE_RANGE)).toBe(expected);
});

test.each([4, 12, 260, 999])('the position of %d selects it again', (value) => {
  const fraction = convertValueToFraction(value, FONT_SIZE_RANGE);

  expect(convertFractionToValue(fraction, FONT_SIZE_RANGE)).toBe(value);
});

test('a screen reader adjustment moves a short range by one step', () => {
  expect(adjustValue(5, -1, { min: 3, max: 8, step: 1, scale: 'linear' })).toBe(4);
});
