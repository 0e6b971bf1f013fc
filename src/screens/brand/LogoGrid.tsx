import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback } from 'react';
import { Image, StyleSheet, type GestureResponderEvent } from 'react-native';

import { type ImageId, type Photo } from '../../document/photo';
import { renderImageThumbnail } from '../../images/imageThumbnail';
import { Checkerboard } from '../../ui/components/Checkerboard';
import { Icon } from '../../ui/components/Icon';
import { TileGrid } from '../../ui/components/TileGrid';
import { Touchable } from '../../ui/components/Touchable';
import { useApp } from '../../ui/contexts/AppContext';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme/tokens';

const THUMBNAIL_SIDE_PX = 320;

interface LogoGridProps {
  logos: readonly Photo[];
  onPress: (logo: Photo, event: GestureResponderEvent) => void;
}

export function LogoGrid({ logos, onPress }: LogoGridProps) {
  return (
    <TileGrid columnCount={3}>
      {logos.map((logo, index) => (
        <Touchable
          key={logo.imageId}
          label={`Logo ${index + 1}`}
          onPress={(event) => onPress(logo, event)}
          style={styles.tile}
        >
          <LogoImage imageId={logo.imageId} />
        </Touchable>
      ))}
    </TileGrid>
  );
}

function LogoImage({ imageId }: { imageId: ImageId }) {
  const { services, imageStore } = useApp();
  const loadUri = useCallback(
    () => renderImageThumbnail(services.skia, imageStore, imageId, THUMBNAIL_SIDE_PX),
    [services, imageStore, imageId],
  );
  const uri = useAsyncValue(loadUri);
  if (uri.status === 'failed') return <Icon icon={ImageOff} color="textMuted" />;
  return (
    <>
      <Checkerboard />
      {uri.status === 'loaded' && (
        <Image source={{ uri: uri.value }} resizeMode="contain" style={styles.image} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 80,
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
  },
  image: { width: '100%', height: '100%' },
});
