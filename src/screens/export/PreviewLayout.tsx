import { type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';

const OPTIONS_COLUMN_WIDTH = 420;
const PREVIEW_HEIGHT_RATIOS = { small: 0.34, large: 0.52 };

interface PreviewLayoutProps {
  renderPreview: (style: StyleProp<ViewStyle>) => ReactNode;
  /** Keeps a preview that is above the options from scrolling with them. */
  isPreviewPinned?: boolean;
  /** The row of buttons at the bottom. */
  actions: ReactNode;
  children: ReactNode;
}

/** A preview with scrolling options below it or, in landscape, beside it. */
export function PreviewLayout({
  renderPreview,
  isPreviewPinned,
  actions,
  children,
}: PreviewLayoutProps) {
  const styles = useStyles();
  const { width, height, isTablet, insets } = useLayout();
  const isSideBySide = width > height;
  const bottomSpacing = Math.max(insets.bottom, SPACING.md);
  const previewHeight =
    height * PREVIEW_HEIGHT_RATIOS[isTablet && !isPreviewPinned ? 'large' : 'small'];
  const topPreview = !isSideBySide && renderPreview({ height: previewHeight });

  return (
    <View style={styles.columns}>
      {isSideBySide && renderPreview([styles.sidePreview, { marginBottom: bottomSpacing }])}
      <View style={isSideBySide ? styles.sideColumn : styles.fullColumn}>
        {isPreviewPinned && topPreview && (
          <View style={[styles.readable, styles.pinnedPreview]}>{topPreview}</View>
        )}
        <KeyboardAwareScrollView
          testID="keyboard-aware"
          bottomOffset={SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.readable, styles.options]}
        >
          {!isPreviewPinned && topPreview}
          {children}
        </KeyboardAwareScrollView>
        <View style={[!isSideBySide && styles.footer, { paddingBottom: bottomSpacing }]}>
          <View style={[styles.readable, styles.actions]}>{actions}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fullColumn: { flex: 1 },
  sideColumn: { width: OPTIONS_COLUMN_WIDTH, maxWidth: '60%' },
  sidePreview: { flex: 1, marginLeft: SPACING.lg },
  pinnedPreview: { paddingBottom: SPACING.md },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  options: { gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md },
}));
