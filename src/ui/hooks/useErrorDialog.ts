import { useCallback } from 'react';

import { PermissionDeniedError } from '../../services/errors';
import { useApp } from '../contexts/AppContext';
import { describeError } from '../describeError';
import { useDialog } from '../overlays/useDialog';

type ShowError = (error: unknown, options?: { onRetry?: () => unknown }) => Promise<void>;

/**
 * Returns a function that explains an error in a dialog. A denied permission offers the system
 * settings; any other error offers "Try again" when `onRetry` is given.
 */
export function useErrorDialog(): ShowError {
  const dialog = useDialog();
  const { systemSettings } = useApp().services;

  return useCallback(
    async (error, { onRetry } = {}) => {
      const description = describeError(error);
      const offerAction = (confirmLabel: string) =>
        dialog.confirmAction({ ...description, confirmLabel });

      if (error instanceof PermissionDeniedError) {
        if (await offerAction('Open settings')) await systemSettings.openAppSettings();
      } else if (onRetry) {
        if (await offerAction('Try again')) await onRetry();
      } else {
        await dialog.showMessage(description);
      }
    },
    [dialog, systemSettings],
  );
}
