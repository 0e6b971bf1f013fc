import { type NodeId } from '../document/node';
import {
  type BlendMode,
  type GradientStop,
  type Shadow,
  type SolidPaint,
  type Stroke,
} from '../document/paint';
import { type ImageId } from '../document/photo';
import { type Bounds } from '../geometry/bounds';
import { type Matrix } from '../geometry/matrix';
import { type PathGeometry } from '../geometry/path';
import { type Point } from '../geometry/point';
import { type GlyphRun } from '../text/textLayout';

export const MITER_LIMIT = 4;

/** Stops are sorted by offset and interpolate in sRGB, with unpremultiplied alpha. */
export type DisplayPaint =
  | SolidPaint
  | { kind: 'linear'; stops: GradientStop[]; start: Point; end: Point }
  | { kind: 'radial'; stops: GradientStop[]; center: Point; radius: number };

export interface DisplayStroke extends Pick<Stroke, 'width' | 'lineCap' | 'lineJoin'> {
  paint: DisplayPaint;
  /** Dash and gap length in px. */
  dashLengths: [number, number] | null;
}

interface ItemBase {
  /** Contains everything that the item paints, in the local space of its parent. */
  bounds: Bounds;
}

/** Applies `clip`, then `shadow`, then `opacity` and `blendMode`, all in its local space. */
export interface GroupItem extends ItemBase {
  type: 'group';
  /** Each visible node is one group item. Other group items have no node. */
  nodeId: NodeId | null;
  /** From local space to the parent's. It never scales. */
  matrix: Matrix;
  opacity: number;
  blendMode: BlendMode;
  shadow: Shadow | null;
  clip: PathGeometry | null;
  children: readonly DisplayItem[];
  /** Contains the children and the shadow, in local space. */
  localBounds: Bounds;
}

/** The stroke is centered on the path and painted above the fill. */
export interface PathItem extends ItemBase {
  type: 'path';
  geometry: PathGeometry;
  fill: DisplayPaint | null;
  stroke: DisplayStroke | null;
  /** Set when `geometry` is the outline of these runs, whose paths a backend may have cached. */
  glyphRuns?: readonly GlyphRun[];
}

export interface GlyphRunItem extends ItemBase {
  type: 'glyphRun';
  run: GlyphRun;
  /** Null for text that has only an outline. SVG and PDF still write it, so that it is selectable. */
  fill: DisplayPaint | null;
}

/** Draws `sourceRect` of the image so that it fills `bounds`. */
export interface ImageItem extends ItemBase {
  type: 'image';
  imageId: ImageId;
  /** In fractions of the image size. */
  sourceRect: Bounds;
  /** A row-major 4 × 5 matrix over unpremultiplied sRGB channels from 0 to 1. */
  colorMatrix: number[] | null;
}

export type DisplayItem = GroupItem | PathItem | GlyphRunItem | ImageItem;

/** One page. A backend draws it onto transparency and clips it to the page or to the bleed. */
export interface DisplayList {
  widthPx: number;
  heightPx: number;
  /** White paper and the background paint, extending past any bleed. Null when the paint is none. */
  background: GroupItem | null;
  /** The visible root nodes, back to front. */
  items: readonly GroupItem[];
}

/** An isolated group is composited on its own. The children of any other group blend with the page. */
export function isIsolatedGroup({ opacity, blendMode, shadow }: GroupItem): boolean {
  return opacity < 1 || blendMode !== 'normal' || shadow !== null;
}

/** Returns the background, if any, followed by the root items. */
export function getPageItems({ background, items }: DisplayList): readonly GroupItem[] {
  return background ? [background, ...items] : items;
}
