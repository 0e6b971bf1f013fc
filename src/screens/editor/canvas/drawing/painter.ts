import { type Camera } from '../../../../editor/camera/camera';
import { type Bounds, type Size } from '../../../../geometry/bounds';
import { recordPicture } from '../../../../render/skia/recordPicture';
import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type Skia,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '../../../../services/skia';
import { type ThemeColors } from '../../../../ui/theme/themes';
import { OVERLAY_COLORS } from '../../../../ui/theme/tokens';

// Everything in this directory runs on the UI thread, so each worklet precedes its callers.

const SHADOW_STEP_COUNT = 6;

export interface CanvasFonts {
  ruler: SkFont;
  label: SkFont;
}

/** What every layer of the canvas depends on. */
export interface CanvasView {
  camera: Camera;
  size: Size;
  colors: ThemeColors;
  /** Null until they have loaded. */
  fonts: CanvasFonts | null;
}

/** Draws in screen space, with one paint that is reconfigured for each draw. */
export interface Painter extends CanvasView {
  skia: Skia;
  canvas: SkCanvas;
  paint: SkPaint;
}

/** The caller disposes the picture. */
export function recordLayer(
  skia: Skia,
  view: CanvasView,
  draw: (painter: Painter) => void,
): SkPicture {
  'worklet';
  const bounds = { x: 0, y: 0, width: view.size.width, height: view.size.height };
  return recordPicture(skia, bounds, (canvas) => {
    const paint = skia.Paint();
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    draw({ ...view, skia, canvas, paint });
    paint.dispose();
  });
}

export function configureFill({ skia, paint }: Painter, color: string): SkPaint {
  'worklet';
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(skia.Color(color));
  return paint;
}

export function configureStroke({ skia, paint }: Painter, color: string, width: number): SkPaint {
  'worklet';
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setColor(skia.Color(color));
  return paint;
}

export function fillRoundedRect(painter: Painter, rect: Bounds, radius: number, color: string) {
  'worklet';
  painter.canvas.drawRRect({ rect, rx: radius, ry: radius }, configureFill(painter, color));
}

/**
 * Draws a shadow that fades out over `spread` around a rounded rectangle. It is made of overlapping
 * strokes, because a native blur `MaskFilter` has no `dispose` method.
 */
export function drawShadow(painter: Painter, bounds: Bounds, radius: number, spread: number) {
  'worklet';
  const shape = { rect: { ...bounds, y: bounds.y + spread / 5 }, rx: radius, ry: radius };
  for (let step = 1; step <= SHADOW_STEP_COUNT; step++) {
    const width = 2 * spread * (step / SHADOW_STEP_COUNT) ** 1.5;
    painter.canvas.drawRRect(shape, configureStroke(painter, OVERLAY_COLORS.shadowStep, width));
  }
}

/** For invalid data CanvasKit returns null, but native Skia throws, which would end the app. */
export function parseSkiaPath(skia: Skia, pathData: string): SkPath | null {
  'worklet';
  try {
    return skia.Path.MakeFromSVGString(pathData);
  } catch {
    return null;
  }
}

export function drawPathData({ skia, canvas }: Painter, pathData: string, paint: SkPaint): void {
  'worklet';
  const path = parseSkiaPath(skia, pathData);
  if (!path) return;
  canvas.drawPath(path, paint);
  path.dispose();
}

/** Calls `draw` with the canvas in the page space of the painter's camera. */
export function drawInPageSpace({ canvas, camera }: Painter, draw: () => void): void {
  'worklet';
  const saveCount = canvas.save();
  canvas.translate(camera.x, camera.y);
  canvas.scale(camera.zoom, camera.zoom);
  draw();
  canvas.restoreToCount(saveCount);
}
