import {
  EmptyListError,
  NotUtf8Error,
  SpreadsheetFileError,
  UnclosedQuoteError,
} from '../../merge/list/errors';
import { describeError, type ErrorDescription } from '../../ui/describeError';

const CSV_ADVICE =
  'In Excel, use Save As and choose “CSV UTF-8”. In Numbers or Google Sheets, export as CSV. Or copy the cells and paste them here.';

export function describeListError(error: unknown): ErrorDescription {
  if (error instanceof NotUtf8Error) {
    return { title: "This file isn't saved as CSV UTF-8", message: CSV_ADVICE };
  }
  if (error instanceof SpreadsheetFileError) {
    return { title: 'Save this spreadsheet as CSV first', message: CSV_ADVICE };
  }
  if (error instanceof UnclosedQuoteError) {
    return {
      title: `A quote on line ${error.lineNumber} isn't closed`,
      message: 'Remove the " on that line or add its closing one, then try again.',
    };
  }
  if (error instanceof EmptyListError) {
    return { title: 'This list has no names', message: 'Add at least one name, one on each line.' };
  }
  return describeError(error);
}
