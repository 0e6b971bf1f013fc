import { createScale, getDeterminant, multiplyMatrices, type Matrix } from '../geometry/matrix';
import { type DesignNode } from './node';
import { type NodeData } from './nodeData';
import { convertToMatrix, convertToTransform } from './transform';

const SCALE_TOLERANCE = 1e-9;

export interface TransformedNode<Node> {
  node: Node;
  /** The scale that a group's children still need, or null when the size did not change. */
  childMatrix: Matrix | null;
}

/**
 * Applies a parent-space `matrix` to one node. Its rigid part goes into the node's transform and its
 * scale into the node's dimensions. A non-uniform scale must be parallel to the node's axes.
 */
export function transformNode<Node extends DesignNode | NodeData>(
  source: Node,
  matrix: Matrix,
): TransformedNode<Node> {
  const product = multiplyMatrices(matrix, convertToMatrix(source.transform));
  const flipsHorizontally = getDeterminant(matrix) < 0 && matrix.a < 0;
  const isFlipped = (source.transform.scaleX === -1) !== flipsHorizontally;
  const node = { ...source, transform: convertToTransform(product, isFlipped ? -1 : 1) };
  const scaleX = Math.hypot(product.a, product.b);
  const scaleY = Math.hypot(product.c, product.d);
  if (Math.hypot(scaleX - 1, scaleY - 1) < SCALE_TOLERANCE) return { node, childMatrix: null };
  scaleBox(node, scaleX, scaleY);
  if (Math.abs(scaleX / scaleY - 1) < SCALE_TOLERANCE) scaleStyle(node, scaleX);
  return { node, childMatrix: createScale(scaleX, scaleY) };
}

/** Applies a parent-space `matrix` to `data` and its descendants. */
export function transformNodeData(data: NodeData, matrix: Matrix): NodeData {
  const { node, childMatrix } = transformNode(data, matrix);
  if (node.type !== 'group' || !childMatrix) return node;
  return { ...node, children: node.children.map((child) => transformNodeData(child, childMatrix)) };
}

function scaleBox(node: DesignNode | NodeData, scaleX: number, scaleY: number): void {
  if (node.type === 'group') return;
  node.width *= scaleX;
  if (node.type !== 'text') node.height *= scaleY;
}

/** Scales the lengths that have no axis. They keep their values when a node is only stretched. */
function scaleStyle(node: DesignNode | NodeData, scale: number): void {
  if (node.shadow) {
    const { offsetX, offsetY, blur } = node.shadow;
    node.shadow = {
      ...node.shadow,
      offsetX: offsetX * scale,
      offsetY: offsetY * scale,
      blur: blur * scale,
    };
  }
  if (node.type === 'group') return;
  if (node.stroke.width > 0) node.stroke = { ...node.stroke, width: node.stroke.width * scale };
  if (node.type === 'text') node.size *= scale;
  if (node.type === 'rect' || node.type === 'image') node.cornerRadius *= scale;
}
