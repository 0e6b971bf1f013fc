import { convertToScreenPoint, type Camera } from '../../src/editor/camera/camera';
import { DRAG_THRESHOLD_SCREEN_PX, type Touch } from '../../src/editor/input/touchRecognizer';
import { addPoints, getDistance, type Point } from '../../src/geometry/point';

const PINCH_START_RADIUS_SCREEN_PX = 40;
const SECOND_FINGER_OFFSET = { x: 80, y: 80 };
const GESTURE_INTERVAL_MS = 1000;
const DOUBLE_TAP_INTERVAL_MS = 100;

interface TouchTarget {
  getCamera(): Camera;
  /** Receives every finger that is down, in screen space. */
  setTouches(touches: Touch[]): void;
  advanceTime(durationMs: number): void;
}

/** Returns finger gestures whose points are in page space. */
export function createTouchDriver(target: TouchTarget) {
  let touches: Touch[] = [];
  const setTouches = (nextTouches: Touch[]) => {
    touches = nextTouches;
    target.setTouches(touches);
  };
  const createTouch = (point: Point) => ({
    id: 0,
    ...convertToScreenPoint(point, target.getCamera()),
  });
  const pressPointer = (point: Point, delayMs = GESTURE_INTERVAL_MS) => {
    target.advanceTime(delayMs);
    setTouches([createTouch(point)]);
  };
  const movePointer = (point: Point) => setTouches([createTouch(point), ...touches.slice(1)]);
  const releasePointer = () => setTouches([]);
  const tapPointer = (point: Point, delayMs?: number) => {
    pressPointer(point, delayMs);
    releasePointer();
  };
  const beginDrag = ({ from, to }: { from: Point; to: Point }) => {
    const start = createTouch(from);
    const end = createTouch(to);
    pressPointer(from);
    if (getDistance(start, end) <= DRAG_THRESHOLD_SCREEN_PX) {
      setTouches([{ ...start, x: start.x + 2 * DRAG_THRESHOLD_SCREEN_PX }]);
    }
    setTouches([end]);
  };
  return {
    pressPointer,
    movePointer,
    /** Lifts every finger. */
    releasePointer,
    tapPointer,
    /** Drags, however short the distance, and leaves the finger down. */
    beginDrag,
    dragPointer(path: { from: Point; to: Point }) {
      beginDrag(path);
      releasePointer();
    },
    doubleTapPointer(point: Point) {
      tapPointer(point);
      tapPointer(point, DOUBLE_TAP_INTERVAL_MS);
    },
    /** Puts a second finger down, below and to the right of the first. */
    pressSecondFinger(delayMs = 0) {
      const [firstTouch] = touches;
      if (!firstTouch) throw new Error('pressSecondFinger requires a finger that is already down');
      target.advanceTime(delayMs);
      setTouches([firstTouch, { id: 1, ...addPoints(firstTouch, SECOND_FINGER_OFFSET) }]);
    },
    pinchFingers({ center, scale }: { center: Point; scale: number }) {
      const { x, y } = createTouch(center);
      const createPair = (radius: number) => [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ];
      target.advanceTime(GESTURE_INTERVAL_MS);
      setTouches(createPair(PINCH_START_RADIUS_SCREEN_PX).slice(0, 1));
      setTouches(createPair(PINCH_START_RADIUS_SCREEN_PX));
      setTouches(createPair(PINCH_START_RADIUS_SCREEN_PX * scale));
      releasePointer();
    },
  };
}
