import { resolveFace } from './fontCatalog';

test.each([
  ['montserrat', 800, false, 'Montserrat_800ExtraBold'],
  ['bitter', 600, false, 'Bitter_700Bold'],
  ['bitter', 100, false, 'Bitter_400Regular'],
  ['montserrat', 900, true, 'Montserrat_700Bold_Italic'],
  ['pacifico', 700, true, 'Pacifico_400Regular'],
])('resolves %s at weight %i, italic %s, to %s', (fontId, weight, italic, expectedId) => {
  expect(resolveFace({ fontId, weight, italic }).id).toBe(expectedId);
});
