import { CLASS_NAMES } from '../../test/support/classNames';
import { createTextData, MONOSPACE } from '../../test/support/layoutText';
import { createTemplateDesign, mergeText } from '../../test/support/mergeFixtures';
import { createDesignWithNodes, exportResources } from '../../test/support/outputs';
import { getPdfBoxSizes } from '../../test/support/viewers';
import { achievement } from '../catalog/templates/certificates/achievement';
import { helloTiger } from '../catalog/templates/nameBadges/helloTiger';
import { IDENTITY_TRANSFORM } from '../document/transform';
import { writePdf } from '../export/pdf/writePdf';
import { getPageBounds } from '../render/nodeBounds';
import { getTextNodes } from './fields';
import { loadMerge } from './loadMerge';

const { textEngine } = exportResources;
const CERTIFICATE = createTemplateDesign(achievement);
const BADGE = createTemplateDesign(helloTiger);

/** Returns a 1,000 px page with a text at its center whose characters are 60 px wide. */
function createTextDesign({ rotation = 0, ...fields }) {
  const transform = { ...IDENTITY_TRANSFORM, x: 500, y: 500, rotation };
  const text = createTextData('Name', { ...MONOSPACE, name: 'Name', transform, ...fields });
  return createDesignWithNodes([text], { size: { width: 1000, height: 1000, unit: 'px' } });
}

function getNameNode(design) {
  return getTextNodes(design).find(({ name }) => name === 'Name');
}

describe('long values', () => {
  test('"Li" and a 45-character name take one line each, and only the long name shrinks', async () => {
    const { size } = getNameNode(CERTIFICATE);

    const { sequence } = await mergeText(
      CERTIFICATE,
      'Maximiliana Wolfeschlegelstein-Hausenbergdorf\nLi',
    );

    const [long, short] = [0, 1].map((index) =>
      textEngine.layoutText(getNameNode(sequence.getDesign(index))),
    );
    expect([long.lineCount, short.lineCount]).toEqual([1, 1]);
    expect(long.drawnSize).toBeLessThan(0.6 * size);
    expect(short.drawnSize).toBe(size);
  });

  test.each([
    ['left', 0, { x: 500, width: 420 }],
    ['center', 0, { x: 80, width: 840 }],
    ['right', 0, { x: 80, width: 420 }],
    ['center', 90, { y: expect.closeTo(80), height: expect.closeTo(840) }],
  ])(
    'a growing text, aligned %s at %d°, stops at the page margin',
    async (align, rotation, expected) => {
      const { sequence } = await mergeText(createTextDesign({ align, rotation }), 'W'.repeat(40));

      const design = sequence.getDesign(0);
      expect(getPageBounds(design, getNameNode(design).id, textEngine)).toMatchObject(expected);
    },
  );

  test('a wrapping text shrinks until it is as high as the original', async () => {
    const design = createTextDesign({ sizing: 'wrap', width: 480 });

    const { sequence } = await mergeText(design, 'Ana Moreno\nLi');

    expect([0, 1].map((index) => getNameNode(sequence.getDesign(index)).size)).toEqual([80, 100]);
  });
});

test('nodes that are not fields keep their identity', async () => {
  const { sequence } = await mergeText(CERTIFICATE, 'Ana');

  const changedNodes = Object.values(sequence.getDesign(0).nodes).filter(
    (node) => node !== CERTIFICATE.nodes[node.id],
  );
  expect(changedNodes.map(({ content }) => content)).toEqual(['Ana']);
});

test('a field whose node was deleted is ignored', async () => {
  const list = { rows: [['Ana']], headerRowIndex: null, columnIndexByNodeId: { deleted: 0 } };

  const { sequence } = await loadMerge(CERTIFICATE, list, textEngine);

  expect(sequence.getDesign(0).nodes).toEqual(CERTIFICATE.nodes);
});

test('an empty cell leaves its text empty', async () => {
  const { sequence } = await mergeText(BADGE, 'Name,Class\nAna,5B\n,5C');

  expect(getNameNode(sequence.getDesign(1)).content).toBe('');
});

test.each([
  ['a row without a value for any field', 'Name,Score\n,points\nAna,9'],
  ['a total', 'Name,Score\nAna,9\nTotal,9'],
])('%s makes no design', async (_, text) => {
  const { sequence } = await mergeText(CERTIFICATE, text);

  expect([sequence.designCount, sequence.getDesign(0).name]).toEqual([1, 'Ana - Achievement']);
});

test('only a value with characters that no font has is reported, with its record', async () => {
  const text = [...CLASS_NAMES, 'Kai 🇯🇵 1️⃣ 👩🏽‍🚀', 'Ming 李明'].join('\n');

  const { unprintableValues } = await mergeText(CERTIFICATE, text);

  expect(unprintableValues).toEqual([
    { recordIndex: 29, value: 'Ming 李明', characters: ['李', '明'] },
  ]);
});

test('28 badges of 90 × 55 mm make three A4 sheets', async () => {
  const { sequence } = await mergeText(BADGE, CLASS_NAMES.join('\n'));

  const pdf = await writePdf(
    sequence,
    { severalPerSheet: { paper: 'a4', isTwoSided: false } },
    exportResources,
  );

  expect(getPdfBoxSizes(pdf, 'MediaBox')).toEqual(Array(3).fill([595.28, 841.89]));
});
