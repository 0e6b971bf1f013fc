import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import { type EditorSession } from '../../editor/session/EditorSession';
import { useBackHandler } from '../../ui/hooks/useBackHandler';
import { useKeyboardHeight } from '../../ui/hooks/useKeyboardHeight';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { useLayout } from '../../ui/theme/useLayout';
import { CanvasHint } from './bars/CanvasHint';
import { ContextBar } from './bars/ContextBar';
import { QuickActions } from './bars/QuickActions';
import { ToolBar } from './bars/ToolBar';
import { TopBar } from './bars/TopBar';
import { EditorCanvas } from './canvas/EditorCanvas';
import { PageStrip } from './pages/PageStrip';
import { PanelDock } from './panels/PanelDock';
import { PanelSheet } from './panels/PanelSheet';
import { useDockState } from './panels/useDockState';
import { SaveButton } from './saving/SaveButton';
import { SaveErrorNotice } from './saving/SaveErrorNotice';
import { SavingDialogs } from './saving/SavingDialogs';
import { useContextMenu } from './selection/useContextMenu';

const QUICK_ACTIONS = <QuickActions />;

export const EditorLayout = observer(function EditorLayout({
  session,
}: {
  session: EditorSession;
}) {
  const { panels, selection, tools } = session.editor;
  const styles = useStyles();
  const { isTablet, isShort, insets } = useLayout();
  const showContextMenu = useContextMenu();
  const dock = useDockState();
  const keyboardHeight = useKeyboardHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [bottomBarsHeight, setBottomBarsHeight] = useState(0);
  const coveredHeight = Math.max(0, (isTablet ? keyboardHeight : sheetHeight) - bottomBarsHeight);
  // A tool's action bar can hold a number field, which must stay above the keyboard.
  const hasActionBar = !isTablet && sheetHeight === 0 && tools.activeToolId !== 'select';

  // A phone in landscape has width to spare, and the page needs the height.
  const hasToolsAtTop = isTablet && isShort;

  const isInMode = tools.activeToolId !== 'select' || selection.isMultiSelecting;
  useBackHandler(isInMode && panels.openPanelId === null, () => {
    selection.setMultiSelecting(false);
    tools.activateTool('select');
  });

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <TopBar
          session={session}
          onLayersPress={isTablet ? dock.toggleLayers : () => panels.togglePanel('layers')}
          toolBar={hasToolsAtTop && <ToolBar />}
        />
        <View style={styles.workspace}>
          <View style={styles.column}>
            <View style={styles.column}>
              <EditorCanvas
                coveredHeight={coveredHeight}
                onLongPress={showContextMenu}
                quickActions={QUICK_ACTIONS}
              />
              <CanvasHint />
              {coveredHeight === 0 && <SaveButton session={session} />}
            </View>
            <SaveErrorNotice session={session} />
          </View>
          {isTablet && <PanelDock dock={dock} coveredHeight={coveredHeight} />}
        </View>
        <View
          aria-hidden={sheetHeight > 0}
          onLayout={(event) => setBottomBarsHeight(event.nativeEvent.layout.height)}
          style={{ paddingBottom: Math.max(insets.bottom, hasActionBar ? keyboardHeight : 0) }}
        >
          {panels.isPageStripOpen && <PageStrip />}
          {!isTablet && <ContextBar />}
          {!hasToolsAtTop && (
            <View style={styles.toolRow}>
              <ToolBar />
            </View>
          )}
        </View>
      </View>
      {!isTablet && <PanelSheet onCoveredHeightChange={setSheetHeight} />}
      <SavingDialogs session={session} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  column: { flex: 1 },
  toolRow: { borderTopWidth: 1, borderTopColor: colors.border },
  workspace: { flex: 1, flexDirection: 'row' },
}));
