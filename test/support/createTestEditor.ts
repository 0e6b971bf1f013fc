import { createBlankDesign, getPage, type Design } from '../../src/document/design';
import { type NodeId } from '../../src/document/node';
import {
  LEAF_DEFAULTS,
  TEXT_DEFAULTS,
  type LeafData,
  type NodeData,
} from '../../src/document/nodeData';
import { createPageSize, type PageSize } from '../../src/document/pageSize';
import { BLACK, createSolidPaint } from '../../src/document/paint';
import { IDENTITY_TRANSFORM, type Transform } from '../../src/document/transform';
import { getNode } from '../../src/document/tree';
import { type Camera } from '../../src/editor/camera/camera';
import { groupNodes } from '../../src/editor/commands/grouping';
import { insertNodes } from '../../src/editor/commands/nodes';
import { createEditor, type Editor } from '../../src/editor/editor';
import { dispatchTouchMessage } from '../../src/editor/input/dispatchTouchMessage';
import {
  updateTouches,
  type GestureMode,
  type TouchState,
} from '../../src/editor/input/touchRecognizer';
import { createCanvasOverlay } from '../../src/editor/scene/canvasOverlay';
import { ClipboardStore } from '../../src/editor/stores/ClipboardStore';
import { type OverlayItem } from '../../src/editor/tools/overlay';
import { type ImageSource } from '../../src/images/imageSource';
import { getPageBounds } from '../../src/render/nodeBounds';
import { type Skia } from '../../src/services/skia';
import { createTextEngine } from '../../src/text/createTextEngine';
import { createSequentialIds } from '../fakes/createFakeServices';
import { FakeHaptics } from '../fakes/fakeSystem';
import { nodeAssetLoader } from '../fakes/nodeServices';
import { getSkia } from './skia';
import { createTouchDriver } from './touchDriver';

/** The workspace around the page, which keeps the page clear of the rulers. */
const PAGE_MARGIN_SCREEN_PX = 200;
const EMPTY_IMAGE_SOURCE: ImageSource = { loadImages: async () => {}, getImage: () => null };

const textEngine = createTextEngine(nodeAssetLoader);

interface TestEditorOptions {
  widthPx?: number;
  heightPx?: number;
  /** Replaces `widthPx` and `heightPx`. */
  size?: PageSize;
  /** Replaces the blank design. */
  design?: Design;
  zoom?: number;
  undoLimit?: number;
  clipboard?: ClipboardStore;
  imageSource?: ImageSource;
  skia?: Skia;
}

/** `rotation` turns the node about its top left corner at (`x`, `y`). */
type LeafOptions<Type extends LeafData['type']> = Partial<
  LeafData<Type> & Pick<Transform, 'x' | 'y' | 'rotation'>
>;

export type TestEditor = ReturnType<typeof createTestEditor>;

/** Returns an `Editor` with no screen, plus helpers that add nodes, touch it and read results. */
export function createTestEditor(options: TestEditorOptions = {}) {
  const { widthPx = 1000, heightPx = 1000, zoom = 1, undoLimit = 100 } = options;
  const { clipboard = new ClipboardStore(), imageSource = EMPTY_IMAGE_SOURCE } = options;
  const generateId = createSequentialIds('test');
  const size = options.size ?? createPageSize({ width: widthPx, height: heightPx, unit: 'px' });
  const design =
    options.design ?? createBlankDesign('Test', size, { generateId, now: new Date(0) });
  const haptics = new FakeHaptics();
  const rejectedEdits: Error[] = [];
  const editor = createEditor({
    design,
    history: { entries: [], appliedCount: 0 },
    clipboard,
    generateId,
    haptics,
    resources: { skia: options.skia ?? getSkia(), textEngine, imageSource },
    getUndoLimit: () => undoLimit,
    onEditRejected: (error) => rejectedEdits.push(error),
  });
  editor.viewport.setLayout({
    width: design.widthPx * zoom + 2 * PAGE_MARGIN_SCREEN_PX,
    height: design.heightPx * zoom + 2 * PAGE_MARGIN_SCREEN_PX,
    coveredHeight: 0,
    pixelRatio: 1,
  });
  editor.viewport.setCamera({ x: PAGE_MARGIN_SCREEN_PX, y: PAGE_MARGIN_SCREEN_PX, zoom });
  return {
    ...editor,
    ...createNodeHelpers(editor),
    ...createQueries(editor),
    ...connectTouchDriver(editor),
    haptics,
    rejectedEdits,
  };
}

/** Each helper makes one history entry and leaves the selection as it is. */
function createNodeHelpers({ document, selection, generateId }: Editor) {
  const fill = createSolidPaint(BLACK);
  const addNode = (data: NodeData): NodeId => {
    let nodeId: NodeId | undefined;
    document.runTransaction('Add', (draft) => {
      [nodeId] = insertNodes(draft, selection.pageId, [data], generateId);
    });
    if (!nodeId || !document.design.nodes[nodeId]) {
      throw new Error(`data of type ${data.type} was rejected as invalid`);
    }
    return nodeId;
  };
  return {
    addNode,
    addRect({ x = 0, y = 0, rotation = 0, ...fields }: LeafOptions<'rect'> = {}): NodeId {
      const transform = { ...IDENTITY_TRANSFORM, x, y, rotation };
      const box = { width: 100, height: 100, cornerRadius: 0 };
      return addNode({ ...LEAF_DEFAULTS, type: 'rect', ...box, fill, transform, ...fields });
    },
    /** Resolves once the text's font is loaded. */
    async addText({ x = 0, y = 0, rotation = 0, ...fields }: LeafOptions<'text'> = {}) {
      const transform = { ...IDENTITY_TRANSFORM, x, y, rotation };
      const data = { ...TEXT_DEFAULTS, content: 'Text', size: 50, fill, transform, ...fields };
      await textEngine.loadTexts([data]);
      return addNode(data);
    },
    addGroup(childIds: readonly NodeId[]): NodeId {
      const groupId = generateId();
      document.runTransaction('Group', (draft) => groupNodes(draft, childIds, groupId));
      return groupId;
    },
  };
}

function createQueries(editor: Editor) {
  const { document, selection } = editor;
  const overlay = createCanvasOverlay(editor);
  return {
    getNode: (nodeId: NodeId) => getNode(document.design, nodeId),
    getNodeBounds: (nodeId: NodeId) => getPageBounds(document.design, nodeId, textEngine),
    getPage: () => getPage(document.design, selection.pageId),
    getOverlayItems: <Kind extends OverlayItem['kind']>(kind: Kind) =>
      overlay.get().filter((item): item is OverlayItem & { kind: Kind } => item.kind === kind),
  };
}

/** Sends touches through the recognizer that the canvas runs on the UI thread. */
function connectTouchDriver(editor: Editor) {
  const { viewport } = editor;
  let state: TouchState = { phase: 'idle' };
  let gestureMode: GestureMode = 'pending';
  let timestampMs = 0;
  let movingCamera: Camera | null = null;
  return createTouchDriver({
    getCamera: () => viewport.camera,
    advanceTime: (durationMs) => (timestampMs += durationMs),
    setTouches(touches) {
      if (!viewport.isNavigating) movingCamera = null;
      state = updateTouches(state, touches, {
        gestureMode,
        timestampMs,
        camera: movingCamera ?? viewport.camera,
        fitZoom: viewport.fitCamera.zoom,
        setCamera: (camera) => (movingCamera = camera),
        sendMessage: (message) =>
          dispatchTouchMessage(editor, message, (mode) => (gestureMode = mode)),
      });
    },
  });
}
