import { dependencies } from '../../../package.json';
import { FONT_FAMILIES } from '../../text/fonts/fontCatalog';
import { paragraphs, sections } from './credits.generated.json';

function getLicenseText(name) {
  const credit = sections.flatMap(({ data }) => data).find((entry) => entry.name === name);
  return credit?.paragraphIndexes.map((index) => paragraphs[index]).join('\n') ?? '';
}

test('credits every font with its copyright notice and the Open Font License', () => {
  const fontNames = Object.values(FONT_FAMILIES).map(({ name }) => name);

  const uncreditedNames = fontNames.filter(
    (name) => !/Copyright.*SIL OPEN FONT LICENSE/s.test(getLicenseText(name)),
  );

  expect(uncreditedNames).toEqual([]);
});

test('credits every runtime dependency (after adding one, run npm run generate:credits)', () => {
  const libraryNames = Object.keys(dependencies).filter(
    (name) => !name.startsWith('@expo-google-fonts/') && name !== 'expo-dev-client',
  );

  expect(libraryNames.filter((name) => getLicenseText(name) === '')).toEqual([]);
});
