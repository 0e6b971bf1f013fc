import fc from 'fast-check';

import { createRandom } from '../../test/support/generateDesign';
import { createColorPaint } from '../../test/support/imageFiles';
import { computeMeanError, getPixel, rasterize } from '../../test/support/pixels';
import { getSkia } from '../../test/support/skia';
import { getSegments } from '../geometry/path';
import { getSubpathsBounds } from '../geometry/pathBounds';
import { formatPathData } from '../geometry/pathData';
import { traceImage } from './traceImage';

const SIZE = 120;
const DISC = 'M20 60A40 40 0 0 0 100 60A40 40 0 0 0 20 60Z';
const RING = `${DISC}M26 60A34 34 0 0 1 94 60A34 34 0 0 1 26 60Z`;

/** `shapes` are pairs of a color and path data, back to front. */
function drawShapes(background, shapes, scale = 1) {
  return rasterize(SIZE * scale, SIZE * scale, (canvas) => {
    canvas.drawPaint(createColorPaint(background));
    canvas.scale(scale, scale);
    for (const [color, pathData] of shapes) {
      canvas.drawPath(getSkia().Path.MakeFromSVGString(pathData), createColorPaint(color));
    }
  });
}

function generateImage(width, height, getColor) {
  const pixels = new Uint8Array(4 * width * height);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColor(index % width, Math.floor(index / width)), 4 * index);
  }
  return { width, height, pixels };
}

function getBlurredRingGray(x, y) {
  const distance = Math.hypot(x - 60, y - 60) - 40;
  return 255 * (1 - Math.exp(-(distance ** 2) / 12));
}

function startTrace(image, settings) {
  const defaults = { colorCount: 8, detail: 'medium', ignoreWhite: false };
  return traceImage({ ...image, rgbaBytes: image.pixels }, { ...defaults, ...settings });
}

function tracePaths(image, settings) {
  const task = startTrace(image, settings);
  for (let step = task.next(); ; step = task.next()) if (step.done) return step.value.layers;
}

function drawPaths(background, paths, scale) {
  const shapes = paths.map(({ fill, subpaths }) => [fill.color, formatPathData(subpaths)]);
  return drawShapes(background, shapes, scale);
}

function getColors(paths) {
  return paths.map(({ fill }) => fill.color);
}

function getMaxGreen({ pixels }) {
  let maxGreen = 0;
  for (let offset = 1; offset < pixels.length; offset += 4) {
    if (pixels[offset] > maxGreen) maxGreen = pixels[offset];
  }
  return maxGreen;
}

/** Darkens the image toward its right edge, under warm light and with sensor noise. */
function simulatePhoto(image) {
  const getRandom = createRandom(1);
  return generateImage(SIZE, SIZE, (x, y) => {
    const light = 0.9 - (0.5 * x) / SIZE + 0.02 * getRandom();
    const [r, g, b] = getPixel(image, x, y);
    return [r * light, g * light * 0.95, b * light * 0.85, 255];
  });
}

describe('stacking', () => {
  test('a red disc on blue, placed over green, shows no green at 800%', () => {
    const paths = tracePaths(drawShapes('#0000FF', [['#FF0000', DISC]]));

    expect(getColors(paths)).toEqual(['#0000FF', '#FF0000']);
    expect(getMaxGreen(drawPaths('#00FF00', paths, 8))).toBe(0);
  });

  test.each(['transparent', '#00FF00'])(
    'two touching colors on %s have no hairline',
    (background) => {
      const image = drawShapes(background, [
        ['#FF0000', 'M10 40H70V80H10Z'],
        ['#0000FF', 'M60.5 40H110V80H60.5Z'],
      ]);

      const result = drawPaths('#00FF00', tracePaths(image));

      expect([59, 60, 61].map((x) => getPixel(result, x, 60)[1])).toEqual([0, 0, 0]);
    },
  );

  test('transparency inside a shape becomes a real hole', () => {
    const paths = tracePaths(drawShapes('transparent', [['#FF0000', RING]]));

    expect(paths.map(({ subpaths }) => subpaths.length)).toEqual([2]);
    expect(getPixel(drawPaths('#00FF00', paths), 60, 60)).toEqual([0, 255, 0, 255]);
  });

  test('a noisy opaque image is covered to its edges', () => {
    const getRandom = createRandom(2);
    const image = generateImage(SIZE, SIZE, () => [255 * getRandom(), 0, 255 * getRandom(), 255]);

    const paths = tracePaths(image, { colorCount: 16, detail: 'low' });

    expect(getMaxGreen(drawPaths('#00FF00', paths, 2))).toBe(0);
  });
});

describe('outlines', () => {
  test('a letter keeps its straight edges and sharp corners', () => {
    const image = drawShapes('white', [['black', 'M30.3 20.3H50.3L42.3 80.3H90.3V100.3H20.3Z']]);

    const [outline] = tracePaths(image)[1].subpaths;

    expect(getSegments(outline).every(({ isStraight }) => isStraight)).toBe(true);
    expect(
      outline.points.map(({ x, y }) => `${Math.round(x - 0.3)},${Math.round(y - 0.3)}`).sort(),
    ).toEqual(['20,100', '30,20', '42,80', '50,20', '90,100', '90,80']);
  });

  test.each(['#000000', '#F0E8E8'])(
    'a rounded rectangle of %s has four straight sides',
    (color) => {
      const pathData = 'M30 10H90Q110 10 110 30V90Q110 110 90 110H30Q10 110 10 90V30Q10 10 30 10Z';

      const [outline] = tracePaths(drawShapes('white', [[color, pathData]]))[1].subpaths;

      expect(getSegments(outline).filter(({ isStraight }) => isStraight)).toHaveLength(4);
    },
  );

  test('a side that lies on the edge of the image stays straight', () => {
    const image = drawShapes('transparent', [['black', 'M60 0L120 30V90L60 120L0 90V30Z']]);

    const { x, width } = getSubpathsBounds(tracePaths(image)[0].subpaths);

    expect([x, width]).toEqual([expect.closeTo(0, 0), expect.closeTo(120, 0)]);
  });

  test('a disc is a few smooth curves', () => {
    const image = drawShapes('white', [['black', DISC]]);

    const paths = tracePaths(image);

    const { points } = paths[1].subpaths[0];
    expect(points.length).toBeLessThanOrEqual(6);
    expect(points.every(({ kind }) => kind === 'smooth')).toBe(true);
    expect(computeMeanError(drawPaths('white', paths), image)).toBeLessThan(0.004);
  });

  test('a disc without antialiasing is traced without its pixel steps', () => {
    const image = generateImage(SIZE, SIZE, (x, y) => [
      0,
      0,
      0,
      Math.hypot(x - 59.5, y - 59.5) < 50 ? 255 : 0,
    ]);

    const { points } = tracePaths(image)[0].subpaths[0];

    expect(points.length).toBeLessThanOrEqual(12);
    expect(points.every(({ kind }) => kind === 'smooth')).toBe(true);
  });

  test('a diagonal line one pixel wide stays in one piece', () => {
    const isOnLine = (x, y) => x === y && x >= 10 && x < 110;
    const image = generateImage(SIZE, SIZE, (x, y) =>
      isOnLine(x, y) ? [0, 0, 0, 255] : [255, 255, 255, 255],
    );

    const paths = tracePaths(image, { colorCount: 2 });

    expect(getColors(paths)).toEqual(['#FFFFFF', '#000000']);
    expect(getSubpathsBounds(paths[1].subpaths).width).toBeGreaterThan(98);
  });
});

describe('colors', () => {
  test('an antialiased edge gets no halo of a color that lies between its two', () => {
    const image = drawShapes('white', [
      ['#000000', DISC],
      ['#808080', 'M0 0H16V16H0Z'],
    ]);

    expect(getColors(tracePaths(image, { colorCount: 16 })).sort()).toEqual([
      '#000000',
      '#808080',
      '#FFFFFF',
    ]);
  });

  test('a thin antialiased line is one path of its own color', () => {
    const image = drawShapes('white', [
      ['#000000', 'M40 10H41.2L71.2 110H70Z'],
      ['#808080', 'M0 0H16V16H0Z'],
      ['#000000', 'M104 0H120V16H104Z'],
    ]);

    expect(getColors(tracePaths(image, { colorCount: 3 })).sort()).toEqual([
      '#000000',
      '#000000',
      '#808080',
      '#FFFFFF',
    ]);
  });

  test('a blurred ink line is a few unbroken shades at 16 colors', () => {
    const image = generateImage(SIZE, SIZE, (x, y) => {
      const gray = getBlurredRingGray(x, y);
      return [gray, gray, gray, 255];
    });

    const [, ...rings] = tracePaths(image, { colorCount: 16 });

    expect(rings.map(({ subpaths }) => subpaths.length)).toEqual([2, 2]);
  });

  test('a little red ink beside much black ink keeps its hue', () => {
    const image = generateImage(SIZE, SIZE, (x, y) => {
      const gray = getBlurredRingGray(x, y);
      return [x > 60 && Math.abs(y - 60) < 6 ? Math.max(200, gray) : gray, gray, gray, 255];
    });

    const colors = getColors(tracePaths(image, { colorCount: 16 }));

    expect(colors).toContainEqual(expect.stringMatching(/^#C.[0-4].[0-4].$/));
  });

  test.each([2, 5, 16])('a gradient is traced with a color count of %d', (colorCount) => {
    const image = generateImage(SIZE, SIZE, (x, y) => [2 * x, 2 * y, 128, 255]);

    expect(new Set(getColors(tracePaths(image, { colorCount }))).size).toBe(colorCount);
  });

  test('a small mark on a large empty image keeps its color', () => {
    const isOnMark = (x, y) => Math.hypot(x - 300, y - 200) < 4;
    const image = generateImage(512, 512, (x, y) =>
      isOnMark(x, y) ? [200, 0, 0, 255] : [255, 255, 255, 255],
    );

    expect(getColors(tracePaths(image))).toEqual(['#FFFFFF', '#C80000']);
  });

  test.each([1, 17])('a color count of %d is refused', (colorCount) => {
    expect(() => tracePaths(drawShapes('white', []), { colorCount })).toThrow(
      `colorCount must be between 2 and 16, received ${colorCount}`,
    );
  });
});

describe('ignore white', () => {
  test('handwriting on unevenly lit paper gives only the ink, with a real hole', () => {
    const image = simulatePhoto(drawShapes('white', [['#202020', RING]]));

    const paths = tracePaths(image, { colorCount: 2, ignoreWhite: true });

    expect(paths.map(({ subpaths }) => subpaths.length)).toEqual([2]);
    expect(
      computeMeanError(drawPaths('#00FF00', paths), drawShapes('#00FF00', [['#202020', RING]])),
    ).toBeLessThan(0.005);
  });

  test('a large filled area on paper is not mistaken for a shadow', () => {
    const image = simulatePhoto(drawShapes('white', [['#505050', DISC]]));

    const paths = tracePaths(image, { colorCount: 2, ignoreWhite: true });

    expect(paths.map(({ subpaths }) => subpaths.length)).toEqual([1]);
  });

  test('a pale fill in digital artwork keeps its color', () => {
    const paths = tracePaths(drawShapes('white', [['#D8D8D8', DISC]]), { ignoreWhite: true });

    expect(getColors(paths)).toEqual(['#D8D8D8']);
  });

  test('blank paper has nothing to trace', () => {
    expect(tracePaths(simulatePhoto(drawShapes('white', [])), { ignoreWhite: true })).toEqual([]);
  });
});

test('a transparent image has nothing to trace', () => {
  expect(tracePaths(drawShapes('transparent', []))).toEqual([]);
});

describe('limits of low detail', () => {
  const generateDots = (rowCount) =>
    generateImage(8 * rowCount, 8 * rowCount, (x, y) => [
      0,
      0,
      0,
      x % 8 < 5 && y % 8 < 5 ? 255 : 0,
    ]);

  test('400 dots are all kept in 300 paths', () => {
    const paths = tracePaths(generateDots(20), { detail: 'low' });

    expect(paths).toHaveLength(300);
    expect(paths.flatMap(({ subpaths }) => subpaths)).toHaveLength(400);
  });

  test('900 dots and their background are reduced to 500 regions', () => {
    const paths = tracePaths(generateDots(30), { detail: 'low' });

    expect(paths.flatMap(({ subpaths }) => subpaths)).toHaveLength(499);
  });
});

test('progress rises from 0 to 1', () => {
  const steps = [...startTrace(drawShapes('white', [['black', DISC]]), { ignoreWhite: true })];

  const progress = steps.filter((step) => step !== undefined);
  expect(progress).toEqual([...progress].sort());
  expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
});

test('any small image gives closed paths with finite coordinates', () => {
  const side = fc.integer({ min: 1, max: 24 });
  const settings = fc.record({
    colorCount: fc.integer({ min: 2, max: 16 }),
    detail: fc.constantFrom('low', 'medium', 'high'),
    ignoreWhite: fc.boolean(),
  });
  const colors = fc.array(fc.uint8Array({ minLength: 4, maxLength: 4 }), { minLength: 1 });

  const property = fc.property(side, side, colors, settings, (width, height, palette, options) => {
    const getRandom = createRandom(width);
    const image = generateImage(
      width,
      height,
      () => palette[Math.floor(getRandom() * palette.length)],
    );

    const subpaths = tracePaths(image, options).flatMap((path) => path.subpaths);

    return subpaths.every(({ closed }) => closed) && !/NaN|Infinity/.test(formatPathData(subpaths));
  });

  expect(fc.check(property, { seed: 1, numRuns: 150 })).toMatchObject({ counterexample: null });
});
