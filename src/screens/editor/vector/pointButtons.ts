import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleRight from 'lucide-react-native/icons/triangle-right';

import {
  deleteSelectedPoints,
  isSelectedSubpathClosed,
  removeSelectedHandles,
  toggleSelectedSubpathClosed,
} from '../../../editor/tools/points/pointActions';
import { type PointSelection } from '../../../editor/tools/points/PointSelection';
import { type IconAction } from '../arrange/ButtonGroup';

export function getPointButtons(pointSelection: PointSelection): IconAction[] {
  const { subpaths, indexes, hasHandles, isMultiSelecting } = pointSelection;
  const isClosed = isSelectedSubpathClosed(pointSelection);
  return [
    {
      label: 'Delete',
      icon: Trash2,
      disabled: indexes.length === 0,
      onPress: () => deleteSelectedPoints(pointSelection),
    },
    {
      label: 'Select more',
      icon: SquareDashedMousePointer,
      selected: isMultiSelecting,
      onPress: () => pointSelection.setMultiSelecting(!isMultiSelecting),
    },
    {
      label: 'Remove handles',
      icon: TriangleRight,
      disabled: !hasHandles,
      onPress: () => removeSelectedHandles(pointSelection),
    },
    {
      label: isClosed ? 'Open path' : 'Close path',
      icon: isClosed ? Scissors : Link,
      disabled: indexes.length === 0 && subpaths.length > 1,
      onPress: () => toggleSelectedSubpathClosed(pointSelection),
    },
  ];
}
