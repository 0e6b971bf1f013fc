import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDialog } from '../../ui/overlays/useDialog';

/**
 * Asks before the route is removed with typed text. Returns the same question for other exits,
 * which resolves to true when the text may be discarded.
 */
export function useDiscardGuard(hasChanges: boolean): () => Promise<boolean> {
  const dialog = useDialog();
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges) return true;
    return dialog.confirmAction({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return confirmDiscard;
}
