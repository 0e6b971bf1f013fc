import { SIZE_PRESETS } from '../../catalog/sizePresets';
import { searchTemplates } from './searchTemplates';

const TEMPLATES = [
  { name: 'Jazz night', tags: ['concert'], category: 'poster', sizePreset: SIZE_PRESETS.posterA3 },
  { name: 'Brunch', tags: ['cafe'], category: 'social', sizePreset: SIZE_PRESETS.story },
];

test.each([
  ['an incomplete name', 'jaz', ['Jazz night']],
  ['the plural of a tag', 'Concerts', ['Jazz night']],
  ['a tag typed with an accent', 'café', ['Brunch']],
  ['a tag and a category', 'concert poster', ['Jazz night']],
  ['a size', 'story', ['Brunch']],
  ['nothing for the middle of a word', 'run', []],
])('matches %s', (_description, query, expectedNames) => {
  expect(searchTemplates(TEMPLATES, query).map(({ name }) => name)).toEqual(expectedNames);
});
