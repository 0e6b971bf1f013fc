import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  MAX_GRADIENT_STOP_COUNT,
  MIN_GRADIENT_STOP_COUNT,
  type GradientPaint,
  type Paint,
} from '../../../document/paint';
import {
  addGradientStop,
  getWidestGapCenter,
  removeGradientStop,
  updatePaintStop,
} from '../../../editor/color/paintEditing';
import { clampNumber } from '../../../geometry/scalar';
import { IconButton } from '../../../ui/components/IconButton';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { PaintPreview } from '../color/PaintPreview';
import { mapLiveEdit, type LiveEdit } from '../controls/useLiveEdit';
import { GradientStopThumb, STOP_THUMB_SIZE } from './GradientStopThumb';

interface GradientBarProps {
  paint: GradientPaint;
  edit: LiveEdit<Paint>;
  selectedIndex: number;
  onSelectStop: (index: number) => void;
}

/** The stops of a gradient. Dragging a stop moves it, and tapping the bar adds one. */
export function GradientBar({ paint, edit, selectedIndex, onSelectStop }: GradientBarProps) {
  const [barWidth, setBarWidth] = useState(0);
  const travelWidth = Math.max(1, barWidth - STOP_THUMB_SIZE);
  const canAddStop = paint.stops.length < MAX_GRADIENT_STOP_COUNT;

  function addStop(offset: number) {
    edit.onChange(addGradientStop(paint, offset));
    onSelectStop(paint.stops.length);
  }

  const tap = Gesture.Tap()
    .enabled(canAddStop)
    .runOnJS(true)
    .onStart(({ x }) => addStop(clampNumber((x - STOP_THUMB_SIZE / 2) / travelWidth, 0, 1)));

  return (
    <View style={styles.row}>
      <View style={styles.bar} onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View collapsable={false}>
            <PaintPreview
              paint={{ kind: 'linear', stops: paint.stops, angle: 0 }}
              style={styles.preview}
            />
          </View>
        </GestureDetector>
        {paint.stops.map((stop, index) => (
          <GradientStopThumb
            key={index}
            label={`Stop ${index + 1}`}
            stop={stop}
            travelWidth={travelWidth}
            isSelected={index === selectedIndex}
            onSelect={() => onSelectStop(index)}
            offsetEdit={mapLiveEdit(edit, (offset: number) =>
              updatePaintStop(paint, index, { offset }),
            )}
          />
        ))}
      </View>
      <IconButton
        label="Remove stop"
        icon={Minus}
        variant="muted"
        disabled={paint.stops.length <= MIN_GRADIENT_STOP_COUNT}
        onPress={() => edit.onChange(removeGradientStop(paint, selectedIndex))}
      />
      <IconButton
        label="Add stop"
        icon={Plus}
        variant="muted"
        disabled={!canAddStop}
        onPress={() => addStop(getWidestGapCenter(paint))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -SPACING.xs },
  bar: { flex: 1, justifyContent: 'center', height: TOUCH_TARGET_SIZE, marginRight: SPACING.xs },
  preview: { height: STOP_THUMB_SIZE - SPACING.xs },
});
