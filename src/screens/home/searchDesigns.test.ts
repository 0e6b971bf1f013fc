import { searchDesigns } from './searchDesigns';

const SUMMARIES = ['Café menu', 'Mia’s birthday', 'Мария', '春のポスター'].map((name) => ({
  name,
}));

test.each([
  ['cafe', 'Café menu'],
  ['  MENU  caf', 'Café menu'],
  ["mia's", 'Mia’s birthday'],
  ['mias', 'Mia’s birthday'],
  ['мар', 'Мария'],
  ['ポスター', '春のポスター'],
])('%j finds %j', (query, name) => {
  expect(searchDesigns(SUMMARIES, query)).toEqual([{ name }]);
});

test('requires every word to match', () => {
  expect(searchDesigns(SUMMARIES, 'cafe birthday')).toEqual([]);
});
