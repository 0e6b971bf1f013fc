import { expandBounds, getBoundsCenter, type Size } from '../../geometry/bounds';
import { createCutMarks, MARK_LENGTH_PT, POINTS_PER_MILLIMETER, type Sheet } from './sheet';

/** From the trim edge to a crop mark. It is wider than any bleed. */
const MARK_OFFSET_PT = 4 * POINTS_PER_MILLIMETER;

/** Returns one sheet for each page: the page itself, plus room for its bleed and crop marks. */
export function layOutOnePerSheet(
  trimSize: Size,
  pageCount: number,
  { bleedPt, hasCropMarks }: { bleedPt: number; hasCropMarks: boolean },
): Sheet[] {
  const margin = hasCropMarks ? MARK_OFFSET_PT + MARK_LENGTH_PT : bleedPt;
  const trimBox = { x: margin, y: margin, ...trimSize };
  const { width, height } = expandBounds(trimBox, margin);
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    size: { width, height },
    trimBox,
    bleedBox: expandBounds(trimBox, bleedPt),
    placements: [{ pageIndex, center: getBoundsCenter(trimBox), rotation: 0 }],
    marks: hasCropMarks ? createCutMarks([trimBox], expandBounds(trimBox, MARK_OFFSET_PT)) : [],
  }));
}
