import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../ui/components/Chip';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/tokens';
import { usePropertyEntries } from '../properties/usePropertyEntries';
import { TOOL_CONTROLS } from './toolControls';

/** The row above the tool bar on phones: the active tool's actions, or the selection's chips. */
export const ContextBar = observer(function ContextBar() {
  const { selection, tools } = useEditor();
  const styles = useStyles();
  const entries = usePropertyEntries();
  const ActionBar = TOOL_CONTROLS[tools.activeToolId]?.ActionBar;

  if (ActionBar) {
    return (
      <View style={[styles.bar, styles.actionBar]}>
        <ActionBar />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {/* The key scrolls the row back to its start for each selection. */}
      <ChipRow key={selection.nodeIds.length > 1 ? 'several' : selection.nodeIds[0]}>
        {entries.map(({ label, icon, preview, isChipLabelHidden, onPress }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            leading={preview}
            isLabelHidden={isChipLabelHidden}
            onPress={onPress}
          />
        ))}
      </ChipRow>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    justifyContent: 'center',
    minHeight: 53,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actionBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
