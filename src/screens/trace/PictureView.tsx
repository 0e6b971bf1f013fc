import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { type Artwork } from '../../document/artwork';
import { createBounds, type Bounds, type Size } from '../../geometry/bounds';
import { drawImageRegion, getImageSize } from '../../images/rasterImage';
import { recordPicture } from '../../render/skia/recordPicture';
import { createSkiaPath } from '../../render/skia/skiaPath';
import { type SkCanvas, type Skia, type SkImage } from '../../services/skia';
import { Checkerboard } from '../../ui/components/Checkerboard';
import { useApp } from '../../ui/contexts/AppContext';
import { replacePicture, usePictureSlot } from '../editor/canvas/usePictureSlot';

interface PictureViewProps extends Size {
  content: SkImage | Artwork;
}

/** Draws an image or a trace, stretched to the view. The image may be disposed while it is shown. */
export const PictureView = memo(function PictureView({ content, width, height }: PictureViewProps) {
  const { skia } = useApp().services;
  const slot = usePictureSlot(skia);

  useLayoutEffect(() => {
    const bounds = createBounds({ width, height });
    const picture = recordPicture(skia, bounds, (canvas) =>
      drawContent(skia, canvas, content, bounds),
    );
    scheduleOnUI(replacePicture, slot, picture);
  }, [skia, slot, content, width, height]);

  return (
    <View style={{ width, height }}>
      <Checkerboard />
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={slot.picture} />
      </Canvas>
    </View>
  );
});

function drawContent(
  skia: Skia,
  canvas: SkCanvas,
  content: SkImage | Artwork,
  bounds: Bounds,
): void {
  const paint = skia.Paint();
  if ('layers' in content) {
    canvas.scale(bounds.width / content.width, bounds.height / content.height);
    for (const layer of content.layers) {
      if (layer.fill.kind !== 'solid') continue;
      const path = createSkiaPath(skia, layer);
      paint.setColor(skia.Color(layer.fill.color));
      canvas.drawPath(path, paint);
      path.dispose();
    }
  } else {
    drawImageRegion(canvas, content, createBounds(getImageSize(content)), bounds, paint);
  }
  paint.dispose();
}
