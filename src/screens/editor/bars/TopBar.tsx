import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { canUndoEdit, redoEdit, undoEdit } from '../../../editor/actions/history';
import { type EditorSession } from '../../../editor/session/EditorSession';
import { IconButton } from '../../../ui/components/IconButton';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/tokens';
import { DesignTitle } from '../saving/DesignTitle';

interface TopBarProps {
  session: EditorSession;
  onLayersPress: () => void;
  /** Shown after the title. */
  toolBar: ReactNode;
}

export const TopBar = observer(function TopBar({ session, onLayersPress, toolBar }: TopBarProps) {
  const { document, panels, selection } = session.editor;
  const styles = useStyles();
  const { designId } = session;

  function openScreen(href: Parameters<typeof router.navigate>[0]) {
    panels.closePanel();
    router.navigate(href);
  }

  return (
    <View role="toolbar" style={styles.bar}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => router.dismissTo('/')} />
      <DesignTitle session={session} />
      {toolBar && <View style={styles.toolBar}>{toolBar}</View>}
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={!canUndoEdit(session.editor)}
        onPress={() => undoEdit(session.editor)}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        disabled={!document.canRedo}
        onPress={() => redoEdit(session.editor)}
      />
      <IconButton label="Layers" icon={Layers} onPress={onLayersPress} />
      <IconButton label="Settings" icon={Settings} onPress={() => openScreen('/settings')} />
      <IconButton
        label="Export"
        icon={Share}
        variant="accent"
        onPress={() =>
          openScreen({
            pathname: '/export/[designId]',
            params: { designId, pageId: selection.pageId },
          })
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  toolBar: { width: '54%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
