import { sanitizeFileName } from '../../export/job/fileNames';
import { type CreateFile } from '../../export/job/planFiles';
import { DESIGN_FILE_EXTENSION, DESIGN_FILE_MIME_TYPE } from '../../storage/designFile/format';
import { writeDesignFile } from '../../storage/designFile/writeDesignFile';
import { type DesignState } from '../../storage/designState';
import { useApp } from '../../ui/contexts/AppContext';
import { useDialog } from '../../ui/overlays/useDialog';

interface DesignFileRequest {
  isShared: boolean;
  includeMergeList: boolean;
}

/** Returns a function that plans a design file. It resolves to null when the user cancels. */
export function useDesignFilePlanner() {
  const { services, settings, imageStore } = useApp();
  const dialog = useDialog();

  async function shouldIncludeHistory({ history }: DesignState, isShared: boolean) {
    const hasHistory = settings.value.keepHistoryInFile && history.entries.length > 0;
    if (!hasHistory || !isShared) return hasHistory;
    return dialog.chooseAction({
      title: 'Share the undo history too?',
      message:
        'With it, anyone who opens the file can bring back text and photos that you deleted.',
      actions: [
        { value: false, label: 'Share without history' },
        { value: true, label: 'Share with history' },
      ],
    });
  }

  return async function planDesignFile(
    state: DesignState,
    { isShared, includeMergeList }: DesignFileRequest,
  ): Promise<CreateFile | null> {
    const includeHistory = await shouldIncludeHistory(state, isShared);
    if (includeHistory === null) return null;
    return async () => {
      const { bytes, omittedHistoryEntryCount } = await writeDesignFile(
        state,
        { includeHistory, includeMergeList },
        { imageStore, codec: services.codec },
      );
      if (omittedHistoryEntryCount > 0) {
        await dialog.showMessage({
          title: 'Some history is left out',
          message: "The oldest undo steps don't fit in the file. The design itself is complete.",
        });
      }
      const baseName = sanitizeFileName(state.design.name);
      return { baseName, extension: DESIGN_FILE_EXTENSION, mimeType: DESIGN_FILE_MIME_TYPE, bytes };
    };
  };
}
