import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { EMPTY_BOUNDS } from '../../../geometry/bounds';
import { recordPicture } from '../../../render/skia/recordPicture';
import { type Skia, type SkPicture } from '../../../services/skia';

/** A picture on the UI thread that is replaced over time. The slot disposes what it is given. */
export interface PictureSlot {
  /** Never null and never disposed, because Skia throws when it draws either. */
  picture: SharedValue<SkPicture>;
  /** The current picture, then its predecessor. */
  ownedPictures: SharedValue<SkPicture[]>;
}

/** Fills every slot before its first picture and after its last, so it is never disposed. */
let emptyPicture: SkPicture | null = null;

function getEmptyPicture(skia: Skia): SkPicture {
  emptyPicture ??= recordPicture(skia, EMPTY_BOUNDS, () => {});
  return emptyPicture;
}

/**
 * The replaced picture outlives one more replacement, because a `Canvas` reads its shared values
 * from the JavaScript thread while it renders.
 */
export function replacePicture(slot: PictureSlot, picture: SkPicture): void {
  'worklet';
  const [currentPicture, previousPicture] = slot.ownedPictures.get();
  slot.ownedPictures.set(currentPicture ? [picture, currentPicture] : [picture]);
  slot.picture.set(picture);
  previousPicture?.dispose();
}

function clearSlot(slot: PictureSlot, fallbackPicture: SkPicture): void {
  'worklet';
  const pictures = slot.ownedPictures.get();
  slot.ownedPictures.set([]);
  slot.picture.set(fallbackPicture);
  for (const picture of pictures) picture.dispose();
}

export function usePictureSlot(skia: Skia): PictureSlot {
  const picture = useSharedValue(getEmptyPicture(skia));
  const ownedPictures = useSharedValue<SkPicture[]>([]);
  const slot = useMemo(() => ({ picture, ownedPictures }), [picture, ownedPictures]);
  useEffect(() => () => scheduleOnUI(clearSlot, slot, getEmptyPicture(skia)), [skia, slot]);
  return slot;
}
