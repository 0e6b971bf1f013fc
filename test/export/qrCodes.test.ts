import { QR_DEFAULTS } from '../../src/document/nodeData';
import { IDENTITY_TRANSFORM } from '../../src/document/transform';
import { applyCommands } from '../../src/editor/commands/command';
import { convertNodesToPaths } from '../../src/editor/path/pathConversion';
import { createSequentialIds } from '../fakes/createFakeServices';
import { decodeQrCode } from '../support/decodeQrCode';
import { createDesignWithNodes, exportResources, renderOutput } from '../support/outputs';
import { computeMeanError, getPixel } from '../support/pixels';

const LINK = { kind: 'link', value: 'https://example.com/menu' };

function createQrData(content, sideLength = 200, offset = 0) {
  const transform = { ...IDENTITY_TRANSFORM, x: offset, y: offset };
  return { ...QR_DEFAULTS, content, transform, width: sideLength, height: sideLength };
}

describe.each(['png', 'svg', 'pdf'])('the exported %s', (output) => {
  test.each([
    [LINK, 'https://example.com/menu'],
    [{ kind: 'text', value: 'Nguyễn محمد 🍕\n100%' }, 'Nguyễn محمد 🍕\n100%'],
    [{ kind: 'phone', value: '+12025550142' }, 'tel:+12025550142'],
    [{ kind: 'email', value: 'r&d+qr@example.com' }, 'mailto:r%26d+qr@example.com'],
    [
      { kind: 'wifi', value: 'Café; "Fig"', password: 'a:b,c\\d12', isHidden: true },
      'WIFI:T:WPA;S:Café\\; \\"Fig\\";P:a\\:b\\,c\\\\d12;H:true;;',
    ],
    [{ kind: 'wifi', value: 'Guest', password: '', isHidden: false }, 'WIFI:T:nopass;S:Guest;;'],
  ])('decodes %j', async (content, expectedText) => {
    const image = await renderOutput(createDesignWithNodes([createQrData(content)]), output);

    expect(decodeQrCode(image)).toBe(expectedText);
  });

  test('shows no seam between modules that lie off the pixel grid', async () => {
    const image = await renderOutput(createDesignWithNodes([createQrData(LINK, 181)]), output);

    // The center of the first finder pattern is 3 × 3 modules, from 32.9 to 49.4 px.
    const reds = Array.from({ length: 14 }, (_, index) => getPixel(image, 34 + index, 41)[0]);
    expect(Math.max(...reds)).toBe(0);
  });
});

describe('a 25 mm code on a black page', () => {
  /** At 127 dpi a millimeter is 5 px. */
  const renderPdf = () =>
    renderOutput(
      createDesignWithNodes([createQrData(LINK, 125, 100)], {
        size: { width: 65, height: 65, unit: 'mm', dpi: 127 },
        background: '#000000',
      }),
      'pdf',
    );

  test('has a quiet zone of four modules', async () => {
    const image = await renderPdf();

    const reds = [98, 101, 113, 117].map((offset) => getPixel(image, offset, offset)[0]);
    expect(reds).toEqual([0, 255, 255, 0]);
  });

  test('decodes from the rasterized PDF', async () => {
    expect(decodeQrCode(await renderPdf())).toBe('https://example.com/menu');
  });
});

test('the longest content decodes', async () => {
  const value = 'é'.repeat(500);
  const design = createDesignWithNodes([createQrData({ kind: 'text', value })]);

  const image = await renderOutput(design, 'png', { width: 516, height: 516 });

  expect(decodeQrCode(image)).toBe(value);
});

test('a code converted to paths paints the same pixels', async () => {
  const design = createDesignWithNodes([{ ...createQrData(LINK), backgroundColor: '#FFEEAA' }]);

  const convertedDesign = applyCommands(design, (draft) =>
    convertNodesToPaths(draft, ['node-3'], exportResources, createSequentialIds()),
  );

  const images = [await renderOutput(design, 'png'), await renderOutput(convertedDesign, 'png')];
  expect(convertedDesign.nodes['node-3'].type).toBe('group');
  expect(computeMeanError(...images)).toBeLessThan(0.001);
});
