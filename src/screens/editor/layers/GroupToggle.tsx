import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { getLayerName } from '../../../editor/layers/layerName';
import { type LayerRow } from '../../../editor/layers/layerRows';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { LayerPreview } from './LayerPreview';

interface GroupToggleProps {
  row: LayerRow;
  onPress: () => void;
}

export function GroupToggle({ row: { node, isExpanded }, onPress }: GroupToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${isExpanded ? 'Fold' : 'Unfold'} ${getLayerName(node)}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.target}
    >
      <LayerPreview nodeId={node.id} />
      <View style={styles.badge}>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  badge: {
    position: 'absolute',
    right: 2,
    bottom: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
