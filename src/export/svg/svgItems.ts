import { type Shadow } from '../../document/paint';
import {
  createStretchMatrix,
  expandBounds,
  intersectsBounds,
  uniteBounds,
  type Bounds,
} from '../../geometry/bounds';
import { createTranslation, type Matrix } from '../../geometry/matrix';
import { type PathGeometry } from '../../geometry/path';
import { formatPathData } from '../../geometry/pathData';
import {
  type DisplayItem,
  type GroupItem,
  type ImageItem,
  type PathItem,
} from '../../render/displayList';
import { encodeImage, RASTER_MIME_TYPES } from '../raster/encodeImage';
import { getVisibleRegion, isImageOpaque, rasterizeImageRegion } from '../vector/imageRegion';
import { formatMatrix } from '../vector/numberFormat';
import { createSharpShadowItem } from '../vector/sharpShadow';
import { type VectorResources } from '../vector/vectorResources';
import { getLocalVisibleBounds } from '../vector/visibleBounds';
import { type SvgDefinitions } from './SvgDefinitions';
import { getOpacityAttribute, getPaintAttributes, getStrokeAttributes } from './svgPaint';
import { formatLiveText, formatTextOutline } from './svgText';
import { formatElement } from './xml';

const UNIT_SQUARE: Bounds = { x: 0, y: 0, width: 1, height: 1 };

interface SvgContext {
  resources: VectorResources;
  definitions: SvgDefinitions;
  keepsLiveText: boolean;
  /** In the space of the items that are being formatted. */
  visibleBounds: Bounds;
}

export function formatItems(items: readonly DisplayItem[], context: SvgContext): string {
  return items
    .filter(({ bounds }) => intersectsBounds(bounds, context.visibleBounds))
    .map((item) => formatItem(item, context))
    .join('\n');
}

function formatItem(item: DisplayItem, context: SvgContext): string {
  const { definitions, keepsLiveText } = context;
  switch (item.type) {
    case 'group':
      return formatGroup(item, context);
    case 'path':
      return formatPath(item, definitions);
    case 'glyphRun':
      return keepsLiveText
        ? formatLiveText(item, definitions)
        : formatTextOutline(item, definitions);
    case 'image':
      return formatImage(item, context);
  }
}

function formatGroup(group: GroupItem, parentContext: SvgContext): string {
  const visibleBounds = getLocalVisibleBounds(group, parentContext.visibleBounds);
  const context = { ...parentContext, visibleBounds };
  let content = formatItems(group.children, context);
  if (group.clip) content = addClip(content, group.clip, context.definitions);
  if (group.shadow) content = addShadow(content, group, group.shadow, context);
  const attributes = {
    transform: formatTransform(group.matrix),
    opacity: getOpacityAttribute(group.opacity),
    style: group.blendMode === 'normal' ? null : `mix-blend-mode:${group.blendMode}`,
  };
  return formatElement('g', attributes, content);
}

function addClip(content: string, clip: PathGeometry, definitions: SvgDefinitions): string {
  const path = formatElement('path', {
    'clip-rule': clip.fillRule,
    d: formatPathData(clip.subpaths),
  });
  return formatElement(
    'g',
    { 'clip-path': definitions.defineElement('clipPath', {}, path) },
    content,
  );
}

/** A filter rasterizes its input, so it is applied to a copy and the content stays vector. */
function addShadow(content: string, group: GroupItem, shadow: Shadow, context: SvgContext): string {
  const contentId = context.definitions.createId();
  const isolatedContent = formatElement(
    'g',
    { id: contentId, style: 'isolation:isolate' },
    content,
  );
  const shadowItem = createSharpShadowItem(group, context.resources.imageSource);
  if (shadowItem) return formatGroup(shadowItem, context) + isolatedContent;
  const contentBounds = uniteBounds(group.children.map(({ bounds }) => bounds));
  const attributes = {
    transform: formatTransform(createTranslation({ x: shadow.offsetX, y: shadow.offsetY })),
    filter: defineShadowFilter(shadow, contentBounds, context.definitions),
  };
  const copy = formatElement('use', { 'xlink:href': `#${contentId}` });
  return formatElement('g', attributes, copy) + isolatedContent;
}

function defineShadowFilter(
  shadow: Shadow,
  contentBounds: Bounds,
  definitions: SvgDefinitions,
): string {
  const primitives = [
    formatElement('feFlood', { 'flood-color': shadow.color, 'flood-opacity': shadow.alpha }),
    formatElement('feComposite', { in2: 'SourceAlpha', operator: 'in' }),
    formatElement('feGaussianBlur', { stdDeviation: shadow.blur / 2 }),
  ];
  const attributes = {
    filterUnits: 'userSpaceOnUse',
    'color-interpolation-filters': 'sRGB',
    ...expandBounds(contentBounds, 2 * shadow.blur),
  };
  return definitions.defineElement('filter', attributes, primitives.join(''));
}

function formatPath({ geometry, fill, stroke }: PathItem, definitions: SvgDefinitions): string {
  return formatElement('path', {
    ...getPaintAttributes('fill', fill, definitions),
    'fill-rule': geometry.fillRule === 'evenodd' ? 'evenodd' : null,
    ...(stroke && getStrokeAttributes(stroke, definitions)),
    d: formatPathData(geometry.subpaths),
  });
}

function formatImage(
  item: ImageItem,
  { resources, definitions, visibleBounds }: SvgContext,
): string {
  const region = getVisibleRegion(item, visibleBounds, resources);
  if (!region) return '';
  const format = isImageOpaque(item, resources.imageSource) ? 'jpg' : 'png';
  const imageId = definitions.defineImage({ item, region }, () => ({
    mimeType: RASTER_MIME_TYPES[format],
    bytes: rasterizeImageRegion(item, region, resources, (image) => encodeImage(image, format)),
  }));
  return formatElement('use', {
    'xlink:href': `#${imageId}`,
    transform: formatTransform(createStretchMatrix(UNIT_SQUARE, region.bounds)),
  });
}

function formatTransform(matrix: Matrix): string {
  return `matrix(${formatMatrix(matrix)})`;
}
