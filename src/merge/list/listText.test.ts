import fc from 'fast-check';

import { detectDelimiter } from './detectDelimiter';
import { formatListText, parseListText } from './listText';

const CLEAN_ROWS = [
  ['Name', 'Class'],
  ['Ana Lee', '5B'],
  ['Ben', '5C'],
];

function parseText(text) {
  return parseListText({ text, delimiter: detectDelimiter(text) });
}

test.each([
  ['commas', 'Name,Class\nAna Lee,5B\nBen,5C'],
  ['a byte order mark, semicolons and CRLF', '\uFEFFName;Class\r\nAna Lee;5B\r\nBen;5C\r\n'],
  ['tabs', 'Name\tClass\nAna Lee\t5B\nBen\t5C'],
  ['mixed line endings', 'Name,Class\rAna Lee,5B\r\nBen,5C\n'],
  ['a sep= line', '\uFEFFsep=;\r\nName;Class\r\nAna Lee;5B\r\nBen;5C'],
  ['quotes', '"Name","Class"\n"Ana Lee","5B"\n"Ben","5C"'],
  ['spaces around cells and quotes', ' Name , Class\n "Ana\u00A0Lee" , "5B" \nBen,  5C '],
  ['a code fence', '```csv\nName,Class\nAna Lee,5B\nBen,5C\n```'],
  ['empty rows', '\nName,Class\n,\nAna Lee,5B\n \nBen,5C\n,\n\n'],
  ['empty columns', ',Name,,Class,\n,Ana Lee,,5B,\n,Ben,,5C,'],
])('a table with %s gives the clean rows', (_, text) => {
  expect(parseText(text)).toEqual(CLEAN_ROWS);
});

test.each([
  ['every name has a comma', ['Moreno, Isabella', 'Chen, Oliver']],
  ['the first surname is a column name', ['Schuler, Anna', 'Chen, Oliver']],
  ['one name has a suffix', ['Martin King, Jr.', 'Ana', 'Ben']],
  ['the header has no comma', ['Name', 'Moreno, Isabella', 'King, Jr., Martin', 'Chen, Oliver']],
])('lines stay whole when %s', (_, lines) => {
  expect(parseText(lines.join('\n'))).toEqual(lines.map((line) => [line]));
});

test('a header with a comma splits typed lines', () => {
  expect(parseText('Name, Class\nAna Lee, 5B\nBen, 5C')).toEqual(CLEAN_ROWS);
});

test('semicolons split a list whose names have commas', () => {
  expect(parseText('Lee, Ana;5B\nChen, Ben;5C')[0]).toEqual(['Lee, Ana', '5B']);
});

test('a quoted cell keeps its delimiters, quotes and line breaks', () => {
  expect(parseText('Ana,"a;b, ""c""\nd"')).toEqual([['Ana', 'a;b, "c"\nd']]);
});

test('a nickname keeps its quotes', () => {
  expect(parseText('"Bud" Smith\nAna "Red" Lee').flat()).toEqual(['"Bud" Smith', 'Ana "Red" Lee']);
});

test.each(['1. Ana\n2. Ben', '1.\tAna\n2.\tBen', '• Ana\n• Ben'])(
  'the list markers of %j are removed',
  (text) => {
    expect(parseText(text)).toEqual([['Ana'], ['Ben']]);
  },
);

test.each([
  ['at the end', 'Name,Class\r\n\r\nAna,"5B\r\nBen,5C'],
  ['before another quoted cell', 'sep=,\nName,Class\n"Ana,5B\n"Ben",5C'],
])('an unclosed quote %s is reported with its line', (_, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ lineNumber: 3 }));
});

test('parsing stops soon after the row limit', () => {
  expect(() => parseText('Ana\n'.repeat(100_000))).toThrow(
    'mergeRowCount must be at most 2000, received 2001',
  );
});

test('more than 100 columns are refused', () => {
  expect(() => parseText('a;'.repeat(101))).toThrow('mergeColumnCount must be at most 100');
});

test('formatted rows parse to the same rows', () => {
  const cell = fc.constantFrom('Ana', 'Lee, Ana', 'a,b', '"Bud" S', 'a\nb', 'a;b', '1. x', '- y');
  const table = fc
    .integer({ min: 1, max: 3 })
    .chain((width) => fc.array(fc.array(cell, { minLength: width, maxLength: width })));

  fc.assert(
    fc.property(table, (rows) => {
      expect(parseListText(formatListText(rows))).toEqual(rows);
    }),
    { seed: 1 },
  );
});
