import Group from 'lucide-react-native/icons/group';
import Spline from 'lucide-react-native/icons/spline';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import Svg, { Image } from 'react-native-svg';

import { getContrastRatio } from '../../../document/color';
import { type NodeId, type NodeType } from '../../../document/node';
import { getLayerPreview } from '../../../editor/layers/layerPreview';
import { Icon, type IconComponent } from '../../../ui/components/Icon';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADIUS } from '../../../ui/theme/tokens';
import { VectorPreview } from './VectorPreview';

const TILE_SIZE = 36;
const DRAWING_SIZE = 28;
const MIN_CONTRAST_RATIO = 1.25;
const TYPE_ICONS: Partial<Record<NodeType, IconComponent>> = { text: Type, group: Group };

export const LayerPreview = observer(function LayerPreview({ nodeId }: { nodeId: NodeId }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { document, resources, resourceRevision } = useEditor();
  // An edit can delete the node before the list removes its row.
  const node = document.design.nodes[nodeId];
  if (!node) return null;

  const preview = getLayerPreview(document.design, node, resources, resourceRevision.get());
  if (!preview) {
    return (
      <View style={styles.tile}>
        <Icon icon={TYPE_ICONS[node.type] ?? Spline} size={18} />
      </View>
    );
  }

  const { drawing } = preview;
  const lacksContrast =
    preview.colors.length > 0 &&
    preview.colors.every(
      (color) => getContrastRatio(color, colors.surfaceMuted) < MIN_CONTRAST_RATIO,
    );
  return (
    <View style={[styles.tile, lacksContrast && styles.contrastTile]}>
      {drawing.type === 'vector' ? (
        <VectorPreview drawing={drawing} size={DRAWING_SIZE} />
      ) : (
        <Svg width={DRAWING_SIZE} height={DRAWING_SIZE}>
          <Image href={drawing.uri} width={DRAWING_SIZE} height={DRAWING_SIZE} />
        </Svg>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
  contrastTile: { backgroundColor: colors.textMuted },
}));
