import { type Photo } from '../../../document/photo';
import { importImage } from '../../../images/importImage';
import { type ExternalFile } from '../../../services/services';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ImageSourceChooser } from './ImageSourceChooser';

/** Stores the image that the user picks, passes it to `onImport` and closes the panel. */
export function PhotoImporter({ onImport }: { onImport: (photo: Photo) => Promise<unknown> }) {
  const { services, imageStore } = useApp();
  const { panels } = useEditor();

  async function importFile(file: ExternalFile) {
    await onImport(await importImage(file, services, imageStore));
    panels.closePanel();
  }

  return <ImageSourceChooser onPick={importFile} />;
}
