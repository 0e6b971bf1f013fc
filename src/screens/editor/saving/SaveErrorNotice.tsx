import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { type EditorSession } from '../../../editor/session/EditorSession';
import { Notice } from '../../../ui/components/Notice';
import { useToast } from '../../../ui/overlays/useToast';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/tokens';
import { describeSaveError } from './describeSaveError';

/**
 * Lies beneath the canvas, where it hides no control, and moves to the top while a sheet covers that
 * area. It is not a dialog, because an auto save can fail in the middle of a drag or of typing.
 */
export const SaveErrorNotice = observer(function SaveErrorNotice({
  session: { saver, editor },
}: {
  session: EditorSession;
}) {
  const styles = useStyles();
  const toast = useToast();
  if (!saver.error || !saver.hasUnsavedChanges) return null;

  // A repeated failure leaves the notice unchanged, so the toast shows that the retry ran.
  async function retrySave() {
    const isSaved = await saver.saveChanges();
    toast.showToast({ message: isSaved ? 'Changes saved' : "Still can't save" });
  }

  return (
    <View style={[styles.bar, editor.viewport.isCovered && styles.atTop]}>
      <Notice
        tone="error"
        title={describeSaveError(saver.error).title}
        message="Changes aren't saved."
        action={{ label: 'Try again', onPress: retrySave }}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { padding: SPACING.sm, backgroundColor: colors.surface },
  atTop: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
