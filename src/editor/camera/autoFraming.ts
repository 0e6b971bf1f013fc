import { compareStructural, reaction } from 'mobx';

import { type NodeId } from '../../document/node';
import { getPageRect } from '../../document/pageSize';
import { intersectsBounds, uniteBounds, type Bounds } from '../../geometry/bounds';
import { getUnitedPageBounds } from '../../render/nodeBounds';
import { type Editor } from '../editor';
import { type ViewportLayout } from '../stores/ViewportStore';
import { type Camera } from './camera';
import { constrainCamera, createFitCamera, revealBounds, shrinkView } from './framing';

const READABLE_TEXT_SIZE_SCREEN_PX = 14;

interface FramingInput {
  pageRect: Bounds;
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
  /** The camera for the canvas when nothing covers it. */
  let uncoveredCamera = viewport.camera;
  /** The last camera chosen for a covered canvas. Any other camera is the user's own choice. */
  let coveredCamera: Camera | null = null;

  const updateCamera = (input: FramingInput) => {
    const hasChanged = (key: keyof FramingInput) =>
      !compareStructural(input[key], previousInput?.[key]);
    const hasNewLayout = hasChanged('layout') || hasChanged('pageRect');
    const hasNewTarget = hasNewLayout || hasChanged('nodeIds') || hasChanged('isInserting');
    if (previousInput?.layout.coveredHeight === 0) uncoveredCamera = viewport.camera;
    if (needsRefit(uncoveredCamera, previousInput, input))
      uncoveredCamera = createUncoveredFitCamera(input);

    if (!viewport.isCovered) {
      if (hasNewLayout) viewport.setCamera(uncoveredCamera);
      if (hasNewTarget) revealOffscreenSelection(editor, input.layout);
    } else if (hasNewTarget || viewport.camera === coveredCamera) {
      // A new node appears at the center of the view, so a sheet that inserts must not shift it.
      coveredCamera = input.isInserting
        ? shrinkView(uncoveredCamera, input.pageRect, input.layout)
        : createCoveredCamera(editor, input, hasNewLayout ? uncoveredCamera : viewport.camera);
      viewport.setCamera(coveredCamera);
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
  return {
    pageRect: getPageRect(editor.document.design),
    layout,
    nodeIds: selection.nodeIds,
    isInserting: viewport.isCovered && editor.panels.isInserting,
    selectionBounds: viewport.isCovered ? getSelectionBounds(editor) : null,
  };
}

function createUncoveredFitCamera({ pageRect, layout }: FramingInput): Camera {
  return createFitCamera(pageRect, { ...layout, coveredHeight: 0 });
}

/** A tool's action bar changes only the height of the canvas, which must not undo a pinch or pan. */
function needsRefit(camera: Camera, previousInput: FramingInput | null, input: FramingInput) {
  return (
    previousInput?.layout.width !== input.layout.width ||
    !compareStructural(previousInput.pageRect, input.pageRect) ||
    compareStructural(camera, createUncoveredFitCamera(previousInput))
  );
}

function createCoveredCamera(
  { viewport, selection }: Editor,
  { pageRect, layout, selectionBounds }: FramingInput,
  baseCamera: Camera,
): Camera {
  if (!selectionBounds) return viewport.fitCamera;
  const node = selection.singleNode;
  const readableZoom = node?.type === 'text' ? READABLE_TEXT_SIZE_SCREEN_PX / node.size : 0;
  const zoom = Math.max(baseCamera.zoom, readableZoom);
  const camera = revealBounds(baseCamera, selectionBounds, zoom, layout);
  if (compareStructural(camera, baseCamera)) return camera;
  return constrainCamera(camera, uniteBounds([pageRect, selectionBounds]), layout);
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
