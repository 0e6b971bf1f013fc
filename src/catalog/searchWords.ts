const MIN_SINGULAR_LENGTH = 3;
const PLURAL_SUFFIXES: readonly [plural: RegExp, singular: string][] = [
  [/s$/, ''],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/ies$/, 'y'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
];

export interface WordForms {
  word: string;
  singulars: string[];
}

export function matchesPrefix({ word, singulars }: WordForms, term: string): boolean {
  return term.startsWith(word) || singulars.includes(term);
}

/** Returns each word, its singulars, and the word joined to those after it, as in `icecream`. */
export function getTerms(text: string): string[] {
  const terms = splitWords(text).flatMap((word, index, words) => [
    word,
    ...getWordForms(word).singulars,
    words.slice(index).join(''),
  ]);
  return [...new Set(terms)];
}

export function getWordForms(word: string): WordForms {
  const singulars = PLURAL_SUFFIXES.map(([plural, singular]) => word.replace(plural, singular));
  return {
    word,
    singulars: singulars.filter((form) => form !== word && form.length >= MIN_SINGULAR_LENGTH),
  };
}

/** Drops combining accents and the emoji variation selector, which keyboards add inconsistently. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]|\uFE0F/g, '')
    .toLowerCase()
    .split(/[\s\-_,.'’&/]+/)
    .filter((word) => word !== '');
}
