import { type Design } from '../../document/design';
import { type NodeId } from '../../document/node';
import { convertToTransform } from '../../document/transform';
import { getAncestors, getNode, getPageMatrix } from '../../document/tree';
import { getBoundsCenter, getPointsBounds, type Bounds, type Size } from '../../geometry/bounds';
import {
  createRotation,
  transformPoint,
  transformVector,
  type Matrix,
} from '../../geometry/matrix';
import { addPoints, type Point } from '../../geometry/point';
import { normalizeDegrees } from '../../geometry/scalar';
import { getLocalBounds, getUnitedPageBounds } from '../../render/nodeBounds';
import { type TextEngine } from '../../text/textLayout';
import { type Editor } from '../editor';

export const LENGTH_TOLERANCE_PX = 1e-6;

/** An oriented box in page space. */
export interface Frame extends Size {
  center: Point;
  /** Degrees clockwise about the center, from 0 up to 360. */
  rotation: number;
}

/** A location on a frame, from -1 (left or top edge) to 1 (right or bottom edge) on each axis. */
export type FrameLocation = Point;

export const TOP_LEFT: FrameLocation = { x: -1, y: -1 };
export const BOTTOM_RIGHT: FrameLocation = { x: 1, y: 1 };
export const CORNERS = [TOP_LEFT, { x: 1, y: -1 }, BOTTOM_RIGHT, { x: -1, y: 1 }];

/** One node's frame turns with the node. The frame of several nodes is upright. */
export function getNodesFrame(
  design: Design,
  nodeIds: readonly NodeId[],
  textEngine: TextEngine,
): Frame {
  const [nodeId] = nodeIds;
  if (nodeId === undefined || nodeIds.length > 1) {
    const bounds = getUnitedPageBounds(design, nodeIds, textEngine);
    return { center: getBoundsCenter(bounds), ...getFrameSize(bounds), rotation: 0 };
  }
  const bounds = getLocalBounds(design, nodeId, textEngine);
  return {
    center: transformPoint(getBoundsCenter(bounds), getPageMatrix(design, nodeId)),
    ...getFrameSize(bounds),
    rotation: getPageRotation(design, nodeId),
  };
}

/** Treats rounding error as zero, so that a rotated line has no thickness to stretch. */
function getFrameSize({ width, height }: Bounds): Size {
  return {
    width: width < LENGTH_TOLERANCE_PX ? 0 : width,
    height: height < LENGTH_TOLERANCE_PX ? 0 : height,
  };
}

/** Returns the frame of the selection, following any gesture in progress, or null without one. */
export function getSelectionFrame({ document, frames }: Editor): Frame | null {
  const frame = frames.selectionFrame;
  const matrix = document.preview?.matrix;
  return frame && matrix ? transformFrame(frame, matrix) : frame;
}

/** Returns the node's angle on the page. A flip alone does not count as a half turn. */
function getPageRotation(design: Design, nodeId: NodeId): number {
  const flipCount = [getNode(design, nodeId), ...getAncestors(design, nodeId)].filter(
    ({ transform }) => transform.scaleX === -1,
  ).length;
  return convertToTransform(getPageMatrix(design, nodeId), flipCount % 2 === 0 ? 1 : -1).rotation;
}

/** `matrix` may move, rotate and scale uniformly. */
export function transformFrame(frame: Frame, matrix: Matrix): Frame {
  const scale = Math.hypot(matrix.a, matrix.b);
  return {
    center: transformPoint(frame.center, matrix),
    width: frame.width * scale,
    height: frame.height * scale,
    rotation: normalizeDegrees(frame.rotation + convertToTransform(matrix, 1).rotation),
  };
}

/** Converts a vector along the frame's axes to page space. */
export function rotateWithFrame(frame: Frame, vector: Point): Point {
  return transformVector(vector, createRotation(frame.rotation));
}

export function getFramePoint(frame: Frame, location: FrameLocation): Point {
  const offset = { x: (location.x * frame.width) / 2, y: (location.y * frame.height) / 2 };
  return addPoints(frame.center, rotateWithFrame(frame, offset));
}

export function getFrameCorners(frame: Frame): Point[] {
  return CORNERS.map((corner) => getFramePoint(frame, corner));
}

/** The top left corner of these bounds is the position that the editor displays. */
export function getFrameBounds(frame: Frame): Bounds {
  return getPointsBounds(getFrameCorners(frame));
}

export function isPointInFrame({ center, width, height, rotation }: Frame, point: Point): boolean {
  const { x, y } = transformPoint(point, createRotation(-rotation, center));
  return Math.abs(x - center.x) <= width / 2 && Math.abs(y - center.y) <= height / 2;
}
