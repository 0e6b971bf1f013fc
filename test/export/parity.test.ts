import { produce } from 'immer';

import { createDesignFromTemplate } from '../../src/catalog/templates/template';
import { TEMPLATES } from '../../src/catalog/templates/templates';
import { createSequentialIds } from '../fakes/createFakeServices';
import { exportPdf } from '../support/outputs';
import { createFeatureDesign } from './featureDesign';
import { createParityChecker } from './parityChecker';

function editSmallText(design, editNode) {
  return produce(design, (draft) => {
    editNode(Object.values(draft.nodes).find(({ name }) => name === 'small text'));
  });
}

describe.each(TEMPLATES)('template $id', (template) => {
  let design;
  let findDifferences;

  beforeAll(async () => {
    const context = { generateId: createSequentialIds(), now: new Date(0) };
    design = createDesignFromTemplate(template, context);
    findDifferences = await createParityChecker(design);
  });

  test.each(['svg', 'pdf'])('the %s matches the PNG', async (output) => {
    expect(await findDifferences(output)).toEqual([]);
  });

  test('the PDF is under 500 KB', async () => {
    expect((await exportPdf(design)).length).toBeLessThan(500_000);
  });
});

describe('every node type, paint and blend mode', () => {
  let design;
  let findDifferences;

  beforeAll(async () => {
    design = await createFeatureDesign();
    findDifferences = await createParityChecker(design);
  });

  test.each(['svg', 'svg with live text', 'pdf'])('the %s matches the PNG', async (output) => {
    expect(await findDifferences(output)).toEqual([]);
  });

  test.each(['svg', 'pdf'])('a missing 12 px text node in the %s is detected', async (output) => {
    const faultyDesign = editSmallText(design, (node) => (node.hidden = true));

    const differences = await findDifferences(output, faultyDesign);

    expect(differences).toMatchObject([{ name: 'small text' }]);
  });

  test.each([
    ['svg', 'x'],
    ['svg', 'y'],
    ['pdf', 'x'],
    ['pdf', 'y'],
  ])('a 12 px text node shifted by 2 px in the %s along %s is detected', async (output, axis) => {
    const faultyDesign = editSmallText(design, (node) => (node.transform[axis] += 2));

    const differences = await findDifferences(output, faultyDesign);

    expect(differences).toMatchObject([{ name: 'small text' }]);
  });
});
