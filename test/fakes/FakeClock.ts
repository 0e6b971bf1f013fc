import { setImmediate } from 'node:timers/promises';

import { type Clock } from '../../src/services/services';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

/** Time passes only in `advanceTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private timeMs: number;

  constructor(startTime = new Date('2026-03-14T12:00:00Z')) {
    this.timeMs = startTime.getTime();
  }

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getNow(): Date {
    return new Date(this.timeMs);
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    // A zero delay only yields to the event loop, so it needs no time to pass.
    if (delayMs === 0) void setImmediate().then(() => this.fireTimer(timer));
    return () => void this.timers.delete(timer);
  }

  /** Fires the timers that become due, in order, and lets the promises of each one settle. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    for (let timer = this.findDueTimer(endTimeMs); timer; timer = this.findDueTimer(endTimeMs)) {
      this.timeMs = timer.dueTimeMs;
      this.fireTimer(timer);
      await setImmediate();
    }
    this.timeMs = endTimeMs;
  }

  private fireTimer(timer: Timer): void {
    if (this.timers.delete(timer)) timer.callback();
  }

  private findDueTimer(endTimeMs: number): Timer | undefined {
    return [...this.timers]
      .sort((a, b) => a.dueTimeMs - b.dueTimeMs)
      .find((timer) => timer.dueTimeMs <= endTimeMs);
  }
}
