import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLEND_MODES, type BlendMode } from '../../../document/paint';
import { ChoiceChips } from '../../../ui/components/inputs/ChoiceChips';
import { ListRow } from '../../../ui/components/ListRow';
import { SPACING } from '../../../ui/theme/tokens';
import { PercentSlider } from '../controls/PercentSlider';
import { mapLiveEdit, type LiveEdit } from '../controls/useLiveEdit';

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

const BLEND_MODE_OPTIONS = BLEND_MODES.map((value) => ({ value, label: BLEND_MODE_LABELS[value] }));

interface Compositing {
  opacity: number;
  blendMode: BlendMode;
}

interface CompositingControlsProps {
  value: Compositing;
  edit: LiveEdit<Partial<Compositing>>;
}

export function CompositingControls({ value, edit }: CompositingControlsProps) {
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  return (
    <>
      <PercentSlider
        label="Opacity"
        ratio={value.opacity}
        edit={mapLiveEdit(edit, (opacity: number) => ({ opacity }))}
      />
      {isChoosingMode ? (
        // Unlike a menu, the chips leave the page in view and stay while the user compares modes.
        <View style={styles.fullWidth}>
          <ChoiceChips
            options={BLEND_MODE_OPTIONS}
            value={value.blendMode}
            onChange={(blendMode) => edit.onChange({ blendMode })}
          />
        </View>
      ) : (
        <ListRow
          label="Blend mode"
          value={BLEND_MODE_LABELS[value.blendMode]}
          onPress={() => setIsChoosingMode(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
});
