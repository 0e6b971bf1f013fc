import { Image, StyleSheet, View } from 'react-native';

import { ELEVATION, RADIUS, SPACING } from '../../ui/theme/tokens';

// Back to front; `side` is -1 for the left page, 1 for the right page and 0 for the middle one.
const PAGES = [
  { side: -1, source: require('../../../assets/previews/templates/little-fig.jpg') },
  { side: 1, source: require('../../../assets/previews/templates/jazz-night.jpg') },
  { side: 0, source: require('../../../assets/previews/templates/golden-hour.jpg') },
];

export function TemplateFan({ height }: { height: number }) {
  const width = height / Math.SQRT2;
  return (
    <View aria-hidden style={[styles.fan, { width, height }]}>
      {PAGES.map(({ side, source }) => {
        const transform = [
          { translateX: side * width * 0.53 },
          { translateY: Math.abs(side) * height * 0.08 },
          { rotate: `${side * 10}deg` },
          { scale: side === 0 ? 1 : 0.82 },
        ];
        return (
          <View key={side} style={[StyleSheet.absoluteFill, styles.page, { transform }]}>
            <Image source={source} style={styles.image} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', marginBottom: SPACING.xxl },
  page: { ...ELEVATION.high, borderRadius: RADIUS.control },
  image: { width: '100%', height: '100%', borderRadius: RADIUS.control },
});
