import { type Artwork } from '../document/artwork';
import { type Color, type Paint, type Shadow } from '../document/paint';
import {
  createBounds,
  createStretchMatrix,
  expandBounds,
  transformBounds,
  uniteBounds,
  type Bounds,
} from '../geometry/bounds';
import { IDENTITY_MATRIX } from '../geometry/matrix';
import { transformSubpaths, type PathGeometry } from '../geometry/path';
import { getSubpathsBounds } from '../geometry/pathBounds';
import {
  MITER_LIMIT,
  type DisplayItem,
  type DisplayPaint,
  type DisplayStroke,
  type GroupItem,
  type PathItem,
} from './displayList';
import { resolvePaint } from './displayPaint';

type GroupOptions = Partial<
  Pick<GroupItem, 'nodeId' | 'matrix' | 'opacity' | 'blendMode' | 'shadow' | 'clip'>
>;

export function createGroupItem(
  children: readonly DisplayItem[],
  {
    nodeId = null,
    matrix = IDENTITY_MATRIX,
    opacity = 1,
    blendMode = 'normal',
    shadow = null,
    clip = null,
  }: GroupOptions = {},
): GroupItem {
  const contentBounds = uniteBounds(children.map((child) => child.bounds));
  const localBounds = shadow ? includeShadow(contentBounds, shadow) : contentBounds;
  const bounds = transformBounds(localBounds, matrix);
  return {
    type: 'group',
    nodeId,
    matrix,
    opacity,
    blendMode,
    shadow,
    clip,
    children,
    localBounds,
    bounds,
  };
}

/** `fillBounds` contains the geometry without its stroke. */
export function createPathItem(
  geometry: PathGeometry,
  fillBounds: Bounds,
  fill: DisplayPaint | null,
  stroke: DisplayStroke | null = null,
): PathItem {
  const bounds = stroke ? expandBounds(fillBounds, getStrokeExtent(stroke)) : fillBounds;
  return { type: 'path', geometry, fill, stroke, bounds };
}

/** Stretches the artwork's view box onto `targetBounds`. */
export function createArtworkItems(
  artwork: Artwork,
  targetBounds: Bounds,
  colorOverrides: Record<Color, Color> = {},
): PathItem[] {
  const matrix = createStretchMatrix(createBounds(artwork), targetBounds);
  return artwork.layers.map((layer) => {
    const subpaths = transformSubpaths(layer.subpaths, matrix);
    const bounds = getSubpathsBounds(subpaths);
    const fill = resolvePaint(overrideColor(layer.fill, colorOverrides), bounds);
    return createPathItem({ subpaths, fillRule: layer.fillRule }, bounds, fill);
  });
}

function overrideColor(paint: Paint, colorOverrides: Record<Color, Color>): Paint {
  if (paint.kind !== 'solid') return paint;
  return { ...paint, color: colorOverrides[paint.color] ?? paint.color };
}

/** Returns the greatest distance from the path at which the stroke can paint. */
function getStrokeExtent({ width, lineCap, lineJoin }: DisplayStroke): number {
  if (lineJoin === 'miter') return (width / 2) * MITER_LIMIT;
  return (width / 2) * (lineCap === 'square' ? Math.SQRT2 : 1);
}

function includeShadow(bounds: Bounds, { offsetX, offsetY, blur }: Shadow): Bounds {
  const offsetBounds = { ...bounds, x: bounds.x + offsetX, y: bounds.y + offsetY };
  const threeStandardDeviations = 1.5 * blur;
  return uniteBounds([bounds, expandBounds(offsetBounds, threeStandardDeviations)]);
}
