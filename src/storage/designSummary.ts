import { type DesignId } from '../document/design';
import { type PageSize } from '../document/pageSize';
import { type AppPath } from '../services/services';

/** What Home shows of a design. */
export interface DesignSummary {
  id: DesignId;
  name: string;
  size: PageSize;
  pageCount: number;
  updatedAt: string;
  /** Changes with the content, so a file at this path is never stale. It may not exist yet. */
  thumbnailPath: AppPath;
}

export const THUMBNAIL_DIRECTORY = 'cache/thumbnails';

export function sortNewestFirst(summaries: readonly DesignSummary[]): DesignSummary[] {
  return [...summaries].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
