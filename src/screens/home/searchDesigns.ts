import { splitWords } from '../../catalog/searchWords';
import { type DesignSummary } from '../../storage/designSummary';

/** Returns the designs whose name contains every word of `query`, ignoring case and accents. */
export function searchDesigns<Summary extends Pick<DesignSummary, 'name'>>(
  summaries: readonly Summary[],
  query: string,
): readonly Summary[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return summaries;
  return summaries.filter(({ name }) => {
    const searchableName = splitWords(name).join('');
    return queryWords.every((word) => searchableName.includes(word));
  });
}
