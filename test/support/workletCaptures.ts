import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';

/**
 * Follows the closures of the worklets in `values`, and returns the names of the captured values
 * that the UI thread could not use: ordinary functions, class instances and undefined bindings.
 * Jest and the browser have one thread, so they never fail on these.
 */
export function listUnsafeCaptures(values: object, visited = new Set<unknown>()): string[] {
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) => {
    if (value === undefined) return name;
    // Only the phone build of scheduleOnRN is a worklet.
    if (value === scheduleOnRN || visited.has(value) || isSharedValue(value)) return [];
    visited.add(value);
    if (isWorkletFunction(value)) return listUnsafeCaptures(value.__closure, visited);
    if (typeof value === 'function') return name;
    if (typeof value !== 'object' || value === null) return [];
    const isPlainData = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    return isPlainData ? listUnsafeCaptures(value, visited) : name;
  });
}
