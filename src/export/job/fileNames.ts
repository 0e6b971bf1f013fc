import { removeFormatCharacters } from '../../text/formatCharacters';

const DEFAULT_NAME = 'Design';
/** File systems allow 255 bytes. A UTF-16 code unit takes up to 3, and a suffix needs room. */
const MAX_NAME_LENGTH = 75;
/** Forbidden by a file system, or special in a URI. */
const UNSAFE_CHARACTER_PATTERN = /[:*?"<>#%\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name, without extension, that is valid on every system and still recognizable. */
export function sanitizeFileName(name: string): string {
  const sanitizedName = removeFormatCharacters(name)
    .normalize('NFC')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[/\\|]/g, '-')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. -]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$&_');
  return sanitizedName || DEFAULT_NAME;
}

/** Returns a function that numbers repeated names. Names that differ only in case are repeats. */
export function createUniqueNameGenerator(): (name: string) => string {
  const usedNames = new Set<string>();
  return (name) => {
    let uniqueName = name;
    for (let number = 2; usedNames.has(uniqueName.toLowerCase()); number++) {
      uniqueName = `${name} (${number})`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}
