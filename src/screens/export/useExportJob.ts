import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, useState } from 'react';

import { type CreateFile, type ExportResources } from '../../export/job/planFiles';
import { runExportJob, type Destination, type ExportProgress } from '../../export/job/runExportJob';
import { ImageCache } from '../../images/ImageCache';
import { useApp } from '../../ui/contexts/AppContext';
import { useToast } from '../../ui/overlays/useToast';

type PlanFiles = (resources: ExportResources) => CreateFile[];

/** Runs one export at a time and confirms its success. Leaving the screen cancels it. */
export function useExportJob() {
  const { services, textEngine, imageStore } = useApp();
  const toast = useToast();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Rejects when the export fails. */
  async function runJob(destination: Destination, planFiles: PlanFiles): Promise<void> {
    if (controllerRef.current) return;
    const { signal } = (controllerRef.current = new AbortController());
    const { skia, codec, haptics } = services;
    const imageSource = new ImageCache(skia, imageStore, 'export');
    try {
      const files = planFiles({ skia, codec, textEngine, imageSource });
      const job = { files, destination, signal, onProgress: setProgress };
      if ((await runExportJob(job, services)) === 'cancelled') return;
      haptics.playFeedback('success');
      const message = getSavedMessage(destination, files.length);
      if (message) toast.showToast({ message, icon: CircleCheck });
    } finally {
      imageSource.dispose();
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runJob, cancelJob: () => controllerRef.current?.abort() };
}

/** The share sheet and the print dialog confirm their own results. */
function getSavedMessage(destination: Destination, fileCount: number): string | null {
  if (destination === 'photos') {
    return fileCount === 1 ? 'Saved to Photos' : `${fileCount} images saved to Photos`;
  }
  if (destination === 'files') return fileCount === 1 ? 'File saved' : `${fileCount} files saved`;
  return null;
}
