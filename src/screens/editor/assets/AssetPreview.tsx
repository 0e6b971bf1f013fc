import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Asset } from '../../../catalog/assets/asset';
import { createAssetNode } from '../../../catalog/assets/assetNodes';
import { ICON_VIEW_BOX_SIZE } from '../../../document/node';
import { BLACK } from '../../../document/paint';
import { EMOJI_VIEW_BOX_SIZE } from '../../../document/serializedArtwork';
import { formatPathData } from '../../../geometry/pathData';
import { getNodeGeometry } from '../../../render/nodeGeometry';
import { useTheme } from '../../../ui/theme/ThemeContext';

const STROKE_WIDTH = 1.8;
const OUTLINE_PROPS = {
  fill: 'none',
  stroke: 'currentColor',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const VIEW_BOX_SIZES = { shape: 36, icon: ICON_VIEW_BOX_SIZE, emoji: EMOJI_VIEW_BOX_SIZE };

interface AssetPreviewProps {
  asset: Asset;
  size: number;
}

export const AssetPreview = memo(function AssetPreview({ asset, size }: AssetPreviewProps) {
  const { colors } = useTheme();
  const viewBoxSize = VIEW_BOX_SIZES[asset.kind];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      color={asset.kind === 'shape' ? colors.accent : colors.text}
    >
      <AssetPaths asset={asset} />
    </Svg>
  );
});

/** Icons and emoji pass their path data through unparsed, which keeps scrolling cheap. */
function AssetPaths({ asset }: { asset: Asset }) {
  const { geometry } = asset;
  if (geometry.type === 'icon') return <Path {...OUTLINE_PROPS} d={geometry.pathData} />;
  // On iOS a reused Path keeps a `strokeDasharray` that was removed, so each shape gets a new one.
  if (geometry.type !== 'emoji') return <ShapePath key={asset.id} asset={asset} />;
  return geometry.layers.map(([pathData, color, alpha = 1, fillRule = 'nonzero'], index) => (
    <Path key={index} d={pathData} fill={color} fillOpacity={alpha} fillRule={fillRule} />
  ));
}

function ShapePath({ asset }: { asset: Asset }) {
  const viewBoxSize = VIEW_BOX_SIZES.shape;
  const node = createAssetNode(asset, { size: viewBoxSize - STROKE_WIDTH, color: BLACK });
  if (node.type === 'emoji' || node.type === 'qr')
    throw new TypeError(`asset must be a shape, received ${asset.id}`);
  return (
    <Path
      {...(node.fill.kind === 'none' ? OUTLINE_PROPS : { fill: 'currentColor' })}
      d={formatPathData(getNodeGeometry({ ...node, id: asset.id }).subpaths)}
      strokeDasharray={node.stroke.dashPattern?.map((length) => length * STROKE_WIDTH)}
      transform={`translate(${(viewBoxSize - node.width) / 2} ${(viewBoxSize - node.height) / 2})`}
    />
  );
}
