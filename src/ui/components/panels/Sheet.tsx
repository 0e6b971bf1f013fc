import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ELEVATION, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { type ChoiceProps } from '../option';
import { Tabs } from '../Tabs';
import { PanelScrollView } from './PanelScrollView';
import { SHEET_HEADER_HEIGHT, SheetHeader, SheetHeaderContext } from './SheetHeader';

/** Keeps the header and one field visible above a landscape keyboard. */
const MIN_SHEET_HEIGHT = 124;
/** Also keeps one row of search results visible, where the window has room for it. */
const MIN_LIST_SHEET_HEIGHT = 204;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetProps<Tab> {
  title: string;
  /** Shown instead of the title. */
  tabs?: ChoiceProps<Tab>;
  headerActions?: ReactNode;
  onClose: () => void;
  /** Receives the height that the sheet and the keyboard cover, and 0 when the sheet unmounts. */
  onCoveredHeightChange?: (height: number) => void;
  /** False gives `children` the full height and no padding, for a list that scrolls itself. */
  scrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Only its header drags it, and it moves with the
 * keyboard as a whole, so its content needs no sheet-specific list or text input.
 */
export function Sheet<Tab>({
  title,
  tabs,
  headerActions,
  onClose,
  onCoveredHeightChange,
  scrollable = true,
  children,
}: SheetProps<Tab>) {
  const { height: windowHeight, insets } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const [contentHeight, setContentHeight] = useState(Infinity);

  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom;
  const uncoveredHeight = windowHeight - keyboardHeight;
  const minListHeight = scrollable
    ? 0
    : Math.min(MIN_LIST_SHEET_HEIGHT, uncoveredHeight - insets.top);
  const maxHeight = Math.max(MIN_SHEET_HEIGHT, minListHeight, uncoveredHeight / 2);
  const fittedHeight = Math.ceil(SHEET_HEADER_HEIGHT + contentHeight);
  const height = scrollable ? Math.min(fittedHeight, maxHeight) : maxHeight;
  const snapPoints = useMemo(() => [height], [height]);

  const closeSheet = useStableCallback(() => {
    Keyboard.dismiss();
    onClose();
  });
  useBackHandler(true, closeSheet);
  useCoveredHeightReport(height + keyboardHeight, onCoveredHeightChange);

  return (
    <SheetHeaderContext
      value={{
        title,
        tabs: tabs && <Tabs {...tabs} />,
        actions: headerActions,
        onDone: closeSheet,
      }}
    >
      <KeyboardStickyView
        testID="keyboard-sticky"
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={snapPoints}
          animationConfigs={ANIMATION_CONFIG}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          onClose={closeSheet}
        >
          <View
            style={{
              height: height - SHEET_HEADER_HEIGHT,
              paddingBottom: scrollable ? 0 : bottomInset,
              marginLeft: insets.left,
              marginRight: insets.right,
            }}
          >
            {scrollable ? (
              // The key scrolls each tab or panel back to its top.
              <PanelScrollView
                key={title}
                topInset={SPACING.xs}
                bottomInset={bottomInset}
                onContentHeightChange={setContentHeight}
              >
                {children}
              </PanelScrollView>
            ) : (
              children
            )}
          </View>
        </BottomSheet>
      </KeyboardStickyView>
    </SheetHeaderContext>
  );
}

function useCoveredHeightReport(coveredHeight: number, onChange?: (height: number) => void): void {
  const reportHeight = useStableCallback((height: number) => {
    onChange?.(height);
  });
  useEffect(() => reportHeight(coveredHeight), [coveredHeight, reportHeight]);
  useEffect(() => () => reportHeight(0), [reportHeight]);
}

/** Replaces the library's background, which a screen reader announces as an adjustable control. */
function SheetBackground() {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    ...ELEVATION.high,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
