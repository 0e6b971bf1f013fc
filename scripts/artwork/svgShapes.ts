import { type Subpath } from '../../src/geometry/path';
import { parsePathData } from '../../src/geometry/pathData';
import { createEllipseSubpaths, createRectSubpaths } from '../../src/geometry/primitives';

export type SvgAttributes = Record<string, string | undefined>;

/** Returns the outline of an SVG shape element, without its `transform` attribute applied. */
export function getShapeSubpaths(tagName: string, attributes: SvgAttributes): Subpath[] {
  const getNumber = (name: string) => Number(attributes[name] ?? 0);
  const radiusX = Number(attributes.r ?? attributes.rx ?? attributes.ry ?? 0);
  const radiusY = Number(attributes.ry ?? radiusX);
  switch (tagName) {
    case 'path':
      return parsePathData(attributes.d ?? '');
    case 'line':
      return parsePathData(`M${['x1', 'y1', 'x2', 'y2'].map(getNumber).join(' ')}`);
    case 'polyline':
      return parsePathData(`M${attributes.points}`);
    case 'polygon':
      return parsePathData(`M${attributes.points}Z`);
    case 'rect': {
      const size = { width: getNumber('width'), height: getNumber('height') };
      return createRectSubpaths({ x: getNumber('x'), y: getNumber('y'), ...size }, radiusX);
    }
    case 'circle':
    case 'ellipse':
      return createEllipseSubpaths({
        x: getNumber('cx') - radiusX,
        y: getNumber('cy') - radiusY,
        width: 2 * radiusX,
        height: 2 * radiusY,
      });
    default:
      throw new Error(`tagName must be an SVG shape element, received ${tagName}`);
  }
}
