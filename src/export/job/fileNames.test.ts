import { createUniqueNameGenerator, sanitizeFileName } from './fileNames';

test.each([
  ['Menu 1/2: "final"', 'Menu 1-2 final'],
  ['../../secret', 'secret'],
  ['Sale #1: 50% off?', 'Sale 1 50 off'],
  ['Two\nlines.', 'Two lines'],
  ['Nguyễn محمد 🎉'.normalize('NFD'), 'Nguyễn محمد 🎉'],
  ['CON', 'CON_'],
  ['???', 'Design'],
  ['\u200B', 'Design'],
  ['Menu\u202E', 'Menu'],
])('%j becomes %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('a long name is shortened without splitting a character', () => {
  expect(sanitizeFileName('🎉'.repeat(40))).toBe('🎉'.repeat(37));
});

test('repeated names are numbered, whatever their case', () => {
  const getUniqueName = createUniqueNameGenerator();

  const names = ['Anna', 'ANNA', 'Anna (2)', 'Li'].map((name) => getUniqueName(name));

  expect(names).toEqual(['Anna', 'ANNA (2)', 'Anna (2) (2)', 'Li']);
});
