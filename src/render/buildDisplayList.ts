import { getPage, type Background, type Design, type PageId } from '../document/design';
import { type DesignNode, type GroupNode, type LeafNode, type NodeId } from '../document/node';
import { getPageRect, type PageSize } from '../document/pageSize';
import { createSolidPaint, WHITE } from '../document/paint';
import { convertToMatrix } from '../document/transform';
import { getNode } from '../document/tree';
import { createBounds, expandBounds } from '../geometry/bounds';
import { type PathGeometry } from '../geometry/path';
import { createRectSubpaths } from '../geometry/primitives';
import { createArtworkItems, createGroupItem, createPathItem } from './displayItems';
import { type DisplayItem, type DisplayList, type GroupItem } from './displayList';
import { resolvePaint, resolveStroke } from './displayPaint';
import { buildImageItems } from './imageItems';
import { getNodeGeometry } from './nodeGeometry';
import { buildPathItems } from './pathItems';
import { createQrArtwork } from './qrArtwork';
import { type LayoutResources } from './resources';
import { buildTextItems } from './textItems';

/** Wider than any bleed, so that no backend ever shows the background's edge. */
const BACKGROUND_MARGIN_INCHES = 0.25;

const itemsByNode = new WeakMap<DesignNode, GroupItem>();
const itemsByBackground = new WeakMap<Background, { sizeKey: string; item: GroupItem | null }>();

/** Resolves a page into drawing items. Await `loadResources` first, or text may be incomplete. */
export function buildDisplayList(
  design: Design,
  pageId: PageId,
  resources: LayoutResources,
): DisplayList {
  const page = getPage(design, pageId);
  return {
    widthPx: design.widthPx,
    heightPx: design.heightPx,
    background: buildBackgroundItem(page.background, design),
    items: buildNodeItems(design, page.rootLayerIds, resources),
  };
}

/** Returns one item for each node that is not hidden. An unchanged node keeps its item's identity. */
export function buildNodeItems(
  design: Design,
  nodeIds: readonly NodeId[],
  resources: LayoutResources,
): GroupItem[] {
  const items: GroupItem[] = [];
  for (const nodeId of nodeIds) {
    const node = getNode(design, nodeId);
    if (node.hidden) continue;
    items.push(
      node.type === 'group'
        ? buildGroupItem(design, node, resources)
        : buildLeafItem(node, resources),
    );
  }
  return items;
}

export function buildLeafItem(node: LeafNode, resources: LayoutResources): GroupItem {
  const cachedItem = itemsByNode.get(node);
  if (cachedItem) return cachedItem;
  const item = createNodeItem(node, buildLeafContent(node, resources));
  const isComplete = node.type !== 'text' || resources.textEngine.layoutText(node).isComplete;
  if (isComplete) itemsByNode.set(node, item);
  return item;
}

/** An unchanged background keeps its item's identity. */
export function buildBackgroundItem(background: Background, size: PageSize): GroupItem | null {
  const sizeKey = `${size.widthPx} ${size.heightPx} ${size.dpi}`;
  const cachedEntry = itemsByBackground.get(background);
  if (cachedEntry?.sizeKey === sizeKey) return cachedEntry.item;
  const item = createBackgroundItem(background, size);
  itemsByBackground.set(background, { sizeKey, item });
  return item;
}

function createBackgroundItem(background: Background, size: PageSize): GroupItem | null {
  const { paint, opacity, blendMode } = background;
  const fill = resolvePaint(paint, getPageRect(size));
  if (!fill) return null;
  const bounds = expandBounds(getPageRect(size), BACKGROUND_MARGIN_INCHES * size.dpi);
  const geometry: PathGeometry = { subpaths: createRectSubpaths(bounds), fillRule: 'nonzero' };
  return createGroupItem([
    createPathItem(geometry, bounds, createSolidPaint(WHITE)),
    createGroupItem([createPathItem(geometry, bounds, fill)], { opacity, blendMode }),
  ]);
}

export function buildGroupItem(
  design: Design,
  node: GroupNode,
  resources: LayoutResources,
): GroupItem {
  const children = buildNodeItems(design, node.childIds, resources);
  // Editing a child leaves the group node unchanged, so the children's items are compared too.
  const cachedItem = itemsByNode.get(node);
  if (
    cachedItem?.children.length === children.length &&
    cachedItem.children.every((child, index) => child === children[index])
  ) {
    return cachedItem;
  }
  const item = createNodeItem(node, children);
  itemsByNode.set(node, item);
  return item;
}

function createNodeItem(node: DesignNode, children: readonly DisplayItem[]): GroupItem {
  const { id: nodeId, opacity, blendMode, shadow } = node;
  const matrix = convertToMatrix(node.transform);
  return createGroupItem(children, { nodeId, matrix, opacity, blendMode, shadow });
}

function buildLeafContent(node: LeafNode, resources: LayoutResources): DisplayItem[] {
  switch (node.type) {
    case 'text':
      return buildTextItems(node, resources.textEngine.layoutText(node), resources.skia);
    case 'path':
      return buildPathItems(node);
    case 'image':
      return buildImageItems(node);
    case 'emoji':
      return createArtworkItems(node.artwork, createBounds(node), node.colorOverrides);
    case 'qr':
      return createArtworkItems(createQrArtwork(node), createBounds(node));
    default: {
      const bounds = createBounds(node);
      const fill = resolvePaint(node.fill, bounds);
      const stroke = resolveStroke(node.stroke, bounds);
      return [createPathItem(getNodeGeometry(node), bounds, fill, stroke)];
    }
  }
}
