import { convertToScreenBounds, convertToScreenPoint } from '../../../../editor/camera/camera';
import { type OutlineStyle, type OverlayItem } from '../../../../editor/tools/overlay';
import { type Bounds } from '../../../../geometry/bounds';
import { ClipOp } from '../../../../services/skia';
import { FIXED_COLORS, OVERLAY_COLORS } from '../../../../ui/theme/tokens';
import { drawButton, drawHandle } from './drawHandles';
import { drawBadge, drawPhotoPrompt } from './drawLabels';
import { drawLoupe } from './drawLoupe';
import { type PageScene } from './drawPage';
import {
  configureFill,
  configureStroke,
  drawInPageSpace,
  drawPathData,
  parseSkiaPath,
  type Painter,
} from './painter';

/** The strokes of each style, back to front. The wider one keeps it visible on any artwork. */
const OUTLINE_STROKES: Record<OutlineStyle, { color: string; width: number }[]> = {
  selection: [
    { color: OVERLAY_COLORS.halo, width: 3 },
    { color: OVERLAY_COLORS.selection, width: 1.5 },
  ],
  member: [{ color: OVERLAY_COLORS.selection, width: 1 }],
  contrast: [
    { color: OVERLAY_COLORS.handle, width: 3 },
    { color: OVERLAY_COLORS.selection, width: 1.25 },
  ],
};

function drawOutline(painter: Painter, pathData: string, style: OutlineStyle): void {
  'worklet';
  drawInPageSpace(painter, () => {
    for (const { color, width } of OUTLINE_STROKES[style]) {
      drawPathData(painter, pathData, configureStroke(painter, color, width / painter.camera.zoom));
    }
  });
}

function drawDimming(painter: Painter, pathData: string): void {
  'worklet';
  const { skia, canvas } = painter;
  const path = parseSkiaPath(skia, pathData);
  if (!path) return;
  drawInPageSpace(painter, () => {
    canvas.clipPath(path, ClipOp.Difference, true);
    canvas.drawColor(skia.Color(FIXED_COLORS.scrim));
  });
  path.dispose();
}

function drawAxisLine(
  painter: Painter,
  { kind, axis, position }: Extract<OverlayItem, { position: number }>,
): void {
  'worklet';
  const { canvas, camera, size } = painter;
  const { x, y } = convertToScreenPoint({ x: position, y: position }, camera);
  const paint = configureStroke(painter, OVERLAY_COLORS[kind], 1);
  if (axis === 'v') canvas.drawLine(x, 0, x, size.height, paint);
  else canvas.drawLine(0, y, size.width, y, paint);
}

function drawMarquee(painter: Painter, pageBounds: Bounds): void {
  'worklet';
  const bounds = convertToScreenBounds(pageBounds, painter.camera);
  painter.canvas.drawRect(bounds, configureFill(painter, OVERLAY_COLORS.marquee));
  painter.canvas.drawRect(bounds, configureStroke(painter, OVERLAY_COLORS.selection, 1));
}

export function drawOverlayItem(painter: Painter, item: OverlayItem, scene: PageScene): void {
  'worklet';
  switch (item.kind) {
    case 'outline':
      return drawOutline(painter, item.pathData, item.style);
    case 'handle':
      return drawHandle(painter, item);
    case 'button':
      return drawButton(painter, item);
    case 'dimming':
      return drawDimming(painter, item.pathData);
    case 'snapLine':
    case 'guide':
      return drawAxisLine(painter, item);
    case 'marquee':
      return drawMarquee(painter, item.bounds);
    case 'badge':
      return drawBadge(painter, item.point, item.text);
    case 'loupe':
      return drawLoupe(painter, item, scene);
    case 'photoPrompt':
      return drawPhotoPrompt(painter, item.bounds);
  }
}
