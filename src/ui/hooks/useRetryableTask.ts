import { StorageFullError } from '../../services/errors';
import { useErrorDialog } from './useErrorDialog';

/**
 * Returns a function that runs a task and never rejects. A failure is explained in a dialog, which
 * offers a retry when the disk was full.
 */
export function useRetryableTask(): (task: () => Promise<unknown>) => Promise<void> {
  const showError = useErrorDialog();

  return async function runTask(task) {
    try {
      await task();
    } catch (error) {
      const onRetry = error instanceof StorageFullError ? () => runTask(task) : undefined;
      await showError(error, { onRetry });
    }
  };
}
