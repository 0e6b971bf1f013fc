import { formatPathData, parsePathData } from '../../geometry/pathData';
import { closeSubpath, openSubpath, splitSegment } from './subpathEditing';

test('splitting a curve gives its two de Casteljau halves', () => {
  const subpaths = splitSegment(parsePathData('M0 0C0 80 80 80 80 0'), {
    subpathIndex: 0,
    pointIndex: 0,
    t: 0.5,
  });

  expect(formatPathData(subpaths)).toBe('M0 0C0 40 20 60 40 60C60 60 80 40 80 0');
});

test('the closing segment can be split', () => {
  const subpaths = splitSegment(parsePathData('M0 0H80V80Z'), {
    subpathIndex: 0,
    pointIndex: 2,
    t: 0.5,
  });

  expect(formatPathData(subpaths)).toBe('M0 0L80 0L80 80L40 40Z');
});

test('opening a subpath at a point keeps every segment', () => {
  const subpaths = openSubpath(parsePathData('M0 0H80V80Z'), { subpathIndex: 0, pointIndex: 1 });

  expect(formatPathData(subpaths)).toBe('M80 0L80 80L0 0L80 0');
});

test('closing a subpath merges ends that coincide', () => {
  expect(formatPathData(closeSubpath(parsePathData('M0 0H80V80L0 0'), 0))).toBe('M0 0L80 0L80 80Z');
});
