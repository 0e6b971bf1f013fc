import { getSubtreeNodes } from '../../../document/tree';
import { getAxisLength } from '../../../geometry/bounds';
import { createScale, transformPoint } from '../../../geometry/matrix';
import {
  addPoints,
  getDistance,
  scalePoint,
  subtractPoints,
  type Axis,
  type Point,
} from '../../../geometry/point';
import { clampNumber } from '../../../geometry/scalar';
import { type Editor } from '../../editor';
import {
  getFramePoint,
  getNodesFrame,
  transformFrame,
  type Frame,
  type FrameLocation,
} from '../../frame/frame';
import { getScaleRange, MIN_FRAME_LENGTH_PX } from '../../frame/resizeLimits';
import { convertStretchToMatrix, stretchNodes } from '../../frame/stretchNodes';
import { Snapper } from '../../snapping/Snapper';
import { type Transaction } from '../../stores/DocumentStore';
import { type TransformTarget } from '../../stores/FrameStore';
import { formatLengths } from '../overlay';
import { type Drag } from '../tool';
import { createFramesOutline } from './frameOutline';

/** A stretch of more nodes previews through a matrix, which distorts strokes until the commit. */
const MAX_EXACT_PREVIEW_NODE_COUNT = 50;

interface Resizer {
  scaleRange: { min: number; max: number };
  /** Previews the resize and returns the resulting frame. */
  applyScale(transaction: Transaction, scale: number): Frame;
}

/** Drags the handle at `location` along the line from the opposite handle, which stays fixed. */
export function startResizeDrag(
  editor: Editor,
  target: TransformTarget,
  location: FrameLocation,
  startPoint: Point,
): Drag {
  const transaction = editor.document.beginTransaction('Resize', target.nodeIds);
  const snapper = new Snapper(editor, { excludedIds: target.nodeIds });
  const handlePoint = getFramePoint(target.frame, location);
  const pivot = getFramePoint(target.frame, scalePoint(location, -1));
  const startLength = getDistance(handlePoint, pivot);
  const direction = scalePoint(subtractPoints(handlePoint, pivot), 1 / startLength);
  const getDistanceAlong = (from: Point, to: Point) =>
    (to.x - from.x) * direction.x + (to.y - from.y) * direction.y;
  const { scaleRange, applyScale } =
    location.x !== 0 && location.y !== 0
      ? createCornerResizer(editor, target, pivot)
      : createSideResizer(editor, target, pivot, location.x === 0 ? 'y' : 'x');
  return {
    update(event) {
      const offset = scalePoint(direction, getDistanceAlong(startPoint, event.point));
      const snappedPoint = snapper.snapPointAlong(addPoints(handlePoint, offset), direction, event);
      const requestedScale = getDistanceAlong(pivot, snappedPoint) / startLength;
      const scale = clampNumber(requestedScale, scaleRange.min, scaleRange.max);
      const frame = applyScale(transaction, scale);
      const text = formatLengths([frame.width, frame.height], ' × ', editor.document.design);
      return [
        createFramesOutline([frame]),
        ...(scale === requestedScale ? snapper.snapLines : []),
        { kind: 'badge', point: event.point, text },
      ];
    },
    commit: transaction.commit,
    cancel: transaction.abort,
  };
}

function createCornerResizer(
  { document }: Editor,
  { nodeIds, frame }: TransformTarget,
  pivot: Point,
): Resizer {
  return {
    scaleRange: getScaleRange(document.design, nodeIds, frame),
    applyScale(transaction, scale) {
      const matrix = createScale(scale, scale, pivot);
      transaction.updateMatrix(matrix);
      return transformFrame(frame, matrix);
    },
  };
}

function createSideResizer(
  { document, resources: { textEngine } }: Editor,
  { nodeIds, frame }: TransformTarget,
  pivot: Point,
  axis: Axis,
): Resizer {
  const length = getAxisLength(frame, axis);
  const nodeCount = getSubtreeNodes(document.design, nodeIds).length;
  return {
    scaleRange: { min: Math.min(1, MIN_FRAME_LENGTH_PX / length), max: Infinity },
    applyScale(transaction, scale) {
      const stretch = { axis, scale, pivot, rotation: frame.rotation };
      if (nodeCount <= MAX_EXACT_PREVIEW_NODE_COUNT) {
        transaction.update((draft) => stretchNodes(draft, nodeIds, stretch, textEngine));
        // An undo during the drag ends the transaction and may remove the nodes.
        const { preview } = document;
        return preview ? getNodesFrame(preview.subdesign, preview.nodeIds, textEngine) : frame;
      }
      const matrix = convertStretchToMatrix(stretch);
      transaction.updateMatrix(matrix);
      const center = transformPoint(frame.center, matrix);
      return { ...frame, center, [axis === 'x' ? 'width' : 'height']: length * scale };
    },
  };
}
