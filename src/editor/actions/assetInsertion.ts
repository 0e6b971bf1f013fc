import { type Asset } from '../../catalog/assets/asset';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { type NodeId } from '../../document/node';
import { addPoints, scalePoint, type Point } from '../../geometry/point';
import { chooseVisibleColor, FILL_COLORS, STROKE_COLORS } from '../color/visibleColor';
import { type Editor } from '../editor';
import { getInsertionPoint, insertNodeAtCenter } from './insertion';

/** Fractions of the page's shorter side. */
const SIZE_RATIOS = { shape: 0.36, line: 0.5, icon: 0.2, emoji: 0.26 };
/** From the asset's center on each axis, in fractions of its size. */
const SAMPLE_OFFSETS = [-0.3, 0, 0.3];

/** Inserts the asset at the center of the view, in a color that contrasts with what lies there. */
export function insertAsset(editor: Editor, asset: Asset): Promise<NodeId | null> {
  const { widthPx, heightPx } = editor.document.design;
  const category = asset.geometry.type === 'line' ? 'line' : asset.kind;
  const size = Math.min(widthPx, heightPx) * SIZE_RATIOS[category];
  const candidates = category === 'shape' ? FILL_COLORS : STROKE_COLORS;
  const color = chooseVisibleColor(editor, candidates, getSamplePoints(editor, size));
  return insertNodeAtCenter(editor, `Add ${asset.kind}`, createAssetNode(asset, { size, color }));
}

/** Returns a grid of points beneath the asset, because a single point could lie on a letter. */
function getSamplePoints(editor: Editor, size: number): Point[] {
  const center = getInsertionPoint(editor);
  return SAMPLE_OFFSETS.flatMap((x) =>
    SAMPLE_OFFSETS.map((y) => addPoints(center, scalePoint({ x, y }, size))),
  );
}
