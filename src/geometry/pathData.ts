import svgpath from 'svgpath';

import { writeSubpaths, type Subpath } from './path';
import { roundNumber } from './scalar';
import { SubpathBuilder } from './SubpathBuilder';

/** Parses the `d` attribute of an SVG path. */
export function parsePathData(pathData: string): Subpath[] {
  const builder = new SubpathBuilder();
  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, currentX, currentY) => {
      switch (segment[0]) {
        case 'M':
          return builder.moveTo(segment[1], segment[2]);
        case 'L':
          return builder.lineTo(segment[1], segment[2]);
        case 'H':
          return builder.lineTo(segment[1], currentY);
        case 'V':
          return builder.lineTo(currentX, segment[1]);
        case 'Q':
          return builder.quadTo(segment[1], segment[2], segment[3], segment[4]);
        case 'C': {
          const [, ...coordinates] = segment;
          return builder.cubicTo(...coordinates);
        }
        default:
          return builder.close();
      }
    });
  return builder.getSubpaths();
}

/** Formats `subpaths` as the `d` attribute of an SVG path. */
export function formatPathData(subpaths: readonly Subpath[], decimalCount = 3): string {
  let pathData = '';
  const formatPair = (x: number, y: number) =>
    `${roundNumber(x, decimalCount)} ${roundNumber(y, decimalCount)}`;
  writeSubpaths(subpaths, {
    moveTo: (x, y) => (pathData += `M${formatPair(x, y)}`),
    lineTo: (x, y) => (pathData += `L${formatPair(x, y)}`),
    cubicTo: (x1, y1, x2, y2, x, y) =>
      (pathData += `C${formatPair(x1, y1)} ${formatPair(x2, y2)} ${formatPair(x, y)}`),
    close: () => (pathData += 'Z'),
  });
  return pathData;
}
