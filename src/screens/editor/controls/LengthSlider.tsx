import { observer } from 'mobx-react-lite';

import { getPixelsPerTypographicUnit } from '../../../document/pageSize';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { mapLiveEdit, type LiveEdit } from './useLiveEdit';

interface LengthSliderProps {
  label: string;
  lengthPx: number;
  /** The range of the displayed value, which is in points on print pages and in px otherwise. */
  min: number;
  max: number;
  edit: LiveEdit<number>;
}

export const LengthSlider = observer(function LengthSlider({
  label,
  lengthPx,
  min,
  max,
  edit,
}: LengthSliderProps) {
  const { design } = useEditor().document;
  const pixelsPerUnit = getPixelsPerTypographicUnit(design);
  return (
    <SliderField
      label={label}
      value={lengthPx / pixelsPerUnit}
      min={min}
      max={max}
      step={design.unit === 'px' ? 1 : 0.5}
      decimalCount={1}
      scale={min < 0 ? 'linear' : 'logarithmic'}
      unit={design.unit === 'px' ? 'px' : 'pt'}
      {...mapLiveEdit(edit, (length: number) => length * pixelsPerUnit)}
    />
  );
});
