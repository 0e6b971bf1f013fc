import { createCopyName } from './copyName';

test('numbers a copy of a copy', () => {
  expect(createCopyName('Menu copy', new Set(['Menu copy', 'Menu copy 2']))).toBe('Menu copy 3');
});

test('shortens a long name without splitting a surrogate pair', () => {
  expect(createCopyName('🍕'.repeat(40), new Set())).toBe(`${'🍕'.repeat(37)} copy`);
});
