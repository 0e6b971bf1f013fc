import { dequal } from 'dequal';
import { memo, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { renderSheetPreview, type SheetPreview } from '../../export/raster/renderSheetPreview';
import { createBounds, EMPTY_BOUNDS, fitSize, type Size } from '../../geometry/bounds';
import { ImageCache } from '../../images/ImageCache';
import { Checkerboard } from '../../ui/components/Checkerboard';
import { Spinner } from '../../ui/components/Spinner';
import { Text } from '../../ui/components/Text';
import { useApp } from '../../ui/contexts/AppContext';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { ELEVATION, FIXED_COLORS } from '../../ui/theme/tokens';

interface SheetImageProps extends SheetPreview {
  /** Puts a checkerboard beneath the sheet instead of white. */
  showsTransparency: boolean;
}

/** Props are compared by value, so that a setting that leaves the sheet as it is draws nothing. */
export const SheetImage = memo(function SheetImage(props: SheetImageProps) {
  const preview = usePreview(props);
  const [areaSize, setAreaSize] = useState<Size>(EMPTY_BOUNDS);

  function renderContent() {
    if (preview.status === 'loading') return <Spinner label="Drawing the preview" />;
    if (preview.status === 'failed') return <Text color="textMuted">No preview available</Text>;
    const { uri, sheet, showsTransparency } = preview.value;
    const {
      x: left,
      y: top,
      width,
      height,
    } = fitSize(sheet.size, createBounds(areaSize), 'contain');
    return (
      <View style={[styles.sheet, { left, top, width, height }]}>
        <View style={styles.backdrop}>{showsTransparency && <Checkerboard />}</View>
        <Image
          accessible
          role="img"
          aria-label="Preview"
          source={{ uri }}
          fadeDuration={0}
          style={styles.image}
        />
      </View>
    );
  }

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
      {renderContent()}
    </View>
  );
}, dequal);

function usePreview(props: SheetImageProps) {
  const { services, sessions, textEngine, imageStore } = useApp();
  const loadPreview = useCallback(async () => {
    const { skia } = services;
    // An open editor has already decoded the photos.
    const editorResources = sessions.getSession(props.sequence.getDesign(0).id)?.editor.resources;
    const imageSource = new ImageCache(skia, imageStore, 'canvas');
    try {
      const uri = await renderSheetPreview(
        props,
        editorResources ?? { skia, textEngine, imageSource },
      );
      return { ...props, uri };
    } finally {
      imageSource.dispose();
    }
  }, [props, services, sessions, textEngine, imageStore]);
  return useAsyncValue(loadPreview);
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { ...ELEVATION.medium, position: 'absolute' },
  // Inset, so that it shows no light fringe around a dark page.
  backdrop: { position: 'absolute', inset: 1, backgroundColor: FIXED_COLORS.paper },
  image: { width: '100%', height: '100%' },
});
