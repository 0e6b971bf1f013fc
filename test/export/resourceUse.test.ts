import { createGroup, createRect } from '../../src/catalog/templates/nodeBuilder';
import { createDesignWithNodes, exportPdf, exportSvg, renderOutput } from '../support/outputs';
import { trackSkiaObjects } from '../support/trackSkiaObjects';
import { createFeatureDesign } from './featureDesign';

const SMALL_SIZE = { width: 40, height: 30 };

test.each(['png', 'svg', 'pdf'])('a %s export leaks no Skia object', async (output) => {
  const design = await createFeatureDesign();
  // The first export fills the glyph caches.
  await renderOutput(design, output, SMALL_SIZE);
  const { listLiveObjects } = trackSkiaObjects();

  await renderOutput(design, output, SMALL_SIZE);

  expect(listLiveObjects()).toEqual([]);
});

test.each([
  ['SVG', exportSvg],
  ['PDF', exportPdf],
])('20 nested sharp shadows do not double the %s 20 times', async (_label, exportFile) => {
  const shadow = { color: '#000000', alpha: 0.5, offsetX: 1, offsetY: 1, blur: 0 };
  let node = createRect({ name: '', x: 0, y: 0, width: 10, height: 10, fill: '#FF0000' });
  for (let depth = 0; depth < 20; depth++) node = createGroup({ name: '', shadow }, [node]);

  const bytes = await exportFile(createDesignWithNodes([node]));

  expect(bytes.length).toBeLessThan(100_000);
});
