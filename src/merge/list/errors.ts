export class NotUtf8Error extends Error {
  constructor(fileName: string, options?: ErrorOptions) {
    super(`file ${fileName} is not UTF-8 text`, options);
    this.name = 'NotUtf8Error';
  }
}

export class SpreadsheetFileError extends Error {
  constructor(fileName: string) {
    super(`file ${fileName} is a spreadsheet document, expected CSV`);
    this.name = 'SpreadsheetFileError';
  }
}

export class UnclosedQuoteError extends Error {
  constructor(readonly lineNumber: number) {
    super(`the quoted cell that starts on line ${lineNumber} has no closing quote`);
    this.name = 'UnclosedQuoteError';
  }
}

export class EmptyListError extends Error {
  constructor() {
    super('the list must have at least one record, received 0');
    this.name = 'EmptyListError';
  }
}
