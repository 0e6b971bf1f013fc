export const LIST_MARKER_PATTERN = /^ *(?:(\d+)[.)]|[-–•*])[ \t]+/;

/** Removes the bullets or the consecutive numbers of a list that was copied from a document. */
export function removeListMarkers(lines: string[]): string[] {
  const filledLines = lines.filter((line) => line.trim() !== '');
  const markedLines = filledLines.filter((line) => LIST_MARKER_PATTERN.test(line));
  const isBulleted = markedLines.every((line) => getMarkerNumber(line) === undefined);
  const isMarkedList =
    markedLines.length > filledLines.length / 2 && (isBulleted || isNumbered(markedLines));
  return isMarkedList ? lines.map(removeMarker) : lines;
}

/** The number belongs to the name in a lone "1. FC Köln", and in "1. Team" above "2. Team". */
function isNumbered(lines: string[]): boolean {
  const firstCells = new Set(lines.map((line) => removeMarker(line).split(/[\t;]|,(?! )/)[0]));
  return (
    firstCells.size > 1 && lines.every((line, index) => Number(getMarkerNumber(line)) === index + 1)
  );
}

function getMarkerNumber(line: string): string | undefined {
  return LIST_MARKER_PATTERN.exec(line)?.[1];
}

function removeMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}
