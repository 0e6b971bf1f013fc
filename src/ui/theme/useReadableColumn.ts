import { type ViewStyle } from 'react-native';

import { READABLE_WIDTH, SPACING } from './tokens';
import { useLayout } from './useLayout';

/** Returns the content style of a scrolling form: centered, with margins, clear of the home bar. */
export function useReadableColumn(): ViewStyle {
  const { insets } = useLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: insets.bottom + SPACING.xl,
  };
}
