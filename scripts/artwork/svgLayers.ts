import { DOMParser } from '@xmldom/xmldom';
import { type CanvasKit } from 'canvaskit-wasm';
import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import svgpath from 'svgpath';

import { type Color } from '../../src/document/paint';
import {
  EMOJI_VIEW_BOX_SIZE,
  type SerializedArtwork,
  type SerializedLayer,
} from '../../src/document/serializedArtwork';
import { containsBounds, createBounds, expandBounds, fitSize } from '../../src/geometry/bounds';
import { type PathGeometry, type Subpath } from '../../src/geometry/path';
import { getSubpathsBounds } from '../../src/geometry/pathBounds';
import { formatPathData, parsePathData } from '../../src/geometry/pathData';
import { createRectSubpaths } from '../../src/geometry/primitives';
import { formatCompactPathData } from './compactPathData';
import { clipGeometry, outlineStroke } from './pathOperations';
import { getShapeSubpaths, type SvgAttributes } from './svgShapes';

extend([namesPlugin]);

const VIEW_BOX = createBounds({ width: EMOJI_VIEW_BOX_SIZE, height: EMOJI_VIEW_BOX_SIZE });
/** Many emoji overshoot their view box by a rounding error, which needs no clip. */
const VIEW_BOX_TOLERANCE = 0.1;
const INTERMEDIATE_DECIMAL_COUNT = 5;

/** The state that an element accumulates from its ancestors. */
interface ElementContext {
  attributes: SvgAttributes;
  transform: string;
  opacity: number;
  clips: Subpath[][];
}

/** Flattens a Twemoji SVG document to filled layers. Strokes and clips become path geometry. */
export function convertSvgToArtwork(canvasKit: CanvasKit, svg: string): SerializedArtwork {
  const root = new DOMParser().parseFromString(svg, 'image/svg+xml').documentElement;
  const transform = getViewBoxTransform(root);
  return convertElement(canvasKit, root, { attributes: {}, transform, opacity: 1, clips: [] });
}

/** Centers a view box that is not square, as the watermelon's. */
function getViewBoxTransform(root: Element): string {
  const [, , width = 0, height = 0] = (root.getAttribute('viewBox') ?? '').split(' ').map(Number);
  const bounds = fitSize({ width, height }, VIEW_BOX, 'contain');
  return `translate(${bounds.x} ${bounds.y}) scale(${bounds.width / width})`;
}

function convertElement(
  canvasKit: CanvasKit,
  element: Element,
  parentContext: ElementContext,
): SerializedLayer[] {
  if (element.tagName === 'defs') return [];
  const context = createContext(element, parentContext);
  if (element.tagName === 'svg' || element.tagName === 'g') {
    return getChildElements(element).flatMap((child) => convertElement(canvasKit, child, context));
  }
  return convertShape(canvasKit, getElementSubpaths(element, context.transform), context);
}

function createContext(element: Element, parentContext: ElementContext): ElementContext {
  const attributes = getAttributes(element);
  const transform = `${parentContext.transform} ${attributes.transform ?? ''}`;
  const clipId = attributes['clip-path']?.match(/^url\(#(.+)\)$/)?.[1];
  const clipElement = clipId ? element.ownerDocument.getElementById(clipId) : null;
  const clip =
    clipElement &&
    getChildElements(clipElement).flatMap((child) => getElementSubpaths(child, transform));
  return {
    attributes: { ...parentContext.attributes, ...attributes },
    transform,
    opacity: parentContext.opacity * Number(attributes.opacity ?? 1),
    clips: clip ? [...parentContext.clips, clip] : parentContext.clips,
  };
}

function convertShape(
  canvasKit: CanvasKit,
  subpaths: Subpath[],
  { attributes, opacity, clips }: ElementContext,
): SerializedLayer[] {
  const { fill = 'black', stroke = 'none' } = attributes;
  const layers: SerializedLayer[] = [];
  if (fill !== 'none') {
    const fillRule = attributes['fill-rule'] === 'evenodd' ? 'evenodd' : 'nonzero';
    const geometry = applyClips(canvasKit, { subpaths, fillRule }, clips);
    layers.push(serializeLayer(geometry, fill, opacity * Number(attributes['fill-opacity'] ?? 1)));
  }
  if (stroke !== 'none') {
    const outline = outlineStroke(canvasKit, subpaths, Number(attributes['stroke-width'] ?? 1));
    layers.push(serializeLayer(applyClips(canvasKit, outline, clips), stroke, opacity));
  }
  return layers.filter(([pathData]) => pathData !== '');
}

function applyClips(
  canvasKit: CanvasKit,
  geometry: PathGeometry,
  clips: Subpath[][],
): PathGeometry {
  const isInsideViewBox = containsBounds(
    expandBounds(VIEW_BOX, VIEW_BOX_TOLERANCE),
    getSubpathsBounds(geometry.subpaths),
  );
  const allClips = isInsideViewBox ? clips : [...clips, createRectSubpaths(VIEW_BOX)];
  return allClips.reduce((result, clip) => clipGeometry(canvasKit, result, clip), geometry);
}

function serializeLayer(geometry: PathGeometry, cssColor: string, alpha: number): SerializedLayer {
  const pathData = formatCompactPathData(geometry.subpaths);
  const color: Color = colord(cssColor).toHex().toUpperCase();
  if (geometry.fillRule === 'evenodd') return [pathData, color, alpha, 'evenodd'];
  return alpha === 1 ? [pathData, color] : [pathData, color, alpha];
}

function getElementSubpaths(element: Element, transform: string): Subpath[] {
  const subpaths = getShapeSubpaths(element.tagName, getAttributes(element));
  const pathData = formatPathData(subpaths, INTERMEDIATE_DECIMAL_COUNT);
  return parsePathData(svgpath(pathData).transform(transform).toString());
}

function getAttributes(element: Element): SvgAttributes {
  return Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value]));
}

function getChildElements(element: Element): Element[] {
  return Array.from(element.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );
}
