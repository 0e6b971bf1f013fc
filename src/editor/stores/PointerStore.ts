import { action, compareShallow, computed, makeObservable, observableRef, reaction } from 'mobx';

import { getDistance } from '../../geometry/point';
import { type Editor } from '../editor';
import { type GestureMode } from '../input/touchRecognizer';
import { createRulerPress } from '../tools/guideGesture';
import { type OverlayItem } from '../tools/overlay';
import { type Drag, type Press, type ToolPointerEvent } from '../tools/tool';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_TOLERANCE_SCREEN_PX = 24;

type PointerState =
  | { phase: 'idle' }
  | { phase: 'pressed'; press: Press; event: ToolPointerEvent; isDoubleTap: boolean }
  | { phase: 'dragging'; drag: Drag; overlay: OverlayItem[] };

const IDLE_STATE: PointerState = { phase: 'idle' };

/** Turns the events of one pointer into a tap, a long press or a drag of the active tool. */
export class PointerStore {
  private state: PointerState = IDLE_STATE;
  private previousTap: ToolPointerEvent | null = null;

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'state' | 'recreatePress'>(this, {
      state: observableRef,
      isDragging: computed,
      dragOverlay: computed,
      handlePointerDown: action,
      handlePointerMove: action,
      handlePointerUp: action,
      handleLongPress: action,
      cancelPointer: action,
      recreatePress: action,
    });

    // Another finger can undo, delete or change the page, which invalidates what a tool captured.
    const { document, selection } = editor;
    reaction(
      () => [document.design, selection.pageId],
      () => (this.isDragging ? this.cancelPointer() : this.recreatePress()),
      { equals: compareShallow },
    );
    reaction(
      () => selection.nodeIds,
      () => this.recreatePress(),
    );
  }

  get isDragging(): boolean {
    return this.state.phase === 'dragging';
  }

  get dragOverlay(): OverlayItem[] | null {
    return this.state.phase === 'dragging' ? this.state.overlay : null;
  }

  /** Returns what a drag from this point does. */
  handlePointerDown(event: ToolPointerEvent): GestureMode {
    const isDoubleTap = this.followsPreviousTap(event);
    this.cancelPointer();
    const press = this.createPress(event);
    this.state = { phase: 'pressed', press, event, isDoubleTap };
    if (!press.startDrag) return 'pan';
    if (press.skipsDragThreshold) {
      this.handlePointerMove(event);
      return 'immediateDrag';
    }
    return press.usesSnapping ? 'snappingDrag' : 'drag';
  }

  /** Receives moves only after the pointer has passed the drag threshold. */
  handlePointerMove(event: ToolPointerEvent): void {
    const { state } = this;
    if (state.phase === 'idle') return;
    const drag = state.phase === 'dragging' ? state.drag : state.press.startDrag?.();
    this.state = drag ? { phase: 'dragging', drag, overlay: drag.update(event) } : IDLE_STATE;
  }

  handlePointerUp(event: ToolPointerEvent): void {
    const { state } = this;
    this.state = IDLE_STATE;
    if (state.phase === 'dragging') state.drag.commit();
    if (state.phase !== 'pressed') return;
    if (!state.isDoubleTap) this.previousTap = event;
    state.press.onTap?.({ isDoubleTap: state.isDoubleTap });
  }

  /** Returns true when the tool accepts the long press, which then ends the press. */
  handleLongPress(): boolean {
    const { state } = this;
    if (state.phase !== 'pressed' || !state.press.onLongPress) return false;
    this.state = IDLE_STATE;
    state.press.onLongPress();
    this.editor.haptics.playFeedback('longPress');
    return true;
  }

  cancelPointer(): void {
    const { state } = this;
    this.state = IDLE_STATE;
    this.previousTap = null;
    if (state.phase === 'dragging') state.drag.cancel?.();
  }

  private createPress(event: ToolPointerEvent): Press {
    const { editor } = this;
    return createRulerPress(editor, event) ?? editor.tools.activeTool.handlePointerDown(event);
  }

  private recreatePress(): void {
    const { state } = this;
    if (state.phase === 'pressed') this.state = { ...state, press: this.createPress(state.event) };
  }

  private followsPreviousTap({ screenPoint, timestampMs }: ToolPointerEvent): boolean {
    const { previousTap } = this;
    return (
      previousTap !== null &&
      timestampMs - previousTap.timestampMs <= DOUBLE_TAP_TIMEOUT_MS &&
      getDistance(screenPoint, previousTap.screenPoint) <= DOUBLE_TAP_TOLERANCE_SCREEN_PX
    );
  }
}
