import { type Draft } from 'immer';

import { type Palette } from '../../catalog/palettes';
import { interpolateColors } from '../../document/color';
import { type Design } from '../../document/design';
import { type TextNode } from '../../document/node';
import { listDesignColors, listPaintColors, mapPaintColors } from '../../document/nodeColors';
import { BLACK, isStrokeVisible, WHITE, type Color, type Paint } from '../../document/paint';
import { makeColorsScannable } from '../../document/qrColors';
import { getNode } from '../../document/tree';
import { type RenderResources } from '../../render/resources';
import { getBaseDesign } from '../commands/command';
import { updateNodesOfType } from '../commands/nodes';
import { replaceDesignColors, type ColorReplacements } from '../commands/style';
import { type Editor } from '../editor';
import { mapColorsToPalette } from './paletteMapping';
import { sampleTextBackdrops } from './textBackdrops';
import { getMinContrast, isDarkBackdrop } from './visibleColor';

const READABLE_CONTRAST_RATIO = 4.5;
const CONTRASTING_OUTLINE_MIN_RATIO = 3;
const MIX_STEP_COUNT = 20;

/** The colors around a text, before and after the palette is applied. */
interface Backdrops {
  originalBackdrop: readonly Color[];
  backdrop: readonly Color[];
}

/** Trying one palette after another maps the original colors each time, so they do not drift. */
const originalsByRecoloredDesign = new WeakMap<Design, Design>();

/** Recolors the whole design as one undo step. */
export function applyPalette({ document, resources }: Editor, palette: Palette): void {
  const originalDesign = originalsByRecoloredDesign.get(document.design) ?? document.design;
  const replacements = mapColorsToPalette(listDesignColors(originalDesign), palette.colors);
  document.runTransaction(
    'Apply palette',
    (draft) => Object.assign(draft, originalDesign),
    (draft) => replaceDesignColors(draft, replacements),
    restoreQrContrast,
    (draft) => restoreTextContrast(draft, originalDesign, replacements, resources),
  );
  originalsByRecoloredDesign.set(document.design, originalDesign);
}

function restoreQrContrast(draft: Draft<Design>): void {
  for (const node of Object.values(getBaseDesign(draft).nodes)) {
    if (node.type === 'qr') updateNodesOfType(draft, [node.id], 'qr', makeColorsScannable(node));
  }
}

/** Gives each text its original contrast against its backdrop, up to `READABLE_CONTRAST_RATIO`. */
function restoreTextContrast(
  draft: Draft<Design>,
  originalDesign: Design,
  replacements: ColorReplacements,
  resources: RenderResources,
): void {
  const originalBackdrops = sampleTextBackdrops(originalDesign, resources);
  for (const [nodeId, backdrop] of sampleTextBackdrops(getBaseDesign(draft), resources)) {
    const originalNode = getNode(originalDesign, nodeId);
    const originalBackdrop = originalBackdrops.get(nodeId);
    if (originalNode.type !== 'text' || !originalBackdrop) continue;
    const paints = getReadablePaints(originalNode, replacements, { originalBackdrop, backdrop });
    updateNodesOfType(draft, [nodeId], 'text', paints);
  }
}

/** Hollow text is read by its outline, and a fill inside a contrasting outline against that outline. */
function getReadablePaints(
  { fill, stroke }: TextNode,
  replacements: ColorReplacements,
  pageBackdrops: Backdrops,
): Partial<Pick<TextNode, 'fill' | 'stroke'>> {
  const replaceColor = (color: Color) => replacements.get(color) ?? color;
  const recolorPaint = (paint: Paint, { originalBackdrop, backdrop }: Backdrops) =>
    mapPaintColors(paint, (color) => {
      const minRatio = Math.min(getMinContrast(color, originalBackdrop), READABLE_CONTRAST_RATIO);
      return ensureContrast(replaceColor(color), backdrop, minRatio);
    });
  if (fill.kind === 'none')
    return { stroke: { ...stroke, paint: recolorPaint(stroke.paint, pageBackdrops) } };

  const outlineColors = isStrokeVisible(stroke) ? listPaintColors(stroke.paint) : [];
  const hasContrastingOutline = outlineColors.some(
    (color) => getMinContrast(color, listPaintColors(fill)) >= CONTRASTING_OUTLINE_MIN_RATIO,
  );
  const outlineBackdrops = {
    originalBackdrop: outlineColors,
    backdrop: outlineColors.map(replaceColor),
  };
  return { fill: recolorPaint(fill, hasContrastingOutline ? outlineBackdrops : pageBackdrops) };
}

/** Mixes in the least black or white that reaches `minRatio` against every color of `backdrop`. */
function ensureContrast(color: Color, backdrop: readonly Color[], minRatio: number): Color {
  const extreme = isDarkBackdrop(backdrop) ? WHITE : BLACK;
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = interpolateColors(color, extreme, step / MIX_STEP_COUNT);
    if (getMinContrast(candidate, backdrop) >= minRatio) return candidate;
  }
  return extreme;
}
