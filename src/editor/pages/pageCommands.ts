import { type Draft } from 'immer';

import {
  createPage,
  getPage,
  getPageIndex,
  type Design,
  type Page,
  type PageId,
} from '../../document/design';
import { type GenerateId } from '../../document/id';
import { type NodeRecord } from '../../document/node';
import { extractNodeData, instantiateNode } from '../../document/nodeData';
import { getSubtreeNodes } from '../../document/tree';
import { clampNumber } from '../../geometry/scalar';
import { getBaseDesign } from '../commands/command';

/** Adds an empty page after `pageId`, with the same background, and returns its id. */
export function insertPageAfter(
  draft: Draft<Design>,
  pageId: PageId,
  generateId: GenerateId,
): PageId {
  const { background } = getPage(getBaseDesign(draft), pageId);
  return attachPageAfter(draft, pageId, createPage(generateId(), background));
}

/** Adds a copy after the page and returns its id. */
export function duplicatePage(
  draft: Draft<Design>,
  pageId: PageId,
  generateId: GenerateId,
): PageId {
  const design = getBaseDesign(draft);
  const { background, rootLayerIds, guides } = getPage(design, pageId);
  const nodes: NodeRecord = { ...design.nodes };
  const page = {
    id: generateId(),
    background,
    rootLayerIds: rootLayerIds.map((nodeId) =>
      instantiateNode(nodes, extractNodeData(design, nodeId), generateId),
    ),
    guides: guides.map((guide) => ({ ...guide, id: generateId() })),
  };
  // Freezing keeps immer from searching every node for drafts.
  draft.nodes = Object.freeze(nodes);
  return attachPageAfter(draft, pageId, page);
}

/** Moves the page so that it has `index`, which is clamped to the existing pages. */
export function movePage(draft: Draft<Design>, pageId: PageId, index: number): void {
  const design = getBaseDesign(draft);
  const pages = design.pages.filter(({ id }) => id !== pageId);
  pages.splice(clampNumber(index, 0, pages.length), 0, getPage(design, pageId));
  draft.pages = pages;
}

/** Deletes the page and its nodes. The only page of a design is never deleted. */
export function deletePage(draft: Draft<Design>, pageId: PageId): void {
  const design = getBaseDesign(draft);
  if (design.pages.length === 1) return;
  const { rootLayerIds } = getPage(design, pageId);
  for (const { id } of getSubtreeNodes(design, rootLayerIds)) delete draft.nodes[id];
  draft.pages = design.pages.filter(({ id }) => id !== pageId);
}

function attachPageAfter(draft: Draft<Design>, previousPageId: PageId, page: Page): PageId {
  const design = getBaseDesign(draft);
  const pages = [...design.pages];
  pages.splice(getPageIndex(design, previousPageId) + 1, 0, page);
  draft.pages = pages;
  return page.id;
}
