import { readFileSync } from 'node:fs';

import { formatIndexEntry, PREVIEW_INDEX_PATH, PREVIEWS } from './previews';

test('`npm run generate:images` has run since the last change to a template or a text style', () => {
  const index = readFileSync(PREVIEW_INDEX_PATH, 'utf8');

  const stalePreviews = PREVIEWS.filter((preview) => !index.includes(formatIndexEntry(preview)));

  expect(stalePreviews.map(({ name }) => name)).toEqual([]);
});
