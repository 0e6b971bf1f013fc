import { convertToScreenBounds, convertToScreenPoint } from '../../../../editor/camera/camera';
import { RULER_THICKNESS_SCREEN_PX } from '../../../../editor/camera/framing';
import { type Bounds, type Size } from '../../../../geometry/bounds';
import { type Point } from '../../../../geometry/point';
import { type SkFont } from '../../../../services/skia';
import { OVERLAY_COLORS, SPACING } from '../../../../ui/theme/tokens';
import { createCenteredBounds, drawIcon, ICON_SIZE } from './drawHandles';
import { configureFill, drawShadow, fillRoundedRect, type Painter } from './painter';

const FINGER_CLEARANCE = 44;
const BADGE_HEIGHT = 26;
const PROMPT_HEIGHT = 30;
const LABEL_PADDING = 11;
const ICON_GAP = 6;
/** From the center of a label to its baseline: half the height of a capital letter. */
const BASELINE_OFFSET = 4.4;

function measureTextWidth(font: SkFont, text: string): number {
  'worklet';
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** Returns bounds of `size` above the finger at `pagePoint`, or beside it when there is no room. */
export function positionNearFinger(painter: Painter, pagePoint: Point, size: Size): Bounds {
  'worklet';
  const { width, height } = size;
  const finger = convertToScreenPoint(pagePoint, painter.camera);
  const minOffset = RULER_THICKNESS_SCREEN_PX + SPACING.xs;
  const maxX = painter.size.width - width - SPACING.xs;
  const y = finger.y - FINGER_CLEARANCE - height;
  const leftX = finger.x - FINGER_CLEARANCE - width;
  const sideX = leftX >= minOffset ? leftX : finger.x + FINGER_CLEARANCE;
  const x = y >= minOffset ? finger.x - width / 2 : sideX;
  return { x: Math.min(Math.max(x, minOffset), maxX), y: Math.max(y, minOffset), width, height };
}

export function drawBadge(painter: Painter, pagePoint: Point, text: string): void {
  'worklet';
  if (!painter.fonts) return;
  const font = painter.fonts.label;
  const width = measureTextWidth(font, text) + 2 * LABEL_PADDING;
  const bounds = positionNearFinger(painter, pagePoint, { width, height: BADGE_HEIGHT });
  const baseline = bounds.y + BADGE_HEIGHT / 2 + BASELINE_OFFSET;
  fillRoundedRect(painter, bounds, BADGE_HEIGHT / 2, OVERLAY_COLORS.label);
  const textPaint = configureFill(painter, OVERLAY_COLORS.handle);
  painter.canvas.drawText(text, bounds.x + LABEL_PADDING, baseline, textPaint, font);
}

/** A frame that is too small for the text shows only the icon, and a smaller one shows nothing. */
export function drawPhotoPrompt(painter: Painter, pageBounds: Bounds): void {
  'worklet';
  const text = 'Add photo';
  const frame = convertToScreenBounds(pageBounds, painter.camera);
  if (!painter.fonts || Math.min(frame.width, frame.height) < PROMPT_HEIGHT) return;
  const font = painter.fonts.label;
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const textOffset = LABEL_PADDING + ICON_SIZE + ICON_GAP;
  const fullWidth = textOffset + measureTextWidth(font, text) + LABEL_PADDING;
  const hasText = fullWidth + SPACING.sm <= frame.width;
  const bounds = createCenteredBounds(center, hasText ? fullWidth : PROMPT_HEIGHT, PROMPT_HEIGHT);
  const iconX = hasText ? bounds.x + LABEL_PADDING + ICON_SIZE / 2 : center.x;
  drawShadow(painter, bounds, PROMPT_HEIGHT / 2, 4);
  fillRoundedRect(painter, bounds, PROMPT_HEIGHT / 2, OVERLAY_COLORS.handle);
  drawIcon(painter, 'addPhoto', { x: iconX, y: center.y });
  if (!hasText) return;
  const textPaint = configureFill(painter, OVERLAY_COLORS.label);
  painter.canvas.drawText(text, bounds.x + textOffset, center.y + BASELINE_OFFSET, textPaint, font);
}
