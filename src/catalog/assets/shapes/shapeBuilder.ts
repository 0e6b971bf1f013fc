import { type Asset, type AssetGeometry } from '../asset';

/** `tags` is separated by spaces. The id is derived from `name`. */
export function createShape(name: string, tags: string, geometry: AssetGeometry): Asset {
  const id = `shape:${name.toLowerCase().replaceAll(' ', '-')}`;
  return { id, kind: 'shape', name, tags: tags.split(' '), geometry };
}

/** Subpaths must not cross, so that a stroke shows no inner lines. Holes wind counterclockwise. */
export function createPathShape(name: string, tags: string, pathData: string): Asset {
  return createShape(name, tags, { type: 'path', pathData });
}
