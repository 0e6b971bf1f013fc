import { useEffect, useRef, useState } from 'react';
import {
  type FlatList,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type LayerListStore } from '../../../editor/layers/LayerListStore';
import { type LayerRow } from '../../../editor/layers/layerRows';
import { getRevealingStart, type VisibleRange } from '../../../editor/layers/layerScroll';
import { clampNumber } from '../../../geometry/scalar';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { ROW_HEIGHT } from './layerMetrics';

export interface LayerScroller {
  /** In points, for views that follow the list without a render. */
  scrollOffset: SharedValue<number>;
  getVisibleRange(): VisibleRange;
  /** `start` is in rows, and is limited to the content. */
  scrollToRow(start: number): void;
}

/** Tracks the list's visible range, and scrolls each new selection into view. Call it in an observer. */
export function useLayerScroll(store: LayerListStore) {
  const listRef = useRef<FlatList<LayerRow>>(null);
  const visibleStartRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const [visibleLength, setVisibleLength] = useState(0);
  const [hasContentSize, setHasContentSize] = useState(false);

  const recordOffset = (offset: number) => {
    visibleStartRef.current = offset / ROW_HEIGHT;
    scrollOffset.set(offset);
  };
  const getVisibleRange = () => ({ start: visibleStartRef.current, length: visibleLength });
  const scrollToRow = (start: number) => {
    const offset =
      clampNumber(start, 0, Math.max(0, store.rows.length - visibleLength)) * ROW_HEIGHT;
    recordOffset(offset);
    listRef.current?.scrollToOffset({ offset, animated: false });
  };

  const { selectedIds } = store;
  const scrollToSelection = useStableCallback(() => {
    const rowIndexes = store.rows.flatMap(({ node }, index) =>
      selectedIds.has(node.id) ? index : [],
    );
    const start = getRevealingStart(rowIndexes, getVisibleRange());
    if (start !== null) scrollToRow(start);
  });
  const isMeasured = hasContentSize && visibleLength > 0;
  useEffect(() => {
    store.expandSelectionAncestors();
    if (!isMeasured) return;
    // The list cannot scroll to the rows of a newly expanded group until it has laid them out.
    const frameId = requestAnimationFrame(scrollToSelection);
    return () => cancelAnimationFrame(frameId);
  }, [isMeasured, scrollToSelection, selectedIds, store]);

  return {
    scroller: { scrollOffset, getVisibleRange, scrollToRow },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setVisibleLength(nativeEvent.layout.height / ROW_HEIGHT),
    listProps: {
      ref: listRef,
      onContentSizeChange: () => setHasContentSize(true),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        // Scroll events lag behind the offsets that a drag sets, and would move them back.
        if (!store.drag) recordOffset(nativeEvent.contentOffset.y);
      },
      scrollEnabled: store.drag === null,
    },
  };
}
