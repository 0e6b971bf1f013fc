import { getPage, type Guide } from '../../document/design';
import { type Point } from '../../geometry/point';
import { deleteGuide, setGuide } from '../commands/guides';
import { type Editor } from '../editor';
import { Snapper } from '../snapping/Snapper';
import { formatLengths } from './overlay';
import { type Drag, type Press, type ToolPointerEvent } from './tool';

/** A ruler takes touches a little beyond its drawn edge. */
const RULER_TOUCH_THICKNESS_SCREEN_PX = 26;
const GUIDE_TOLERANCE_SCREEN_PX = 10;

type GuideAxis = Guide['axis'];

/** Returns the press for a pointer on a ruler, with any tool, or null for a pointer elsewhere. */
export function createRulerPress(editor: Editor, event: ToolPointerEvent): Press | null {
  const axis = (['h', 'v'] as const).find((candidate) => isOverRuler(event, candidate));
  if (!axis) return null;
  return {
    usesSnapping: true,
    startDrag: () => startGuideDrag(editor, { id: editor.generateId(), axis }, 0),
    // The system's back gesture can take a drag from the left ruler, so guides have a second route.
    onTap: ({ isDoubleTap }) => {
      if (isDoubleTap) addGuideThroughPoint(editor, axis === 'h' ? 'v' : 'h', event.point);
    },
  };
}

/** Returns the press that drags the guide under the pointer, or null when there is none. */
export function createGuidePress(editor: Editor, { point, zoom }: ToolPointerEvent): Press | null {
  const getOffset = ({ axis, position }: Guide) => position - getCoordinate(point, axis);
  const [guide] = getPage(editor.document.design, editor.selection.pageId)
    .guides.filter((entry) => Math.abs(getOffset(entry)) * zoom <= GUIDE_TOLERANCE_SCREEN_PX)
    .sort((first, second) => Math.abs(getOffset(first)) - Math.abs(getOffset(second)));
  if (!guide) return null;
  return { usesSnapping: true, startDrag: () => startGuideDrag(editor, guide, getOffset(guide)) };
}

/** `pointerOffset` is the distance from the pointer to the guide, which the drag preserves. */
function startGuideDrag(
  editor: Editor,
  { id, axis }: Pick<Guide, 'id' | 'axis'>,
  pointerOffset: number,
): Drag {
  const { document, selection } = editor;
  const { pageId } = selection;
  const transaction = document.beginTransaction('Guide', []);
  const snapper = new Snapper(editor, { excludedIds: [id] });
  const direction = axis === 'h' ? { x: 0, y: 1 } : { x: 1, y: 0 };
  return {
    update(event) {
      const { point } = event;
      if (isOverRuler(event, axis)) {
        transaction.update((draft) => deleteGuide(draft, pageId, id));
        return [];
      }
      const guidePoint = { x: point.x + pointerOffset, y: point.y + pointerOffset };
      const position = getCoordinate(snapper.snapPointAlong(guidePoint, direction, event), axis);
      transaction.update((draft) => setGuide(draft, pageId, { id, axis, position }));
      const text = formatLengths([position], '', document.design);
      return [...snapper.snapLines, { kind: 'badge', point, text }];
    },
    commit: transaction.commit,
    cancel: transaction.abort,
  };
}

function addGuideThroughPoint(editor: Editor, axis: GuideAxis, point: Point): void {
  const guide = { id: editor.generateId(), axis, position: getCoordinate(point, axis) };
  editor.document.runTransaction('Guide', (draft) =>
    setGuide(draft, editor.selection.pageId, guide),
  );
}

/** Horizontal guides come from the top ruler, and vertical guides from the left one. */
function isOverRuler({ screenPoint }: ToolPointerEvent, axis: GuideAxis): boolean {
  return getCoordinate(screenPoint, axis) < RULER_TOUCH_THICKNESS_SCREEN_PX;
}

function getCoordinate(point: Point, axis: GuideAxis): number {
  return axis === 'h' ? point.y : point.x;
}
