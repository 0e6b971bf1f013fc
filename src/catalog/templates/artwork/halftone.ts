import { repeatPathData } from './pathPlacement';
import { drawCircle } from './pathShapes';

const HALFTONE_STEP = 34;
const HALFTONE_RADIUS_STEPS = 8;

/** Returns a disc of dots around the origin. The dots grow from its top row to its bottom row. */
export function drawHalftoneDisc(): string {
  const sideCount = 2 * HALFTONE_RADIUS_STEPS + 1;
  return repeatPathData(sideCount ** 2, (index) => {
    const column = (index % sideCount) - HALFTONE_RADIUS_STEPS;
    const row = Math.floor(index / sideCount) - HALFTONE_RADIUS_STEPS;
    if (Math.hypot(column, row) > HALFTONE_RADIUS_STEPS + 0.4) return '';
    return drawCircle(column * HALFTONE_STEP, row * HALFTONE_STEP, 9.5 + row * 0.85);
  });
}
