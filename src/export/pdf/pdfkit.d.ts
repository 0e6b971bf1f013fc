// The part of pdfkit 0.22.0 that PdfFile uses. The published types describe an older version and
// omit the font subset, which text with explicit glyph positions needs.
declare module 'pdfkit' {
  export interface Reference {
    id: number;
    data: Record<string, unknown>;
    compress: boolean;
    write(chunk: string): void;
    end(chunk?: string | Uint8Array): void;
  }

  export interface EmbeddedFont {
    font: {
      getGlyph(glyphId: number): { advanceWidth: number };
      glyphForCodePoint(codePoint: number): { id: number };
    };
    subset: { includeGlyph(glyphId: number): number };
    /** Thousandths of an em per font unit. */
    scale: number;
    /** Both are indexed by the glyph's code in the subset. */
    widths: number[];
    unicode: number[][];
    ref(): Reference;
  }

  export class PDFDocument {
    constructor(options: {
      font: null;
      pdfVersion: '1.7';
      autoFirstPage: false;
      compress: boolean;
      displayTitle: boolean;
      info: Record<string, string>;
    });
    page: { dictionary: Reference; resources: Reference; content: Reference };
    _font: EmbeddedFont;
    font(bytes: Uint8Array): this;
    addPage(options: { size: [number, number]; margin: number; userUnit: number }): this;
    ref(dictionary: object): Reference;
    end(): void;
  }
}

declare module 'pdfkit/output' {
  import { type PDFDocument } from 'pdfkit';

  export function toBytes(document: PDFDocument): Promise<Uint8Array>;
}
