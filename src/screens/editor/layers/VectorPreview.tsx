import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { type VectorDrawing } from '../../../editor/layers/layerPreview';
import { formatPathData } from '../../../geometry/pathData';
import { type PathItem } from '../../../render/displayList';
import { useSvgPaint } from '../color/useSvgPaint';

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
  const fill = useSvgPaint(item.fill, 'userSpaceOnUse');
  const stroke = useSvgPaint(item.stroke?.paint ?? null, 'userSpaceOnUse');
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
