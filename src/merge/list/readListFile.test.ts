import { NotUtf8Error, SpreadsheetFileError } from './errors';
import { readListFile } from './readListFile';

function createFile(name, bytes, byteCount = bytes.length) {
  return { name, byteCount, readBytes: jest.fn(async () => bytes) };
}

test('a UTF-8 file is read without its byte order mark', async () => {
  expect(await readListFile(createFile('a.csv', Buffer.from('\uFEFFNguyễn')))).toBe('Nguyễn');
});

test.each([
  ['Latin-1', Buffer.from('Zoë Müller', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFAna', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('Ana', 'utf16le')],
])('a file in %s is refused', async (_, bytes) => {
  await expect(readListFile(createFile('a.csv', bytes))).rejects.toThrow(NotUtf8Error);
});

test.each(['Class.XLSX', 'Class.numbers'])('%s is refused as a spreadsheet', async (name) => {
  await expect(readListFile(createFile(name, Buffer.from('PK')))).rejects.toThrow(
    SpreadsheetFileError,
  );
});

test('a file over 2 MB is refused before it is read', async () => {
  const file = createFile('a.csv', Buffer.from(''), 2_000_001);

  await expect(readListFile(file)).rejects.toThrow('mergeListMegabytes must be at most 2');

  expect(file.readBytes).not.toHaveBeenCalled();
});
