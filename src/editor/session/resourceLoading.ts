import { compareShallow, reaction, runInAction } from 'mobx';

import { getPage } from '../../document/design';
import { type DesignNode } from '../../document/node';
import { getSubtreeNodes } from '../../document/tree';
import { loadResources, type RenderResources } from '../../render/resources';
import { type Editor } from '../editor';

export function loadPageResources(editor: Editor): Promise<void> {
  return loadResources(getPageNodes(editor), editor.resources);
}

/**
 * Loads the fonts, emoji and images that an edit, a preview or a page change introduces. Returns the
 * function that stops it.
 */
export function startResourceLoading(editor: Editor): () => void {
  const { document, selection } = editor;
  const stopPageReaction = reaction(
    () => [document.design, selection.pageId],
    () => void loadMissingResources(editor, getPageNodes(editor)),
    { equals: compareShallow },
  );
  const stopPreviewReaction = reaction(
    () => document.preview?.subdesign.nodes,
    (nodes = {}) => void loadMissingResources(editor, Object.values(nodes)),
  );
  return () => {
    stopPageReaction();
    stopPreviewReaction();
  };
}

function getPageNodes({ document: { design }, selection }: Editor): DesignNode[] {
  return getSubtreeNodes(design, getPage(design, selection.pageId).rootLayerIds);
}

async function loadMissingResources(editor: Editor, nodes: readonly DesignNode[]): Promise<void> {
  const { resources, resourceRevision } = editor;
  const incompleteNodes = nodes.filter((node) => !hasResources(node, resources));
  if (incompleteNodes.length === 0) return;
  // After a failed load the node stays incomplete, so the next edit tries again.
  await Promise.allSettled([loadResources(incompleteNodes, resources)]);
  runInAction(() => resourceRevision.set(resourceRevision.get() + 1));
}

function hasResources(node: DesignNode, { textEngine, imageSource }: RenderResources): boolean {
  if (node.type === 'text') return textEngine.layoutText(node).isComplete;
  if (node.type === 'image' && node.photo) return imageSource.getImage(node.photo.imageId) !== null;
  return true;
}
