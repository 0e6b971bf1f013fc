import { type NodeId } from '../../../document/node';
import { isNodeHidden } from '../../../document/tree';
import { createPolygonSubpaths } from '../../../geometry/primitives';
import { type Axis } from '../../commands/alignment';
import { type Editor } from '../../editor';
import { getFrameCorners, getNodesFrame, type Frame } from '../../frame/frame';
import { getStretchAxes } from '../../frame/resizeLimits';
import { createOutline, type OutlineStyle, type OverlayItem } from '../overlay';

/** More outlines than this would hide the artwork and slow down every frame. */
export const MAX_OUTLINED_NODE_COUNT = 200;

/** The nodes that the transform handles act on. */
export interface TransformTarget {
  nodeIds: readonly NodeId[];
  frame: Frame;
  stretchAxes: readonly Axis[];
}

/** Returns null when every selected node is locked or hidden. */
export function getTransformTarget(editor: Editor): TransformTarget | null {
  const { liveDesign, unlockedNodeIds: nodeIds } = editor.selection;
  if (nodeIds.every((nodeId) => isNodeHidden(liveDesign, nodeId))) return null;
  const frame = getNodesFrame(liveDesign, nodeIds, editor.resources.textEngine);
  return { nodeIds, frame, stretchAxes: getStretchAxes(liveDesign, nodeIds, frame) };
}

export function createFramesOutline(frames: readonly Frame[], style?: OutlineStyle): OverlayItem {
  const subpaths = frames.flatMap((frame) => createPolygonSubpaths(getFrameCorners(frame)));
  return createOutline(subpaths, style);
}
