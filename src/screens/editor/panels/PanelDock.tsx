import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { PanelScrollView } from '../../../ui/components/panels/PanelScrollView';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/tokens';
import { PropertyList } from '../properties/PropertyList';
import { DockedPanel } from './DockedPanel';
import { DockSection } from './DockSection';
import { PANEL_DEFINITIONS } from './panelDefinitions';
import { type DockState } from './useDockState';
import { useOpenPanel } from './useOpenPanel';

const DOCK_WIDTH = 336;

interface PanelDockProps {
  dock: DockState;
  /** How much of the dock's bottom the keyboard covers. */
  coveredHeight: number;
}

/** The properties and layers beside the canvas. With both folded it narrows to two buttons. */
export const PanelDock = observer(function PanelDock({ dock, coveredHeight }: PanelDockProps) {
  const { selection } = useEditor();
  const styles = useStyles();
  const openPanel = useOpenPanel();
  const panel = openPanel?.id === 'layers' ? null : openPanel;
  const layers = PANEL_DEFINITIONS.layers;

  if (!dock.isPropertiesExpanded && !dock.isLayersExpanded) {
    return (
      <View style={[styles.dock, styles.rail]}>
        <IconButton
          label="Unfold Properties"
          icon={SlidersHorizontal}
          onPress={dock.toggleProperties}
        />
        <IconButton label="Unfold Layers" icon={Layers} onPress={dock.toggleLayers} />
      </View>
    );
  }
  return (
    <View style={[styles.dock, { width: DOCK_WIDTH, paddingBottom: coveredHeight }]}>
      {panel ? (
        <DockedPanel panel={panel} />
      ) : (
        <DockSection
          title="Properties"
          flex={1.5}
          isExpanded={dock.isPropertiesExpanded}
          onToggle={dock.toggleProperties}
        >
          {/* The key scrolls the list back to its top for each selection. */}
          <PanelScrollView key={selection.nodeIds[0]}>
            <PropertyList />
          </PanelScrollView>
        </DockSection>
      )}
      {(dock.canExpandBoth || dock.isLayersExpanded) && (
        <>
          <View style={styles.divider} />
          <DockSection
            title={layers.title}
            isExpanded={dock.isLayersExpanded}
            onToggle={dock.toggleLayers}
            headerActions={layers.HeaderActions && <layers.HeaderActions />}
          >
            <layers.Content />
          </DockSection>
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  dock: { borderLeftWidth: 1, borderLeftColor: colors.border },
  rail: { padding: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
