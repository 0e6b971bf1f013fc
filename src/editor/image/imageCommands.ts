import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import {
  hasOutsideStroke,
  type DesignNode,
  type ImageNode,
  type NodeId,
} from '../../document/node';
import { IMAGE_DEFAULTS } from '../../document/nodeData';
import { FULL_CROP_RECT, type Adjustments, type Photo } from '../../document/photo';
import { moveOrigin } from '../../document/transform';
import { getNode } from '../../document/tree';
import { createStretchMatrix, transformBounds, type Bounds } from '../../geometry/bounds';
import { clampNumber } from '../../geometry/scalar';
import { getNodeGeometry, type GeometricNode } from '../../render/nodeGeometry';
import { getBaseDesign } from '../commands/command';
import { updateNodesOfType } from '../commands/nodes';
import { getCrop, isPhotoNode, zoomPhoto, type Crop } from './cropGeometry';

type FrameNode = Exclude<GeometricNode, { type: 'icon' }>;

/** Any image, and any closed shape with an area, can hold a photo. */
export function canHoldPhoto(node: DesignNode): node is FrameNode {
  switch (node.type) {
    case 'image':
    case 'rect':
    case 'ellipse':
    case 'polygon':
    case 'star':
      return true;
    case 'path':
      return node.width > 0 && node.height > 0 && node.subpaths.some(({ closed }) => closed);
    case 'text':
    case 'icon':
    case 'emoji':
    case 'qr':
    case 'group':
      return false;
  }
}

/** A frame has a look of its own without the photo, unlike a photo that was simply placed. */
export function isPhotoFrame({ frame, placeholder, fill }: ImageNode): boolean {
  return frame !== null || placeholder !== null || fill.kind !== 'none';
}

/** Puts `photo` in an image node, or in a shape, which becomes its frame. Null empties the frame. */
export function setPhoto(draft: Draft<Design>, nodeId: NodeId, photo: Photo | null): void {
  const node = getNode(getBaseDesign(draft), nodeId);
  if (canHoldPhoto(node)) draft.nodes[nodeId] = { ...convertToFrame(node), photo };
}

export function updateCrop(
  draft: Draft<Design>,
  nodeId: NodeId,
  update: (crop: Crop) => Crop,
): void {
  const node = getNode(getBaseDesign(draft), nodeId);
  if (!isPhotoNode(node)) return;
  const { box, photoRect } = update(getCrop(node));
  const cropRect = transformBounds(box, createStretchMatrix(photoRect, FULL_CROP_RECT));
  updateNodesOfType(draft, [nodeId], 'image', {
    transform: moveOrigin(node.transform, box),
    width: box.width,
    height: box.height,
    photo: { ...node.photo, cropRect: clampToUnitRect(cropRect) },
  });
}

/** Centers the photo in its frame. Without a frame, the node grows to show the whole photo. */
export function resetCrop(draft: Draft<Design>, nodeId: NodeId): void {
  const node = getNode(getBaseDesign(draft), nodeId);
  if (!isPhotoNode(node)) return;
  const crop = zoomPhoto(getCrop(node), 1);
  const box = isPhotoFrame(node) ? crop.box : crop.photoRect;
  updateCrop(draft, nodeId, () => ({ box, photoRect: box }));
}

export function updateAdjustments(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  changes: Partial<Adjustments>,
): void {
  for (const nodeId of nodeIds) {
    const node = getNode(draft, nodeId);
    if (node.type === 'image') node.adjustments = { ...node.adjustments, ...changes };
  }
}

function convertToFrame(node: FrameNode): ImageNode {
  if (node.type === 'image') return node;
  const { id, name, transform, width, height, locked, hidden } = node;
  const { fill, stroke, opacity, blendMode, shadow } = node;
  return {
    ...IMAGE_DEFAULTS,
    ...{ id, name, transform, width, height, locked, hidden },
    ...{ fill, stroke, opacity, blendMode, shadow },
    ...(node.type === 'rect'
      ? { cornerRadius: node.cornerRadius }
      : { frame: getNodeGeometry(node) }),
    ...(hasOutsideStroke(node) && { strokeAlignment: 'outside' }),
  };
}

/** Removes the rounding error that would otherwise fail the crop's validation. */
function clampToUnitRect({ x, y, width, height }: Bounds): Bounds {
  return {
    x: clampNumber(x, 0, 1),
    y: clampNumber(y, 0, 1),
    width: Math.min(width, 1),
    height: Math.min(height, 1),
  };
}
