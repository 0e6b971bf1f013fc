import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { setNodesHidden, setNodesLocked } from '../../../editor/actions/arrangement';
import { isRowWithin } from '../../../editor/layers/layerDrop';
import { type LayerListStore } from '../../../editor/layers/LayerListStore';
import { getLayerName } from '../../../editor/layers/layerName';
import { type LayerRow } from '../../../editor/layers/layerRows';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { GroupToggle } from './GroupToggle';
import { getIndentation, GRIP_COLUMN_WIDTH, ROW_HEIGHT, ROW_MARGIN } from './layerMetrics';
import { LayerPreview } from './LayerPreview';
import { useLayerPressProps } from './useLayerPressProps';

const ICON_SIZE = 18;

interface LayerListItemProps {
  row: LayerRow;
  store: LayerListStore;
}

export const LayerListItem = observer(function LayerListItem({ row, store }: LayerListItemProps) {
  const styles = useStyles();
  const { isMultiSelecting } = useEditor().selection;
  const pressProps = useLayerPressProps(row);
  const { node, isHidden } = row;
  const name = getLayerName(node);
  const isSelected = store.selectedIds.has(node.id);
  const isDragged = store.drag !== null && isRowWithin(row, store.drag.nodeIds);

  return (
    <View style={[styles.row, isSelected && styles.selected, isDragged && styles.faded]}>
      <View style={[styles.grip, { marginRight: getIndentation(row.depth) }]}>
        <Icon icon={GripVertical} size={ICON_SIZE} color="textMuted" />
      </View>
      {node.type === 'group' && (
        <View style={isHidden && styles.faded}>
          <GroupToggle row={row} onPress={() => store.toggleGroup(node.id)} />
        </View>
      )}
      <Touchable
        {...pressProps}
        label={`${name} layer`}
        role={isMultiSelecting ? 'checkbox' : 'button'}
        selected={isSelected}
        checked={isMultiSelecting ? isSelected : undefined}
        style={styles.content}
      >
        {node.type !== 'group' && (
          <View style={[styles.preview, isHidden && styles.faded]}>
            <LayerPreview nodeId={node.id} />
          </View>
        )}
        <Text
          weight={isSelected ? 'semibold' : 'regular'}
          color={isHidden ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        {isMultiSelecting && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={20}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        )}
      </Touchable>
      <LayerStateButtons row={row} name={name} />
    </View>
  );
});

/** A state that the node sets itself has full contrast. One inherited from a group is faded. */
function LayerStateButtons({ row, name }: { row: LayerRow; name: string }) {
  const styles = useStyles();
  const editor = useEditor();
  const { node, isLocked, isHidden } = row;
  return (
    <>
      <IconButton
        label={`${isLocked ? 'Unlock' : 'Lock'} ${name}`}
        icon={isLocked ? Lock : LockOpen}
        iconSize={ICON_SIZE}
        color={isLocked ? 'accent' : 'textMuted'}
        onPress={() => setNodesLocked(editor, [node.id], !isLocked)}
        style={!node.locked && styles.faded}
      />
      <IconButton
        label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
        icon={isHidden ? EyeOff : Eye}
        iconSize={ICON_SIZE}
        color={isHidden ? 'accent' : 'textMuted'}
        onPress={() => setNodesHidden(editor, [node.id], !isHidden)}
        style={isHidden && !node.hidden && styles.faded}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    marginHorizontal: ROW_MARGIN,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentMuted },
  faded: { opacity: 0.5 },
  grip: { alignItems: 'center', width: GRIP_COLUMN_WIDTH - ROW_MARGIN },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingRight: SPACING.sm,
  },
  preview: { width: TOUCH_TARGET_SIZE },
  name: { flex: 1, marginHorizontal: SPACING.xs },
}));
