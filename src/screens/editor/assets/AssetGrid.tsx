import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { type Asset, type AssetSection } from '../../../catalog/assets/asset';
import { SectionTitle } from '../../../ui/components/Section';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { AssetPreview } from './AssetPreview';

const MIN_TILE_SIZE = 48;
const TILE_GAP = SPACING.sm;
const GRID_MARGIN = SPACING.lg;
const PREVIEW_SIZES = { shape: 36, icon: 26, emoji: 34 };

type GridRow = { type: 'title'; title: string } | { type: 'tiles'; assets: Asset[] };

interface AssetGridProps {
  /** A new value shows the grid from its top. */
  contentKey: string;
  sections: readonly AssetSection[];
  onSelect: (asset: Asset) => void;
}

export function AssetGrid({ contentKey, sections, onSelect }: AssetGridProps) {
  const styles = useStyles();
  const { width: windowWidth, isTablet, isShort } = useLayout();
  // A sheet spans the window, so it shows its tiles without waiting for a measurement.
  const [width, setWidth] = useState(isTablet ? 0 : windowWidth);

  const rowWidth = width - 2 * GRID_MARGIN + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_TILE_SIZE + TILE_GAP)));
  const tileSize = rowWidth / columnCount - TILE_GAP;

  const rows = sections.flatMap((section) => createGridRows(section, columnCount));
  // Above a landscape keyboard, search results have room for one row.
  const hasTitles = !isShort || sections.length > 1;

  const renderRow = ({ item: row }: { item: GridRow }) =>
    row.type === 'title' ? (
      <SectionTitle title={row.title} style={styles.title} />
    ) : (
      <View style={styles.row}>
        {/* Keyed by column, so that a recycled row keeps its native views. */}
        {row.assets.map((asset, columnIndex) => (
          <Touchable
            key={columnIndex}
            label={`Add ${asset.name}`}
            onPress={() => onSelect(asset)}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
            pressedStyle={styles.pressedTile}
          >
            <AssetPreview asset={asset} size={PREVIEW_SIZES[asset.kind]} />
          </Touchable>
        ))}
      </View>
    );

  return (
    <View
      testID="asset-grid"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.grid}
    >
      {width > 0 && (
        <FlashList
          key={contentKey}
          data={hasTitles ? rows : rows.filter(({ type }) => type === 'tiles')}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}

function createGridRows({ title, assets }: AssetSection, columnCount: number): GridRow[] {
  const rows: GridRow[] = [{ type: 'title', title }];
  for (let index = 0; index < assets.length; index += columnCount) {
    rows.push({ type: 'tiles', assets: assets.slice(index, index + columnCount) });
  }
  return rows;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1 },
  title: { paddingHorizontal: GRID_MARGIN, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: GRID_MARGIN,
    paddingBottom: TILE_GAP,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  pressedTile: { backgroundColor: colors.accentMuted, transform: [{ scale: 0.94 }] },
}));
