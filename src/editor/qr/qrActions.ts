import { getPage } from '../../document/design';
import { type NodeId, type QrNode } from '../../document/node';
import { QR_DEFAULTS } from '../../document/nodeData';
import { findQrColorProblem } from '../../document/qrColors';
import { type QrContent } from '../../document/qrContent';
import { getVisibleLeafNodes } from '../../document/tree';
import { insertNodeAtCenter } from '../actions/insertion';
import { updateNodesOfType } from '../commands/nodes';
import { type Editor } from '../editor';

/** The side of a new code, as a fraction of the shorter page side. */
const INSERTED_SIZE_RATIO = 0.35;

export function insertQrCode(editor: Editor, content: QrContent): Promise<NodeId | null> {
  const { widthPx, heightPx } = editor.document.design;
  const sideLength = Math.min(widthPx, heightPx) * INSERTED_SIZE_RATIO;
  const data = { ...QR_DEFAULTS, content, width: sideLength, height: sideLength };
  return insertNodeAtCenter(editor, 'Add QR code', data);
}

/** Does nothing when the node has been removed while its form was open. */
export function setQrContent({ document }: Editor, nodeId: NodeId, content: QrContent): void {
  if (!document.design.nodes[nodeId]) return;
  document.runTransaction('Edit QR code', (draft) =>
    updateNodesOfType(draft, [nodeId], 'qr', { content }),
  );
}

/** Returns a visible code on the current page whose contrast is too low to scan. */
export function findLowContrastQrNode({ document: { design }, selection }: Editor): QrNode | null {
  const leaves = getVisibleLeafNodes(design, getPage(design, selection.pageId).rootLayerIds);
  const qrNodes = leaves.filter((node) => node.type === 'qr');
  return qrNodes.find((node) => findQrColorProblem(design, node) === 'lowContrast') ?? null;
}
