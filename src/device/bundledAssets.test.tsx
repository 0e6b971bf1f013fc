import { readdirSync } from 'node:fs';

import { FONT_IDS } from '../document/textProps';
import { resolveFace, WEIGHT_NAMES } from '../text/fonts/fontCatalog';
import { BUNDLED_ASSETS } from './bundledAssets';

const findUnbundledPaths = (assetPaths) =>
  assetPaths.filter((assetPath) => !(assetPath in BUNDLED_ASSETS));

test('bundles every face that a text can resolve to', () => {
  const styles = FONT_IDS.flatMap((fontId) =>
    Object.keys(WEIGHT_NAMES).flatMap((weight) =>
      [false, true].map((italic) => ({ fontId, weight: Number(weight), italic })),
    ),
  );

  expect(findUnbundledPaths(styles.map((style) => resolveFace(style).assetPath))).toEqual([]);
});

test('bundles every emoji archive', () => {
  const archivePaths = readdirSync('assets/emoji').map((fileName) => `assets/emoji/${fileName}`);

  expect(findUnbundledPaths(archivePaths)).toEqual([]);
});
