import { TextCache } from './TextCache';

test('drops an entry that a whole generation has not used', () => {
  const cache = new TextCache(3);

  for (const key of ['one', 'two', 'six']) cache.set(key, true);

  expect(cache.get('one')).toBeUndefined();
});

test('keeps an entry that stays in use', () => {
  const cache = new TextCache(6);
  cache.set('one', 1);

  for (const key of ['two', 'six', 'ten', 'tea']) {
    cache.set(key, 0);
    cache.get('one');
  }

  expect(cache.get('one')).toBe(1);
});
