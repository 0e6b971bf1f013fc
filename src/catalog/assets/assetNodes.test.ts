import { computeMeanError, rasterize } from '../../../test/support/pixels';
import { getSkia } from '../../../test/support/skia';
import { nodeSchema } from '../../document/node';
import { FillType } from '../../services/skia';
import { ASSET_KINDS } from './asset';
import { getAsset, getAssets } from './assetCatalog';
import { createAssetNode } from './assetNodes';

const RED_PAINT = { kind: 'solid', color: '#FF0000', alpha: 1 };

function createNode(assetId) {
  return createAssetNode(getAsset(assetId), { size: 240, color: '#FF0000' });
}

function rasterizeShape({ geometry }, fillType) {
  const skia = getSkia();
  const builder = skia.PathBuilder.MakeFromPath(skia.Path.MakeFromSVGString(geometry.pathData));
  const path = builder.setFillType(fillType).build();
  return rasterize(50, 50, (canvas) => {
    canvas.scale(0.05, 0.05);
    canvas.drawPath(path, skia.Paint());
  });
}

test.each(ASSET_KINDS)('every %s is a valid node whose longer side is the given size', (kind) => {
  const nodes = getAssets(kind).map(({ id }) =>
    nodeSchema.parse({ ...createNode(id), id: 'node' }),
  );

  expect(new Set(nodes.map(({ width, height }) => Math.max(width, height)))).toEqual(
    new Set([240]),
  );
});

test.each([
  ['shape:pill', { type: 'rect', width: 240, height: 96, cornerRadius: 48 }],
  ['shape:circle', { type: 'ellipse', width: 240, height: 240 }],
  ['shape:hexagon', { type: 'polygon', sideCount: 6 }],
  ['shape:star', { type: 'star', pointCount: 5, innerRadiusRatio: 0.45 }],
])('%s becomes a filled parametric node', (assetId, expectedFields) => {
  expect(createNode(assetId)).toMatchObject({ ...expectedFields, fill: RED_PAINT });
});

test('a triangle is equilateral', () => {
  expect(createNode('shape:triangle').height).toBeCloseTo(207.846);
});

test('a line is a stroked open path without a fill', () => {
  expect(createNode('shape:dashed-line')).toMatchObject({
    type: 'path',
    height: 0,
    subpaths: [{ closed: false }],
    fill: { kind: 'none' },
    stroke: { paint: RED_PAINT, width: 4.8, dashPattern: [5, 4] },
  });
});

test('the stroke of an icon scales with its size', () => {
  expect(createNode('icon:map-pin')).toMatchObject({
    type: 'icon',
    fill: { kind: 'none' },
    stroke: { paint: RED_PAINT, width: 20, lineCap: 'round' },
  });
});

test('an emoji keeps its own colors', () => {
  const { artwork } = createNode('emoji:2764');

  expect(artwork.layers.map(({ fill }) => fill.color)).toEqual(['#DD2E44']);
});

test('no shape has overlapping subpaths, which a stroke would reveal', () => {
  const pathShapes = getAssets('shape').filter(({ geometry }) => geometry.type === 'path');

  const overlappingShapes = pathShapes.filter(
    (shape) =>
      computeMeanError(
        rasterizeShape(shape, FillType.Winding),
        rasterizeShape(shape, FillType.EvenOdd),
      ) > 0.001,
  );

  expect(overlappingShapes).toEqual([]);
});
