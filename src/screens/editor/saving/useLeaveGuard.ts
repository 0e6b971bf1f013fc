import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { type EditorSession } from '../../../editor/session/EditorSession';
import { useApp } from '../../../ui/contexts/AppContext';
import { useDialog, type Dialogs } from '../../../ui/overlays/useDialog';
import { describeSaveError } from './describeSaveError';

/** Null stays in the editor. */
type LeaveChoice = 'save' | 'discard' | null;

/**
 * Holds back any removal of the editor's route, including Android back and the iOS edge swipe, until
 * the changes are saved or discarded. The calling component must be an observer.
 */
export function useLeaveGuard(session: EditorSession): void {
  const { settings } = useApp();
  const dialog = useDialog();
  const navigation = useNavigation();
  const isResolving = useRef(false);

  usePreventRemove(session.saver.hasUnsavedChanges, async ({ data }) => {
    if (isResolving.current) return;
    isResolving.current = true;
    const choice = settings.value.autoSave ? 'save' : await showSaveDialog(session, dialog);
    const canLeave = await applyChoice(choice, session, dialog);
    isResolving.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });
}

/** Resolves to true once no change is left unsaved. */
async function applyChoice(
  choice: LeaveChoice,
  session: EditorSession,
  dialog: Dialogs,
): Promise<boolean> {
  const { saver } = session;
  switch (choice) {
    case null:
      return false;
    case 'discard':
      await saver.discardChanges();
      return true;
    case 'save':
      if (await saver.saveChanges()) return true;
      return applyChoice(await showRetryDialog(saver.error, dialog), session, dialog);
  }
}

function showSaveDialog({ state }: EditorSession, dialog: Dialogs): Promise<LeaveChoice> {
  return dialog.chooseAction({
    title: 'Save your changes?',
    message: `“${state.design.name}” has changes that aren't saved yet.`,
    actions: [
      { value: 'save', label: 'Save' },
      { value: 'discard', label: 'Discard', variant: 'secondaryDanger' },
    ],
  });
}

function showRetryDialog(error: unknown, dialog: Dialogs): Promise<LeaveChoice> {
  return dialog.chooseAction({
    ...describeSaveError(error),
    actions: [
      { value: 'save', label: 'Try again' },
      { value: 'discard', label: 'Discard changes', variant: 'secondaryDanger' },
    ],
    cancelLabel: 'Keep editing',
  });
}
