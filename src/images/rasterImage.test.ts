import { createColorPaint, encodeDisc } from '../../test/support/imageFiles';
import { getPixel, readRgbaImage } from '../../test/support/pixels';
import { getSkia } from '../../test/support/skia';
import { openEncodedImage, renderImage, resampleImage } from './rasterImage';

test('averages fine stripes when it reduces an image', () => {
  const stripes = renderImage(getSkia(), { width: 64, height: 64 }, (canvas) => {
    canvas.drawPaint(createColorPaint('black'));
    const paint = createColorPaint('#C8C8C8');
    for (let x = 0; x < 64; x += 4) canvas.drawRect({ x, y: 0, width: 1, height: 64 }, paint);
  });

  const image = resampleImage(getSkia(), stripes, { width: 8, height: 8 });

  expect(getPixel(readRgbaImage(image), 4, 4)).toEqual([50, 50, 50, 255]);
});

test('hands Skia no bytes outside the given view', () => {
  const bytes = encodeDisc('white');
  const view = Uint8Array.from([0, 0, ...bytes]).subarray(2);
  const fromBytes = jest.spyOn(getSkia().Data, 'fromBytes');

  openEncodedImage(getSkia(), view);

  expect(fromBytes.mock.calls[0][0].buffer.byteLength).toBe(bytes.length);
});
