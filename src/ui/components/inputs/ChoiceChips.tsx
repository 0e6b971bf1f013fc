import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '../Chip';
import { type ChoiceProps } from '../option';

/** A scrolling row of chips that keeps the chosen one in view. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState<ReadonlyMap<Value | null, number>>(
    new Map(),
  );
  const selectedCenter = centersByValue.get(value);

  useEffect(() => {
    if (selectedCenter === undefined || rowWidth === 0) return;
    const x = Math.max(0, selectedCenter - rowWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, rowWidth, isMotionReduced]);

  function recordCenter(chipValue: Value, { x, width }: LayoutRectangle) {
    setCentersByValue((centers) => new Map(centers).set(chipValue, x + width / 2));
  }

  return (
    <ChipRow ref={scrollViewRef} onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      {options.map(({ value: chipValue, ...chipProps }) => (
        <View
          key={chipProps.label}
          onLayout={(event) => recordCenter(chipValue, event.nativeEvent.layout)}
        >
          <Chip {...chipProps} selected={chipValue === value} onPress={() => onChange(chipValue)} />
        </View>
      ))}
    </ChipRow>
  );
}
