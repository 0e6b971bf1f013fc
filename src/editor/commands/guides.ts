import { type Draft } from 'immer';

import { getPage, type Design, type Guide, type PageId } from '../../document/design';
import { getBaseDesign } from './command';

/** Adds `guide` to the page, or replaces the guide that has its id. */
export function setGuide(draft: Draft<Design>, pageId: PageId, guide: Guide): void {
  const { guides } = getPage(getBaseDesign(draft), pageId);
  getPage(draft, pageId).guides = guides.some(({ id }) => id === guide.id)
    ? guides.map((existingGuide) => (existingGuide.id === guide.id ? guide : existingGuide))
    : [...guides, guide];
}

export function deleteGuide(draft: Draft<Design>, pageId: PageId, guideId: string): void {
  const { guides } = getPage(draft, pageId);
  const index = guides.findIndex(({ id }) => id === guideId);
  if (index >= 0) guides.splice(index, 1);
}
