import { type Clock } from './services';

/** Resolves in a later turn of the event loop, so that touches and renders are handled first. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, 0));
}
