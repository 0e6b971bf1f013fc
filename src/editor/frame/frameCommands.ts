import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getAxisLength } from '../../geometry/bounds';
import { createRotation, createScale } from '../../geometry/matrix';
import { type Axis, type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { type TextEngine } from '../../text/textLayout';
import { applyCommands, getBaseDesign, type Command } from '../commands/command';
import { moveNodes, transformNodes } from '../commands/transform';
import {
  getFrameBounds,
  getFramePoint,
  getNodesFrame,
  LENGTH_TOLERANCE_PX,
  TOP_LEFT,
} from './frame';
import { getScaleRange, getStretchAxes, MIN_FRAME_LENGTH_PX } from './resizeLimits';
import { stretchNodes } from './stretchNodes';

/** Moves the top left corner of the frame's bounds to the given coordinates. */
export function setFramePosition(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  position: Partial<Point>,
  textEngine: TextEngine,
): void {
  const { x, y } = getFrameBounds(getNodesFrame(getBaseDesign(draft), nodeIds, textEngine));
  moveNodes(draft, nodeIds, { x: (position.x ?? x) - x, y: (position.y ?? y) - y });
}

/**
 * Sets the frame's width (`x`) or height (`y`) and keeps its top left corner fixed. The result is
 * that of a side handle, or of a corner handle when the ratio is kept or the nodes cannot stretch.
 */
export function setFrameLength(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  { axis, length, keepsAspectRatio }: { axis: Axis; length: number; keepsAspectRatio: boolean },
  textEngine: TextEngine,
): void {
  const design = getBaseDesign(draft);
  const frame = getNodesFrame(design, nodeIds, textEngine);
  if (getAxisLength(frame, axis) === 0) return;
  const targetLength = Math.max(length, MIN_FRAME_LENGTH_PX);
  const scale = targetLength / getAxisLength(frame, axis);
  if (!keepsAspectRatio && getStretchAxes(design, nodeIds, frame).includes(axis)) {
    const pivot = getFramePoint(frame, { x: 0, y: 0, [axis]: -1 });
    const applyStretch: Command = (target) =>
      stretchNodes(target, nodeIds, { axis, scale, pivot, rotation: frame.rotation }, textEngine);
    // Text keeps its size in a stretch, so a frame with text at its edge misses `targetLength`.
    const stretchedFrame = getNodesFrame(applyCommands(design, applyStretch), nodeIds, textEngine);
    if (Math.abs(getAxisLength(stretchedFrame, axis) - targetLength) < LENGTH_TOLERANCE_PX) {
      applyStretch(draft);
      return;
    }
  }
  const { min, max } = getScaleRange(design, nodeIds, frame);
  const uniformScale = clampNumber(scale, min, max);
  const pivot = getFramePoint(frame, TOP_LEFT);
  transformNodes(draft, nodeIds, createScale(uniformScale, uniformScale, pivot));
}

/** Turns the nodes about the frame's center until the frame has the angle `degrees`. */
export function setFrameRotation(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  degrees: number,
  textEngine: TextEngine,
): void {
  const { center, rotation } = getNodesFrame(getBaseDesign(draft), nodeIds, textEngine);
  transformNodes(draft, nodeIds, createRotation(degrees - rotation, center));
}
