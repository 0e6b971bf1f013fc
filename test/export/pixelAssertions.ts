import { type Point } from '../../src/geometry/point';
import { getPixel, type RgbaImage } from '../support/pixels';

const COLOR_TOLERANCE = 3;

/** Asserts that each RGB channel at `point` is within 3 of `expected`. */
export function expectColor(image: RgbaImage, { x, y }: Point, expected: number[]): void {
  const pixel = getPixel(image, x, y);
  const actual = expected.map((value, index) =>
    Math.abs((pixel[index] ?? 0) - value) <= COLOR_TOLERANCE ? value : pixel[index],
  );
  expect(actual).toEqual(expected);
}

export function getDarkestChannel({ pixels }: RgbaImage): number {
  return pixels.reduce((darkest, value) => (value < darkest ? value : darkest));
}
