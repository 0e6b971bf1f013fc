import { type BlendMode, type Color, type GradientStop, type Stroke } from '../../document/paint';
import { type Bounds } from '../../geometry/bounds';
import { interpolatePoints } from '../../geometry/point';
import { MITER_LIMIT, type DisplayPaint, type DisplayStroke } from '../../render/displayList';
import { createSkiaColor } from '../../render/skia/skiaPaint';
import { formatNumber, formatNumbers, getMatrixValues } from '../vector/numberFormat';
import { type ContentStream } from './ContentStream';
import { type PdfDictionary } from './PdfFile';

type DisplayGradient = Exclude<DisplayPaint, { kind: 'solid' }>;
type OffsetRange = [minOffset: number, maxOffset: number];
type GetStopComponents = (stop: GradientStop) => number[];

const PDF_BLEND_MODES: Record<BlendMode, string> = {
  normal: 'Normal',
  multiply: 'Multiply',
  screen: 'Screen',
  overlay: 'Overlay',
  darken: 'Darken',
  lighten: 'Lighten',
  'color-dodge': 'ColorDodge',
  'color-burn': 'ColorBurn',
  difference: 'Difference',
};

const PDF_LINE_CAPS: Record<Stroke['lineCap'], number> = { butt: 0, round: 1, square: 2 };
const PDF_LINE_JOINS: Record<Stroke['lineJoin'], number> = { miter: 0, round: 1, bevel: 2 };

const COLOR_OPERATORS = {
  fill: { rgb: 'rg', colorSpace: 'cs', pattern: 'scn' },
  stroke: { rgb: 'RG', colorSpace: 'CS', pattern: 'SCN' },
};

/** A shading runs this far past each end, where it shows the outer of two coincident stops. */
const SHADING_MARGIN_RATIO = 0.01;

export function applyCompositing(
  stream: ContentStream,
  opacity: number,
  blendMode: BlendMode = 'normal',
): void {
  if (opacity === 1 && blendMode === 'normal') return;
  const { file } = stream;
  const state = { ca: opacity, CA: opacity, BM: PDF_BLEND_MODES[blendMode] };
  stream.applyGraphicsState(file.getOrCreateObject(state, () => file.addObject(state)));
}

export function hasTransparency(paint: DisplayPaint): boolean {
  return (paint.kind === 'solid' ? [paint] : paint.stops).some(({ alpha }) => alpha < 1);
}

/** A PDF color has no alpha. A constant or a mask over `bounds` supplies it. */
export function applyPaintAlpha(stream: ContentStream, paint: DisplayPaint, bounds: Bounds): void {
  if (paint.kind === 'solid') {
    applyCompositing(stream, paint.alpha);
  } else if (hasTransparency(paint)) {
    const shading = stream.file.addObject(
      createShading(paint, ({ alpha }) => [alpha, alpha, alpha]),
    );
    stream.applySoftMask(bounds, (mask) =>
      mask.addOperator(`${mask.addResource('Shading', shading)} sh`),
    );
  }
}

export function applyPaintColor(
  stream: ContentStream,
  paint: DisplayPaint,
  target: 'fill' | 'stroke',
): void {
  const operators = COLOR_OPERATORS[target];
  if (paint.kind === 'solid') {
    stream.addOperator(`${formatNumbers(getRgbComponents(paint.color))} ${operators.rgb}`);
    return;
  }
  const { file, matrix } = stream;
  const pattern = file.getOrCreateObject({ paint, matrix }, () =>
    file.addObject({
      PatternType: 2,
      Matrix: getMatrixValues(matrix),
      Shading: createShading(paint, ({ color }) => getRgbComponents(color)),
    }),
  );
  const patternName = stream.addResource('Pattern', pattern);
  stream.addOperator(`/Pattern ${operators.colorSpace} ${patternName} ${operators.pattern}`);
}

export function applyLineStyle(stream: ContentStream, stroke: DisplayStroke): void {
  const { width, lineCap, lineJoin, dashLengths } = stroke;
  stream.addOperator(
    `${formatNumber(width)} w ${PDF_LINE_CAPS[lineCap]} J ${PDF_LINE_JOINS[lineJoin]} j ${MITER_LIMIT} M`,
  );
  if (dashLengths) stream.addOperator(`[${formatNumbers(dashLengths)}] 0 d`);
}

function getRgbComponents(color: Color): number[] {
  return Array.from(createSkiaColor(color).subarray(0, 3));
}

function createShading(gradient: DisplayGradient, getComponents: GetStopComponents): PdfDictionary {
  const minOffset = gradient.kind === 'linear' ? -SHADING_MARGIN_RATIO : 0;
  const domain: OffsetRange = [minOffset, 1 + SHADING_MARGIN_RATIO];
  return {
    ...getShadingGeometry(gradient, domain),
    ColorSpace: 'DeviceRGB',
    Domain: domain,
    Extend: [true, true],
    Function: createStopFunction(gradient.stops, domain, getComponents),
  };
}

function getShadingGeometry(
  gradient: DisplayGradient,
  [minOffset, maxOffset]: OffsetRange,
): PdfDictionary {
  if (gradient.kind === 'linear') {
    const start = interpolatePoints(gradient.start, gradient.end, minOffset);
    const end = interpolatePoints(gradient.start, gradient.end, maxOffset);
    return { ShadingType: 2, Coords: [start.x, start.y, end.x, end.y] };
  }
  const { x, y } = gradient.center;
  return { ShadingType: 3, Coords: [x, y, 0, x, y, gradient.radius * maxOffset] };
}

/** Joins one linear function per interval between stops. The intervals must cover `domain`. */
function createStopFunction(
  stops: GradientStop[],
  domain: OffsetRange,
  getComponents: GetStopComponents,
): PdfDictionary {
  const paddedStops = [
    ...stops.slice(0, 1).map((stop) => ({ ...stop, offset: domain[0] })),
    ...stops,
    ...stops.slice(-1).map((stop) => ({ ...stop, offset: domain[1] })),
  ];
  const intervals = paddedStops.flatMap((start, index) => {
    const end = paddedStops[index + 1];
    return end && end.offset > start.offset ? [{ start, end }] : [];
  });
  return {
    FunctionType: 3,
    Domain: domain,
    Bounds: intervals.slice(1).map(({ start }) => start.offset),
    Encode: intervals.flatMap(() => [0, 1]),
    Functions: intervals.map(({ start, end }) => ({
      FunctionType: 2,
      Domain: [0, 1],
      C0: getComponents(start),
      C1: getComponents(end),
      N: 1,
    })),
  };
}
