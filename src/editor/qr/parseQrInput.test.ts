import { parseQrInput } from './parseQrInput';

const parseFields = (kind, value, password = '') =>
  parseQrInput({ kind, value, password, isHidden: false });

test.each([
  ['link', ' example.com ', 'https://example.com'],
  ['link', 'WWW.Example.com/Menu?Day=1', 'https://www.example.com/Menu?Day=1'],
  ['link', 'Http://example.com:8080', 'http://example.com:8080'],
  ['link', 'https//example.com', 'https://example.com'],
  ['link', '\u200Bexample.com/@fig\n', 'https://example.com/@fig'],
  ['link', 'münchen.example', 'https://münchen.example'],
  ['link', 'htps://example.com', 'https://example.com'],
  ['link', 'ttp://example.com', 'http://example.com'],
  ['link', 'example.com/menu.', 'https://example.com/menu'],
  ['link', 'https://example.com/Fig_Inc.', 'https://example.com/Fig_Inc.'],
  ['link', '(example.com/menu)', 'https://example.com/menu'],
  ['link', '“example.com”', 'https://example.com'],
  ['link', 'example.com/Fig_(fruit)', 'https://example.com/Fig_(fruit)'],
  ['link', 'music://album/1', 'music://album/1'],
  ['text', ' Cafe\u0301\nTable 4 ', 'Café\nTable 4'],
  ['phone', '(202) 555-0142', '2025550142'],
  ['phone', '\u202A+1 202\u2011555\u20110142\u202C', '+12025550142'],
  ['phone', 'Tel: +44 (0)20 7946 0958', '+442079460958'],
  ['phone', '(+44) (0)20 7946 0958', '+442079460958'],
  ['phone', '+49-(0)30/5550142', '+49305550142'],
  ['phone', '٠١٢٣ ٤٥٦', '0123456'],
  ['email', 'Hello@Example.com ', 'Hello@example.com'],
  ['email', 'mailto:hello@example.com', 'hello@example.com'],
  ['email', 'Little Fig <hello@example.com>', 'hello@example.com'],
  ['email', '(hello@example.com)', 'hello@example.com'],
  ['email', 'o’neil@example.com.', "o'neil@example.com"],
  ['wifi', 'Little Fig ', 'Little Fig'],
])('reads the %s %j', (kind, text, expectedValue) => {
  expect(parseFields(kind, text).content.value).toBe(expectedValue);
});

test.each([
  ['link', '', 'Enter a web address'],
  ['link', 'example,com', 'Enter a web address'],
  ['link', 'example.com!menu', 'Enter a web address'],
  ['link', 'https://', 'Enter a web address'],
  ['link', 'example. com', "can't contain spaces"],
  ['link', 'hello@example.com', 'choose Email'],
  ['text', '  ', 'Enter the text'],
  ['text', 'é'.repeat(501), 'It holds 1,000 characters'],
  ['phone', '555 0142 ext. 4', 'one phone number'],
  ['phone', '555-0142 / 555-0143', 'one phone number'],
  ['email', 'hello@example', 'one email address'],
  ['email', 'a@example.com, b@example.com', 'one email address'],
  ['wifi', '', 'name of the network'],
  ['wifi', 'n'.repeat(33), 'too long'],
])('explains what is wrong with the %s in case %#', (kind, text, expectedMessage) => {
  expect(parseFields(kind, text).error.message).toContain(expectedMessage);
});

test('straightens the quotes that a keyboard curls in a password', () => {
  expect(parseFields('wifi', 'Fig', 'fig’s “best” ').content.password).toBe('fig\'s "best"');
});

test('restores the hyphens that a keyboard joins in a password', () => {
  expect(parseFields('wifi', 'Fig', 'little—fig').content.password).toBe('little--fig');
});

test('reports a short password at the password field', () => {
  expect(parseFields('wifi', 'Fig', 'short').error).toEqual({
    field: 'password',
    message: 'A Wi-Fi password has 8 to 64 characters.',
  });
});
