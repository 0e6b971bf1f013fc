import { dequal } from 'dequal';
import { observer } from 'mobx-react-lite';

import { NO_ADJUSTMENTS } from '../../../document/photo';
import { updateAdjustments } from '../../../editor/image/imageCommands';
import { Button } from '../../../ui/components/Button';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { PercentSlider } from '../controls/PercentSlider';
import { mapLiveEdit, useLiveEdit } from '../controls/useLiveEdit';

const SLIDERS = [
  { name: 'brightness', label: 'Brightness' },
  { name: 'contrast', label: 'Contrast' },
  { name: 'saturation', label: 'Saturation' },
] as const;

export const AdjustmentsPanel = observer(function AdjustmentsPanel() {
  const { adjustments, edit } = useAdjustments();
  return SLIDERS.map(({ name, label }) => (
    <PercentSlider
      key={name}
      label={label}
      ratio={adjustments[name]}
      minRatio={-1}
      edit={mapLiveEdit(edit, (value: number) => ({ [name]: value }))}
    />
  ));
});

export const ResetAdjustmentsButton = observer(function ResetAdjustmentsButton() {
  const { adjustments, edit } = useAdjustments();
  return (
    <Button
      label="Reset"
      variant="ghost"
      size="compact"
      disabled={dequal(adjustments, NO_ADJUSTMENTS)}
      onPress={() => edit.onChange(NO_ADJUSTMENTS)}
    />
  );
});

function useAdjustments() {
  const node = useEditor().selection.firstUnlockedNode;
  const edit = useLiveEdit('Adjust photo', updateAdjustments);
  return { adjustments: node?.type === 'image' ? node.adjustments : NO_ADJUSTMENTS, edit };
}
