import { action, compareShallow, computed, makeObservable, observableRef } from 'mobx';

import { getFirstPage, type Design, type PageId } from '../../document/design';
import { type DesignNode, type NodeId } from '../../document/node';
import { getAncestors, getNode, getParent, isNodeLocked } from '../../document/tree';
import { type DocumentStore } from './DocumentStore';

/** The current page and the selected nodes. Ids that an edit or undo removes drop out by themselves. */
export class SelectionStore {
  /** While true, taps toggle nodes and a drag on empty space draws a marquee. */
  isMultiSelecting = false;
  private requestedPageId: PageId | null = null;
  private requestedNodeIds: readonly NodeId[] = [];

  constructor(private readonly document: DocumentStore) {
    makeObservable<this, 'requestedPageId' | 'requestedNodeIds'>(this, {
      isMultiSelecting: observableRef,
      requestedPageId: observableRef,
      requestedNodeIds: observableRef,
      pageId: computed,
      nodeIds: computed({ equals: compareShallow }),
      unlockedNodeIds: computed({ equals: compareShallow }),
      liveDesign: computed,
      nodes: computed({ equals: compareShallow }),
      singleNode: computed,
      firstUnlockedNode: computed,
      enteredGroupId: computed,
      selectPage: action,
      selectNodes: action,
      toggleNode: action,
      clearSelection: action,
      setMultiSelecting: action,
    });
  }

  get pageId(): PageId {
    const { design } = this.document;
    return (design.pages.find(({ id }) => id === this.requestedPageId) ?? getFirstPage(design)).id;
  }

  /** Never includes both a group and one of its descendants. */
  get nodeIds(): readonly NodeId[] {
    const { design } = this.document;
    const requestedIds = new Set(this.requestedNodeIds);
    return [...requestedIds].filter(
      (nodeId) =>
        design.nodes[nodeId] &&
        !getAncestors(design, nodeId).some(({ id }) => requestedIds.has(id)),
    );
  }

  /** The selected nodes that may be edited. The layers panel can select locked nodes too. */
  get unlockedNodeIds(): readonly NodeId[] {
    const { design } = this.document;
    return this.nodeIds.filter((nodeId) => !isNodeLocked(design, nodeId));
  }

  /** A design that holds every selected node, with uncommitted updates when those cover them. */
  get liveDesign(): Design {
    const { design, liveDesign } = this.document;
    return this.nodeIds.every((nodeId) => liveDesign.nodes[nodeId]) ? liveDesign : design;
  }

  get nodes(): readonly DesignNode[] {
    const { liveDesign } = this;
    return this.nodeIds.map((nodeId) => getNode(liveDesign, nodeId));
  }

  /** The selected node when exactly one is selected. */
  get singleNode(): DesignNode | null {
    return this.nodeIds.length === 1 ? (this.nodes[0] ?? null) : null;
  }

  /** The node whose values a panel displays for the whole selection. */
  get firstUnlockedNode(): DesignNode | null {
    const [nodeId] = this.unlockedNodeIds;
    return nodeId === undefined ? null : getNode(this.liveDesign, nodeId);
  }

  /** The group whose children taps select. A group is entered by selecting one of its children. */
  get enteredGroupId(): NodeId | null {
    const [nodeId] = this.nodeIds;
    return nodeId === undefined ? null : (getParent(this.document.design, nodeId)?.id ?? null);
  }

  selectPage(pageId: PageId): void {
    if (pageId !== this.pageId) this.clearSelection();
    this.requestedPageId = pageId;
  }

  selectNodes(nodeIds: readonly NodeId[]): void {
    this.requestedNodeIds = nodeIds;
  }

  toggleNode(nodeId: NodeId): void {
    const { nodeIds } = this;
    this.requestedNodeIds = nodeIds.includes(nodeId)
      ? nodeIds.filter((id) => id !== nodeId)
      : [...nodeIds, nodeId];
  }

  clearSelection(): void {
    this.requestedNodeIds = [];
    this.isMultiSelecting = false;
  }

  setMultiSelecting(isMultiSelecting: boolean): void {
    this.isMultiSelecting = isMultiSelecting;
  }
}
