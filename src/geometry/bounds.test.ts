import { fitSize, transformBounds, uniteBounds } from './bounds';
import { createRotation } from './matrix';

const SQUARE = { x: 0, y: 0, width: 100, height: 100 };

test('united bounds contain every entry', () => {
  const bounds = uniteBounds([SQUARE, { x: -20, y: 50, width: 10, height: 100 }]);

  expect(bounds).toEqual({ x: -20, y: 0, width: 120, height: 150 });
});

test('the bounds of a square rotated by 45° span its diagonal', () => {
  const bounds = transformBounds(SQUARE, createRotation(45));

  expect(bounds).toMatchObject({ x: expect.closeTo(-70.71), width: expect.closeTo(141.42) });
});

test.each([
  ['contain', { x: 0, y: 25, width: 100, height: 50 }],
  ['cover', { x: -50, y: 0, width: 200, height: 100 }],
])('fitting with %s centers the scaled size', (mode, expected) => {
  expect(fitSize({ width: 20, height: 10 }, SQUARE, mode)).toEqual(expected);
});
