import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '../theme/tokens';

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard({ cellSize = 8 }: { cellSize?: number }) {
  const patternId = useId();
  const size = 2 * cellSize;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={size} height={size} patternUnits="userSpaceOnUse">
          <Rect width={size} height={size} fill={FIXED_COLORS.paper} />
          <Path
            d={`M0 0H${cellSize}V${size}H${size}V${cellSize}H0Z`}
            fill={FIXED_COLORS.hairline}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
