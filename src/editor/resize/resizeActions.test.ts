import { createImage } from '../../../test/export/fixtures';
import { createSequentialIds } from '../../../test/fakes/createFakeServices';
import { createTestEditor } from '../../../test/support/createTestEditor';
import { SIZE_PRESETS } from '../../catalog/sizePresets';
import { createEllipse, createPath } from '../../catalog/templates/nodeBuilder';
import { createDesignFromTemplate } from '../../catalog/templates/template';
import { TEMPLATES } from '../../catalog/templates/templates';
import { createPageSize, getPageRect } from '../../document/pageSize';
import { FULL_CROP_RECT } from '../../document/photo';
import { getPageMatrix } from '../../document/tree';
import { containsBounds, transformBounds } from '../../geometry/bounds';
import { addPage } from '../pages/pageActions';
import { getPageSubpaths } from '../path/pageSubpaths';
import { createResizedDesign, resizeDesign } from './resizeActions';

const PAGE = { name: '', x: 0, y: 0, width: 1000, height: 1000 };
const PHOTO = { imageId: 'a'.repeat(64), widthPx: 100, heightPx: 100, cropRect: FULL_CROP_RECT };
const HILL_PATH_DATA = 'M0 800C300 600 700 900 1000 700V1000H0Z';

const createPixelSize = (width, height) => createPageSize({ width, height, unit: 'px' });
const resizeTo = (editor, width, height) => resizeDesign(editor, createPixelSize(width, height));
const addPath = (editor, pathData) =>
  editor.addNode(createPath({ name: '', pathData, fill: '#000000' }));

/** Returns left, top, right and bottom in whole px. */
function getEdges(editor, nodeId) {
  const { x, y, width, height } = editor.getNodeBounds(nodeId);
  return [x, y, x + width, y + height].map((value) => Math.round(value) + 0);
}

test('a page of the same proportions scales the nodes and guides of every page', async () => {
  const editor = createTestEditor();
  addPage(editor);
  const nodeId = editor.addRect({ x: 100, y: 200 });
  editor.document.runTransaction('Guide', (draft) => {
    draft.pages[1].guides = [{ id: 'guide', axis: 'v', position: 100 }];
  });

  await resizeTo(editor, 500, 500);

  expect(getEdges(editor, nodeId)).toEqual([50, 100, 100, 150]);
  expect(editor.getPage().guides[0].position).toBe(50);
});

test('one undo reverts a resize', async () => {
  const editor = createTestEditor();
  addPath(editor, HILL_PATH_DATA);
  const originalDesign = editor.document.design;
  await resizeTo(editor, 1920, 1080);

  editor.document.undo();

  expect(editor.document.design).toEqual(originalDesign);
});

test('trying sizes in a row does not shrink the content further', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ x: 450, y: 450 });

  await resizeTo(editor, 2000, 1000);
  await resizeTo(editor, 1000, 2000);

  expect(getEdges(editor, nodeId)).toEqual([450, 950, 550, 1050]);
});

test('creating a resized design leaves the open design as it is', async () => {
  const editor = createTestEditor();

  const design = await createResizedDesign(editor, createPixelSize(500, 800));

  expect([design.heightPx, editor.document.design.heightPx]).toEqual([800, 1000]);
});

test('a full-page photo covers the new page', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createImage(PHOTO, PAGE));

  await resizeTo(editor, 1000, 1800);

  expect(getEdges(editor, nodeId)).toEqual([0, 0, 1000, 1800]);
});

test('a full-page photo reaches the bleed edge of a print page', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createImage(PHOTO, PAGE));

  await resizeDesign(editor, createPageSize({ width: 100, height: 200, unit: 'mm', dpi: 254 }));

  expect(getEdges(editor, nodeId)).toEqual([-30, -30, 1030, 2030]);
});

test('full-page artwork is enlarged without distortion', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createEllipse({ ...PAGE, fill: '#000000' }));

  await resizeTo(editor, 2000, 1000);

  expect(getEdges(editor, nodeId)).toEqual([0, -500, 2000, 1500]);
});

test('artwork that runs off an edge still does, along with what overlaps it', async () => {
  const editor = createTestEditor();
  const disc = { name: '', x: 800, y: 100, width: 300, height: 300, fill: '#000000' };
  const nodeIds = [editor.addNode(createEllipse(disc)), editor.addRect({ x: 750, y: 200 })];
  editor.addRect({ x: 100, y: 600, width: 800 });

  await resizeTo(editor, 1500, 1000);

  expect(nodeIds.map((nodeId) => getEdges(editor, nodeId))).toEqual([
    [1300, 100, 1600, 400],
    [1250, 200, 1350, 300],
  ]);
});

test('overlapping artwork that runs off both edges stays together in the middle', async () => {
  const editor = createTestEditor();
  const disc = { name: '', y: 200, width: 700, height: 700, fill: '#000000' };
  const nodeIds = [-100, 400].map((x) => editor.addNode(createEllipse({ ...disc, x })));

  await resizeTo(editor, 1800, 1000);

  expect(nodeIds.map((nodeId) => getEdges(editor, nodeId)[0])).toEqual([300, 800]);
});

test('a large shape that runs off the top does not hold the content there', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addNode(createEllipse({ ...PAGE, y: -100, fill: '#000000' }));

  await resizeTo(editor, 1000, 1600);

  expect(getEdges(editor, nodeId)[1]).toBe(100);
});

test('a large shape that is cut off along an edge stays on that edge', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, 'M100 1000C100 0 900 0 900 1000Z');

  await resizeTo(editor, 1000, 1600);

  expect(getEdges(editor, nodeId)[3]).toBe(1600);
});

test('overlapping nodes keep their arrangement while separate ones move apart', async () => {
  const editor = createTestEditor();
  const nodeIds = [100, 150, 800].map((y) => editor.addRect({ x: 400, y }));

  await resizeTo(editor, 1000, 1950);

  expect(nodeIds.map((nodeId) => getEdges(editor, nodeId)[1])).toEqual([300, 350, 1550]);
});

test('artwork across the end of a band stays there', async () => {
  const editor = createTestEditor();
  const disc = { name: '', x: 600, y: -50, width: 400, height: 400, fill: '#000000' };
  const nodeIds = [
    editor.addRect({ width: 1000, height: 300 }),
    editor.addNode(createEllipse(disc)),
  ];
  editor.addRect({ x: 400, y: 600 });

  await resizeTo(editor, 1000, 1800);

  const [bandBottom, discBottom] = nodeIds.map((nodeId) => getEdges(editor, nodeId)[3]);
  expect(discBottom - bandBottom).toBe(50);
});

test('the corner ornaments of one path move apart and keep their size', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, 'M0 0H100Q100 100 0 100ZM1000 1000H900Q900 900 1000 900Z');

  await resizeTo(editor, 2000, 1000);

  const subpaths = getPageSubpaths(editor.document.design, editor.getNode(nodeId));
  expect(subpaths.map(({ points }) => Math.round(points[1].x))).toEqual([100, 1900]);
});

test('a path in two halves repeats along with the strip in its group', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, 'M0 100Q250 200 490 10ZM1000 100Q750 200 510 10Z');
  editor.addGroup([nodeId, addPath(editor, 'M0 0Q500 100 1000 0Z')]);

  await resizeTo(editor, 2000, 1000);

  expect(editor.getNode(nodeId).subpaths).toHaveLength(6);
});

test('a shape in the bleed of a repeated row does not land on the next copy', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, 'M-40 0h40v9ZM100 0h40v9ZM860 0h40v9Z');
  editor.addGroup([nodeId, addPath(editor, 'M0 0Q500 100 1000 0Z')]);

  await resizeTo(editor, 2000, 1000);

  const subpaths = getPageSubpaths(editor.document.design, editor.getNode(nodeId));
  const positions = subpaths.map(({ points }) => Math.round(points[0].x));
  expect(positions.filter((x) => x > 420 && x < 580)).toEqual([]);
});

test('a slanted band keeps its slope', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, 'M0 400L1000 300V500L0 600Z');

  await resizeTo(editor, 2000, 1000);

  expect(getEdges(editor, nodeId)).toEqual([0, 250, 2000, 650]);
});

test('a rotated rectangle across the page still crosses it', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ x: -100, y: 400, width: 1300, rotation: 5 });

  await resizeTo(editor, 2000, 1000);

  const [left, , right] = getEdges(editor, nodeId);
  expect([left, right]).toEqual([-109, 2195]);
});

test('a curved strip continues with mirrored copies instead of stretching', async () => {
  const editor = createTestEditor();
  const nodeId = addPath(editor, HILL_PATH_DATA);

  await resizeTo(editor, 2000, 1000);

  const subpaths = getPageSubpaths(editor.document.design, editor.getNode(nodeId));
  const peaks = subpaths.map(({ points }) => points.find(({ y }) => Math.round(y) === 700));
  expect(peaks.map(({ x }) => Math.round(x))).toEqual([-500, 1500, 1500]);
});

test('a border keeps its distance from each edge', async () => {
  const editor = createTestEditor();
  const nodeId = editor.addRect({ x: 40, y: 40, width: 920, height: 920 });

  await resizeTo(editor, 1000, 1800);

  expect(getEdges(editor, nodeId)).toEqual([40, 40, 960, 1760]);
});

test('two stacked blocks go side by side on a page twice as wide', async () => {
  const editor = createTestEditor();
  const nodeIds = [100, 560].map((y) => editor.addRect({ x: 75, y, width: 850, height: 340 }));

  await resizeTo(editor, 2000, 1000);

  expect(nodeIds.map((nodeId) => getEdges(editor, nodeId))).toEqual([
    [100, 330, 950, 670],
    [1050, 330, 1900, 670],
  ]);
});

const RESIZED_CATEGORIES = ['poster', 'flyer', 'social'];
const TARGET_SIZES = ['story', 'squarePost', 'flyerA4', 'slide'].map((presetId) =>
  createPageSize(SIZE_PRESETS[presetId]),
);

describe.each(TEMPLATES.filter(({ category }) => RESIZED_CATEGORIES.includes(category)))(
  'template $id',
  (template) => {
    const context = { generateId: createSequentialIds(), now: new Date(0) };
    const openTemplate = () =>
      createTestEditor({ design: createDesignFromTemplate(template, context) });

    test('keeps its text on a story, a square, an A4 page and a slide', async () => {
      const editor = openTemplate();
      const isOffPage = (design, node) => {
        const { inkBounds } = editor.resources.textEngine.layoutText(node);
        const bounds = transformBounds(inkBounds, getPageMatrix(design, node.id));
        return !containsBounds(getPageRect(design), bounds);
      };

      const designs = await Promise.all(
        TARGET_SIZES.map((size) => createResizedDesign(editor, size)),
      );

      const offPageTexts = designs.flatMap((design) =>
        Object.values(design.nodes).filter(
          (node) => node.type === 'text' && isOffPage(design, node),
        ),
      );
      expect(offPageTexts).toEqual([]);
    });

    test('resizes to the most extreme proportions', async () => {
      const editor = openTemplate();

      await resizeTo(editor, 20_000, 16);
      await resizeTo(editor, 16, 20_000);

      expect(editor.rejectedEdits).toEqual([]);
    });
  },
);
