import {
  createEllipse,
  createPath,
  createRect,
  createStar,
  createText,
} from '../../src/catalog/templates/nodeBuilder';
import { createLinearGradient, createStroke } from '../../src/catalog/templates/paintBuilder';
import { createBlankDesign, getFirstPage, type Design } from '../../src/document/design';
import { instantiateNode, type LeafData } from '../../src/document/nodeData';
import { createPageSize } from '../../src/document/pageSize';

const PAGE_SIZE = createPageSize({ width: 210, height: 297, unit: 'mm' });
const MIN_NODE_SIDE_PX = 40;
const MAX_NODE_SIDE_PX = 240;

/** Returns a deterministic generator of numbers from 0 up to, but excluding, 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/**
 * Returns an A4 design at 300 dpi with `nodeCount` root nodes, `node-0` at the back. Of every ten,
 * one is text, one a star, two are paths, two ellipses and four rectangles.
 */
export function generateDesign(nodeCount: number, seed = 1): Design {
  let idCount = 0;
  const design = createBlankDesign(`${nodeCount} nodes`, PAGE_SIZE, {
    generateId: () => `generated-${nodeCount}-${seed}-${++idCount}`,
    now: new Date('2026-01-01T00:00:00Z'),
  });
  const getRandom = createRandom(seed);
  const rootLayerIds = Array.from({ length: nodeCount }, (_, index) =>
    instantiateNode(design.nodes, generateLeaf(index, getRandom), () => `node-${index}`),
  );
  return { ...design, pages: [{ ...getFirstPage(design), rootLayerIds }] };
}

function generateLeaf(index: number, getRandom: () => number): LeafData {
  const getInteger = (min: number, max: number) => Math.round(min + getRandom() * (max - min));
  const getColor = () => `#${getInteger(0, 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
  const x = getInteger(0, PAGE_SIZE.widthPx - MAX_NODE_SIDE_PX);
  const y = getInteger(0, PAGE_SIZE.heightPx - MAX_NODE_SIDE_PX);
  const width = getInteger(MIN_NODE_SIDE_PX, MAX_NODE_SIDE_PX);
  const height = getInteger(MIN_NODE_SIDE_PX, MAX_NODE_SIDE_PX);
  const style = { name: `Node ${index}`, fill: getColor() };
  const box = { ...style, x, y, width, height };

  switch (index % 10) {
    case 1:
    case 6:
      return createEllipse(box);
    case 2:
    case 7: {
      const curves = `c ${width} 0 ${width} ${height} 0 ${height} q ${width / 2} ${-height / 2} 0 ${-height}`;
      return createPath({ ...style, pathData: `M ${x} ${y} ${curves} Z` });
    }
    case 3:
      return createRect({ ...box, fill: createLinearGradient(90, [getColor(), getColor()]) });
    case 4: {
      const radius = width / 2;
      const circle = { centerX: x + radius, centerY: y + radius, radius };
      return createStar({ ...style, ...circle, pointCount: 5, innerRadiusRatio: 0.5 });
    }
    case 5:
      return createRect({ ...box, rotation: getInteger(1, 89) });
    case 8:
      return createRect({ ...box, cornerRadius: 12, stroke: createStroke(getColor(), 4) });
    case 9:
      return createText({
        ...style,
        x,
        y,
        width: MAX_NODE_SIDE_PX,
        size: 36,
        content: `Table ${index}`,
      });
    default:
      return createRect(box);
  }
}
