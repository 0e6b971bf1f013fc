import { type Draft } from 'immer';

import { type Artwork } from '../../document/artwork';
import { type Design } from '../../document/design';
import { type GenerateId } from '../../document/id';
import { type LeafNode, type NodeId, type TextNode } from '../../document/node';
import { mapPaintColors } from '../../document/nodeColors';
import { LEAF_DEFAULTS, NODE_DEFAULTS, type NodeData } from '../../document/nodeData';
import { transformNodeData } from '../../document/nodeTransform';
import { type Color } from '../../document/paint';
import { getLeafNodes } from '../../document/tree';
import { createBounds, createStretchMatrix, type Size } from '../../geometry/bounds';
import { transformSubpaths } from '../../geometry/path';
import { getNodeGeometry } from '../../render/nodeGeometry';
import { createQrArtwork } from '../../render/qrArtwork';
import { type LayoutResources } from '../../render/resources';
import { uniteGlyphRuns } from '../../render/skia/glyphUnion';
import { getBaseDesign } from '../commands/command';
import { replaceNode } from '../commands/nodes';
import { type Editor } from '../editor';
import { getLayerName } from '../layers/layerName';
import { createGroupData, createPathData, type PathStyle } from './pathNodeData';

/** Returns the leaves of the nodes that are neither photos nor paths already. */
export function getConvertibleLeaves(design: Design, nodeIds: readonly NodeId[]): LeafNode[] {
  return getLeafNodes(design, nodeIds).filter(({ type }) => type !== 'path' && type !== 'image');
}

/** Loads missing fonts first, because text without its font has no outlines. */
export async function convertSelectionToPaths(editor: Editor): Promise<void> {
  const { document, selection, resources, generateId } = editor;
  const leaves = getLeafNodes(document.design, selection.unlockedNodeIds);
  await resources.textEngine.loadTexts(leaves.filter((leaf) => leaf.type === 'text'));
  document.runTransaction('Convert to path', (draft) =>
    convertNodesToPaths(draft, selection.unlockedNodeIds, resources, generateId),
  );
}

/** Replaces each convertible leaf with paths that paint the same pixels. */
export function convertNodesToPaths(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  resources: LayoutResources,
  generateId: GenerateId,
): void {
  for (const leaf of getConvertibleLeaves(getBaseDesign(draft), nodeIds)) {
    const data = convertLeafToPaths(leaf, resources);
    if (data) replaceNode(draft, leaf.id, data, generateId);
  }
}

/** Returns one path, a group of paths where one paint is not enough, or null for blank text. */
export function convertLeafToPaths(node: LeafNode, resources: LayoutResources): NodeData | null {
  switch (node.type) {
    case 'text':
      return convertText(node, resources);
    case 'emoji':
      return createGroupData(node, createArtworkPaths(node.artwork, node, node.colorOverrides));
    case 'qr':
      return createGroupData(node, createArtworkPaths(createQrArtwork(node), node));
    default:
      return createPathData(node, getNodeGeometry(node), createBounds(node));
  }
}

function convertText(node: TextNode, { skia, textEngine }: LayoutResources): NodeData | null {
  const layout = textEngine.layoutText(node);
  const name = getLayerName(node);
  const subpaths = uniteGlyphRuns(skia, layout.runs);
  const createLetters = (style: PathStyle): NodeData[] => {
    if (subpaths.length === 0) return [];
    const letterStyle: PathStyle = { ...style, name, strokeAlignment: 'outside' };
    return [createPathData(letterStyle, { subpaths, fillRule: 'evenodd' }, layout.bounds)];
  };
  if (layout.emoji.length === 0) return createLetters(node)[0] ?? null;
  const emojiPaths = layout.emoji.flatMap(({ artwork, size, matrix }) =>
    createArtworkPaths(artwork, { width: size, height: size }).map((data) =>
      transformNodeData(data, matrix),
    ),
  );
  return createGroupData({ ...node, name }, [
    ...createLetters({ ...node, ...NODE_DEFAULTS }),
    ...emojiPaths,
  ]);
}

function createArtworkPaths(
  artwork: Artwork,
  size: Size,
  colorOverrides: Record<Color, Color> = {},
): NodeData[] {
  const matrix = createStretchMatrix(createBounds(artwork), createBounds(size));
  return artwork.layers.map(({ subpaths, fillRule, fill }) =>
    createPathData(
      { ...LEAF_DEFAULTS, fill: mapPaintColors(fill, (color) => colorOverrides[color] ?? color) },
      { subpaths: transformSubpaths(subpaths, matrix), fillRule },
    ),
  );
}
