import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';

export function InfoNote({ children }: { children: string }) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon icon={Info} size={16} color="textMuted" />
      </View>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
