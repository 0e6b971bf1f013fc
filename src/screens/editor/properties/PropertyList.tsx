import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { TOOL_CONTROLS } from '../bars/toolControls';
import { usePropertyEntries } from './usePropertyEntries';

/** What the dock shows while no panel is open. */
export const PropertyList = observer(function PropertyList() {
  const { tools } = useEditor();
  const entries = usePropertyEntries();
  const ActionBar = TOOL_CONTROLS[tools.activeToolId]?.ActionBar;
  return (
    <>
      {ActionBar && <ActionBar />}
      <View>
        {entries.map(({ label, icon, preview, value, onPress }) => (
          <ListRow
            key={label}
            label={label}
            trailing={icon ? <Icon icon={icon} size={18} color="textMuted" /> : preview}
            value={value}
            onPress={onPress}
          />
        ))}
      </View>
    </>
  );
});
