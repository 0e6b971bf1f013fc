import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LayerListStore } from '../../../editor/layers/LayerListStore';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { LayerDragOverlay } from './LayerDragOverlay';
import { LayerListItem } from './LayerListItem';
import { ROW_HEIGHT } from './layerMetrics';
import { useLayerScroll } from './useLayerScroll';

const RENDERED_VIEWPORT_COUNT = 5;

/** Dragging needs the exact offset of every row, which FlashList only estimates until it is drawn. */
export const LayerList = observer(function LayerList() {
  const editor = useEditor();
  const [store] = useState(() => new LayerListStore(editor));
  const { listProps, onLayout, scroller } = useLayerScroll(store);

  return (
    <View testID="layer-list" onLayout={onLayout} style={styles.list}>
      <FlatList
        {...listProps}
        data={store.rows}
        keyExtractor={(row) => row.node.id}
        renderItem={({ item: row }) => <LayerListItem row={row} store={store} />}
        getItemLayout={(_rows, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: index * ROW_HEIGHT,
        })}
        windowSize={RENDERED_VIEWPORT_COUNT}
      />
      <LayerDragOverlay store={store} scroller={scroller} />
    </View>
  );
});

const styles = StyleSheet.create({ list: { flex: 1, overflow: 'hidden' } });
