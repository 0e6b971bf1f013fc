import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme/tokens';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { BrandColors } from './BrandColors';
import { BrandFonts } from './BrandFonts';
import { BrandLogos } from './BrandLogos';

export function BrandScreen() {
  const columnStyle = useReadableColumn();
  return (
    <Screen>
      <ScreenHeader title="My brand" navigation="back" />
      <KeyboardAwareScrollView
        // Leaves room for the buttons beneath the hex field.
        bottomOffset={TOUCH_TARGET_SIZE + SPACING.xxl}
        // The hex field applies a three-digit color on blur, which must come before Save.
        keyboardShouldPersistTaps="never"
        contentContainerStyle={[columnStyle, styles.content]}
      >
        <Text color="textMuted">
          Save your colors, fonts and logos once, and they come first in every design.
        </Text>
        <Section title="Colors">
          <BrandColors />
        </Section>
        <Section title="Fonts">
          <BrandFonts />
        </Section>
        <Section title="Logos">
          <BrandLogos />
        </Section>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
