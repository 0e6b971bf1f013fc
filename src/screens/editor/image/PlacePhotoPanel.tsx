import { observer } from 'mobx-react-lite';

import { placePhoto } from '../../../editor/image/imageActions';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { PhotoImporter } from './PhotoImporter';

/** Chooses the photo of the selected shape, empty frame or image. */
export const PlacePhotoPanel = observer(function PlacePhotoPanel() {
  const editor = useEditor();
  const [nodeId] = editor.selection.unlockedNodeIds;
  if (nodeId === undefined) return null;
  return <PhotoImporter onImport={(photo) => placePhoto(editor, nodeId, photo)} />;
});
