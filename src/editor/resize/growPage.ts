import { type Draft } from 'immer';

import { getPage, type Design, type Page } from '../../document/design';
import { getParent } from '../../document/tree';
import { createScale, createTranslation, type Matrix } from '../../geometry/matrix';
import { clampNumber } from '../../geometry/scalar';
import { transformNodes } from '../commands/transform';
import {
  createAxisPoint,
  getCrossAxis,
  getInterval,
  getMidpoint,
  getPageSide,
  spansPage,
  type GetOffset,
  type Growth,
  type Interval,
} from './growth';
import { arrangeInHalves } from './halves';
import { extendOutline, repeatOutline, stretchBorderOutline } from './outlines';
import { collectParts, END_ZONE_RATIO, isBackdrop, type LayoutContext, type Part } from './parts';
import { getPageOutline, reshapeNode } from './reshapeNode';
import { planSpacing } from './spacing';

/** Lays out the page's content, which already has its new scale, over the extra length. */
export function growPage(draft: Draft<Design>, page: Page, context: LayoutContext): void {
  const { design, growth } = context;
  const parts = collectParts(page, context);
  const { getOffset, getPartOffset } = planSpacing(parts, context);
  const getBorderOffset = createBorderOffsets(growth, getOffset);
  const halves = arrangeInHalves(parts, context);
  const createMove = (offset: number) => createTranslation(createAxisPoint(growth.axis, offset));

  for (const part of parts) {
    const { node, bounds } = part;
    switch (part.role) {
      case 'move':
        transformNodes(draft, [node.id], halves?.get(part) ?? createMove(getPartOffset(part)));
        break;
      case 'cover':
        transformNodes(draft, [node.id], createCoverMatrix(part, context));
        break;
      case 'extend':
        reshapeNode(draft, node, (outline) => extendOutline(outline, growth, getOffset));
        break;
      case 'repeat':
        reshapeNode(draft, node, (outline) =>
          repeatOutline(outline, getTile(part, context), getOffset(growth.length / 2), growth),
        );
        break;
      case 'border':
        if (getPageOutline(design, node).length > 0) {
          reshapeNode(draft, node, (outline) =>
            stretchBorderOutline(outline, growth, getBorderOffset),
          );
        } else {
          const offset = getBorderOffset(getMidpoint(getInterval(bounds, growth.axis)));
          transformNodes(draft, [node.id], createMove(offset));
        }
    }
  }
  const movedGuideAxis = growth.axis === 'x' ? 'v' : 'h';
  for (const guide of getPage(draft, page.id).guides) {
    if (guide.axis === movedGuideAxis) guide.position += getOffset(guide.position);
  }
}

function createBorderOffsets({ length, extraLength }: Growth, getOffset: GetOffset): GetOffset {
  return (position) => {
    if (position < END_ZONE_RATIO * length) return 0;
    return length - position < END_ZONE_RATIO * length ? extraLength : getOffset(position);
  };
}

/** A backdrop grows about its center. Other artwork keeps its visible end, clear of the content. */
function createCoverMatrix(part: Part, context: LayoutContext): Matrix {
  const { axis, length, extraLength, crossLength } = context.growth;
  const interval = getInterval(part.bounds, getCrossAxis(axis));
  const visibleEnds = [interval.start, interval.end].filter(
    (end) => getPageSide(end, crossLength) === 0,
  );
  const [visibleEnd] = visibleEnds.length === 1 && !isBackdrop(part, context) ? visibleEnds : [];
  const pivot = visibleEnd ?? clampNumber(getMidpoint(interval), 0, crossLength);
  const scale = (length + extraLength) / length;
  return createScale(scale, scale, createAxisPoint(axis, 0, pivot));
}

/**
 * The strips of a group are mirrored at the old page edges, so that they stay aligned. Their copies
 * overlap there, which the even-odd rule would leave unfilled.
 */
function getTile({ node, bounds }: Part, { design, growth }: LayoutContext): Interval {
  const interval = getInterval(bounds, growth.axis);
  const isEvenOdd = node.type === 'path' && node.fillRule === 'evenodd';
  const usesOwnBounds = isEvenOdd || !getParent(design, node.id);
  return usesOwnBounds && spansPage(interval, growth.length)
    ? interval
    : { start: 0, end: growth.length };
}
