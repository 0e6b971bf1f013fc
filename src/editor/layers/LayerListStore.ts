import { dequal } from 'dequal';
import { action, computed, makeObservable, observableRef } from 'mobx';

import { type NodeId } from '../../document/node';
import { getAncestors } from '../../document/tree';
import { type Editor } from '../editor';
import { moveLayers } from './layerActions';
import { resolveLayerDrop, type LayerDrop } from './layerDrop';
import { flattenLayers, type LayerRow } from './layerRows';

interface LayerDrag {
  /** The row whose drag handle is pressed. */
  row: LayerRow;
  nodeIds: ReadonlySet<NodeId>;
}

/** The rows of the layers panel, and the state of a drag among them. */
export class LayerListStore {
  drag: LayerDrag | null = null;
  drop: LayerDrop | null = null;
  private expandedGroupIds: ReadonlySet<NodeId> = new Set();

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'expandedGroupIds'>(this, {
      drag: observableRef,
      drop: observableRef,
      expandedGroupIds: observableRef,
      rows: computed,
      selectedIds: computed,
      toggleGroup: action,
      expandSelectionAncestors: action,
      startDrag: action,
      updateDrag: action,
      commitDrag: action,
      cancelDrag: action,
    });
    this.expandSelectionAncestors();
  }

  get rows(): readonly LayerRow[] {
    const { document, selection } = this.editor;
    return flattenLayers(document.design, selection.pageId, this.expandedGroupIds);
  }

  get selectedIds(): ReadonlySet<NodeId> {
    return new Set(this.editor.selection.nodeIds);
  }

  toggleGroup(groupId: NodeId): void {
    const groupIds = new Set(this.expandedGroupIds);
    if (!groupIds.delete(groupId)) groupIds.add(groupId);
    this.expandedGroupIds = groupIds;
  }

  expandSelectionAncestors(): void {
    const { document, selection } = this.editor;
    const collapsedIds = selection.nodeIds
      .flatMap((nodeId) => getAncestors(document.design, nodeId))
      .map(({ id }) => id)
      .filter((groupId) => !this.expandedGroupIds.has(groupId));
    if (collapsedIds.length === 0) return;
    this.expandedGroupIds = new Set([...this.expandedGroupIds, ...collapsedIds]);
  }

  /** Dragging a selected row drags the whole selection. */
  startDrag(rowIndex: number): void {
    const row = this.rows[rowIndex];
    if (!row) return;
    const isSelected = this.selectedIds.has(row.node.id);
    this.drag = { row, nodeIds: isSelected ? this.selectedIds : new Set([row.node.id]) };
  }

  /** `depthChange` is the pointer's horizontal travel, in indentation levels. */
  updateDrag(rowOffset: number, depthChange: number): void {
    if (!this.drag) return;
    const depth = this.drag.row.depth + depthChange;
    const drop = resolveLayerDrop(this.rows, this.drag.nodeIds, { rowOffset, depth });
    if (!dequal(drop?.indicator, this.drop?.indicator)) this.drop = drop;
  }

  commitDrag(): void {
    const { drag, drop, editor } = this;
    this.cancelDrag();
    if (!drag || !drop) return;
    const nodeIds = [...drag.nodeIds];
    // A second finger can undo or delete during the drag.
    const requiredIds = drop.parent ? [...nodeIds, drop.parent.node.id] : nodeIds;
    if (!requiredIds.every((nodeId) => editor.document.design.nodes[nodeId])) return;
    moveLayers(editor, nodeIds, drop);
  }

  cancelDrag(): void {
    this.drag = null;
    this.drop = null;
  }
}
