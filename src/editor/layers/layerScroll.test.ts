import { getAutoScrollVelocity, getRevealingStart } from './layerScroll';

const RANGE = { start: 10, length: 6 };

test.each([
  ['the middle', 3, 0],
  ['the top edge', 0, -7],
  ['the bottom edge', 6, 7],
  ['a point far below the list', 20, 60],
])('a drag at %s (row %d) scrolls %d rows per second', (_name, pointerOffset, expectedVelocity) => {
  expect(getAutoScrollVelocity(pointerOffset, RANGE)).toBe(expectedVelocity);
});

test('centers a selected row that is out of view', () => {
  expect(getRevealingStart([40, 90], RANGE)).toBe(37.5);
});

test('does not scroll while any selected row is visible', () => {
  expect(getRevealingStart([2, 12], RANGE)).toBeNull();
});

test('does not scroll for an empty selection', () => {
  expect(getRevealingStart([], RANGE)).toBeNull();
});
