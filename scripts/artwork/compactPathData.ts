import svgpath from 'svgpath';

import { type Subpath } from '../../src/geometry/path';
import { formatPathData } from '../../src/geometry/pathData';

/** Keeps the error under 0.15 px when an emoji is drawn 1,000 px wide. */
const DECIMAL_COUNT = 2;

/** Formats `subpaths` with relative coordinates and without leading zeros. */
export function formatCompactPathData(subpaths: readonly Subpath[]): string {
  return svgpath(formatPathData(subpaths, DECIMAL_COUNT))
    .rel()
    .round(DECIMAL_COUNT)
    .toString()
    .replace(/(?<!\d)0\./g, '.');
}
