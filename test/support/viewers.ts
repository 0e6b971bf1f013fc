// Renderers that share no code with the app's writers: resvg for SVG and PDFium for PDF.
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { strFromU8 } from 'fflate';

import { type Size } from '../../src/geometry/bounds';
import { type BundledFontId, FONT_FAMILIES, resolveFace } from '../../src/text/fonts/fontCatalog';
import { type RgbaImage } from './pixels';
import { readPdf } from './readPdf';

const FONT_FACE_PATTERN = /@font-face\{font-family:'(.+?)';font-weight:(\d+);font-style:(\w+)/g;

/** Stretches the SVG to `size`, over white. */
export function renderSvg(bytes: Uint8Array, { width, height }: Size): RgbaImage {
  const sizeAttributes = `width="${width}" height="${height}" preserveAspectRatio="none"`;
  const svg = strFromU8(bytes).replace(/width=".+?" height=".+?"/, sizeAttributes);
  const font = { loadSystemFonts: false, fontFiles: getDeclaredFontPaths(svg) };
  const { pixels } = new Resvg(svg, { background: 'white', font }).render();
  return { width, height, pixels };
}

/** resvg ignores `@font-face` rules, so it is given the bundled file of each declared face. */
function getDeclaredFontPaths(svg: string): string[] {
  return [...svg.matchAll(FONT_FACE_PATTERN)].flatMap(([, familyName, weight, style]) =>
    (Object.keys(FONT_FAMILIES) as BundledFontId[])
      .filter((fontId) => FONT_FAMILIES[fontId].name === familyName)
      .map((fontId) => resolveFace({ fontId, weight: Number(weight), italic: style === 'italic' }))
      .map(({ assetPath }) => join(__dirname, '../..', assetPath)),
  );
}

/** Stretches the page's media box to `size`, over white. */
export function renderPdfPage(bytes: Uint8Array, size: Size, pageIndex = 0): Promise<RgbaImage> {
  return readPdf(bytes, async (document) => {
    const { data } = await document.getPage(pageIndex).render({ ...size, render: 'bitmap' });
    return { ...size, pixels: data };
  });
}

/** Returns the width and height of one box of each page, in user units, to two decimals. */
export function getPdfBoxSizes(
  bytes: Uint8Array,
  boxName: 'MediaBox' | 'TrimBox' | 'BleedBox',
): number[][] {
  const pattern = new RegExp(`/${boxName} \\[(\\S+) (\\S+) (\\S+) (\\S+)\\]`, 'g');
  return Array.from(strFromU8(bytes, true).matchAll(pattern), ([, left, bottom, right, top]) =>
    [Number(right) - Number(left), Number(top) - Number(bottom)].map((length) =>
      Number(length.toFixed(2)),
    ),
  );
}
