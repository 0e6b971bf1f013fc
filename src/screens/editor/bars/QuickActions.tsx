import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { editNode } from '../../../editor/actions/navigation';
import { IconButton } from '../../../ui/components/IconButton';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { getPressAnchor } from '../../../ui/overlays/useMenu';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { getSelectionActions } from '../selection/selectionActions';
import { useContextMenu } from '../selection/useContextMenu';

const ICON_SIZE = 19;

/** The buttons that float beside the selection. */
export const QuickActions = observer(function QuickActions() {
  const editor = useEditor();
  const styles = useStyles();
  const showContextMenu = useContextMenu();
  const { singleNode, unlockedNodeIds } = editor.selection;
  const actions = getSelectionActions(editor);
  const editActions = singleNode
    ? [{ label: 'Edit object', icon: Pencil, onPress: () => editNode(editor, singleNode) }]
    : [];
  const visibleActions =
    unlockedNodeIds.length === 0
      ? [actions.toggleLocked]
      : [...editActions, actions.duplicate, actions.delete];

  return (
    <View role="toolbar" style={styles.bar}>
      {visibleActions.map(({ label, icon, onPress }) => (
        <IconButton key={label} label={label} icon={icon} iconSize={ICON_SIZE} onPress={onPress} />
      ))}
      <IconButton
        label="More"
        icon={Ellipsis}
        iconSize={ICON_SIZE}
        onPress={(event) => showContextMenu(getPressAnchor(event))}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...ELEVATION.medium,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
