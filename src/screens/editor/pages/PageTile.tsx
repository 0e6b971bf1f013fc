import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { type PageId } from '../../../document/design';
import { showPage } from '../../../editor/pages/pageActions';
import { type PageThumbnailStore } from '../../../editor/pages/PageThumbnailStore';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { getPressAnchor, useMenu } from '../../../ui/overlays/useMenu';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { FIXED_COLORS, MOTION_DURATION_MS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { getPageMenuSections } from './pageMenu';

/** The selection ring and the gap inside it, on each side of the thumbnail. */
export const TILE_INSET = 4;
const LONG_PRESS_DELAY_MS = 300;
const DRAGGED_SCALE = 1.12;

interface PageTileProps {
  pageId: PageId;
  index: number;
  /** The index at which the tile is drawn during a drag. Null when no page is being dragged. */
  previewIndex: number | null;
  isCurrent: boolean;
  width: number;
  height: number;
  thumbnails: PageThumbnailStore;
  onDragStart: (index: number, windowX: number) => void;
  onPressOut: () => void;
}

/** A tap shows the page, and a tap on the current page opens its menu. */
export const PageTile = observer(function PageTile(props: PageTileProps) {
  const { pageId, index, previewIndex, isCurrent, width, height, thumbnails } = props;
  const editor = useEditor();
  const menu = useMenu();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const uri = thumbnails.getUri(pageId);
  useEffect(() => thumbnails.watchPage(pageId), [thumbnails, pageId]);

  function handlePress(event: GestureResponderEvent) {
    if (!isCurrent) return showPage(editor, pageId);
    menu.showMenu({ anchor: getPressAnchor(event), sections: getPageMenuSections(editor) });
  }

  function handleLongPress({ nativeEvent }: GestureResponderEvent) {
    showPage(editor, pageId);
    props.onDragStart(index, nativeEvent.pageX);
  }

  const isDragActive = previewIndex !== null;
  const displayedIndex = previewIndex ?? index;
  return (
    <Animated.View
      style={{
        transform: [
          { translateX: (displayedIndex - index) * width },
          { scale: isDragActive && isCurrent ? DRAGGED_SCALE : 1 },
        ],
        transitionProperty: 'transform',
        // A drop moves the tile in the list, so its offset must vanish at once.
        transitionDuration: isDragActive && !isMotionReduced ? MOTION_DURATION_MS : 0,
      }}
    >
      <Touchable
        label={`Page ${index + 1}`}
        accessibilityHint={isCurrent ? 'Move, duplicate or delete this page' : undefined}
        selected={isCurrent}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onPressOut={props.onPressOut}
        style={[styles.tile, { width, height }]}
      >
        {isCurrent && <View style={styles.ring} />}
        <View style={styles.paper}>
          {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
          <View style={styles.outline} />
        </View>
        <View style={[styles.badge, isCurrent && styles.currentBadge]}>
          <Text variant="toolLabel" weight="semibold" color={isCurrent ? 'onAccent' : 'text'}>
            {displayedIndex + 1}
          </Text>
          {isCurrent && <Icon icon={Ellipsis} size={14} color="onAccent" />}
        </View>
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: TILE_INSET },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: FIXED_COLORS.paper,
  },
  outline: {
    flex: 1,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
  },
  badge: {
    position: 'absolute',
    bottom: TILE_INSET + 3,
    left: TILE_INSET + 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SPACING.lg,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  currentBadge: { backgroundColor: colors.accent },
}));
