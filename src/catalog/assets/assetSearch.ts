import { getTerms, getWordForms, matchesPrefix, splitWords, type WordForms } from '../searchWords';
import { type Asset, type AssetKind } from './asset';
import { SECTIONS_BY_KIND } from './assetCatalog';

interface SearchEntry {
  asset: Asset;
  /** From the strongest match to the weakest: the whole name, its words, tags, the section title. */
  termsByRank: string[][];
}

const entriesByKind: Partial<Record<AssetKind, SearchEntry[]>> = {};

/**
 * Returns the assets that match every word of `query`, best first. Case, accents, spaces,
 * punctuation and regular plurals are ignored, and a word may be incomplete.
 */
export function searchAssets(kind: AssetKind, query: string): Asset[] {
  const words = splitWords(query);
  const spellings = [words, [words.join('')]].map((spelling) => spelling.map(getWordForms));
  return getSearchEntries(kind)
    .map((entry) => ({
      asset: entry.asset,
      rank: Math.min(...spellings.map((spelling) => getMatchRank(entry, spelling))),
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((first, second) => first.rank - second.rank)
    .map(({ asset }) => asset);
}

/** Lower is better, and Infinity is no match. Whole words rank before incomplete ones. */
function getMatchRank({ termsByRank }: SearchEntry, queryWords: readonly WordForms[]): number {
  const findRank = (matchesTerm: (forms: WordForms, term: string) => boolean) =>
    termsByRank.findIndex((terms) =>
      queryWords.every((forms) => terms.some((term) => matchesTerm(forms, term))),
    );
  const prefixRank = findRank(matchesPrefix);
  if (prefixRank < 0) return Infinity;
  const wholeWordRank = findRank(matchesWholeWord);
  return wholeWordRank < 0 ? termsByRank.length + prefixRank : wholeWordRank;
}

function matchesWholeWord({ word, singulars }: WordForms, term: string): boolean {
  return term === word || singulars.includes(term);
}

function getSearchEntries(kind: AssetKind): SearchEntry[] {
  entriesByKind[kind] ??= SECTIONS_BY_KIND[kind].flatMap(({ title, assets }) =>
    assets.map((asset) => {
      const nameTerms = getTerms(asset.name);
      const tagTerms = [...nameTerms, ...asset.tags.flatMap(getTerms)];
      const wholeName = splitWords(asset.name).join('');
      return {
        asset,
        termsByRank: [[wholeName], nameTerms, tagTerms, [...tagTerms, ...getTerms(title)]],
      };
    }),
  );
  return entriesByKind[kind];
}
