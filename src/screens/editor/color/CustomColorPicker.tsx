import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { formatColor } from '../../../document/color';
import { type Color } from '../../../document/paint';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { type LiveEdit } from '../controls/useLiveEdit';
import { HexField } from './HexField';

interface CustomColorPickerProps {
  color: Color;
  edit: Pick<LiveEdit<Color>, 'onChange'> & Partial<LiveEdit<Color>>;
}

/** A saturation and brightness area, a hue slider and hex entry. */
export function CustomColorPicker({ color, edit }: CustomColorPickerProps) {
  // The thumbs run ahead on the UI thread, so feeding previews back would pull them from the finger.
  const [colorAtDragStart, setColorAtDragStart] = useState<Color | null>(null);

  const previewColor = useStableCallback(({ hex }: { hex: string }) => {
    setColorAtDragStart(colorAtDragStart ?? color);
    edit.onChangeStart?.();
    edit.onChange(formatColor(hex));
  });
  const commitColor = useStableCallback((result: { hex: string }) => {
    previewColor(result);
    edit.onChangeEnd?.();
    setColorAtDragStart(null);
  });

  return (
    <>
      <ColorPicker
        value={colorAtDragStart ?? color}
        boundedThumb
        thumbShape="circle"
        thumbSize={26}
        sliderThickness={28}
        colorAnnouncementFormat="hex"
        onChangeJS={previewColor}
        onCompleteJS={commitColor}
        style={styles.picker}
      >
        <Panel1
          gestures={[createScrollBlocker()]}
          accessibilityLabel="Saturation and brightness"
          style={styles.area}
        />
        <HueSlider
          gestures={[createScrollBlocker()]}
          accessibilityLabel="Hue"
          style={styles.hueSlider}
        />
      </ColorPicker>
      <HexField color={color} onChange={edit.onChange} />
    </>
  );
}

/**
 * The picker previews a color on touch down, and never reports the end of a touch that the enclosing
 * scroll view takes. This gesture activates on the first movement, before the scroll view can.
 */
function createScrollBlocker() {
  return Gesture.Pan().minDistance(0);
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md, paddingBottom: SPACING.xs },
  area: { height: 116, borderRadius: RADIUS.control },
  hueSlider: { borderRadius: RADIUS.pill },
});
