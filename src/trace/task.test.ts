import { runTask } from './task';

/** Runs a task of `stepCount` steps that each take 10 ms, and records when it pauses. */
function startTimedTask(stepCount, onProgress = () => {}) {
  let timeMs = 0;
  const pauseTimesMs = [];
  const clock = {
    getNow: () => new Date(timeMs),
    startTimer(callback) {
      pauseTimesMs.push(timeMs);
      setImmediate(callback);
    },
  };
  function* countSteps() {
    for (let step = 1; step <= stepCount; step++) {
      timeMs += 10;
      yield step / stepCount;
    }
    return 'finished';
  }
  const controller = new AbortController();
  const result = runTask(countSteps(), { clock, signal: controller.signal, onProgress });
  return { result, controller, pauseTimesMs };
}

test('resolves to the result of the task', async () => {
  expect(await startTimedTask(10).result).toBe('finished');
});

test('lets the interface run more often than every 50 ms', async () => {
  const { result, pauseTimesMs } = startTimedTask(10);

  await result;

  expect(pauseTimesMs).toEqual([0, 30, 60, 90]);
});

test('reports the progress at each pause', async () => {
  const onProgress = jest.fn();

  await startTimedTask(10, onProgress).result;

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.3, 0.6, 0.9]);
});

test('stops at the first pause after an abort', async () => {
  const { result, controller, pauseTimesMs } = startTimedTask(10, (progress) => {
    if (progress > 0) controller.abort();
  });

  expect(await result).toBeNull();
  expect(pauseTimesMs).toEqual([0, 30]);
});
