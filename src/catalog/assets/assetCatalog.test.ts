import { ASSET_KINDS } from './asset';
import { findAssets, getAsset, getAssets, SECTIONS_BY_KIND } from './assetCatalog';

test.each([
  ['shape', 65],
  ['icon', 198],
  ['emoji', 238],
])('has %s assets with %i distinct ids and names', (kind, expectedCount) => {
  const assets = getAssets(kind);

  expect(assets).toHaveLength(expectedCount);
  expect(new Set(assets.map(({ id }) => id)).size).toBe(expectedCount);
  expect(new Set(assets.map(({ name }) => name)).size).toBe(expectedCount);
});

test('has 15 animal shapes', () => {
  const section = SECTIONS_BY_KIND.shape.find(({ title }) => title === 'Animals');

  expect(section.assets).toHaveLength(15);
});

test('has no two assets with the same drawing', () => {
  const drawings = ASSET_KINDS.flatMap(getAssets).map(({ geometry }) => JSON.stringify(geometry));

  expect(new Set(drawings).size).toBe(501);
});

test('getAsset names an unknown id', () => {
  expect(() => getAsset('shape:teapot')).toThrow('received shape:teapot');
});

test('findAssets keeps the order and skips unknown ids and other kinds', () => {
  const assets = findAssets('shape', ['shape:owl', 'icon:cat', 'shape:teapot', 'shape:cat']);

  expect(assets.map(({ name }) => name)).toEqual(['Owl', 'Cat']);
});
