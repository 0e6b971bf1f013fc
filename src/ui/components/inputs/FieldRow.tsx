import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

interface FieldRowProps {
  label: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A label column followed by its controls. */
export function FieldRow({ label, disabled, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        weight="regular"
        color={disabled ? 'textMuted' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { minWidth: 68, maxWidth: '35%' },
});
