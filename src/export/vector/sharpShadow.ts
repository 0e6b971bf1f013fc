import { BLACK, createSolidPaint } from '../../document/paint';
import { createTranslation } from '../../geometry/matrix';
import { type Subpath } from '../../geometry/path';
import { createRectSubpaths } from '../../geometry/primitives';
import { type ImageSource } from '../../images/imageSource';
import { createGroupItem, createPathItem } from '../../render/displayItems';
import { type DisplayItem, type DisplayPaint, type GroupItem } from '../../render/displayList';
import { getGlyphRunOutline } from '../../text/glyphOutlines';
import { isImageOpaque } from './imageRegion';
import { mapItemColors } from './mapItemColors';

/** Each level of nested shadows doubles the number of paths. */
const MAX_NESTED_SHADOW_COUNT = 2;

/**
 * Returns the group's shadow as paths in its local space. Returns null when paths cannot express it:
 * it is blurred, or it follows the transparency of an image.
 */
export function createSharpShadowItem(
  group: GroupItem,
  imageSource: ImageSource,
): GroupItem | null {
  const { shadow, children, clip } = group;
  if (!shadow || shadow.blur > 0) return null;
  if (!hasVectorSilhouette(children, imageSource, MAX_NESTED_SHADOW_COUNT)) return null;
  const matrix = createTranslation({ x: shadow.offsetX, y: shadow.offsetY });
  const silhouettes = children.map((child) =>
    mapItemColors(createSilhouette(child), () => shadow.color),
  );
  return createGroupItem(silhouettes, { matrix, opacity: shadow.alpha, clip });
}

function hasVectorSilhouette(
  items: readonly DisplayItem[],
  imageSource: ImageSource,
  maxShadowCount: number,
): boolean {
  if (maxShadowCount < 0) return false;
  return items.every((item) => {
    if (item.type === 'image') return isImageOpaque(item, imageSource);
    if (item.type !== 'group') return true;
    return hasVectorSilhouette(item.children, imageSource, maxShadowCount - (item.shadow ? 1 : 0));
  });
}

/** Returns paths with the item's coverage. Text becomes paths too, so that it is selected once. */
function createSilhouette(item: DisplayItem): DisplayItem {
  const createFilledPath = (subpaths: Subpath[], fill: DisplayPaint | null) =>
    createPathItem({ subpaths, fillRule: 'nonzero' }, item.bounds, fill);

  switch (item.type) {
    case 'group':
      return {
        ...item,
        nodeId: null,
        blendMode: 'normal',
        children: item.children.map(createSilhouette),
      };
    case 'path':
      return item;
    case 'glyphRun':
      return createFilledPath(getGlyphRunOutline(item.run), item.fill);
    case 'image':
      return createFilledPath(createRectSubpaths(item.bounds), createSolidPaint(BLACK));
  }
}
