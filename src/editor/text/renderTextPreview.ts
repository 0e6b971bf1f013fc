import { type LeafData } from '../../document/nodeData';
import { fitSize, type Size } from '../../geometry/bounds';
import { encodePngDataUri, rasterizeDrawing } from '../../images/rasterImage';
import { buildLeafItem } from '../../render/buildDisplayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { fitCanvas } from '../../render/skia/fitCanvas';

/** Returns the data URI of a transparent PNG that `text` is fitted into. */
export async function renderTextPreview(
  text: LeafData<'text'>,
  sizePx: Size,
  resources: RenderResources,
): Promise<string> {
  const node = { ...text, id: 'preview' };
  await resources.textEngine.loadTexts([node]);
  const item = buildLeafItem(node, resources);
  const viewBox = fitSize(sizePx, item.bounds, 'cover');
  return rasterizeDrawing(
    resources.skia,
    sizePx,
    (canvas) => {
      fitCanvas(canvas, viewBox, sizePx);
      drawItems(canvas, [item], resources);
    },
    encodePngDataUri,
  );
}
