import { createRotation } from '../../../geometry/matrix';
import { type Point } from '../../../geometry/point';
import { convertToDegrees, normalizeDegrees } from '../../../geometry/scalar';
import { type Editor } from '../../editor';
import { type TransformTarget } from '../../stores/FrameStore';
import { type Drag } from '../tool';
import { createFramesOutline } from './frameOutline';

const SNAP_STEP_DEGREES = 45;
const SNAP_THRESHOLD_DEGREES = 4;

/** Turns the nodes about the center of their frame, in whole degrees. */
export function startRotateDrag(
  editor: Editor,
  { nodeIds, frame }: TransformTarget,
  startPoint: Point,
): Drag {
  const { center } = frame;
  const transaction = editor.document.beginTransaction('Rotate', nodeIds);
  const getPointerDegrees = ({ x, y }: Point) =>
    convertToDegrees(Math.atan2(y - center.y, x - center.x));
  let previousRotation = frame.rotation;
  return {
    update({ point, isSnappingDisabled }) {
      const degrees = frame.rotation + getPointerDegrees(point) - getPointerDegrees(startPoint);
      const stepDegrees = Math.round(degrees / SNAP_STEP_DEGREES) * SNAP_STEP_DEGREES;
      const isSnapped =
        !isSnappingDisabled && Math.abs(degrees - stepDegrees) <= SNAP_THRESHOLD_DEGREES;
      const rotation = normalizeDegrees(isSnapped ? stepDegrees : Math.round(degrees));
      if (isSnapped && rotation !== previousRotation) editor.haptics.playFeedback('snap');
      previousRotation = rotation;
      transaction.updateMatrix(createRotation(rotation - frame.rotation, center));
      return [
        createFramesOutline([{ ...frame, rotation }]),
        { kind: 'badge', point, text: `${rotation}°` },
      ];
    },
    commit: transaction.commit,
    cancel: transaction.abort,
  };
}
