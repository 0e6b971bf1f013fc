import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { type ExternalFile } from '../../services/services';
import { useApp } from '../../ui/contexts/AppContext';
import { useExclusiveTask } from '../../ui/hooks/useExclusiveTask';
import { useStableCallback } from '../../ui/hooks/useStableCallback';

/** Opens a design file from the system picker, or from the `fileUri` that another app hands over. */
export function useDesignFileImport(): { isImporting: boolean; pickDesignFile: () => void } {
  const { library, services } = useApp();
  const { fileUri } = useLocalSearchParams<{ fileUri?: string }>();
  const { runningId, runTask } = useExclusiveTask();

  const importFile = useStableCallback((getFile: () => Promise<ExternalFile | null>) => {
    let file: ExternalFile | null = null;
    void runTask('import', async () => {
      // A retry reuses the file instead of opening the picker again.
      file ??= await getFile();
      if (file) router.navigate(`/editor/${await library.importDesignFile(file)}`);
    });
  });

  useEffect(() => {
    if (!fileUri) return;
    router.setParams({ fileUri: undefined });
    importFile(() => services.filePicker.openFile(fileUri));
  }, [fileUri, importFile, services]);

  return {
    isImporting: runningId !== null,
    pickDesignFile: () => importFile(() => services.filePicker.pickFile('design')),
  };
}
