import Spline from 'lucide-react-native/icons/spline';
import Split from 'lucide-react-native/icons/split';

import { type PathNode } from '../../../document/node';
import { type Editor } from '../../../editor/editor';
import { breakApartSelection } from '../../../editor/path/breakApart';
import { type PropertyEntry } from '../properties/propertyEntry';

export function getPathEntries(editor: Editor, node: PathNode): PropertyEntry[] {
  const entries: PropertyEntry[] = [];
  if (editor.tools.activeToolId !== 'points') {
    entries.push({
      label: 'Edit points',
      icon: Spline,
      onPress: () => editor.tools.activateTool('points'),
    });
  }
  if (node.subpaths.length > 1) {
    entries.push({ label: 'Break apart', icon: Split, onPress: () => breakApartSelection(editor) });
  }
  return entries;
}
