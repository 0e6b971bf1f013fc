import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';

import { flipSelection } from '../../../editor/actions/arrangement';
import { type Editor } from '../../../editor/editor';
import { type IconAction } from './ButtonGroup';

export function getFlipActions(editor: Editor): IconAction[] {
  // Lucide names each icon after its mirror line, which is perpendicular to the flip.
  return [
    { label: 'Flip horizontally', icon: FlipVertical2, onPress: () => flipSelection(editor, 'x') },
    { label: 'Flip vertically', icon: FlipHorizontal2, onPress: () => flipSelection(editor, 'y') },
  ];
}
