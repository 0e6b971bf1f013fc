import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useLayoutEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Size } from '../../../geometry/bounds';
import { type Point } from '../../../geometry/point';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { FloatingActions } from './FloatingActions';
import { useCamera } from './useCamera';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasLayers } from './useCanvasLayers';
import { ZoomControls } from './ZoomControls';

interface EditorCanvasProps {
  /** How much of the bottom of the canvas a sheet or the keyboard covers. */
  coveredHeight: number;
  /** Called after the pressed node is selected, or the selection is cleared on empty space. */
  onLongPress: (windowPoint: Point) => void;
  /** Floats beside the selection. */
  quickActions: ReactNode;
}

/** The page, rulers and overlay. Edits and camera moves reach it through shared values, not renders. */
export function EditorCanvas({ coveredHeight, onLongPress, quickActions }: EditorCanvasProps) {
  const editor = useEditor();
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const camera = useCamera(editor);
  const layers = useCanvasLayers(editor, camera);
  const gesture = useCanvasGesture(editor, camera, onLongPress);

  useLayoutEffect(() => {
    if (!size) return;
    const { width, height } = size;
    editor.viewport.setLayout({ width, height, coveredHeight, pixelRatio: PixelRatio.get() });
  }, [editor, size, coveredHeight]);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Page"
          accessibilityHint="Select and edit objects from Layers."
          testID="editor-canvas"
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen behind another one may report no size, which must not reset the camera.
            if (layout.width > 0 && layout.height > 0) setSize(layout);
          }}
        >
          {size && <CanvasSurface {...layers} />}
        </View>
      </GestureDetector>
      {coveredHeight === 0 && <ZoomControls camera={camera} />}
      <FloatingActions camera={camera}>{quickActions}</FloatingActions>
    </View>
  );
}

const CanvasSurface = memo(function CanvasSurface(layers: ReturnType<typeof useCanvasLayers>) {
  return (
    // Exports blend and interpolate in sRGB, and the default on iOS is Display P3.
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={layers.contentPicture} />
      <Picture picture={layers.rulerPicture} />
    </Canvas>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.workspace },
}));
