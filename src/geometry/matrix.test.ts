import {
  createRotation,
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from './matrix';

test('a product applies the inner matrix first', () => {
  const matrix = multiplyMatrices(createScale(2, 2), createTranslation({ x: 10, y: 0 }));

  expect(transformPoint({ x: 1, y: 1 }, matrix)).toEqual({ x: 22, y: 2 });
});

test('a positive rotation turns clockwise about the pivot', () => {
  const point = transformPoint({ x: 20, y: 10 }, createRotation(90, { x: 10, y: 10 }));

  expect(point).toEqual({ x: expect.closeTo(10), y: expect.closeTo(20) });
});

test('the inverse maps a transformed point back', () => {
  const matrix = multiplyMatrices(createRotation(30), createScale(2, -3, { x: 5, y: 7 }));

  const point = transformPoint(transformPoint({ x: 4, y: 9 }, matrix), invertMatrix(matrix));

  expect(point).toEqual({ x: expect.closeTo(4), y: expect.closeTo(9) });
});

test('a singular matrix has no inverse', () => {
  expect(() => invertMatrix(createScale(0, 1))).toThrow('matrix must be invertible');
});
