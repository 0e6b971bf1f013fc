import { type LeafData } from '../../document/nodeData';
import { rasterizeDrawing } from '../../export/raster/rasterize';
import { createBounds, createStretchMatrix, fitSize, type Size } from '../../geometry/bounds';
import { buildLeafItem } from '../../render/buildDisplayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { convertToSkiaMatrix } from '../../render/skia/skiaPath';

/** Returns the data URI of a transparent PNG that `text` is fitted into. */
export async function renderTextPreview(
  text: LeafData<'text'>,
  sizePx: Size,
  resources: RenderResources,
): Promise<string> {
  const node = { ...text, id: 'preview' };
  await resources.textEngine.loadTexts([node]);
  const item = buildLeafItem(node, resources);
  const fittedBounds = fitSize(item.bounds, createBounds(sizePx), 'contain');
  return rasterizeDrawing(
    resources.skia,
    sizePx,
    (canvas) => {
      canvas.concat(convertToSkiaMatrix(createStretchMatrix(item.bounds, fittedBounds)));
      drawItems(canvas, [item], resources);
    },
    (image) => `data:image/png;base64,${image.encodeToBase64()}`,
  );
}
