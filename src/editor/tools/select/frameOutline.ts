import { createPolygonSubpaths } from '../../../geometry/primitives';
import { getFrameCorners, type Frame } from '../../frame/frame';
import { createOutline, type OutlineStyle, type OverlayItem } from '../overlay';

/** More outlines than this would hide the artwork and slow down every frame. */
export const MAX_OUTLINED_NODE_COUNT = 200;

export function createFramesOutline(frames: readonly Frame[], style?: OutlineStyle): OverlayItem {
  const subpaths = frames.flatMap((frame) => createPolygonSubpaths(getFrameCorners(frame)));
  return createOutline(subpaths, style);
}
