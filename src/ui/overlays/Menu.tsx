import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { computeMenuPosition, type MenuAnchor } from './menuPosition';
import { type MenuItem, type MenuSection, MenuSectionRows } from './MenuSectionRows';
import { ModalLayer } from './ModalLayer';

const MENU_WIDTH = 256;
const WINDOW_MARGIN = SPACING.md;

export interface MenuRequest {
  anchor: MenuAnchor | null;
  sections: readonly MenuSection[];
}

export function Menu({ request, onClose }: { request: MenuRequest; onClose: () => void }) {
  const styles = useStyles();
  const { insets, fontScale, ...window } = useLayout();
  const bottomInset = Math.max(insets.bottom, useKeyboardHeight());
  const [height, setHeight] = useState(0);

  const area = {
    x: insets.left + WINDOW_MARGIN,
    y: insets.top + WINDOW_MARGIN,
    width: window.width - insets.left - insets.right - 2 * WINDOW_MARGIN,
    height: window.height - insets.top - bottomInset - 2 * WINDOW_MARGIN,
  };
  const width = Math.min(MENU_WIDTH * fontScale, area.width);
  const { x, y } = computeMenuPosition(request.anchor, { width, height }, area);

  function selectItem(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <ModalLayer onDismiss={onClose} onBackdropPress={onClose}>
      <View
        role="menu"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.menu, { left: x, top: y, width, maxHeight: area.height }]}
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps="always" style={styles.scrollView}>
          <View style={styles.rows}>
            {request.sections.map((section, index) => (
              <MenuSectionRows key={index} section={section} onSelect={selectItem} />
            ))}
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    ...ELEVATION.high,
    position: 'absolute',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollView: { borderRadius: RADIUS.card },
  // Every row has a top border; the margin hides the first one.
  rows: { marginTop: -1 },
}));
