import { type CDPSession, type Locator } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { type Bounds, getBoundsCenter } from '../../../src/geometry/bounds';
import { interpolatePoints, type Point } from '../../../src/geometry/point';

const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 900;
const MOVE_EVENT_COUNT = 10;

interface Stroke {
  from: Point;
  to: Point;
}

/** Sends real touch events. Points are in window coordinates. */
export class Touchscreen {
  constructor(private readonly session: CDPSession) {}

  tapPoint(point: Point): Promise<void> {
    return this.holdPoint(point, FRAME_DURATION_MS);
  }

  longPressPoint(point: Point): Promise<void> {
    return this.holdPoint(point, LONG_PRESS_DURATION_MS);
  }

  async dragFinger(stroke: Stroke): Promise<void> {
    await this.beginDrag(stroke);
    await this.releaseFingers();
  }

  /** Moves two fingers that start 80 pt apart until their distance is `scale` times that. */
  async pinchFingers({ center, scale }: { center: Point; scale: number }): Promise<void> {
    const strokes = [-40, 40].map((offsetX) => ({
      from: { x: center.x + offsetX, y: center.y },
      to: { x: center.x + offsetX * scale, y: center.y },
    }));
    await this.beginDrag(...strokes);
    await this.releaseFingers();
  }

  /** Moves one finger along each stroke and leaves them all down. */
  async beginDrag(...strokes: Stroke[]): Promise<void> {
    for (let index = 0; index <= MOVE_EVENT_COUNT; index++) {
      const progress = index / MOVE_EVENT_COUNT;
      const points = strokes.map(({ from, to }) => interpolatePoints(from, to, progress));
      await this.dispatchEvent(index === 0 ? 'touchStart' : 'touchMove', points);
      await setTimeout(FRAME_DURATION_MS);
    }
  }

  releaseFingers(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  private async holdPoint(point: Point, durationMs: number): Promise<void> {
    await this.dispatchEvent('touchStart', [point]);
    await setTimeout(durationMs);
    await this.releaseFingers();
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

export async function getBounds(locator: Locator): Promise<Bounds> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible`);
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  return getBoundsCenter(await getBounds(locator));
}
