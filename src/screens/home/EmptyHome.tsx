import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { useLayout } from '../../ui/theme/useLayout';
import { TemplateFan } from './TemplateFan';

export function EmptyHome({ onOpenFile }: { onOpenFile: () => void }) {
  const { width, height, isShort, insets } = useLayout();
  const fanHeight = isShort
    ? Math.min(height / 2, width / 4)
    : Math.min(height * 0.28, width * 0.6);
  const fan = <TemplateFan height={fanHeight} />;

  return (
    <View style={[styles.row, { paddingBottom: insets.bottom }]}>
      {isShort && <View style={styles.column}>{fan}</View>}
      <View style={styles.column}>
        <EmptyState
          illustration={!isShort && fan}
          title="No designs yet"
          message="Start from a template or a blank page. Everything stays on this device."
        >
          <Button label="New" icon={Plus} onPress={() => router.navigate('/new')} />
          <Button label="Open file" variant="ghost" onPress={onOpenFile} />
        </EmptyState>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
