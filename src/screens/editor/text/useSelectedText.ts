import { type TextNode } from '../../../document/node';
import { type TextProps } from '../../../document/textProps';
import { updateTextStyle } from '../../../editor/text/textCommands';
import { type TextLayout } from '../../../text/textLayout';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useLiveEdit, type LiveEdit } from '../controls/useLiveEdit';

export interface SelectedText {
  /** The first of the selected texts, whose values the controls show. */
  node: TextNode;
  layout: TextLayout;
  /** Applies to all of the selected texts. */
  edit: LiveEdit<Partial<TextProps>>;
}

/** Call it from an observer. */
export function useSelectedText(): SelectedText | null {
  const { selection, resources, resourceRevision } = useEditor();
  const edit = useLiveEdit<Partial<TextProps>>('Text style', (draft, nodeIds, fields) =>
    updateTextStyle(draft, nodeIds, fields, resources.textEngine),
  );
  const node = selection.firstUnlockedNode;
  if (node?.type !== 'text') return null;
  // The layout changes without the node when a font or emoji finishes loading.
  resourceRevision.get();
  return { node, layout: resources.textEngine.layoutText(node), edit };
}
