import { type GradientPaint, type GradientStop, type Paint, type Stroke } from '../document/paint';
import { getBoundsCenter, type Bounds } from '../geometry/bounds';
import { addPoints, scalePoint, subtractPoints } from '../geometry/point';
import { convertToRadians } from '../geometry/scalar';
import { type DisplayPaint, type DisplayStroke } from './displayList';

/** Renderers disagree on a gradient of length zero, which a straight line would otherwise have. */
const MIN_GRADIENT_LENGTH_PX = 1;

/** Resolves gradient coordinates so that the gradient spans `bounds`. */
export function resolvePaint(
  paint: Paint,
  bounds: Bounds,
  minLength = MIN_GRADIENT_LENGTH_PX,
): DisplayPaint | null {
  switch (paint.kind) {
    case 'none':
      return null;
    case 'solid':
      return paint;
    case 'linear': {
      const radians = convertToRadians(paint.angle);
      const direction = { x: Math.cos(radians), y: Math.sin(radians) };
      const length = Math.abs(bounds.width * direction.x) + Math.abs(bounds.height * direction.y);
      const halfAxis = scalePoint(direction, Math.max(length, minLength) / 2);
      const center = getBoundsCenter(bounds);
      return {
        kind: 'linear',
        stops: getSortedStops(paint),
        start: subtractPoints(center, halfAxis),
        end: addPoints(center, halfAxis),
      };
    }
    case 'radial':
      return {
        kind: 'radial',
        stops: getSortedStops(paint),
        center: getBoundsCenter(bounds),
        radius: Math.max(bounds.width, bounds.height, minLength) / 2,
      };
  }
}

export function resolveStroke(stroke: Stroke, bounds: Bounds): DisplayStroke | null {
  const { width, lineCap, lineJoin, dashPattern } = stroke;
  // A gradient across a straight line spans the width of its stroke.
  const minLength = Math.max(width, MIN_GRADIENT_LENGTH_PX);
  const paint = width > 0 ? resolvePaint(stroke.paint, bounds, minLength) : null;
  if (!paint) return null;
  return {
    paint,
    width,
    lineCap,
    lineJoin,
    dashLengths: dashPattern && [dashPattern[0] * width, dashPattern[1] * width],
  };
}

export function getSortedStops({ stops }: Pick<GradientPaint, 'stops'>): GradientStop[] {
  return [...stops].sort((first, second) => first.offset - second.offset);
}
