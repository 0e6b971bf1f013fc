import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { type TemplateCategory } from '../../catalog/templates/template';
import { SegmentedControl } from '../../ui/components/inputs/SegmentedControl';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { PageSizeChooser } from '../../ui/pageSize/PageSizeChooser';
import { SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { TemplateGallery } from './TemplateGallery';
import { useDesignCreation } from './useDesignCreation';

const TAB_OPTIONS = [
  { value: 'templates', label: 'Templates' },
  { value: 'blank', label: 'Blank' },
] as const;

/** Keeps the error line and the Create button above the keyboard, below the focused field. */
const KEYBOARD_CLEARANCE = 124;

/** The gallery's initial filter. */
export type NewDesignParams = { category?: TemplateCategory; query?: string };

export function NewDesignScreen() {
  const { category, query } = useLocalSearchParams<NewDesignParams>();
  const [tab, setTab] = useState<'templates' | 'blank'>('templates');
  const creation = useDesignCreation();
  const columnStyle = useReadableColumn();
  const { isShort } = useLayout();
  const tabs = (
    <SegmentedControl label="Start from" options={TAB_OPTIONS} value={tab} onChange={setTab} />
  );

  return (
    <Screen>
      <ScreenHeader
        title="New design"
        navigation="close"
        trailing={isShort && <View style={styles.tabsInHeader}>{tabs}</View>}
      />
      {!isShort && <View style={[columnStyle, styles.tabs]}>{tabs}</View>}
      {tab === 'templates' ? (
        <TemplateGallery initialCategory={category} initialQuery={query} creation={creation} />
      ) : (
        <KeyboardAwareScrollView
          testID="keyboard-aware"
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={columnStyle}
        >
          <PageSizeChooser submitLabel="Create" onChoose={creation.openBlankPage} />
        </KeyboardAwareScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: 0, paddingBottom: SPACING.md },
  tabsInHeader: { flex: 1, maxWidth: 240, marginHorizontal: SPACING.md },
});
