import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type NodeId, type TextNode } from '../../document/node';
import { type TextProps } from '../../document/textProps';
import { moveOrigin } from '../../document/transform';
import { getNode, getPageMatrix } from '../../document/tree';
import { ALIGNMENT_RATIOS } from '../../text/textBox';
import { type TextEngine } from '../../text/textLayout';
import { getBaseDesign } from '../commands/command';
import { updateNodesOfType } from '../commands/nodes';

/** The distance from the page's edge at which typed text starts to wrap, in page widths. */
const WRAP_MARGIN_RATIO = 0.06;
const MIN_WRAP_WIDTH_EM = 4;

type TextBoxFields = Pick<TextNode, 'transform' | 'width'>;

/** Sets fields on the text nodes among `nodeIds`, and adjusts their boxes so that the change shows. */
export function updateTextStyle(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  fields: Partial<TextProps>,
  textEngine: TextEngine,
): void {
  for (const nodeId of nodeIds) {
    const node = getNode(getBaseDesign(draft), nodeId);
    if (node.type !== 'text') continue;
    updateNodesOfType(draft, [nodeId], 'text', {
      ...adjustBox(node, fields, textEngine),
      ...fields,
    });
  }
}

/** Text of automatic width starts to wrap when `content` would carry it past the page's margin. */
export function setTextContent(
  draft: Draft<Design>,
  nodeId: NodeId,
  content: string,
  textEngine: TextEngine,
): void {
  const design = getBaseDesign(draft);
  const node = getNode(design, nodeId);
  updateNodesOfType(draft, [nodeId], 'text', { content });
  if (node.type !== 'text' || node.sizing !== 'auto' || node.curveAngle !== 0) return;
  const maxWidth = getWidthWithinMargins(design, node);
  const crossesMargin =
    measureWidth(node, textEngine) <= maxWidth &&
    measureWidth({ ...node, content }, textEngine) > maxWidth;
  if (crossesMargin && maxWidth >= MIN_WRAP_WIDTH_EM * node.size) {
    updateNodesOfType(draft, [nodeId], 'text', { ...resizeBox(node, maxWidth), sizing: 'wrap' });
  }
}

function adjustBox(
  node: TextNode,
  { align, sizing, size }: Partial<TextProps>,
  textEngine: TextEngine,
): TextBoxFields | null {
  // An automatic box is fitted to its content first, so that the text stays where it is.
  if (node.sizing === 'auto' && (align || sizing)) {
    return resizeBox(node, measureWidth(node, textEngine));
  }
  if (node.sizing !== 'shrink' || size === undefined) return null;
  // The box widens, or the text would shrink straight back from the chosen size.
  const { bounds, drawnSize } = textEngine.layoutText({ ...node, curveAngle: 0 });
  const shrunkTop = (bounds.height * (1 - drawnSize / node.size)) / 2;
  const fittingSize = textEngine.layoutText({ ...node, size, curveAngle: 0 }).drawnSize;
  return resizeBox(node, (node.width * size) / fittingSize, shrunkTop);
}

/** Resizes about the point that the text is aligned to. */
function resizeBox(node: TextNode, width: number, top = 0): TextBoxFields {
  const x = (node.width - width) * ALIGNMENT_RATIOS[node.align];
  return { transform: moveOrigin(node.transform, { x, y: top }), width };
}

function measureWidth(node: TextNode, textEngine: TextEngine): number {
  return textEngine.layoutText(node.curveAngle === 0 ? node : { ...node, curveAngle: 0 }).bounds
    .width;
}

/** Returns infinity for rotated or flipped text, which does not grow toward a margin. */
function getWidthWithinMargins(design: Design, node: TextNode): number {
  const { a: scaleX, e: originX } = getPageMatrix(design, node.id);
  if (scaleX !== 1) return Infinity;
  const leftShare = ALIGNMENT_RATIOS[node.align];
  const anchorX = originX + node.width * leftShare;
  const margin = design.widthPx * WRAP_MARGIN_RATIO;
  return Math.min(
    leftShare > 0 ? (anchorX - margin) / leftShare : Infinity,
    leftShare < 1 ? (design.widthPx - margin - anchorX) / (1 - leftShare) : Infinity,
  );
}
