import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../../document/textProps';
import { LengthSlider } from '../controls/LengthSlider';
import { mapLiveEdit } from '../controls/useLiveEdit';
import { type SelectedText } from './useSelectedText';

export function SizeSlider({ text: { layout, edit } }: { text: SelectedText }) {
  return (
    <LengthSlider
      label="Size"
      lengthPx={layout.drawnSize}
      min={MIN_TEXT_SIZE}
      max={MAX_TEXT_SIZE}
      edit={mapLiveEdit(edit, (size: number) => ({ size }))}
    />
  );
}
