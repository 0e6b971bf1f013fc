import Svg, { Path } from 'react-native-svg';

import { formatColor } from '../../../document/color';
import { convertToRadians } from '../../../geometry/scalar';

const WEDGE_DEGREES = 15;
const WEDGE_HUES = Array.from(
  { length: 360 / WEDGE_DEGREES },
  (_value, index) => index * WEDGE_DEGREES,
);

export function ColorWheelIcon({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {WEDGES}
    </Svg>
  );
}

// Each wedge overlaps the next by two degrees, so that no seam shows between them.
const WEDGES = WEDGE_HUES.map((hue) => (
  <Path
    key={hue}
    d={`M0 0L${formatRimPoint(hue)}A50 50 0 0 1 ${formatRimPoint(hue + WEDGE_DEGREES + 2)}Z`}
    fill={formatColor({ h: hue, s: 85, v: 100 })}
  />
));

function formatRimPoint(degrees: number): string {
  const radians = convertToRadians(degrees);
  return `${(50 * Math.sin(radians)).toFixed(2)} ${(-50 * Math.cos(radians)).toFixed(2)}`;
}
