import { type NodeId } from '../../../document/node';
import { type Editor } from '../../editor';
import { getNodesFrame, isPointInFrame } from '../../frame/frame';
import { findPromptedFrame, promptForPhoto } from '../../image/photoPrompt';
import { findSelectablePath, isNodeAtPoint } from '../../input/hitTest';
import { type TransformTarget } from '../../stores/FrameStore';
import { createGuidePress } from '../guideGesture';
import { type OverlayItem } from '../overlay';
import { type Drag, type Press, type Tool, type ToolPointerEvent } from '../tool';
import { createFramesOutline, MAX_OUTLINED_NODE_COUNT } from './frameOutline';
import { startMarqueeDrag } from './marqueeGesture';
import { startMoveDrag } from './moveGesture';
import { startResizeDrag } from './resizeGesture';
import { startRotateDrag } from './rotateGesture';
import { handleTap } from './tapGesture';
import { findTransformHandle, getTransformHandles, type TransformHandle } from './transformHandles';

/** Selects, moves, resizes and rotates nodes, and moves guides. */
export class SelectTool implements Tool {
  constructor(private readonly editor: Editor) {}

  handlePointerDown(event: ToolPointerEvent): Press {
    const { editor } = this;
    const target = editor.frames.transformTarget;
    const handle = target && findTransformHandle(target, editor.viewport, event.point);
    const handlePress = handle && {
      usesSnapping: true,
      startDrag: () => this.startHandleDrag(target, handle, event),
    };
    const path = findSelectablePath(editor, event);
    const [nodeId] = path;
    // A resize handle's tolerance exceeds its drawn size, so a tap passes through it to a node.
    if (handlePress && (handle.kind === 'button' || nodeId === undefined)) return handlePress;
    return {
      ...(handlePress ?? this.createDragPress(target, nodeId, event)),
      onTap: ({ isDoubleTap }) => {
        const frameId = findPromptedFrame(editor, path, event);
        if (frameId === null) handleTap(editor, path, isDoubleTap);
        else promptForPhoto(editor, frameId);
      },
      onLongPress: () => {
        if (nodeId !== undefined) this.includeInSelection(nodeId);
        else if (!this.isOnSelection(target, nodeId, event)) editor.selection.clearSelection();
      },
    };
  }

  getOverlay(): OverlayItem[] {
    const { pointer, selection, frames, viewport, resources } = this.editor;
    if (pointer.isDragging || selection.nodeIds.length === 0) return [];
    const { nodeIds, liveDesign } = selection;
    const target = frames.transformTarget;
    const items: OverlayItem[] = [];
    if ((!target || nodeIds.length > 1) && nodeIds.length <= MAX_OUTLINED_NODE_COUNT) {
      const nodeFrames = nodeIds.map((id) => getNodesFrame(liveDesign, [id], resources.textEngine));
      items.push(createFramesOutline(nodeFrames, 'member'));
    }
    if (target) {
      items.push(createFramesOutline([target.frame]), ...getTransformHandles(target, viewport));
    }
    return items;
  }

  private startHandleDrag(
    target: TransformTarget,
    handle: TransformHandle,
    { point }: ToolPointerEvent,
  ): Drag {
    const { editor } = this;
    if (handle.kind === 'handle') return startResizeDrag(editor, target, handle.location, point);
    return handle.icon === 'rotate'
      ? startRotateDrag(editor, target, point)
      : startMoveDrag(editor, point);
  }

  /** In order of priority, a drag moves the selection, a guide or the hit node. */
  private createDragPress(
    target: TransformTarget | null,
    hitNodeId: NodeId | undefined,
    event: ToolPointerEvent,
  ): Press {
    const { editor } = this;
    const startMove = () => startMoveDrag(editor, event.point);
    const drawsMarquee = hitNodeId === undefined && editor.selection.isMultiSelecting;
    if (!drawsMarquee && this.isOnSelection(target, hitNodeId, event)) {
      return { usesSnapping: true, startDrag: startMove };
    }
    const guidePress = createGuidePress(editor, event);
    if (guidePress) return guidePress;
    if (drawsMarquee) return { startDrag: () => startMarqueeDrag(editor, event.point) };
    if (hitNodeId === undefined) return {};
    return {
      usesSnapping: true,
      startDrag: () => {
        this.includeInSelection(hitNodeId);
        return startMove();
      },
    };
  }

  private isOnSelection(
    target: TransformTarget | null,
    hitNodeId: NodeId | undefined,
    event: ToolPointerEvent,
  ): boolean {
    if (!target) return false;
    const { nodeIds, frame } = target;
    if (hitNodeId === undefined) return isPointInFrame(frame, event.point);
    if (nodeIds.includes(hitNodeId)) return true;
    // Where another node covers the selection, the smaller of the two is dragged.
    const { document, resources } = this.editor;
    const hitFrame = getNodesFrame(document.design, [hitNodeId], resources.textEngine);
    return (
      frame.width * frame.height <= hitFrame.width * hitFrame.height &&
      nodeIds.some((nodeId) => isNodeAtPoint(this.editor, nodeId, event))
    );
  }

  private includeInSelection(nodeId: NodeId): void {
    const { selection } = this.editor;
    if (selection.nodeIds.includes(nodeId)) return;
    if (selection.isMultiSelecting) selection.toggleNode(nodeId);
    else selection.selectNodes([nodeId]);
  }
}
