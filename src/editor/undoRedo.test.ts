import fc from 'fast-check';

import { createTestEditor } from '../../test/support/createTestEditor';
import { getPage } from '../document/design';
import { QR_DEFAULTS } from '../document/nodeData';
import { createPageSize } from '../document/pageSize';
import { createSolidPaint } from '../document/paint';
import { getSubtreeNodes } from '../document/tree';
import { parseDesign } from '../document/validation';
import { createRotation, createScale } from '../geometry/matrix';
import {
  alignSelection,
  deleteSelection,
  distributeSelection,
  flipSelection,
  groupSelection,
  nudgeSelection,
  reorderSelection,
  setNodesHidden,
  setNodesLocked,
  ungroupSelection,
} from './actions/arrangement';
import { copySelection, duplicateSelection, pasteClipboard } from './actions/clipboard';
import { replaceDesignColors, setFill, updateBackground, updateStroke } from './commands/style';
import { transformNodes } from './commands/transform';
import {
  addPage,
  deleteCurrentPage,
  duplicateCurrentPage,
  moveCurrentPage,
} from './pages/pageActions';
import { createResizeCommands } from './resize/resizeCommands';

const RED = createSolidPaint('#FF0000');

const runCommand = ({ document, selection }, command, value) =>
  document.runTransaction('Edit', (draft) => command(draft, selection.unlockedNodeIds, value));

const resizePages = ({ document, resources }, size) =>
  document.runTransaction(
    'Resize',
    ...createResizeCommands(createPageSize(size), resources.textEngine),
  );

const EDITS = {
  add: (editor) => editor.addRect({ x: 40, rotation: 15 }),
  addQrCode: (editor) =>
    editor.addNode({
      ...QR_DEFAULTS,
      width: 90,
      height: 90,
      content: { kind: 'text', value: 'A' },
    }),
  addPage,
  duplicatePage: duplicateCurrentPage,
  movePage: (editor) => moveCurrentPage(editor, 0),
  deletePage: deleteCurrentPage,
  resizeToSlide: (editor) => resizePages(editor, { width: 1920, height: 1080, unit: 'px' }),
  resizeToA5: (editor) => resizePages(editor, { width: 148, height: 210, unit: 'mm' }),
  delete: deleteSelection,
  duplicate: duplicateSelection,
  copy: copySelection,
  paste: pasteClipboard,
  group: groupSelection,
  ungroup: ungroupSelection,
  toBack: (editor) => reorderSelection(editor, 'back'),
  forward: (editor) => reorderSelection(editor, 'forward'),
  flip: (editor) => flipSelection(editor, 'x'),
  nudge: (editor) => nudgeSelection(editor, { x: 3, y: -7 }),
  rotate: (editor) => runCommand(editor, transformNodes, createRotation(33)),
  scale: (editor) => runCommand(editor, transformNodes, createScale(1.5, 1.5)),
  align: (editor) => alignSelection(editor, 'center'),
  distribute: (editor) => distributeSelection(editor, 'y'),
  lock: (editor) => setNodesLocked(editor, editor.selection.nodeIds, true),
  hide: (editor) => setNodesHidden(editor, editor.selection.nodeIds, true),
  fill: (editor) => runCommand(editor, setFill, RED),
  stroke: (editor) => runCommand(editor, updateStroke, { width: 4 }),
  recolor: ({ document }) =>
    document.runTransaction('Edit', (draft) =>
      replaceDesignColors(draft, new Map([['#000000', '#0000FF']])),
    ),
  background: ({ document, selection }) =>
    document.runTransaction('Edit', (draft) =>
      updateBackground(draft, selection.pageId, { paint: RED }),
    ),
};

const stepsArbitrary = fc.array(
  fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    nodeIndexes: fc.array(fc.nat(), { maxLength: 4 }),
  }),
  { minLength: 10, maxLength: 30 },
);

function runSteps(steps) {
  const editor = createTestEditor();
  const startingDesign = editor.document.design;
  for (const x of [0, 150, 400, 700]) editor.addRect({ x, y: x / 2 });
  for (const { editName, nodeIndexes } of steps) {
    const { design } = editor.document;
    const { rootLayerIds } = getPage(design, editor.selection.pageId);
    const nodeIds = getSubtreeNodes(design, rootLayerIds).map(({ id }) => id);
    editor.selection.selectNodes(nodeIndexes.map((index) => nodeIds[index % nodeIds.length]));
    EDITS[editName](editor);
  }
  return { ...editor, startingDesign };
}

function undoAll(document) {
  while (document.canUndo) document.undo();
}

function assertForAnySteps(checkResult) {
  const property = fc.property(stepsArbitrary, (steps) => checkResult(runSteps(steps)));
  fc.assert(property, { seed: 20_260_314, numRuns: 60 });
}

test('any command sequence leaves a valid design', () => {
  assertForAnySteps(({ document, rejectedEdits }) => {
    expect(rejectedEdits).toEqual([]);
    expect(parseDesign(document.design)).toEqual(document.design);
  });
});

test('any command sequence undoes to the starting design', () => {
  assertForAnySteps(({ document, startingDesign }) => {
    undoAll(document);

    expect(document.design).toEqual(startingDesign);
  });
});

test('any undone command sequence redoes to the final design', () => {
  assertForAnySteps(({ document }) => {
    const finalDesign = document.design;
    undoAll(document);

    while (document.canRedo) document.redo();

    expect(document.design).toEqual(finalDesign);
  });
});
