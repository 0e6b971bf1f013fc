import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TypeOutline from 'lucide-react-native/icons/type-outline';

import { type TextNode } from '../../../document/node';
import { type Editor } from '../../../editor/editor';
import { isNameNode } from '../../../merge/fields';
import { createMergeEntry } from '../../merge/mergeEntry';
import {
  createPaintEntry,
  createPanelEntry,
  type PropertyEntry,
} from '../properties/propertyEntry';
import { FontLabel } from './FontLabel';

export function getTextEntries(editor: Editor, node: TextNode): PropertyEntry[] {
  const editEntry = createPanelEntry(editor, 'textContent', 'Edit', Keyboard);
  const mergeEntry = createMergeEntry(editor, node.id);
  const styleEntries = getTextStyleEntries(editor, node);
  return isNameNode(node)
    ? [editEntry, mergeEntry, ...styleEntries]
    : [editEntry, ...styleEntries, mergeEntry];
}

/** These also apply to several texts at once. They show the values of `node`. */
export function getTextStyleEntries(editor: Editor, node: TextNode): PropertyEntry[] {
  return [
    {
      label: 'Font',
      panelId: 'font',
      preview: <FontLabel fontId={node.fontId} height={28} />,
      isChipLabelHidden: true,
      onPress: () => editor.panels.openPanel('font'),
    },
    createPaintEntry(editor, 'textColor', 'Color', node.fill),
    createPanelEntry(editor, 'textFormat', 'Size', ALargeSmall),
    createPanelEntry(editor, 'textOutline', 'Outline', TypeOutline),
  ];
}
