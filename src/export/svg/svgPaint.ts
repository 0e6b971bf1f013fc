import { MITER_LIMIT, type DisplayPaint, type DisplayStroke } from '../../render/displayList';
import { formatNumbers } from '../vector/numberFormat';
import { type SvgDefinitions } from './SvgDefinitions';
import { formatElement, type Attributes } from './xml';

export function getPaintAttributes(
  property: 'fill' | 'stroke',
  paint: DisplayPaint | null,
  definitions: SvgDefinitions,
): Attributes {
  if (!paint) return { [property]: 'none' };
  if (paint.kind !== 'solid') return { [property]: defineGradient(paint, definitions) };
  return { [property]: paint.color, [`${property}-opacity`]: getOpacityAttribute(paint.alpha) };
}

export function getStrokeAttributes(
  stroke: DisplayStroke,
  definitions: SvgDefinitions,
): Attributes {
  return {
    ...getPaintAttributes('stroke', stroke.paint, definitions),
    'stroke-width': stroke.width,
    'stroke-linecap': stroke.lineCap,
    'stroke-linejoin': stroke.lineJoin,
    'stroke-miterlimit': MITER_LIMIT,
    'stroke-dasharray': stroke.dashLengths && formatNumbers(stroke.dashLengths),
  };
}

/** Omits the default of 1. */
export function getOpacityAttribute(opacity: number): number | null {
  return opacity < 1 ? opacity : null;
}

function defineGradient(
  gradient: Exclude<DisplayPaint, { kind: 'solid' }>,
  definitions: SvgDefinitions,
): string {
  const stops = gradient.stops.map(({ offset, color, alpha }) =>
    formatElement('stop', {
      offset,
      'stop-color': color,
      'stop-opacity': getOpacityAttribute(alpha),
    }),
  );
  const geometry: Attributes =
    gradient.kind === 'linear'
      ? { x1: gradient.start.x, y1: gradient.start.y, x2: gradient.end.x, y2: gradient.end.y }
      : { cx: gradient.center.x, cy: gradient.center.y, r: gradient.radius };
  const attributes = { gradientUnits: 'userSpaceOnUse', ...geometry };
  return definitions.defineElement(`${gradient.kind}Gradient`, attributes, stops.join(''));
}
