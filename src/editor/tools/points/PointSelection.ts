import { action, computed, makeObservable, observableRef } from 'mobx';

import { type NodeId, type PathNode } from '../../../document/node';
import { containsPoint } from '../../../geometry/bounds';
import { type PathPoint, type Subpath } from '../../../geometry/path';
import { type Editor } from '../../editor';
import { getPageSubpaths, setPageSubpaths } from '../../path/pageSubpaths';
import {
  getPathPoint,
  getPointKey,
  listPathPoints,
  type IndexedPoint,
  type PointIndex,
} from '../../path/pointEditing';
import { MAX_MARKER_COUNT } from '../pathOverlay';

/** The path whose points are edited, and the selected points of that path. */
export class PointSelection {
  /** While true, taps toggle points and a drag on empty space draws a marquee. */
  isMultiSelecting = false;
  private request: { nodeId: NodeId; indexes: readonly PointIndex[] } | null = null;

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'request'>(this, {
      isMultiSelecting: observableRef,
      request: observableRef,
      node: computed,
      subpaths: computed,
      pointsInView: computed,
      indexes: computed,
      points: computed,
      selectPoints: action,
      setMultiSelecting: action,
      commitSubpaths: action,
    });
  }

  /** The committed node. */
  get node(): PathNode | null {
    const { document, selection } = this.editor;
    const [nodeId] = selection.unlockedNodeIds;
    const node = nodeId && selection.nodeIds.length === 1 ? document.design.nodes[nodeId] : null;
    return node?.type === 'path' ? node : null;
  }

  /** The committed subpaths, in page space. */
  get subpaths(): Subpath[] {
    return this.node ? getPageSubpaths(this.editor.document.design, this.node) : [];
  }

  get pointsInView(): IndexedPoint[] {
    const bounds = this.editor.viewport.uncoveredPageBounds;
    return listPathPoints(this.subpaths).filter(
      ({ point }) => !bounds || containsPoint(bounds, point),
    );
  }

  /** While true, the points have no markers and take no touches. */
  get hasTooManyPointsInView(): boolean {
    return this.pointsInView.length > MAX_MARKER_COUNT;
  }

  /** Leaves out the points that an undo has removed. */
  get indexes(): readonly PointIndex[] {
    const { request, node, subpaths } = this;
    if (!request || request.nodeId !== node?.id) return [];
    return request.indexes.filter((index) => getPathPoint(subpaths, index));
  }

  get points(): PathPoint[] {
    const { subpaths } = this;
    return this.indexes.flatMap((index) => getPathPoint(subpaths, index) ?? []);
  }

  get hasHandles(): boolean {
    return this.points.some(({ inHandle, outHandle }) => inHandle || outHandle);
  }

  includesPoint(index: PointIndex): boolean {
    return this.indexes.map(getPointKey).includes(getPointKey(index));
  }

  selectPoints(indexes: readonly PointIndex[]): void {
    this.request = this.node && { nodeId: this.node.id, indexes };
  }

  togglePoint(index: PointIndex): void {
    const otherIndexes = this.indexes.filter((other) => getPointKey(other) !== getPointKey(index));
    this.selectPoints(this.includesPoint(index) ? otherIndexes : [...otherIndexes, index]);
  }

  setMultiSelecting(isMultiSelecting: boolean): void {
    this.isMultiSelecting = isMultiSelecting;
  }

  /** Replaces the path as one undo step, then selects `indexes`. */
  commitSubpaths(label: string, subpaths: readonly Subpath[], indexes = this.indexes): void {
    const { node } = this;
    if (!node) return;
    this.editor.document.runTransaction(label, (draft) => setPageSubpaths(draft, node, subpaths));
    this.selectPoints(indexes);
  }
}
