import { type Subpath } from '../../../geometry/path';
import { getPathPoint, type PointIndex } from '../../path/pointEditing';
import { type OverlayItem } from '../overlay';
import { createHandleMarkers, createPointMarker, MAX_MARKER_COUNT } from '../pathOverlay';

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
