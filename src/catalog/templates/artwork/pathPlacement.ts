import svgpath from 'svgpath';

/** Scales, mirrors and rotates about the origin, then moves the origin to (`x`, `y`). */
export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees clockwise. */
  rotation?: number;
  isMirrored?: boolean;
}

export function transformPathData(pathData: string, placement: Placement): string {
  const { x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false } = placement;
  return svgpath(pathData)
    .scale(isMirrored ? -scale : scale, scale)
    .rotate(rotation)
    .translate(x, y)
    .round(2)
    .toString();
}

/** Returns one copy of `pathData` for each placement. */
export function copyPathData(pathData: string, placements: readonly Placement[]): string {
  return placements.map((placement) => transformPathData(pathData, placement)).join('');
}

/** Returns `pathData` together with its reflection in the vertical line at `axisX`. */
export function mirrorPathData(pathData: string, axisX = 0): string {
  return pathData + transformPathData(pathData, { x: 2 * axisX, isMirrored: true });
}

export function repeatPathData(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}
