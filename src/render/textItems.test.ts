import { createTextData, layoutText } from '../../test/support/layoutText';
import { computeMeanError, getPixel, rasterize } from '../../test/support/pixels';
import { getSkia } from '../../test/support/skia';
import { createLinearGradient, createStroke } from '../catalog/templates/paintBuilder';
import { createSolidPaint, NO_PAINT } from '../document/paint';
import { createPathItem } from './displayItems';
import { drawItems } from './skia/drawItems';
import { uniteGlyphRuns } from './skia/glyphUnion';
import { buildTextItems } from './textItems';

const WIDTH = 320;
const HEIGHT = 140;
const RED = createSolidPaint('#FF0000');
const BLUE_OUTLINE = createStroke('#0000FF', 8);

const renderItems = (items) =>
  rasterize(WIDTH, HEIGHT, (canvas) => drawItems(canvas, items, { skia: getSkia() }));

async function renderText(content, fields) {
  const layout = await layoutText(content, fields);
  return renderItems(buildTextItems(createTextData(content, fields), layout, getSkia()));
}

/** Returns the byte offsets of the opaque pixels whose four neighbors are opaque too. */
function findInteriorOffsets({ pixels }) {
  const offsets = Array.from({ length: WIDTH * HEIGHT }, (_value, index) => index * 4);
  return offsets.filter((offset) =>
    [0, -1, 1, -WIDTH, WIDTH].every((step) => pixels[offset + step * 4 + 3] === 255),
  );
}

describe.each([
  ['an opaque fill', RED],
  ['a translucent fill', createSolidPaint('#FF0000', 0.4)],
  ['no fill', NO_PAINT],
])('an outline with %s', (_name, fill) => {
  test.each([
    ['AB4', { weight: 700 }],
    ['HOME', { weight: 700, letterSpacing: -0.2 }],
    ['hello', { fontId: 'pacifico' }],
    ['بالعالم', { fontId: 'rubik', weight: 700 }],
  ])('paints nothing inside the letters of "%s"', async (content, style) => {
    const interiorOffsets = findInteriorOffsets(await renderText(content, { ...style, fill: RED }));

    const { pixels } = await renderText(content, { ...style, fill, stroke: BLUE_OUTLINE });

    expect(interiorOffsets.length).toBeGreaterThan(1000);
    expect(interiorOffsets.filter((offset) => pixels[offset + 2] > 0)).toEqual([]);
  });

  test('is as wide as its stroke on each side of a stem', async () => {
    const image = await renderText(' I', { weight: 700, fill, stroke: BLUE_OUTLINE });

    const row = Array.from({ length: WIDTH }, (_value, x) => getPixel(image, x, 60));
    const blueWidth = row.reduce((sum, [, , blue, alpha]) => sum + (blue * alpha) / 255 ** 2, 0);
    expect(blueWidth).toBeCloseTo(16, 0);
  });
});

test('does not darken where translucent letters overlap', async () => {
  const fill = createSolidPaint('#000000', 0.4);

  const { pixels } = await renderText('HOME', { weight: 700, letterSpacing: -0.3, fill });

  expect(pixels.reduce((max, value) => (value > max ? value : max))).toBe(102);
});

test('spans one gradient across runs of different fonts', async () => {
  const fill = createLinearGradient(0, ['#FF0000', '#0000FF']);

  const image = await renderText('█ █', { fill });

  expect(getPixel(image, 2, 60)[0]).toBeGreaterThan(245);
  expect(getPixel(image, 92, 60)[0]).toBeLessThan(100);
});

test('draws an emoji in its own colors', async () => {
  const image = await renderText('🟩', { fill: RED });

  expect(getPixel(image, 56, 60)).toEqual([120, 177, 89, 255]);
});

test('draws the united outline of "4O8" with the pixels of the live text', async () => {
  const { runs, inkBounds } = await layoutText('4O8');
  const geometry = { subpaths: uniteGlyphRuns(getSkia(), runs), fillRule: 'evenodd' };

  const image = renderItems([createPathItem(geometry, inkBounds, RED)]);

  expect(computeMeanError(image, await renderText('4O8', { fill: RED }))).toBeLessThan(0.002);
});
