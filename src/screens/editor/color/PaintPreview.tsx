import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { isPaintOpaque, type Paint } from '../../../document/paint';
import { type DisplayPaint } from '../../../render/displayList';
import { resolvePaint } from '../../../render/displayPaint';
import { Checkerboard } from '../../../ui/components/Checkerboard';
import { FIXED_COLORS, RADIUS } from '../../../ui/theme/tokens';
import { useSvgPaint } from './useSvgPaint';

const UNIT_SQUARE = { x: 0, y: 0, width: 1, height: 1 };

/** A rounded sample of `paint`, over a checkerboard where it is translucent. */
export function PaintPreview({ paint, style }: { paint: Paint; style: StyleProp<ViewStyle> }) {
  if (paint.kind === 'solid' && isPaintOpaque(paint)) {
    return <View style={[styles.shape, styles.outline, { backgroundColor: paint.color }, style]} />;
  }
  const displayPaint = resolvePaint(paint, UNIT_SQUARE);
  return (
    <View style={[styles.shape, style]}>
      <Checkerboard cellSize={5} />
      {displayPaint && <PaintSvg paint={displayPaint} />}
      <View style={[StyleSheet.absoluteFill, styles.shape, styles.outline]} />
    </View>
  );
}

export function PaintDot({ paint, size }: { paint: Paint; size: number }) {
  return <PaintPreview paint={paint} style={{ width: size, height: size }} />;
}

function PaintSvg({ paint }: { paint: DisplayPaint }) {
  const fill = useSvgPaint(paint, 'objectBoundingBox');
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {fill.definition}
      <Rect width="100%" height="100%" fill={fill.value} fillOpacity={fill.opacity ?? 1} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  shape: { overflow: 'hidden', borderRadius: RADIUS.pill },
  outline: { borderWidth: 1, borderColor: FIXED_COLORS.hairline },
});
