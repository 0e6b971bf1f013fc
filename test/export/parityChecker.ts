import { produce } from 'immer';

import { getFirstPage, type Design } from '../../src/document/design';
import { getVisibleLeafNodes } from '../../src/document/tree';
import { getSizeForLongestSide } from '../../src/export/raster/rasterSize';
import { expandBounds, transformBounds } from '../../src/geometry/bounds';
import { createScale } from '../../src/geometry/matrix';
import { getPageBounds } from '../../src/render/nodeBounds';
import { exportResources, renderOutput, type OUTPUTS } from '../support/outputs';
import { compareImages } from '../support/pixels';

const LONGEST_SIDE_PX = 700;
const MAX_PAGE_ERROR = 0.01;
const MAX_NODE_ERROR = 0.05;
/** Relative to the error of leaving the text out, so that faint and small text is checked too. */
const MAX_TEXT_ERROR_RATIO = 0.6;
const NODE_MARGIN_PX = 4;

/** Returns a function that lists where an output differs from the design's PNG. */
export async function createParityChecker(design: Design) {
  const sizePx = getSizeForLongestSide(design, LONGEST_SIDE_PX);
  const pixelMatrix = createScale(sizePx.width / design.widthPx, sizePx.height / design.heightPx);
  const expected = await renderOutput(design, 'png', sizePx);
  const withoutText = await renderOutput(hideTextNodes(design), 'png', sizePx);
  const missingTextComparison = compareImages(withoutText, expected);

  const nodeChecks = getVisibleLeafNodes(design, getFirstPage(design).rootLayerIds).map((node) => {
    const pageBounds = getPageBounds(design, node.id, exportResources.textEngine);
    const region = expandBounds(transformBounds(pageBounds, pixelMatrix), NODE_MARGIN_PX);
    if (node.type !== 'text') return { name: node.name, region, maxError: MAX_NODE_ERROR };
    const maxError = MAX_TEXT_ERROR_RATIO * missingTextComparison.getMeanError(region);
    return { name: node.name || node.content, region, maxError };
  });
  const checks = [{ name: 'page', region: undefined, maxError: MAX_PAGE_ERROR }, ...nodeChecks];

  return async (output: (typeof OUTPUTS)[number], exportedDesign = design) => {
    const comparison = compareImages(await renderOutput(exportedDesign, output, sizePx), expected);
    return checks
      .map(({ region, ...check }) => ({ ...check, error: comparison.getMeanError(region) }))
      .filter(({ error, maxError }) => error > maxError);
  };
}

function hideTextNodes(design: Design): Design {
  return produce(design, (draft) => {
    for (const node of Object.values(draft.nodes)) node.hidden ||= node.type === 'text';
  });
}
