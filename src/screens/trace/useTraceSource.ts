import { useEffect, useRef, useState } from 'react';

import { type PhotoNode } from '../../editor/image/cropGeometry';
import { TraceStore } from '../../editor/image/TraceStore';
import { openStoredImage } from '../../images/ImageStore';
import { decodeImageFile } from '../../images/importImage';
import { getVisibleSourceRect } from '../../render/imageItems';
import { type ExternalFile } from '../../services/services';
import { type SkImage } from '../../services/skia';
import { useApp } from '../../ui/contexts/AppContext';
import { useErrorDialog } from '../../ui/hooks/useErrorDialog';
import { useStableCallback } from '../../ui/hooks/useStableCallback';

type TraceSource =
  | { status: 'none' | 'loading' }
  | { status: 'open'; store: TraceStore; photoNode: PhotoNode | null };

/** Holds the image to trace: that of `initialNode`, or a file that the user picks. */
export function useTraceSource(initialNode: PhotoNode | null) {
  const { services, imageStore } = useApp();
  const showError = useErrorDialog();
  const [source, setSource] = useState<TraceSource>({ status: initialNode ? 'loading' : 'none' });
  const isMountedRef = useRef(true);

  function openImage(image: SkImage, photoNode: PhotoNode | null) {
    if (!isMountedRef.current) return image.dispose();
    const cropRect = photoNode ? getVisibleSourceRect(photoNode.photo, photoNode) : undefined;
    const store = new TraceStore(services, image, cropRect, photoNode?.adjustments);
    setSource({ status: 'open', store, photoNode });
  }

  const openInitialNode = useStableCallback(async () => {
    if (!initialNode) return;
    try {
      openImage(
        await openStoredImage(services.skia, imageStore, initialNode.photo.imageId),
        initialNode,
      );
    } catch (error) {
      setSource({ status: 'none' });
      await showError(error);
    }
  });

  useEffect(() => {
    isMountedRef.current = true;
    void openInitialNode();
    return () => {
      isMountedRef.current = false;
    };
  }, [openInitialNode]);

  useEffect(() => (source.status === 'open' ? () => source.store.dispose() : undefined), [source]);

  return {
    source,
    openFile: async (file: ExternalFile) =>
      openImage((await decodeImageFile(file, services)).image, null),
    clearSource: () => setSource({ status: 'none' }),
  };
}
