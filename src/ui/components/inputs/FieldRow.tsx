import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { Text } from '../Text';

/** Fixed, so that the controls of consecutive rows line up. A longer label wraps. */
const LABEL_WIDTH = 76;

interface FieldRowProps {
  label: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A label column followed by its controls. With large text the label has a line of its own. */
export function FieldRow({ label, disabled, children }: FieldRowProps) {
  const { fontScale, hasLargeText } = useLayout();
  return (
    <View style={[styles.row, hasLargeText && styles.wrapping]}>
      <Text
        variant="label"
        weight="regular"
        color={disabled ? 'textMuted' : 'text'}
        style={{ width: hasLargeText ? '100%' : LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
});
