import { getLayerName } from './layerName';

test.each([
  ['its own name', { type: 'text', name: 'Title', content: 'Sale' }, 'Title'],
  ['its text on one line', { type: 'text', name: '', content: ' Big\n sale ' }, 'Big sale'],
  ['its type when its text is blank', { type: 'text', name: '', content: '\n' }, 'Text'],
  ['its type', { type: 'rect', name: '' }, 'Rectangle'],
])('names a layer after %s', (_description, node, expectedName) => {
  expect(getLayerName(node)).toBe(expectedName);
});

test('shortens long text without splitting an emoji', () => {
  const node = { type: 'text', name: '', content: `${'a'.repeat(79)}🎉 party` };

  expect(getLayerName(node)).toBe('a'.repeat(79));
});
