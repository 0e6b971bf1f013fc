import { type NodeId } from '../../document/node';
import { type Command } from '../commands/command';
import { deleteNodes } from '../commands/nodes';
import { type Editor } from '../editor';
import { setTextContent } from './textCommands';

/** Every call up to `finishTyping` is part of one undo step. */
export function typeText(editor: Editor, nodeId: NodeId, content: string): void {
  // A keystroke can arrive after an undo has removed the node.
  if (!editor.document.design.nodes[nodeId]) return;
  runTypingCommand(editor, nodeId, (draft) =>
    setTextContent(draft, nodeId, content, editor.resources.textEngine),
  );
}

/** Ends the undo step. A text that was left blank is deleted within it. */
export function finishTyping(editor: Editor, nodeId: NodeId): void {
  const node = editor.document.design.nodes[nodeId];
  if (node?.type === 'text' && node.content.trim() === '') {
    runTypingCommand(editor, nodeId, (draft) => deleteNodes(draft, [nodeId]));
  }
  editor.document.endCoalescing();
}

function runTypingCommand({ document }: Editor, nodeId: NodeId, command: Command): void {
  document.runCoalescingTransaction(`typing:${nodeId}`, 'Edit text', command);
}
