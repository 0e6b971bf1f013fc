import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { type Camera } from '../../../editor/camera/camera';
import { type Editor } from '../../../editor/editor';
import { getQuickActionsPosition } from '../../../editor/scene/quickActionsPosition';
import { type Size } from '../../../geometry/bounds';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useObservedValue } from './useObservedValue';

/** Outside the canvas, which clips it, so that a hidden bar takes no touches. */
const HIDDEN_POSITION = { x: -1000, y: -1000 };
const CAMERA_TOLERANCE_SCREEN_PX = 0.5;

interface FloatingActionsProps {
  camera: SharedValue<Camera>;
  children: ReactNode;
}

/** Shows `children` beside the selection while neither the selection nor the camera is moving. */
export const FloatingActions = observer(function FloatingActions(props: FloatingActionsProps) {
  const { panels, selection, tools } = useEditor();
  if (selection.nodeIds.length === 0 || tools.activeToolId !== 'select') return null;
  // The bar would hide part of what the open panel is styling.
  if (panels.openPanelId !== null) return null;
  return <PositionedActions {...props} />;
});

function PositionedActions({ camera, children }: FloatingActionsProps) {
  const [size, setSize] = useState<Size | null>(null);
  const getPlacement = useCallback(
    (editor: Editor) => ({
      position: size && getQuickActionsPosition(editor, size),
      committedCamera: editor.viewport.camera,
    }),
    [size],
  );
  const placement = useObservedValue(useEditor(), getPlacement);

  const animatedStyle = useAnimatedStyle(() => {
    const { position, committedCamera } = placement.get();
    const offset = Math.hypot(
      camera.get().x - committedCamera.x,
      camera.get().y - committedCamera.y,
    );
    const isVisible = position !== null && offset < CAMERA_TOLERANCE_SCREEN_PX;
    const { x, y } = isVisible ? position : HIDDEN_POSITION;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      testID="canvas-quick-actions"
      style={[styles.container, animatedStyle]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, top: 0 },
});
