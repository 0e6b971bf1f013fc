import { type Design } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getPixelsPerTypographicUnit, MAX_PAGE_SIDE_PX } from '../../document/pageSize';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../document/textProps';
import { getLeafNodes, getPageMatrix, getSubtreeNodes } from '../../document/tree';
import { getAxisLength } from '../../geometry/bounds';
import { type Axis } from '../../geometry/point';
import { rotateWithFrame, type Frame } from './frame';

export const MIN_FRAME_LENGTH_PX = 1;
export const MAX_FRAME_LENGTH_PX = 5 * MAX_PAGE_SIDE_PX;
const PARALLEL_TOLERANCE = 1e-9;

/**
 * Returns the uniform scales that keep the frame's longer side and every text size within their
 * limits. The range always includes 1, so a size that is already outside it never jumps.
 */
export function getScaleRange(
  design: Design,
  nodeIds: readonly NodeId[],
  frame: Frame,
): { min: number; max: number } {
  const pixelsPerUnit = getPixelsPerTypographicUnit(design);
  const longLength = Math.max(frame.width, frame.height);
  let min = MIN_FRAME_LENGTH_PX / longLength;
  let max = MAX_FRAME_LENGTH_PX / longLength;
  for (const leaf of getLeafNodes(design, nodeIds)) {
    if (leaf.type !== 'text') continue;
    min = Math.max(min, (MIN_TEXT_SIZE * pixelsPerUnit) / leaf.size);
    max = Math.min(max, (MAX_TEXT_SIZE * pixelsPerUnit) / leaf.size);
  }
  return { min: Math.min(min, 1), max: Math.max(max, 1) };
}

/** Returns the axes of `frame` along which the nodes can be resized without the other axis. */
export function getStretchAxes(design: Design, nodeIds: readonly NodeId[], frame: Frame): Axis[] {
  const nodes = getSubtreeNodes(design, nodeIds);
  const [firstNode] = nodes;
  if (nodes.length === 1 && firstNode?.type === 'text') {
    return firstNode.curveAngle === 0 ? ['x'] : [];
  }
  if (nodes.some(({ type }) => type === 'qr')) return [];
  // Stretching a rotated member would skew it, which a transform cannot express.
  const frameAxis = rotateWithFrame(frame, { x: 1, y: 0 });
  const hasRotatedMember = nodes.some(({ id }) => {
    const { a, b } = getPageMatrix(design, id);
    return Math.abs(a * frameAxis.y - b * frameAxis.x) > PARALLEL_TOLERANCE;
  });
  if (hasRotatedMember) return [];
  return (['x', 'y'] as const).filter((axis) => getAxisLength(frame, axis) > 0);
}
