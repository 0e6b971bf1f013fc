import { router } from 'expo-router';
import { useEffect } from 'react';

import { type DesignSaver } from '../../../editor/session/DesignSaver';
import { useDialog, type Dialogs } from '../../../ui/overlays/useDialog';

/** Offers the changes that were unsaved when the app last closed. */
export function useRecoveryOffer(saver: DesignSaver): void {
  const dialog = useDialog();
  useEffect(() => {
    if (saver.recoveryOffer) void offerRecovery(saver, dialog);
  }, [saver, dialog]);
}

async function offerRecovery(saver: DesignSaver, dialog: Dialogs): Promise<void> {
  const choice = await dialog.chooseAction({
    title: 'Restore unsaved changes?',
    message: 'The app closed before your latest changes to this design were saved.',
    actions: [
      { value: 'restore', label: 'Restore' },
      { value: 'discard', label: 'Discard', variant: 'secondaryDanger' },
    ],
    cancelLabel: 'Decide later',
  });
  switch (choice) {
    case 'restore':
      return saver.acceptRecoveryOffer();
    case 'discard':
      return saver.declineRecoveryOffer();
    case null:
      // A design has one snapshot, so new edits would replace the undecided ones.
      return router.dismissTo('/');
  }
}
