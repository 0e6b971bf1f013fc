import { SectionList, StyleSheet } from 'react-native';

import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { SectionTitle } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { type Credits } from './credit';
import { CreditRow } from './CreditRow';
import generatedCredits from './credits.generated.json';

const CREDITS: Credits = generatedCredits;

export function LicensesScreen() {
  const columnStyle = useReadableColumn();
  return (
    <Screen>
      <ScreenHeader title="Licenses and credits" navigation="back" />
      <SectionList
        sections={CREDITS.sections}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={
          <Text color="textMuted">
            This app is built on openly licensed work. Tap a name to read its license.
          </Text>
        }
        renderSectionHeader={({ section }) => (
          <SectionTitle title={section.title} style={styles.sectionTitle} />
        )}
        renderItem={({ item, index, section }) => (
          <CreditRow
            credit={item}
            paragraphs={CREDITS.paragraphs}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
