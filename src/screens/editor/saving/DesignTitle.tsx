import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import { type EditorSession } from '../../../editor/session/EditorSession';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { promptDesignName } from '../../../ui/overlays/promptDesignName';
import { useDialog } from '../../../ui/overlays/useDialog';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';

const AVERAGE_CHARACTER_WIDTH = 9;
/** Two lines of the name at this scale fill the bar. */
const MAX_NAME_FONT_SCALE = 1.3;

/** The design's name, with a dot while changes will not be saved unless the user acts. */
export const DesignTitle = observer(function DesignTitle({ session }: { session: EditorSession }) {
  const styles = useStyles();
  const dialog = useDialog();
  const { settings } = useApp();
  const { saver, editor } = session;
  const { name } = editor.document.design;
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(Infinity);
  const fitsOneLine = name.length * AVERAGE_CHARACTER_WIDTH * fontScale <= width;
  const isAutoSaveWorking = settings.value.autoSave && !saver.error;
  const hasDot = !isAutoSaveWorking && saver.hasUnsavedChanges;

  async function renameDesign() {
    const newName = await promptDesignName(dialog, name);
    if (newName !== null) editor.document.renameDesign(newName);
  }

  return (
    <Touchable
      label={hasDot ? `Rename ${name}, unsaved changes` : `Rename ${name}`}
      onPress={renameDesign}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.title}
    >
      <Text
        variant={fitsOneLine ? 'body' : 'footnote'}
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={fitsOneLine ? MAX_FONT_SCALE : MAX_NAME_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
  },
  name: { flexShrink: 1 },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
