import { containsPoint, type Bounds } from '../../../geometry/bounds';
import { type Subpath } from '../../../geometry/path';
import { getPathPoint, listPathPoints, type PointIndex } from '../../path/pointEditing';
import { createOutline, type OverlayItem } from '../overlay';
import { createHandleMarkers, createPointMarker } from '../pathOverlay';

/** More markers than this would hide the path. Zooming in brings them back. */
export const MAX_MARKER_COUNT = 400;

export function listPointsInView(subpaths: readonly Subpath[], visibleBounds: Bounds | null) {
  return listPathPoints(subpaths).filter(
    ({ point }) => !visibleBounds || containsPoint(visibleBounds, point),
  );
}

export function createPathOverlay(
  subpaths: readonly Subpath[],
  visibleBounds: Bounds | null,
): OverlayItem[] {
  const entries = listPointsInView(subpaths, visibleBounds);
  const markers =
    entries.length > MAX_MARKER_COUNT
      ? []
      : entries.map(({ point }) => createPointMarker(point, false));
  return [createOutline(subpaths), ...markers];
}

/** Only a single selected point shows its handles. */
export function createSelectedPointsOverlay(
  subpaths: readonly Subpath[],
  indexes: readonly PointIndex[],
): OverlayItem[] {
  const points = indexes
    .slice(0, MAX_MARKER_COUNT)
    .flatMap((index) => getPathPoint(subpaths, index) ?? []);
  return [
    ...(points.length === 1 ? points.flatMap(createHandleMarkers) : []),
    ...points.map((point) => createPointMarker(point, true)),
  ];
}
