import { observer } from 'mobx-react-lite';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type LayerDrop } from '../../../editor/layers/layerDrop';
import { type LayerListStore } from '../../../editor/layers/LayerListStore';
import { getLayerName } from '../../../editor/layers/layerName';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { getIndentation, GRIP_COLUMN_WIDTH, ROW_HEIGHT, ROW_MARGIN } from './layerMetrics';
import { LayerPreview } from './LayerPreview';
import { useLayerDrag } from './useLayerDrag';
import { type LayerScroller } from './useLayerScroll';

const LINE_THICKNESS = 4;

interface LayerDragOverlayProps {
  store: LayerListStore;
  scroller: LayerScroller;
}

/**
 * Receives drags on the grips and shows their progress. It lies over the list instead of inside a
 * row, so it never competes with scrolling, and a drag survives the recycling of its row.
 */
export const LayerDragOverlay = observer(function LayerDragOverlay({
  store,
  scroller,
}: LayerDragOverlayProps) {
  const styles = useStyles();
  const { gesture, pointerY } = useLayerDrag(store, scroller);
  const { scrollOffset } = scroller;
  const scrolledStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pointerY.get() }] }));
  const { drag, drop } = store;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gripColumn} />
      </GestureDetector>
      {drop && (
        <Animated.View
          style={[styles.indicator, getIndicatorLayout(drop.indicator), scrolledStyle]}
        />
      )}
      {drag && (
        <Animated.View style={[styles.card, cardStyle]}>
          <LayerPreview nodeId={drag.row.node.id} />
          <Text weight="semibold" numberOfLines={1} style={styles.cardLabel}>
            {drag.nodeIds.size > 1 ? `${drag.nodeIds.size} layers` : getLayerName(drag.row.node)}
          </Text>
        </Animated.View>
      )}
    </>
  );
});

function getIndicatorLayout({ type, rowIndex, depth }: LayerDrop['indicator']): ViewStyle {
  const top = rowIndex * ROW_HEIGHT;
  if (type === 'outline') return { top, left: ROW_MARGIN, height: ROW_HEIGHT };
  const left = GRIP_COLUMN_WIDTH + getIndentation(depth);
  return { top: top - LINE_THICKNESS / 2, left, height: LINE_THICKNESS };
}

const useStyles = createThemedStyles((colors) => ({
  gripColumn: { position: 'absolute', top: 0, bottom: 0, left: 0, width: GRIP_COLUMN_WIDTH },
  indicator: {
    position: 'absolute',
    right: ROW_MARGIN,
    borderWidth: LINE_THICKNESS / 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.control,
  },
  card: {
    ...ELEVATION.medium,
    position: 'absolute',
    top: -ROW_HEIGHT / 2,
    right: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '50%',
    height: ROW_HEIGHT,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  cardLabel: { flexShrink: 1, paddingHorizontal: SPACING.md },
}));
