import { createSequentialIds } from '../../../test/fakes/createFakeServices';
import { createTestEditor } from '../../../test/support/createTestEditor';
import { measureTextContrasts } from '../../../test/support/textContrast';
import { getLeafData } from '../../document/nodeData';
import { getGlyphCenters } from '../../editor/color/textBackdrops';
import { getPageRect, getPixelsPerUnit } from '../../document/pageSize';
import { getPageMatrix } from '../../document/tree';
import { parseDesign } from '../../document/validation';
import { findPrintWarnings } from '../../export/preflight';
import { containsBounds, expandBounds, transformBounds } from '../../geometry/bounds';
import { slowGarden } from './social/slowGarden';
import { createDesignFromTemplate } from './template';
import { TEMPLATES } from './templates';

const BLEED_MM = 3;
const SAFE_MARGIN_MM = 4;
/** Artwork that ends this close to the trim edge is meant to touch it. */
const TRIM_TOLERANCE_MM = 0.5;
/** Italic and script glyphs extend past their advance by up to this much. */
const GLYPH_OVERHANG_EM = 0.3;
const PHONE_PAGE_WIDTH_SCREEN_PX = 340;
/** The WCAG threshold for large text, applied to the page as a phone shows it. */
const LARGE_TEXT_SCREEN_PX = 24;
const MIN_CONTRAST_RATIO = 4.5;
const MIN_LARGE_TEXT_CONTRAST_RATIO = 3;

test('every template has its own id', () => {
  const ids = TEMPLATES.map(({ id }) => id);

  expect(ids).toEqual([...new Set(ids)]);
});

test.each([
  ['poster', 6],
  ['flyer', 5],
  ['social', 6],
  ['invitation', 3],
  ['menu', 3],
  ['certificate', 3],
  ['card', 2],
  ['resume', 2],
  ['invoice', 2],
  ['bookCover', 2],
  ['nameBadge', 2],
])('the %s category has %i templates', (category, expectedCount) => {
  expect(TEMPLATES.filter((template) => template.category === category)).toHaveLength(
    expectedCount,
  );
});

test('the templates use all 12 fonts', () => {
  const leaves = getLeafData(TEMPLATES.flatMap((template) => template.createNodes()));

  const fontIds = new Set(leaves.filter(({ type }) => type === 'text').map(({ fontId }) => fontId));

  expect(fontIds.size).toBe(12);
});

test('a long quote typed on one line wraps at full size', async () => {
  const { textEngine } = createTestEditor().resources;
  const quote = {
    ...slowGarden.createNodes().find(({ name }) => name === 'Quote'),
    content: 'A garden asks for a little of your time each day and gives it all back in June.',
  };
  await textEngine.loadTexts([quote]);

  const { bounds, drawnSize } = textEngine.layoutText(quote);

  expect({ width: bounds.width, drawnSize }).toEqual({ width: 460, drawnSize: 76 });
});

describe.each(TEMPLATES)('template $id', (template) => {
  const context = { generateId: createSequentialIds(), now: new Date(0) };
  const design = createDesignFromTemplate(template, context);
  const nodes = Object.values(design.nodes);
  const texts = nodes.filter(({ type }) => type === 'text');
  const pixelsPerMm = getPixelsPerUnit({ unit: 'mm', dpi: design.dpi });
  let editor;
  let textEngine;

  beforeAll(async () => {
    editor = createTestEditor({ design, zoom: PHONE_PAGE_WIDTH_SCREEN_PX / design.widthPx });
    textEngine = editor.resources.textEngine;
    await textEngine.loadTexts(texts);
  });

  function overflowsBox(text) {
    const { bounds, inkBounds, drawnSize } = textEngine.layoutText(text);
    const box = text.curveAngle === 0 ? { ...bounds, x: 0, width: text.width } : bounds;
    return !containsBounds(expandBounds(box, GLYPH_OVERHANG_EM * drawnSize), inkBounds);
  }

  function crossesSafeMargin(text) {
    const safeArea = expandBounds(getPageRect(design), -SAFE_MARGIN_MM * pixelsPerMm);
    const { inkBounds } = textEngine.layoutText(text);
    return !containsBounds(safeArea, transformBounds(inkBounds, getPageMatrix(design, text.id)));
  }

  /** Taps the middle character of `text` with nothing selected, and returns the selected id. */
  function tapText(text) {
    const centers = getGlyphCenters(design, text, textEngine);
    editor.selection.clearSelection();
    editor.tapPointer(centers[Math.floor(centers.length / 2)]);
    return editor.selection.singleNode?.id;
  }

  function hasLowContrast({ drawnSize, ratio }) {
    const isLarge = drawnSize * editor.viewport.zoom >= LARGE_TEXT_SCREEN_PX;
    return ratio < (isLarge ? MIN_LARGE_TEXT_CONTRAST_RATIO : MIN_CONTRAST_RATIO);
  }

  function endsInsideBleed(node) {
    const { x, y, width, height } = editor.getNodeBounds(node.id);
    return [-x, -y, x + width - design.widthPx, y + height - design.heightPx]
      .map((overhangPx) => overhangPx / pixelsPerMm)
      .some((overhangMm) => overhangMm > -TRIM_TOLERANCE_MM && overhangMm < BLEED_MM);
  }

  test('is a valid design', () => {
    expect(() => parseDesign(design)).not.toThrow();
  });

  test('has a glyph for every character', () => {
    expect(texts.flatMap((text) => textEngine.layoutText(text).missingCharacters)).toEqual([]);
  });

  test('keeps every text inside its box', () => {
    expect(getContents(texts.filter(overflowsBox))).toEqual([]);
  });

  test('keeps every text inside the safe margin', () => {
    expect(getContents(texts.filter(crossesSafeMargin))).toEqual([]);
  });

  test('gives every text enough contrast against its backdrop', () => {
    expect(measureTextContrasts(design, editor.resources).filter(hasLowContrast)).toEqual([]);
  });

  test('has no preflight warning', async () => {
    expect(await findPrintWarnings(design, [design.pages[0].id], textEngine)).toEqual([]);
  });

  test('selects each text on the first tap', () => {
    expect(getContents(texts.filter((text) => tapText(text) !== text.id))).toEqual([]);
  });

  test('keeps a shrinking text inside its box at twice the length', () => {
    const doubledTexts = texts
      .filter(({ sizing }) => sizing === 'shrink')
      .map((text) => ({ ...text, content: text.content.replace(/.+/g, '$& $&') }));

    expect(getContents(doubledTexts.filter(overflowsBox))).toEqual([]);
  });

  test('uses at most three font families', () => {
    expect(new Set(texts.map(({ fontId }) => fontId)).size).toBeLessThanOrEqual(3);
  });

  test('names every layer that is not text', () => {
    expect(nodes.filter(({ type, name }) => type !== 'text' && name === '')).toEqual([]);
  });

  if (design.unit !== 'px') {
    test('extends artwork at the trim edge to the bleed', () => {
      const artworkNodes = nodes.filter(({ type }) => type !== 'text' && type !== 'group');

      expect(artworkNodes.filter(endsInsideBleed).map(({ name }) => name)).toEqual([]);
    });
  }
});

function getContents(texts) {
  return texts.map(({ content }) => content);
}
