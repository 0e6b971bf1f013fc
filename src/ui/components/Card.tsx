import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardProps {
  children: ReactNode;
  padded?: boolean;
  /** Treats each child as a row, with side padding and a line between rows. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, padded, divided, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]}>
      {divided ? (
        <View style={styles.rows}>
          {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.md, padding: SPACING.md },
  // Every row has a top border; the margin hides the first one.
  rows: { marginTop: -1, marginLeft: SPACING.lg },
  row: {
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
