import { getSubpathsBounds, stretchSubpaths } from './pathBounds';
import { formatPathData, parsePathData } from './pathData';

test('bounds follow the curve and not its handles', () => {
  const bounds = getSubpathsBounds(parsePathData('M0 0C0 100 100 100 100 0'));

  expect(bounds).toEqual({ x: 0, y: 0, width: 100, height: 75 });
});

test('stretching fills the given size from the origin', () => {
  const subpaths = stretchSubpaths(parsePathData('M10 10L20 30'), { width: 100, height: 10 });

  expect(formatPathData(subpaths)).toBe('M0 0L100 10');
});

test('stretching keeps a horizontal line horizontal', () => {
  const subpaths = stretchSubpaths(parsePathData('M10 10H20'), { width: 100, height: 50 });

  expect(formatPathData(subpaths)).toBe('M0 0L100 0');
});
