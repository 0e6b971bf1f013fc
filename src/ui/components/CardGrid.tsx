import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 196;
/** Keeps a whole card in view in a short window. */
const MIN_SHORT_COLUMN_WIDTH = 140;
const CARD_GAP = SPACING.md;
const GRID_PADDING = SPACING.lg - CARD_GAP / 2;

interface CardGridProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item, cardWidth: number) => ReactNode;
  /** The grid scrolls to the top whenever this changes, such as with a search query. */
  scrollResetKey: string;
  /** Packs cards of different heights instead of aligning them in rows. */
  masonry?: boolean;
  /** Scrolls with the cards, from edge to edge. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** Room below the last row, such as for a floating button. */
  bottomClearance?: number;
}

/** A virtualized grid that fills the screen's width and adds columns as the window widens. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  scrollResetKey,
  masonry,
  header,
  emptyState,
  bottomClearance = 0,
}: CardGridProps<Item>) {
  const { width, isShort, insets } = useLayout();
  const gridWidth = width - insets.left - insets.right - 2 * GRID_PADDING;
  const minColumnWidth = isShort ? MIN_SHORT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / minColumnWidth));
  const cardWidth = gridWidth / columnCount - CARD_GAP;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      masonry={masonry}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      // The default keeps the scroll position, which hides a card that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: GRID_PADDING,
        paddingBottom: insets.bottom + SPACING.lg + bottomClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -GRID_PADDING, paddingBottom: SPACING.xs },
  cell: { paddingHorizontal: CARD_GAP / 2, paddingBottom: SPACING.sm },
});
