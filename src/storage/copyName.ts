import { MAX_NAME_LENGTH } from '../document/node';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns the first of "Menu copy", "Menu copy 2" and so on that is not in `usedNames`. */
export function createCopyName(name: string, usedNames: ReadonlySet<string>): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = baseName.slice(0, MAX_NAME_LENGTH - suffix.length);
    const copyName = prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
