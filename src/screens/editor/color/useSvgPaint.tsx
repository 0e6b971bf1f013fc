import { useId } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { type DisplayPaint } from '../../../render/displayList';

/** Returns the attribute values of a fill or stroke, and the definition that a gradient refers to. */
export function useSvgPaint(
  paint: DisplayPaint | null,
  gradientUnits: 'userSpaceOnUse' | 'objectBoundingBox',
) {
  const id = useId();
  if (!paint) return { value: 'none' };
  if (paint.kind === 'solid') return { value: paint.color, opacity: paint.alpha };

  const gradientProps = {
    id,
    gradientUnits,
    children: paint.stops.map(({ offset, color, alpha }, index) => (
      <Stop key={index} offset={offset} stopColor={color} stopOpacity={alpha} />
    )),
  };
  const gradient =
    paint.kind === 'linear' ? (
      <LinearGradient
        {...gradientProps}
        x1={paint.start.x}
        y1={paint.start.y}
        x2={paint.end.x}
        y2={paint.end.y}
      />
    ) : (
      <RadialGradient {...gradientProps} cx={paint.center.x} cy={paint.center.y} r={paint.radius} />
    );
  return { value: `url(#${id})`, definition: <Defs>{gradient}</Defs> };
}
