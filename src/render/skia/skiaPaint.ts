import { type BlendMode, type Color, type Stroke } from '../../document/paint';
import {
  BlendMode as SkiaBlendMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkColor,
  type Skia,
  type SkPaint,
} from '../../services/skia';
import { MITER_LIMIT, type DisplayPaint, type DisplayStroke, type GroupItem } from '../displayList';

const SKIA_BLEND_MODES: Record<BlendMode, SkiaBlendMode> = {
  normal: SkiaBlendMode.SrcOver,
  multiply: SkiaBlendMode.Multiply,
  screen: SkiaBlendMode.Screen,
  overlay: SkiaBlendMode.Overlay,
  darken: SkiaBlendMode.Darken,
  lighten: SkiaBlendMode.Lighten,
  'color-dodge': SkiaBlendMode.ColorDodge,
  'color-burn': SkiaBlendMode.ColorBurn,
  difference: SkiaBlendMode.Difference,
};

export const SKIA_LINE_CAPS: Record<Stroke['lineCap'], StrokeCap> = {
  butt: StrokeCap.Butt,
  round: StrokeCap.Round,
  square: StrokeCap.Square,
};

export const SKIA_LINE_JOINS: Record<Stroke['lineJoin'], StrokeJoin> = {
  miter: StrokeJoin.Miter,
  round: StrokeJoin.Round,
  bevel: StrokeJoin.Bevel,
};

export function createSkiaColor(color: Color, alpha = 1): SkColor {
  const rgb = Number.parseInt(color.slice(1), 16);
  return Float32Array.of((rgb >> 16) / 255, ((rgb >> 8) & 0xff) / 255, (rgb & 0xff) / 255, alpha);
}

// The caller disposes each paint. A paint holds its own reference to a shader, effect or filter, so
// those are disposed here.

export function createFillPaint(skia: Skia, source: DisplayPaint): SkPaint {
  const paint = skia.Paint();
  if (source.kind === 'solid') {
    paint.setColor(createSkiaColor(source.color, source.alpha));
    return paint;
  }
  const colors = source.stops.map(({ color, alpha }) => createSkiaColor(color, alpha));
  const offsets = source.stops.map(({ offset }) => offset);
  const shader =
    source.kind === 'linear'
      ? skia.Shader.MakeLinearGradient(source.start, source.end, colors, offsets, TileMode.Clamp)
      : skia.Shader.MakeRadialGradient(
          source.center,
          source.radius,
          colors,
          offsets,
          TileMode.Clamp,
        );
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

export function createStrokePaint(skia: Skia, stroke: DisplayStroke): SkPaint {
  const paint = createFillPaint(skia, stroke.paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(stroke.width);
  paint.setStrokeCap(SKIA_LINE_CAPS[stroke.lineCap]);
  paint.setStrokeJoin(SKIA_LINE_JOINS[stroke.lineJoin]);
  paint.setStrokeMiter(MITER_LIMIT);
  if (stroke.dashLengths) {
    const dashEffect = skia.PathEffect.MakeDash(stroke.dashLengths, 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  return paint;
}

/** Returns the paint that composites an isolated group onto its backdrop. */
export function createLayerPaint(
  skia: Skia,
  { opacity, blendMode, shadow }: Pick<GroupItem, 'opacity' | 'blendMode' | 'shadow'>,
): SkPaint {
  const paint = skia.Paint();
  paint.setAlphaf(opacity);
  paint.setBlendMode(SKIA_BLEND_MODES[blendMode]);
  if (shadow) {
    const sigma = shadow.blur / 2;
    const color = createSkiaColor(shadow.color, shadow.alpha);
    const filter = skia.ImageFilter.MakeDropShadow(
      shadow.offsetX,
      shadow.offsetY,
      sigma,
      sigma,
      color,
    );
    paint.setImageFilter(filter);
    filter.dispose();
  }
  return paint;
}
