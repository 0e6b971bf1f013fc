import { type NodeData } from '../../../document/nodeData';
import { transformNodeData } from '../../../document/nodeTransform';
import {
  createRotation,
  createScale,
  createTranslation,
  multiplyMatrices,
} from '../../../geometry/matrix';
import { LAYOUT_WIDTH } from '../template';
import { type Placement } from './pathPlacement';

/** Applies `placement` to a node that is drawn around the origin. */
export function applyPlacement(node: NodeData, placement: Placement): NodeData {
  const { x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false } = placement;
  const matrix = multiplyMatrices(
    multiplyMatrices(createTranslation({ x, y }), createRotation(rotation)),
    createScale(isMirrored ? -scale : scale, scale),
  );
  return transformNodeData(node, matrix);
}

/** Returns `node` and its reflection in the page's vertical center line. */
export function mirrorAcrossPage(node: NodeData): NodeData[] {
  return [node, applyPlacement(node, { x: LAYOUT_WIDTH, isMirrored: true })];
}
