import { type DesignNode } from '../../document/node';
import { type Point } from '../../geometry/point';
import { type DisplayItem } from '../../render/displayList';
import { type OverlayItem } from './overlay';

export interface ToolPointerEvent {
  /** In page space. */
  point: Point;
  /** In screen space, from the top left corner of the canvas. */
  screenPoint: Point;
  /** Screen px per page px. */
  zoom: number;
  /** True while a second finger is down during a drag that uses snapping. */
  isSnappingDisabled: boolean;
  timestampMs: number;
}

/** A drag in progress. It receives at least one update, then either `commit` or `cancel`. */
export interface Drag {
  /** Returns feedback, such as snap lines and a badge, that is drawn above the tool's overlay. */
  update(event: ToolPointerEvent): OverlayItem[];
  commit(): void;
  /** Reverts the drag, because a pinch started, the tool changed or the system took the touch. */
  cancel?(): void;
}

/** What a pointer that has just gone down can become. At most one of the callbacks is called. */
export interface Press {
  /** Called when the pointer passes the drag threshold. Without it, the drag pans the camera. */
  startDrag?: () => Drag;
  /** A second finger during the drag disables snapping. By default it cancels the drag and pinches. */
  usesSnapping?: boolean;
  /** Starts the drag on pointer down, so the press is never a tap. */
  skipsDragThreshold?: boolean;
  /** The first tap of a double tap is reported as a single tap. */
  onTap?: (tap: { isDoubleTap: boolean }) => void;
  /** Runs before the context menu opens. Without it, holding still has no effect. */
  onLongPress?: () => void;
}

export interface Tool {
  /** Must change nothing, because the press may turn out to be the first finger of a pinch. */
  handlePointerDown(event: ToolPointerEvent): Press;
  /** The canvas calls it again whenever an observable that it reads changes. */
  getOverlay(): OverlayItem[];
  /** Editor-only artwork in page space, drawn unclipped between the page and the overlay. */
  getOverlayArtwork?(): DisplayItem[];
  /** A double tap on a node for which this returns true activates the tool. */
  canEditNode?(node: DesignNode): boolean;
  /** True while the tool holds work that is not in the design yet. Undo removes that work first. */
  readonly hasPendingEdit?: boolean;
  undoPendingEdit?(): void;
  activate?(): void;
  deactivate?(): void;
}
