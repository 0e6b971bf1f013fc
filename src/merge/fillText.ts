import { type Design } from '../document/design';
import { type TextNode } from '../document/node';
import { getPageRect } from '../document/pageSize';
import { convertToMatrix } from '../document/transform';
import { getPageMatrix } from '../document/tree';
import { expandBounds, type Bounds } from '../geometry/bounds';
import { transformPoint, transformVector } from '../geometry/matrix';
import { type Point } from '../geometry/point';
import { ALIGNMENT_RATIOS } from '../text/textBox';
import { type TextEngine } from '../text/textLayout';

/** The margin that a growing text keeps, as a share of the page's shorter side. */
const PAGE_MARGIN_RATIO = 0.08;
/** A paragraph that still does not fit at the last scale grows downward and stays legible. */
const PARAGRAPH_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5];

/** Returns `node` with `content`, shrunk if it is too long. The fonts of both must be loaded. */
export function fillText(
  design: Design,
  node: TextNode,
  content: string,
  textEngine: TextEngine,
): TextNode {
  const filledNode = { ...node, content };
  switch (node.sizing) {
    case 'shrink':
      return filledNode;
    case 'wrap':
      return fitHeight(filledNode, textEngine.layoutText(node).bounds.height, textEngine);
    case 'auto': {
      const { bounds } = textEngine.layoutText(node);
      const maxWidth = Math.max(bounds.width, getWidthWithinPage(design, node, bounds));
      return fitWidth(filledNode, maxWidth, textEngine);
    }
  }
}

function fitHeight(node: TextNode, maxHeight: number, textEngine: TextEngine): TextNode {
  let scaledNode = node;
  for (const scale of PARAGRAPH_SCALES) {
    scaledNode = { ...node, size: node.size * scale };
    if (textEngine.layoutText(scaledNode).bounds.height <= maxHeight) break;
  }
  return scaledNode;
}

/** Keeps the point on which the text is aligned. */
function fitWidth(node: TextNode, maxWidth: number, textEngine: TextEngine): TextNode {
  if (textEngine.layoutText(node).bounds.width <= maxWidth) return node;
  const left = (node.width - maxWidth) * ALIGNMENT_RATIOS[node.align];
  const origin = transformPoint({ x: left, y: 0 }, convertToMatrix(node.transform));
  return {
    ...node,
    sizing: 'shrink',
    width: maxWidth,
    transform: { ...node.transform, ...origin },
  };
}

/** Returns the width at which the text, growing from its alignment point, reaches a page margin. */
function getWidthWithinPage(design: Design, node: TextNode, localBounds: Bounds): number {
  const margin = PAGE_MARGIN_RATIO * Math.min(design.widthPx, design.heightPx);
  const area = expandBounds(getPageRect(design), -margin);
  const matrix = getPageMatrix(design, node.id);
  const leftShare = ALIGNMENT_RATIOS[node.align];
  const anchor = transformPoint({ x: node.width * leftShare, y: localBounds.height / 2 }, matrix);
  const getWidth = (directionX: number, share: number) => {
    const direction = transformVector({ x: directionX, y: 0 }, matrix);
    return share === 0 ? Infinity : getExitDistance(anchor, direction, area) / share;
  };
  return Math.min(getWidth(-1, leftShare), getWidth(1, 1 - leftShare));
}

/** Returns the distance at which a ray with a unit `direction` leaves `area`. */
function getExitDistance(origin: Point, direction: Point, area: Bounds): number {
  const getAxisDistance = (axis: 'x' | 'y', length: number) => {
    if (Math.abs(direction[axis]) < 1e-6) return Infinity;
    const edge = direction[axis] > 0 ? area[axis] + length : area[axis];
    return (edge - origin[axis]) / direction[axis];
  };
  return Math.min(getAxisDistance('x', area.width), getAxisDistance('y', area.height));
}
