import { StorageFullError } from '../../../services/errors';
import { describeError, type ErrorDescription } from '../../../ui/describeError';

export function describeSaveError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) {
    const { title, message } = describeError(error);
    return { title, message: `Your latest changes aren't saved. ${message}` };
  }
  return {
    title: "Couldn't save",
    message: "Your latest changes are still here, but they aren't saved yet.",
  };
}
