import { ASSET_KINDS, type Asset, type AssetKind, type AssetSection } from './asset';
import emojiSections from './emoji.generated.json';
import iconSections from './icons.generated.json';
import { SHAPE_SECTIONS } from './shapes/shapeSections';

/** The generator writes values of type `AssetSection[]`, whose literal types JSON widens. */
export const SECTIONS_BY_KIND: Record<AssetKind, readonly AssetSection[]> = {
  shape: SHAPE_SECTIONS,
  icon: iconSections as AssetSection[],
  emoji: emojiSections as AssetSection[],
};

const assetsById = new Map(ASSET_KINDS.flatMap(getAssets).map((asset) => [asset.id, asset]));

export function getAssets(kind: AssetKind): Asset[] {
  return SECTIONS_BY_KIND[kind].flatMap(({ assets }) => assets);
}

export function getAsset(assetId: string): Asset {
  const asset = assetsById.get(assetId);
  if (!asset) throw new Error(`assetId must be in the catalog, received ${assetId}`);
  return asset;
}

/** Returns the assets of `kind` in the order of `assetIds`. Unknown ids are skipped. */
export function findAssets(kind: AssetKind, assetIds: readonly string[]): Asset[] {
  return assetIds
    .flatMap((assetId) => assetsById.get(assetId) ?? [])
    .filter((asset) => asset.kind === kind);
}
