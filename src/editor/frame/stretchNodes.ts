import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type ImageNode, type NodeId, type TextNode } from '../../document/node';
import { type Photo } from '../../document/photo';
import { convertToMatrix } from '../../document/transform';
import { getNode, getPageMatrix } from '../../document/tree';
import {
  createBounds,
  createStretchMatrix,
  transformBounds,
  type Bounds,
} from '../../geometry/bounds';
import {
  createRotation,
  createScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../geometry/matrix';
import { type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { getVisibleSourceRect } from '../../render/imageItems';
import { type TextEngine } from '../../text/textLayout';
import { type Axis } from '../commands/alignment';
import { getBaseDesign } from '../commands/command';
import { updateNodesOfType } from '../commands/nodes';
import { transformNodes } from '../commands/transform';

/** A scale along one axis of a frame. */
export interface Stretch {
  axis: Axis;
  scale: number;
  /** The midpoint of the frame edge that stays fixed, in page space. */
  pivot: Point;
  /** The rotation of the frame. */
  rotation: number;
}

export function convertStretchToMatrix(stretch: Stretch): Matrix {
  const { pivot, rotation } = stretch;
  return multiplyMatrices(
    createRotation(rotation, pivot),
    multiplyMatrices(createAxisScale(stretch, pivot), createRotation(-rotation, pivot)),
  );
}

/** Rewraps a single text node, crops a single photo, and stretches anything else. */
export function stretchNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  stretch: Stretch,
  textEngine: TextEngine,
): void {
  const [nodeId] = nodeIds;
  const node = nodeId && nodeIds.length === 1 ? getNode(getBaseDesign(draft), nodeId) : null;
  if (node?.type === 'text') {
    rewrapText(draft, node, stretch, textEngine);
    return;
  }
  if (node?.type === 'image' && node.photo) {
    cropImage(draft, node, node.photo, stretch);
    return;
  }
  transformNodes(draft, nodeIds, convertStretchToMatrix(stretch));
}

function rewrapText(
  draft: Draft<Design>,
  node: TextNode,
  stretch: Stretch,
  textEngine: TextEngine,
): void {
  const { bounds } = textEngine.layoutText(node);
  const oneEmScale = Math.min(1, node.size / bounds.width);
  const scale = Math.max(stretch.scale, oneEmScale);
  const box = transformBounds(bounds, createScale(scale, 1, getLocalPivot(draft, node, stretch)));
  updateNodesOfType(draft, [node.id], 'text', {
    transform: moveOrigin(node, { x: box.x, y: 0 }),
    width: box.width,
    sizing: node.sizing === 'auto' ? 'wrap' : node.sizing,
  });
}

/** Moves one edge of the box over the photo. Past the photo's edge, the photo grows to cover it. */
function cropImage(draft: Draft<Design>, node: ImageNode, photo: Photo, stretch: Stretch): void {
  const localPivot = getLocalPivot(draft, node, stretch);
  const box = transformBounds(createBounds(node), createAxisScale(stretch, localPivot));
  const localToSource = createStretchMatrix(createBounds(node), getVisibleSourceRect(photo, node));
  const sourceRect = transformBounds(box, localToSource);
  const sourcePivot = transformPoint(localPivot, localToSource);
  const start = sourceRect[stretch.axis];
  const length = stretch.axis === 'x' ? sourceRect.width : sourceRect.height;
  const coveredRatio = (Math.min(1, start + length) - Math.max(0, start)) / length;
  const cropRect = transformBounds(
    sourceRect,
    createScale(coveredRatio, coveredRatio, sourcePivot),
  );
  updateNodesOfType(draft, [node.id], 'image', {
    transform: moveOrigin(node, box),
    width: box.width,
    height: box.height,
    photo: { ...photo, cropRect: clampToUnitRect(cropRect) },
  });
}

function createAxisScale({ axis, scale }: Stretch, pivot: Point): Matrix {
  return axis === 'x' ? createScale(scale, 1, pivot) : createScale(1, scale, pivot);
}

function getLocalPivot(draft: Draft<Design>, node: TextNode | ImageNode, stretch: Stretch): Point {
  return transformPoint(stretch.pivot, invertMatrix(getPageMatrix(getBaseDesign(draft), node.id)));
}

/** Returns the node's transform with its origin moved to `localPoint`. */
export function moveOrigin({ transform }: TextNode | ImageNode, localPoint: Point) {
  return { ...transform, ...transformPoint(localPoint, convertToMatrix(transform)) };
}

/** Removes the rounding error that would otherwise fail the crop's validation. */
export function clampToUnitRect({ x, y, width, height }: Bounds): Bounds {
  return {
    x: clampNumber(x, 0, 1),
    y: clampNumber(y, 0, 1),
    width: Math.min(width, 1),
    height: Math.min(height, 1),
  };
}
