import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { type DesignSummary } from '../../storage/designSummary';
import { useApp } from '../../ui/contexts/AppContext';
import { useRetryableTask } from '../../ui/hooks/useRetryableTask';
import { useStableCallback } from '../../ui/hooks/useStableCallback';
import { type MenuAnchor } from '../../ui/overlays/menuPosition';
import { promptDesignName } from '../../ui/overlays/promptDesignName';
import { useDialog } from '../../ui/overlays/useDialog';
import { useMenu } from '../../ui/overlays/useMenu';
import { useToast } from '../../ui/overlays/useToast';

export type ShowDesignMenu = (summary: DesignSummary, anchor: MenuAnchor | null) => void;

export function useDesignMenu(): ShowDesignMenu {
  const { sessions } = useApp();
  const dialog = useDialog();
  const menu = useMenu();
  const toast = useToast();
  const runTask = useRetryableTask();

  async function renameDesign({ id, name }: DesignSummary) {
    const newName = await promptDesignName(dialog, name);
    if (newName !== null) await runTask(() => sessions.renameDesign(id, newName));
  }

  function duplicateDesign({ id }: DesignSummary) {
    return runTask(async () => {
      await sessions.duplicateDesign(id);
      toast.showToast({ message: 'Copy added to your designs', icon: CopyPlus });
    });
  }

  async function deleteDesign({ id, name }: DesignSummary) {
    const isConfirmed = await dialog.confirmAction({
      title: 'Delete this design?',
      message: `“${name}” will be removed from this device. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runTask(() => sessions.deleteDesign(id));
  }

  return useStableCallback((summary, anchor) => {
    const items = [
      { label: 'Rename', icon: Pencil, onPress: () => renameDesign(summary) },
      { label: 'Duplicate', icon: CopyPlus, onPress: () => duplicateDesign(summary) },
      { label: 'Export', icon: Share, onPress: () => router.navigate(`/export/${summary.id}`) },
      { label: 'Delete', icon: Trash2, isDestructive: true, onPress: () => deleteDesign(summary) },
    ];
    menu.showMenu({ anchor, sections: [{ items }] });
  });
}
