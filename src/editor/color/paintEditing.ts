import { convertToLab, interpolateColors } from '../../document/color';
import {
  BLACK,
  createSolidPaint,
  MAX_GRADIENT_STOP_COUNT,
  MIN_GRADIENT_STOP_COUNT,
  NO_PAINT,
  WHITE,
  type Color,
  type GradientPaint,
  type GradientStop,
  type Paint,
} from '../../document/paint';
import { getSortedStops } from '../../render/displayPaint';

const DEFAULT_GRADIENT_ANGLE = 90;
const SECOND_STOP_MIX_RATIO = 0.6;
const LIGHT_COLOR_MIN_LIGHTNESS = 70;

/** Keeps as much of `paint` as the new kind can hold. `fallbackColor` replaces a paint of none. */
export function convertPaintKind(paint: Paint, kind: Paint['kind'], fallbackColor: Color): Paint {
  if (kind === paint.kind) return paint;
  const { color, alpha } = getPaintStop(paint, 0) ?? { color: fallbackColor, alpha: 1 };
  const stops = 'stops' in paint ? paint.stops : createInitialStops(color, alpha);
  switch (kind) {
    case 'none':
      return NO_PAINT;
    case 'solid':
      return createSolidPaint(color, alpha);
    case 'linear':
      return { kind, stops, angle: DEFAULT_GRADIENT_ANGLE };
    case 'radial':
      return { kind, stops };
  }
}

/** A solid paint counts as having one stop, whatever `stopIndex` is. */
export function getPaintStop(paint: Paint, stopIndex: number): GradientStop | null {
  if (paint.kind === 'none') return null;
  if (paint.kind === 'solid') return { offset: 0, color: paint.color, alpha: paint.alpha };
  return paint.stops[stopIndex] ?? null;
}

/** Updates a gradient's stop or a solid paint. Setting a color on none makes it solid. */
export function updatePaintStop(
  paint: Paint,
  stopIndex: number,
  fields: Partial<GradientStop>,
): Paint {
  if (paint.kind === 'none') return fields.color ? createSolidPaint(fields.color) : paint;
  if (paint.kind === 'solid') {
    return createSolidPaint(fields.color ?? paint.color, fields.alpha ?? paint.alpha);
  }
  const stops = paint.stops.map((stop, index) =>
    index === stopIndex ? { ...stop, ...fields } : stop,
  );
  return { ...paint, stops };
}

/** Appends a stop with the color that the gradient has at `offset`, so nothing changes visibly. */
export function addGradientStop(paint: GradientPaint, offset: number): GradientPaint {
  if (paint.stops.length >= MAX_GRADIENT_STOP_COUNT) return paint;
  const sortedStops = getSortedStops(paint);
  const previous = sortedStops.findLast((stop) => stop.offset <= offset);
  const next = sortedStops.find((stop) => stop.offset > offset);
  const stop = previous && next ? interpolateStops(previous, next, offset) : (previous ?? next);
  return stop ? { ...paint, stops: [...paint.stops, { ...stop, offset }] } : paint;
}

export function removeGradientStop(paint: GradientPaint, stopIndex: number): GradientPaint {
  if (paint.stops.length <= MIN_GRADIENT_STOP_COUNT) return paint;
  return { ...paint, stops: paint.stops.filter((_stop, index) => index !== stopIndex) };
}

/** Returns the middle of the longest interval that has no stop. */
export function getWidestGapCenter(paint: GradientPaint): number {
  let widestGap = { start: 0, length: 0 };
  let start = 0;
  for (const end of [...getSortedStops(paint).map(({ offset }) => offset), 1]) {
    if (end - start > widestGap.length) widestGap = { start, length: end - start };
    start = end;
  }
  return widestGap.start + widestGap.length / 2;
}

function createInitialStops(color: Color, alpha: number): GradientStop[] {
  const mixedColor = convertToLab(color).l > LIGHT_COLOR_MIN_LIGHTNESS ? BLACK : WHITE;
  return [
    { offset: 0, color, alpha },
    { offset: 1, color: interpolateColors(color, mixedColor, SECOND_STOP_MIX_RATIO), alpha },
  ];
}

function interpolateStops(start: GradientStop, end: GradientStop, offset: number): GradientStop {
  const ratio = (offset - start.offset) / (end.offset - start.offset);
  return {
    offset,
    color: interpolateColors(start.color, end.color, ratio),
    alpha: start.alpha + (end.alpha - start.alpha) * ratio,
  };
}
