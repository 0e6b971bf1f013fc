const DEFAULT_NAME = 'Design';
/** File systems allow 255 bytes. A UTF-16 code unit takes up to 3, and a suffix needs room. */
const MAX_NAME_LENGTH = 75;
/** Forbidden by a file system, special in a URI, or able to disguise the extension. */
const UNSAFE_CHARACTER_PATTERN = /[:*?"<>#%\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name, without extension, that is valid on every system and still recognizable. */
export function sanitizeFileName(name: string): string {
  const sanitizedName = name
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
export function createUniqueNamer(): (name: string) => string {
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
