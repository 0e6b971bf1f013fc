import { type PathPoint } from '../../geometry/path';
import { getDistance, type Point } from '../../geometry/point';
import { createLine, type OverlayItem } from './overlay';
import { type ToolPointerEvent } from './tool';

/** More markers than this would hide the path. */
export const MAX_MARKER_COUNT = 400;
const POINT_TOLERANCE_SCREEN_PX = 20;

export function createPointMarker(point: PathPoint, isSelected: boolean): OverlayItem {
  const shape = point.kind === 'corner' ? 'square' : 'round';
  return { kind: 'handle', shape, point: { x: point.x, y: point.y }, isSelected };
}

export function createHandleMarkers(point: PathPoint): OverlayItem[] {
  return [point.inHandle, point.outHandle].flatMap((handle): OverlayItem[] =>
    handle
      ? [createLine(point, handle, 'contrast'), { kind: 'handle', shape: 'dot', point: handle }]
      : [],
  );
}

/** Returns the candidate nearest to the pointer, if one is within the touch tolerance. */
export function findNearestCandidate<Candidate extends { point: Point }>(
  candidates: readonly Candidate[],
  event: ToolPointerEvent,
): Candidate | null {
  let nearestCandidate: Candidate | null = null;
  let nearestDistance = POINT_TOLERANCE_SCREEN_PX / event.zoom;
  for (const candidate of candidates) {
    const distance = getDistance(candidate.point, event.point);
    if (distance >= nearestDistance) continue;
    nearestCandidate = candidate;
    nearestDistance = distance;
  }
  return nearestCandidate;
}
