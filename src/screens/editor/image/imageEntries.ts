import CropIcon from 'lucide-react-native/icons/crop';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { type DesignNode, type ImageNode } from '../../../document/node';
import { type Editor } from '../../../editor/editor';
import { canHoldPhoto, isPhotoFrame, setPhoto } from '../../../editor/image/imageCommands';
import { getFlipActions } from '../arrange/flipActions';
import {
  createColorsEntry,
  createPanelEntry,
  type PropertyEntry,
} from '../properties/propertyEntry';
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
    return [...getAddPhotoEntries(editor, node), createColorsEntry(editor), ...frameEntries];
  }

  const removePhoto = () =>
    editor.document.runTransaction('Remove photo', (draft) => setPhoto(draft, node.id, null));
  return [
    { label: 'Crop', icon: CropIcon, onPress: () => editor.tools.activateTool('crop') },
    createPanelEntry(editor, 'placePhoto', 'Replace', RefreshCw),
    createPanelEntry(editor, 'imageAdjustments', 'Adjust', SlidersHorizontal),
    ...frameEntries,
    ...getFlipActions(editor),
    { label: 'Trace', icon: WandSparkles, onPress: () => openTraceScreen(editor, node.id) },
    ...(isPhotoFrame(node)
      ? [{ label: 'Remove photo', icon: ImageMinus, onPress: removePhoto }]
      : []),
  ];
}
