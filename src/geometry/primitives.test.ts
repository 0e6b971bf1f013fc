import { getSubpathsBounds } from './pathBounds';
import { formatPathData } from './pathData';
import { createRectSubpaths, createRegularPolygonSubpaths, createStarSubpaths } from './primitives';

test('a corner radius over half of the height makes a pill with no repeated point', () => {
  const [{ points }] = createRectSubpaths({ x: 0, y: 0, width: 100, height: 20 }, 999);

  expect(points.map(({ x, y }) => `${x},${y}`).join(' ')).toBe('10,0 90,0 100,10 90,20 10,20 0,10');
});

test('a polygon starts with a vertex at the top', () => {
  const subpaths = createRegularPolygonSubpaths({ width: 100, height: 60 }, 3);

  expect(formatPathData(subpaths)).toBe('M50 0L100 60L0 60Z');
});

test('a star fills its box', () => {
  const bounds = getSubpathsBounds(createStarSubpaths({ width: 200, height: 100 }, 5, 0.4));

  expect(bounds).toMatchObject({ width: expect.closeTo(200), height: expect.closeTo(100) });
});
