import {
  expandBounds,
  getPointsBounds,
  intersectsBounds,
  uniteBounds,
  type Size,
} from '../../geometry/bounds';
import { addPoints, ORIGIN, type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import { convertToScreenBounds, convertToScreenPoint } from '../camera/camera';
import { getUncoveredScreenBounds } from '../camera/framing';
import { type Editor } from '../editor';
import { getFrameBounds, getSelectionFrame } from '../frame/frame';
import { getTransformHandles } from '../tools/select/transformHandles';

const HANDLE_CLEARANCE_SCREEN_PX = 20;
const VIEWPORT_MARGIN_SCREEN_PX = 8;

/**
 * Returns the screen position of the top left corner of a bar of `size`: above the selection and
 * its handles, or else below them, or else at the top of the viewport. Null hides the bar.
 */
export function getQuickActionsPosition(editor: Editor, size: Size): Point | null {
  const { viewport, pointer, document } = editor;
  const { layout, camera } = viewport;
  if (!layout || pointer.isDragging || document.preview || viewport.isCovered) return null;
  const frame = getSelectionFrame(editor);
  if (!frame) return null;
  const region = expandBounds(getUncoveredScreenBounds(layout), -VIEWPORT_MARGIN_SCREEN_PX);
  const bounds = convertToScreenBounds(getFrameBounds(frame), camera);
  if (!intersectsBounds(bounds, region)) return null;

  const target = editor.frames.transformTarget;
  const handlePoints = (target ? getTransformHandles(target, viewport) : []).map((handle) =>
    addPoints(convertToScreenPoint(handle.point, camera), handle.screenOffset ?? ORIGIN),
  );
  const occupiedBounds = expandBounds(
    uniteBounds([bounds, getPointsBounds([bounds, ...handlePoints])]),
    HANDLE_CLEARANCE_SCREEN_PX,
  );
  const fittingY = [occupiedBounds.y - size.height, occupiedBounds.y + occupiedBounds.height].find(
    (y) => y >= region.y && y + size.height <= region.y + region.height,
  );
  const centeredX = bounds.x + (bounds.width - size.width) / 2;
  return {
    x: clampNumber(centeredX, region.x, region.x + region.width - size.width),
    y: fittingY ?? Math.max(region.y, bounds.y + HANDLE_CLEARANCE_SCREEN_PX),
  };
}
