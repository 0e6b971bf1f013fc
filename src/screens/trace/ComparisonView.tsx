import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Artwork } from '../../document/artwork';
import { type Bounds } from '../../geometry/bounds';
import { clampNumber } from '../../geometry/scalar';
import { type SkImage } from '../../services/skia';
import { createAdjustableProps } from '../../ui/adjustableProps';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../ui/theme/tokens';
import { getRectStyle } from './getRectStyle';
import { PictureView } from './PictureView';
import { useDragGesture } from './useDragGesture';

const INITIAL_ORIGINAL_RATIO = 0.3;
const ACCESSIBILITY_STEP = 0.1;
const DIVIDER_WIDTH = 2;
const THUMB_SIZE = 32;

interface ComparisonViewProps {
  image: SkImage;
  artwork: Artwork;
  imageRect: Bounds;
}

/** The original on the left and its trace on the right, with a divider that a drag anywhere moves. */
export function ComparisonView({ image, artwork, imageRect }: ComparisonViewProps) {
  const styles = useStyles();
  const { x, width, height } = imageRect;
  const [originalRatio, setOriginalRatio] = useState(INITIAL_ORIGINAL_RATIO);
  const moveDivider = (ratio: number) => setOriginalRatio(clampNumber(ratio, 0, 1));
  const gesture = useDragGesture(
    'trace divider',
    () => (point) => moveDivider((point.x - x) / width),
  );
  const shapeCount = artwork.layers.length;
  const originalWidth = originalRatio * width;

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createAdjustableProps(
          'Compare with the original',
          `${Math.round(100 * originalRatio)}% original`,
          (direction) => moveDivider(originalRatio + direction * ACCESSIBILITY_STEP),
        )}
        style={StyleSheet.absoluteFill}
      >
        <View style={getRectStyle(imageRect)}>
          <PictureView content={artwork} width={width} height={height} />
        </View>
        <View style={[styles.original, getRectStyle({ ...imageRect, width: originalWidth })]}>
          <PictureView content={image} width={width} height={height} />
        </View>
        <View style={[styles.divider, { left: x + originalWidth - DIVIDER_WIDTH / 2 }]}>
          <View style={styles.thumb}>
            <Icon icon={ChevronsLeftRight} size={18} color="onAccent" />
          </View>
        </View>
        <View style={styles.captions}>
          {['Original', `Traced · ${shapeCount} ${shapeCount === 1 ? 'shape' : 'shapes'}`].map(
            (caption) => (
              <View key={caption} style={styles.caption}>
                <Text variant="footnote" weight="semibold">
                  {caption}
                </Text>
              </View>
            ),
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  original: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: DIVIDER_WIDTH,
    backgroundColor: colors.accent,
  },
  thumb: {
    ...ELEVATION.medium,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  captions: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.sm },
  caption: {
    ...ELEVATION.low,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
