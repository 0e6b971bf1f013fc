import { useState } from 'react';

import { BLACK, type Color, type Paint } from '../../../document/paint';
import {
  convertPaintKind,
  getPaintStop,
  updatePaintStop,
} from '../../../editor/color/paintEditing';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { ColorControl } from '../color/ColorControl';
import { PercentSlider } from '../controls/PercentSlider';
import { mapLiveEdit, type LiveEdit } from '../controls/useLiveEdit';
import { GradientBar } from './GradientBar';
import { GradientPresets } from './GradientPresets';

const KIND_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'solid', label: 'Solid' },
  { value: 'linear', label: 'Linear' },
  { value: 'radial', label: 'Radial' },
] as const;

interface PaintEditorProps {
  paint: Paint;
  edit: LiveEdit<Paint>;
  /** The color of a paint that was none when the editor opened. */
  defaultColor?: Color;
}

export function PaintEditor({ paint, edit, defaultColor = BLACK }: PaintEditorProps) {
  const [initialColor] = useState(getPaintStop(paint, 0)?.color ?? defaultColor);
  const [requestedStopIndex, setRequestedStopIndex] = useState(0);
  const gradient = 'stops' in paint ? paint : null;
  // Removing a stop, or undoing its addition, leaves the requested index past the end.
  const stopIndex = gradient ? Math.min(requestedStopIndex, gradient.stops.length - 1) : 0;
  const stop = getPaintStop(paint, stopIndex);
  const alphaEdit = mapLiveEdit(edit, (alpha: number) =>
    updatePaintStop(paint, stopIndex, { alpha }),
  );

  return (
    <>
      <SegmentedControl
        label="Paint type"
        options={KIND_OPTIONS}
        value={paint.kind}
        onChange={(kind) => edit.onChange(convertPaintKind(paint, kind, initialColor))}
      />
      {gradient && (
        <GradientBar
          paint={gradient}
          edit={edit}
          selectedIndex={stopIndex}
          onSelectStop={setRequestedStopIndex}
        />
      )}
      <ColorControl
        color={stop?.color ?? null}
        edit={mapLiveEdit(edit, (color: Color) => updatePaintStop(paint, stopIndex, { color }))}
        customControls={
          stop && <PercentSlider label="Color opacity" ratio={stop.alpha} edit={alphaEdit} />
        }
        presets={gradient && <GradientPresets paint={gradient} onSelect={edit.onChange} />}
      />
      {paint.kind === 'linear' && (
        <SliderField
          label="Angle"
          value={paint.angle}
          min={0}
          max={360}
          unit="°"
          {...mapLiveEdit(edit, (angle: number) => ({ ...paint, angle }))}
        />
      )}
    </>
  );
}
