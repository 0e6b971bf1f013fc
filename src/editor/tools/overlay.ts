import { type Guide } from '../../document/design';
import { getPixelsPerUnit, type Unit, type UnitScale } from '../../document/pageSize';
import { type Color } from '../../document/paint';
import { type Bounds } from '../../geometry/bounds';
import { createCornerPoint, type Subpath } from '../../geometry/path';
import { formatPathData } from '../../geometry/pathData';
import { type Point } from '../../geometry/point';
import { roundNumber } from '../../geometry/scalar';

/** Coarser than the number fields, because a finger cannot position more precisely. */
const BADGE_DECIMAL_COUNTS: Record<Unit, number> = { px: 0, mm: 1, in: 2 };

/** `selection` and the thinner `member` have the selection color. `contrast` is white with a dark edge. */
export type OutlineStyle = 'selection' | 'member' | 'contrast';

export interface OverlayAnchor {
  point: Point;
  /** Added after the camera is applied, so it is the same distance at every zoom. */
  screenOffset?: Point;
}

export interface HandleItem extends OverlayAnchor {
  kind: 'handle';
  /** `dot` is a smaller `round`, and `bar` is upright before `rotation`. */
  shape: 'round' | 'dot' | 'square' | 'bar';
  /** Degrees clockwise. */
  rotation?: number;
  isSelected?: boolean;
}

export interface ButtonItem extends OverlayAnchor {
  kind: 'button';
  icon: 'rotate' | 'move';
}

/**
 * Editing graphics as plain data, drawn in list order. Coordinates are in page space, and line
 * widths, handles and labels keep their size on screen.
 */
export type OverlayItem =
  | HandleItem
  | ButtonItem
  | { kind: 'outline'; pathData: string; style: OutlineStyle }
  /** Darkens everything outside the path. */
  | { kind: 'dimming'; pathData: string }
  | { kind: 'snapLine' | 'guide'; axis: Guide['axis']; position: number }
  | { kind: 'marquee'; bounds: Bounds }
  /** A value, drawn clear of a finger at `point`. */
  | { kind: 'badge'; point: Point; text: string }
  /** The artwork around `point`, magnified in a ring of `color` and drawn clear of the finger. */
  | { kind: 'loupe'; point: Point; color: Color | null }
  /** The "Add photo" label of an empty image frame. */
  | { kind: 'photoPrompt'; bounds: Bounds };

export function createOutline(
  subpaths: readonly Subpath[],
  style: OutlineStyle = 'selection',
): OverlayItem {
  return { kind: 'outline', pathData: formatPathData(subpaths), style };
}

export function createLine(start: Point, end: Point, style: OutlineStyle): OverlayItem {
  return createOutline([{ closed: false, points: [start, end].map(createCornerPoint) }], style);
}

/** Darkens everything outside `subpaths`. */
export function createDimming(subpaths: readonly Subpath[]): OverlayItem {
  return { kind: 'dimming', pathData: formatPathData(subpaths) };
}

/** Formats lengths in the design's unit for a badge, such as "21.5 × 30 mm". */
export function formatLengths(lengthsPx: number[], separator: string, scale: UnitScale): string {
  const values = lengthsPx.map((lengthPx) =>
    roundNumber(lengthPx / getPixelsPerUnit(scale), BADGE_DECIMAL_COUNTS[scale.unit]),
  );
  return `${values.join(separator)} ${scale.unit}`;
}
