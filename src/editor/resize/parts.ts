import { type Design, type Page } from '../../document/design';
import { type DesignNode, type LeafNode, type NodeId } from '../../document/node';
import { isPaintOpaque } from '../../document/paint';
import { getLeafNodes, getNode, getPageMatrix } from '../../document/tree';
import { transformBounds, type Bounds } from '../../geometry/bounds';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { getPageBounds } from '../../render/nodeBounds';
import { type TextEngine } from '../../text/textLayout';
import {
  getCrossAxis,
  getInterval,
  getLength,
  getMidpoint,
  reachesEdge,
  spansPage,
  type Growth,
} from './growth';
import { canExtendOutline, hasLongParallelLine } from './outlines';
import { getPageOutline } from './reshapeNode';

// Each ratio is a fraction of the page length.
/** A path across the page is a strip when it is this thin, or ends this close to both edges. */
const STRIP_RATIO = 0.15;
const MIN_ROW_RATIO = 0.7;
const MIN_BORDER_RATIO = 0.8;
const MIN_BACKDROP_RATIO = 0.5;
/** The part of a border within this distance from a page edge moves with that edge. */
export const END_ZONE_RATIO = 0.35;
/** A path with more subpaths is a pattern, such as a grid or a row of dots. */
const MAX_SHAPE_SUBPATH_COUNT = 8;
const MAX_STRIP_COPY_COUNT = 16;

/**
 * How a part follows the page:
 * - `move`: it keeps its size.
 * - `extend`: the straight sides with which it runs off the page are lengthened.
 * - `repeat`: a strip of artwork across the page continues with mirrored copies.
 * - `cover`: it is enlarged as much as the page.
 * - `border`: it keeps its distance from each page edge.
 */
type Role = 'move' | 'extend' | 'repeat' | 'cover' | 'border';

/** A node that is laid out as a whole. */
export interface Part {
  node: DesignNode;
  /** In page space. */
  bounds: Bounds;
  role: Role;
}

export interface LayoutContext {
  design: Design;
  growth: Growth;
  textEngine: TextEngine;
}

/** Returns the root nodes of the page, with each group whose members differ in role taken apart. */
export function collectParts(page: Page, context: LayoutContext): Part[] {
  return page.rootLayerIds.flatMap((nodeId) => collectRootParts(nodeId, context));
}

export function canExtendPart({ node, bounds }: Part, { design, growth }: LayoutContext): boolean {
  return (
    reachesEdge(getInterval(bounds, growth.axis), growth.length) &&
    !isPattern(node) &&
    canExtendOutline(getPageOutline(design, node), growth)
  );
}

export function createPart(node: DesignNode, { design, textEngine }: LayoutContext): Part {
  const bounds =
    node.type === 'text'
      ? transformBounds(textEngine.layoutText(node).inkBounds, getPageMatrix(design, node.id))
      : getPageBounds(design, node.id, textEngine);
  return { node, bounds, role: 'move' };
}

function collectRootParts(nodeId: NodeId, context: LayoutContext): Part[] {
  const { design, growth } = context;
  const root = createPart(getNode(design, nodeId), context);
  if (!fillsPage(root, MIN_BORDER_RATIO, growth)) return splitPart(root, context);
  const leaves = getLeafNodes(design, [nodeId]).map((leaf) => createPart(leaf, context));
  if (leaves.some(isReadable)) return splitPart(root, context);
  const fullPageLeaves = leaves.filter((leaf) => isFullPageArtwork(leaf, context));
  if (fullPageLeaves.length > leaves.length / 2) return [{ ...root, role: 'cover' }];
  if (leaves.some((leaf) => isBorder(leaf, context))) {
    return leaves.map((leaf) => ({ ...leaf, role: 'border' }));
  }
  return splitPart(root, context);
}

function splitPart(part: Part, context: LayoutContext): Part[] {
  const { design, growth } = context;
  const interval = getInterval(part.bounds, growth.axis);
  if (!reachesEdge(interval, growth.length)) return [part];
  if (part.node.type !== 'group') return [{ ...part, role: getEdgeLeafRole(part, context) }];
  const children = part.node.childIds.flatMap((childId) =>
    splitPart(createPart(getNode(design, childId), context), context),
  );
  const movesAsOne = children.every(({ role }) => role === 'move');
  if (movesAsOne && !spansPage(interval, growth.length)) return [part];
  const roles = new Set(children.map(({ role }) => role));
  return children.map((child) => ({ ...child, role: matchSiblingRoles(child, roles, context) }));
}

/** A row of shapes follows the artwork that it is grouped with, like the flags on a cord. */
function matchSiblingRoles(part: Part, roles: ReadonlySet<Role>, context: LayoutContext): Role {
  const { node, role } = part;
  if (role === 'extend' || role === 'cover' || !isRowOfShapes(part, context.growth)) return role;
  if (roles.has('repeat')) return 'repeat';
  if (roles.has('border') && liesOnlyAtEnds(part, context)) return 'border';
  const isOnBackground = isPattern(node) && (roles.has('extend') || roles.has('cover'));
  return isOnBackground && canRepeat(context.growth) ? 'repeat' : role;
}

function getEdgeLeafRole(part: Part, context: LayoutContext): Role {
  const { axis, length } = context.growth;
  const interval = getInterval(part.bounds, axis);
  if (canExtendPart(part, context)) return 'extend';
  if (!spansPage(interval, length) || isReadable(part)) return 'move';
  if (liesOnlyAtEnds(part, context)) return 'border';
  if (isFullPageArtwork(part, context)) return 'cover';
  return isStrip(part, context.growth) && canRepeat(context.growth) ? 'repeat' : 'cover';
}

function canRepeat({ length, extraLength }: Growth): boolean {
  return extraLength <= MAX_STRIP_COPY_COUNT * length;
}

function isStrip({ node, bounds }: Part, { axis, length }: Growth): boolean {
  const { start, end } = getInterval(bounds, axis);
  const overshoot = Math.max(-start, end - length);
  const thickness = getLength(getInterval(bounds, getCrossAxis(axis)));
  return node.type === 'path' && Math.min(overshoot, thickness) <= STRIP_RATIO * length;
}

function isRowOfShapes({ node, bounds }: Part, { axis, length }: Growth): boolean {
  const isLong = getLength(getInterval(bounds, axis)) >= MIN_ROW_RATIO * length;
  return node.type === 'path' && node.subpaths.length > 1 && isLong;
}

function isFullPageArtwork(part: Part, context: LayoutContext): boolean {
  const { axis, length, crossLength } = context.growth;
  return (
    spansPage(getInterval(part.bounds, axis), length) &&
    spansPage(getInterval(part.bounds, getCrossAxis(axis)), crossLength) &&
    !isReadable(part) &&
    !liesOnlyAtEnds(part, context) &&
    !canExtendPart(part, context)
  );
}

/** True for a path that leaves the middle of the page empty, such as leaves in opposite corners. */
function liesOnlyAtEnds({ node }: Part, { design, growth }: LayoutContext): boolean {
  const { axis, length } = growth;
  return (
    node.type === 'path' &&
    getPageOutline(design, node).every((subpath) => {
      const midpoint = getMidpoint(getInterval(getSubpathsBounds([subpath]), axis));
      return Math.min(midpoint, length - midpoint) < END_ZONE_RATIO * length;
    })
  );
}

function isPattern(node: DesignNode): boolean {
  return node.type === 'path' && node.subpaths.length > MAX_SHAPE_SUBPATH_COUNT;
}

function isBorder(part: Part, { design, growth }: LayoutContext): boolean {
  return (
    fillsPage(part, MIN_BORDER_RATIO, growth) &&
    !reachesEdge(getInterval(part.bounds, growth.axis), growth.length) &&
    hasLongParallelLine(getPageOutline(design, part.node), growth)
  );
}

function fillsPage(
  { bounds }: Part,
  minRatio: number,
  { axis, length, crossLength }: Growth,
): boolean {
  return (
    getLength(getInterval(bounds, axis)) >= minRatio * length &&
    getLength(getInterval(bounds, getCrossAxis(axis))) >= minRatio * crossLength
  );
}

/** Text and QR codes must stay whole, so they are never treated as artwork. */
export function isReadable({ node }: Part): boolean {
  return node.type === 'text' || node.type === 'qr';
}

/** True for large, faint artwork, such as a glow or thin rings. */
export function isBackdrop(part: Part, context: LayoutContext): boolean {
  const { design, growth } = context;
  const isLarge = (leaf: LeafNode) =>
    fillsPage(createPart(leaf, context), MIN_BACKDROP_RATIO, growth);
  const largeLeaves = getLeafNodes(design, [part.node.id]).filter(isLarge);
  return largeLeaves.length > 0 && largeLeaves.every(isTranslucentShape);
}

function isTranslucentShape({ type, opacity, fill }: LeafNode): boolean {
  return (type === 'path' || type === 'ellipse') && (opacity < 1 || !isPaintOpaque(fill));
}
