import { ScrollView, StyleSheet, View } from 'react-native';

import { ASSET_KINDS, type AssetKind } from '../../../catalog/assets/asset';
import { searchAssets } from '../../../catalog/assets/assetSearch';
import { Chip } from '../../../ui/components/Chip';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { AssetPreview } from './AssetPreview';
import { ASSET_TABS } from './assetTabs';

const CHIP_PREVIEW_SIZE = 18;

interface NoAssetMatchesProps {
  kind: AssetKind;
  query: string;
  onSelectKind: (kind: AssetKind) => void;
}

/** More compact than `EmptyState`, because it usually appears above the keyboard. */
export function NoAssetMatches({ kind, query, onSelectKind }: NoAssetMatchesProps) {
  const chips = ASSET_KINDS.flatMap((otherKind) => {
    const matches = searchAssets(otherKind, query);
    const [bestMatch] = matches;
    if (!bestMatch) return [];
    return (
      <Chip
        key={otherKind}
        label={`See ${matches.length} in ${ASSET_TABS[otherKind].label}`}
        leading={<AssetPreview asset={bestMatch} size={CHIP_PREVIEW_SIZE} />}
        onPress={() => onSelectKind(otherKind)}
      />
    );
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text role="heading" aria-live="polite" variant="heading" align="center" numberOfLines={2}>
        No {ASSET_TABS[kind].label.toLowerCase()} for “{query}”
      </Text>
      {chips.length > 0 ? (
        <View style={styles.chips}>{chips}</View>
      ) : (
        <Text color="textMuted" align="center">
          Try a simpler word, like {ASSET_TABS[kind].exampleQueries}.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
