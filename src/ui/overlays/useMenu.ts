import { type GestureResponderEvent } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { type MenuAnchor } from './menuPosition';
import { useOverlayStore } from './OverlayContext';
import { type OverlayStore } from './OverlayStore';

export function useMenu(): Pick<OverlayStore, 'showMenu'> {
  return useOverlayStore();
}

/**
 * Returns a touch-target-sized anchor around a press. A press from a screen reader or a keyboard
 * has no position and returns null, which centers the menu.
 */
export function getPressAnchor(event?: GestureResponderEvent): MenuAnchor | null {
  if (!event?.nativeEvent.pageY) return null;
  return {
    x: event.nativeEvent.pageX - TOUCH_TARGET_SIZE / 2,
    y: event.nativeEvent.pageY - TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  };
}
