import { type Page } from '@playwright/test';

const MIN_HELD_DELAY_MS = 3000;
const IDLE_FRAME_COUNT = 4;
const SETTLE_TIMEOUT_MS = 60_000;

/**
 * Holds each long timer until `runHeldTimers`. A toast then lasts through every theme, however slow
 * the machine is, and an auto save needs no wait.
 */
export async function holdLongTimers(page: Page): Promise<void> {
  await page.addInitScript((minDelayMs) => {
    const { setTimeout, clearTimeout } = window;
    const heldCallbacks = new Map();
    Object.assign(window, {
      setTimeout(callback, delayMs = 0, ...parameters) {
        if (delayMs < minDelayMs) return setTimeout(callback, delayMs, ...parameters);
        const timerId = setTimeout(() => {});
        heldCallbacks.set(timerId, () => callback(...parameters));
        return timerId;
      },
      clearTimeout(timerId) {
        heldCallbacks.delete(timerId);
        clearTimeout(timerId);
      },
      runHeldTimers() {
        const callbacks = [...heldCallbacks.values()];
        heldCallbacks.clear();
        for (const callback of callbacks) callback();
      },
    });
  }, MIN_HELD_DELAY_MS);
}

export async function runHeldTimers(page: Page): Promise<void> {
  await page.evaluate('runHeldTimers()');
}

/** Waits until nothing on screen has loaded or changed for several idle frames. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ frameCount, timeoutMs }) => {
      const isStalled = [...window.simulation].some((condition) => condition.endsWith('Stalled'));
      const isLoading = () =>
        [...document.querySelectorAll('[aria-busy=true], [role=progressbar]')].some(
          (element) => element.checkVisibility() && element.getBoundingClientRect().y < innerHeight,
        );
      const hasPendingImage = () => [...document.images].some((image) => !image.complete);
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      const deadlineMs = performance.now() + timeoutMs;
      while (idleFrameCount < frameCount) {
        if (performance.now() > deadlineMs) throw new Error(`still changing after ${timeoutMs} ms`);
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
        const isBusy = hasPendingImage() || (isLoading() && !isStalled);
        idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    },
    { frameCount: IDLE_FRAME_COUNT, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}
