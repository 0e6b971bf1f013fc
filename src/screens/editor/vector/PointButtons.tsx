import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { observer } from 'mobx-react-lite';

import { deletePoints, removeHandles } from '../../../editor/path/pointEditing';
import { closeSubpath, openSubpath } from '../../../editor/path/subpathEditing';
import { type PointSelection } from '../../../editor/tools/points/PointSelection';
import { ButtonGroup } from '../arrange/ButtonGroup';

const FIRST_POINT_INDEX = { subpathIndex: 0, pointIndex: 0 };

export const PointButtons = observer(function PointButtons({
  pointSelection,
}: {
  pointSelection: PointSelection;
}) {
  const { subpaths, indexes, points, isMultiSelecting } = pointSelection;
  const [index = FIRST_POINT_INDEX] = indexes;
  const openOrCloseButton = subpaths[index.subpathIndex]?.closed
    ? {
        label: 'Open path',
        icon: Scissors,
        onPress: () =>
          pointSelection.commitSubpaths('Open path', openSubpath(subpaths, index), [
            { ...index, pointIndex: 0 },
          ]),
      }
    : {
        label: 'Close path',
        icon: Link,
        onPress: () =>
          pointSelection.commitSubpaths('Close path', closeSubpath(subpaths, index.subpathIndex)),
      };

  return (
    <ButtonGroup
      buttons={[
        {
          label: 'Select several points',
          icon: SquareDashedMousePointer,
          selected: isMultiSelecting,
          onPress: () => pointSelection.setMultiSelecting(!isMultiSelecting),
        },
        {
          label: 'Remove handles',
          icon: TriangleRight,
          disabled: !points.some(({ inHandle, outHandle }) => inHandle || outHandle),
          onPress: () =>
            pointSelection.commitSubpaths('Remove handles', removeHandles(subpaths, indexes)),
        },
        { ...openOrCloseButton, disabled: indexes.length === 0 && subpaths.length > 1 },
        {
          label: 'Delete points',
          icon: Trash2,
          disabled: indexes.length === 0,
          onPress: () =>
            pointSelection.commitSubpaths('Delete points', deletePoints(subpaths, indexes), []),
        },
      ]}
    />
  );
});
