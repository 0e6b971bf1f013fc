import { createTemplateDesign } from '../../test/support/mergeFixtures';
import { achievement } from '../catalog/templates/certificates/achievement';
import { importList } from './mergeLists';
import { getPrintedTable } from './mergeTable';

const CERTIFICATE = { design: createTemplateDesign(achievement) };

function importTable(text) {
  return getPrintedTable(importList(text, CERTIFICATE).list);
}

function getPrintedNames(text) {
  const { records, nameColumnIndex } = importTable(text);
  return records.map((record) => record[nameColumnIndex]);
}

test.each([
  [['Ana', 'Total']],
  [['Class', 'Ana']],
  [['Ana', 'Ben', 'Name', 'Cy']],
  [['Ana', 'Name']],
  [['José Name', 'Ana Lee']],
  [['1. FC Köln']],
  [['1. FC Köln', '- Bayern']],
  [['1. Mannschaft', '2. Mannschaft']],
  [['50 Cent', '21 Savage']],
  [['Jane Doe, MD, PhD']],
  [['King, Jr., Martin', 'Ana']],
  [['Ana', 'Ana']],
])('the lines %j are printed as typed', (names) => {
  expect(getPrintedNames(names.join('\n'))).toEqual(names);
});

test.each([
  ['Name\nName\nAna', ['Name', 'Ana']],
  ['Ana,5B\nName,5C\nBen,5D', ['Ana', 'Name', 'Ben']],
  ['Name,5B\nAna,5B', ['Name', 'Ana']],
  ['Name,Class\nAna,5B\nTotal,5C', ['Ana', 'Total']],
  ['Name,Age\nAna,9\nBen,8\nTotal,9', ['Ana', 'Ben', 'Total']],
  ['Name,Job\nAna,Cook\nClass,Teacher\nBen,Cook', ['Ana', 'Class', 'Ben']],
])('a person in %j who is called like a label is printed', (text, expectedNames) => {
  expect(getPrintedNames(text)).toEqual(expectedNames);
});

test.each([
  ['a sum', 'Name;Paid\nAna;€4,50\nBen;€12\nTotal;€16,50'],
  ['a count', 'Name,Class\nAna,5B\nBen,5C\nTOTAL,2'],
  ['a label that is no name', 'Ana\nBen\nTotal: 2'],
  ['a title', 'Spring Concert\nName\nAna\nBen'],
  ['a title and a date', 'Spring Concert\n4 May\nName\nAna\nBen'],
  ['a title of two cells', 'Teacher:,Ms Lee\nName,Class\nAna,5B\nBen,5C'],
  ['a header of two words', 'Player Name\nAna\nBen'],
])('%s is not printed', (_, text) => {
  expect(getPrintedNames(text)).toEqual(['Ana', 'Ben']);
});

test.each([
  ['Name,Surname\nAna Lee,Lee', 'Ana Lee'],
  ['Name,First name\nAna Lee,Ana', 'Ana Lee'],
  ['Name,Surname\nLee,Lee', 'Lee Lee'],
  ['Last name,First name,Middle name\nLee,Ana,Mei', 'Ana Mei Lee'],
  ['First,Middle,Last\nAna,,Lee', 'Ana Lee'],
])('the name in %j has each of its parts once', (text, expectedName) => {
  expect(getPrintedNames(text)).toEqual([expectedName]);
});

test('every row that is neither the header nor printed is reported', () => {
  const { omittedRows } = importTable('Class 5B\nName,Score\n,points\nAna,9\nTotal,9');

  expect(omittedRows).toEqual([
    ['Class 5B', ''],
    ['', 'points'],
    ['Total', '9'],
  ]);
});
