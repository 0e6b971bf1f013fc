import { type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionTitle title={title} style={styles.title} />
        {trailing}
      </View>
      {children}
    </View>
  );
}

export function SectionTitle({ title, style }: { title: string; style: StyleProp<TextStyle> }) {
  return (
    <Text role="heading" variant="caption" weight="semibold" color="textMuted" style={style}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
