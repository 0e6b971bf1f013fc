import { createPageSize, getPageRect } from '../../document/pageSize';
import { getBoundsCorners } from '../../geometry/bounds';
import { transformPoint } from '../../geometry/matrix';
import { getPlacementMatrix, layOutSheets } from './layOutSheets';
import { POINTS_PER_MILLIMETER } from './sheet';

const BADGE = createPageSize({ width: 90, height: 55, unit: 'mm' });
const UPRIGHT_CARD = createPageSize({ width: 55, height: 90, unit: 'mm' });
const ON_A4 = { severalPerSheet: { paper: 'a4', isTwoSided: false } };
const TWO_SIDED_ON_A4 = { severalPerSheet: { paper: 'a4', isTwoSided: true } };

function getPageIndexes(sheets) {
  return sheets.map(({ placements }) => placements.map(({ pageIndex }) => pageIndex));
}

function convertToMillimeters(lengthPt) {
  return Number((lengthPt / POINTS_PER_MILLIMETER).toFixed(2));
}

test('28 badges of 90 × 55 mm make three A4 sheets', () => {
  const sheets = layOutSheets(BADGE, 28, ON_A4);

  expect(sheets.map(({ placements }) => placements.length)).toEqual([10, 10, 8]);
  expect(getPageIndexes(sheets).flat()).toEqual([...Array(28).keys()]);
});

test('one business card fills a US Letter sheet with twelve copies', () => {
  const card = createPageSize({ width: 3.5, height: 2, unit: 'in' });

  const sheets = layOutSheets(card, 1, { severalPerSheet: { paper: 'letter', isTwoSided: false } });

  expect(getPageIndexes(sheets)).toEqual([Array(12).fill(0)]);
});

test('cards rotate when more of them then fit', () => {
  const [{ placements }] = layOutSheets(UPRIGHT_CARD, 1, ON_A4);

  expect(placements.map(({ rotation }) => rotation)).toEqual(Array(10).fill(90));
});

test('two-sided cards alternate a sheet of fronts with a sheet of backs', () => {
  expect(getPageIndexes(layOutSheets(BADGE, 6, TWO_SIDED_ON_A4))).toEqual([
    [0, 2, 4],
    [1, 3, 5],
  ]);
});

test.each([
  ['an upright', BADGE],
  ['a rotated', UPRIGHT_CARD],
])("the back of %s card has its top right corner behind the front's top left", (_label, size) => {
  const [topLeft, topRight] = getBoundsCorners(getPageRect(size));

  const [front, back] = layOutSheets(size, 6, TWO_SIDED_ON_A4);

  const frontCorner = transformPoint(topLeft, getPlacementMatrix(size, front.placements[0]));
  const backCorner = transformPoint(topRight, getPlacementMatrix(size, back.placements[0]));
  expect(convertToMillimeters(frontCorner.x + backCorner.x)).toBe(210);
  expect(backCorner.y).toBeCloseTo(frontCorner.y);
});

test.each([
  ['share a cut without bleed', false, [15, 105, 195]],
  ['have two cuts between them with bleed', true, [12, 102, 108, 198]],
])('neighboring cards %s', (_label, hasBleed, expectedXs) => {
  const [{ marks }] = layOutSheets(BADGE, 1, { ...ON_A4, hasBleed });

  const verticalMarks = marks.filter(({ points }) => points[0].x === points[1].x);
  const cutXs = new Set(verticalMarks.map(({ points }) => convertToMillimeters(points[0].x)));
  expect([...cutXs]).toEqual(expectedXs);
});

test('a page that is larger than the paper is refused', () => {
  const poster = createPageSize({ width: 297, height: 420, unit: 'mm' });

  expect(() => layOutSheets(poster, 1, ON_A4)).toThrow('does not fit a4');
});
