import { useEffect, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { type LayerListStore } from '../../../editor/layers/LayerListStore';
import { getAutoScrollVelocity } from '../../../editor/layers/layerScroll';
import { clampNumber } from '../../../geometry/scalar';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { INDENT_WIDTH, ROW_HEIGHT } from './layerMetrics';
import { type LayerScroller } from './useLayerScroll';

const DRAG_THRESHOLD = 4;
const MILLISECONDS_PER_SECOND = 1000;

interface Pointer {
  /** From the top edge of the list. */
  y: number;
  translationX: number;
}

/** Returns the gesture of the grip column and the pointer's position. Call it in an observer. */
export function useLayerDrag(store: LayerListStore, scroller: LayerScroller) {
  const { haptics } = useEditor();
  const pointerRef = useRef<Pointer>({ y: 0, translationX: 0 });
  const pointerY = useSharedValue(0);

  // A pointer past an edge drops at that edge, where the indicator is still visible.
  const getClampedY = () =>
    clampNumber(pointerRef.current.y, 0, scroller.getVisibleRange().length * ROW_HEIGHT);
  const getRowOffset = () => scroller.getVisibleRange().start + getClampedY() / ROW_HEIGHT;
  const trackPointer = useStableCallback((pointer: Pointer) => {
    pointerRef.current = pointer;
    pointerY.set(getClampedY());
    store.updateDrag(getRowOffset(), Math.trunc(pointer.translationX / INDENT_WIDTH));
  });
  const startDrag = useStableCallback(() => {
    // Stops a list that is still decelerating.
    scroller.scrollToRow(scroller.getVisibleRange().start);
    store.startDrag(Math.floor(getRowOffset()));
    if (store.drag) haptics.playFeedback('longPress');
  });

  useAnimationFrames(store.drag !== null, (elapsedSeconds) => {
    const range = scroller.getVisibleRange();
    const velocity = getAutoScrollVelocity(pointerRef.current.y / ROW_HEIGHT, range);
    if (velocity === 0) return;
    scroller.scrollToRow(range.start + velocity * elapsedSeconds);
    trackPointer(pointerRef.current);
  });

  const gesture = Gesture.Pan()
    .withTestId('layer-drag')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin(trackPointer)
    .onStart(startDrag)
    .onUpdate(trackPointer)
    .onFinalize((_event, isSuccessful) => (isSuccessful ? store.commitDrag() : store.cancelDrag()));

  return { gesture, pointerY };
}

function useAnimationFrames(isActive: boolean, onFrame: (elapsedSeconds: number) => void): void {
  const handleFrame = useStableCallback(onFrame);
  useEffect(() => {
    if (!isActive) return;
    let previousTime: number | null = null;
    let frameId = requestAnimationFrame(function runFrame(time) {
      handleFrame((time - (previousTime ?? time)) / MILLISECONDS_PER_SECOND);
      previousTime = time;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [handleFrame, isActive]);
}
