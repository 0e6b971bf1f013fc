import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { type VectorDrawing } from '../../../editor/layers/layerPreview';
import { formatPathData } from '../../../geometry/pathData';
import { type DisplayPaint, type PathItem } from '../../../render/displayList';

interface VectorPreviewProps {
  drawing: VectorDrawing;
  size: number;
}

export const VectorPreview = memo(function VectorPreview({ drawing, size }: VectorPreviewProps) {
  const { x, y, width, height } = drawing.viewBox;
  const { a, b, c, d, e, f } = drawing.matrix;
  return (
    <Svg width={size} height={size} viewBox={`${x} ${y} ${width} ${height}`}>
      <G transform={[a, b, c, d, e, f]}>
        {drawing.paths.map((item, index) => (
          <PreviewPath key={index} item={item} minStrokeWidth={width / size} />
        ))}
      </G>
    </Svg>
  );
});

function PreviewPath({ item, minStrokeWidth }: { item: PathItem; minStrokeWidth: number }) {
  const fill = useSvgPaint(item.fill);
  const stroke = useSvgPaint(item.stroke?.paint);
  return (
    <>
      {fill.definition}
      {stroke.definition}
      <Path
        // On iOS a reused Path keeps a `strokeDasharray` that was removed.
        key={item.stroke?.dashLengths ? 'dashed' : 'solid'}
        d={formatPathData(item.geometry.subpaths)}
        fillRule={item.geometry.fillRule}
        fill={fill.value}
        fillOpacity={fill.opacity}
        stroke={stroke.value}
        strokeOpacity={stroke.opacity}
        strokeWidth={Math.max(item.stroke?.width ?? 0, minStrokeWidth)}
        strokeLinecap={item.stroke?.lineCap}
        strokeLinejoin={item.stroke?.lineJoin}
        strokeDasharray={item.stroke?.dashLengths ?? undefined}
      />
    </>
  );
}

function useSvgPaint(paint?: DisplayPaint | null) {
  const id = useId();
  if (!paint) return { value: 'none' };
  if (paint.kind === 'solid') return { value: paint.color, opacity: paint.alpha };

  const gradientProps = {
    id,
    gradientUnits: 'userSpaceOnUse',
    children: paint.stops.map(({ offset, color, alpha }, index) => (
      <Stop key={index} offset={offset} stopColor={color} stopOpacity={alpha} />
    )),
  } as const;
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
