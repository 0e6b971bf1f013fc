import { action, computed, makeObservable, observableRef } from 'mobx';

import { isNodeHidden } from '../../../document/tree';
import { createCornerPoint, type PathPoint, type Subpath } from '../../../geometry/path';
import { addPoints, getDistance, subtractPoints, type Point } from '../../../geometry/point';
import { type Editor } from '../../editor';
import { Snapper } from '../../snapping/Snapper';
import { type OverlayItem } from '../overlay';
import { findNearestCandidate } from '../pathOverlay';
import { type Drag, type Press, type Tool, type ToolPointerEvent } from '../tool';
import { getPointsToward, listOpenEnds, type OpenEnd } from './openEnds';
import { insertPath, replaceSubpath } from './penEdits';
import { createPenDragOverlay, createPenMarkers, createPenOverlay } from './penOverlay';

const SAME_POINT_TOLERANCE_SCREEN_PX = 8;

/** Draws a path point by point. Each point after the first is one undo step. */
export class PenTool implements Tool {
  /** A single point paints nothing, so it becomes a node only together with the second point. */
  private firstPoint: PathPoint | null = null;
  private end: OpenEnd | null = null;

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'firstPoint' | 'end'>(this, {
      firstPoint: observableRef,
      end: observableRef,
      points: computed,
      closePath: action,
      undoPendingEdit: action,
      deactivate: action,
    });
  }

  /** The points of the subpath being drawn, in page space and in drawing order. */
  get points(): PathPoint[] {
    const { document, selection } = this.editor;
    const { design } = document;
    const { end, firstPoint } = this;
    const pendingPoints = firstPoint ? [firstPoint] : [];
    if (!end) return pendingPoints;
    // Undoing the second point removes the node and leaves the first point. Deleting leaves none.
    if (!design.nodes[end.nodeId]) return document.canRedo ? pendingPoints : [];

    const isEditable =
      selection.unlockedNodeIds.includes(end.nodeId) && !isNodeHidden(design, end.nodeId);
    return isEditable ? getPointsToward(design, end) : [];
  }

  /** Two corners enclose no area. */
  get canClosePath(): boolean {
    const { points } = this;
    return points.length > 2 || (points.length === 2 && points.some(({ outHandle }) => outHandle));
  }

  get hasPendingEdit(): boolean {
    return this.points.length === 1;
  }

  handlePointerDown(event: ToolPointerEvent): Press {
    const { editor, points } = this;
    const [startPoint] = points;
    if (startPoint && this.canClosePath && findNearestCandidate([{ point: startPoint }], event)) {
      return this.createPress(
        () => startPoint,
        (point) => ({ closed: true, points: [point, ...points.slice(1)] }),
      );
    }
    const lastPoint = points.at(-1);
    if (lastPoint && isOnPoint(event, lastPoint)) {
      const replaceLastPoint = (point: PathPoint) => ({
        closed: false,
        points: [...points.slice(0, -1), point],
      });
      return { startDrag: () => this.startHandleDrag(lastPoint, replaceLastPoint) };
    }

    const openEnd = startPoint ? null : findNearestCandidate(listOpenEnds(editor), event);
    if (openEnd) return { onTap: () => this.continuePath(openEnd.end) };
    const excludedIds = this.end ? [this.end.nodeId] : [];
    const getSnappedPoint = () =>
      createCornerPoint(
        new Snapper(editor, { excludedIds, extraPoints: points }).snapPoint(event.point, event),
      );
    return this.createPress(getSnappedPoint, (point) => ({
      closed: false,
      points: [...points, point],
    }));
  }

  getOverlay(): OverlayItem[] {
    const { points } = this;
    return this.editor.pointer.isDragging ? createPenMarkers(points) : createPenOverlay(points);
  }

  closePath(): void {
    this.commitSubpath({ closed: true, points: this.points });
  }

  undoPendingEdit(): void {
    this.deactivate();
  }

  deactivate(): void {
    this.firstPoint = null;
    this.end = null;
  }

  /** A tap commits the subpath with the anchor as it is. A drag pulls handles out of the anchor. */
  private createPress(
    getAnchor: () => PathPoint,
    createSubpath: (point: PathPoint) => Subpath,
  ): Press {
    return {
      onTap: () => this.commitSubpath(createSubpath(getAnchor())),
      startDrag: () => this.startHandleDrag(getAnchor(), createSubpath),
    };
  }

  private startHandleDrag(anchor: PathPoint, createSubpath: (point: PathPoint) => Subpath): Drag {
    let subpath = createSubpath(anchor);
    return {
      update(event) {
        const point = createSymmetricPoint(anchor, event.point);
        subpath = createSubpath(point);
        return createPenDragOverlay(subpath, point);
      },
      commit: () => this.commitSubpath(subpath),
    };
  }

  private continuePath(end: OpenEnd): void {
    this.firstPoint = null;
    this.end = end;
    this.editor.selection.selectNodes([end.nodeId]);
  }

  private commitSubpath(subpath: Subpath): void {
    if (subpath.points.length === 1) {
      this.firstPoint = subpath.points[0] ?? null;
      this.end = null;
      this.editor.selection.clearSelection();
    } else if (this.end && !this.hasPendingEdit) {
      replaceSubpath(this.editor, this.end, subpath);
    } else {
      this.end = insertPath(this.editor, subpath);
    }
    if (subpath.closed) this.editor.tools.activateTool('select');
  }
}

function isOnPoint(event: ToolPointerEvent, point: Point): boolean {
  return getDistance(event.point, point) * event.zoom <= SAME_POINT_TOLERANCE_SCREEN_PX;
}

function createSymmetricPoint(anchor: Point, outHandle: Point): PathPoint {
  const inHandle = addPoints(anchor, subtractPoints(anchor, outHandle));
  return { x: anchor.x, y: anchor.y, inHandle, outHandle, kind: 'symmetric' };
}
