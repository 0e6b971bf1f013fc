import { action } from 'mobx';

import { type DesignNode, type NodeId } from '../../document/node';
import { getNodePage } from '../../document/tree';
import { type Editor } from '../editor';

/** Shows the node's page and selects the node. An id that no longer exists is ignored. */
export const revealNode = action(
  ({ document, selection, tools, viewport }: Editor, nodeId: NodeId) => {
    if (!Object.hasOwn(document.design.nodes, nodeId)) return;
    tools.activateTool('select');
    selection.selectPage(getNodePage(document.design, nodeId).id);
    selection.selectNodes([nodeId]);
    viewport.setCamera(viewport.fitCamera);
  },
);

/** Opens the panel or tool that edits what the node mainly consists of. */
export function editNode({ panels, selection, tools }: Editor, node: DesignNode): void {
  switch (node.type) {
    case 'text':
      return panels.openPanel('textContent');
    case 'image':
      return node.photo ? tools.activateToolForNode(node) : panels.openPanel('placePhoto');
    case 'path':
      return tools.activateToolForNode(node);
    case 'group':
      return selection.selectNodes(node.childIds.slice(-1));
    case 'emoji':
      return panels.openPanel('selectionColors');
    case 'qr':
      return panels.openPanel('qrContent');
    case 'icon':
      return panels.openPanel('stroke');
    case 'rect':
    case 'ellipse':
    case 'polygon':
    case 'star':
      return panels.openPanel('fill');
  }
}
