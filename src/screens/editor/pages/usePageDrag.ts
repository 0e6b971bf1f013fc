import { useRef, useState } from 'react';
import { type GestureResponderEvent, type ViewProps } from 'react-native';

import { moveCurrentPage } from '../../../editor/pages/pageActions';
import { clampNumber } from '../../../geometry/scalar';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';

interface PageDrag {
  sourceIndex: number;
  targetIndex: number;
  /** The window x coordinate of the long press. */
  startX: number;
}

/** Reorders the current page: a long press on its tile lifts it, and the list then takes the touch. */
export function usePageDrag(tileWidth: number) {
  const editor = useEditor();
  const [drag, setDrag] = useState<PageDrag | null>(null);
  const hasCapturedTouchRef = useRef(false);

  const startDrag = useStableCallback((index: number, startX: number) => {
    hasCapturedTouchRef.current = false;
    editor.haptics.playFeedback('longPress');
    setDrag({ sourceIndex: index, targetIndex: index, startX });
  });
  // A tile's press also ends when the list takes the touch, and then the drag continues.
  const endTilePress = useStableCallback(() => {
    if (!hasCapturedTouchRef.current) setDrag(null);
  });

  function updateDrag({ nativeEvent }: GestureResponderEvent) {
    if (!drag) return;
    const index = drag.sourceIndex + Math.round((nativeEvent.pageX - drag.startX) / tileWidth);
    const targetIndex = clampNumber(index, 0, editor.document.design.pages.length - 1);
    if (targetIndex === drag.targetIndex) return;
    editor.haptics.playFeedback('snap');
    setDrag({ ...drag, targetIndex });
  }

  const responderProps: ViewProps = {
    onMoveShouldSetResponderCapture() {
      hasCapturedTouchRef.current = drag !== null;
      return drag !== null;
    },
    onResponderMove: updateDrag,
    onResponderRelease() {
      if (drag) moveCurrentPage(editor, drag.targetIndex);
      setDrag(null);
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => setDrag(null),
  };

  return { drag, startDrag, endTilePress, responderProps };
}

/** Returns the index that the page at `index` will have once `drag` is dropped. */
export function getIndexAfterDrop(index: number, { sourceIndex, targetIndex }: PageDrag): number {
  if (index === sourceIndex) return targetIndex;
  if (index > sourceIndex && index <= targetIndex) return index - 1;
  if (index < sourceIndex && index >= targetIndex) return index + 1;
  return index;
}
