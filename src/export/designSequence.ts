import { getPage, type Design, type PageId } from '../document/design';
import { getVisibleLeafNodes } from '../document/tree';
import { buildDisplayList } from '../render/buildDisplayList';
import { type DisplayList } from '../render/displayList';
import { loadResources, type RenderResources } from '../render/resources';

/**
 * Variants of one design, such as the rows of a data merge, created on demand. They share their page
 * size and page ids. A node that keeps its identity across variants is written once to a PDF.
 */
export interface DesignSequence {
  /** Names a file that holds every design. A file of one design takes that design's name. */
  name: string;
  designCount: number;
  getDesign(designIndex: number): Design;
  /** The pages that are exported from each design. */
  pageIds: readonly PageId[];
}

export interface SequencePage {
  design: Design;
  pageId: PageId;
}

/** Called before each page. The export waits for it, and stops if it rejects. */
export type ReportProgress = (completedCount: number, totalCount: number) => Promise<void>;

export function createSingleDesignSequence(
  design: Design,
  pageIds: readonly PageId[] = design.pages.map(({ id }) => id),
): DesignSequence {
  return { name: design.name, designCount: 1, getDesign: () => design, pageIds };
}

export function getPageCount({ designCount, pageIds }: DesignSequence): number {
  return designCount * pageIds.length;
}

/** `pageIndex` counts the pages of the first design, then those of the second, and so on. */
export function getSequencePage(sequence: DesignSequence, pageIndex: number): SequencePage {
  const { pageIds } = sequence;
  const pageId = pageIds[pageIndex % pageIds.length];
  if (!pageId) throw new RangeError('pageIds must not be empty');
  return { design: sequence.getDesign(Math.floor(pageIndex / pageIds.length)), pageId };
}

/** Loads the fonts, emoji and images of the page's visible nodes, then builds its display list. */
export async function loadDisplayList(
  { design, pageId }: SequencePage,
  resources: RenderResources,
): Promise<DisplayList> {
  await loadResources(getVisibleLeafNodes(design, getPage(design, pageId).rootLayerIds), resources);
  return buildDisplayList(design, pageId, resources);
}
