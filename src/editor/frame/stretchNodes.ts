import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type ImageNode, type NodeId, type TextNode } from '../../document/node';
import { moveOrigin } from '../../document/transform';
import { getNode, getPageMatrix } from '../../document/tree';
import { getAxisLength, transformBounds, type Bounds } from '../../geometry/bounds';
import {
  createRotation,
  createScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../geometry/matrix';
import { type Axis, type Point } from '../../geometry/point';
import { type TextEngine } from '../../text/textLayout';
import { getBaseDesign } from '../commands/command';
import { updateNodesOfType } from '../commands/nodes';
import { transformNodes } from '../commands/transform';
import { isPhotoNode, type PhotoNode } from '../image/cropGeometry';
import { updateCrop } from '../image/imageCommands';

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
  if (isPhotoNode(node)) {
    cropPhoto(draft, node, stretch);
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
    transform: moveOrigin(node.transform, { x: box.x, y: 0 }),
    width: box.width,
    sizing: node.sizing === 'auto' ? 'wrap' : node.sizing,
  });
}

/** Moves one edge of the box over the photo. Past the photo's edge, the photo grows to cover it. */
function cropPhoto(draft: Draft<Design>, node: PhotoNode, stretch: Stretch): void {
  const { axis } = stretch;
  const pivot = getLocalPivot(draft, node, stretch);
  updateCrop(draft, node.id, ({ box: startBox, photoRect }) => {
    const box = transformBounds(startBox, createAxisScale(stretch, pivot));
    const getEnd = (bounds: Bounds) => bounds[axis] + getAxisLength(bounds, axis);
    const coveredLength =
      Math.min(getEnd(box), getEnd(photoRect)) - Math.max(box[axis], photoRect[axis]);
    const scale = getAxisLength(box, axis) / coveredLength;
    return { box, photoRect: transformBounds(photoRect, createScale(scale, scale, pivot)) };
  });
}

function createAxisScale({ axis, scale }: Stretch, pivot: Point): Matrix {
  return axis === 'x' ? createScale(scale, 1, pivot) : createScale(1, scale, pivot);
}

function getLocalPivot(draft: Draft<Design>, node: TextNode | ImageNode, stretch: Stretch): Point {
  return transformPoint(stretch.pivot, invertMatrix(getPageMatrix(getBaseDesign(draft), node.id)));
}
