import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { type Point } from '../../geometry/point';
import { useStableCallback } from '../../ui/hooks/useStableCallback';

type MoveHandler = (point: Point) => void;

/** `startDrag` receives the point where the finger lands, and returns the handler of its moves. */
export function useDragGesture(testId: string, startDrag: (point: Point) => MoveHandler) {
  const moveHandlerRef = useRef<MoveHandler | null>(null);
  const handleBegin = useStableCallback(({ x, y }: Point) => {
    moveHandlerRef.current = startDrag({ x, y });
  });
  const handleMove = useStableCallback(({ x, y }: Point) => moveHandlerRef.current?.({ x, y }));

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(handleBegin)
        .onUpdate(handleMove),
    [testId, handleBegin, handleMove],
  );
}
