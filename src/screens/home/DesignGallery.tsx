import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DesignSummary } from '../../storage/designSummary';
import { Button } from '../../ui/components/Button';
import { CardGrid } from '../../ui/components/CardGrid';
import { EmptyState } from '../../ui/components/EmptyState';
import { SearchField } from '../../ui/components/inputs/SearchField';
import { ELEVATION, RADIUS, READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { DesignCard } from './DesignCard';
import { QuickStartChips } from './QuickStartChips';
import { searchDesigns } from './searchDesigns';
import { useCurrentTime } from './useCurrentTime';
import { useDesignMenu } from './useDesignMenu';

const MAX_DESIGN_COUNT_WITHOUT_SEARCH = 8;
const NEW_BUTTON_HEIGHT = 56;

export function DesignGallery({ summaries }: { summaries: readonly DesignSummary[] }) {
  const { insets } = useLayout();
  const now = useCurrentTime();
  const showDesignMenu = useDesignMenu();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchDesigns(summaries, query), [summaries, query]);
  // The field stays while it filters, also when a deletion takes the count below the threshold.
  const hasSearch = summaries.length > MAX_DESIGN_COUNT_WITHOUT_SEARCH || query !== '';

  return (
    <View style={styles.gallery}>
      {hasSearch && (
        <SearchField
          label="Search designs"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      <CardGrid
        items={matches}
        // A design that was just edited or added moves to the top, and the grid follows it.
        scrollResetKey={`${query} ${matches[0]?.id}`}
        renderCard={(summary, width) => (
          <DesignCard summary={summary} width={width} now={now} onShowMenu={showDesignMenu} />
        )}
        header={query === '' ? <QuickStartChips /> : <View style={styles.spacer} />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No matching designs"
            message="Check the spelling, or try another word from the name."
          >
            <Button label="Show all designs" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
        bottomClearance={NEW_BUTTON_HEIGHT}
      />
      <Button
        label="New"
        icon={Plus}
        onPress={() => router.navigate('/new')}
        style={[styles.newButton, { bottom: insets.bottom + SPACING.lg }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  search: { maxWidth: READABLE_WIDTH, marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  spacer: { height: SPACING.xs },
  newButton: {
    ...ELEVATION.high,
    position: 'absolute',
    right: SPACING.lg,
    minHeight: NEW_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
});
