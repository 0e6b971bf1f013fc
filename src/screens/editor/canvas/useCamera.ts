import { reaction } from 'mobx';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { startAutoFraming } from '../../../editor/camera/autoFraming';
import { type Camera } from '../../../editor/camera/camera';
import { type Editor } from '../../../editor/editor';
import { MOTION_DURATION_MS } from '../../../ui/theme/tokens';

// Reanimated skips a timing animation when the system asks for reduced motion.
const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Returns the live camera. Gestures write it directly, and it animates to each requested camera. */
export function useCamera(editor: Editor): SharedValue<Camera> {
  const camera = useSharedValue(editor.viewport.camera);
  useEffect(() => {
    let isFirstRequest = true;
    const stopFollowing = reaction(
      () => editor.viewport.requestedCamera,
      (requestedCamera) => {
        if (!requestedCamera) return;
        camera.set(isFirstRequest ? requestedCamera : withTiming(requestedCamera, TIMING));
        isFirstRequest = false;
      },
    );
    const stopAutoFraming = startAutoFraming(editor);
    return () => {
      stopFollowing();
      stopAutoFraming();
    };
  }, [editor, camera]);
  return camera;
}
