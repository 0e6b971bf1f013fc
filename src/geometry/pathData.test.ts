import { formatPathData, parsePathData } from './pathData';

test.each([
  ['relative and shorthand lines', 'm10 10h20v20z', 'M10 10L30 10L30 30Z'],
  ['a quadratic curve', 'M0 0Q30 30 60 0', 'M0 0C20 20 40 20 60 0'],
  ['a segment after a close', 'M0 0H10V10ZL0 5', 'M0 0L10 0L10 10ZM0 0L0 5'],
])('%s becomes absolute lines and cubics', (_description, pathData, expected) => {
  expect(formatPathData(parsePathData(pathData))).toBe(expected);
});

test('a closing point that repeats the first point is merged into it', () => {
  const [subpath] = parsePathData('M0 0L10 0C10 10 0 10 0 0Z');

  expect(subpath.points).toMatchObject([{ x: 0, y: 0, inHandle: { x: 0, y: 10 } }, { x: 10 }]);
});

test.each([
  ['symmetric', 'M0 10C0 5 5 0 10 0C15 0 20 5 20 10'],
  ['smooth', 'M0 10C0 5 5 0 10 0C18 0 20 5 20 10'],
  ['corner', 'M0 10C0 5 5 0 10 0C10 5 20 5 20 10'],
])('the handles of a point make it %s', (expectedKind, pathData) => {
  expect(parsePathData(pathData)[0].points[1].kind).toBe(expectedKind);
});
