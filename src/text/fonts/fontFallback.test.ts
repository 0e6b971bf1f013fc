import { create } from 'fontkit';

import { nodeAssetLoader } from '../../../test/fakes/nodeServices';
import { FONT_IDS } from '../../document/textProps';
import { resolveFace } from './fontCatalog';
import { listCandidateFonts } from './fontFallback';

async function loadCharacters(fontId) {
  const { assetPath } = resolveFace({ fontId, weight: 400, italic: false });
  const font = create(await nodeAssetLoader.loadAsset(assetPath));
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return new Set(codePoints.map((codePoint) => String.fromCodePoint(codePoint)));
}

test('offers a fallback for every visible character that any bundled font has', async () => {
  const charactersByFontId = {};
  for (const fontId of FONT_IDS) charactersByFontId[fontId] = await loadCharacters(fontId);
  const allCharacters = new Set(FONT_IDS.flatMap((fontId) => [...charactersByFontId[fontId]]));

  const unreachableCharacters = [...allCharacters]
    .filter((character) => !/[\p{C}\p{Default_Ignorable_Code_Point}]/u.test(character))
    .filter((character) => {
      const fallbackFontIds = listCandidateFonts(character, 'oswald').slice(1);
      return !fallbackFontIds.some((fontId) => charactersByFontId[fontId].has(character));
    });

  expect(unreachableCharacters).toEqual([]);
});
