import CropIcon from 'lucide-react-native/icons/crop';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { type DesignNode, type ImageNode } from '../../../document/node';
import { flipSelection } from '../../../editor/actions/arrangement';
import { type Editor } from '../../../editor/editor';
import { canHoldPhoto, isPhotoFrame, setPhoto } from '../../../editor/image/imageCommands';
import { createPanelEntry, type PropertyEntry } from '../properties/propertyEntry';
import { openTraceScreen } from './openTraceScreen';

/** Returns "Add photo" for a node that can be a photo frame, and nothing for any other. */
export function getAddPhotoEntries(editor: Editor, node: DesignNode): PropertyEntry[] {
  return canHoldPhoto(node) ? [createPanelEntry(editor, 'placePhoto', 'Add photo', ImagePlus)] : [];
}

export function getImageEntries(editor: Editor, node: ImageNode): PropertyEntry[] {
  const frameEntries = [
    ...(node.frame ? [] : [createPanelEntry(editor, 'imageCorners', 'Corners', SquareRoundCorner)]),
    createPanelEntry(editor, 'imageBorder', 'Border', Square),
  ];
  if (!node.photo) {
    const colorsEntry = createPanelEntry(editor, 'selectionColors', 'Colors', Palette);
    return [...getAddPhotoEntries(editor, node), colorsEntry, ...frameEntries];
  }

  const removePhoto = () =>
    editor.document.runTransaction('Remove photo', (draft) => setPhoto(draft, node.id, null));
  return [
    { label: 'Crop', icon: CropIcon, onPress: () => editor.tools.activateTool('crop') },
    createPanelEntry(editor, 'placePhoto', 'Replace', RefreshCw),
    createPanelEntry(editor, 'imageAdjustments', 'Adjust', SlidersHorizontal),
    ...frameEntries,
    {
      label: 'Flip horizontally',
      icon: FlipVertical2,
      onPress: () => flipSelection(editor, 'x'),
    },
    { label: 'Flip vertically', icon: FlipHorizontal2, onPress: () => flipSelection(editor, 'y') },
    { label: 'Trace', icon: WandSparkles, onPress: () => openTraceScreen(editor, node.id) },
    ...(isPhotoFrame(node)
      ? [{ label: 'Remove photo', icon: ImageMinus, onPress: removePhoto }]
      : []),
  ];
}
