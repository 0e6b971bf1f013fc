import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import Blend from 'lucide-react-native/icons/blend';
import Eclipse from 'lucide-react-native/icons/eclipse';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import Star from 'lucide-react-native/icons/star';

import { type DesignNode, type LeafNode } from '../../../document/node';
import { isStrokeVisible, NO_PAINT } from '../../../document/paint';
import { isStrokeOnly } from '../../../editor/commands/style';
import { type Editor } from '../../../editor/editor';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { getAddPhotoEntries, getImageEntries } from '../image/imageEntries';
import { getSelectionActions } from '../selection/selectionActions';
import { getTextEntries, getTextStyleEntries } from '../text/textEntries';
import { getPathEntries } from '../vector/pathEntries';
import { getPageEntries } from './pageEntries';
import {
  createColorsEntry,
  createPaintEntry,
  createPanelEntry,
  type PropertyEntry,
} from './propertyEntry';

/** Returns the entries of the selection, or of the page when nothing is selected. */
export function usePropertyEntries(): PropertyEntry[] {
  const editor = useEditor();
  const { nodeIds, unlockedNodeIds, singleNode } = editor.selection;
  if (nodeIds.length === 0) return getPageEntries(editor);
  if (unlockedNodeIds.length === 0) {
    return [{ ...getSelectionActions(editor).toggleLocked, label: 'Unlock to edit' }];
  }

  const alignEntry = createPanelEntry(editor, 'align', 'Align', AlignStartVertical);
  const sharedEntries = [
    createPanelEntry(editor, 'opacity', 'Opacity', Blend),
    createPanelEntry(editor, 'position', 'Position', Move),
    createPanelEntry(editor, 'shadow', 'Shadow', Eclipse),
  ];
  if (singleNode) return [...getNodeEntries(editor, singleNode), ...sharedEntries, alignEntry];
  return [
    getSelectionActions(editor).group,
    alignEntry,
    ...getMultiSelectionEntries(editor),
    createPanelEntry(editor, 'combine', 'Combine', SquaresUnite),
    ...sharedEntries,
  ];
}

function getMultiSelectionEntries(editor: Editor): PropertyEntry[] {
  const { nodes } = editor.selection;
  return nodes.every((node) => node.type === 'text') && nodes[0]
    ? getTextStyleEntries(editor, nodes[0])
    : [createColorsEntry(editor)];
}

function getNodeEntries(editor: Editor, node: DesignNode): PropertyEntry[] {
  switch (node.type) {
    case 'group':
      return [getSelectionActions(editor).ungroup, createColorsEntry(editor)];
    case 'emoji':
      return [createColorsEntry(editor)];
    case 'qr':
      return [
        createPanelEntry(editor, 'qrContent', 'Content', QrCode),
        createPanelEntry(editor, 'qrColors', 'Colors', Palette),
      ];
    case 'text':
      return getTextEntries(editor, node);
    case 'rect':
      return getShapeEntries(editor, node, [
        createPanelEntry(editor, 'shapeParameters', 'Corners', SquareRoundCorner),
      ]);
    case 'polygon':
      return getShapeEntries(editor, node, [
        createPanelEntry(editor, 'shapeParameters', 'Sides', Hexagon),
      ]);
    case 'star':
      return getShapeEntries(editor, node, [
        createPanelEntry(editor, 'shapeParameters', 'Star points', Star),
      ]);
    case 'path':
      return getShapeEntries(editor, node, getPathEntries(editor, node));
    case 'ellipse':
    case 'icon':
      return getShapeEntries(editor, node, []);
    case 'image':
      return getImageEntries(editor, node);
  }
}

function getShapeEntries(
  editor: Editor,
  node: LeafNode,
  geometryEntries: PropertyEntry[],
): PropertyEntry[] {
  const strokePaint = isStrokeVisible(node.stroke) ? node.stroke.paint : NO_PAINT;
  if (isStrokeOnly(node)) return [createPaintEntry(editor, 'stroke', 'Color', strokePaint)];
  return [
    createPaintEntry(editor, 'fill', 'Fill', node.fill),
    createPaintEntry(editor, 'stroke', 'Stroke', strokePaint),
    ...geometryEntries,
    ...getAddPhotoEntries(editor, node),
  ];
}
