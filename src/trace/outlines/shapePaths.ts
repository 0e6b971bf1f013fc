import { colord } from 'colord';

import { type ArtworkLayer } from '../../document/artwork';
import { createSolidPaint } from '../../document/paint';
import { type Subpath } from '../../geometry/path';
import { type Bitmap } from '../bitmap';
import { type LayerStack } from '../regions/layers';
import { type Task } from '../task';
import { type Shape } from './contours';
import { detectCorners } from './corners';
import { EdgeSampler } from './EdgeSampler';
import { type FitSettings } from './fitSettings';
import { markJunctions } from './junctions';
import { fitOutline } from './outlineFit';

/** Returns one filled path per shape. */
export function* fitShapePaths(
  shapes: readonly Shape[],
  bitmap: Bitmap,
  stack: LayerStack,
  settings: FitSettings,
): Task<ArtworkLayer[]> {
  const sampler = new EdgeSampler(bitmap, stack, settings);
  const fills = stack.layers.map(({ color: { r, g, b } }) =>
    createSolidPaint(colord({ r, g, b }).toHex().toUpperCase()),
  );
  const totalLength = shapes
    .flatMap(({ contours }) => contours)
    .reduce((sum, { length }) => sum + length, 0);
  const paths: ArtworkLayer[] = [];
  let fittedLength = 0;
  for (const { layer, contours } of shapes) {
    const subpaths: Subpath[] = [];
    for (const contour of contours) {
      const points = yield* sampler.sampleContour(contour, layer);
      const outline = yield* detectCorners(points);
      yield* markJunctions(outline);
      const subpath = yield* fitOutline(outline, settings);
      if (enclosesArea(subpath)) subpaths.push(subpath);
      fittedLength += contour.length;
      yield fittedLength / totalLength;
    }
    const fill = fills[layer.index];
    if (fill && subpaths.length > 0) paths.push({ subpaths, fillRule: 'nonzero', fill });
  }
  return paths;
}

function enclosesArea({ points }: Subpath): boolean {
  return points.length > 2 || (points.length === 2 && points.some(({ outHandle }) => outHandle));
}
