import fc from 'fast-check';

import { findExceededLimit, getLargestScale, getScaledSize, RASTER_SCALES } from './rasterSize';

test('an A3 page at 300 dpi is over 100 megapixels at 3× and 4×', () => {
  const page = { widthPx: 3508, heightPx: 4961 };

  const limits = RASTER_SCALES.map((scale) => findExceededLimit(page, scale, 'png'));

  expect(limits).toEqual([null, null, 'megapixels', 'megapixels']);
});

test('a side of 16384 px fits a PNG but not a WebP', () => {
  const page = { widthPx: 4096, heightPx: 100 };

  expect(findExceededLimit(page, 4, 'png')).toBeNull();
  expect(findExceededLimit(page, 4, 'webp')).toBe('side');
});

test.each([
  [20_000, 20_000, { width: 10_000, height: 10_000 }],
  [20_000, 1000, { width: 16_384, height: 819 }],
])('the largest size of a %d × %d px page is %j', (widthPx, heightPx, expected) => {
  const page = { widthPx, heightPx };

  expect(getScaledSize(page, getLargestScale(page, 'png'))).toEqual(expected);
});

test('the largest scale of any page is within the limits', () => {
  const side = fc.integer({ min: 16, max: 20_000 });
  const isWithinLimits = (page) =>
    findExceededLimit(page, getLargestScale(page, 'webp'), 'webp') === null;

  fc.assert(fc.property(fc.record({ widthPx: side, heightPx: side }), isWithinLimits), { seed: 1 });
});
