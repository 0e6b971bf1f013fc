/** Line break and direction controls, which pasted text often holds. They have no appearance. */
const FORMAT_CHARACTER_PATTERN =
  /[\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g;

export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTER_PATTERN, '');
}
