import { SliderField } from '../../../ui/components/inputs/SliderField';
import { mapLiveEdit, type LiveEdit } from './useLiveEdit';

interface PercentSliderProps {
  label: string;
  /** 1 is displayed as 100%. */
  ratio: number;
  minRatio?: number;
  edit: LiveEdit<number>;
}

export function PercentSlider({ label, ratio, minRatio = 0, edit }: PercentSliderProps) {
  const percentEdit = mapLiveEdit(edit, (percent: number) => percent / 100);
  return (
    <SliderField
      label={label}
      value={ratio * 100}
      min={minRatio * 100}
      max={100}
      unit="%"
      {...percentEdit}
    />
  );
}
