import { type PathNode } from '../../document/node';
import {
  LEAF_DEFAULTS,
  type GroupData,
  type LeafData,
  type NodeData,
} from '../../document/nodeData';
import { createPathFields } from '../../document/pathNode';
import {
  createBounds,
  createStretchMatrix,
  transformBounds,
  type Bounds,
} from '../../geometry/bounds';
import { type PathGeometry } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';

const UNIT_SQUARE = createBounds({ width: 1, height: 1 });

export type PathStyle = Pick<PathNode, keyof typeof LEAF_DEFAULTS | 'strokeAlignment'>;

/** `geometry` and `paintBounds`, which a gradient spans, are in the local space of `style`. */
export function createPathData(
  style: PathStyle,
  geometry: PathGeometry,
  paintBounds?: Bounds,
): LeafData<'path'> {
  const { fill, stroke, strokeAlignment } = style;
  const data: LeafData<'path'> = {
    ...getSharedFields(style),
    ...createPathFields(geometry.subpaths, style.transform),
    type: 'path',
    fillRule: geometry.fillRule,
    fill,
    stroke,
    ...(strokeAlignment && { strokeAlignment }),
  };
  if (!paintBounds || !('stops' in fill || 'stops' in stroke.paint)) return data;
  const localToFractions = createStretchMatrix(getSubpathsBounds(geometry.subpaths), UNIT_SQUARE);
  return { ...data, gradientRect: transformBounds(paintBounds, localToFractions) };
}

export function createGroupData(style: PathStyle, children: NodeData[]): GroupData {
  return { ...getSharedFields(style), type: 'group', children };
}

function getSharedFields(style: PathStyle) {
  const { name, transform, opacity, blendMode, shadow, locked, hidden } = style;
  return { name, transform, opacity, blendMode, shadow, locked, hidden };
}
