import { getGlyphs, getRunTexts, layoutText } from '../../../test/support/layoutText';
import { FONT_IDS } from '../../document/textProps';

const getGlyphIds = (layout) => getGlyphs(layout).map(({ glyphId }) => glyphId);
const getGlyphTexts = (layout) => getGlyphs(layout).map(({ text }) => text);
const getRunFonts = ({ runs }) => runs.map(({ text, face }) => [text, face.familyName]);

describe.each(FONT_IDS)('%s', (fontId) => {
  test.each([
    ['regular', {}],
    ['bold italic', { weight: 700, italic: true }],
  ])('has no missing glyph in names of five scripts in %s', async (_name, style) => {
    const layout = await layoutText('Nguyễn Łukasz Мария Αθηνά नमस्ते محمد 5B', { fontId, ...style });

    expect(layout.missingCharacters).toEqual([]);
    expect(getGlyphIds(layout)).not.toContain(0);
  });

  test('draws NFD text like NFC text', async () => {
    const composed = await layoutText('Nguyễn'.normalize('NFC'), { fontId });

    const decomposed = await layoutText('Nguyễn'.normalize('NFD'), { fontId });

    expect(getGlyphs(decomposed)).toEqual(getGlyphs(composed));
  });

  test('orders "محمد 5B" from the right', async () => {
    const layout = await layoutText('محمد 5B', { fontId });

    expect(getGlyphTexts(layout)).toEqual(['5', 'B', ' ', 'د', 'م', 'ح', 'م']);
  });

  test('joins Arabic letters', async () => {
    const isolatedIds = getGlyphIds(await layoutText('م ح د', { fontId }));

    const joinedIds = getGlyphIds(await layoutText('محمد', { fontId }));

    expect(joinedIds.map((id) => isolatedIds.includes(id))).toEqual([false, false, false, false]);
  });
});

test('kerns letter pairs', async () => {
  const [pair, first, second] = await Promise.all(['AV', 'A', 'V'].map((text) => layoutText(text)));

  expect(pair.bounds.width).toBeLessThan(first.bounds.width + second.bounds.width - 1);
});

test('forms ligatures', async () => {
  expect(getGlyphTexts(await layoutText('fin'))).toEqual(['fi', 'n']);
});

test('separates ligatures when letters are spaced', async () => {
  expect(getGlyphTexts(await layoutText('fin', { letterSpacing: 0.1 }))).toEqual(['f', 'i', 'n']);
});

test.each(['محمد', 'नमस्ते', 'q\u0303'])(
  'does not space the parts of "%s" apart',
  async (content) => {
    const spacedLayout = await layoutText(content, { letterSpacing: 0.5 });

    expect(getGlyphs(spacedLayout)).toEqual(getGlyphs(await layoutText(content)));
  },
);

test('draws a Devanagari short i before its consonant and keeps the logical text', async () => {
  const layout = await layoutText('कि');

  expect(getGlyphTexts(layout)).toEqual(['ि', 'क']);
  expect(getRunTexts(layout)).toEqual(['कि']);
});

test('mirrors brackets in right-to-left text', async () => {
  expect(getGlyphTexts(await layoutText('(אב)'))).toEqual(['(', 'ב', 'א', ')']);
});

test('puts an emoji that starts right-to-left text at its right end', async () => {
  const { runs, emoji } = await layoutText('🎉 مرحبا');

  expect(emoji[0].matrix.e).toBeGreaterThan(runs.at(-1).glyphs.at(-1).x);
});

test('draws common poster symbols from the bundled fonts', async () => {
  const layout = await layoutText('★☆●○✓✗→⇒►♡❖①Ⅳ', { fontId: 'pacifico' });

  expect(layout).toMatchObject({ missingCharacters: [], emoji: [] });
});

test('draws a lone surrogate as the replacement character', async () => {
  expect(getGlyphTexts(await layoutText('a\uD83Cb'))).toEqual(['a', '\uFFFD', 'b']);
});

test.each(['\u3000', '\u2800', '\u3164'])(
  'draws the blank character %j as a space',
  async (blank) => {
    expect(getRunTexts(await layoutText(`a${blank}b`))).toEqual(['a b']);
  },
);

test('falls back for one Latin letter and keeps the font for the rest', async () => {
  const layout = await layoutText('Nguyễn', { fontId: 'caveat' });

  expect(getRunFonts(layout)).toEqual([
    ['Nguy', 'Caveat'],
    ['ễ', 'Noto Sans'],
    ['n', 'Caveat'],
  ]);
});

test('sets an Urdu word in one font although the chosen font has some of its letters', async () => {
  expect(getRunFonts(await layoutText('ٹیچر', { fontId: 'rubik' }))).toEqual([['ٹیچر', 'Amiri']]);
});

test('keeps a surrogate pair whole where a very long word is shaped in parts', async () => {
  const layout = await layoutText(`${'a'.repeat(199)}𝐀a`);

  expect(layout.missingCharacters).toEqual(['𝐀']);
});

test('draws uppercase by Unicode rules', async () => {
  expect(getRunTexts(await layoutText('Straße é', { uppercase: true }))).toEqual(['STRASSE É']);
});

test('names each character that no font has, once', async () => {
  expect((await layoutText('a中文中')).missingCharacters).toEqual(['中', '文']);
});

test('draws a missing character as a box, also in a font whose own box is empty', async () => {
  const [{ face, glyphs }] = (await layoutText('中', { fontId: 'pacifico' })).runs;

  expect(face.getGlyphOutline(glyphs[0].glyphId)).toHaveLength(2);
});

test.each(['\u200B', '\u200E', '\u2066', '\uFEFF', '\u00AD', '\u0007', '\uFE0F'])(
  'gives the invisible character %j no width, spacing or box',
  async (character) => {
    const layout = await layoutText(`H${character}H`, {
      fontId: 'ibm-plex-mono',
      letterSpacing: 0.5,
    });

    expect(layout).toMatchObject({ missingCharacters: [], bounds: { width: expect.closeTo(170) } });
  },
);

describe('emoji', () => {
  test.each(['🍕', '👍🏽', '🇧🇷', '👩🏿‍🚀', '❤️', '❤', '1️⃣', '🏳️‍🌈', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '☝🏻', '©️', '👁️‍🗨️'])(
    'draws %s as one piece of artwork',
    async (content) => {
      const layout = await layoutText(content);

      expect(layout).toMatchObject({ runs: [], emoji: [{ size: 100 }] });
    },
  );

  test('draws the chosen skin tone', async () => {
    const [{ artwork }] = (await layoutText('👍🏿')).emoji;

    expect(artwork.layers[0].fill.color).toBe('#7C543E');
  });

  test('keeps characters with text presentation as text', async () => {
    const layout = await layoutText('©®™ 1 # *');

    expect(layout).toMatchObject({ runs: [{ text: '©®™ 1 # *' }], emoji: [] });
  });

  test('draws an emoji that a zero-width non-joiner follows', async () => {
    expect((await layoutText('👍\u200C')).emoji).toHaveLength(1);
  });

  test('draws an unknown joined sequence as its components', async () => {
    expect((await layoutText('🍕\u200D🚀')).emoji).toHaveLength(2);
  });
});
