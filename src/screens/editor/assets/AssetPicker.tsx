import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  ASSET_KINDS,
  type Asset,
  type AssetKind,
  type AssetSection,
} from '../../../catalog/assets/asset';
import { findAssets, getAssets, SECTIONS_BY_KIND } from '../../../catalog/assets/assetCatalog';
import { searchAssets } from '../../../catalog/assets/assetSearch';
import { insertAsset } from '../../../editor/actions/assetInsertion';
import { prependRecentItem } from '../../../storage/records/preferences';
import { SearchField } from '../../../ui/components/inputs/SearchField';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useKeyboardHeight } from '../../../ui/hooks/useKeyboardHeight';
import { SPACING } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { AssetGrid } from './AssetGrid';
import { ASSET_TABS } from './assetTabs';
import { NoAssetMatches } from './NoAssetMatches';

/** Above a phone's keyboard, and on a phone in landscape, the grid needs the height of the tabs. */
const TABS_MIN_WINDOW_HEIGHT = 560;
const TAB_OPTIONS = ASSET_KINDS.map((kind) => ({ value: kind, label: ASSET_TABS[kind].label }));

/** The content of the shapes, icons and emoji panels. The query carries over between them. */
export const AssetPicker = observer(function AssetPicker() {
  const editor = useEditor();
  const { preferences } = useApp();
  const areTabsVisible = useLayout().height - useKeyboardHeight() >= TABS_MIN_WINDOW_HEIGHT;
  const [query, setQuery] = useState('');

  const { panels } = editor;
  const { recentAssetIds } = preferences.value;
  const kind = ASSET_KINDS.find((key) => ASSET_TABS[key].panelId === panels.openPanelId) ?? 'shape';
  const trimmedQuery = query.trim();
  const sections = getSections(kind, trimmedQuery, recentAssetIds);

  const selectKind = (newKind: AssetKind) => panels.openPanel(ASSET_TABS[newKind].panelId);
  const selectAsset = (asset: Asset) => {
    Keyboard.dismiss();
    // Closing the sheet moves the center of the view, so the asset is inserted first.
    void insertAsset(editor, asset).then(() => panels.closePanel());
    // A failed write keeps the list in memory, and the next update writes it again.
    void Promise.allSettled([
      preferences.updateValue({ recentAssetIds: prependRecentItem(recentAssetIds, asset.id) }),
    ]);
  };

  return (
    <View style={styles.panel}>
      <View style={styles.controls}>
        {areTabsVisible && (
          <SegmentedControl
            label="Artwork type"
            options={TAB_OPTIONS}
            value={kind}
            onChange={selectKind}
            style={styles.control}
          />
        )}
        <SearchField
          label={`Search ${getAssets(kind).length} ${ASSET_TABS[kind].label.toLowerCase()}`}
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.control}
        />
      </View>
      {sections.length > 0 ? (
        <AssetGrid
          contentKey={`${kind}:${trimmedQuery}`}
          sections={sections}
          onSelect={selectAsset}
        />
      ) : (
        <NoAssetMatches kind={kind} query={trimmedQuery} onSelectKind={selectKind} />
      )}
    </View>
  );
});

function getSections(kind: AssetKind, query: string, recentIds: readonly string[]): AssetSection[] {
  const sections =
    query === ''
      ? [{ title: 'Recent', assets: findAssets(kind, recentIds) }, ...SECTIONS_BY_KIND[kind]]
      : [{ title: 'Results', assets: searchAssets(kind, query) }];
  return sections.filter(({ assets }) => assets.length > 0);
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  control: { flexGrow: 1, flexBasis: 260 },
});
