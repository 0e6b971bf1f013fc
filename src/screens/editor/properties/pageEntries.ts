import Palette from 'lucide-react-native/icons/palette';

import { getPage } from '../../../document/design';
import { type Editor } from '../../../editor/editor';
import { getSelectionActions } from '../selectionActions';
import { createPaintEntry, createPanelEntry, type PropertyEntry } from './propertyEntry';

export function getPageEntries(editor: Editor): PropertyEntry[] {
  const { background } = getPage(editor.document.liveDesign, editor.selection.pageId);
  const { paste, selectAll } = getSelectionActions(editor);
  return [
    createPaintEntry(editor, 'background', 'Background', background.paint),
    createPanelEntry(editor, 'designColors', 'Colors', Palette),
    ...[paste, selectAll].filter(({ disabled }) => !disabled),
  ];
}
