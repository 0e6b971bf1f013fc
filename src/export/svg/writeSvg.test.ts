import { DOMParser } from '@xmldom/xmldom';
import { strFromU8 } from 'fflate';

import { A5, createImage, storeTwoColorPhoto } from '../../../test/export/fixtures';
import { createDesignWithNodes, exportSvg } from '../../../test/support/outputs';
import { decodeImage } from '../../../test/support/pixels';
import { createText } from '../../catalog/templates/nodeBuilder';

const TEXT = { x: 10, y: 10, width: 180, size: 20, fill: '#000000', content: 'Sale' };

/** The parser reports malformed XML on the console, which fails the test. */
async function exportElements(design, tagName, options) {
  const svg = strFromU8(await exportSvg(design, options));
  const document = new DOMParser().parseFromString(svg, 'image/svg+xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function decodeEmbeddedImage(element) {
  return decodeImage(Buffer.from(element.getAttribute('xlink:href').split(',')[1], 'base64'));
}

test('has the physical size of the page', async () => {
  const [svg] = await exportElements(createDesignWithNodes([], { size: A5 }), 'svg');

  expect(['width', 'height', 'viewBox'].map((name) => svg.getAttribute(name))).toEqual([
    '148mm',
    '210mm',
    '0 0 1748 2480',
  ]);
});

test('converts text to outlines by default', async () => {
  const design = createDesignWithNodes([createText(TEXT)]);

  expect(await exportElements(design, 'text')).toHaveLength(0);
});

test('live text with markup characters shows exactly those characters', async () => {
  const design = createDesignWithNodes([createText({ ...TEXT, content: '<b>Fish & "Chips"</b>' })]);

  const texts = await exportElements(design, 'text', { keepsLiveText: true });

  expect(texts.map(({ textContent }) => textContent)).toEqual(['<b>Fish & "Chips"</b>']);
});

test.each(['محمد', 'नमस्ते'])('curved %s is outlined even in live text', async (content) => {
  const design = createDesignWithNodes([createText({ ...TEXT, content, curveAngle: 90 })]);

  expect(await exportElements(design, 'text', { keepsLiveText: true })).toHaveLength(0);
});

test('live text preserves repeated spaces', async () => {
  const design = createDesignWithNodes([
    createText({ ...TEXT, content: 'a  b', letterSpacing: 1 }),
  ]);

  const [text] = await exportElements(design, 'text', { keepsLiveText: true });

  expect([text.textContent, text.getAttribute('xml:space')]).toEqual(['a  b', 'preserve']);
});

test('live text carries each font once', async () => {
  const design = createDesignWithNodes([createText(TEXT), createText({ ...TEXT, y: 60 })]);

  const styles = await exportElements(design, 'style', { keepsLiveText: true });

  expect(styles).toHaveLength(1);
  expect(styles[0].textContent).toMatch(/^@font-face\{font-family:'Montserrat'.*base64,AAEAAA/);
});

test('a design name with markup and a control character stays text', async () => {
  const design = { ...createDesignWithNodes([]), name: '</title><script>\u0007' };

  const [title] = await exportElements(design, 'title');

  expect(title.textContent).toBe('</title><script>');
});

test('a sharp shadow needs no filter', async () => {
  const shadow = { color: '#000000', alpha: 0.5, offsetX: 2, offsetY: 2, blur: 0 };
  const design = createDesignWithNodes([createText({ ...TEXT, shadow })]);

  expect(await exportElements(design, 'filter')).toHaveLength(0);
});

test('embeds only the cropped region of a photo', async () => {
  const photo = {
    ...(await storeTwoColorPhoto()),
    cropRect: { x: 0, y: 0, width: 0.25, height: 1 },
  };
  const node = createImage(photo, { name: '', x: 0, y: 0, width: 40, height: 96 });

  const [image] = await exportElements(createDesignWithNodes([node]), 'image');

  expect(decodeEmbeddedImage(image)).toMatchObject({ width: 40, height: 96 });
});

test('leaves out the part of a photo that is off the page', async () => {
  const node = createImage(await storeTwoColorPhoto(), {
    name: '',
    x: 150,
    y: 0,
    width: 160,
    height: 96,
  });

  const [image] = await exportElements(createDesignWithNodes([node]), 'image');

  expect(decodeEmbeddedImage(image)).toMatchObject({ width: 50, height: 96 });
});
