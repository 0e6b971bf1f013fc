import { computed, type IComputedValue } from 'mobx';

import { getPage } from '../../document/design';
import { getVisibleLeafNodes, isNodeLocked } from '../../document/tree';
import { getPageBounds } from '../../render/nodeBounds';
import { type Editor } from '../editor';
import { isEmptyFrame } from '../image/photoPrompt';
import { type OverlayItem } from '../tools/overlay';

/** Returns everything that the canvas draws above the page. Each part is cached while observed. */
export function createCanvasOverlay(editor: Editor): IComputedValue<OverlayItem[]> {
  const { document, selection, pointer, tools } = editor;
  const photoPrompts = computed(() => getPhotoPrompts(editor));
  const toolOverlay = computed(() => tools.activeTool.getOverlay());
  return computed(() => {
    const { guides } = getPage(document.liveDesign, selection.pageId);
    return [
      // The prompts are positioned from the committed design, so they would lag behind a drag.
      ...(pointer.isDragging ? [] : photoPrompts.get()),
      ...guides.map(({ axis, position }): OverlayItem => ({ kind: 'guide', axis, position })),
      ...toolOverlay.get(),
      ...(pointer.dragOverlay ?? []),
    ];
  });
}

function getPhotoPrompts({ document: { design }, selection, resources }: Editor): OverlayItem[] {
  return getVisibleLeafNodes(design, getPage(design, selection.pageId).rootLayerIds)
    .filter((node) => isEmptyFrame(node) && !isNodeLocked(design, node.id))
    .map(({ id }) => ({
      kind: 'photoPrompt',
      bounds: getPageBounds(design, id, resources.textEngine),
    }));
}
