import { getGlyphs, getRunOffsets, layoutText, MONOSPACE } from '../../../test/support/layoutText';
import { containsBounds, expandBounds } from '../../geometry/bounds';
import { invertMatrix, transformPoint } from '../../geometry/matrix';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { getGlyphMatrix, getGlyphRunOutline } from '../glyphOutlines';

const getRoundedValues = (layout, key) =>
  getGlyphs(layout).map((glyph) => Math.round(glyph[key]) + 0);

test('centers the ascent-to-descent box in lines of size × lineHeight', async () => {
  const layout = await layoutText('a\nb', { ...MONOSPACE, lineHeight: 2 });

  expect(layout.bounds).toEqual({ x: 0, y: 0, width: 60, height: 400 });
  expect(getGlyphs(layout).map(({ y }) => y)).toEqual([137.5, 337.5]);
});

test('positions identical paragraphs on their own lines', async () => {
  const layout = await layoutText('a\na', { ...MONOSPACE, lineHeight: 1 });

  expect(getGlyphs(layout).map(({ y }) => y)).toEqual([87.5, 187.5]);
});

test('gives empty text selectable bounds', async () => {
  expect((await layoutText('')).bounds).toEqual({ x: 0, y: 0, width: 20, height: 120 });
});

test.each([
  ['left', 0],
  ['center', 415],
  ['right', 830],
])('aligns %s regardless of trailing spaces and letter spacing', async (align, expectedX) => {
  const fields = { ...MONOSPACE, sizing: 'wrap', width: 1000, letterSpacing: 0.5, align };

  expect(getRunOffsets(await layoutText('ab  ', fields))).toEqual([expectedX]);
});

test('justifies every line of a paragraph but the last', async () => {
  const fields = { ...MONOSPACE, sizing: 'wrap', width: 250, align: 'justify' };

  const layout = await layoutText('a b c d', fields);

  expect(getRoundedValues(layout, 'x')).toEqual([0, 60, 190, 0, 60, 120]);
});

test('grows centered text of automatic width from its center', async () => {
  const layout = await layoutText('abcde', { ...MONOSPACE, width: 100, align: 'center' });

  expect(layout.bounds).toMatchObject({ x: -100, width: 300 });
});

test.each([0, 140])('contains swashes in the ink bounds at a curve of %i°', async (curveAngle) => {
  const layout = await layoutText('Jolly Quay', { fontId: 'great-vibes', curveAngle });

  const outlineBounds = getSubpathsBounds(layout.runs.flatMap(getGlyphRunOutline));
  expect(containsBounds(expandBounds(layout.inkBounds, 0.01), outlineBounds)).toBe(true);
});

describe('shrink to fit', () => {
  const fields = { ...MONOSPACE, sizing: 'shrink', width: 1350, lineHeight: 1 };
  const longName = 'Maximiliana Wolfeschlegel-Featherstonehaugh I';

  test('leaves a short name at its size', async () => {
    expect(await layoutText('Li', fields)).toMatchObject({ lineCount: 1, drawnSize: 100 });
  });

  test('shrinks a 45-character name onto one line', async () => {
    const layout = await layoutText(longName, fields);

    expect(layout).toMatchObject({ lineCount: 1, drawnSize: expect.closeTo(50) });
  });

  test('centers the shrunk line in the bounds of the unshrunk text', async () => {
    const layout = await layoutText(longName, fields);

    expect(layout.bounds).toEqual({ x: 0, y: 0, width: 1350, height: 100 });
    expect(getGlyphs(layout)[0].y).toBeCloseTo(68.75);
  });
});

describe('curve', () => {
  test.each([
    [180, [-60, 0, 60]],
    [-180, [60, 0, -60]],
  ])('turns the letters along an arc of %i°', async (curveAngle, expectedRotations) => {
    const layout = await layoutText('abc', { ...MONOSPACE, curveAngle });

    expect(getRoundedValues(layout, 'rotation')).toEqual(expectedRotations);
  });

  test('keeps the middle letter where it was', async () => {
    const layout = await layoutText('abc', { ...MONOSPACE, curveAngle: 120 });

    expect(getGlyphs(layout)[1]).toMatchObject({ x: expect.closeTo(60), y: expect.closeTo(97.5) });
  });

  test.each([
    [180, 'top', -62],
    [-180, 'bottom', -55],
  ])(
    'at %i°, joins the %s of the headline of a narrow and a wide syllable',
    async (curveAngle, _edge, y) => {
      const { runs } = await layoutText('रस्ते कमल', { fontId: 'noto-sans', curveAngle });
      const [narrow, wide] = runs[0].clusters;

      const start = transformPoint({ x: 0, y }, getGlyphMatrix(wide, 1));
      const startInNarrow = transformPoint(start, invertMatrix(getGlyphMatrix(narrow, 1)));

      expect(startInNarrow.x).toBeLessThan(narrow.width);
      expect(Math.abs(startInNarrow.y - y)).toBeLessThan(2);
    },
  );

  test('has square bounds for a full circle', async () => {
    const { bounds } = await layoutText('a'.repeat(40), { ...MONOSPACE, curveAngle: 360 });

    expect(bounds.width).toBeCloseTo(bounds.height);
  });
});
