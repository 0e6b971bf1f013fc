const MAX_NAMED_CHARACTER_COUNT = 8;

export function describeMissingCharacters(characters: readonly string[]): string {
  const unnamedCount = characters.length - MAX_NAMED_CHARACTER_COUNT;
  const names = characters.slice(0, MAX_NAMED_CHARACTER_COUNT).join(' ');
  const list = unnamedCount > 0 ? `${names} and ${unnamedCount} more` : names;
  return `No font here has ${list}, so ${characters.length === 1 ? 'it shows as a box' : 'they show as boxes'}.`;
}
