import { BLEND_MODES, type BlendMode } from '../../../document/paint';
import { ListRow } from '../../../ui/components/ListRow';
import { getPressAnchor, useMenu } from '../../../ui/overlays/useMenu';
import { mapLiveEdit, type LiveEdit } from '../useLiveEdit';
import { PercentSlider } from '../ValueSliders';

const BLEND_MODE_LABELS: Record<BlendMode, string> = {
  normal: 'Normal',
  multiply: 'Multiply',
  screen: 'Screen',
  overlay: 'Overlay',
  darken: 'Darken',
  lighten: 'Lighten',
  'color-dodge': 'Color dodge',
  'color-burn': 'Color burn',
  difference: 'Difference',
};

interface Compositing {
  opacity: number;
  blendMode: BlendMode;
}

interface CompositingControlsProps {
  value: Compositing;
  edit: LiveEdit<Partial<Compositing>>;
}

export function CompositingControls({ value, edit }: CompositingControlsProps) {
  const menu = useMenu();
  const items = BLEND_MODES.map((blendMode) => ({
    label: BLEND_MODE_LABELS[blendMode],
    selected: blendMode === value.blendMode,
    onPress: () => edit.onChange({ blendMode }),
  }));
  return (
    <>
      <PercentSlider
        label="Opacity"
        ratio={value.opacity}
        edit={mapLiveEdit(edit, (opacity: number) => ({ opacity }))}
      />
      <ListRow
        label="Blend mode"
        value={BLEND_MODE_LABELS[value.blendMode]}
        onPress={(event) => menu.showMenu({ anchor: getPressAnchor(event), sections: [{ items }] })}
      />
    </>
  );
}
