import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { Spinner } from '../components/Spinner';
import { FIXED_COLORS } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

/** Covers its parent and blocks touches during a task that cannot be cancelled. */
export function BusyOverlay({ label }: { label: string }) {
  useAnnouncement(label);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card>
        <Spinner label={label} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.scrim },
});
