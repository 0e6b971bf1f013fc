import { compareStructural, reaction } from 'mobx';

import { type NodeId } from '../../document/node';
import { getPageRect } from '../../document/pageSize';
import { intersectsBounds, type Bounds } from '../../geometry/bounds';
import { getUnitedPageBounds } from '../../render/nodeBounds';
import { type Editor } from '../editor';
import { type ViewportLayout } from '../stores/ViewportStore';
import { type Camera } from './camera';
import { revealBounds, shrinkView } from './framing';

const READABLE_TEXT_SIZE_SCREEN_PX = 14;

interface FramingInput {
  /** The sizes of the canvas and of the page. */
  dimensions: number[];
  layout: ViewportLayout;
  nodeIds: readonly NodeId[];
  /** True while the canvas is covered by a sheet that inserts a node. */
  isInserting: boolean;
  /** Tracked only while the canvas is covered, so that growing text stays above the keyboard. */
  selectionBounds: Bounds | null;
}

/**
 * Moves the camera without a gesture: it fits the page when the canvas or the page changes size,
 * keeps the selection visible above a sheet or the keyboard, and returns when they close. Returns
 * the function that stops it.
 */
export function startAutoFraming(editor: Editor): () => void {
  const { viewport } = editor;
  let previousInput: FramingInput | null = null;
  /** The camera from before the canvas was covered, unless the dimensions have changed since. */
  let restingCamera: Camera | null = null;
  /** The last camera chosen here. Any other camera is the user's own choice. */
  let automaticCamera: Camera | null = null;

  const updateCamera = (input: FramingInput) => {
    const hasChanged = (key: keyof FramingInput) =>
      !compareStructural(input[key], previousInput?.[key]);
    if (hasChanged('dimensions')) {
      restingCamera = null;
      viewport.setCamera(viewport.fitCamera);
    } else if (previousInput?.layout.coveredHeight === 0) {
      restingCamera = viewport.camera;
    }
    const hasNewSubject =
      hasChanged('layout') || hasChanged('nodeIds') || hasChanged('isInserting');
    if (!viewport.isCovered) {
      if (hasChanged('layout')) viewport.setCamera(restingCamera ?? viewport.fitCamera);
      if (hasNewSubject) revealOffscreenSelection(editor, input.layout);
    } else if (input.isInserting) {
      // A new node appears at the center of the view, so the sheet must not shift that center.
      const pageRect = getPageRect(editor.document.design);
      viewport.setCamera(
        restingCamera ? shrinkView(restingCamera, pageRect, input.layout) : viewport.fitCamera,
      );
    } else if (hasNewSubject || viewport.camera === automaticCamera) {
      // Starting from the resting camera gives the space back when the cover shrinks.
      const baseCamera = hasChanged('layout')
        ? (restingCamera ?? viewport.camera)
        : viewport.camera;
      automaticCamera = createCoveredCamera(editor, input, baseCamera);
      viewport.setCamera(automaticCamera);
    }
    previousInput = input;
  };

  return reaction(
    () => getFramingInput(editor),
    (input) => input && updateCamera(input),
    { equals: compareStructural, fireImmediately: true },
  );
}

/** Returns null before the first layout, and while the camera must stay still under a finger. */
function getFramingInput(editor: Editor): FramingInput | null {
  const { viewport, pointer, selection } = editor;
  const { layout } = viewport;
  if (!layout || viewport.isNavigating || pointer.isDragging) return null;
  const { widthPx, heightPx } = editor.document.design;
  return {
    dimensions: [layout.width, layout.height, widthPx, heightPx],
    layout,
    nodeIds: selection.nodeIds,
    isInserting: viewport.isCovered && editor.panels.isInserting,
    selectionBounds: viewport.isCovered ? getSelectionBounds(editor) : null,
  };
}

function createCoveredCamera(
  { viewport, selection }: Editor,
  { layout, selectionBounds }: FramingInput,
  baseCamera: Camera,
): Camera {
  if (!selectionBounds) return viewport.fitCamera;
  const node = selection.singleNode;
  const readableZoom = node?.type === 'text' ? READABLE_TEXT_SIZE_SCREEN_PX / node.size : 0;
  return revealBounds(baseCamera, selectionBounds, Math.max(baseCamera.zoom, readableZoom), layout);
}

/** Brings a node that was inserted or selected in a panel into view. */
function revealOffscreenSelection(editor: Editor, layout: ViewportLayout): void {
  const { viewport } = editor;
  const { camera, uncoveredPageBounds } = viewport;
  const bounds = getSelectionBounds(editor);
  if (!bounds || !uncoveredPageBounds || intersectsBounds(bounds, uncoveredPageBounds)) return;
  viewport.setCamera(revealBounds(camera, bounds, camera.zoom, layout));
}

function getSelectionBounds({ document, selection, resources }: Editor): Bounds | null {
  if (selection.nodeIds.length === 0) return null;
  return getUnitedPageBounds(document.design, selection.nodeIds, resources.textEngine);
}
