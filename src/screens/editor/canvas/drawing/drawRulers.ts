import { RULER_THICKNESS_SCREEN_PX as THICKNESS } from '../../../../editor/camera/framing';
import { getRulerTicks, type RulerScale } from '../../../../editor/scene/rulerTicks';
import { type Point } from '../../../../geometry/point';
import { PointMode } from '../../../../services/skia';
import { configureFill, configureStroke, type Painter } from './painter';

const MAJOR_TICK_LENGTH = 8;
const MINOR_TICK_LENGTH = 4;
const TICK_WIDTH = 0.6;
const LABEL_BASELINE = 10;
const LABEL_GAP = 3;

function drawRuler(painter: Painter, scale: RulerScale, axis: 'x' | 'y'): void {
  'worklet';
  const { canvas, camera, size, colors, fonts } = painter;
  const length = axis === 'x' ? size.width : size.height;
  const ticks = getRulerTicks({ origin: camera[axis], length, zoom: camera.zoom }, scale);
  // The left ruler is a top ruler turned counterclockwise, so its positions run along negative x.
  const sign = axis === 'x' ? 1 : -1;
  canvas.save();
  if (axis === 'y') canvas.rotate(-90, 0, 0);
  const background = { x: Math.min(0, sign * length), y: 0, width: length, height: THICKNESS };
  canvas.drawRect(background, configureFill(painter, colors.surface));
  const labelPaint = configureFill(painter, colors.textMuted);
  const lineEnds: Point[] = [];
  for (const { position, label } of ticks) {
    const x = sign * position;
    const tickLength = label === null ? MINOR_TICK_LENGTH : MAJOR_TICK_LENGTH;
    lineEnds.push({ x, y: THICKNESS - tickLength }, { x, y: THICKNESS - TICK_WIDTH / 2 });
    if (label !== null && fonts) {
      canvas.drawText(label, x + LABEL_GAP, LABEL_BASELINE, labelPaint, fonts.ruler);
    }
  }
  const tickPaint = configureStroke(painter, colors.textMuted, TICK_WIDTH);
  // The native drawPoints throws on an empty list.
  if (lineEnds.length > 0) canvas.drawPoints(PointMode.Lines, lineEnds, tickPaint);
  canvas.restore();
}

export function drawRulers(painter: Painter, scale: RulerScale): void {
  'worklet';
  drawRuler(painter, scale, 'x');
  drawRuler(painter, scale, 'y');
  const corner = { x: 0, y: 0, width: THICKNESS, height: THICKNESS };
  painter.canvas.drawRect(corner, configureFill(painter, painter.colors.surface));
}
