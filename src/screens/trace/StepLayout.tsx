import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createBounds, expandBounds, fitSize, type Bounds, type Size } from '../../geometry/bounds';
import { Button } from '../../ui/components/Button';
import { useKeyboardHeight } from '../../ui/hooks/useKeyboardHeight';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';

const SIDEBAR_WIDTH = 328;

interface StepAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepLayoutProps {
  imageSize: Size;
  /** Receives the rectangle in which the image fits the workspace. */
  renderWorkspace: (imageRect: Bounds) => ReactNode;
  secondaryAction: StepAction;
  primaryAction: StepAction;
  children: ReactNode;
}

/** A workspace that shows an image, with controls below it or, in landscape, beside it. */
export function StepLayout({
  imageSize,
  renderWorkspace,
  secondaryAction,
  primaryAction,
  children,
}: StepLayoutProps) {
  const styles = useStyles();
  const { width, height, insets } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const [workspaceSize, setWorkspaceSize] = useState<Size>({ width: 0, height: 0 });
  const contentRect = expandBounds(createBounds(workspaceSize), -SPACING.lg);
  const hasContentArea = contentRect.width > 0 && contentRect.height > 0;
  const isLandscape = width > height;
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.sm;

  return (
    <View style={[styles.layout, isLandscape && styles.landscape, { paddingBottom }]}>
      <View
        testID="trace-workspace"
        onLayout={(event) => setWorkspaceSize(event.nativeEvent.layout)}
        style={styles.workspace}
      >
        {hasContentArea && renderWorkspace(fitSize(imageSize, contentRect, 'contain'))}
      </View>
      <View style={[styles.controls, isLandscape && styles.sidebar]}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {keyboardHeight === 0 && (
          <View style={styles.actions}>
            <Button {...secondaryAction} variant="secondary" style={styles.action} />
            <Button {...primaryAction} style={styles.action} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  landscape: { flexDirection: 'row' },
  workspace: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.workspace,
  },
  controls: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: READABLE_WIDTH,
  },
  sidebar: { alignSelf: 'stretch', width: SIDEBAR_WIDTH },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
}));
