import { jest } from '@jest/globals';

import { getSkia } from './skia';

interface Disposable {
  dispose(): void;
}

/**
 * Counts the pictures, recorders, surfaces and snapshots that are created from now on and
 * not yet disposed. `jest.restoreAllMocks()` ends the tracking.
 */
export function trackSkiaObjects() {
  const skia = getSkia();
  const liveObjects = new Set<Disposable>();

  function trackResults<Parameters extends unknown[], Result extends Disposable | null>(
    create: (...parameters: Parameters) => Result,
    onCreate?: (object: NonNullable<Result>) => void,
  ) {
    return (...parameters: Parameters) => {
      const object = create(...parameters);
      if (!object) return object;
      const dispose = object.dispose.bind(object);
      object.dispose = () => {
        liveObjects.delete(object);
        dispose();
      };
      liveObjects.add(object);
      onCreate?.(object);
      return object;
    };
  }

  const createRecorder = trackResults(skia.PictureRecorder, (recorder) => {
    recorder.finishRecordingAsPicture = trackResults(
      recorder.finishRecordingAsPicture.bind(recorder),
    );
  });
  const createSurface = trackResults(skia.Surface.Make.bind(skia.Surface), (surface) => {
    surface.makeImageSnapshot = trackResults(surface.makeImageSnapshot.bind(surface));
  });
  jest.spyOn(skia, 'PictureRecorder').mockImplementation(createRecorder);
  jest.spyOn(skia.Surface, 'Make').mockImplementation(createSurface);
  return { getLiveCount: () => liveObjects.size };
}
