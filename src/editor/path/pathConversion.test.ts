import { createSequentialIds } from '../../../test/fakes/createFakeServices';
import {
  createDesignWithNodes,
  exportResources,
  renderOutput,
} from '../../../test/support/outputs';
import { computeMeanError } from '../../../test/support/pixels';
import { getAsset } from '../../catalog/assets/assetCatalog';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { createRect, createStar, createText } from '../../catalog/templates/nodeBuilder';
import {
  createLinearGradient,
  createRadialGradient,
  createStroke,
} from '../../catalog/templates/paintBuilder';
import { NO_PAINT } from '../../document/paint';
import { parseDesign } from '../../document/validation';
import { applyCommands } from '../commands/command';
import { convertNodesToPaths } from './pathConversion';

const GRADIENT = createLinearGradient(60, ['#FF0000', '#0000FF']);
const TEXT = { content: '4O8', x: 10, y: 40, width: 180, size: 80, weight: 700, fill: '#000000' };
const createAsset = (id) => createAssetNode(getAsset(id), { size: 180, color: '#000000' });

const NODES = {
  'a rotated, rounded rectangle': createRect({
    name: '',
    x: 40,
    y: 60,
    width: 120,
    height: 80,
    cornerRadius: 20,
    rotation: 30,
    fill: GRADIENT,
    stroke: createStroke('#00AA00', 6),
  }),
  'a star': createStar({
    name: '',
    centerX: 100,
    centerY: 100,
    radius: 80,
    pointCount: 5,
    innerRadiusRatio: 0.4,
    fill: '#000000',
    opacity: 0.5,
  }),
  'an icon with a gradient': { ...createAsset('icon:map-pin'), stroke: createStroke(GRADIENT, 14) },
  'a recolored emoji': { ...createAsset('emoji:1f600'), colorOverrides: { '#FFCC4D': '#00AAFF' } },
  'the text 4O8': createText(TEXT),
  'text with a gradient and an outline': createText({
    ...TEXT,
    fill: createRadialGradient(['#FF0000', '#0000FF']),
    stroke: createStroke('#00AA00', 4),
  }),
  'outlined text with no fill': createText({
    ...TEXT,
    content: 'AB4',
    fill: NO_PAINT,
    stroke: createStroke('#000000', 4),
  }),
  'curved script with an emoji': createText({
    ...TEXT,
    content: 'Hello 🍕',
    fontId: 'pacifico',
    size: 40,
    curveAngle: 90,
  }),
};

async function convertNode(data) {
  const design = createDesignWithNodes([data]);
  const originalImage = await renderOutput(design, 'png');
  const convertedDesign = applyCommands(design, (draft) =>
    convertNodesToPaths(
      draft,
      design.pages[0].rootLayerIds,
      exportResources,
      createSequentialIds(),
    ),
  );
  return { originalImage, convertedDesign: parseDesign(convertedDesign) };
}

describe.each(Object.entries(NODES))('converting %s', (_description, data) => {
  test('leaves only paths', async () => {
    const { convertedDesign } = await convertNode(data);

    const leaves = Object.values(convertedDesign.nodes).filter(({ type }) => type !== 'group');
    expect(new Set(leaves.map(({ type }) => type))).toEqual(new Set(['path']));
  });

  test('keeps its pixels', async () => {
    const { originalImage, convertedDesign } = await convertNode(data);

    expect(
      computeMeanError(await renderOutput(convertedDesign, 'png'), originalImage),
    ).toBeLessThan(0.001);
  });
});

test.each(['svg', 'pdf'])(
  'a converted outline with no fill stays outside the letters in %s',
  async (output) => {
    const { originalImage, convertedDesign } = await convertNode(
      NODES['outlined text with no fill'],
    );

    expect(
      computeMeanError(await renderOutput(convertedDesign, output), originalImage),
    ).toBeLessThan(0.005);
  },
);
