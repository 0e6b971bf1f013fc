import { crc32 } from 'node:zlib';

import { createDesignWithNodes, exportResources } from '../../../test/support/outputs';
import { decodeImage, getPixel } from '../../../test/support/pixels';
import { createRadialGradient } from '../../catalog/templates/paintBuilder';
import { NO_PAINT } from '../../document/paint';
import { AllocationError } from '../../images/errors';
import { getScaledSize } from './rasterSize';
import { renderPageImage } from './renderPageImage';

/** As wide as A5, whose px width is rounded. */
const PRINT_DESIGN = createDesignWithNodes([], { size: { width: 148, height: 5, unit: 'mm' } });

async function exportImage(design, { scale = 1, ...options }) {
  const sizePx = getScaledSize(design, scale);
  return Buffer.from(
    await renderPageImage(design, 'page-1', { ...options, sizePx }, exportResources),
  );
}

test.each([
  [1, 11811],
  [2, 23622],
])('a 300 dpi PNG at %d× has a pHYs of %d', async (scale, expectedDensity) => {
  const png = await exportImage(PRINT_DESIGN, { format: 'png', scale });

  const chunk = png.subarray(png.indexOf('pHYs'));
  expect([chunk.readUInt32BE(4), chunk.readUInt32BE(8)]).toEqual([
    expectedDensity,
    expectedDensity,
  ]);
  expect(chunk.readUInt32BE(13)).toBe(crc32(chunk.subarray(0, 13)));
});

test('a 300 dpi JPG at 2× records 600 dots per inch', async () => {
  const jpg = await exportImage(PRINT_DESIGN, { format: 'jpg', scale: 2 });

  const segment = jpg.subarray(jpg.indexOf('JFIF'));
  expect([segment[7], segment.readUInt16BE(8), segment.readUInt16BE(10)]).toEqual([1, 600, 600]);
});

test.each(['png', 'webp'])('a transparent %s omits the page background', async (format) => {
  const design = createDesignWithNodes([], { background: '#FF0000' });

  const bytes = await exportImage(design, { format, isTransparent: true });

  expect(getPixel(decodeImage(bytes), 0, 0)[3]).toBe(0);
});

test.each([
  ['png', false],
  ['jpg', true],
])(
  'a %s with isTransparent %s is white where the page has no background',
  async (format, isTransparent) => {
    const design = createDesignWithNodes([], { background: NO_PAINT });

    const bytes = await exportImage(design, { format, isTransparent });

    expect(getPixel(decodeImage(bytes), 0, 0)).toEqual([255, 255, 255, 255]);
  },
);

test('a lower JPG quality gives a smaller file', async () => {
  const design = createDesignWithNodes([], {
    background: createRadialGradient(['#FF0000', '#0000FF']),
  });

  const lowest = await exportImage(design, { format: 'jpg', quality: 10 });
  const highest = await exportImage(design, { format: 'jpg', quality: 100 });

  expect(lowest.length).toBeLessThan(highest.length / 2);
});

test('a surface that cannot be allocated rejects with AllocationError', async () => {
  jest.spyOn(exportResources.skia.Surface, 'Make').mockReturnValueOnce(null);

  await expect(exportImage(PRINT_DESIGN, { format: 'png' })).rejects.toThrow(AllocationError);
});
