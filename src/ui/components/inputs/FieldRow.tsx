import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

/** Fixed, so that the controls of consecutive rows line up. A longer label wraps. */
const LABEL_WIDTH = 76;

interface FieldRowProps {
  label: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A label column followed by its controls. */
export function FieldRow({ label, disabled, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        weight="regular"
        color={disabled ? 'textMuted' : 'text'}
        style={[styles.label, { width: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { maxWidth: '35%' },
});
