import { convertToScreenBounds } from '../../../../editor/camera/camera';
import { type Bounds } from '../../../../geometry/bounds';
import { type Point } from '../../../../geometry/point';
import { BlendMode, ClipOp, TileMode, type SkPicture } from '../../../../services/skia';
import { FIXED_COLORS, OVERLAY_COLORS } from '../../../../ui/theme/tokens';
import {
  configureFill,
  configureStroke,
  drawInPageSpace,
  drawShadow,
  type Painter,
} from './painter';

const CHECKER_SIZE = 8;
const SHADOW_SPREAD = 7;
/** Far enough outside the viewport that neither an edge nor its shadow shows. */
const OFFSCREEN_MARGIN = 32;

export interface PageScene {
  /** In page space, unclipped. */
  artwork: SkPicture;
  pageRect: Bounds;
  hasBackground: boolean;
}

/** At high zoom the page is far larger than the screen, and Skia's coordinates lose precision. */
function clampToViewport({ size }: Painter, bounds: Bounds): Bounds {
  'worklet';
  const clampCoordinate = (value: number, length: number) =>
    Math.min(Math.max(value, -OFFSCREEN_MARGIN), length + OFFSCREEN_MARGIN);
  const x = clampCoordinate(bounds.x, size.width);
  const y = clampCoordinate(bounds.y, size.height);
  return {
    x,
    y,
    width: clampCoordinate(bounds.x + bounds.width, size.width) - x,
    height: clampCoordinate(bounds.y + bounds.height, size.height) - y,
  };
}

/** A square is dark where exactly one of two crossing stripe patterns is. */
function drawCheckerboard(painter: Painter, bounds: Bounds): void {
  'worklet';
  const { skia, canvas, paint, camera } = painter;
  const dark = skia.Color(OVERLAY_COLORS.checker);
  const clear = skia.Color('transparent');
  const createStripes = (period: Point) =>
    skia.Shader.MakeLinearGradient(
      { x: camera.x, y: camera.y },
      { x: camera.x + period.x, y: camera.y + period.y },
      [clear, clear, dark, dark],
      [0, 0.5, 0.5, 1],
      TileMode.Repeat,
    );
  const columns = createStripes({ x: 2 * CHECKER_SIZE, y: 0 });
  const rows = createStripes({ x: 0, y: 2 * CHECKER_SIZE });
  const squares = skia.Shader.MakeBlend(BlendMode.Xor, columns, rows);
  canvas.drawRect(bounds, configureFill(painter, FIXED_COLORS.paper));
  paint.setShader(squares);
  canvas.drawRect(bounds, paint);
  paint.setShader(null);
  for (const shader of [columns, rows, squares]) shader.dispose();
}

/** Draws the workspace, and on it the page with its artwork clipped to its edges. */
export function drawPage(painter: Painter, { artwork, pageRect, hasBackground }: PageScene): void {
  'worklet';
  const { skia, canvas, camera, colors } = painter;
  const bounds = clampToViewport(painter, convertToScreenBounds(pageRect, camera));
  canvas.drawColor(skia.Color(colors.workspace));
  drawShadow(painter, bounds, 0, SHADOW_SPREAD);
  canvas.drawRect(bounds, configureStroke(painter, FIXED_COLORS.hairline, 1));
  const saveCount = canvas.save();
  // An antialiased clip would let the white paper show through along the edges of a dark page.
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  if (!hasBackground) {
    drawCheckerboard(painter, bounds);
    // The layer keeps blend modes from mixing the artwork with the checkerboard.
    canvas.saveLayer();
  }
  drawInPageSpace(painter, () => canvas.drawPicture(artwork));
  canvas.restoreToCount(saveCount);
}
