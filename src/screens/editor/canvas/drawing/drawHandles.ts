import { convertToScreenPoint } from '../../../../editor/camera/camera';
import {
  type ButtonItem,
  type HandleItem,
  type OverlayAnchor,
} from '../../../../editor/tools/overlay';
import { type Bounds } from '../../../../geometry/bounds';
import { type Point } from '../../../../geometry/point';
import { OVERLAY_COLORS } from '../../../../ui/theme/tokens';
import {
  configureStroke,
  drawPathData,
  drawShadow,
  fillRoundedRect,
  type Painter,
} from './painter';

const HANDLE_SHAPES = {
  round: { width: 16, height: 16, radius: 8 },
  dot: { width: 13, height: 13, radius: 6.5 },
  square: { width: 15, height: 15, radius: 3.5 },
  bar: { width: 9, height: 24, radius: 4.5 },
};
const HANDLE_BORDER_WIDTH = 1.5;
const SELECTED_RING_WIDTH = 2.5;
const BUTTON_SIZE = 30;
const OFFSCREEN_MARGIN = BUTTON_SIZE;

export const ICON_SIZE = 15;
const ICON_VIEW_BOX_SIZE = 24;
const ICON_STROKE_WIDTH = 2.3;
/** Lucide's rotate-cw, move and image-plus. */
const ICON_PATH_DATA = {
  rotate: 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5',
  move: 'M12 2v20M15 19l-3 3-3-3M19 9l3 3-3 3M2 12h20M5 9l-3 3 3 3M9 5l3-3 3 3',
  addPhoto:
    'M16 5h6M19 2v6M21 11.5V19a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h7.5' +
    'M21 15l-3.086-3.086a2 2 0 0 0-2.828 0L6 21M7 9a2 2 0 0 0 4 0a2 2 0 0 0-4 0',
};

export function createCenteredBounds(center: Point, width: number, height: number): Bounds {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns null when the anchor is outside the viewport. */
function getVisibleAnchorPoint({ camera, size }: Painter, anchor: OverlayAnchor): Point | null {
  'worklet';
  const point = convertToScreenPoint(anchor.point, camera);
  const x = point.x + (anchor.screenOffset?.x ?? 0);
  const y = point.y + (anchor.screenOffset?.y ?? 0);
  const overflow = Math.max(-x, -y, x - size.width, y - size.height);
  return overflow < OFFSCREEN_MARGIN ? { x, y } : null;
}

export function drawIcon(painter: Painter, icon: keyof typeof ICON_PATH_DATA, center: Point): void {
  'worklet';
  const { canvas } = painter;
  const paint = configureStroke(painter, OVERLAY_COLORS.label, ICON_STROKE_WIDTH);
  canvas.save();
  canvas.translate(center.x - ICON_SIZE / 2, center.y - ICON_SIZE / 2);
  canvas.scale(ICON_SIZE / ICON_VIEW_BOX_SIZE, ICON_SIZE / ICON_VIEW_BOX_SIZE);
  drawPathData(painter, ICON_PATH_DATA[icon], paint);
  canvas.restore();
}

export function drawHandle(painter: Painter, handle: HandleItem): void {
  'worklet';
  const center = getVisibleAnchorPoint(painter, handle);
  if (!center) return;
  const { width, height, radius } = HANDLE_SHAPES[handle.shape];
  const fillShape = (outset: number, color: string) => {
    const bounds = createCenteredBounds(center, width + 2 * outset, height + 2 * outset);
    fillRoundedRect(painter, bounds, radius + outset, color);
  };
  painter.canvas.save();
  painter.canvas.rotate(handle.rotation ?? 0, center.x, center.y);
  if (handle.isSelected) {
    fillShape(SELECTED_RING_WIDTH + 0.5, OVERLAY_COLORS.shadow);
    fillShape(SELECTED_RING_WIDTH, OVERLAY_COLORS.handle);
  }
  fillShape(0, OVERLAY_COLORS.selection);
  if (!handle.isSelected) fillShape(-HANDLE_BORDER_WIDTH, OVERLAY_COLORS.handle);
  painter.canvas.restore();
}

export function drawButton(painter: Painter, button: ButtonItem): void {
  'worklet';
  const center = getVisibleAnchorPoint(painter, button);
  if (!center) return;
  const bounds = createCenteredBounds(center, BUTTON_SIZE, BUTTON_SIZE);
  drawShadow(painter, bounds, BUTTON_SIZE / 2, 4);
  fillRoundedRect(painter, bounds, BUTTON_SIZE / 2, OVERLAY_COLORS.handle);
  drawIcon(painter, button.icon, center);
}
