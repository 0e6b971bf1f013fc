import { strFromU8 } from 'fflate';

import { A5, BADGE, createImage, storeTwoColorPhoto } from '../../../test/export/fixtures';
import { expectColor } from '../../../test/export/pixelAssertions';
import { createNameSequence } from '../../../test/support/nameSequence';
import {
  createDesignWithNodes,
  createDesignWithPages,
  exportPdf,
  exportResources,
} from '../../../test/support/outputs';
import { computeMeanError, getPixel } from '../../../test/support/pixels';
import { extractPdfTexts } from '../../../test/support/readPdf';
import { getPdfBoxSizes, renderPdfPage } from '../../../test/support/viewers';
import { createGroup, createRect, createText } from '../../catalog/templates/nodeBuilder';
import { createLinearGradient, createStroke } from '../../catalog/templates/paintBuilder';
import { NO_PAINT } from '../../document/paint';
import { writePdf } from './writePdf';

const TEXT = { x: 10, y: 40, width: 180, size: 16, fill: '#000000', content: 'Sale' };
const BOX = { name: '', x: 20, y: 20, width: 160, height: 96 };
const SHADOW = { color: '#000000', alpha: 0.5, offsetX: 2, offsetY: 2, blur: 0 };

function getImageSizes(pdf) {
  const matches = strFromU8(pdf, true).matchAll(/\/Width (\d+)\n\/Height (\d+)/g);
  return Array.from(matches, ([, width, height]) => `${width} × ${height}`);
}

describe('page boxes', () => {
  test('two A5 pages make exactly two pages of 148 × 210 mm', async () => {
    const pdf = await exportPdf(createDesignWithPages([[], []], { size: A5 }));

    expect(getPdfBoxSizes(pdf, 'MediaBox')).toEqual([
      [419.53, 595.28],
      [419.53, 595.28],
    ]);
  });

  test('an A5 page has 3 mm of bleed around its trim box', async () => {
    const pdf = await exportPdf(createDesignWithNodes([], { size: A5 }), { hasBleed: true });

    expect(getPdfBoxSizes(pdf, 'TrimBox')).toEqual([[419.53, 595.28]]);
    expect(getPdfBoxSizes(pdf, 'BleedBox')).toEqual([[436.54, 612.28]]);
  });

  test('a page in inches has 0.125 in of bleed', async () => {
    const design = createDesignWithNodes([], { size: { width: 3.5, height: 2, unit: 'in' } });

    const pdf = await exportPdf(design, { hasBleed: true });

    expect(getPdfBoxSizes(pdf, 'BleedBox')).toEqual([[270, 162]]);
  });

  test('a page in px prints at 96 dpi', async () => {
    const pdf = await exportPdf(createDesignWithNodes([]));

    expect(getPdfBoxSizes(pdf, 'MediaBox')).toEqual([[150, 150]]);
  });

  test('a red page is red to the bleed edge', async () => {
    const design = createDesignWithNodes([], { size: A5, background: '#FF0000' });

    const pdf = await exportPdf(design, { hasBleed: true });

    const image = await renderPdfPage(pdf, { width: 154, height: 216 });
    expectColor(image, { x: 0, y: 0 }, [255, 0, 0]);
    expectColor(image, { x: 153, y: 215 }, [255, 0, 0]);
  });

  test('crop marks line up with the trim edge, on white outside the bleed', async () => {
    const design = createDesignWithNodes([], { size: BADGE, background: '#FF0000' });

    const pdf = await exportPdf(design, { hasBleed: true, hasCropMarks: true });

    // 10 px per mm, with the trim edge 9 mm inside the page.
    const image = await renderPdfPage(pdf, { width: 1080, height: 730 });
    expect(getPixel(image, 90, 20)[0]).toBeLessThan(200);
    expectColor(image, { x: 90, y: 55 }, [255, 255, 255]);
    expectColor(image, { x: 90, y: 62 }, [255, 0, 0]);
  });

  test('a page over 14,400 pt uses a larger user unit', async () => {
    const size = { width: 250, height: 50, unit: 'in', dpi: 72 };
    const background = createLinearGradient(0, ['#000000', '#FF0000']);

    const pdf = await exportPdf(createDesignWithNodes([], { size, background }));

    expect(strFromU8(pdf, true)).toContain('/UserUnit 2');
    expect(getPdfBoxSizes(pdf, 'MediaBox')).toEqual([[9000, 1800]]);
    expectColor(
      await renderPdfPage(pdf, { width: 250, height: 50 }),
      { x: 125, y: 49 },
      [128, 0, 0],
    );
  });
});

describe('text', () => {
  test.each([
    ['Nguyễn Łukasz Мария Αθηνά', {}],
    ['office waffle', { fontId: 'playfair-display' }],
    ['नमस्ते किताब हिन्दी', { fontId: 'noto-sans' }],
    ['محمد', {}],
    ['السلام عليكم', { fontId: 'rubik' }],
    ['<b>(Fish) \\ "Chips"</b>', {}],
    ['WIDE SPACING', { letterSpacing: 0.4 }],
    ['On a curve', { curveAngle: 120 }],
    ['Outline only', { fill: NO_PAINT, stroke: createStroke('#000000', 1) }],
  ])('%s is extracted as it was typed', async (content, style) => {
    const pdf = await exportPdf(
      createDesignWithNodes([createText({ ...TEXT, content, ...style })]),
    );

    expect(await extractPdfTexts(pdf)).toEqual([content]);
  });

  test('a font is embedded as a subset', async () => {
    const pdf = await exportPdf(createDesignWithNodes([createText(TEXT)]));

    expect(strFromU8(pdf, true)).toMatch(/\/FontName \/[A-Z]{6}\+Montserrat-Regular/);
    expect(pdf.length).toBeLessThan(10_000);
  });

  test('text that is off the page is left out', async () => {
    const pdf = await exportPdf(createDesignWithNodes([createText({ ...TEXT, x: 300 })]));

    expect(await extractPdfTexts(pdf)).toEqual(['']);
  });
});

describe('images', () => {
  test('a sharp shadow is vector and does not repeat the text', async () => {
    const pdf = await exportPdf(createDesignWithNodes([createText({ ...TEXT, shadow: SHADOW })]));

    expect(getImageSizes(pdf)).toEqual([]);
    expect(await extractPdfTexts(pdf)).toEqual(['Sale']);
  });

  test('a blurred shadow is an image beneath text that stays selectable', async () => {
    const text = createText({ ...TEXT, shadow: { ...SHADOW, blur: 6 } });

    const pdf = await exportPdf(createDesignWithNodes([text]));

    expect(getImageSizes(pdf)).toHaveLength(1);
    expect(await extractPdfTexts(pdf)).toEqual(['Sale']);
  });

  test('only the cropped region of a photo is embedded', async () => {
    const photo = {
      ...(await storeTwoColorPhoto()),
      cropRect: { x: 0, y: 0, width: 0.5, height: 0.5 },
    };

    const pdf = await exportPdf(createDesignWithNodes([createImage(photo, BOX)]));

    expect(getImageSizes(pdf)).toEqual(['80 × 48']);
  });

  test('a photo is reduced to 300 dpi', async () => {
    const node = createImage(await storeTwoColorPhoto({ width: 800, height: 480 }), BOX);

    const pdf = await exportPdf(createDesignWithNodes([node], { size: A5 }));

    expect(getImageSizes(pdf)).toEqual(['160 × 96']);
  });

  test('a photo on two pages is embedded once', async () => {
    const node = createImage(await storeTwoColorPhoto(), BOX);

    const pdf = await exportPdf(createDesignWithPages([[node], [node]]));

    expect(getImageSizes(pdf)).toEqual(['160 × 96']);
  });
});

describe('a sequence of designs', () => {
  const fill = createLinearGradient(90, ['#FFFF00', '#FF00FF']);
  const artwork = createRect({
    ...BOX,
    fill,
    blendMode: 'multiply',
    shadow: { ...SHADOW, blur: 6 },
  });
  const group = createGroup({ name: '' }, [artwork, createText(TEXT)]);
  const design = createDesignWithNodes([group], { background: '#00FFFF' });
  const sequence = createNameSequence(design, ['Nguyễn', 'Мария', 'محمد']);

  test('has one page for each design', async () => {
    const pdf = await writePdf(sequence, {}, exportResources);

    expect(await extractPdfTexts(pdf)).toEqual(['Nguyễn', 'Мария', 'محمد']);
  });

  test('stores an unchanged node once, also beside a changed node in a group', async () => {
    const pdf = await writePdf(sequence, {}, exportResources);

    expect(getImageSizes(pdf)).toHaveLength(1);
  });

  test('draws a page as its own export does', async () => {
    const size = { width: 200, height: 200 };

    const pdf = await writePdf(sequence, {}, exportResources);

    const expected = await renderPdfPage(await exportPdf(sequence.getDesign(1)), size);
    expect(computeMeanError(await renderPdfPage(pdf, size, 1), expected)).toBeLessThan(0.001);
  });

  test('stops at the page whose progress report rejects', async () => {
    const reportProgress = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('cancelled'));

    const result = writePdf(sequence, {}, exportResources, reportProgress);

    await expect(result).rejects.toThrow('cancelled');
    expect(reportProgress.mock.calls).toEqual([
      [0, 3],
      [1, 3],
    ]);
  });
});

test('several per sheet prints ten fronts on one sheet and ten backs on the next', async () => {
  const pages = ['Front', 'Back'].map((content) => [createText({ ...TEXT, content })]);
  const design = createDesignWithPages(pages, { size: BADGE });

  const pdf = await exportPdf(design, { severalPerSheet: { paper: 'a4', isTwoSided: true } });

  const words = (await extractPdfTexts(pdf)).map((text) => text.match(/Front|Back/g));
  expect(words).toEqual([Array(10).fill('Front'), Array(10).fill('Back')]);
});

test('writes a PDF without the Node globals that phones lack', async () => {
  const design = createDesignWithNodes([
    createText(TEXT),
    createImage(await storeTwoColorPhoto(), BOX),
  ]);
  await exportPdf(design);
  const nodeGlobals = { Buffer, process };
  Object.assign(globalThis, { Buffer: undefined, process: undefined });

  const pdf = await exportPdf(design).finally(() => Object.assign(globalThis, nodeGlobals));

  expect(await extractPdfTexts(pdf)).toEqual(['Sale']);
});
