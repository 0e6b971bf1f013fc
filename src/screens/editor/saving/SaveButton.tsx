import Check from 'lucide-react-native/icons/check';
import Save from 'lucide-react-native/icons/save';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { RULER_THICKNESS_SCREEN_PX } from '../../../editor/camera/framing';
import { type EditorSession } from '../../../editor/session/EditorSession';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

const PILL_HEIGHT = 32;

/** Floats over the canvas while auto save is off. */
export const SaveButton = observer(function SaveButton({ session }: { session: EditorSession }) {
  const styles = useStyles();
  const { settings } = useApp();
  if (settings.value.autoSave) return null;

  const isSaved = !session.saver.hasUnsavedChanges;
  const color = isSaved ? 'text' : 'onAccent';
  const pill = (
    <View style={[styles.pill, !isSaved && styles.unsavedPill]}>
      <Icon icon={isSaved ? Check : Save} size={14} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {isSaved ? 'Saved' : 'Save'}
      </Text>
    </View>
  );
  if (isSaved) return <View style={[styles.target, styles.status]}>{pill}</View>;
  return (
    <Touchable label="Save" onPress={() => session.saver.saveChanges()} style={styles.target}>
      {pill}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    left: RULER_THICKNESS_SCREEN_PX + SPACING.md,
    bottom: SPACING.md - (TOUCH_TARGET_SIZE - PILL_HEIGHT) / 2,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  status: { pointerEvents: 'none' },
  pill: {
    ...ELEVATION.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  unsavedPill: { backgroundColor: colors.accent },
}));
