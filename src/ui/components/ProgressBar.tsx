import { View } from 'react-native';

import { clampNumber } from '../../geometry/scalar';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
