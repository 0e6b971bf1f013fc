import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../ui/theme/ThemeContext';

/** Tasks that end with a close button. The other screens slide in from the side. */
const TASK_ROUTE_PATTERN = /^(new|export|trace|merge)\b/;

function getSlideAnimation(routeName: string) {
  return TASK_ROUTE_PATTERN.test(routeName) ? 'slide_from_bottom' : 'default';
}

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  const { background } = useTheme().colors;

  // The window's own background shows during a rotation and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: background },
        animation: isMotionReduced ? 'fade' : getSlideAnimation(route.name),
        // The iOS back swipe would take a guide drag from the left ruler.
        gestureEnabled: !route.name.startsWith('editor'),
        // From iOS 26 the back swipe starts anywhere by default, which competes with sliders.
        fullScreenGestureEnabled: false,
      })}
    />
  );
}
