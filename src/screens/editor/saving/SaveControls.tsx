import Check from 'lucide-react-native/icons/check';
import Save from 'lucide-react-native/icons/save';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { RULER_THICKNESS_SCREEN_PX } from '../../../editor/camera/framing';
import { type EditorSession } from '../../../editor/session/EditorSession';
import { Icon } from '../../../ui/components/Icon';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { useToast } from '../../../ui/overlays/useToast';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { describeSaveError } from './describeSaveError';

const PILL_HEIGHT = 32;

/**
 * Floats over the canvas: the Save button with auto save off, and the notice of a failed save. That
 * is not a dialog, because an auto save can fail in the middle of a drag or of typing.
 */
export const SaveControls = observer(function SaveControls({
  session,
}: {
  session: EditorSession;
}) {
  const styles = useStyles();
  const { settings } = useApp();
  const { saver } = session;
  const toast = useToast();

  // A repeated failure leaves the notice unchanged, so the toast shows that the retry ran.
  async function retrySave() {
    const isSaved = await saver.saveChanges();
    toast.showToast({ message: isSaved ? 'Changes saved' : "Still can't save" });
  }

  return (
    <>
      {!settings.value.autoSave && (
        <SaveButton isSaved={!saver.hasUnsavedChanges} onPress={() => saver.saveChanges()} />
      )}
      {saver.error && saver.hasUnsavedChanges && (
        <View style={styles.noticeRow}>
          <View style={styles.notice}>
            <Notice
              tone="error"
              title={describeSaveError(saver.error).title}
              message="Changes aren't saved."
              action={{ label: 'Try again', onPress: retrySave }}
            />
          </View>
        </View>
      )}
    </>
  );
});

function SaveButton({ isSaved, onPress }: { isSaved: boolean; onPress: () => void }) {
  const styles = useStyles();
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
    <Touchable label="Save" onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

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
  noticeRow: {
    position: 'absolute',
    top: RULER_THICKNESS_SCREEN_PX + SPACING.sm,
    left: RULER_THICKNESS_SCREEN_PX + SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: { ...ELEVATION.medium, width: '100%', maxWidth: 520, borderRadius: RADIUS.control },
}));
