import { type Color } from '../../../../document/paint';
import { createCamera } from '../../../../editor/camera/camera';
import { type Point } from '../../../../geometry/point';
import { ClipOp } from '../../../../services/skia';
import { OVERLAY_COLORS } from '../../../../ui/theme/tokens';
import { positionNearFinger } from './drawLabels';
import { drawPage, type PageScene } from './drawPage';
import { configureStroke, drawShadow, type Painter } from './painter';

const RADIUS = 52;
const RING_WIDTH = 10;
const MARKER_RADIUS = 5;
const MAGNIFICATION = 5;

/** Draws the page around `point`, magnified, inside a ring of the sampled `color`. */
export function drawLoupe(
  painter: Painter,
  { point, color }: { point: Point; color: Color | null },
  scene: PageScene,
): void {
  'worklet';
  const { canvas } = painter;
  const bounds = positionNearFinger(painter, point, { width: 2 * RADIUS, height: 2 * RADIUS });
  const center = { x: bounds.x + RADIUS, y: bounds.y + RADIUS };
  const camera = createCamera(point, center, painter.camera.zoom * MAGNIFICATION);
  const strokeCircle = (radius: number, strokeColor: string, width: number) =>
    canvas.drawCircle(center.x, center.y, radius, configureStroke(painter, strokeColor, width));
  drawShadow(painter, bounds, RADIUS, 12);
  canvas.save();
  canvas.clipRRect({ rect: bounds, rx: RADIUS, ry: RADIUS }, ClipOp.Intersect, true);
  drawPage({ ...painter, camera }, scene);
  canvas.restore();
  strokeCircle(RADIUS - RING_WIDTH / 2, OVERLAY_COLORS.shadow, RING_WIDTH + 5);
  strokeCircle(RADIUS - RING_WIDTH / 2, OVERLAY_COLORS.handle, RING_WIDTH + 4);
  if (color) strokeCircle(RADIUS - RING_WIDTH / 2, color, RING_WIDTH);
  strokeCircle(MARKER_RADIUS, OVERLAY_COLORS.label, 3);
  strokeCircle(MARKER_RADIUS, OVERLAY_COLORS.handle, 1.5);
}
