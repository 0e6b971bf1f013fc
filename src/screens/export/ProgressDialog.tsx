import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { type ExportProgress } from '../../export/job/runExportJob';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { ModalLayer } from '../../ui/overlays/ModalLayer';
import { useAnnouncement } from '../../ui/overlays/useAnnouncement';
import { useTheme } from '../../ui/theme/ThemeContext';
import { ELEVATION, RADIUS, SPACING } from '../../ui/theme/tokens';

const TITLE = 'Exporting…';

interface ProgressDialogProps {
  progress: ExportProgress;
  onCancel: () => void;
}

export function ProgressDialog({
  progress: { completedCount, totalCount },
  onCancel,
}: ProgressDialogProps) {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <ModalLayer isDimmed onDismiss={onCancel} onBackdropPress={Keyboard.dismiss}>
      <View role="dialog" style={styles.area}>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <View style={styles.labels}>
              <Text role="heading" variant="subtitle">
                {TITLE}
              </Text>
              <Text color="textMuted" tabular>
                {totalCount > 1
                  ? `${completedCount} of ${totalCount} done`
                  : 'This can take a moment.'}
              </Text>
            </View>
            <ActivityIndicator size="large" color={colors.accent} />
          </View>
          {totalCount > 1 && (
            <ProgressBar label="Export progress" progress={completedCount / totalCount} />
          )}
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </Card>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: {
    ...ELEVATION.high,
    width: '100%',
    maxWidth: 380,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1, gap: SPACING.xs },
});
