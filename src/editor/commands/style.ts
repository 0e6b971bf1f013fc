import { type Draft } from 'immer';

import { getPage, type Background, type Design, type PageId } from '../../document/design';
import { type DesignNode, type NodeId } from '../../document/node';
import { getColorSchemeNodes, mapNodeColors, mapPaintColors } from '../../document/nodeColors';
import { type PageSize } from '../../document/pageSize';
import { BLACK, createSolidPaint, type Color, type Paint, type Stroke } from '../../document/paint';
import { getLeafNodes, getNode } from '../../document/tree';
import { getBaseDesign } from './command';
import { updateNodesOfType } from './nodes';

/** The width of a new stroke, as a fraction of the shorter page side. */
const DEFAULT_STROKE_WIDTH_RATIO = 0.008;
/** The width of a new text outline, as a fraction of the text size. */
const DEFAULT_OUTLINE_WIDTH_RATIO = 0.04;

export type ColorReplacements = ReadonlyMap<Color, Color>;

/** Sets the fill of the nodes, or of their leaves when they are groups. */
export function setFill(draft: Draft<Design>, nodeIds: readonly NodeId[], fill: Paint): void {
  for (const { id } of getLeafNodes(getBaseDesign(draft), nodeIds)) {
    Object.assign(getNode(draft, id), { fill });
  }
}

/** A stroke that receives only a paint or only a width gets a default for the other, so it shows. */
export function updateStroke(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  fields: Partial<Stroke>,
): void {
  const design = getBaseDesign(draft);
  for (const node of getLeafNodes(design, nodeIds)) {
    const stroke = { ...node.stroke, ...fields };
    if (fields.paint && stroke.paint.kind !== 'none' && stroke.width === 0) {
      stroke.width =
        node.type === 'text'
          ? node.size * DEFAULT_OUTLINE_WIDTH_RATIO
          : getDefaultStrokeWidth(design);
    }
    if (fields.width && stroke.paint.kind === 'none') stroke.paint = createSolidPaint(BLACK);
    Object.assign(getNode(draft, node.id), { stroke });
  }
}

export function getDefaultStrokeWidth({ widthPx, heightPx }: PageSize): number {
  return Math.min(widthPx, heightPx) * DEFAULT_STROKE_WIDTH_RATIO;
}

/** Sets the paint that gives each leaf its color: the stroke of an icon or line, otherwise the fill. */
export function setMainColor(draft: Draft<Design>, nodeIds: readonly NodeId[], color: Color): void {
  const paint = createSolidPaint(color);
  for (const node of getLeafNodes(getBaseDesign(draft), nodeIds)) {
    if (node.type === 'emoji' || node.type === 'image') continue;
    if (node.type === 'qr') updateNodesOfType(draft, [node.id], 'qr', { moduleColor: color });
    else if (isStrokeOnly(node)) updateStroke(draft, [node.id], { paint });
    else setFill(draft, [node.id], paint);
  }
}

/** True for an icon and for an open path without a fill. */
export function isStrokeOnly(node: DesignNode): boolean {
  if (node.type === 'icon') return true;
  return (
    node.type === 'path' && node.fill.kind === 'none' && node.subpaths.some(({ closed }) => !closed)
  );
}

export function updateBackground(
  draft: Draft<Design>,
  pageId: PageId,
  fields: Partial<Background>,
): void {
  const { background } = getPage(getBaseDesign(draft), pageId);
  getPage(draft, pageId).background = { ...background, ...fields };
}

/** Replaces colors on every page, in backgrounds too. */
export function replaceDesignColors(draft: Draft<Design>, replacements: ColorReplacements): void {
  const design = getBaseDesign(draft);
  const mapColor = (color: Color) => replacements.get(color) ?? color;
  for (const node of getColorSchemeNodes(design)) {
    draft.nodes[node.id] = Object.freeze(mapNodeColors(node, mapColor));
  }
  for (const { id, background } of design.pages) {
    updateBackground(draft, id, { paint: mapPaintColors(background.paint, mapColor) });
  }
}
