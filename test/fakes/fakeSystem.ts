import { setImmediate } from 'node:timers/promises';

import {
  type AppState,
  type Haptics,
  type Purchases,
  type SystemSettings,
  type UncaughtErrors,
} from '../../src/services/services';

export class FakeHaptics implements Haptics {
  readonly events: string[] = [];

  playFeedback(event: string): void {
    this.events.push(event);
  }
}

export class FakeAppState implements AppState {
  readonly listeners = new Set<() => void>();

  addBackgroundListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Calls the listeners and lets their promises settle. */
  async enterBackground(): Promise<void> {
    for (const listener of this.listeners) listener();
    await setImmediate();
  }
}

export class FakeUncaughtErrors implements UncaughtErrors {
  private readonly listeners = new Set<(error: unknown) => void>();

  addListener(listener: (error: unknown) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitError(error: Error): void {
    for (const listener of this.listeners) listener(error);
  }
}

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings(): Promise<void> {
    this.openCount += 1;
  }
}

export class FakePurchases implements Purchases {
  isPaidTierAvailable = false;
  isProPurchased = false;

  async hasProPurchase(): Promise<boolean> {
    return this.isProPurchased;
  }
}
