import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { type EditorSession } from '../../../editor/session/EditorSession';
import { describeError } from '../../../ui/describeError';
import { useToast } from '../../../ui/overlays/useToast';
import { useLeaveGuard } from './useLeaveGuard';
import { useRecoveryOffer } from './useRecoveryOffer';

/** A component of its own, so that a change of the saving state does not render the whole editor. */
export const SavingDialogs = observer(function SavingDialogs({
  session,
}: {
  session: EditorSession;
}) {
  useLeaveGuard(session);
  useRecoveryOffer(session.saver);
  useRejectedEditToast(session);
  return null;
});

function useRejectedEditToast(session: EditorSession): void {
  const toast = useToast();
  useEffect(
    () =>
      reaction(
        () => session.rejectedEdit,
        (error) => toast.showToast({ message: describeError(error).message }),
      ),
    [session, toast],
  );
}
