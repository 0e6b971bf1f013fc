import { splitWords } from '../../catalog/searchWords';
import { type DesignSummary } from '../../storage/designSummary';

/** Returns the designs whose name contains every word of `query`, ignoring case and accents. */
export function searchDesigns(
  summaries: readonly DesignSummary[],
  query: string,
): readonly DesignSummary[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return summaries;
  return summaries.filter(({ name }) => {
    const searchableName = splitWords(name).join('');
    return queryWords.every((word) => searchableName.includes(word));
  });
}
