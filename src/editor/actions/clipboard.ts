import { type NodeId } from '../../document/node';
import { extractNodeData } from '../../document/nodeData';
import { transformNodeData } from '../../document/nodeTransform';
import { getPageRect, type PageSize } from '../../document/pageSize';
import { getParentMatrix, sortInPaintOrder } from '../../document/tree';
import { containsPoint, getBoundsCenter, uniteBounds } from '../../geometry/bounds';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
  type Matrix,
} from '../../geometry/matrix';
import { addPoints, ORIGIN, subtractPoints, type Point } from '../../geometry/point';
import { getNodeDataBounds } from '../../render/nodeBounds';
import { duplicateNodes, updateNodes } from '../commands/nodes';
import { moveNodes } from '../commands/transform';
import { type Editor } from '../editor';
import { type ClipboardContent } from '../stores/ClipboardStore';
import { getInsertionPoint, insertAndSelectNodes } from './insertion';

/** The offset of a copy from its original, as a fraction of the shorter page side. */
const COPY_OFFSET_RATIO = 0.03;

export function copySelection({ document, selection, clipboard }: Editor): void {
  const { design } = document;
  const nodes = sortInPaintOrder(design, selection.nodeIds).map((nodeId) => ({
    ...transformNodeData(extractNodeData(design, nodeId), getParentMatrix(design, nodeId)),
    locked: false,
    hidden: false,
  }));
  if (nodes.length > 0) clipboard.setContent({ nodes, sourcePageId: selection.pageId });
}

export function pasteClipboard(editor: Editor): void {
  const { content } = editor.clipboard;
  if (!content) return;
  const matrix = getPasteMatrix(editor, content);
  const nodes = content.nodes.map((data) => transformNodeData(data, matrix));
  const isPasted = insertAndSelectNodes(editor, 'Paste', nodes).length > 0;
  // Repeated pastes on the source page cascade instead of covering each other.
  if (isPasted && content.sourcePageId === editor.selection.pageId) {
    editor.clipboard.setContent({ ...content, nodes });
  }
}

export function duplicateSelection({ document, selection, generateId }: Editor): void {
  let copyIds: NodeId[] = [];
  const isAccepted = document.runTransaction(
    'Duplicate',
    (draft) => {
      copyIds = duplicateNodes(draft, selection.nodeIds, generateId);
    },
    (draft) => moveNodes(draft, copyIds, getCopyOffset(document.design)),
    (draft) => updateNodes(draft, copyIds, { locked: false }),
  );
  if (isAccepted) selection.selectNodes(copyIds);
}

/**
 * Within a design a copy keeps its position, offset when it would cover its original. From another
 * design, or when that position is out of view, it is centered and reduced to fit the page.
 */
function getPasteMatrix(editor: Editor, { nodes, sourcePageId }: ClipboardContent): Matrix {
  const { document, selection, viewport, resources } = editor;
  const { design } = document;
  const bounds = uniteBounds(nodes.map((data) => getNodeDataBounds(data, resources.textEngine)));
  const center = getBoundsCenter(bounds);
  const centering = createTranslation(subtractPoints(getInsertionPoint(editor), center));
  if (design.pages.some(({ id }) => id === sourcePageId)) {
    const offset = sourcePageId === selection.pageId ? getCopyOffset(design) : ORIGIN;
    const visibleBounds = viewport.uncoveredPageBounds ?? getPageRect(design);
    const isInView = containsPoint(visibleBounds, addPoints(center, offset));
    return isInView ? createTranslation(offset) : centering;
  }
  const scale = Math.min(1, design.widthPx / bounds.width, design.heightPx / bounds.height);
  return multiplyMatrices(centering, createScale(scale, scale, center));
}

function getCopyOffset({ widthPx, heightPx }: PageSize): Point {
  const distance = Math.min(widthPx, heightPx) * COPY_OFFSET_RATIO;
  return { x: distance, y: distance };
}
