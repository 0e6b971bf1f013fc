import Svg, { Path } from 'react-native-svg';

import { FONT_LABELS } from '../../../catalog/text/fontLabels';
import { type FontId } from '../../../document/textProps';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { type ColorName } from '../../../ui/theme/themes';

interface FontLabelProps {
  fontId: FontId;
  height?: number;
  color?: ColorName;
}

/** Draws the font's name in that font. It shrinks to fit a narrower parent. */
export function FontLabel({ fontId, height = 30, color = 'text' }: FontLabelProps) {
  const { colors } = useTheme();
  const { pathData, viewBox } = FONT_LABELS[fontId];
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={Math.ceil((height * viewBox.width) / viewBox.height)}
      height={height}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      style={{ maxWidth: '100%' }}
    >
      <Path d={pathData} fill={colors[color]} />
    </Svg>
  );
}
