import { type Artwork } from '../../document/artwork';
import { type DesignNode } from '../../document/node';
import {
  IMAGE_DEFAULTS,
  NODE_DEFAULTS,
  TEXT_DEFAULTS,
  type GroupData,
  type LeafData,
  type NodeData,
} from '../../document/nodeData';
import { NO_PAINT, NO_STROKE, type Stroke } from '../../document/paint';
import { type TextProps } from '../../document/textProps';
import { IDENTITY_TRANSFORM } from '../../document/transform';
import { getBoundsCenter, type Bounds, type Size } from '../../geometry/bounds';
import { createRotation, transformPoint } from '../../geometry/matrix';
import { type FillRule } from '../../geometry/path';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { parsePathData } from '../../geometry/pathData';
import { type Point } from '../../geometry/point';
import { convertToPaint, type PaintInput } from './paintBuilder';

type NodeOptions = Pick<DesignNode, 'name'> &
  Partial<Pick<DesignNode, 'opacity' | 'blendMode' | 'shadow' | 'locked'>>;

interface LeafOptions extends NodeOptions {
  fill?: PaintInput;
  stroke?: Stroke;
  /** Degrees clockwise about the center of the box. Text rotates about the middle of its top edge. */
  rotation?: number;
}

interface Circle {
  centerX: number;
  centerY: number;
  radius: number;
}

export type TextOptions = Partial<LeafOptions & TextProps> &
  Point &
  Pick<TextProps, 'content' | 'size' | 'width'>;

export function createRect(
  options: LeafOptions & Bounds & { cornerRadius?: number },
): LeafData<'rect'> {
  return { type: 'rect', cornerRadius: 0, ...createBoxFields(options) };
}

export function createEllipse(options: LeafOptions & Bounds): LeafData<'ellipse'> {
  return { type: 'ellipse', ...createBoxFields(options) };
}

export function createCircle({
  centerX,
  centerY,
  radius,
  ...options
}: LeafOptions & Circle): LeafData<'ellipse'> {
  return createEllipse({ ...options, ...getCircleBounds({ centerX, centerY, radius }) });
}

export function createPolygon(
  options: LeafOptions & Bounds & { sideCount: number },
): LeafData<'polygon'> {
  return { type: 'polygon', ...createBoxFields(options) };
}

export function createStar({
  centerX,
  centerY,
  radius,
  ...options
}: LeafOptions & Circle & { pointCount: number; innerRadiusRatio: number }): LeafData<'star'> {
  const bounds = getCircleBounds({ centerX, centerY, radius });
  return { type: 'star', ...createBoxFields({ ...options, ...bounds }) };
}

export function createPath({
  pathData,
  ...options
}: LeafOptions & { pathData: string; fillRule?: FillRule }): LeafData<'path'> {
  const subpaths = parsePathData(pathData);
  const fields = createBoxFields({ ...options, ...getSubpathsBounds(subpaths) });
  return { type: 'path', fillRule: 'nonzero', subpaths, ...fields };
}

/** Text shrinks to fit its width by default, so that a longer value leaves the layout intact. */
export function createText(options: TextOptions): LeafData<'text'> {
  const { height: _height, ...fields } = createBoxFields({ name: '', ...options, height: 0 });
  return { ...TEXT_DEFAULTS, sizing: 'shrink', ...fields };
}

/** `pathData` is the clip shape, stretched to the box. Without it the frame is a rectangle. */
export function createPhotoFrame({
  pathData,
  ...options
}: LeafOptions &
  Bounds & { placeholder: Artwork; pathData?: string; cornerRadius?: number }): LeafData<'image'> {
  return {
    ...IMAGE_DEFAULTS,
    ...createBoxFields(options),
    frame: pathData ? { subpaths: parsePathData(pathData), fillRule: 'nonzero' } : null,
  };
}

export function createArtwork(
  viewBoxSize: Size,
  layers: readonly { pathData: string; fill: PaintInput; fillRule?: FillRule }[],
): Artwork {
  return {
    width: viewBoxSize.width,
    height: viewBoxSize.height,
    layers: layers.map(({ pathData, fill, fillRule = 'nonzero' }) => ({
      subpaths: parsePathData(pathData),
      fillRule,
      fill: convertToPaint(fill),
    })),
  };
}

export function createGroup(options: NodeOptions, children: NodeData[]): GroupData {
  return { ...NODE_DEFAULTS, ...options, type: 'group', children };
}

function createBoxFields<Options extends LeafOptions & Bounds>(options: Options) {
  const { x, y, rotation = 0, fill = NO_PAINT, stroke = NO_STROKE, ...fields } = options;
  const origin = transformPoint({ x, y }, createRotation(rotation, getBoundsCenter(options)));
  const transform = { ...IDENTITY_TRANSFORM, ...origin, rotation };
  return { ...NODE_DEFAULTS, ...fields, transform, fill: convertToPaint(fill), stroke };
}

function getCircleBounds({ centerX, centerY, radius }: Circle): Bounds {
  return { x: centerX - radius, y: centerY - radius, width: 2 * radius, height: 2 * radius };
}
