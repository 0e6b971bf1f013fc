import { autorun } from 'mobx';

import { createSequentialIds } from '../../test/fakes/createFakeServices';
import { createTestEditor } from '../../test/support/createTestEditor';
import { createRandom } from '../../test/support/generateDesign';
import { ASSET_KINDS } from '../catalog/assets/asset';
import { getAssets } from '../catalog/assets/assetCatalog';
import { PALETTES } from '../catalog/palettes';
import { createDesignFromTemplate } from '../catalog/templates/template';
import { TEMPLATES } from '../catalog/templates/templates';
import { FULL_CROP_RECT } from '../document/photo';
import { getNodePage, getSubtreeNodes } from '../document/tree';
import { parseDesign } from '../document/validation';
import { addPoints, ORIGIN, scalePoint } from '../geometry/point';
import { PathOperationError } from '../render/skia/pathOperations';
import * as arrangement from './actions/arrangement';
import { insertAsset } from './actions/assetInsertion';
import { copySelection, duplicateSelection, pasteClipboard } from './actions/clipboard';
import { redoEdit, undoEdit } from './actions/history';
import { editNode } from './actions/navigation';
import { applyPalette } from './color/applyPalette';
import { setFrameLength, setFrameRotation } from './frame/frameCommands';
import { placePhoto } from './image/imageActions';
import { deleteCurrentPage, duplicateCurrentPage, showPage } from './pages/pageActions';
import { breakApartSelection } from './path/breakApart';
import { canCombineSelection, combineSelection } from './path/pathCombination';
import { convertNodesToPaths } from './path/pathConversion';
import { recordArtwork, recordToolArtwork } from './scene/artwork';
import { createCanvasOverlay } from './scene/canvasOverlay';
import { finishTyping, typeText } from './text/typing';
import {
  deleteSelectedPoints,
  removeSelectedHandles,
  toggleSelectedSubpathClosed,
} from './tools/points/pointActions';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 200;
const PHOTO = { imageId: 'a'.repeat(64), widthPx: 400, heightPx: 300, cropRect: FULL_CROP_RECT };

/** A finger stays down from one step to the next, so other steps also run during presses and drags. */
const TOUCH_STEPS = [
  (editor, random) => editor.tapPointer(choosePoint(editor, random)),
  (editor, random) => editor.doubleTapPointer(choosePoint(editor, random)),
  (editor, random) => editor.pressPointer(choosePoint(editor, random)),
  (editor, random) => editor.beginDrag(chooseDrag(editor, random)),
  (editor, random) => editor.dragPointer(chooseDrag(editor, random)),
  (editor) => editor.releasePointer(),
];

const EDITOR_STEPS = [
  ({ tools }, random) =>
    tools.activateTool(random.chooseItem(['select', 'select', 'pen', 'points', 'eyedropper'])),
  undoEdit,
  redoEdit,
  (editor, random) => editor.selection.selectNodes(chooseNodeIds(editor, random)),
  ({ selection }) => selection.setMultiSelecting(!selection.isMultiSelecting),
  (editor, random) => showPage(editor, random.chooseItem(editor.document.design.pages).id),
  (editor, random) =>
    random.chooseItem([duplicateCurrentPage, deleteCurrentPage, pasteClipboard])(editor),
  (editor, random) =>
    insertAsset(editor, random.chooseItem(getAssets(random.chooseItem(ASSET_KINDS)))),
];

const SELECTION_STEPS = [
  arrangement.deleteSelection,
  arrangement.groupSelection,
  arrangement.ungroupSelection,
  copySelection,
  duplicateSelection,
  breakApartSelection,
  (editor, random) => applyPalette(editor, random.chooseItem(PALETTES)),
  (editor, random) => arrangement.flipSelection(editor, random.chooseItem(['x', 'y'])),
  (editor) => arrangement.setNodesLocked(editor, editor.selection.nodeIds, true),
  (editor) => arrangement.setNodesHidden(editor, editor.selection.nodeIds, true),
  (editor) => editNode(editor, editor.selection.firstUnlockedNode),
  (editor) => placePhoto(editor, editor.selection.firstUnlockedNode.id, PHOTO),
  (editor) => runCommand(editor, convertNodesToPaths, editor.resources, editor.generateId),
  (editor, random) =>
    runCommand(
      editor,
      setFrameRotation,
      random.chooseItem([0, 30, 90, 180]),
      editor.resources.textEngine,
    ),
  (editor, random) => {
    const size = {
      axis: random.chooseItem(['x', 'y']),
      length: random.chooseItem([1, 300]),
      keepsAspectRatio: random.chooseItem([false, true]),
    };
    runCommand(editor, setFrameLength, size, editor.resources.textEngine);
  },
  (editor, random) => {
    const { id } = editor.selection.firstUnlockedNode;
    typeText(editor, id, random.chooseItem(['', 'Two\nlines']));
    finishTyping(editor, id);
    editor.panels.closePanel();
  },
  (editor, random) => {
    if (!canCombineSelection(editor)) return;
    try {
      combineSelection(editor, random.chooseItem(['union', 'subtract', 'intersect', 'exclude']));
    } catch (error) {
      if (!(error instanceof PathOperationError)) throw error;
    }
  },
  ({ tools }, random) => {
    const pointActions = [deleteSelectedPoints, removeSelectedHandles, toggleSelectedSubpathClosed];
    random.chooseItem(pointActions)(tools.getTool('points').pointSelection);
  },
];

function runCommand({ document, selection }, command, ...parameters) {
  document.runTransaction('Edit', (draft) =>
    command(draft, selection.unlockedNodeIds, ...parameters),
  );
}

/** Returns a point on the page, or on a handle of the active tool. */
function choosePoint(editor, { getNumber, chooseItem }) {
  const { widthPx, heightPx } = editor.document.design;
  const handle = chooseItem([
    ...editor.getOverlayItems('handle'),
    ...editor.getOverlayItems('button'),
  ]);
  if (!handle || getNumber() < 0.4) return { x: getNumber() * widthPx, y: getNumber() * heightPx };
  return addPoints(
    handle.point,
    scalePoint(handle.screenOffset ?? ORIGIN, 1 / editor.viewport.zoom),
  );
}

function chooseDrag(editor, random) {
  return { from: choosePoint(editor, random), to: choosePoint(editor, random) };
}

function chooseNodeIds(editor, { chooseItem }) {
  const nodes = getSubtreeNodes(editor.document.design, editor.getPage().rootLayerIds);
  return nodes.slice(0, chooseItem([1, 1, 3])).map(() => chooseItem(nodes).id);
}

/** Reads what the canvas reads, and throws when a part of it is inconsistent. */
function drawCanvas(editor, overlay) {
  const { document, selection } = editor;
  recordArtwork(editor).dispose();
  recordToolArtwork(editor).dispose();
  expect(JSON.stringify(overlay.get())).not.toMatch(/NaN|Infinity|"[xy]":null/);
  for (const nodeId of selection.nodeIds) {
    expect(getNodePage(document.design, nodeId).id).toBe(selection.pageId);
  }
}

test.each(SEEDS)(
  'random touches and actions leave a template valid, with seed %i',
  async (seed) => {
    const getNumber = createRandom(seed);
    const random = {
      getNumber,
      chooseItem: (items) => items[Math.floor(getNumber() * items.length)],
    };
    const context = { generateId: createSequentialIds('template'), now: new Date(0) };
    const design = createDesignFromTemplate(TEMPLATES[seed % TEMPLATES.length], context);
    const editor = createTestEditor({ design, zoom: 300 / design.widthPx });
    const overlay = createCanvasOverlay(editor);
    const drawingErrors = [];
    const stopDrawing = autorun(() => drawCanvas(editor, overlay), {
      onError: (error) => drawingErrors.push(error.stack),
    });

    for (let index = 0; index < STEP_COUNT; index++) {
      const hasSelection = editor.selection.unlockedNodeIds.length > 0;
      const stepLists = [TOUCH_STEPS, EDITOR_STEPS, hasSelection ? SELECTION_STEPS : TOUCH_STEPS];
      await random.chooseItem(random.chooseItem(stepLists))(editor, random);
    }
    stopDrawing();

    expect([...drawingErrors, ...editor.rejectedEdits]).toEqual([]);
    expect(parseDesign(editor.document.design)).toEqual(editor.document.design);
  },
);
