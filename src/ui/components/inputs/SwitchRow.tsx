import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { ELEVATION, FIXED_COLORS, MOTION_DURATION_MS, RADIUS } from '../../theme/tokens';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled row that toggles wherever it is pressed. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow label={label} description={description} trailing={<SwitchTrack isOn={value} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    ...ELEVATION.low,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.thumb,
  },
}));
