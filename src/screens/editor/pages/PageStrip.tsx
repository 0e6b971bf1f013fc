import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { getPageIndex, type Page } from '../../../document/design';
import { addPage } from '../../../editor/pages/pageActions';
import { PageThumbnailStore } from '../../../editor/pages/PageThumbnailStore';
import { type Size } from '../../../geometry/bounds';
import { clampNumber } from '../../../geometry/scalar';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useAnnouncement } from '../../../ui/overlays/useAnnouncement';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { PageTile, TILE_INSET } from './PageTile';
import { getIndexAfterDrop, usePageDrag } from './usePageDrag';

const THUMBNAIL_HEIGHT = 68;
const MAX_THUMBNAIL_WIDTH = 104;
const LIST_PADDING = SPACING.lg - TILE_INSET;

/** The pages as a row of thumbnails beneath the canvas. */
export const PageStrip = observer(function PageStrip() {
  const editor = useEditor();
  const styles = useStyles();
  const { isShort } = useLayout();
  const { widthPx, heightPx, pages } = editor.document.design;
  const thumbnailSize = getThumbnailSize(widthPx / heightPx, isShort);
  const tileWidth = thumbnailSize.width + 2 * TILE_INSET;
  return (
    <View style={styles.strip}>
      {/* The list is as wide as its tiles, so that the add button follows the last one. */}
      <View style={[styles.list, { width: LIST_PADDING + pages.length * tileWidth + TILE_INSET }]}>
        <PageList width={tileWidth} height={thumbnailSize.height + 2 * TILE_INSET} />
      </View>
      <Touchable
        label="Add page"
        onPress={() => addPage(editor)}
        style={[styles.addButton, { height: thumbnailSize.height }]}
      >
        <Icon icon={Plus} />
      </Touchable>
      <IconButton
        label="Fold Pages"
        icon={ChevronDown}
        onPress={() => editor.panels.togglePageStrip()}
        style={styles.collapseButton}
      />
    </View>
  );
});

/** `width` and `height` are those of one tile. */
const PageList = observer(function PageList({ width, height }: Size) {
  const editor = useEditor();
  const { imageStore, services } = useApp();
  const styles = useStyles();
  const [thumbnails] = useState(() => new PageThumbnailStore(editor, imageStore, services.clock));
  const { drag, startDrag, endTilePress, responderProps } = usePageDrag(width);
  const { design } = editor.document;
  const currentIndex = getPageIndex(design, editor.selection.pageId);
  const centeringProps = useCenteredIndex(drag ? null : currentIndex);
  useAnnouncement(`Page ${currentIndex + 1} of ${design.pages.length}`);

  return (
    <View testID="page-list" {...responderProps}>
      <FlatList
        {...centeringProps}
        horizontal
        data={design.pages}
        scrollEnabled={drag === null}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        removeClippedSubviews={false}
        contentContainerStyle={styles.listContent}
        getItemLayout={(_pages, index) => ({
          index,
          length: width,
          offset: LIST_PADDING + index * width,
        })}
        renderItem={({ item, index }) => (
          <PageTile
            pageId={item.id}
            index={index}
            previewIndex={drag && getIndexAfterDrop(index, drag)}
            isCurrent={index === currentIndex}
            width={width}
            height={height}
            thumbnails={thumbnails}
            onDragStart={startDrag}
            onPressOut={endTilePress}
          />
        )}
      />
    </View>
  );
});

/** Returns list props that scroll `index` to the center. Null leaves the list where it is. */
function useCenteredIndex(index: number | null) {
  const ref = useRef<FlatList<Page>>(null);
  // The list cannot scroll to a new tile until its content has been laid out again.
  const [contentWidth, setContentWidth] = useState(0);
  useEffect(() => {
    if (index !== null && contentWidth > 0)
      ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [index, contentWidth]);
  return { ref, onContentSizeChange: (width: number) => setContentWidth(width) };
}

/** A page too narrow or too wide to tap at its own proportions is cropped. */
function getThumbnailSize(aspectRatio: number, isShort: boolean): Size {
  const maxHeight = isShort ? TOUCH_TARGET_SIZE : THUMBNAIL_HEIGHT;
  const width = clampNumber(
    maxHeight * aspectRatio,
    TOUCH_TARGET_SIZE - 2 * TILE_INSET,
    MAX_THUMBNAIL_WIDTH,
  );
  const height = clampNumber(width / aspectRatio, TOUCH_TARGET_SIZE, maxHeight);
  return { width: Math.round(width), height: Math.round(height) };
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  list: { flexShrink: 1, marginRight: SPACING.xs },
  listContent: { paddingLeft: LIST_PADDING, paddingRight: TILE_INSET, paddingVertical: 6 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
  collapseButton: { marginLeft: 'auto' },
}));
