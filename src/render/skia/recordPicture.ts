import { type Bounds } from '../../geometry/bounds';
import { type SkCanvas, type Skia, type SkPicture } from '../../services/skia';

/** Contains any page. Skia's default recording bounds would cull negative coordinates. */
export const UNLIMITED_BOUNDS: Bounds = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

/**
 * The caller disposes the picture. It holds its own reference to every picture and image that
 * `draw` uses, so those may be disposed first.
 */
export function recordPicture(
  skia: Skia,
  bounds: Bounds,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  try {
    draw(recorder.beginRecording(bounds));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}
