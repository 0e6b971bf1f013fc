import { observer } from 'mobx-react-lite';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { useToolBarItems, type ToolBarItem } from './useToolBarItems';

/** Nine tools fit on a phone that is 390 pt wide. `hitSlop` makes up the touch target. */
const MIN_TOOL_WIDTH = 42;
const MAX_TOOL_WIDTH = 68;

export const ToolBar = observer(function ToolBar() {
  const { panels, tools } = useEditor();
  const styles = useStyles();
  const { fontScale } = useLayout();
  // Larger labels widen their tools, and need space between them.
  const scaledStyle = {
    maxWidth: MAX_TOOL_WIDTH * fontScale,
    paddingHorizontal: SPACING.sm * (fontScale - 1),
  };
  const items = useToolBarItems();
  const activeItem =
    items.find((item) => 'panelId' in item && item.panelId === panels.openPanelId) ??
    items.find((item) => 'toolId' in item && item.toolId === tools.activeToolId);

  function activateItem(item: ToolBarItem) {
    if ('panelId' in item) {
      tools.activateTool('select');
      panels.togglePanel(item.panelId);
      return;
    }
    panels.closePanel();
    if (item.activateTool) item.activateTool();
    else tools.activateTool(item.toolId);
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {items.map((item) => {
        const isActive = item === activeItem;
        return (
          <Touchable
            key={item.label}
            label={item.label}
            selected={isActive}
            hitSlop={1}
            onPress={() => activateItem(item)}
            style={[styles.tool, scaledStyle]}
          >
            <View style={[styles.iconFrame, isActive && styles.activeIconFrame]}>
              <Icon icon={item.icon} color={isActive ? 'accent' : 'text'} />
            </View>
            <Text variant="toolLabel" color={isActive ? 'accent' : 'textMuted'} numberOfLines={1}>
              {item.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    minWidth: MIN_TOOL_WIDTH,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 32,
    borderRadius: RADIUS.control,
  },
  activeIconFrame: { backgroundColor: colors.accentMuted },
}));
