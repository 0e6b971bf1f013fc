import { type Design } from '../document/design';
import { type History } from '../document/history';
import { type MergeList } from '../document/mergeList';
import { createPatch, isPatchEmpty } from '../document/patch';

/** Everything that is saved for one design, apart from its image files. */
export interface DesignState {
  design: Design;
  history: History;
  mergeList: MergeList | null;
}

/** Compares the size, pages and nodes, and ignores the id, name and timestamps. */
export function hasSameContent(design: Design, otherDesign: Design): boolean {
  return isPatchEmpty(createPatch(design, otherDesign));
}
