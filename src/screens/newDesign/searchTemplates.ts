import { getTerms, getWordForms, matchesPrefix, splitWords } from '../../catalog/searchWords';
import { formatPageSize } from '../../catalog/sizePresets';
import { type Template, TEMPLATE_CATEGORY_LABELS } from '../../catalog/templates/template';

/** Returns the templates whose name, tags, category or size match every word of `query`. */
export function searchTemplates(
  templates: readonly Template[],
  query: string,
): readonly Template[] {
  const queryWords = splitWords(query).map(getWordForms);
  if (queryWords.length === 0) return templates;
  return templates.filter(({ name, tags, category, sizePreset }) => {
    const texts = [name, ...tags, TEMPLATE_CATEGORY_LABELS[category], formatPageSize(sizePreset)];
    const terms = texts.flatMap(getTerms);
    return queryWords.every((word) => terms.some((term) => matchesPrefix(word, term)));
  });
}
