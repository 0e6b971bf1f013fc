const MAX_LABEL_LENGTH = 40;

/** Returns the text on one line that fits a menu item. */
export function shortenLabel(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const ellipsis = characters.length > MAX_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + ellipsis;
}

export function getColumnLabels(columnNames: readonly string[]): string[] {
  return columnNames.map(
    (name, index) =>
      shortenLabel(name) || (columnNames.length === 1 ? 'Names' : `Column ${index + 1}`),
  );
}
