import { createTranslation } from '../../../geometry/matrix';
import { addPoints, subtractPoints, type Point } from '../../../geometry/point';
import { type Editor } from '../../editor';
import { getFrameBounds, getNodesFrame, transformFrame } from '../../frame/frame';
import { Snapper } from '../../snapping/Snapper';
import { formatLengths } from '../overlay';
import { type Drag } from '../tool';
import { createFramesOutline } from './frameOutline';

/** Moves the unlocked part of the selection. */
export function startMoveDrag(editor: Editor, startPoint: Point): Drag {
  const { document, selection, resources } = editor;
  const nodeIds = selection.unlockedNodeIds;
  const transaction = document.beginTransaction('Move', nodeIds);
  const frame = getNodesFrame(document.design, nodeIds, resources.textEngine);
  const startBounds = getFrameBounds(frame);
  const snapper = new Snapper(editor, { excludedIds: nodeIds });
  return {
    update(event) {
      const position = addPoints(startBounds, subtractPoints(event.point, startPoint));
      const bounds = snapper.snapBounds({ ...startBounds, ...position }, event);
      const matrix = createTranslation(subtractPoints(bounds, startBounds));
      transaction.updateMatrix(matrix);
      const text = formatLengths([bounds.x, bounds.y], ', ', document.design);
      return [
        createFramesOutline([transformFrame(frame, matrix)]),
        ...snapper.snapLines,
        { kind: 'badge', point: event.point, text },
      ];
    },
    commit: transaction.commit,
    cancel: transaction.abort,
  };
}
