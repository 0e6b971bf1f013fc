import { computeMeanError, getPixel, rasterize } from './pixels';
import { getSkia } from './skia';

function drawBlackRect(width) {
  return rasterize(4, 4, (canvas) => {
    canvas.drawRect({ x: 0, y: 0, width, height: 4 }, getSkia().Paint());
  });
}

test('reads a pixel as red, green, blue and alpha', () => {
  const image = rasterize(2, 2, (canvas) => canvas.clear(getSkia().Color('#102030')));

  expect(getPixel(image, 1, 1)).toEqual([16, 32, 48, 255]);
});

test('computes the mean error as a fraction of the full range', () => {
  expect(computeMeanError(drawBlackRect(1), drawBlackRect(2))).toBe(0.25);
});

test('limits the mean error to a region', () => {
  const region = { x: 1, y: 0, width: 1, height: 4 };

  expect(computeMeanError(drawBlackRect(1), drawBlackRect(2), region)).toBe(1);
});
