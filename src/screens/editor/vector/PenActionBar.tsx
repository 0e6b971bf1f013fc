import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';

export const PenActionBar = observer(function PenActionBar() {
  const { tools } = useEditor();
  const pen = tools.getTool('pen');
  return (
    <View style={styles.row}>
      <Button
        label="Close shape"
        variant="secondary"
        size="compact"
        disabled={!pen.canClosePath}
        onPress={() => pen.closePath()}
        style={styles.button}
      />
      <Button
        label="Done"
        size="compact"
        onPress={() => tools.activateTool('select')}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
