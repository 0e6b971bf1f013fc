import { create } from 'fontkit';

import { nodeAssetLoader } from '../../../test/fakes/nodeServices';
import { FONT_FAMILIES, resolveFace } from './fontCatalog';
import { listFallbackFaces } from './fontFallback';

/** Invisible characters, and those that are drawn as emoji. */
const NO_GLYPH_PATTERN = /[\p{C}\p{Default_Ignorable_Code_Point}\p{Emoji}]/u;

async function loadRegularCharacters(fontId) {
  const { id, assetPath } = resolveFace({ fontId, weight: 400, italic: false });
  const font = create(await nodeAssetLoader.loadAsset(assetPath));
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return [id, new Set(codePoints.map((codePoint) => String.fromCodePoint(codePoint)))];
}

test('offers a fallback for every character that any bundled font has, also in bold italic', async () => {
  const style = { fontId: 'oswald', weight: 700, italic: true };
  const charactersByFaceId = new Map(
    await Promise.all(Object.keys(FONT_FAMILIES).map(loadRegularCharacters)),
  );
  const allCharacters = new Set([...charactersByFaceId.values()].flatMap((set) => [...set]));
  const hasFallback = (character) =>
    listFallbackFaces(character, style).some(({ id }) =>
      charactersByFaceId.get(id)?.has(character),
    );

  const unreachableCharacters = [...allCharacters].filter(
    (character) => !NO_GLYPH_PATTERN.test(character) && !hasFallback(character),
  );

  expect(unreachableCharacters).toEqual([]);
});
