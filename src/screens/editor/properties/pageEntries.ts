import Files from 'lucide-react-native/icons/files';
import Palette from 'lucide-react-native/icons/palette';
import Scaling from 'lucide-react-native/icons/scaling';

import { getPage, getPageIndex } from '../../../document/design';
import { type Editor } from '../../../editor/editor';
import { hasNameNode } from '../../../merge/fields';
import { createMergeEntry } from '../../merge/mergeEntry';
import { getSelectionActions } from '../selection/selectionActions';
import { createPaintEntry, createPanelEntry, type PropertyEntry } from './propertyEntry';

export function getPageEntries(editor: Editor): PropertyEntry[] {
  const { background } = getPage(editor.document.liveDesign, editor.selection.pageId);
  const { paste, selectAll } = getSelectionActions(editor);
  const mergeEntry = createMergeEntry(editor);
  const isMergeFirst = hasNameNode(editor.document.design);
  return [
    ...(isMergeFirst ? [mergeEntry] : []),
    createPaintEntry(editor, 'background', 'Background', background.paint),
    createPanelEntry(editor, 'designColors', 'Colors', Palette),
    createPagesEntry(editor),
    createPanelEntry(editor, 'pageSize', 'Resize', Scaling),
    ...(isMergeFirst ? [] : [mergeEntry]),
    ...[paste, selectAll].filter(({ disabled }) => !disabled),
  ];
}

function createPagesEntry({ document: { design }, selection, panels }: Editor): PropertyEntry {
  const pageNumber = getPageIndex(design, selection.pageId) + 1;
  return {
    label: design.pages.length === 1 ? 'Pages' : `Pages ${pageNumber}/${design.pages.length}`,
    icon: Files,
    onPress: () => panels.togglePageStrip(),
  };
}
