import { findHeaderRowIndex } from './headerRow';

function createRows(...lines) {
  return lines.map((line) => line.split(','));
}

test.each(['Name', 'NAME', 'full_name', 'Student Name:', 'Nombre', 'Students'])(
  '%s is a header',
  (label) => {
    expect(findHeaderRowIndex(createRows(label, 'Ana', 'Ben'))).toBe(0);
  },
);

test.each([
  ['plain names', ['Ana', 'Ben']],
  ['names that are also words', ['Price', 'Grade', 'Ben']],
  ['surnames, the first of them a column name,', ['Child,Julia', 'Lee,Ana']],
  ['a role that is also a column name', ['Ana,Teacher', 'Ben,Student']],
  ['roles in the first column', ['Student,Ana', 'Student,Ben']],
  ['a surname that is also a column name', ['Adams,Ana', 'Child,Julia', 'Last,James']],
  ['a first row without digits', ['Ana,K', 'Ben,1', 'Cy,2']],
])('a list of %s has no header', (_, lines) => {
  expect(findHeaderRowIndex(createRows(...lines))).toBeNull();
});

test.each([
  [['Class 5B,', 'Name,Class', 'Ana,5B']],
  [['Student names,', 'Name,Class', 'Ana,5B']],
  [['Class 5B', 'Name', 'Ana']],
  [['Students', 'Name', 'Ana']],
])('the header of %j is below the title', (lines) => {
  expect(findHeaderRowIndex(createRows(...lines))).toBe(1);
});

test('node names count as column names', () => {
  expect(findHeaderRowIndex(createRows('DISH,COST', 'Soup,4'), ['Dish', 'Cost'])).toBe(0);
});
