import { type Design } from '../document/design';
import { type NodeId } from '../document/node';
import { type LeafData, type NodeData } from '../document/nodeData';
import { convertToMatrix } from '../document/transform';
import { getNode, getPageMatrix } from '../document/tree';
import { createBounds, transformBounds, uniteBounds, type Bounds } from '../geometry/bounds';
import { type TextEngine } from '../text/textLayout';

/** Returns the node's box in its local space, without stroke and shadow. */
export function getLocalBounds(design: Design, nodeId: NodeId, textEngine: TextEngine): Bounds {
  const node = getNode(design, nodeId);
  if (node.type !== 'group') return getLeafBounds(node, textEngine);
  const children = node.childIds.map((childId) => getNode(design, childId));
  const visibleChildren = children.filter(({ hidden }) => !hidden);
  return uniteBounds(
    (visibleChildren.length > 0 ? visibleChildren : children).map(({ id, transform }) =>
      transformBounds(getLocalBounds(design, id, textEngine), convertToMatrix(transform)),
    ),
  );
}

/** Returns the page-space bounds of the node's box. */
export function getPageBounds(design: Design, nodeId: NodeId, textEngine: TextEngine): Bounds {
  return transformBounds(getLocalBounds(design, nodeId, textEngine), getPageMatrix(design, nodeId));
}

export function getUnitedPageBounds(
  design: Design,
  nodeIds: readonly NodeId[],
  textEngine: TextEngine,
): Bounds {
  return uniteBounds(nodeIds.map((nodeId) => getPageBounds(design, nodeId, textEngine)));
}

/** Returns the bounds that `data` will have in the space of its parent. */
export function getNodeDataBounds(data: NodeData, textEngine: TextEngine): Bounds {
  const localBounds =
    data.type === 'group'
      ? uniteBounds(data.children.map((child) => getNodeDataBounds(child, textEngine)))
      : getLeafBounds(data, textEngine);
  return transformBounds(localBounds, convertToMatrix(data.transform));
}

function getLeafBounds(node: LeafData, textEngine: TextEngine): Bounds {
  return node.type === 'text' ? textEngine.layoutText(node).bounds : createBounds(node);
}
