import { getNode } from '../../document/tree';
import { type FontStyle } from '../../text/fonts/fontCatalog';
import { updateNodesOfType } from '../commands/nodes';
import { type Editor } from '../editor';

/** Loads the new face before the edit, so that the selected text never disappears while it loads. */
export async function setFontStyle(editor: Editor, style: Partial<FontStyle>): Promise<void> {
  const { document, selection, resources } = editor;
  const textNodes = selection.unlockedNodeIds
    .map((nodeId) => getNode(document.design, nodeId))
    .filter((node) => node.type === 'text');
  await resources.textEngine.loadTexts(textNodes.map((node) => ({ ...node, ...style })));
  // An undo during the load may have removed a node.
  const nodeIds = textNodes.map(({ id }) => id).filter((id) => document.design.nodes[id]);
  document.runTransaction('Font', (draft) => updateNodesOfType(draft, nodeIds, 'text', style));
}
