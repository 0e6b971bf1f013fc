import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';

let pdfium: Promise<PDFiumLibrary> | undefined;

export async function readPdf<Result>(
  bytes: Uint8Array,
  readDocument: (document: PDFiumDocument) => Promise<Result>,
): Promise<Result> {
  pdfium ??= PDFiumLibrary.init();
  const document = await (await pdfium).loadDocument(bytes);
  return readDocument(document).finally(() => document.destroy());
}

/** Returns the text of each page. */
export function extractPdfTexts(bytes: Uint8Array): Promise<string[]> {
  return readPdf(bytes, async (document) => Array.from(document.pages(), (page) => page.getText()));
}
