import { type LeafData } from '../../src/document/nodeData';
import { encodeImage } from '../../src/export/raster/encodeImage';
import { fitSize, type Size } from '../../src/geometry/bounds';
import { rasterizeDrawing } from '../../src/images/rasterImage';
import { buildLeafItem } from '../../src/render/buildDisplayList';
import { type RenderResources } from '../../src/render/resources';
import { drawItems } from '../../src/render/skia/drawItems';
import { fitCanvas } from '../../src/render/skia/fitCanvas';

/** Returns a transparent PNG that `text` is fitted into. */
export async function renderTextPreview(
  text: LeafData<'text'>,
  sizePx: Size,
  resources: RenderResources,
): Promise<Uint8Array> {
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
    (image) => encodeImage(image, 'png'),
  );
}
