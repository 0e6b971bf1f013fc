import { getPage } from '../../document/design';
import { type DesignNode, type LeafNode, type NodeId } from '../../document/node';
import { getPageRect } from '../../document/pageSize';
import { isStrokeVisible } from '../../document/paint';
import { convertToMatrix } from '../../document/transform';
import { getAncestors, getNode, getParentMatrix } from '../../document/tree';
import { containsPoint, expandBounds, type Bounds } from '../../geometry/bounds';
import { invertMatrix, transformPoint } from '../../geometry/matrix';
import { type PathGeometry } from '../../geometry/path';
import { measurePathProximity } from '../../geometry/pathDistance';
import { type Point } from '../../geometry/point';
import { createRectSubpaths } from '../../geometry/primitives';
import { buildLeafItem } from '../../render/buildDisplayList';
import { getLocalBounds, getNodeDataBounds } from '../../render/nodeBounds';
import { getNodeGeometry } from '../../render/nodeGeometry';
import { type Editor } from '../editor';
import { type ToolPointerEvent } from '../tools/tool';

const HIT_TOLERANCE_SCREEN_PX = 12;
const PAGE_EDGE_TOLERANCE_SCREEN_PX = 4;
const THIN_NODE_SCREEN_PX = 16;

type HitQuery = Pick<ToolPointerEvent, 'point' | 'zoom'>;

interface Hit {
  leaf: LeafNode;
  /** From the point to the painted geometry, in page px. It is 0 for an exact hit. */
  distance: number;
}

interface HitShape {
  geometry: PathGeometry;
  isFilled: boolean;
  strokeWidth: number;
}

/** Returns the visible, unlocked leaf that is hit at `point`. */
function findLeafAtPoint(editor: Editor, query: HitQuery): LeafNode | null {
  const { design } = editor.document;
  // Artwork past the page edge is clipped, so a drag there pans.
  const pageBounds = expandBounds(getPageRect(design), PAGE_EDGE_TOLERANCE_SCREEN_PX / query.zoom);
  if (!containsPoint(pageBounds, query.point)) return null;
  const { rootLayerIds } = getPage(design, editor.selection.pageId);
  const hits = collectHits(editor, rootLayerIds, query);
  const [nearestHit] = hits.sort((first, second) => first.distance - second.distance);
  if (!nearestHit) return null;
  // A finger cannot land exactly on a hairline, so a shape behind one does not take its taps.
  const thinHit = hits.find(({ leaf }) => isThinLeaf(editor, leaf, query.zoom));
  const isBackdropHit = nearestHit.distance === 0 && nearestHit.leaf.type !== 'text';
  return isBackdropHit && thinHit ? thinHit.leaf : nearestHit.leaf;
}

/** Tells whether the node paints at `point`, even if other nodes cover it there. */
export function isNodeAtPoint(editor: Editor, nodeId: NodeId, { point, zoom }: HitQuery): boolean {
  const pageToParent = invertMatrix(getParentMatrix(editor.document.design, nodeId));
  const query = { point: transformPoint(point, pageToParent), zoom };
  return collectHits(editor, [nodeId], query).some(({ distance }) => distance === 0);
}

/**
 * Returns the node that a tap at `point` selects, followed by its descendants down to the leaf that
 * was hit. Entered groups are left out, and the list is empty when nothing is hit.
 */
export function findSelectablePath(editor: Editor, query: HitQuery): NodeId[] {
  const leaf = findLeafAtPoint(editor, query);
  if (!leaf) return [];
  const enteredGroupIds = getEnteredGroupIds(editor);
  return [leaf, ...getAncestors(editor.document.design, leaf.id)]
    .map(({ id }) => id)
    .filter((id) => !enteredGroupIds.includes(id))
    .reverse();
}

/** Returns the visible root nodes, with each entered group replaced by its visible children. */
export function getTopLevelNodeIds(editor: Editor): NodeId[] {
  const { design } = editor.document;
  const enteredGroupIds = getEnteredGroupIds(editor);
  const expandNode = (nodeId: NodeId): NodeId | NodeId[] => {
    const node = getNode(design, nodeId);
    if (node.hidden) return [];
    const isEntered = node.type === 'group' && enteredGroupIds.includes(nodeId);
    return isEntered ? node.childIds.flatMap(expandNode) : nodeId;
  };
  return getPage(design, editor.selection.pageId).rootLayerIds.flatMap(expandNode);
}

function getEnteredGroupIds({ document, selection: { enteredGroupId } }: Editor): NodeId[] {
  if (enteredGroupId === null) return [];
  return [enteredGroupId, ...getAncestors(document.design, enteredGroupId).map(({ id }) => id)];
}

/** Returns the leaves within the tolerance, front to back, up to the first exact hit. */
function collectHits(editor: Editor, siblingIds: readonly NodeId[], query: HitQuery): Hit[] {
  const { design } = editor.document;
  const tolerance = HIT_TOLERANCE_SCREEN_PX / query.zoom;
  const hits: Hit[] = [];
  let hasExactHit = false;
  const visitNodes = (nodeIds: readonly NodeId[], point: Point) => {
    for (const nodeId of [...nodeIds].reverse()) {
      if (hasExactHit) return;
      const node = getNode(design, nodeId);
      if (node.locked || node.hidden) continue;
      if (node.type === 'group') {
        visitNodes(node.childIds, convertToLocalPoint(point, node));
        continue;
      }
      const distance = getLeafDistance(editor, node, point, tolerance);
      if (distance <= tolerance) hits.push({ leaf: node, distance });
      hasExactHit = distance === 0;
    }
  };
  visitNodes(siblingIds, query.point);
  return hits;
}

function convertToLocalPoint(parentPoint: Point, { transform }: DesignNode): Point {
  return transformPoint(parentPoint, invertMatrix(convertToMatrix(transform)));
}

/** `point` is in the space of the leaf's parent. A result above `tolerance` is only approximate. */
function getLeafDistance(editor: Editor, leaf: LeafNode, point: Point, tolerance: number): number {
  const { x, y, width, height } = getHitBounds(editor, leaf);
  const gap = Math.max(x - point.x, point.x - x - width, y - point.y, point.y - y - height);
  if (gap > tolerance) return gap;
  const localPoint = convertToLocalPoint(point, leaf);
  const distances = getHitShapes(editor, leaf).map(({ geometry, isFilled, strokeWidth }) => {
    const maxDistance = tolerance + strokeWidth / 2;
    const { isInside, distance } = measurePathProximity(geometry, localPoint, maxDistance);
    return isFilled && isInside ? 0 : Math.max(0, distance - strokeWidth / 2);
  });
  return Math.min(...distances);
}

function getHitBounds({ resources }: Editor, leaf: LeafNode): Bounds {
  // Text and empty image frames are hit even where they paint nothing.
  return leaf.type === 'text' || leaf.type === 'image'
    ? getNodeDataBounds(leaf, resources.textEngine)
    : buildLeafItem(leaf, resources).bounds;
}

function getHitShapes({ resources }: Editor, leaf: LeafNode): HitShape[] {
  switch (leaf.type) {
    case 'text': {
      const subpaths = createRectSubpaths(resources.textEngine.layoutText(leaf).bounds);
      return [{ geometry: { subpaths, fillRule: 'nonzero' }, isFilled: true, strokeWidth: 0 }];
    }
    case 'image': {
      const strokeWidth = isStrokeVisible(leaf.stroke) ? leaf.stroke.width : 0;
      return [{ geometry: getNodeGeometry(leaf), isFilled: true, strokeWidth }];
    }
    default:
      return buildLeafItem(leaf, resources)
        .children.filter((item) => item.type === 'path')
        .map(({ geometry, fill, stroke }) => ({
          geometry,
          isFilled: fill !== null,
          strokeWidth: stroke?.width ?? 0,
        }));
  }
}

/** Line art, and any node that is narrower on screen than `THIN_NODE_SCREEN_PX`. */
function isThinLeaf({ document, resources }: Editor, leaf: LeafNode, zoom: number): boolean {
  if (leaf.type === 'icon') return true;
  const isOpenPath = leaf.type === 'path' && leaf.subpaths.every(({ closed }) => !closed);
  if (isOpenPath && leaf.fill.kind === 'none') return true;
  const { width, height } = getLocalBounds(document.design, leaf.id, resources.textEngine);
  return Math.min(width, height) * zoom < THIN_NODE_SCREEN_PX;
}
