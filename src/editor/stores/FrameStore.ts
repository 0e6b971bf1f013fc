import { computed, makeObservable } from 'mobx';

import { type NodeId } from '../../document/node';
import { isNodeHidden } from '../../document/tree';
import { type Axis } from '../../geometry/point';
import { type Editor } from '../editor';
import { getNodesFrame, type Frame } from '../frame/frame';
import { getStretchAxes } from '../frame/resizeLimits';

/** The nodes that the transform handles act on. */
export interface TransformTarget {
  nodeIds: readonly NodeId[];
  frame: Frame;
  stretchAxes: readonly Axis[];
}

/** The measured selection, cached so that a drag never measures every selected node again. */
export class FrameStore {
  constructor(private readonly editor: Editor) {
    makeObservable(this, { selectionFrame: computed, transformTarget: computed });
  }

  /** It does not follow a matrix preview; `getSelectionFrame` does. */
  get selectionFrame(): Frame | null {
    const { nodeIds } = this.editor.selection;
    return nodeIds.length === 0 ? null : this.measureNodes(nodeIds);
  }

  /** Null when every selected node is locked or hidden, and while handles would cover typed text. */
  get transformTarget(): TransformTarget | null {
    if (this.editor.panels.openPanelId === 'textContent') return null;
    const { liveDesign, nodeIds: selectedIds, unlockedNodeIds: nodeIds } = this.editor.selection;
    const { selectionFrame } = this;
    if (!selectionFrame || nodeIds.every((nodeId) => isNodeHidden(liveDesign, nodeId))) return null;
    const frame =
      nodeIds.length === selectedIds.length ? selectionFrame : this.measureNodes(nodeIds);
    return { nodeIds, frame, stretchAxes: getStretchAxes(liveDesign, nodeIds, frame) };
  }

  private measureNodes(nodeIds: readonly NodeId[]): Frame {
    const { selection, resources, resourceRevision } = this.editor;
    // The box of a text node changes when its font finishes loading.
    resourceRevision.get();
    return getNodesFrame(selection.liveDesign, nodeIds, resources.textEngine);
  }
}
