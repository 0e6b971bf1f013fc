import { ASSET_KINDS } from './asset';
import { getAssets } from './assetCatalog';
import { searchAssets } from './assetSearch';

function searchNames(kind, query) {
  return searchAssets(kind, query).map(({ name }) => name);
}

test.each(ASSET_KINDS)('every %s is the first result for its own name', (kind) => {
  const names = getAssets(kind).map(({ name }) => name);

  expect(names.map((name) => searchNames(kind, name)[0])).toEqual(names);
});

test.each([
  ['upper case', 'emoji', 'PIZZA', 'Pizza'],
  ['surrounding spaces', 'emoji', '  ice   cream ', 'Ice cream'],
  ['a missing space', 'emoji', 'icecream', 'Ice cream'],
  ['an extra space', 'emoji', 'rain bow', 'Rainbow'],
  ['a missing hyphen', 'icon', 'wifi', 'Wi-Fi'],
  ['a composed accent', 'emoji', 'jalape\u00F1o', 'Chili pepper'],
  ['a combining accent', 'emoji', 'jalapen\u0303o', 'Chili pepper'],
  ['a plural in -s', 'shape', 'cats', 'Cat'],
  ['a plural in -es', 'shape', 'foxes', 'Fox'],
  ['a plural in -ies', 'shape', 'butterflies', 'Butterfly'],
  ['a plural in -ves', 'shape', 'leaves', 'Leaf'],
  ['the singular of a plural name', 'emoji', 'fry', 'French fries'],
  ['an incomplete word', 'shape', 'eleph', 'Elephant'],
  ['words in another order', 'icon', 'chart pie', 'Pie chart'],
  ['a tag', 'shape', 'bunny', 'Rabbit'],
  ['the emoji itself', 'emoji', '\u2764\uFE0F', 'Red heart'],
])('finds an asset by a query with %s', (_description, kind, query, expectedName) => {
  expect(searchNames(kind, query)[0]).toBe(expectedName);
});

test('finds every asset of a section by its title', () => {
  expect(searchNames('shape', 'blobs')).toEqual(['Pebble', 'Bean', 'Splash']);
});

test('ranks a name before a tag', () => {
  expect(searchNames('shape', 'ribbon')).toEqual(['Ribbon', 'Folded banner', 'Curved banner']);
});

test('ranks a whole word before an incomplete one', () => {
  expect(searchNames('emoji', 'car').slice(0, 2)).toEqual(['Car', 'Carrot']);
});

test.each(['xylophone', 'cat pizza', '(*'])('finds no shape for %s', (query) => {
  expect(searchNames('shape', query)).toEqual([]);
});
