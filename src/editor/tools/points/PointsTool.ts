import { type DesignNode, type PathNode } from '../../../document/node';
import { type Editor } from '../../editor';
import { findSelectablePath } from '../../input/hitTest';
import {
  getPathPoint,
  HANDLE_SIDES,
  type IndexedPoint,
  type PointIndex,
} from '../../path/pointEditing';
import { findNearestSegmentPosition, splitSegment } from '../../path/subpathEditing';
import { createOutline, type OverlayItem } from '../overlay';
import { createPointMarker, findNearestCandidate } from '../pathOverlay';
import { type Press, type Tool, type ToolPointerEvent } from '../tool';
import { removeSelectedHandles, setSelectedPointKind } from './pointActions';
import { startPointDrag, startPointMarquee, type DragTarget } from './pointGestures';
import { PointSelection } from './PointSelection';
import { createSelectedPointsOverlay } from './pointsOverlay';

const SEGMENT_TOLERANCE_SCREEN_PX = 12;

/** Edits the points and handles of the selected path. */
export class PointsTool implements Tool {
  readonly pointSelection: PointSelection;

  constructor(private readonly editor: Editor) {
    this.pointSelection = new PointSelection(editor);
  }

  canEditNode(node: DesignNode): boolean {
    return node.type === 'path';
  }

  handlePointerDown(event: ToolPointerEvent): Press {
    const { pointSelection } = this;
    const { node } = pointSelection;
    const target = findNearestCandidate(this.listDragTargets(), event);
    if (node && target) return this.createTargetPress(node, target, event);
    const drawsMarquee = node && pointSelection.isMultiSelecting;
    return {
      startDrag: drawsMarquee ? () => startPointMarquee(pointSelection, event.point) : undefined,
      onTap: () => this.handleTapBetweenPoints(event),
    };
  }

  getOverlay(): OverlayItem[] {
    const { document, tools } = this.editor;
    const { node, subpaths, indexes } = this.pointSelection;
    if (document.preview) return [];
    if (!node) {
      const selectionOverlay = tools.getTool('select').getOverlay();
      return selectionOverlay.filter(({ kind }) => kind === 'outline');
    }
    return [
      createOutline(subpaths),
      ...this.listMarkedPoints().map(({ point }) => createPointMarker(point, false)),
      ...createSelectedPointsOverlay(subpaths, indexes),
    ];
  }

  deactivate(): void {
    this.pointSelection.selectPoints([]);
    this.pointSelection.setMultiSelecting(false);
  }

  private listMarkedPoints(): IndexedPoint[] {
    const { pointsInView, hasTooManyPointsInView } = this.pointSelection;
    return hasTooManyPointsInView ? [] : pointsInView;
  }

  private listDragTargets(): DragTarget[] {
    const { subpaths, indexes } = this.pointSelection;
    const handleTargets = (indexes.length === 1 ? indexes : []).flatMap((index) =>
      HANDLE_SIDES.flatMap((side) => {
        const point = getPathPoint(subpaths, index)?.[side];
        return point ? [{ index, point, side }] : [];
      }),
    );
    return [...this.listMarkedPoints(), ...handleTargets];
  }

  private createTargetPress(node: PathNode, target: DragTarget, event: ToolPointerEvent): Press {
    const { editor, pointSelection } = this;
    return {
      usesSnapping: true,
      startDrag: () => {
        if (!pointSelection.includesPoint(target.index)) this.choosePoint(target.index);
        return startPointDrag(editor, pointSelection, node, target, event.point);
      },
      onTap: ({ isDoubleTap }) => {
        if (target.side) return;
        const isSamePoint = pointSelection.includesPoint(target.index);
        if (isDoubleTap && isSamePoint && !pointSelection.isMultiSelecting) this.toggleCurve();
        else this.choosePoint(target.index);
      },
    };
  }

  private choosePoint(index: PointIndex): void {
    const { pointSelection } = this;
    if (pointSelection.isMultiSelecting) pointSelection.togglePoint(index);
    else pointSelection.selectPoints([index]);
  }

  private toggleCurve(): void {
    const { pointSelection } = this;
    if (pointSelection.hasHandles) removeSelectedHandles(pointSelection);
    else setSelectedPointKind(pointSelection, 'smooth');
  }

  /** Adds a point on a segment. Elsewhere it deselects the points, or selects another leaf. */
  private handleTapBetweenPoints(event: ToolPointerEvent): void {
    const { editor, pointSelection } = this;
    const { subpaths, indexes } = pointSelection;
    const position = findNearestSegmentPosition(
      subpaths,
      event.point,
      SEGMENT_TOLERANCE_SCREEN_PX / event.zoom,
    );
    if (position && !pointSelection.hasTooManyPointsInView) {
      const newIndex = { subpathIndex: position.subpathIndex, pointIndex: position.pointIndex + 1 };
      pointSelection.commitSubpaths('Add point', splitSegment(subpaths, position), [newIndex]);
      return;
    }
    const leafId = findSelectablePath(editor, event).at(-1);
    if (indexes.length === 0 && leafId) editor.selection.selectNodes([leafId]);
    pointSelection.selectPoints([]);
  }
}
