import { createTestEditor } from '../../../test/support/createTestEditor';
import { getAsset } from '../../catalog/assets/assetCatalog';
import { createAssetNode } from '../../catalog/assets/assetNodes';
import { createLinearGradient } from '../../catalog/templates/paintBuilder';
import { listPaintColors } from '../../document/nodeColors';
import { findColorUsage, getUsageColor, setUsageColor } from './colorUsage';

const RED = '#FF0000';
const GREEN = '#00FF00';
const BLUE = '#0000FF';

function tryColors({ document }, owners, sourceColor, newColors) {
  const usage = findColorUsage(owners, sourceColor);
  for (const color of newColors) {
    document.runTransaction('Recolor', (draft) => setUsageColor(draft, usage, color));
  }
  return usage;
}

test('trying a color that is already in use does not merge the two colors', () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ fill: createLinearGradient(0, [RED, GREEN]) });

  tryColors(editor, [editor.getNode(nodeId)], RED, [GREEN, BLUE]);

  expect(listPaintColors(editor.getNode(nodeId).fill)).toEqual([BLUE, GREEN]);
});

test('a usage includes the page background', () => {
  const editor = createTestEditor();

  tryColors(editor, [editor.getPage()], '#FFFFFF', [BLUE]);

  expect(editor.getPage().background.paint.color).toBe(BLUE);
});

test('the color of a usage follows an undo', () => {
  const editor = createTestEditor();
  const usage = tryColors(editor, [editor.getPage()], '#FFFFFF', [GREEN, BLUE]);

  editor.document.undo();

  expect(getUsageColor(editor.document.design, usage)).toBe(GREEN);
});

test('recoloring an emoji twice keeps its original color as the key', () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createAssetNode(getAsset('emoji:1f600'), { size: 90, color: RED }));

  tryColors(editor, [editor.getNode(nodeId)], '#FFCC4D', [GREEN, BLUE]);

  expect(editor.getNode(nodeId).colorOverrides).toEqual({ '#FFCC4D': BLUE });
});
