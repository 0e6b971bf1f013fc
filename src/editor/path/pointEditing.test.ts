import { formatPathData, parsePathData } from '../../geometry/pathData';
import { deletePoints, moveHandle, setPointKind } from './pointEditing';

const MIDDLE_INDEX = { subpathIndex: 0, pointIndex: 1 };

test.each([
  ['smooth', 'M0 0C0 0 20 0 30 0C60 0 120 0 120 0'],
  ['symmetric', 'M0 0C0 0 10 0 30 0C50 0 120 0 120 0'],
])('making a corner %s gives it collinear handles', (kind, expectedPathData) => {
  const subpaths = setPointKind(parsePathData('M0 0H30H120'), [MIDDLE_INDEX], kind);

  expect(formatPathData(subpaths)).toBe(expectedPathData);
});

test.each([
  ['corner', { x: 20, y: 0 }],
  ['smooth', { x: 30, y: -10 }],
  ['symmetric', { x: 30, y: -40 }],
])('moving a handle of a %s point puts the opposite handle at %j', (kind, expectedHandle) => {
  const subpaths = parsePathData('M0 0C0 0 20 0 30 0C60 0 120 0 120 0');
  subpaths[0].points[1].kind = kind;

  const [{ points }] = moveHandle(subpaths, MIDDLE_INDEX, 'outHandle', { x: 30, y: 40 });

  expect(points[1].inHandle).toEqual(expectedHandle);
});

test('a subpath with one remaining point is deleted', () => {
  const subpaths = deletePoints(parsePathData('M0 0H30M0 10H30'), [MIDDLE_INDEX]);

  expect(formatPathData(subpaths)).toBe('M0 10L30 10');
});
