import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';

interface ToolAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** One action of the active tool, beside the Done button that leaves the tool. */
export function ToolButtons({ action }: { action: ToolAction }) {
  const { tools } = useEditor();
  return (
    <View style={styles.row}>
      <Button {...action} variant="secondary" size="compact" style={styles.button} />
      <Button
        label="Done"
        size="compact"
        onPress={() => tools.activateTool('select')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
