import { type Stroke } from '../../document/paint';
import { type SerializedArtwork } from '../../document/serializedArtwork';

export const ASSET_KINDS = ['shape', 'icon', 'emoji'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

/** An asset's drawing, without a size or a color. `aspectRatio` is width divided by height. */
export type AssetGeometry =
  | { type: 'rect'; aspectRatio: number; cornerRadiusRatio: number }
  | { type: 'ellipse' }
  | { type: 'polygon'; sideCount: number }
  | { type: 'star'; pointCount: number; innerRadiusRatio: number }
  | { type: 'path'; pathData: string }
  | { type: 'line'; pathData: string; dashPattern?: Stroke['dashPattern'] }
  | { type: 'icon'; pathData: string }
  | { type: 'emoji'; layers: SerializedArtwork };

export interface Asset {
  /** The kind and a name within it: `shape:heart`, `icon:map-pin` or `emoji:1f355`. */
  id: string;
  kind: AssetKind;
  name: string;
  tags: string[];
  geometry: AssetGeometry;
}

export interface AssetSection {
  title: string;
  assets: Asset[];
}
