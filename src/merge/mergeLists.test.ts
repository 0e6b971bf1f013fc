import { createTextData } from '../../test/support/layoutText';
import { createTemplateDesign } from '../../test/support/mergeFixtures';
import { createDesignWithNodes } from '../../test/support/outputs';
import { achievement } from '../catalog/templates/certificates/achievement';
import { conferenceBadge } from '../catalog/templates/nameBadges/conferenceBadge';
import { getFields, getTextNodes } from './fields';
import { EmptyListError } from './list/errors';
import { changeHeaderRow, importList, reviseList } from './mergeLists';
import { getMergeTable } from './mergeTable';

const BADGE = { design: createTemplateDesign(conferenceBadge) };
const ROLE_NODE_ID = getTextNodes(BADGE.design).find(({ name }) => name === 'Role').id;

/** Returns the first record's value for each field, by the node's name or text. */
function getFirstValues(list, { design } = BADGE) {
  const [record] = getMergeTable(list).records;
  return Object.fromEntries(
    getFields(design, list.columnIndexByNodeId).map(({ node, columnIndex }) => [
      node.name || node.content,
      record[columnIndex],
    ]),
  );
}

function importFirstValues(text, target = BADGE) {
  return getFirstValues(importList(text, target).list, target);
}

describe('default fields', () => {
  test.each([
    ['a byte order mark, semicolons and CRLF', '\uFEFFName;Organization;Role\r\nAna;Acme;Host\r\n'],
    ['a header in another case and order', 'ROLE,name,ORGANIZATION\nHost,Ana,Acme'],
    ['synonyms in the header', 'Attendee,Job title,Company\nAna,Host,Acme'],
    ['a title', 'Summit, day 1\n\nName\tOrganization\tRole\nAna\tAcme\tHost'],
    ['no header', 'Ana,Acme,Host\nBen,Initech,Crew'],
  ])('a list with %s fills every named node', (_, text) => {
    expect(importFirstValues(text)).toEqual({ Name: 'Ana', Organization: 'Acme', Role: 'Host' });
  });

  test('a single column fills the node named Name', () => {
    expect(importFirstValues('Ana\nBen')).toEqual({ Name: 'Ana' });
  });

  test('the column of another node never fills the name', () => {
    expect(importFirstValues('Organization,Role\nAcme,Host')).toEqual({
      Organization: 'Acme',
      Role: 'Host',
    });
  });

  test('a single column fills the selected node instead', () => {
    const target = { ...BADGE, selectedNodeId: ROLE_NODE_ID };

    expect(importFirstValues('Ana\nBen', target)).toEqual({ Role: 'Ana' });
  });

  test('a single column fills the largest text when no node is named', () => {
    const design = createDesignWithNodes([
      createTextData('small', { size: 9 }),
      createTextData('big'),
    ]);

    expect(importFirstValues('Ana', { design })).toEqual({ big: 'Ana' });
  });

  test.each(['Last name,First name\nLee,Ana', 'Name,Surname\nAna,Lee', 'Name;Vorname\nLee;Ana'])(
    'the parts of the name in %j are joined',
    (text) => {
      expect(importFirstValues(text)).toEqual({ Name: 'Ana Lee' });
    },
  );

  test.each([
    ['a column of numbers', '1001,Ana\n1002,Ben'],
    ['the caption "Date"', 'Date,Name\n1 May,Ana'],
  ])('%s is no field of a certificate', (_, text) => {
    const design = createTemplateDesign(achievement);

    expect(importFirstValues(text, { design })).toEqual({ Name: 'Ana' });
  });
});

describe('limits', () => {
  test('2,000 records below a header are accepted', () => {
    const { list } = importList(`Name\n${'Ana\n'.repeat(2000)}`, BADGE);

    expect(getMergeTable(list).records).toHaveLength(2000);
  });

  test('2,001 records are refused', () => {
    expect(() => importList('Ana\n'.repeat(2001), BADGE)).toThrow('mergeRowCount');
  });

  test.each([' \n,,\n', 'Name,Role\n'])('%j is refused as empty', (text) => {
    expect(() => importList(text, BADGE)).toThrow(EmptyListError);
  });
});

describe('changing the header row', () => {
  test('default fields follow the new header', () => {
    const { list } = importList('Wer,Role\nAna,Host', BADGE);

    expect(getFirstValues(changeHeaderRow(list, 0, BADGE))).toEqual({ Name: 'Ana', Role: 'Host' });
  });

  test('fields that the user chose are kept', () => {
    const { list } = importList('Wer,Was\nAna,Host', BADGE);
    const customList = { ...list, columnIndexByNodeId: { [ROLE_NODE_ID]: 0 } };

    expect(getFirstValues(changeHeaderRow(customList, 0, BADGE))).toEqual({ Role: 'Ana' });
  });
});

describe('editing the text', () => {
  const previous = {
    rows: [
      ['Wer', 'Was'],
      ['Ana', 'Host'],
    ],
    headerRowIndex: 0,
    columnIndexByNodeId: { [ROLE_NODE_ID]: 0 },
  };

  test('a correction keeps the columns, the header row and the fields', () => {
    const { list } = reviseList(previous, 'Wer, Was\nAnna, Host', BADGE);

    expect(getFirstValues(list)).toEqual({ Role: 'Anna' });
  });

  test('deleting the header line keeps the first name', () => {
    const { list } = reviseList(previous, 'Ana, Host\nBen, Crew', BADGE);

    expect(getMergeTable(list).records[0]).toEqual(['Ana', 'Host']);
  });

  test('a different list is read anew', () => {
    const { list } = reviseList(previous, 'Lee, Ana\nChen, Ben', BADGE);

    expect(getFirstValues(list)).toEqual({ Name: 'Lee, Ana' });
  });

  test('a different list with the same columns keeps the fields', () => {
    const lastYear = { ...previous, rows: [['Ana']], headerRowIndex: null };

    expect(getFirstValues(reviseList(lastYear, 'Ben\nCy', BADGE).list)).toEqual({ Role: 'Ben' });
  });
});
