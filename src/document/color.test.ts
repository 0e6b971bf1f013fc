import { parseHexColor } from './color';

test.each(['#FF77AA', 'ff77aa', ' #Ff77aA ', 'f7a', '#F7A'])('%j is read as #FF77AA', (text) => {
  expect(parseHexColor(text)).toBe('#FF77AA');
});

test.each(['', '#12', '12345', 'GG0000', '#FF77AA80'])('%j is not a color', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
