import { getRulerTicks } from './rulerTicks';

const PIXELS = { unit: 'px', pixelsPerUnit: 1 };
const MILLIMETERS = { unit: 'mm', pixelsPerUnit: 10 };
const INCHES = { unit: 'in', pixelsPerUnit: 300 };

test.each([
  { scale: PIXELS, zoom: 0.25, expectedLabels: ['-200', '0', '200', '400'] },
  { scale: MILLIMETERS, zoom: 0.1, expectedLabels: ['-50', '0', '50', '100'] },
  { scale: MILLIMETERS, zoom: 50, expectedLabels: ['-0.1', '0', '0.1', '0.2'] },
  { scale: INCHES, zoom: 0.2, expectedLabels: ['-1', '0', '1', '2'] },
])('labels round values of $scale.unit at zoom $zoom', ({ scale, zoom, expectedLabels }) => {
  const ticks = getRulerTicks({ origin: 70, length: 200, zoom }, scale);

  expect(ticks.flatMap(({ label }) => label ?? [])).toEqual(expectedLabels);
});

test('puts zero at the page origin', () => {
  const ticks = getRulerTicks({ origin: 34, length: 200, zoom: 1 }, PIXELS);

  expect(ticks).toContainEqual({ position: 34, label: '0' });
});

test('divides an inch into eighths', () => {
  const ticks = getRulerTicks({ origin: 0, length: 59, zoom: 0.2 }, INCHES);

  expect(ticks).toHaveLength(8);
});
