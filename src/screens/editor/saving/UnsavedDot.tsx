import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { type EditorSession } from '../../../editor/session/EditorSession';
import { useApp } from '../../../ui/contexts/AppContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

/** Marks changes that will not be saved unless the user acts. */
export const UnsavedDot = observer(function UnsavedDot({ session }: { session: EditorSession }) {
  const styles = useStyles();
  const { settings } = useApp();
  const { saver } = session;
  const isAutoSaveWorking = settings.value.autoSave && !saver.error;
  if (isAutoSaveWorking || !saver.hasUnsavedChanges) return null;
  return <View accessible role="img" aria-label="Unsaved changes" style={styles.dot} />;
});

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
