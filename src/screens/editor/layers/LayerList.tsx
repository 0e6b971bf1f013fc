import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerListStore } from '../../../editor/layers/LayerListStore';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { LayerDragOverlay } from './LayerDragOverlay';
import { LayerListItem } from './LayerListItem';
import { useLayerScroll } from './useLayerScroll';

/** FlashList would otherwise scroll along with a row that is reordered. */
const FIXED_SCROLL_POSITION = { disabled: true };

export const LayerList = observer(function LayerList() {
  const editor = useEditor();
  const [store] = useState(() => new LayerListStore(editor));
  const { listProps, onLayout, scroller } = useLayerScroll(store);

  return (
    <View testID="layer-list" onLayout={onLayout} style={styles.list}>
      <FlashList
        {...listProps}
        data={store.rows}
        keyExtractor={(row) => row.node.id}
        renderItem={({ item: row }) => <LayerListItem row={row} store={store} />}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      />
      <LayerDragOverlay store={store} scroller={scroller} />
    </View>
  );
});

const styles = StyleSheet.create({ list: { flex: 1, overflow: 'hidden' } });
