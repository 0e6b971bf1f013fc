import { type DesignNode, type NodeId } from '../../document/node';
import { getNode } from '../../document/tree';
import { getBoundsCenter } from '../../geometry/bounds';
import { getPageBounds } from '../../render/nodeBounds';
import { type Editor } from '../editor';
import { type ToolPointerEvent } from '../tools/tool';

const PROMPT_TOLERANCE_SCREEN_PX = { x: 56, y: 22 };

export function isEmptyFrame(node: DesignNode): boolean {
  return node.type === 'image' && node.photo === null;
}

/** Returns the empty frame at the end of the hit `path` if the event is on its "Add photo" label. */
export function findPromptedFrame(
  { document: { design }, selection, resources }: Editor,
  path: readonly NodeId[],
  { point, zoom }: ToolPointerEvent,
): NodeId | null {
  const nodeId = path.at(-1);
  if (!nodeId || selection.isMultiSelecting || !isEmptyFrame(getNode(design, nodeId))) return null;
  const center = getBoundsCenter(getPageBounds(design, nodeId, resources.textEngine));
  const isOnLabel =
    Math.abs(point.x - center.x) * zoom <= PROMPT_TOLERANCE_SCREEN_PX.x &&
    Math.abs(point.y - center.y) * zoom <= PROMPT_TOLERANCE_SCREEN_PX.y;
  return isOnLabel ? nodeId : null;
}

export function promptForPhoto({ selection, panels }: Editor, frameId: NodeId): void {
  selection.selectNodes([frameId]);
  panels.openPanel('placePhoto');
}
