import {
  getBoundsCenter,
  intersectsBounds,
  transformBounds,
  uniteBounds,
  type Bounds,
} from '../../geometry/bounds';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
  type Matrix,
} from '../../geometry/matrix';
import { subtractPoints } from '../../geometry/point';
import { findClusters } from './clusters';
import {
  createAxisPoint,
  getCrossAxis,
  getInterval,
  getLength,
  reachesEdge,
  spansPage,
  type Growth,
} from './growth';
import { isReadable, type LayoutContext, type Part } from './parts';

// Each ratio is a fraction of the page's cross length.
/** Bounds are looser than the artwork, so blocks that overlap this much still count as separate. */
const MAX_OVERLAP_RATIO = 0.01;
const MIN_BLOCK_RATIO = 0.2;
const MARGIN_RATIO = 0.1;

/**
 * On a page that at least doubles, rearranges a stack of content as two blocks along the growth axis:
 * a poster's picture goes beside its text on a slide. Returns the page-space matrix of each part, or
 * null when the content has no clean cut.
 */
export function arrangeInHalves(
  parts: readonly Part[],
  context: LayoutContext,
): Map<Part, Matrix> | null {
  const { growth } = context;
  if (growth.extraLength < growth.length || parts.some((part) => isBand(part, growth))) return null;
  const movedParts = parts.filter(({ role }) => role === 'move');
  const clusters = findClusters(movedParts, context);
  const edgeParts = clusters
    .filter(({ bounds }) => reachesAnyEdge(bounds, growth))
    .flatMap((cluster) => cluster.parts);
  const content = clusters
    .filter(({ bounds }) => !reachesAnyEdge(bounds, growth))
    .flatMap((cluster) => cluster.parts);
  const partLists = edgeParts.some(isReadable) ? null : cutParts(content, growth);
  if (!partLists) return null;
  const matrices = positionBlocks(partLists, growth);
  const hidesText = [...matrices].some(
    ([part, matrix]) =>
      isReadable(part) &&
      edgeParts.some(({ bounds }) =>
        intersectsBounds(bounds, transformBounds(part.bounds, matrix)),
      ),
  );
  return hidesText ? null : matrices;
}

/** Content stands on a band or is written on it, so it cannot move away. */
function isBand({ role, bounds }: Part, growth: Growth): boolean {
  const { axis, length, crossLength } = growth;
  const coversPage =
    spansPage(getInterval(bounds, axis), length) &&
    spansPage(getInterval(bounds, getCrossAxis(axis)), crossLength);
  return (role === 'extend' || role === 'repeat') && reachesAnyEdge(bounds, growth) && !coversPage;
}

function reachesAnyEdge(bounds: Bounds, { axis, length, crossLength }: Growth): boolean {
  return (
    reachesEdge(getInterval(bounds, axis), length) ||
    reachesEdge(getInterval(bounds, getCrossAxis(axis)), crossLength)
  );
}

/** Enlarges the blocks equally, and spaces them evenly along the growth axis. */
function positionBlocks(partLists: readonly Part[][], growth: Growth): Map<Part, Matrix> {
  const { axis, length, extraLength, crossLength } = growth;
  const blocks = partLists.map((blockParts) => {
    const bounds = uniteBounds(blockParts.map((part) => part.bounds));
    return { parts: blockParts, bounds, length: getLength(getInterval(bounds, axis)) };
  });
  const newLength = length + extraLength;
  const margin = MARGIN_RATIO * crossLength;
  const contentLength = blocks.reduce((sum, block) => sum + block.length, 0);
  const crossScales = blocks.map(
    ({ bounds }) => (crossLength - 2 * margin) / getLength(getInterval(bounds, getCrossAxis(axis))),
  );
  const scale = Math.min((newLength - 3 * margin) / contentLength, ...crossScales);
  const spacing = (newLength - scale * contentLength) / 3;

  const matrices = new Map<Part, Matrix>();
  let start = spacing;
  for (const block of blocks) {
    const center = getBoundsCenter(block.bounds);
    const newCenter = createAxisPoint(axis, start + (scale * block.length) / 2, crossLength / 2);
    const translation = createTranslation(subtractPoints(newCenter, center));
    const matrix = multiplyMatrices(translation, createScale(scale, scale, center));
    for (const part of block.parts) matrices.set(part, matrix);
    start += scale * block.length + spacing;
  }
  return matrices;
}

/** Cuts at the clear line, parallel to the growth axis, that is nearest to the content's middle. */
function cutParts(parts: readonly Part[], { axis, crossLength }: Growth): Part[][] | null {
  const crossAxis = getCrossAxis(axis);
  const sortedParts = [...parts].sort((a, b) => a.bounds[crossAxis] - b.bounds[crossAxis]);
  const content = getInterval(uniteBounds(parts.map(({ bounds }) => bounds)), crossAxis);
  let best = { index: 0, shorterLength: MIN_BLOCK_RATIO * crossLength };
  let previousEnd = content.start;
  sortedParts.forEach(({ bounds }, index) => {
    const { start, end } = getInterval(bounds, crossAxis);
    const isClear = previousEnd - start <= MAX_OVERLAP_RATIO * crossLength && end > previousEnd;
    const shorterLength = Math.min(previousEnd - content.start, content.end - start);
    if (isClear && shorterLength > best.shorterLength) best = { index, shorterLength };
    previousEnd = Math.max(previousEnd, end);
  });
  return best.index === 0
    ? null
    : [sortedParts.slice(0, best.index), sortedParts.slice(best.index)];
}
