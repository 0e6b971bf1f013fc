import { type Design } from './design';
import { type GenerateId } from './id';
import {
  type GroupNode,
  type LeafNode,
  type NodeId,
  type NodeOfType,
  type NodeRecord,
} from './node';
import { BLACK, NO_PAINT, NO_STROKE, WHITE } from './paint';
import { NO_ADJUSTMENTS } from './photo';
import { IDENTITY_TRANSFORM } from './transform';
import { getNode } from './tree';

export type LeafData<Type extends LeafNode['type'] = LeafNode['type']> = {
  [Key in Type]: Omit<NodeOfType<Key>, 'id'>;
}[Type];

export interface GroupData extends Omit<GroupNode, 'id' | 'childIds'> {
  children: NodeData[];
}

/** A node outside any design, with no id and with its children inline. */
export type NodeData = LeafData | GroupData;

export const NODE_DEFAULTS = {
  name: '',
  transform: IDENTITY_TRANSFORM,
  opacity: 1,
  blendMode: 'normal',
  shadow: null,
  locked: false,
  hidden: false,
} as const satisfies Partial<GroupData>;

export const LEAF_DEFAULTS = {
  ...NODE_DEFAULTS,
  fill: NO_PAINT,
  stroke: NO_STROKE,
} as const satisfies Partial<LeafData>;

export const TEXT_DEFAULTS = {
  ...LEAF_DEFAULTS,
  type: 'text',
  fontId: 'montserrat',
  weight: 400,
  italic: false,
  uppercase: false,
  align: 'left',
  letterSpacing: 0,
  lineHeight: 1.2,
  sizing: 'auto',
  width: 0,
  curveAngle: 0,
  listStyle: 'none',
} as const satisfies Partial<LeafData<'text'>>;

export const IMAGE_DEFAULTS = {
  ...LEAF_DEFAULTS,
  type: 'image',
  photo: null,
  frame: null,
  cornerRadius: 0,
  placeholder: null,
  adjustments: NO_ADJUSTMENTS,
} as const satisfies Partial<LeafData<'image'>>;

export const QR_DEFAULTS = {
  ...LEAF_DEFAULTS,
  type: 'qr',
  moduleColor: BLACK,
  backgroundColor: WHITE,
} as const satisfies Partial<LeafData<'qr'>>;

/** Adds `data` and its descendants to `nodes` under new ids. The caller attaches the returned id. */
export function instantiateNode(
  nodes: NodeRecord,
  data: NodeData,
  generateId: GenerateId,
  id: NodeId = generateId(),
): NodeId {
  if (data.type === 'group') {
    const { children, ...fields } = data;
    const childIds = children.map((child) => instantiateNode(nodes, child, generateId));
    nodes[id] = { ...fields, id, childIds };
  } else {
    nodes[id] = { ...data, id };
  }
  return id;
}

export function extractNodeData(design: Design, nodeId: NodeId): NodeData {
  const { id: _id, ...node } = getNode(design, nodeId);
  if (node.type !== 'group') return node;
  const { childIds, ...fields } = node;
  return { ...fields, children: childIds.map((childId) => extractNodeData(design, childId)) };
}

export function getLeafData(dataList: readonly NodeData[]): LeafData[] {
  return dataList.flatMap((data) => (data.type === 'group' ? getLeafData(data.children) : data));
}
