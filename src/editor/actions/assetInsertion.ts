import { type Asset } from '../../catalog/assets/asset';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { getContrastRatio, interpolateColors } from '../../document/color';
import { type NodeId } from '../../document/node';
import { WHITE, type Color } from '../../document/paint';
import { type Editor } from '../editor';
import { readArtworkColor } from '../scene/artwork';
import { getInsertionPoint, insertNodeAtCenter } from './insertion';

/** Fractions of the page's shorter side. */
const SIZE_RATIOS = { shape: 0.36, line: 0.5, icon: 0.2, emoji: 0.26 };
/** In order of preference. Every backdrop has enough contrast with at least one color of a list. */
const FILL_COLORS: readonly Color[] = ['#6C4CF1', '#FFC94A', '#1B1B2F', WHITE];
const STROKE_COLORS: readonly Color[] = ['#1B1B2F', WHITE];
/** The WCAG minimum for graphics is 3. */
const MIN_CONTRAST_RATIO = 4;

/** Inserts the asset at the center of the view, in a color that contrasts with what lies there. */
export function insertAsset(editor: Editor, asset: Asset): Promise<NodeId | null> {
  const { widthPx, heightPx } = editor.document.design;
  const category = asset.geometry.type === 'line' ? 'line' : asset.kind;
  const size = Math.min(widthPx, heightPx) * SIZE_RATIOS[category];
  const color = chooseVisibleColor(editor, category === 'shape' ? FILL_COLORS : STROKE_COLORS);
  return insertNodeAtCenter(editor, `Add ${asset.kind}`, createAssetNode(asset, { size, color }));
}

function chooseVisibleColor(editor: Editor, candidates: readonly Color[]): Color {
  const sample = readArtworkColor(editor, getInsertionPoint(editor));
  const backdrop = sample ? interpolateColors(WHITE, sample.color, sample.alpha) : WHITE;
  return (
    candidates.find((color) => getContrastRatio(color, backdrop) >= MIN_CONTRAST_RATIO) ?? WHITE
  );
}
