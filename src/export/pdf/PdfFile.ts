import { PDFDocument, type EmbeddedFont, type Reference } from 'pdfkit';
import { toBytes } from 'pdfkit/output';

import { type Size } from '../../geometry/bounds';
import { type FontFace, type PositionedGlyph } from '../../text/textLayout';

/** For a shorter stream, the compressor's setup time outweighs the saving. */
const MIN_COMPRESSED_BYTE_COUNT = 1024;

export type PdfReference = Pick<Reference, 'id'>;

/** A string is written as a PDF name. */
type PdfValue = string | number | boolean | PdfReference | PdfValue[] | PdfDictionary;

export interface PdfDictionary {
  [key: string]: PdfValue | undefined;
}

interface PdfPage {
  /** In multiples of `userUnit` points. */
  size: Size;
  userUnit: number;
  entries: PdfDictionary;
  resources: PdfDictionary;
  /** Operators in a space whose origin is the top left corner and whose y axis points down. */
  content: string;
}

export interface EncodedGlyph {
  /** The glyph's index in the font subset. */
  code: number;
  /** In thousandths of the font size. */
  advanceWidth: number;
  /** What a viewer extracts for `code`: the text of the glyph's first use. */
  mappedText: string;
}

/** The only user of pdfkit: it numbers and compresses objects, and subsets fonts. */
export class PdfFile {
  private readonly document: PDFDocument;
  private readonly fontsByFaceId = new Map<string, EmbeddedFont>();
  private readonly referencesByKey = new Map<string, PdfReference>();

  constructor(title: string) {
    this.document = new PDFDocument({
      // The default, Helvetica, is not in the build that phones use.
      font: null,
      pdfVersion: '1.7',
      autoFirstPage: false,
      // Compression is switched on for each stream that is long enough.
      compress: false,
      displayTitle: true,
      info: { Title: title, Creator: 'Poster Flyer Design' },
    });
  }

  addObject(dictionary: PdfDictionary, stream?: string | Uint8Array): PdfReference {
    const reference = this.document.ref(dictionary);
    reference.compress = !dictionary.Filter && (stream?.length ?? 0) >= MIN_COMPRESSED_BYTE_COUNT;
    reference.end(stream);
    return reference;
  }

  /** Calls `createObject` once for each distinct JSON value of `key`. */
  getOrCreateObject(key: unknown, createObject: () => PdfReference): PdfReference {
    const serializedKey = JSON.stringify(key);
    const reference = this.referencesByKey.get(serializedKey) ?? createObject();
    this.referencesByKey.set(serializedKey, reference);
    return reference;
  }

  getFontReference(face: FontFace): PdfReference {
    return this.getFont(face).ref();
  }

  /** Adds the glyph to the subset of `face`. */
  encodeGlyph(
    face: FontFace,
    { glyphId, text }: Pick<PositionedGlyph, 'glyphId' | 'text'>,
  ): EncodedGlyph {
    const { font, subset, scale, widths, unicode } = this.getFont(face);
    const code = subset.includeGlyph(glyphId);
    // Viewers differ in how they round a fractional width, which would shift the glyphs after it.
    widths[code] ??= Math.round(font.getGlyph(glyphId).advanceWidth * scale);
    unicode[code] ??= Array.from(text, getCodePoint);
    return { code, advanceWidth: widths[code], mappedText: String.fromCodePoint(...unicode[code]) };
  }

  /** Adds the glyph that `face` has for `character` before shaping. */
  encodeCharacter(face: FontFace, character: string): EncodedGlyph {
    const { id } = this.getFont(face).font.glyphForCodePoint(getCodePoint(character));
    return this.encodeGlyph(face, { glyphId: id, text: character });
  }

  addPage({ size, userUnit, entries, resources, content }: PdfPage): void {
    const { page } = this.document.addPage({
      size: [size.width, size.height],
      margin: 0,
      userUnit,
    });
    Object.assign(page.dictionary.data, entries);
    Object.assign(page.resources.data, resources);
    page.content.compress = content.length >= MIN_COMPRESSED_BYTE_COUNT;
    page.content.write(content);
  }

  finishFile(): Promise<Uint8Array> {
    const bytes = toBytes(this.document);
    this.document.end();
    return bytes;
  }

  private getFont(face: FontFace): EmbeddedFont {
    const font = this.fontsByFaceId.get(face.id) ?? this.document.font(face.bytes)._font;
    this.fontsByFaceId.set(face.id, font);
    return font;
  }
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}
