import { createRect, createText } from '../../src/catalog/templates/nodeBuilder';
import {
  createLinearGradient,
  createRadialGradient,
} from '../../src/catalog/templates/paintBuilder';
import { createSolidPaint, NO_STROKE } from '../../src/document/paint';
import { updateNodes } from '../../src/editor/commands/nodes';
import { readArtworkColor, recordArtwork } from '../../src/editor/scene/artwork';
import { createDesignWithNodes } from '../support/outputs';
import { createImageData, openTestSession } from '../support/testSession';
import { trackSkiaObjects } from '../support/trackSkiaObjects';

const BOX = { name: '', x: 10, y: 10, width: 80, height: 80 };
const COLORS = ['#E63946', '#219EBC'];
const SHADOW = { color: '#000000', alpha: 0.5, offsetX: 2, offsetY: 2, blur: 4 };
const STROKE = { ...NO_STROKE, paint: createSolidPaint('#000000'), width: 2 };

function createDesign(designNumber, photo) {
  const text = createText({ ...BOX, content: `Design ${designNumber}`, size: 10, fill: '#000000' });
  const nodes = [
    { ...createImageData(photo), cornerRadius: 8, opacity: 0.8 },
    { ...createRect({ ...BOX, fill: createRadialGradient(COLORS) }), shadow: SHADOW },
    {
      ...createRect({ ...BOX, fill: createLinearGradient(30, COLORS) }),
      stroke: { ...STROKE, dashPattern: [3, 2] },
    },
    { ...text, stroke: STROKE, shadow: SHADOW },
  ];
  const design = createDesignWithNodes(nodes, { size: { width: 100, height: 100, unit: 'px' } });
  return { ...design, id: `design-${designNumber}` };
}

/** Opens the design, draws it, previews an edit, samples a color and closes it. */
async function openAndCloseDesign({ sessions }, design) {
  const session = await sessions.openSession(design.id);
  const { editor } = session;
  const nodeIds = design.pages[0].rootLayerIds;
  recordArtwork(editor).dispose();
  const transaction = editor.document.beginTransaction('Opacity', nodeIds);
  transaction.update((draft) => updateNodes(draft, nodeIds, { opacity: 0.5 }));
  recordArtwork(editor).dispose();
  transaction.commit();
  readArtworkColor(editor, { x: 50, y: 50 });
  await sessions.closeSession(session);
}

/** A font keeps one path for each glyph that it has drawn, so a first design draws every digit. */
async function launchWithDesigns(designCount) {
  const context = await openTestSession();
  const { app } = context;
  const photo = await context.storePhoto();
  const digitDesign = createDesign(1234567890, photo);
  const designs = Array.from({ length: designCount }, (_, index) => createDesign(index, photo));
  for (const design of [digitDesign, ...designs]) await app.library.createDesign(design);
  await context.closeSession();
  await openAndCloseDesign(app, digitDesign);
  return { app, designs };
}

test('opening and closing 50 designs leaks no Skia object', async () => {
  const { app, designs } = await launchWithDesigns(50);
  const { listLiveObjects } = trackSkiaObjects();

  for (const design of designs) await openAndCloseDesign(app, design);

  expect(listLiveObjects()).toEqual([]);
});

test('an open design holds images, pictures and paths, which the leak check can see', async () => {
  const { app, designs } = await launchWithDesigns(1);
  const { listLiveObjects } = trackSkiaObjects();

  recordArtwork((await app.sessions.openSession(designs[0].id)).editor).dispose();

  expect(new Set(listLiveObjects())).toEqual(new Set(['Image', 'Picture', 'Path']));
});

test('a thumbnail holds no Skia object once its design has been opened and closed', async () => {
  const { app, designs } = await launchWithDesigns(1);
  const summary = app.library.summaries.find(({ id }) => id === designs[0].id);
  const { listLiveObjects } = trackSkiaObjects();

  const thumbnailUri = await app.library.loadThumbnailUri(summary);
  await openAndCloseDesign(app, designs[0]);

  expect(thumbnailUri).not.toBeNull();
  expect(listLiveObjects()).toEqual([]);
});
