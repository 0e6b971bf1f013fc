import { type Asset } from '../../catalog/assets/asset';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { type NodeId } from '../../document/node';
import { chooseVisibleColor, FILL_COLORS, STROKE_COLORS } from '../color/visibleColor';
import { type Editor } from '../editor';
import { insertNodeAtCenter } from './insertion';

/** Fractions of the page's shorter side. */
const SIZE_RATIOS = { shape: 0.36, line: 0.5, icon: 0.2, emoji: 0.26 };

/** Inserts the asset at the center of the view, in a color that contrasts with what lies there. */
export function insertAsset(editor: Editor, asset: Asset): Promise<NodeId | null> {
  const { widthPx, heightPx } = editor.document.design;
  const category = asset.geometry.type === 'line' ? 'line' : asset.kind;
  const size = Math.min(widthPx, heightPx) * SIZE_RATIOS[category];
  const color = chooseVisibleColor(editor, category === 'shape' ? FILL_COLORS : STROKE_COLORS);
  return insertNodeAtCenter(editor, `Add ${asset.kind}`, createAssetNode(asset, { size, color }));
}
