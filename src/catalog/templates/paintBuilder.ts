import {
  createSolidPaint,
  NO_STROKE,
  type Color,
  type GradientStop,
  type Paint,
  type Shadow,
  type Stroke,
} from '../../document/paint';

/** A color stands for its opaque solid paint. */
export type PaintInput = Color | Paint;

/** A stop is opaque and evenly spaced unless it says otherwise. */
type StopInput = Color | (Partial<GradientStop> & { color: Color });

export function convertToPaint(input: PaintInput): Paint {
  return typeof input === 'string' ? createSolidPaint(input) : input;
}

export function createLinearGradient(angle: number, stops: readonly StopInput[]): Paint {
  return { kind: 'linear', angle, stops: convertToStops(stops) };
}

export function createRadialGradient(stops: readonly StopInput[]): Paint {
  return { kind: 'radial', stops: convertToStops(stops) };
}

export function createStroke(
  paint: PaintInput,
  width: number,
  options: Partial<Pick<Stroke, 'lineCap' | 'lineJoin' | 'dashPattern'>> = {},
): Stroke {
  return { ...NO_STROKE, paint: convertToPaint(paint), width, ...options };
}

/** Returns an opaque shadow without blur. */
export function createHardShadow(color: Color, offsetX: number, offsetY = offsetX): Shadow {
  return { color, alpha: 1, offsetX, offsetY, blur: 0 };
}

function convertToStops(inputs: readonly StopInput[]): GradientStop[] {
  return inputs.map((input, index) => ({
    offset: index / (inputs.length - 1),
    alpha: 1,
    ...(typeof input === 'string' ? { color: input } : input),
  }));
}
