import { createRect, createText } from '../../src/catalog/templates/nodeBuilder';
import {
  createLinearGradient,
  createRadialGradient,
  createStroke,
} from '../../src/catalog/templates/paintBuilder';
import { createSolidPaint, NO_PAINT } from '../../src/document/paint';
import { createDesignWithNodes, OUTPUTS, renderOutput } from '../support/outputs';
import { createPlusIcon } from './fixtures';
import { expectColor, getDarkestChannel } from './pixelAssertions';

const PAGE = { name: '', x: 0, y: 0, width: 200, height: 200 };

describe.each(OUTPUTS)('%s', (output) => {
  test('yellow with multiply over cyan is green', async () => {
    const yellow = createRect({ ...PAGE, fill: '#FFFF00', blendMode: 'multiply' });
    const design = createDesignWithNodes([yellow], { background: '#00FFFF' });

    const image = await renderOutput(design, output);

    expectColor(image, { x: 100, y: 100 }, [0, 255, 0]);
  });

  test.each([
    ['black with color burn leaves white unchanged', 'color-burn', '#000000', '#FFFFFF', 255],
    ['white with color dodge leaves black unchanged', 'color-dodge', '#FFFFFF', '#000000', 0],
  ])('%s', async (_title, blendMode, fill, background, expectedChannel) => {
    const design = createDesignWithNodes([createRect({ ...PAGE, fill, blendMode })], {
      background,
    });

    const image = await renderOutput(design, output);

    expectColor(image, { x: 100, y: 100 }, Array(3).fill(expectedChannel));
  });

  test('black fading out over red is dark red at its midpoint', async () => {
    const fill = createLinearGradient(0, ['#000000', { color: '#000000', alpha: 0 }]);
    const design = createDesignWithNodes([createRect({ ...PAGE, fill })], {
      background: '#FF0000',
    });

    const image = await renderOutput(design, output);

    expectColor(image, { x: 100, y: 100 }, [128, 0, 0]);
  });

  test('the last of two stops at the end of a radial gradient fills the corners', async () => {
    const background = createRadialGradient([
      '#FFFFFF',
      { color: '#FF0000', offset: 1 },
      { color: '#0000FF', offset: 1 },
    ]);

    const image = await renderOutput(createDesignWithNodes([], { background }), output);

    expectColor(image, { x: 5, y: 5 }, [0, 0, 255]);
  });

  test('the crossing strokes of a translucent icon are no darker than the rest', async () => {
    const icon = { ...createPlusIcon(PAGE, createStroke('#000000', 30)), opacity: 0.5 };

    const image = await renderOutput(createDesignWithNodes([icon]), output);

    expectColor(image, { x: 100, y: 100 }, [128, 128, 128]);
    expectColor(image, { x: 40, y: 100 }, [128, 128, 128]);
  });

  test('overlapping letters of translucent text are no darker than the rest', async () => {
    const fill = createSolidPaint('#000000', 0.5);
    const style = { size: 90, weight: 700, letterSpacing: -0.4, fill };
    const text = createText({ x: 10, y: 40, width: 180, content: 'HOH', ...style });

    const image = await renderOutput(createDesignWithNodes([text]), output);

    expect(getDarkestChannel(image)).toBeCloseTo(127, -1);
  });

  test('a blend mode has no effect on a page without a background', async () => {
    const red = createRect({ ...PAGE, fill: '#FF0000', blendMode: 'difference' });

    const image = await renderOutput(
      createDesignWithNodes([red], { background: NO_PAINT }),
      output,
    );

    expectColor(image, { x: 100, y: 100 }, [255, 0, 0]);
  });

  test('a hidden node is left out', async () => {
    const hiddenRect = { ...createRect({ ...PAGE, fill: '#000000' }), hidden: true };

    const image = await renderOutput(createDesignWithNodes([hiddenRect]), output);

    expect(getDarkestChannel(image)).toBe(255);
  });

  test.each([0, 8])('a node off the page casts its shadow of blur %d onto it', async (blur) => {
    const shadow = { color: '#0000FF', alpha: 1, offsetX: 200, offsetY: 0, blur };
    const rect = createRect({ ...PAGE, x: -150, width: 100, fill: '#000000', shadow });

    const image = await renderOutput(createDesignWithNodes([rect]), output);

    expectColor(image, { x: 100, y: 100 }, [0, 0, 255]);
  });
});
