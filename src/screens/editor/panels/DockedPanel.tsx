import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { PanelScrollView } from '../../../ui/components/panels/PanelScrollView';
import { Tabs } from '../../../ui/components/Tabs';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useBackHandler } from '../../../ui/hooks/useBackHandler';
import { DockHeader } from './DockSection';
import { type OpenPanel } from './useOpenPanel';

export function DockedPanel({ panel }: { panel: OpenPanel }) {
  const { panels } = useEditor();
  const closePanel = () => panels.closePanel();
  useBackHandler(true, closePanel);
  return (
    <View style={styles.panel}>
      <DockHeader title={panel.title} tabs={panel.tabs && <Tabs {...panel.tabs} />}>
        {panel.headerActions}
        <IconButton label="Done" icon={Check} variant="muted" onPress={closePanel} />
      </DockHeader>
      <View style={styles.content}>
        {panel.isVirtualized ? (
          panel.content
        ) : (
          <PanelScrollView key={panel.id}>{panel.content}</PanelScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 2 },
  content: { flex: 1 },
});
