import fc from 'fast-check';

import {
  getGlyphs,
  getRunOffsets,
  getRunTexts,
  layoutText,
  MONOSPACE,
} from '../../../test/support/layoutText';

const layoutWrapped = (content, width, fields = {}) =>
  layoutText(content, { ...MONOSPACE, sizing: 'wrap', width, ...fields });

describe('line breaking', () => {
  test('keeps a word on a line that it fits by half a pixel', async () => {
    expect(getRunTexts(await layoutWrapped('one two six', 420.5))).toEqual(['one two', 'six']);
  });

  test('wraps a word that overflows by half a pixel', async () => {
    expect(getRunTexts(await layoutWrapped('one two', 419.5))).toEqual(['one', 'two']);
  });

  test('breaks after a hyphen', async () => {
    expect(getRunTexts(await layoutWrapped('well-known', 400))).toEqual(['well-', 'known']);
  });

  test('draws a hyphen only at the soft hyphen where the line breaks', async () => {
    const layout = await layoutWrapped('Som\u00ADmer\u00ADfest\u00AD', 420);

    expect(getRunTexts(layout)).toEqual(['Sommer-', 'fest']);
  });

  test('breaks at an earlier soft hyphen when the hyphen would not fit', async () => {
    const layout = await layoutWrapped('a Som\u00ADmer\u00ADfest', 480);

    expect(getRunTexts(layout)).toEqual(['a Som-', 'merfest']);
  });

  test('does not break at a no-break space', async () => {
    expect(getRunTexts(await layoutWrapped('at 5\u00A0pm', 300))).toEqual(['at', '5\u00A0pm']);
  });

  test('splits a word that is wider than the box', async () => {
    expect(getRunTexts(await layoutWrapped('a abcdefg', 180))).toEqual(['a', 'abc', 'def', 'g']);
  });

  test('puts one character on each line of a box narrower than a character', async () => {
    expect(getRunTexts(await layoutWrapped('ab c', 0))).toEqual(['a', 'b', 'c']);
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])('starts one new line at %j', async (separator) => {
    expect((await layoutText(`a${separator}b`)).lineCount).toBe(2);
  });

  test('aligns text after a tab to the next tab stop', async () => {
    const glyphs = getGlyphs(await layoutText('a\tx\nabc\tx', MONOSPACE));

    expect(glyphs.filter(({ text }) => text === 'x').map(({ x }) => x)).toEqual([300, 300]);
  });

  test('keeps the breaks of an exactly fitting line at any uniform scale', async () => {
    const { width } = (await layoutText('Fresh bread')).bounds;

    await fc.assert(
      fc.asyncProperty(fc.double({ min: 0.01, max: 100, noNaN: true }), async (scale) => {
        const fields = { sizing: 'wrap', width: width * scale, size: 100 * scale };
        const layout = await layoutText('Fresh bread daily', fields);
        expect(getRunTexts(layout)).toEqual(['Fresh bread', 'daily']);
      }),
      { seed: 1 },
    );
  });

  test('lays out any string with finite coordinates', async () => {
    const textArbitrary = fc.record({
      content: fc.string({ unit: 'binary' }),
      listStyle: fc.constantFrom('none', 'bullet', 'price-with-leaders'),
      sizing: fc.constantFrom('auto', 'wrap', 'shrink'),
      width: fc.constantFrom(0, 300),
      letterSpacing: fc.constantFrom(-1, 0),
      curveAngle: fc.constantFrom(0, -360, 90),
    });

    await fc.assert(
      fc.asyncProperty(textArbitrary, async ({ content, ...fields }) => {
        const layout = await layoutText(content, { ...fields, align: 'justify' });
        const coordinates = getGlyphs(layout).flatMap(({ x, y }) => [x, y]);
        return [...coordinates, ...Object.values(layout.bounds)].every(Number.isFinite);
      }),
      { seed: 1 },
    );
  });
});

describe('bulleted list', () => {
  test('hangs wrapped lines under the first word', async () => {
    const layout = await layoutWrapped('one two', 400, { listStyle: 'bullet' });

    expect(getRunTexts(layout)).toEqual(['•', 'one', 'two']);
    expect(getRunOffsets(layout)).toEqual([0, 105, 105]);
  });

  test('gives a blank line no bullet', async () => {
    const layout = await layoutText('a\n\nb', { listStyle: 'bullet' });

    expect(getRunTexts(layout)).toEqual(['•', 'a', '•', 'b']);
  });

  test('replaces a typed marker but keeps a minus sign', async () => {
    const layout = await layoutText('- a\n-5%', { listStyle: 'bullet' });

    expect(getRunTexts(layout)).toEqual(['•', 'a', '•', '-5%']);
  });
});

describe('price list', () => {
  test('ends each price at the right edge', async () => {
    const layout = await layoutWrapped('Tea $3\nCake 4.50', 1000, { listStyle: 'price' });

    expect(getRunOffsets(layout)).toEqual([0, 880, 0, 760]);
  });

  test('aligns a line without a price like ordinary text', async () => {
    const layout = await layoutWrapped('Menu\nTea 3', 1000, {
      listStyle: 'price',
      align: 'center',
    });

    expect(getRunOffsets(layout)).toEqual([380, 0, 940]);
  });

  test('wraps a long name clear of its price', async () => {
    const layout = await layoutWrapped('Warm plum tart 12', 900, { listStyle: 'price' });

    expect(getRunTexts(layout)).toEqual(['Warm plum', 'tart', '12']);
    expect(layout.lineCount).toBe(2);
  });

  test('sets leader dots in columns between the names and the prices', async () => {
    const layout = await layoutWrapped('Tea 3\nCake 4', 600, { listStyle: 'price-with-leaders' });

    const dots = getGlyphs(layout).filter(({ text }) => text === '.');
    expect(dots.map(({ x }) => Math.round(x))).toEqual([216, 288, 360, 432, 288, 360, 432]);
  });

  test('keeps the price at the right edge with leaders and letter spacing', async () => {
    const fields = { listStyle: 'price-with-leaders', letterSpacing: 0.2 };

    expect(getRunOffsets(await layoutWrapped('Tea 3', 1000, fields)).at(-1)).toBe(940);
  });

  test('puts the price of a right-to-left entry at the left edge', async () => {
    const layout = await layoutWrapped('قهوة $12', 1000, { listStyle: 'price' });

    expect(getRunTexts(layout)).toEqual(['$12', 'قهوة']);
    expect(getRunOffsets(layout)[0]).toBe(0);
  });
});
