import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';

/** Lays out a few tiles in equal columns, with one column fewer when system text is large. */
export function TileGrid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const { hasLargeText } = useLayout();
  const fittedCount = hasLargeText ? Math.max(1, columnCount - 1) : columnCount;
  // Rounding down keeps a row from exceeding 100% and wrapping early.
  const width = `${Math.floor(10_000 / fittedCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
