import { type Clock } from '../services/services';
import { yieldToEventLoop } from '../services/yieldToEventLoop';

/** Half of the 50 ms that the interface may wait, which leaves time for the step in progress. */
const TIME_SLICE_MS = 25;

/**
 * A computation that yields after every few milliseconds of work. It yields its progress from 0 to
 * 1, or nothing where it cannot tell.
 */
export type Task<Result> = Generator<number | undefined, Result, void>;

interface TaskOptions {
  clock: Clock;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Calls `processChunk` on consecutive index ranges that cover 0 to `itemCount`. */
export function* processInChunks(
  itemCount: number,
  chunkSize: number,
  processChunk: (startIndex: number, endIndex: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += chunkSize) {
    processChunk(startIndex, Math.min(itemCount, startIndex + chunkSize));
    yield;
  }
}

/** Runs `task` in time slices. Resolves to null when `signal` aborts it. */
export async function runTask<Result>(
  task: Task<Result>,
  { clock, signal, onProgress }: TaskOptions,
): Promise<Result | null> {
  let progress = 0;
  for (;;) {
    onProgress(progress);
    await yieldToEventLoop(clock);
    if (signal.aborted) return null;
    const deadlineMs = clock.getNow().getTime() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (clock.getNow().getTime() < deadlineMs);
  }
}
