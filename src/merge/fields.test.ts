import { chooseColumnIndex, replaceField } from './fields';

const TABLE = { columnNames: ['Date', 'Name'], nameColumnIndex: 1 };
const DATE_FIELD = { node: { id: 'date' }, columnIndex: 0 };
const NAME_FIELD = { node: { id: 'name' }, columnIndex: 1 };

test.each([
  ['adds', null, DATE_FIELD, { name: 1, date: 0 }],
  ['replaces', NAME_FIELD, DATE_FIELD, { date: 0 }],
  ['removes', NAME_FIELD, null, {}],
])('replaceField %s a field', (_description, oldField, newField, expectedMapping) => {
  expect(replaceField([NAME_FIELD], oldField, newField)).toEqual(expectedMapping);
});

test.each([
  ['the name column first', [], 1],
  ['an unused column next', [NAME_FIELD], 0],
  ['the name column when every column is used', [NAME_FIELD, DATE_FIELD], 1],
])('a new field gets %s', (_description, fields, expectedIndex) => {
  expect(chooseColumnIndex(fields, TABLE)).toBe(expectedIndex);
});
