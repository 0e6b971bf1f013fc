import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/tokens';

const LARGE_FONT_SCALE = 1.3;

/** Lays out a few tiles in equal columns, with one column fewer when system text is large. */
export function TileGrid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const fittedCount = fontScale > LARGE_FONT_SCALE ? Math.max(1, columnCount - 1) : columnCount;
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
