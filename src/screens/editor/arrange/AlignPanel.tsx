import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignEndVertical from 'lucide-react-native/icons/align-end-vertical';
import AlignHorizontalSpaceAround from 'lucide-react-native/icons/align-horizontal-space-around';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import AlignVerticalSpaceAround from 'lucide-react-native/icons/align-vertical-space-around';
import { observer } from 'mobx-react-lite';

import {
  alignSelection,
  alignSelectionToPage,
  distributeSelection,
} from '../../../editor/actions/arrangement';
import {
  MIN_ALIGN_NODE_COUNT,
  MIN_DISTRIBUTE_NODE_COUNT,
} from '../../../editor/commands/alignment';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ButtonGroup } from './ButtonGroup';

const ALIGNMENT_ICONS = [
  { alignment: 'left', caption: 'Left', icon: AlignStartVertical },
  { alignment: 'center', caption: 'Center', icon: AlignCenterVertical },
  { alignment: 'right', caption: 'Right', icon: AlignEndVertical },
  { alignment: 'top', caption: 'Top', icon: AlignStartHorizontal },
  { alignment: 'middle', caption: 'Middle', icon: AlignCenterHorizontal },
  { alignment: 'bottom', caption: 'Bottom', icon: AlignEndHorizontal },
] as const;

export const AlignPanel = observer(function AlignPanel() {
  const editor = useEditor();
  const nodeCount = editor.selection.unlockedNodeIds.length;
  const sections = [
    {
      title: 'Align to page',
      minNodeCount: 1,
      buttons: ALIGNMENT_ICONS.map(({ alignment, ...button }) => ({
        ...button,
        label: `Align to page ${alignment}`,
        onPress: () => alignSelectionToPage(editor, alignment),
      })),
    },
    {
      title: 'Align to each other',
      minNodeCount: MIN_ALIGN_NODE_COUNT,
      buttons: ALIGNMENT_ICONS.map(({ alignment, ...button }) => ({
        ...button,
        label: `Align ${alignment}`,
        onPress: () => alignSelection(editor, alignment),
      })),
    },
    {
      title: 'Distribute',
      minNodeCount: MIN_DISTRIBUTE_NODE_COUNT,
      buttons: [
        {
          label: 'Distribute horizontally',
          caption: 'Horizontally',
          icon: AlignHorizontalSpaceAround,
          onPress: () => distributeSelection(editor, 'x'),
        },
        {
          label: 'Distribute vertically',
          caption: 'Vertically',
          icon: AlignVerticalSpaceAround,
          onPress: () => distributeSelection(editor, 'y'),
        },
      ],
    },
  ];

  return sections.map(({ title, minNodeCount, buttons }) => {
    const isDisabled = nodeCount < minNodeCount;
    const requirement = (
      <Text variant="caption" color="textMuted">
        Needs {minNodeCount} or more objects
      </Text>
    );
    return (
      <Section key={title} title={title} trailing={isDisabled && requirement}>
        <ButtonGroup buttons={buttons} disabled={isDisabled} />
      </Section>
    );
  });
});
