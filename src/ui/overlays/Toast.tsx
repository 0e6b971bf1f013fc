import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ELEVATION, MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 3500;
/** Clears the top bar. At the bottom, a toast would cover a sheet, the tools or the main button. */
const TOP_OFFSET = 60;

export interface ToastRequest {
  message: string;
  icon?: IconComponent;
}

export function Toast({ request, onClose }: { request: ToastRequest; onClose: () => void }) {
  const { message, icon } = request;
  const styles = useStyles();
  const { insets } = useLayout();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onClose, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  return (
    <View style={[styles.area, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View entering={FadeInUp.duration(MOTION_DURATION_MS)} style={styles.toast}>
        {icon && <Icon icon={icon} size={20} color="background" />}
        <Text role="alert" variant="label" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...ELEVATION.high,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
}));
