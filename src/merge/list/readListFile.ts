import { assertWithinLimit } from '../../document/limits';
import { type ExternalFile } from '../../services/services';
import { NotUtf8Error, SpreadsheetFileError } from './errors';

const SPREADSHEET_NAME_PATTERN = /\.(xls[xmb]?|numbers|ods)$/i;

/** Returns the text of a CSV or plain text file. */
export async function readListFile(file: ExternalFile): Promise<string> {
  if (SPREADSHEET_NAME_PATTERN.test(file.name)) throw new SpreadsheetFileError(file.name);
  assertWithinLimit('mergeListMegabytes', file.byteCount / 1e6);
  const text = decodeUtf8(await file.readBytes(), file.name);
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
  if (text.includes('\0')) throw new NotUtf8Error(file.name);
  return text;
}

function decodeUtf8(bytes: Uint8Array, fileName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new NotUtf8Error(fileName, { cause });
  }
}
