import fc from 'fast-check';

import { createDesignFile, createRectData, openTestSession } from '../../test/support/testSession';
import { createPage } from '../document/design';
import { NODE_DEFAULTS, QR_DEFAULTS, TEXT_DEFAULTS } from '../document/nodeData';
import { createPageSize } from '../document/pageSize';
import { duplicateNodes, replaceNode, updateNodes } from '../editor/commands/nodes';
import { reorderNodes } from '../editor/commands/ordering';
import { moveNodes } from '../editor/commands/transform';
import { readDesignFile } from './designFile/readDesignFile';

const SEED = 20260314;

const createTextData = (content) => ({ ...TEXT_DEFAULTS, content, size: 12 });

/** Returns an edit that applies `command` to one of the design's nodes, unless it is empty. */
function createNodeEdit(command) {
  return ({ document, services }, values) => {
    const nodeIds = Object.keys(document.design.nodes);
    const nodeId = nodeIds[values.integer % nodeIds.length];
    const inputs = { ...values, generateId: services.generateId };
    if (nodeId) document.runTransaction('Edit', (draft) => command(draft, nodeId, inputs));
  };
}

const EDITS = {
  addText: (context, { text }) => context.addNodes([createTextData(text)]),
  addPhoto: (context, { integer }) => context.addPhoto('#0000FF', integer % 3),
  addQrCode: (context, { text }) =>
    context.addNodes([
      { ...QR_DEFAULTS, width: 40, height: 40, content: { kind: 'text', value: `QR ${text}` } },
    ]),
  addGroup: (context, { text }) =>
    context.addNodes([
      { ...NODE_DEFAULTS, type: 'group', children: [createRectData(), createTextData(text)] },
    ]),
  addPage: ({ document, services }) =>
    document.runTransaction('Add page', (draft) =>
      draft.pages.unshift(createPage(services.generateId())),
    ),
  resizePage: ({ document }, { integer }) =>
    document.runTransaction('Resize', (draft) =>
      Object.assign(draft, createPageSize({ width: 50 + integer / 7, height: 99, unit: 'mm' })),
    ),
  deleteNode: (context) =>
    context.deleteNodes(Object.keys(context.document.design.nodes).slice(0, 1)),
  moveNode: createNodeEdit((draft, nodeId, { integer }) =>
    moveNodes(draft, [nodeId], { x: integer / 7, y: 1e-9 }),
  ),
  renameNode: createNodeEdit((draft, nodeId, { text }) =>
    updateNodes(draft, [nodeId], { name: text }),
  ),
  reorderNode: createNodeEdit((draft, nodeId) => reorderNodes(draft, [nodeId], 'back')),
  duplicateNode: createNodeEdit((draft, nodeId, { generateId }) =>
    duplicateNodes(draft, [nodeId], generateId),
  ),
  changeNodeType: createNodeEdit((draft, nodeId, { generateId }) =>
    replaceNode(draft, nodeId, createRectData(), generateId),
  ),
  setMergeList: ({ session }, { text }) =>
    session.setMergeList({ rows: [[text]], headerRowIndex: null, columnIndexByNodeId: {} }),
  undo: ({ document }) => document.undo(),
  redo: ({ document }) => document.redo(),
  saveChanges: ({ saver }) => saver.saveChanges(),
};

const stepsArbitrary = fc.array(
  fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    integer: fc.integer({ min: 1, max: 1000 }),
    text: fc.string({ unit: 'binary' }),
  }),
  { minLength: 5, maxLength: 40, size: 'max' },
);

async function buildSession(steps) {
  const context = await openTestSession();
  // Nothing is drawn here, and parsing fonts for every generated design would take seconds.
  jest.spyOn(context.app.textEngine, 'loadTexts').mockResolvedValue();
  for (const step of steps) await EDITS[step.editName](context, step);
  return context;
}

/** JSON has no negative zero, which `toEqual` tells from zero. */
const normalizeZeros = (value) => JSON.parse(JSON.stringify(value));

test('a random design and its history survive the design file', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await buildSession(steps);
    const { bytes } = await context.writeFile({ includeMergeList: true });

    const { state } = await readDesignFile(createDesignFile(bytes), context.services);

    expect(state).toEqual(normalizeZeros(context.session.state));
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('a random design and its history survive incremental saves', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await buildSession(steps);

    await context.saver.saveChanges();

    expect(await context.loadStoredState()).toEqual(normalizeZeros(context.session.state));
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

const CORRUPTIONS = {
  flipBits: (bytes, offset, value) => bytes.with(offset, bytes[offset] ^ value),
  truncateFile: (bytes, offset) => bytes.slice(0, offset),
  zeroRange: (bytes, offset, value) => bytes.slice().fill(0, offset, offset + value),
  removeRange: (bytes, offset, value) =>
    bytes.filter((_, index) => index < offset || index >= offset + value),
};

test('a corrupted file is rejected with a typed error, or reads exactly as the intact one', async () => {
  const context = await buildSession(fc.sample(stepsArbitrary, { seed: SEED, numRuns: 1 })[0]);
  await context.addPhoto();
  const { bytes } = await context.writeFile({ includeMergeList: true });
  const readBytes = (fileBytes) => readDesignFile(createDesignFile(fileBytes), context.services);
  const allowedResults = [
    await readBytes(bytes),
    'CorruptFileError',
    'UnsupportedVersionError',
    'LimitExceededError',
  ];

  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(CORRUPTIONS)),
    fc.noBias(fc.nat(bytes.length - 1)),
    fc.integer({ min: 1, max: 255 }),
    async (corruptionName, offset, value) => {
      const corruptedBytes = CORRUPTIONS[corruptionName](bytes, offset, value);

      const result = await readBytes(corruptedBytes).catch((error) => error.name);

      expect(allowedResults).toContainEqual(result);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});
