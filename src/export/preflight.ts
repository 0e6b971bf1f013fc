import { getPage, type Design, type PageId } from '../document/design';
import { type ImageNode, type NodeId, type QrNode, type TextNode } from '../document/node';
import { getPageRect, getPixelsPerUnit } from '../document/pageSize';
import { findQrColorProblem } from '../document/qrColors';
import { getPageMatrix, getVisibleLeafNodes } from '../document/tree';
import {
  containsBounds,
  expandBounds,
  intersectsBounds,
  transformBounds,
} from '../geometry/bounds';
import { getVisibleSourceRect } from '../render/imageItems';
import { getPageBounds } from '../render/nodeBounds';
import { getQrSymbol } from '../render/qrArtwork';
import { type TextEngine } from '../text/textLayout';

const MIN_PHOTO_DPI = 150;
/** A guillotine may cut this far inside the trim edge. */
const SAFE_MARGIN_MM = 3;
/** A phone camera cannot focus closely enough to resolve smaller modules. */
const MIN_QR_MODULE_MM = 0.3;

type PrintProblem =
  | { kind: 'lowResolution'; dpi: number }
  | { kind: 'nearTrimEdge' }
  | { kind: 'lowContrastQr' | 'invertedQr' | 'smallQr' }
  | { kind: 'missingGlyphs'; characters: string[] };

export type PrintWarning = PrintProblem & { nodeId: NodeId; pageId: PageId };

/** Returns what would print badly, for the nodes that are visible on the given pages. */
export async function findPrintWarnings(
  design: Design,
  pageIds: readonly PageId[],
  textEngine: TextEngine,
): Promise<PrintWarning[]> {
  const warnings: PrintWarning[] = [];
  for (const pageId of pageIds) {
    const nodes = getVisibleLeafNodes(design, getPage(design, pageId).rootLayerIds);
    await textEngine.loadTexts(nodes.filter((node) => node.type === 'text'));
    for (const node of nodes) {
      if (node.type !== 'text' && node.type !== 'image' && node.type !== 'qr') continue;
      const pageBounds = getPageBounds(design, node.id, textEngine);
      if (!intersectsBounds(pageBounds, getPageRect(design))) continue;
      const problems = findProblems(design, node, textEngine);
      warnings.push(...problems.map((problem) => ({ ...problem, nodeId: node.id, pageId })));
    }
  }
  return warnings;
}

function findProblems(
  design: Design,
  node: TextNode | ImageNode | QrNode,
  textEngine: TextEngine,
): PrintProblem[] {
  switch (node.type) {
    case 'text':
      return findTextProblems(design, node, textEngine);
    case 'image':
      return findPhotoProblems(design, node);
    case 'qr':
      return findQrProblems(design, node);
  }
}

function findQrProblems(design: Design, node: QrNode): PrintProblem[] {
  const colorProblem = findQrColorProblem(design, node);
  const widthMm = node.width / getPixelsPerUnit({ unit: 'mm', dpi: design.dpi });
  const moduleWidthMm = widthMm / getQrSymbol(node.content).sideLength;
  const problems: PrintProblem[] = [];
  if (colorProblem === 'lowContrast') problems.push({ kind: 'lowContrastQr' });
  if (colorProblem === 'inverted') problems.push({ kind: 'invertedQr' });
  if (moduleWidthMm < MIN_QR_MODULE_MM) problems.push({ kind: 'smallQr' });
  return problems;
}

function findPhotoProblems(design: Design, node: ImageNode): PrintProblem[] {
  if (!node.photo) return [];
  const sourceWidthPx = getVisibleSourceRect(node.photo, node).width * node.photo.widthPx;
  const dpi = Math.round((sourceWidthPx / node.width) * design.dpi);
  return dpi < MIN_PHOTO_DPI ? [{ kind: 'lowResolution', dpi }] : [];
}

function findTextProblems(design: Design, node: TextNode, textEngine: TextEngine): PrintProblem[] {
  if (node.content.trim() === '') return [];
  const { inkBounds, missingCharacters: characters } = textEngine.layoutText(node);
  const marginPx = SAFE_MARGIN_MM * getPixelsPerUnit({ unit: 'mm', dpi: design.dpi });
  const safeArea = expandBounds(getPageRect(design), -marginPx);
  const problems: PrintProblem[] = [];
  if (characters.length > 0) problems.push({ kind: 'missingGlyphs', characters });
  if (!containsBounds(safeArea, transformBounds(inkBounds, getPageMatrix(design, node.id)))) {
    problems.push({ kind: 'nearTrimEdge' });
  }
  return problems;
}
