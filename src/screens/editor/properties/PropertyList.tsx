import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/components/Chip';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';
import { TOOL_CONTROLS } from '../bars/toolControls';
import { OpacityPanel } from '../paint/OpacityPanel';
import { type PropertyEntry } from './propertyEntry';
import { usePropertyEntries } from './usePropertyEntries';

/** What the dock shows while no panel is open. A leading action, such as Group, stays on top. */
export const PropertyList = observer(function PropertyList() {
  const { selection, tools } = useEditor();
  const entries = usePropertyEntries();
  const properties = entries.filter(({ panelId }) => panelId);
  const ActionBar = TOOL_CONTROLS[tools.activeToolId]?.ActionBar;
  return (
    <>
      {ActionBar ? <ActionBar /> : <ActionChips entries={entries.slice(0, 1)} />}
      <View>
        {properties.map(({ label, panelId, icon, preview, value, onPress }) =>
          panelId === 'opacity' ? (
            // The key discards a half-typed number when the selection changes.
            <OpacityPanel key={selection.nodeIds.join()} />
          ) : (
            <ListRow
              key={label}
              label={label}
              trailing={icon ? <Icon icon={icon} size={18} color="textMuted" /> : preview}
              value={value}
              onPress={onPress}
            />
          ),
        )}
      </View>
      {!ActionBar && <ActionChips entries={entries.slice(1)} />}
    </>
  );
});

function ActionChips({ entries }: { entries: readonly PropertyEntry[] }) {
  const actions = entries.filter(({ panelId }) => !panelId);
  if (actions.length === 0) return null;
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, onPress }) => (
        <Chip key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
