import { compareStructural, reaction } from 'mobx';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * Mirrors a value derived from observables into a shared value, without a React render. `source`
 * and `selectValue` must keep their identity between renders.
 */
export function useObservedValue<Source, Value>(
  source: Source,
  selectValue: (source: Source) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue<Value>(() => selectValue(source));
  useEffect(
    () =>
      reaction(
        () => selectValue(source),
        (value) => sharedValue.set(value),
        { equals: compareStructural, fireImmediately: true },
      ),
    [source, selectValue, sharedValue],
  );
  return sharedValue;
}
