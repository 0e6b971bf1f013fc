import { observer } from 'mobx-react-lite';

import { SegmentedField } from '../../../ui/components/inputs/SegmentedField';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { PercentSlider } from '../controls/PercentSlider';
import { mapLiveEdit } from '../controls/useLiveEdit';
import { SizeSlider } from './SizeSlider';
import { useSelectedText } from './useSelectedText';

const CASE_OPTIONS = [
  { value: false, label: 'As typed' },
  { value: true, label: 'UPPERCASE' },
];

const SIZING_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'wrap', label: 'Wrap' },
  { value: 'shrink', label: 'Shrink' },
] as const;

const LIST_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'bullet', label: 'Bullets' },
  { value: 'price-with-leaders', label: 'Prices' },
] as const;

export const TextFormatPanel = observer(function TextFormatPanel() {
  const text = useSelectedText();
  if (!text) return null;
  const { node, edit } = text;
  const listOption = node.listStyle === 'price' ? 'price-with-leaders' : node.listStyle;

  return (
    <>
      <SizeSlider text={text} />
      <PercentSlider
        label="Letter spacing"
        ratio={node.letterSpacing}
        minRatio={-0.2}
        edit={mapLiveEdit(edit, (letterSpacing: number) => ({ letterSpacing }))}
      />
      <SliderField
        label="Line height"
        value={node.lineHeight}
        min={0.5}
        max={3}
        step={0.05}
        {...mapLiveEdit(edit, (lineHeight: number) => ({ lineHeight }))}
      />
      <SliderField
        label="Curve"
        value={node.curveAngle}
        min={-360}
        max={360}
        step={10}
        unit="°"
        {...mapLiveEdit(edit, (curveAngle: number) => ({ curveAngle }))}
      />
      <SegmentedField
        label="Case"
        options={CASE_OPTIONS}
        value={node.uppercase}
        onChange={(uppercase) => edit.onChange({ uppercase })}
      />
      <SegmentedField
        label="Width"
        options={SIZING_OPTIONS}
        value={node.sizing}
        onChange={(sizing) => edit.onChange({ sizing })}
      />
      <SegmentedField
        label="List"
        options={LIST_OPTIONS}
        value={listOption}
        onChange={(listStyle) => edit.onChange({ listStyle })}
      />
      {listOption === 'price-with-leaders' && (
        <SwitchRow
          label="Dot leaders"
          description="End each line with its price, like “Tea 3.50”."
          value={node.listStyle === 'price-with-leaders'}
          onChange={(hasLeaders) =>
            edit.onChange({ listStyle: hasLeaders ? 'price-with-leaders' : 'price' })
          }
        />
      )}
    </>
  );
});
