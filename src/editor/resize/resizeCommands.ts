import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { getPageSize, type PageSize } from '../../document/pageSize';
import { getPrintedBounds } from '../../export/imposition/layOutSheets';
import { createScale } from '../../geometry/matrix';
import { type Axis } from '../../geometry/point';
import { type TextEngine } from '../../text/textLayout';
import { getBaseDesign, type Command } from '../commands/command';
import { transformNodes } from '../commands/transform';
import { growPage } from './growPage';
import { getPageSide, type Growth } from './growth';
import { extendOutline } from './outlines';
import { canExtendPart, createPart } from './parts';
import { reshapeNode } from './reshapeNode';

/**
 * Returns the commands that give a design the page size `size` and lay out every page for it. The
 * content is scaled uniformly to fit, then spread along the axis that has room left. The design's
 * texts must be loaded in `textEngine`.
 */
export function createResizeCommands(size: PageSize, textEngine: TextEngine): Command[] {
  return [
    (draft) => scaleContent(draft, size),
    (draft) => growPages(draft, size, textEngine),
    (draft) => Object.assign(draft, getPageSize(size)),
    (draft) => extendIntoBleed(draft, 'x', textEngine),
    (draft) => extendIntoBleed(draft, 'y', textEngine),
  ];
}

function scaleContent(draft: Draft<Design>, size: PageSize): void {
  const design = getBaseDesign(draft);
  const scale = getFitScale(design, size);
  const rootIds = design.pages.flatMap(({ rootLayerIds }) => rootLayerIds);
  transformNodes(draft, rootIds, createScale(scale, scale));
  for (const guide of draft.pages.flatMap(({ guides }) => guides)) guide.position *= scale;
}

function growPages(draft: Draft<Design>, size: PageSize, textEngine: TextEngine): void {
  const design = getBaseDesign(draft);
  const scale = getFitScale(design, size);
  const extraWidth = size.widthPx - design.widthPx * scale;
  const extraHeight = size.heightPx - design.heightPx * scale;
  const growth =
    extraWidth > extraHeight
      ? createGrowth(size, 'x', extraWidth)
      : createGrowth(size, 'y', extraHeight);
  if (growth.extraLength === 0) return;
  for (const page of design.pages) growPage(draft, page, { design, growth, textEngine });
}

/** On a print page, lengthens bands and photos that end between the trim edge and the bleed edge. */
function extendIntoBleed(draft: Draft<Design>, axis: Axis, textEngine: TextEngine): void {
  const design = getBaseDesign(draft);
  if (design.unit === 'px') return;
  const growth = createGrowth(design, axis, 0);
  const context = { design, growth, textEngine };
  const bleedPx = -getPrintedBounds(design, { hasBleed: true }).x;
  const getOffset = (position: number) => {
    const side = getPageSide(position, growth.length);
    const overshoot = side === 1 ? position - growth.length : -position;
    return side * Math.max(0, bleedPx - overshoot);
  };
  for (const node of Object.values(design.nodes)) {
    if (node.type === 'group' || node.type === 'text') continue;
    if (!canExtendPart(createPart(node, context), context)) continue;
    reshapeNode(draft, node, (outline) => extendOutline(outline, growth, getOffset));
  }
}

function createGrowth({ widthPx, heightPx }: PageSize, axis: Axis, extraLength: number): Growth {
  const [newLength, crossLength] = axis === 'x' ? [widthPx, heightPx] : [heightPx, widthPx];
  return { axis, length: newLength - extraLength, extraLength, crossLength };
}

function getFitScale(source: PageSize, target: PageSize): number {
  return Math.min(target.widthPx / source.widthPx, target.heightPx / source.heightPx);
}
