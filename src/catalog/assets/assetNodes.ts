import { ICON_VIEW_BOX_SIZE } from '../../document/node';
import { LEAF_DEFAULTS, type LeafData } from '../../document/nodeData';
import { createSolidPaint, type Color, type Stroke } from '../../document/paint';
import { parseArtwork } from '../../document/serializedArtwork';
import { getPointsBounds, type Size } from '../../geometry/bounds';
import { getSubpathsBounds } from '../../geometry/pathBounds';
import { parsePathData } from '../../geometry/pathData';
import { getRadialVertices } from '../../geometry/primitives';
import { type Asset } from './asset';

/** In view box units, as Lucide draws its icons. */
const ICON_STROKE_WIDTH = 2;
const LINE_WIDTH_RATIO = 1 / 50;

type AssetNode = Exclude<LeafData, { type: 'text' | 'image' }>;

interface AssetStyle {
  /** The length of the node's longer side, in px. */
  size: number;
  /** The fill of a shape, or the stroke of a line or an icon. An emoji keeps its own colors. */
  color: Color;
}

/** Returns a node at the origin that holds its own copy of the asset's geometry. */
export function createAssetNode({ name, geometry }: Asset, { size, color }: AssetStyle): AssetNode {
  const fields = { ...LEAF_DEFAULTS, name, width: size, height: size };
  const fill = createSolidPaint(color);
  switch (geometry.type) {
    case 'rect': {
      const height = size / geometry.aspectRatio;
      const cornerRadius = height * geometry.cornerRadiusRatio;
      return { ...fields, type: 'rect', fill, height, cornerRadius };
    }
    case 'ellipse':
      return { ...fields, ...geometry, fill };
    case 'polygon':
      return { ...fields, ...geometry, ...getRegularPolygonSize(geometry.sideCount, size), fill };
    case 'star':
      return { ...fields, ...geometry, ...getRegularPolygonSize(geometry.pointCount, size), fill };
    case 'path':
      return { ...fields, ...parsePathFields(geometry.pathData, size), fill };
    case 'line': {
      const stroke = createRoundStroke(color, size * LINE_WIDTH_RATIO, geometry.dashPattern);
      return { ...fields, ...parsePathFields(geometry.pathData, size), stroke };
    }
    case 'icon': {
      const stroke = createRoundStroke(color, (size * ICON_STROKE_WIDTH) / ICON_VIEW_BOX_SIZE);
      return { ...fields, type: 'icon', subpaths: parsePathData(geometry.pathData), stroke };
    }
    case 'emoji':
      return {
        ...fields,
        type: 'emoji',
        artwork: parseArtwork(geometry.layers),
        colorOverrides: {},
      };
  }
}

function parsePathFields(pathData: string, longerSide: number) {
  const subpaths = parsePathData(pathData);
  const size = scaleToLongerSide(getSubpathsBounds(subpaths), longerSide);
  return { type: 'path', fillRule: 'nonzero', subpaths, ...size } as const;
}

/** A polygon is stretched to its box, so only a box of this size keeps its sides equal. */
function getRegularPolygonSize(sideCount: number, longerSide: number): Size {
  const vertices = getRadialVertices(new Array<number>(sideCount).fill(1));
  return scaleToLongerSide(getPointsBounds(vertices), longerSide);
}

function scaleToLongerSide({ width, height }: Size, longerSide: number): Size {
  const currentLongerSide = Math.max(width, height);
  return {
    width: (width / currentLongerSide) * longerSide,
    height: (height / currentLongerSide) * longerSide,
  };
}

function createRoundStroke(
  color: Color,
  width: number,
  dashPattern: Stroke['dashPattern'] = null,
): Stroke {
  return {
    paint: createSolidPaint(color),
    width,
    lineCap: 'round',
    lineJoin: 'round',
    dashPattern,
  };
}
