import { computeMenuPosition } from './menuPosition';

const AREA = { x: 10, y: 50, width: 370, height: 750 };
const SIZE = { width: 200, height: 300 };

test('centers the menu below its anchor', () => {
  const anchor = { x: 180, y: 100, width: 40, height: 40 };

  expect(computeMenuPosition(anchor, SIZE, AREA)).toEqual({ x: 100, y: 144 });
});

test('opens above an anchor near the bottom', () => {
  expect(computeMenuPosition({ x: 200, y: 700 }, SIZE, AREA).y).toBe(396);
});

test('stays inside the area beside an anchor at its edge', () => {
  expect(computeMenuPosition({ x: 385, y: 100 }, SIZE, AREA).x).toBe(180);
});

test('stays inside the area when it fits on neither side of the anchor', () => {
  expect(computeMenuPosition({ x: 200, y: 400 }, { ...SIZE, height: 600 }, AREA).y).toBe(200);
});

test('centers a menu that has no anchor', () => {
  expect(computeMenuPosition(null, SIZE, AREA)).toEqual({ x: 95, y: 275 });
});
