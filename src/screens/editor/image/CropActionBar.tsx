import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import {
  getCrop,
  getPhotoZoom,
  MAX_PHOTO_ZOOM,
  zoomPhoto,
} from '../../../editor/image/cropGeometry';
import { resetCrop, updateCrop } from '../../../editor/image/imageCommands';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { SPACING } from '../../../ui/theme/tokens';
import { ToolButtons } from '../bars/ToolButtons';
import { useLiveEdit } from '../controls/useLiveEdit';

export const CropActionBar = observer(function CropActionBar() {
  const { document, tools } = useEditor();
  const zoomEdit = useLiveEdit<number>('Zoom photo', (draft, nodeIds, percent) => {
    for (const nodeId of nodeIds)
      updateCrop(draft, nodeId, (crop) => zoomPhoto(crop, percent / 100));
  });
  const { node } = tools.getTool('crop');
  if (!node) return null;

  return (
    <View style={styles.bar}>
      <SliderField
        label="Zoom"
        value={getPhotoZoom(getCrop(node)) * 100}
        min={100}
        max={MAX_PHOTO_ZOOM * 100}
        scale="logarithmic"
        unit="%"
        {...zoomEdit}
      />
      <ToolButtons
        action={{
          label: 'Reset',
          onPress: () =>
            document.runTransaction('Reset crop', (draft) => resetCrop(draft, node.id)),
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({ bar: { gap: SPACING.xs } });
