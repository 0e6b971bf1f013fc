import { z } from 'zod';

export const MIN_GRADIENT_STOP_COUNT = 2;
export const MAX_GRADIENT_STOP_COUNT = 8;

export const BLEND_MODES = [
  'normal',
  'multiply',
  'screen',
  'overlay',
  'darken',
  'lighten',
  'color-dodge',
  'color-burn',
  'difference',
] as const;

export const unitIntervalSchema = z.number().min(0).max(1);
/** An sRGB color as `#RRGGBB`. Upper case only, so that equal colors are equal strings. */
export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
export const blendModeSchema = z.enum(BLEND_MODES);

const gradientStopSchema = z.object({
  offset: unitIntervalSchema,
  color: colorSchema,
  alpha: unitIntervalSchema,
});

/** Stops may be in any order, so that a stop keeps its index while it is dragged past another. */
const gradientStopsSchema = z
  .array(gradientStopSchema)
  .min(MIN_GRADIENT_STOP_COUNT)
  .max(MAX_GRADIENT_STOP_COUNT);

export const paintSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('solid'), color: colorSchema, alpha: unitIntervalSchema }),
  z.object({
    kind: z.literal('linear'),
    stops: gradientStopsSchema,
    /** Degrees: 0 runs left to right and 90 runs top to bottom. */
    angle: z.number(),
  }),
  z.object({ kind: z.literal('radial'), stops: gradientStopsSchema }),
]);

export const strokeSchema = z.object({
  paint: paintSchema,
  width: z.number().min(0),
  lineCap: z.enum(['butt', 'round', 'square']),
  lineJoin: z.enum(['miter', 'round', 'bevel']),
  /** Dash and gap length in multiples of `width`, or null for a continuous line. */
  dashPattern: z.tuple([z.number().min(0), z.number().min(0.1)]).nullable(),
});

export const shadowSchema = z.object({
  color: colorSchema,
  alpha: unitIntervalSchema,
  /** Offsets are in the node's local space, so the shadow rotates with the node. */
  offsetX: z.number(),
  offsetY: z.number(),
  /** The CSS blur radius in px: twice the standard deviation of the Gaussian. */
  blur: z.number().min(0),
});

export type Color = z.infer<typeof colorSchema>;
export type BlendMode = z.infer<typeof blendModeSchema>;
export type GradientStop = z.infer<typeof gradientStopSchema>;
export type Paint = z.infer<typeof paintSchema>;
export type SolidPaint = Extract<Paint, { kind: 'solid' }>;
export type GradientPaint = Extract<Paint, { kind: 'linear' | 'radial' }>;
export type Stroke = z.infer<typeof strokeSchema>;
export type Shadow = z.infer<typeof shadowSchema>;

export const WHITE: Color = '#FFFFFF';
export const BLACK: Color = '#000000';
export const NO_PAINT: Paint = { kind: 'none' };
export const NO_STROKE: Stroke = {
  paint: NO_PAINT,
  width: 0,
  lineCap: 'butt',
  lineJoin: 'miter',
  dashPattern: null,
};

export function createSolidPaint(color: Color, alpha = 1): SolidPaint {
  return { kind: 'solid', color, alpha };
}

export function isStrokeVisible(stroke: Stroke): boolean {
  return stroke.width > 0 && stroke.paint.kind !== 'none';
}

export function isPaintOpaque(paint: Paint): boolean {
  if (paint.kind === 'none') return false;
  return paint.kind === 'solid' ? paint.alpha === 1 : paint.stops.every(({ alpha }) => alpha === 1);
}
