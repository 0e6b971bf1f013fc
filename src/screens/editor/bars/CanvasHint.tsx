import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useCanvasHint } from './useCanvasHint';

/** Clears the rulers. */
const CANVAS_INSET = 26;

export const CanvasHint = observer(function CanvasHint() {
  const styles = useStyles();
  const hint = useCanvasHint();
  if (!hint) return null;
  const { message, action } = hint;
  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        <View style={styles.message}>
          <Text variant="caption" weight="medium" aria-live="polite">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="caption" weight="semibold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: CANVAS_INSET,
    left: CANVAS_INSET,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    ...ELEVATION.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'box-none',
  },
  // On Android the canvas would take the touches in a `hitSlop`.
  action: { padding: 14, margin: -14 },
  message: { flexShrink: 1, pointerEvents: 'none' },
}));
