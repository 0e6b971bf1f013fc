import { createText } from '../../src/catalog/templates/nodeBuilder';
import { createStroke } from '../../src/catalog/templates/paintBuilder';
import { NO_PAINT } from '../../src/document/paint';
import { FONT_IDS } from '../../src/document/textProps';
import { convertLeafToPaths } from '../../src/editor/path/pathConversion';
import { getPointsBounds } from '../../src/geometry/bounds';
import { createDesignWithNodes, exportResources, OUTPUTS, renderOutput } from '../support/outputs';
import { computeMeanError } from '../support/pixels';
import { createParityChecker } from './parityChecker';

const TEXT = { x: 10, y: 10, width: 180, size: 20, fill: '#000000', sizing: 'auto' };
const SCRIPT_SAMPLES = [
  'Nguyễn',
  'Nguyễn'.normalize('NFD'),
  'Łukasz',
  'Мария',
  'Αθηνά',
  'नमस्ते',
  'محمد 5B',
];

/** Returns the offsets of the pixels whose green channel is under `threshold`. */
function findDarkPixels({ pixels }, threshold) {
  const offsets = [];
  for (let offset = 1; offset < pixels.length; offset += 4) {
    if (pixels[offset] < threshold) offsets.push(offset);
  }
  return offsets;
}

function getInkBounds(image) {
  const indexes = findDarkPixels(image, 200).map((offset) => Math.floor(offset / 4));
  return getPointsBounds(
    indexes.map((index) => ({ x: index % image.width, y: Math.floor(index / image.width) })),
  );
}

describe.each(OUTPUTS)('%s', (output) => {
  test('a first line that fits by 0.5 px keeps its last word', async () => {
    const firstLine = createText({ ...TEXT, content: 'Fresh bread' });
    await exportResources.textEngine.loadTexts([firstLine]);
    const width = exportResources.textEngine.layoutText(firstLine).bounds.width + 0.5;
    const wrapped = createText({ ...TEXT, content: 'Fresh bread daily', sizing: 'wrap', width });
    const broken = createText({ ...TEXT, content: 'Fresh bread\ndaily' });

    const actual = await renderOutput(createDesignWithNodes([wrapped]), output);

    const expected = await renderOutput(createDesignWithNodes([broken]), output);
    expect(computeMeanError(actual, expected)).toBe(0);
  });

  test('"4O8" converted to a path has the pixels of the live text', async () => {
    const text = createText({ ...TEXT, content: '4O8', size: 80, weight: 700 });
    const expected = await renderOutput(createDesignWithNodes([text]), output);
    const path = convertLeafToPaths(text, exportResources);

    const actual = await renderOutput(createDesignWithNodes([path]), output);

    expect(computeMeanError(actual, expected)).toBeLessThan(0.002);
  });

  test('a 45-character name shrinks onto one line of its box', async () => {
    const content = 'Maria Fernanda de los Santos Oliveira Andrade';
    const design = createDesignWithNodes([createText({ ...TEXT, sizing: 'shrink', content })]);

    const image = await renderOutput(design, output);

    const inkBounds = getInkBounds(image);
    expect(inkBounds.width).toBeCloseTo(180, -1);
    expect(inkBounds.height).toBeLessThan(10);
  });

  test('"Li" keeps its size in a shrink-to-fit box', async () => {
    const text = createText({ ...TEXT, content: 'Li' });

    const actual = await renderOutput(
      createDesignWithNodes([{ ...text, sizing: 'shrink' }]),
      output,
    );

    expect(
      computeMeanError(actual, await renderOutput(createDesignWithNodes([text]), output)),
    ).toBe(0);
  });

  test.each([
    ['with', '#FFFFFF'],
    ['without', NO_PAINT],
  ])('an outline stays outside letters %s a fill', async (_label, fill) => {
    const letters = { ...TEXT, content: 'AB4', size: 80, weight: 700 };
    const outlined = createText({ ...letters, fill, stroke: createStroke('#000000', 8) });
    const filledImage = await renderOutput(createDesignWithNodes([createText(letters)]), 'png');
    const letterPixels = new Set(findDarkPixels(filledImage, 1));

    const image = await renderOutput(createDesignWithNodes([outlined]), output);

    const outlinePixels = findDarkPixels(image, 128);
    expect(outlinePixels.length).toBeGreaterThan(3000);
    expect(outlinePixels.filter((offset) => letterPixels.has(offset))).toHaveLength(0);
  });
});

test('Latin, Cyrillic, Greek, Devanagari and Arabic match the PNG in each font and output', async () => {
  const nodes = FONT_IDS.flatMap((fontId, row) =>
    SCRIPT_SAMPLES.map((content, column) =>
      createText({
        ...TEXT,
        name: `${fontId} ${content}`,
        x: 10 + 98 * column,
        y: 10 + 40 * row,
        width: 0,
        fontId,
        content,
      }),
    ),
  );
  const design = createDesignWithNodes(nodes, { size: { width: 700, height: 500, unit: 'px' } });

  const findDifferences = await createParityChecker(design);

  const differences = {
    svg: await findDifferences('svg'),
    liveSvg: await findDifferences('svg with live text'),
    pdf: await findDifferences('pdf'),
  };

  expect(differences).toEqual({ svg: [], liveSvg: [], pdf: [] });
});
