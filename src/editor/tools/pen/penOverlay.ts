import { type PathPoint, type Subpath } from '../../../geometry/path';
import { createOutline, type OverlayItem } from '../overlay';
import { createHandleMarkers, createPointMarker, MAX_MARKER_COUNT } from '../pathOverlay';

export function createPenOverlay(points: PathPoint[]): OverlayItem[] {
  const lastPoint = points.at(-1);
  if (!lastPoint) return [];
  return [
    createOutline([{ closed: false, points }]),
    ...createPenMarkers(points.slice(0, -1)),
    ...createActivePointMarkers(lastPoint),
  ];
}

/** Marks the first point, which closes the path, and the latest points. */
export function createPenMarkers(points: readonly PathPoint[]): OverlayItem[] {
  return points
    .filter((_point, index) => index === 0 || index > points.length - MAX_MARKER_COUNT)
    .map((point) => createPointMarker(point, false));
}

/** Outlines only the segments that meet at `activePoint`, because a drag changes no others. */
export function createPenDragOverlay(
  { closed, points }: Subpath,
  activePoint: PathPoint,
): OverlayItem[] {
  const adjacentPoints = closed ? [...points.slice(-1), ...points.slice(0, 2)] : points.slice(-2);
  return [
    createOutline([{ closed: false, points: adjacentPoints }]),
    ...createPenMarkers(adjacentPoints),
    ...createActivePointMarkers(activePoint),
  ];
}

function createActivePointMarkers(point: PathPoint): OverlayItem[] {
  return [...createHandleMarkers(point), createPointMarker(point, true)];
}
