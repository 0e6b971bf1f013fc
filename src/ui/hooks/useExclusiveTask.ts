import { useRef, useState } from 'react';

import { useRetryableTask } from './useRetryableTask';

interface ExclusiveTask {
  /** The id of the task that is running. */
  runningId: string | null;
  /** Does nothing while another task runs. */
  runTask: (id: string, task: () => Promise<unknown>) => Promise<void>;
}

/** Like `useRetryableTask`, but runs one task at a time, so that a double tap acts once. */
export function useExclusiveTask(): ExclusiveTask {
  const runRetryableTask = useRetryableTask();
  const isRunningRef = useRef(false);
  const [runningId, setRunningId] = useState<string | null>(null);

  async function runExclusively(id: string, task: () => Promise<unknown>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningId(id);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setRunningId(null);
    }
  }

  return { runningId, runTask: (id, task) => runRetryableTask(() => runExclusively(id, task)) };
}
